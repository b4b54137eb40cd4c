import type { IsoDate } from '@/domain/dates';
import {
  quoteValue,
  readRows,
  requireDate,
  SkippedRowError,
  type RowResults,
} from '@/import-export/read-rows';

import { createDateParser } from './csv-dates';
import { toColumnKey, type CsvRow, type CsvTable } from './csv-table';

const TRUE_WORDS = new Set(['true', 'yes', 'y', 'x', '1', 'wahr', 'vrai', 'verdadero']);
const FALSE_WORDS = new Set(['', 'false', 'no', 'n', '0', 'falsch', 'faux', 'falso']);

export interface DatedCsvRow {
  date: IsoDate;
  /** Returns an empty string for a column that the file lacks. */
  getCell: (columnName: string) => string;
}

export function createCellError(row: DatedCsvRow, columnName: string, expected: string): Error {
  const value = quoteValue(row.getCell(columnName).trim());
  return new SkippedRowError(`The ${columnName} column says ${value}. It should be ${expected}.`);
}

export function readBoolean(row: DatedCsvRow, columnName: string): boolean {
  const word = row.getCell(columnName).trim().toLowerCase();
  if (!TRUE_WORDS.has(word) && !FALSE_WORDS.has(word)) {
    throw createCellError(row, columnName, 'yes, no or empty');
  }
  return TRUE_WORDS.has(word);
}

/** Accepts zero decimals, as in `3.0` and `3,00`. Returns null for an empty cell. */
export function readInteger(
  row: DatedCsvRow,
  columnName: string,
  { min, max }: { min: number; max: number },
): number | null {
  const text = row.getCell(columnName).trim();
  if (text === '') {
    return null;
  }
  const value = Number(text.replace(',', '.'));
  if (!Number.isInteger(value) || value < min || value > max) {
    throw createCellError(row, columnName, `a whole number from ${min} to ${max}`);
  }
  return value;
}

/** Calls `readRow` for each row whose `date` column holds a date up to `currentDate`. */
export function readCsvRows<Value>(
  { columnKeys, rows }: CsvTable,
  currentDate: IsoDate,
  readRow: (row: DatedCsvRow) => Value,
): RowResults<Value> {
  const columnIndexes: Record<string, number> = {};
  const getCell = ({ cells }: CsvRow, columnName: string): string =>
    cells[(columnIndexes[columnName] ??= columnKeys.indexOf(toColumnKey(columnName)))] ?? '';
  const getDateText = (row: CsvRow): string => getCell(row, 'date').trim();
  const parseDate = createDateParser(rows.map(getDateText));

  return readRows(
    rows,
    (row) => {
      if (row.cells.slice(columnKeys.length).some((cell) => cell !== '')) {
        throw new SkippedRowError('It has more cells than the file has columns.');
      }
      const dateText = getDateText(row);
      const date = requireDate(dateText, parseDate(dateText), currentDate);
      return readRow({ date, getCell: (columnName) => getCell(row, columnName) });
    },
    (row) => row.rowNumber,
  );
}
