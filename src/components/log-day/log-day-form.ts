import { dequal } from 'dequal';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { scaleSchema } from '@/db/schemas';
import type { DayEntry } from '@/domain/day-entry';
import { FLOWS, LIMITS } from '@/domain/models';

export interface LogDayValues extends DayEntry {
  /** A symptom that was typed but not added yet. Saving adds it. */
  newSymptom: string;
}

export interface FieldGroupProps {
  control: Control<LogDayValues>;
}

/** Counts code points, so that most emoji count as one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

const newSymptomSchema = z
  .string()
  .refine((text) => countCharacters(text.trim()) <= LIMITS.symptomLength, {
    error: `Keep it to ${LIMITS.symptomLength} characters or fewer.`,
  });

/** An imported note can exceed the limit. While it is unchanged, it does not block saving. */
export function createLogDaySchema(storedNotes: string): z.ZodType<LogDayValues, LogDayValues> {
  return z.object({
    flow: z.enum(FLOWS),
    isPeriodStart: z.boolean(),
    isPeriodEnd: z.boolean(),
    symptoms: z.array(z.string()),
    newSymptom: newSymptomSchema,
    mood: scaleSchema,
    energy: scaleSchema,
    sleepFelt: scaleSchema,
    notes: z
      .string()
      .refine((notes) => notes === storedNotes || countCharacters(notes) <= LIMITS.notesLength, {
        error: `Keep notes to ${LIMITS.notesLength} characters or fewer.`,
      }),
    anomaly: z.boolean(),
  });
}

/** Adds `text` in the spelling of a known symptom that differs from it only in letter case. */
export function addSymptom(
  symptoms: string[],
  text: string,
  knownSymptoms: readonly string[],
): string[] {
  const typed = text.trim();
  const symptom =
    [...symptoms, ...knownSymptoms].find((known) => known.toLowerCase() === typed.toLowerCase()) ??
    typed;
  return symptom === '' || symptoms.includes(symptom) ? symptoms : [...symptoms, symptom];
}

/** The fields of `values` that differ from the stored entry. */
export function getChangedFields(
  { newSymptom, ...values }: LogDayValues,
  stored: DayEntry,
  knownSymptoms: readonly string[],
): Partial<DayEntry> {
  const entry: DayEntry = {
    ...values,
    symptoms: addSymptom(values.symptoms, newSymptom, knownSymptoms),
  };
  const names = Object.keys(stored) as (keyof DayEntry)[];
  return Object.fromEntries(
    names.filter((name) => !dequal(entry[name], stored[name])).map((name) => [name, entry[name]]),
  );
}
