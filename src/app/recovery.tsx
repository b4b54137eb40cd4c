import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { UnreadableDataScreen } from '@/components/data/UnreadableDataScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { launchApp } from '@/store/lifecycle';
import { selectLaunchStatus, selectUnreadableKeys } from '@/store/selectors';

const BLOCKED_MESSAGES = {
  newerSchema: {
    icon: 'arrow-up-circle',
    title: 'Update Tidemark to continue',
    message:
      'Your data was saved by a newer version of the app. It is untouched, and opens again once you update.',
  },
  storageUnavailable: {
    icon: 'alert-circle',
    title: "We couldn't open your data",
    message: "Your phone's storage didn't answer. Check that it isn't full, then try again.",
  },
} as const;

export default function RecoveryScreen(): ReactElement | null {
  const status = useAppSelector(selectLaunchStatus);
  const isBlocked = status === 'newerSchema' || status === 'storageUnavailable';
  const isRecovered = useAppSelector(selectUnreadableKeys).length === 0 && !isBlocked;
  const { runThunk, isPending } = useThunkRunner();

  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isRecovered) goBack();
  }, [isRecovered]);

  if (isBlocked) {
    return (
      <StackPage
        footer={
          <Button label="Try again" isBusy={isPending} onPress={() => runThunk(launchApp())} />
        }
      >
        <EmptyState {...BLOCKED_MESSAGES[status]} />
      </StackPage>
    );
  }
  return isRecovered ? null : <UnreadableDataScreen />;
}
