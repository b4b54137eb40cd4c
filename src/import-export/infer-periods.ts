import { createImportedPeriod, type ImportedPeriod } from '@/domain/cycle-edits';
import { countDaysBetween } from '@/domain/dates';
import { isPeriodFlow } from '@/domain/day-logs';

import type { ImportedDay } from './import-types';

const LOOKBACK_DAYS = 10;

/** A start is a day of light flow or more with no such day in the `LOOKBACK_DAYS` before it. */
export function inferPeriods(days: readonly ImportedDay[]): ImportedPeriod[] {
  const flowDates = days
    .filter(({ fields }) => isPeriodFlow(fields.flow))
    .map(({ date }) => date)
    .sort();
  return flowDates
    .filter((date, index) => {
      const previousDate = flowDates[index - 1];
      return previousDate === undefined || countDaysBetween(previousDate, date) > LOOKBACK_DAYS;
    })
    .map(createImportedPeriod);
}
