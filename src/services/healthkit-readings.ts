import {
  type BaseSample,
  CategoryValueSleepAnalysis,
  queryCategorySamples,
  type QueryOptionsWithSortOrder,
  queryQuantitySamples,
} from '@kingstinct/react-native-healthkit';

import type {
  HrvReading,
  ReadingKind,
  SleepReading,
  TemperatureReading,
} from '@/domain/health-readings';

export const READING_TYPES = {
  hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  temperature: 'HKQuantityTypeIdentifierAppleSleepingWristTemperature',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
} as const satisfies Record<ReadingKind, string>;

/** HealthKit has no pages: a `limit` of 0 returns every match. */
export const NO_LIMIT = 0;

const SLEEP_STAGES: Record<CategoryValueSleepAnalysis, SleepReading['stage']> = {
  [CategoryValueSleepAnalysis.inBed]: 'awake',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'light',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

export function createQueryOptions(fromMs: number, toMs: number): QueryOptionsWithSortOrder {
  return {
    limit: NO_LIMIT,
    ascending: true,
    filter: { date: { startDate: new Date(fromMs), endDate: new Date(toMs) } },
  };
}

function toReadingBase(
  sample: Pick<BaseSample, 'uuid' | 'startDate' | 'endDate'>,
): Pick<HrvReading, 'sourceId' | 'startMs' | 'endMs'> {
  return {
    sourceId: sample.uuid,
    startMs: sample.startDate.getTime(),
    endMs: sample.endDate.getTime(),
  };
}

export async function readHrv(fromMs: number, toMs: number): Promise<HrvReading[]> {
  const samples = await queryQuantitySamples(READING_TYPES.hrv, {
    ...createQueryOptions(fromMs, toMs),
    unit: 'ms',
  });
  return samples.map((sample) => ({ ...toReadingBase(sample), valueMs: sample.quantity }));
}

export async function readTemperature(fromMs: number, toMs: number): Promise<TemperatureReading[]> {
  // Without `unit`, HealthKit returns the user's preferred unit, which may be Fahrenheit.
  const samples = await queryQuantitySamples(READING_TYPES.temperature, {
    ...createQueryOptions(fromMs, toMs),
    unit: 'degC',
  });
  return samples.map((sample) => ({ ...toReadingBase(sample), valueCelsius: sample.quantity }));
}

export async function readSleep(fromMs: number, toMs: number): Promise<SleepReading[]> {
  const samples = await queryCategorySamples(READING_TYPES.sleep, createQueryOptions(fromMs, toMs));
  // A later iOS version may add values, whose meaning is unknown here.
  return samples
    .filter((sample) => sample.value in SLEEP_STAGES)
    .map((sample) => ({
      ...toReadingBase(sample),
      origin: sample.sourceRevision.source.bundleIdentifier,
      stage: SLEEP_STAGES[sample.value],
    }));
}
