import { addPeriodEnd, addPeriodStart, removePeriodEnd, removePeriodStart } from './cycle-edits';
import { findCycleIndex } from './cycles';
import type { IsoDate } from './dates';
import {
  DAY_LOG_FIELD_NAMES,
  DEFAULT_SYMPTOMS,
  EMPTY_DAY_LOG_FIELDS,
  findDayLog,
} from './day-logs';
import type { CycleHistory, DayLog, DayLogFields } from './models';
import type { TrackerData } from './tracker-data';

const MAX_CUSTOM_SYMPTOMS = 12;

export interface PeriodFlags {
  isPeriodStart: boolean;
  isPeriodEnd: boolean;
}

/** What the user records for one date: its log, and its period flags from the cycle history. */
export type DayEntry = DayLogFields & PeriodFlags;

export const EMPTY_DAY_ENTRY: DayEntry = {
  ...EMPTY_DAY_LOG_FIELDS,
  isPeriodStart: false,
  isPeriodEnd: false,
};

/** The fields that `source` defines, without any other property. */
export function pickDayLogFields(source: Partial<DayLogFields>): Partial<DayLogFields> {
  const names = DAY_LOG_FIELD_NAMES.filter((name) => source[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

export function getDayEntry(
  { history, dayLogs, currentDate }: TrackerData,
  date: IsoDate,
): DayEntry {
  const cycle = history.cycles[findCycleIndex(history, date)];
  const isExpectedStart = date > currentDate && date === history.expectedStartDate;
  return {
    ...EMPTY_DAY_LOG_FIELDS,
    ...pickDayLogFields(findDayLog(dayLogs, date) ?? {}),
    isPeriodStart: cycle?.startDate === date || isExpectedStart,
    isPeriodEnd: cycle?.periodEndDate === date,
  };
}

/** A flag that `flags` omits stays unchanged. A future `date` accepts only a period start. */
export function applyPeriodFlags(
  history: CycleHistory,
  date: IsoDate,
  { isPeriodStart, isPeriodEnd }: Partial<PeriodFlags>,
  currentDate: IsoDate,
): CycleHistory {
  let updated = history;
  if (isPeriodStart === true) updated = addPeriodStart(updated, date, currentDate);
  if (isPeriodStart === false) updated = removePeriodStart(updated, date);
  if (isPeriodEnd === true && date <= currentDate) updated = addPeriodEnd(updated, date);
  if (isPeriodEnd === false) updated = removePeriodEnd(updated, date);
  return updated;
}

/** The user's own symptoms in `logs`, most recently used first. */
export function listCustomSymptoms(logs: readonly DayLog[]): string[] {
  const symptoms = new Set(
    logs
      .filter((log) => log.symptoms.length > 0)
      .sort((first, second) => (first.date > second.date ? -1 : 1))
      .flatMap((log) => log.symptoms),
  );
  for (const symptom of DEFAULT_SYMPTOMS) symptoms.delete(symptom);
  return [...symptoms].slice(0, MAX_CUSTOM_SYMPTOMS);
}
