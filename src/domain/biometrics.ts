import { mean, sampleStandardDeviation } from 'simple-statistics';

import { addDays, listDates, type DateRange, type IsoDate } from './dates';
import type { Baseline, BiometricSample, HealthStoreName, SampleKind } from './models';
import { findRecord, type MonthlyRecords } from './monthly-records';
import { getSampleId } from './sample-id';
import type { TrackerData } from './tracker-data';

export const HRV_BASELINE_DAYS = 28;
export const MIN_BASELINE_SAMPLES = 7;
const PRECISION_FACTOR = 1e9;

export interface DayBiometrics {
  hrvMs: number | null;
  hrvBaseline: Baseline | null;
  /** The samples in the baseline's window, also when they are too few for a baseline. */
  hrvBaselineSampleCount: number;
  /** Null without a sample or without a baseline. */
  hrvZScore: number | null;
  sleepTotalMin: number | null;
  sleepDeepMin: number | null;
  sleepRemMin: number | null;
  temperatureC: number | null;
  /** Null until calibration completes. */
  temperatureDeviationC: number | null;
}

export const NO_BIOMETRICS: DayBiometrics = {
  hrvMs: null,
  hrvBaseline: null,
  hrvBaselineSampleCount: 0,
  hrvZScore: null,
  sleepTotalMin: null,
  sleepDeepMin: null,
  sleepRemMin: null,
  temperatureC: null,
  temperatureDeviationC: null,
};

/** Rounds to 9 decimals, so that floating-point error cannot move `value` across a threshold. */
function removeFloatError(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * PRECISION_FACTOR) / PRECISION_FACTOR + 0;
}

export function findSample(
  samples: MonthlyRecords<BiometricSample>,
  kind: SampleKind,
  date: IsoDate,
): BiometricSample | null {
  return findRecord(samples, date, getSampleId(kind, date));
}

export function computeBaseline(
  kind: Baseline['kind'],
  store: HealthStoreName,
  values: number[],
  windowDays: number,
): Baseline {
  const sd = sampleStandardDeviation(values);
  return { kind, store, mean: mean(values), sd: removeFloatError(sd) === 0 ? 0 : sd, windowDays };
}

function computeZScore(value: number, baseline: Baseline): number {
  return baseline.sd === 0 ? 0 : removeFloatError((value - baseline.mean) / baseline.sd);
}

type HrvSummary = Pick<
  DayBiometrics,
  'hrvMs' | 'hrvBaseline' | 'hrvBaselineSampleCount' | 'hrvZScore'
>;

/** The stores measure HRV differently (SDNN, RMSSD), so only the newest sample's store counts. */
function summarizeHrv(
  sample: BiometricSample | null,
  windowSamples: (BiometricSample | null)[],
): HrvSummary {
  const store = (sample ?? windowSamples.findLast((entry) => entry !== null))?.store;
  const values: number[] = [];
  for (const entry of windowSamples) {
    if (entry && entry.store === store) values.push(entry.value);
  }

  const hrvBaseline =
    store && values.length >= MIN_BASELINE_SAMPLES
      ? computeBaseline('hrv', store, values, HRV_BASELINE_DAYS)
      : null;
  return {
    hrvMs: sample?.value ?? null,
    hrvBaseline,
    hrvBaselineSampleCount: values.length,
    hrvZScore: sample && hrvBaseline ? computeZScore(sample.value, hrvBaseline) : null,
  };
}

/** One entry per date of `range`, each against the baseline of the 28 days before it. */
export function listDayBiometrics(
  { profile, samples }: TrackerData,
  range: DateRange,
): DayBiometrics[] {
  const dates = listDates({ ...range, startDate: addDays(range.startDate, -HRV_BASELINE_DAYS) });
  const hrvSamples = dates.map((date) => findSample(samples, 'hrv_ms', date));
  const { temperatureBaseline } = profile;

  return dates.slice(HRV_BASELINE_DAYS).map((date, index) => {
    const temperature = findSample(samples, 'temp_c', date);
    const hasDeviation = temperature && temperature.store === temperatureBaseline?.store;
    const sampleIndex = index + HRV_BASELINE_DAYS;
    return {
      ...summarizeHrv(hrvSamples[sampleIndex] ?? null, hrvSamples.slice(index, sampleIndex)),
      sleepTotalMin: findSample(samples, 'sleep_total_min', date)?.value ?? null,
      sleepDeepMin: findSample(samples, 'sleep_deep_min', date)?.value ?? null,
      sleepRemMin: findSample(samples, 'sleep_rem_min', date)?.value ?? null,
      temperatureC: temperature?.value ?? null,
      temperatureDeviationC: hasDeviation ? temperature.value - temperatureBaseline.mean : null,
    };
  });
}

/** The samples collected so far. The day's own counts, because it enters the next day's baseline. */
export function countBaselineProgress({ hrvMs, hrvBaselineSampleCount }: DayBiometrics): number {
  return hrvBaselineSampleCount + (hrvMs === null ? 0 : 1);
}

export function isQuietMode({ hrvZScore }: DayBiometrics): boolean {
  return hrvZScore !== null && hrvZScore < -1;
}

export type TemperatureUnit = 'celsius' | 'fahrenheit';

/** Converts a temperature difference, so Fahrenheit has no offset, and rounds it to 0.1 degree. */
export function convertDeviation(deviationC: number, unit: TemperatureUnit): number {
  const deviation = unit === 'fahrenheit' ? deviationC * 1.8 : deviationC;
  // Adding 0 turns -0 into 0.
  return Math.round(removeFloatError(deviation * 10)) / 10 + 0;
}
