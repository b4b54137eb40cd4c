import type { z } from 'zod';

import { isValidDate, MIN_DATE, type IsoDate } from '@/domain/dates';

import type { SkippedRow } from './import-types';

const MAX_QUOTED_LENGTH = 40;

/** Skips one row. `message` is the user-facing reason. */
export class SkippedRowError extends Error {}

export interface RowResults<Value> {
  values: Value[];
  skippedRows: SkippedRow[];
}

/** Maps `rows` with `readRow`, and collects the rows for which it throws `SkippedRowError`. */
export function readRows<Row, Value>(
  rows: readonly Row[],
  readRow: (row: Row) => Value,
  getRowNumber: (row: Row, index: number) => number = (_, index) => index + 1,
): RowResults<Value> {
  const results: RowResults<Value> = { values: [], skippedRows: [] };
  rows.forEach((row, index) => {
    try {
      results.values.push(readRow(row));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) {
        throw error;
      }
      results.skippedRows.push({ rowNumber: getRowNumber(row, index), reason: error.message });
    }
  });
  return results;
}

/** Formats a value from the file for a user-facing reason. */
export function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** `date` is the parsed form of `text`, or null when `text` is not a date. */
export function requireDate(text: string, date: IsoDate | null, currentDate: IsoDate): IsoDate {
  if (text === '') {
    throw new SkippedRowError('It has no date.');
  }
  if (date === null) {
    throw new SkippedRowError(`${quoteValue(text)} isn't a date we can read.`);
  }
  if (date < MIN_DATE) {
    throw new SkippedRowError(`${quoteValue(text)} is too long ago.`);
  }
  if (date > currentDate) {
    throw new SkippedRowError(`${quoteValue(date)} is in the future.`);
  }
  return date;
}

/** Reads the first ten characters, with no time zone conversion. */
export function parseIsoDatePrefix(text: string): IsoDate | null {
  const date = text.trim().slice(0, 10);
  return isValidDate(date) ? date : null;
}

export function requireIsoDate(text: string, currentDate: IsoDate): IsoDate {
  return requireDate(text, parseIsoDatePrefix(text), currentDate);
}

export function parseEntry<Entry>(schema: z.ZodType<Entry>, value: unknown): Entry {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new SkippedRowError("Part of this entry is missing or can't be read.");
  }
  return result.data;
}
