import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import type { IsoDate } from '@/domain/dates';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { deleteDayEntry } from '@/store/day-entries';

interface DeleteDayButtonProps {
  date: IsoDate;
  isPeriodStart: boolean;
  onDeleted: () => void;
}

export function DeleteDayButton({
  date,
  isPeriodStart,
  onDeleted,
}: DeleteDayButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { runThunk, isPending, error } = useThunkRunner();

  return (
    <>
      <Button label="Delete this day" variant="plainDanger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this day?"
          message={`Everything you logged for it is removed${isPeriodStart ? ', including its period start' : ''}.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={isPending}
          onConfirm={() => runThunk(deleteDayEntry(date), onDeleted)}
          onCancel={() => setIsConfirming(false)}
        >
          <SaveErrorNotice error={error} message="We couldn't delete this day, so try again." />
        </ConfirmSheet>
      )}
    </>
  );
}
