import type { ReactElement } from 'react';

import { UnreadableDataScreen } from '@/components/data/UnreadableDataScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { launchApp } from '@/store/lifecycle';
import { selectLaunchStatus } from '@/store/selectors';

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

/** The root layout's guard closes this screen once all data is readable. */
export default function RecoveryScreen(): ReactElement {
  const status = useAppSelector(selectLaunchStatus);
  const { runThunk, isPending } = useThunkRunner();

  if (status === 'newerSchema' || status === 'storageUnavailable') {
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
  return <UnreadableDataScreen />;
}
