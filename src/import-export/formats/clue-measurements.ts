import { z } from 'zod';

import type { IsoDate } from '@/domain/dates';
import { EMPTY_DAY_LOG_FIELDS } from '@/domain/day-logs';
import type { DayLogFields } from '@/domain/models';
import type { ImportedDay, ImportedRecords } from '@/import-export/import-types';
import { inferPeriods } from '@/import-export/infer-periods';
import { mergeDays } from '@/import-export/merge-days';
import { parseEntry, readRows, requireIsoDate } from '@/import-export/read-rows';

import { toEnergyFields, toFlow, toSymptoms } from './clue-options';

const measurementSchema = z.object({
  type: z.string().trim().toLowerCase(),
  date: z.string(),
  value: z.unknown(),
});
const optionSchema = z.object({ option: z.string().trim() });
const valueSchema = z.union([z.array(optionSchema), optionSchema]);

const FIELD_READERS = new Map<string, (options: string[]) => Partial<DayLogFields>>([
  ['period', (options) => ({ flow: toFlow(options[0]) })],
  ['spotting', (options) => ({ flow: options.length > 0 ? 'spotting' : 'none' })],
  ['pain', (options) => ({ symptoms: toSymptoms(options) })],
  ['feelings', (options) => ({ symptoms: toSymptoms(options) })],
  ['tags', (options) => ({ symptoms: options })],
  ['energy', toEnergyFields],
]);

function readOptions(value: unknown): string[] {
  return [parseEntry(valueSchema, value)].flat().map(({ option }) => option);
}

function readDay(entry: unknown, currentDate: IsoDate): ImportedDay {
  const { type, date, value } = parseEntry(measurementSchema, entry);
  return {
    date: requireIsoDate(date, currentDate),
    fields: { ...EMPTY_DAY_LOG_FIELDS, ...FIELD_READERS.get(type)?.(readOptions(value)) },
  };
}

/** Returns null when `json` has another format. */
export function readClueMeasurements(json: unknown, currentDate: IsoDate): ImportedRecords | null {
  if (!Array.isArray(json) || !json.some((entry) => measurementSchema.safeParse(entry).success)) {
    return null;
  }
  const { values, skippedRows } = readRows(json, (entry) => readDay(entry, currentDate));
  return { periods: inferPeriods(values), days: mergeDays(values), skippedRows };
}
