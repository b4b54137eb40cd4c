import { useState, type ReactElement } from 'react';

import { AddPeriodSheet } from '@/components/cycle/AddPeriodSheet';
import { QuestionCard } from '@/components/ui/QuestionCard';
import { SAME_PERIOD_DAYS } from '@/domain/cycle-edits';
import { addDays } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { confirmCycleLength, setCycleExcluded } from '@/store/cycle-history';
import { selectMissedLog } from '@/store/today-selectors';

export function MissedLogCard(): ReactElement | null {
  const missedLog = useAppSelector(selectMissedLog);
  const { formatDate } = useDateFormatter();
  const [isAdding, setIsAdding] = useState(false);
  if (!missedLog) return null;

  const { cycle, medianLength, suggestedDate } = missedLog;
  return (
    <>
      <QuestionCard
        icon="help"
        title="Did a period go unlogged?"
        details={`Your cycle from ${formatDate(cycle.startDate, 'dayMonth')} lasted ${cycle.lengthDays} days, and yours usually last about ${medianLength}. If you weren't tracking then, leave it out.`}
        answers={[
          { label: 'Add the missing period', onPress: () => setIsAdding(true) },
          { label: 'Leave it out', thunk: setCycleExcluded(cycle.startDate, true) },
          { label: 'Keep it', thunk: confirmCycleLength(cycle.startDate) },
        ]}
      />
      {isAdding && (
        <AddPeriodSheet
          initialDate={suggestedDate}
          // A date closer to either neighbour would move that start instead of adding one.
          minDate={addDays(cycle.startDate, SAME_PERIOD_DAYS + 1)}
          maxDate={addDays(cycle.endDate, -SAME_PERIOD_DAYS)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
