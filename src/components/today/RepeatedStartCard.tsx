import type { ReactElement } from 'react';

import { QuestionCard } from '@/components/ui/QuestionCard';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { confirmCycleLength } from '@/store/cycle-history';
import { saveDayEntry } from '@/store/day-entries';
import { selectRepeatedStart } from '@/store/today-selectors';

export function RepeatedStartCard(): ReactElement | null {
  const repeatedStart = useAppSelector(selectRepeatedStart);
  const { formatDate } = useDateFormatter();
  if (!repeatedStart) return null;

  const { firstDate, secondDate, dayCount } = repeatedStart;
  const [firstText, secondText] = [firstDate, secondDate].map((date) =>
    formatDate(date, 'dayMonth'),
  );
  return (
    <QuestionCard
      icon="copy"
      title="Is this one period, logged twice?"
      details={`You have starts on ${firstText} and ${secondText}, only ${dayCount} days apart. If one was a guess, keep the other.`}
      hasSuggestion={false}
      answers={[
        { label: `Keep ${firstText}`, thunk: saveDayEntry(secondDate, { isPeriodStart: false }) },
        { label: `Keep ${secondText}`, thunk: saveDayEntry(firstDate, { isPeriodStart: false }) },
        { label: 'Keep both', thunk: confirmCycleLength(firstDate) },
      ]}
    />
  );
}
