import { createImportedPeriod, type ImportedPeriod } from '@/domain/cycle-edits';
import type { IsoDate } from '@/domain/dates';
import { FLOWS, LIMITS, type Flow } from '@/domain/models';
import {
  createCellError,
  readBoolean,
  readCsvRows,
  readInteger,
  type DatedCsvRow,
} from '@/import-export/csv/csv-rows';
import { toColumnKey, type CsvTable } from '@/import-export/csv/csv-table';
import { splitSymptoms, unescapeFormula } from '@/import-export/csv/csv-text';
import type { ImportedDay, ImportedRecords } from '@/import-export/import-types';
import { inferPeriods } from '@/import-export/infer-periods';
import { mergeDays } from '@/import-export/merge-days';

const PERIOD_START_KEY = toColumnKey('period_start');

interface FlaggedDay extends ImportedDay {
  isPeriodStart: boolean;
  isPeriodEnd: boolean;
  isExcluded: boolean;
}

export function isTidemarkHeader(columnKeys: readonly string[]): boolean {
  return (
    columnKeys.includes('date') &&
    (columnKeys.includes('flow') || columnKeys.includes(PERIOD_START_KEY))
  );
}

function readFlow(row: DatedCsvRow): Flow {
  const word = row.getCell('flow').trim().toLowerCase() || 'none';
  const flow = FLOWS.find((candidate) => candidate === word);
  if (!flow) {
    throw createCellError(row, 'flow', 'none, spotting, light, medium or heavy');
  }
  return flow;
}

function readDay(row: DatedCsvRow): FlaggedDay {
  return {
    date: row.date,
    fields: {
      flow: readFlow(row),
      symptoms: splitSymptoms(unescapeFormula(row.getCell('symptoms'))),
      mood: readInteger(row, 'mood', LIMITS.scale),
      energy: readInteger(row, 'energy', LIMITS.scale),
      sleepFelt: readInteger(row, 'sleep_felt', LIMITS.scale),
      notes: unescapeFormula(row.getCell('notes')),
      anomaly: readBoolean(row, 'anomaly'),
    },
    isPeriodStart: readBoolean(row, 'period_start'),
    isPeriodEnd: readBoolean(row, 'period_end'),
    isExcluded: readBoolean(row, 'cycle_excluded'),
  };
}

/** An end flag or an excluded flag applies to the latest start on or before its date. */
function buildPeriods(days: readonly FlaggedDay[], startDates: Set<IsoDate>): ImportedPeriod[] {
  const endDates = new Set(days.filter((day) => day.isPeriodEnd).map((day) => day.date));
  const excludedDates = new Set(days.filter((day) => day.isExcluded).map((day) => day.date));
  const periods: ImportedPeriod[] = [];

  for (const date of [...new Set([...startDates, ...endDates, ...excludedDates])].sort()) {
    if (startDates.has(date)) {
      periods.push(createImportedPeriod(date));
    }
    const period = periods.at(-1);
    if (period) {
      period.periodEndDate ??= endDates.has(date) ? date : null;
      period.isExcluded ||= excludedDates.has(date);
    }
  }
  return periods;
}

export function readTidemarkCsv(table: CsvTable, currentDate: IsoDate): ImportedRecords {
  const { values, skippedRows } = readCsvRows(table, currentDate, readDay);
  const startDates = table.columnKeys.includes(PERIOD_START_KEY)
    ? values.filter((day) => day.isPeriodStart).map((day) => day.date)
    : inferPeriods(values).map((period) => period.startDate);
  const periods = buildPeriods(values, new Set(startDates));
  return { periods, days: mergeDays(values), skippedRows };
}
