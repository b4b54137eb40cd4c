import { dequal } from 'dequal';

import { toTimestamp, type IsoDate, type IsoTimestamp } from './dates';
import type { DayLog, DayLogFields, DayLogSource, Flow } from './models';
import { findRecord, type MonthlyRecords } from './monthly-records';

export const EMPTY_DAY_LOG_FIELDS: DayLogFields = {
  flow: 'none',
  symptoms: [],
  mood: null,
  energy: null,
  sleepFelt: null,
  notes: '',
  anomaly: false,
};

export const DAY_LOG_FIELD_NAMES = Object.keys(EMPTY_DAY_LOG_FIELDS) as (keyof DayLogFields)[];

export const DEFAULT_SYMPTOMS = [
  'Cramps',
  'Headache',
  'Bloating',
  'Fatigue',
  'Brain fog',
  'Cravings',
  'Back pain',
  'Tender breasts',
  'Nausea',
  'Anxious',
] as const;

export interface DayLogEdit {
  date: IsoDate;
  source: DayLogSource;
  updatedAt: IsoTimestamp;
  fields: Partial<DayLogFields>;
}

export function isPeriodFlow(flow: Flow): boolean {
  return flow !== 'none' && flow !== 'spotting';
}

function isFieldEmpty(fields: DayLogFields, name: keyof DayLogFields): boolean {
  return dequal(fields[name], EMPTY_DAY_LOG_FIELDS[name]);
}

export function isDayLogEmpty(fields: DayLogFields): boolean {
  return DAY_LOG_FIELD_NAMES.every((name) => isFieldEmpty(fields, name));
}

export function omitEmptyFields(fields: DayLogFields): Partial<DayLogFields> {
  const names = DAY_LOG_FIELD_NAMES.filter((name) => !isFieldEmpty(fields, name));
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** Returns null for a date that has no log or whose log was deleted. */
export function findDayLog(dayLogs: MonthlyRecords<DayLog>, date: IsoDate): DayLog | null {
  const log = findRecord(dayLogs, date, date);
  return log && !isDayLogEmpty(log) ? log : null;
}

/** A phone edit is stamped after `log.updatedAt`, so it applies even if the clock moved backwards. */
export function createPhoneEdit(
  log: DayLog | undefined,
  date: IsoDate,
  fields: Partial<DayLogFields>,
  nowMs: number,
): DayLogEdit {
  const earliestMs = log ? Date.parse(log.updatedAt) + 1 : nowMs;
  return { date, source: 'phone', updatedAt: toTimestamp(Math.max(nowMs, earliestMs)), fields };
}

function isFieldNewer(log: DayLog, edit: DayLogEdit, name: keyof DayLogFields): boolean {
  const storedAt = log.fieldUpdatedAt[name];
  if (storedAt === edit.updatedAt) {
    // Equal timestamps compare by value, so the result is independent of delivery order.
    return JSON.stringify(edit.fields[name]) > JSON.stringify(log[name]);
  }
  return storedAt === undefined || edit.updatedAt > storedAt;
}

/** Field-wise last-write-wins merge. It is commutative and idempotent over edits. */
export function mergeDayLog(log: DayLog | undefined, edit: DayLogEdit): DayLog {
  const { date, source, updatedAt } = edit;
  let merged = log ?? {
    id: date,
    date,
    ...EMPTY_DAY_LOG_FIELDS,
    source,
    updatedAt,
    fieldUpdatedAt: {},
  };

  for (const name of DAY_LOG_FIELD_NAMES) {
    if (edit.fields[name] !== undefined && isFieldNewer(merged, edit, name)) {
      const fieldUpdatedAt = { ...merged.fieldUpdatedAt, [name]: updatedAt };
      merged = { ...merged, [name]: edit.fields[name], fieldUpdatedAt };
    }
  }

  const isLatestEdit =
    updatedAt > merged.updatedAt || (updatedAt === merged.updatedAt && source === 'phone');
  return isLatestEdit ? { ...merged, source, updatedAt } : merged;
}
