import type { ReactElement } from 'react';

import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setReminderEnabled, setReminderTime } from '@/store/reminders';
import { selectDeviceSettings, selectProfile } from '@/store/selectors';

export function ReminderSettingsCard(): ReactElement {
  const { reminders, logError } = useServices();
  const permission = useAppSelector((state) => state.runtime.notificationPermission);
  const isEnabled =
    useAppSelector((state) => selectDeviceSettings(state).isReminderEnabled) &&
    permission === 'granted';
  const notifyTime = useAppSelector((state) => selectProfile(state).notifyTime);
  // The time wheel can report a value while the previous one is still being saved.
  const { runThunk, error } = useThunkRunner({ allowsOverlap: true });

  return (
    <>
      <ListCard title="Reminder">
        <SwitchRow
          label="Daily reminder"
          detail="Its text says nothing about your cycle."
          value={isEnabled}
          onChange={(shouldEnable) => runThunk(setReminderEnabled(shouldEnable))}
        />
        {isEnabled && (
          <DateTimeRow
            mode="time"
            label="Time"
            value={notifyTime}
            onChange={(time) => runThunk(setReminderTime(time))}
          />
        )}
        {permission === 'denied' && (
          <ListRow
            label="Allow notifications in system settings"
            detail="They are off for Tidemark, so no reminder is scheduled."
            icon="open-outline"
            onPress={() => void reminders.openSettings().catch(logError)}
          />
        )}
      </ListCard>
      <SaveErrorNotice error={error} />
    </>
  );
}
