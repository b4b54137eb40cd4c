import { z } from 'zod';

import type { IsoDate } from '@/domain/dates';
import { EMPTY_DAY_LOG_FIELDS } from '@/domain/day-logs';
import type { ImportedDay, ImportedRecords } from '@/import-export/import-types';
import { inferPeriods } from '@/import-export/infer-periods';
import { mergeDays } from '@/import-export/merge-days';
import { parseEntry, readRows, requireIsoDate } from '@/import-export/read-rows';

import { toEnergyFields, toFlow, toSymptoms } from './clue-options';

const optionsSchema = z
  .union([z.array(z.string().trim()), z.string().trim()])
  .nullish()
  .transform((options) => [options ?? []].flat());

const datedEntrySchema = z.object({ day: z.string() });
const entrySchema = datedEntrySchema.extend({
  period: z.string().nullish(),
  pain: optionsSchema,
  mood: optionsSchema,
  energy: optionsSchema,
  tags: optionsSchema,
});
const fileSchema = z.object({
  data: z
    .array(z.unknown())
    .refine(
      (entries) =>
        entries.length === 0 || entries.some((entry) => datedEntrySchema.safeParse(entry).success),
    ),
});

function readDay(entry: unknown, currentDate: IsoDate): ImportedDay {
  const { day, period, pain, mood, energy, tags } = parseEntry(entrySchema, entry);
  const energyFields = toEnergyFields(energy);
  const symptoms = [...toSymptoms([...pain, ...mood]), ...energyFields.symptoms, ...tags];
  return {
    date: requireIsoDate(day, currentDate),
    fields: {
      ...EMPTY_DAY_LOG_FIELDS,
      flow: toFlow(period),
      energy: energyFields.energy,
      symptoms: [...new Set(symptoms)],
    },
  };
}

/** Reads Clue's older `.cluedata` export. Returns null when `json` has another format. */
export function readClueData(json: unknown, currentDate: IsoDate): ImportedRecords | null {
  const file = fileSchema.safeParse(json).data;
  if (!file) {
    return null;
  }
  const { values, skippedRows } = readRows(file.data, (entry) => readDay(entry, currentDate));
  return { periods: inferPeriods(values), days: mergeDays(values), skippedRows };
}
