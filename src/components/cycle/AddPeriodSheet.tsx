import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import type { IsoDate } from '@/domain/dates';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { saveDayEntry } from '@/store/day-entries';

interface AddPeriodSheetProps {
  initialDate: IsoDate;
  minDate?: IsoDate;
  maxDate: IsoDate;
  onClose: () => void;
}

export function AddPeriodSheet({
  initialDate,
  onClose,
  ...bounds
}: AddPeriodSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const { runThunk, isPending, error } = useThunkRunner();

  return (
    <ConfirmSheet
      title="When did it start?"
      message="Your best guess is fine. You can move it later from Calendar."
      confirmLabel="Save period"
      isBusy={isPending}
      onConfirm={() => runThunk(saveDayEntry(date, { isPeriodStart: true }), onClose)}
      onCancel={onClose}
    >
      <DateTimeRow mode="date" label="First day" value={date} onChange={setDate} {...bounds} />
      <SaveErrorNotice error={error} />
    </ConfirmSheet>
  );
}
