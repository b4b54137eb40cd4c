import { getMonth, type IsoDate, type IsoMonth } from './dates';

export interface DatedRecord {
  id: string;
  date: IsoDate;
}

/** One month of a collection, keyed by record id. */
export type RecordsById<T> = Readonly<Record<string, T>>;

/** A collection partitioned by month, so that a lookup does not depend on the history's length. */
export type MonthlyRecords<T> = Readonly<Record<IsoMonth, RecordsById<T>>>;

export function compareIds(first: DatedRecord, second: DatedRecord): number {
  return first.id < second.id ? -1 : 1;
}

export function findRecord<T>(records: MonthlyRecords<T>, date: IsoDate, id: string): T | null {
  return records[getMonth(date)]?.[id] ?? null;
}

export function listRecords<T>(records: MonthlyRecords<T>, months: readonly IsoMonth[]): T[] {
  return months.flatMap((month) => Object.values(records[month] ?? {}));
}

export function partitionByMonth<T extends DatedRecord>(records: readonly T[]): MonthlyRecords<T> {
  const months: Record<IsoMonth, Record<string, T>> = {};
  for (const record of records) {
    (months[getMonth(record.date)] ??= {})[record.id] = record;
  }
  return months;
}
