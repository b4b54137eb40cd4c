import type { ReactElement } from 'react';

import { QuestionCard } from '@/components/ui/QuestionCard';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { clearExpectedStart } from '@/store/cycle-history';
import { saveDayEntry } from '@/store/day-entries';
import { selectCurrentDate, selectHistory } from '@/store/selectors';

export function ExpectedStartCard(): ReactElement | null {
  const expectedDate = useAppSelector((state) => selectHistory(state).expectedStartDate);
  const currentDate = useAppSelector(selectCurrentDate);
  const { formatDate } = useDateFormatter();
  if (expectedDate === null || expectedDate > currentDate) return null;

  const isToday = expectedDate === currentDate;
  return (
    <QuestionCard
      icon="water"
      title={`Did your period start ${isToday ? 'today' : `on ${formatDate(expectedDate, 'short')}`}?`}
      details="You marked this as the day you expected it."
      answers={[
        { label: 'Yes, it started', thunk: saveDayEntry(expectedDate, { isPeriodStart: true }) },
        { label: isToday ? 'Not yet' : 'Not that day', thunk: clearExpectedStart() },
      ]}
    />
  );
}
