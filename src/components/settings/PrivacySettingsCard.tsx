import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setAppLockEnabled, type AppLockOutcome } from '@/store/app-lock';
import { selectDeviceSettings } from '@/store/selectors';

export function PrivacySettingsCard(): ReactElement {
  const isLockEnabled = useAppSelector((state) => selectDeviceSettings(state).isAppLockEnabled);
  const [outcome, setOutcome] = useState<AppLockOutcome | null>(null);
  const { runThunk, error } = useThunkRunner();

  return (
    <>
      <ListCard title="Privacy">
        <SwitchRow
          label="App lock"
          detail="Asks for your face, fingerprint or passcode, and hides Tidemark in the app switcher."
          value={isLockEnabled}
          onChange={(shouldEnable) => runThunk(setAppLockEnabled(shouldEnable), setOutcome)}
        />
        <ListRow label="How your data is kept" onPress={() => router.push('/privacy')} />
      </ListCard>
      {outcome === 'noPasscode' && (
        <Notice
          tone="error"
          text="Set a passcode in your phone's settings first, then turn on the app lock."
        />
      )}
      <SaveErrorNotice error={error} />
    </>
  );
}
