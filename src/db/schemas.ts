import { z } from 'zod';

import {
  FLOWS,
  HEALTH_STORE_NAMES,
  LIMITS,
  SAMPLE_KINDS,
  type ActionLog,
  type BiometricSample,
  type BreathingSession,
  type CollectionName,
  type CollectionRecords,
  type CycleHistory,
  type DayLog,
  type DeviceSettings,
  type Profile,
} from '@/domain/models';

const dateSchema = z.iso.date();
const timestampSchema = z.iso.datetime({ precision: 3 });

function createIntegerSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  const error = `must be ${min}-${max}`;
  return z.number().int().min(min, { error }).max(max, { error });
}

export const scaleSchema = createIntegerSchema(LIMITS.scale).nullable();

export const profileSchema = z.object({
  id: z.string(),
  typicalCycleLen: createIntegerSchema(LIMITS.cycleLength),
  typicalPeriodLen: createIntegerSchema(LIMITS.periodLength),
  irregular: z.boolean(),
  healthAuthorized: z.boolean(),
  disclaimerAcceptedAt: timestampSchema,
  notifyTime: z.iso.time({ precision: -1 }),
  calibrationStart: dateSchema.nullable(),
  calibrationState: z.enum(['not_started', 'calibrating', 'calibrated']),
  temperatureBaseline: z
    .object({
      kind: z.literal('temp'),
      store: z.enum(HEALTH_STORE_NAMES),
      mean: z.number(),
      sd: z.number(),
      windowDays: z.number(),
      computedAt: timestampSchema,
    })
    .nullable(),
}) satisfies z.ZodType<Profile>;

export const deviceSettingsSchema = z.object({
  isReminderEnabled: z.boolean(),
  isAppLockEnabled: z.boolean(),
  isHealthSyncEnabled: z.boolean(),
  isHistoryOfferAnswered: z.boolean(),
  exportedPeriodStarts: z.array(dateSchema),
  lastSyncAt: timestampSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
}) satisfies z.ZodType<DeviceSettings>;

const cycleSchema = z.object({
  id: z.string(),
  startDate: dateSchema,
  periodEndDate: dateSchema.nullable(),
  isExcluded: z.boolean(),
  isLengthConfirmed: z.boolean(),
  origin: z.enum(['logged', 'imported']),
});

export const cycleHistorySchema = z.object({
  cycles: z
    .array(cycleSchema)
    .refine(
      (cycles) =>
        cycles.every((cycle, index) => cycle.startDate > (cycles[index - 1]?.startDate ?? '')),
      { error: 'must be strictly ascending by startDate' },
    ),
  expectedStartDate: dateSchema.nullable(),
  pauseIntervals: z.array(z.object({ startDate: dateSchema, endDate: dateSchema.nullable() })),
}) satisfies z.ZodType<CycleHistory>;

const dayLogSchema = z.object({
  id: z.string(),
  date: dateSchema,
  flow: z.enum(FLOWS),
  symptoms: z.array(z.string()),
  mood: scaleSchema,
  energy: scaleSchema,
  sleepFelt: scaleSchema,
  notes: z.string(),
  anomaly: z.boolean(),
  source: z.enum(['phone', 'watch']),
  updatedAt: timestampSchema,
  fieldUpdatedAt: z.object({
    flow: timestampSchema.optional(),
    symptoms: timestampSchema.optional(),
    mood: timestampSchema.optional(),
    energy: timestampSchema.optional(),
    sleepFelt: timestampSchema.optional(),
    notes: timestampSchema.optional(),
    anomaly: timestampSchema.optional(),
  }),
}) satisfies z.ZodType<DayLog>;

const sampleSchema = z.object({
  id: z.string(),
  date: dateSchema,
  kind: z.enum(SAMPLE_KINDS),
  value: z.number(),
  sourceId: z.string(),
  store: z.enum(HEALTH_STORE_NAMES),
}) satisfies z.ZodType<BiometricSample>;

const actionLogSchema = z.object({
  id: z.string(),
  date: dateSchema,
  templateId: z.string(),
  status: z.enum(['done', 'dismissed']),
}) satisfies z.ZodType<ActionLog>;

const sessionSchema = z.object({
  id: z.string(),
  date: dateSchema,
  startedAt: timestampSchema,
  cycles: z.number().int().positive(),
  completed: z.boolean(),
}) satisfies z.ZodType<BreathingSession>;

export const COLLECTION_SCHEMAS: {
  [Name in CollectionName]: z.ZodType<CollectionRecords[Name][]>;
} = {
  dayLogs: z.array(dayLogSchema),
  samples: z.array(sampleSchema),
  actionLogs: z.array(actionLogSchema),
  sessions: z.array(sessionSchema),
};
