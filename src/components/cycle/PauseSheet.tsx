import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setPaused } from '@/store/cycle-history';

export function PauseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { runThunk, isPending, error } = useThunkRunner();

  return (
    <ConfirmSheet
      title="Pause predictions?"
      message="Phases, ratings and suggestions stop, and this cycle is left out of future predictions. Logging, watch data and breathing carry on. Logging a new period ends the pause."
      confirmLabel="Pause"
      isBusy={isPending}
      onConfirm={() => runThunk(setPaused(true), onClose)}
      onCancel={onClose}
    >
      <SaveErrorNotice error={error} />
    </ConfirmSheet>
  );
}
