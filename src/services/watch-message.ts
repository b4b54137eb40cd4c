import { z } from 'zod';

import { countDaysBetween, isInRange, toTimestamp, type DateRange } from '@/domain/dates';
import type { DayLogEdit } from '@/domain/day-logs';
import { LIMITS } from '@/domain/models';

/** A date outside this range comes from a watch whose clock is wrong. */
const PLAUSIBLE_DATES: DateRange = { startDate: '2020-01-01', endDate: '2099-12-31' };

const answerSchema = z.number().int().min(LIMITS.scale.min).max(LIMITS.scale.max).nullish();

const messageSchema = z.object({
  date: z.iso.date().refine((date) => isInRange(date, PLAUSIBLE_DATES)),
  energy: answerSchema,
  mood: answerSchema,
  sleepFelt: answerSchema,
  anomaly: z.boolean().nullish(),
  updatedAt: z.iso.datetime({ offset: true }).transform((text) => toTimestamp(Date.parse(text))),
});

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns null for an invalid message and for one that answers nothing. */
export function parseWatchMessage(json: string): DayLogEdit | null {
  const result = messageSchema.safeParse(parseJson(json));
  if (!result.success) {
    return null;
  }

  const { date, updatedAt, ...answers } = result.data;
  const answeredFields = Object.entries(answers).filter(([, value]) => value !== null);
  // `date` is the local date of `updatedAt`, so it is at most one day from the UTC date.
  const isDateConsistent = Math.abs(countDaysBetween(date, updatedAt.slice(0, 10))) <= 1;
  if (answeredFields.length === 0 || !isDateConsistent) {
    return null;
  }
  return { date, source: 'watch', updatedAt, fields: Object.fromEntries(answeredFields) };
}
