import { mean } from 'simple-statistics';

import { addDays, type DateRange, toEpochMs } from './dates';
import type { HrvReading, ReadingsByKind, TemperatureReading } from './health-readings';
import { isInLocalDay, listLocalDays, type LocalDay } from './local-days';
import type { BiometricSample, HealthStoreName } from './models';
import { getSampleId } from './sample-id';
import {
  getUnionMinutes,
  groupSleepSessions,
  selectNight,
  type SleepSession,
} from './sleep-aggregation';

/** A temperature reading of at least this duration summarizes a whole sleep. */
const MIN_WHOLE_SLEEP_MS = 3 * 3_600_000;

type DailyValue = Pick<BiometricSample, 'kind' | 'value' | 'sourceId'>;

export interface AggregationOptions {
  store: HealthStoreName;
  range: DateRange;
  timeZone: string;
}

/** Returns one reading per `sourceId`, ascending by `startMs`. */
function normalizeReadings<Reading extends { sourceId: string; startMs: number }>(
  readings: readonly Reading[],
): Reading[] {
  const readingsById = new Map(readings.map((reading) => [reading.sourceId, reading]));
  return [...readingsById.values()].sort((first, second) => first.startMs - second.startMs);
}

function aggregateHrv(readings: readonly HrvReading[], day: LocalDay): DailyValue[] {
  const dayReadings = readings.filter(({ startMs }) => isInLocalDay(startMs, day));
  const morningReadings = dayReadings.filter(({ startMs }) => startMs < day.morningEndMs);
  const selectedReadings = morningReadings.length > 0 ? morningReadings : dayReadings;
  const [firstReading] = selectedReadings;
  if (!firstReading) {
    return [];
  }
  const value = mean(selectedReadings.map(({ valueMs }) => valueMs));
  return [{ kind: 'hrv_ms', value, sourceId: firstReading.sourceId }];
}

/**
 * A reading that spans a sleep belongs to the date on which it ends. A shorter one counts from
 * 20:00 to 10:00 only, because skin temperature is not comparable between night and day.
 */
function isInNight(reading: TemperatureReading, wakeDay: LocalDay): boolean {
  const { startMs, endMs } = reading;
  return endMs - startMs >= MIN_WHOLE_SLEEP_MS
    ? isInLocalDay(endMs, wakeDay)
    : endMs >= wakeDay.previousEveningMs && startMs < wakeDay.morningEndMs;
}

function aggregateTemperature(
  readings: readonly TemperatureReading[],
  wakeDay: LocalDay,
): DailyValue[] {
  const nightReadings = readings.filter((reading) => isInNight(reading, wakeDay));
  const [firstReading] = nightReadings;
  if (!firstReading) {
    return [];
  }
  const value = mean(nightReadings.map(({ valueCelsius }) => valueCelsius));
  return [{ kind: 'temp_c', value, sourceId: firstReading.sourceId }];
}

function aggregateSleep(sessions: readonly SleepSession[], wakeDay: LocalDay): DailyValue[] {
  const night = selectNight(sessions, wakeDay);
  const sourceId = night?.readings[0]?.sourceId;
  if (!night || sourceId === undefined) {
    return [];
  }
  const total: DailyValue = { kind: 'sleep_total_min', value: night.totalMinutes, sourceId };
  if (!night.hasStages) {
    return [total];
  }
  const deepMinutes = getUnionMinutes(night.readings.filter(({ stage }) => stage === 'deep'));
  const remMinutes = getUnionMinutes(night.readings.filter(({ stage }) => stage === 'rem'));
  return [
    { kind: 'sleep_deep_min', value: deepMinutes, sourceId },
    { kind: 'sleep_rem_min', value: remMinutes, sourceId },
    total,
  ];
}

/** The interval to read for `range`. It starts a day early, where the first date's night begins. */
export function getReadWindow(
  range: DateRange,
  timeZone: string,
): { fromMs: number; toMs: number } {
  return {
    fromMs: toEpochMs(addDays(range.startDate, -1), '00:00', timeZone),
    toMs: toEpochMs(addDays(range.endDate, 1), '00:00', timeZone),
  };
}

/** At most one sample per kind and date in `range`, ascending by `id`. Values are not rounded. */
export function aggregateReadings(
  readings: ReadingsByKind,
  { store, range, timeZone }: AggregationOptions,
): BiometricSample[] {
  const hrvReadings = normalizeReadings(readings.hrv).filter(
    ({ valueMs }) => Number.isFinite(valueMs) && valueMs > 0,
  );
  const temperatureReadings = normalizeReadings(readings.temperature).filter(({ valueCelsius }) =>
    Number.isFinite(valueCelsius),
  );
  const sleepSessions = groupSleepSessions(normalizeReadings(readings.sleep));

  return listLocalDays(range, timeZone).flatMap((day) =>
    [
      ...aggregateHrv(hrvReadings, day),
      ...aggregateSleep(sleepSessions, day),
      ...aggregateTemperature(temperatureReadings, day),
    ].map((value) => ({ id: getSampleId(value.kind, day.date), date: day.date, store, ...value })),
  );
}
