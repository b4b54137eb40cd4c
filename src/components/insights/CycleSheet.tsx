import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@/domain/cycles';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setCycleExcluded } from '@/store/cycle-history';
import type { CycleEntry } from '@/store/insights-selectors';

import { describeLength, describePeriod } from './cycle-text';

const AUTOMATIC_EXCLUSIONS = {
  pause: 'Predictions were paused during this cycle, so it is left out automatically.',
  length: `Predictions use cycles of ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH} days, so this one is left out automatically. If a period is missing or on the wrong day, change it in Calendar.`,
};

interface CycleSheetProps {
  entry: CycleEntry;
  onClose: () => void;
}

export function CycleSheet({ entry, onClose }: CycleSheetProps): ReactElement {
  const { startDate, exclusionReason } = entry;
  const { formatDate } = useDateFormatter();
  const { runThunk, error } = useThunkRunner();

  return (
    <Sheet title={`Cycle from ${formatDate(startDate, 'dayMonthYear')}`} onClose={onClose}>
      <AppText color="muted">{`${describeLength(entry)} · ${describePeriod(entry)}`}</AppText>
      {exclusionReason === 'pause' || exclusionReason === 'length' ? (
        <Notice text={AUTOMATIC_EXCLUSIONS[exclusionReason]} />
      ) : (
        <SwitchRow
          label="Use in predictions"
          detail="Turn this off for a cycle that wasn't typical, such as after illness. It stays in your history."
          value={exclusionReason === null}
          onChange={(isIncluded) => runThunk(setCycleExcluded(startDate, !isIncluded))}
        />
      )}
      <SaveErrorNotice error={error} />
    </Sheet>
  );
}
