import { listImportedCycles, toImportedPeriod, type ImportedPeriod } from '@/domain/cycle-edits';
import type { DateRange } from '@/domain/dates';
import { findDayLog } from '@/domain/day-logs';
import type { CycleHistory, DayLog } from '@/domain/models';
import type { MonthlyRecords } from '@/domain/monthly-records';

import type { ImportedDay, ImportedRecords, ParsedHistoryFile } from './import-types';

export interface ImportPlan {
  newPeriods: ImportedPeriod[];
  newDays: ImportedDay[];
  /** The file's periods that are not added because they are the same period as another one. */
  existingPeriodCount: number;
  /** The file's days that already have a log, which stays unchanged. */
  existingDayCount: number;
  dateSpan: DateRange | null;
}

/** Returns null when there are no periods and no days. */
export function getDateSpan({ periods, days }: ImportedRecords): DateRange | null {
  const dates = [
    ...periods.flatMap(({ startDate, periodEndDate }) => [startDate, periodEndDate ?? startDate]),
    ...days.map(({ date }) => date),
  ].sort();
  const startDate = dates[0];
  const endDate = dates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}

/** `dayLogs` must include every stored month that `getDateSpan(file)` touches. */
export function planImport(
  file: ParsedHistoryFile,
  history: CycleHistory,
  dayLogs: MonthlyRecords<DayLog>,
): ImportPlan {
  const newPeriods = listImportedCycles(history, file.periods).map(toImportedPeriod);
  const newDays = file.days.filter(({ date }) => findDayLog(dayLogs, date) === null);

  return {
    newPeriods,
    newDays,
    existingPeriodCount: file.periods.length - newPeriods.length,
    existingDayCount: file.days.length - newDays.length,
    dateSpan: getDateSpan(file),
  };
}
