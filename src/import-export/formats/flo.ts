import { z } from 'zod';

import { compareStartDates, type ImportedPeriod } from '@/domain/cycle-edits';
import type { IsoDate } from '@/domain/dates';
import type { ImportedRecords } from '@/import-export/import-types';
import {
  parseEntry,
  parseIsoDatePrefix,
  readRows,
  requireIsoDate,
} from '@/import-export/read-rows';

const fileSchema = z.object({ operationalData: z.object({ cycles: z.array(z.unknown()) }) });
const cycleSchema = z.object({
  period_start_date: z.string(),
  period_end_date: z.string().nullish(),
  pregnant: z.union([z.boolean(), z.stringbool()]).nullish(),
});

function readPeriod(entry: unknown, currentDate: IsoDate): ImportedPeriod {
  const cycle = parseEntry(cycleSchema, entry);
  const startDate = requireIsoDate(cycle.period_start_date, currentDate);
  const endDate = parseIsoDatePrefix(cycle.period_end_date ?? '');
  // An end after `currentDate` is Flo's prediction for the ongoing period.
  const isEndLogged = endDate !== null && endDate >= startDate && endDate <= currentDate;
  return {
    startDate,
    periodEndDate: isEndLogged ? endDate : null,
    isExcluded: cycle.pregnant ?? false,
  };
}

/** Returns null when `json` has another format. */
export function readFlo(json: unknown, currentDate: IsoDate): ImportedRecords | null {
  const cycles = fileSchema.safeParse(json).data?.operationalData.cycles;
  if (!cycles) {
    return null;
  }
  const { values, skippedRows } = readRows(cycles, (entry) => readPeriod(entry, currentDate));
  const periodsByStart = new Map(values.map((period) => [period.startDate, period]));
  const periods = [...periodsByStart.values()].sort(compareStartDates);
  return { periods, days: [], skippedRows };
}
