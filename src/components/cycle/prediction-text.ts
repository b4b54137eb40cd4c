import { formatCount } from '@/components/format-values';
import { addDays, countDaysBetween, type IsoDate } from '@/domain/dates';
import type { Prediction } from '@/domain/prediction';
import type { DateFormatter } from '@/hooks/use-date-formatter';

export interface PredictionText {
  headline: string;
  details: string[];
}

/** No date before `currentDate` appears in the result. */
export function describePrediction(
  { date, range, status, isIrregular, isExpected }: Prediction,
  currentDate: IsoDate,
  { formatDate, formatRange }: DateFormatter,
  subject: 'Period' | 'Next period' = 'Period',
): PredictionText {
  const dayCount = countDaysBetween(currentDate, date);

  if (status === 'late') {
    // An irregular cycle's prediction is its range, so lateness counts from the range's end.
    const daysLate = countDaysBetween(isIrregular && range ? range.endDate : date, currentDate);
    return {
      headline: `${formatCount(daysLate, 'day')} later than ${isExpected ? 'you expected' : 'predicted'}`,
      details: ['Cycles often vary. Log your period when it starts.'],
    };
  }
  if (status === 'due') {
    if (!range) return { headline: 'Period expected today', details: [] };
    const details =
      range.endDate > currentDate ? [`Likely by ${formatDate(range.endDate, 'short')}`] : [];
    if (!isIrregular && dayCount > 0) details.unshift(`Around ${formatDate(date, 'short')}`);
    return { headline: 'Period any day now', details };
  }
  if (isIrregular && range) {
    const [earliest, latest] = [range.startDate, range.endDate].map((bound) =>
      countDaysBetween(currentDate, bound),
    );
    return {
      headline: `${subject} likely\n${formatRange(range, 'dayMonth')}`,
      details: [`In ${earliest} to ${latest} days`],
    };
  }

  const details = [`${isExpected ? 'You expect it' : 'Around'} ${formatDate(date, 'short')}`];
  if (range) details.push(`Likely ${formatRange(range, 'dayMonth')}`);
  const isTomorrow = date === addDays(currentDate, 1);
  return {
    headline: isTomorrow ? `${subject} tomorrow` : `${subject} in\u00A0${dayCount}\u00A0days`,
    details,
  };
}
