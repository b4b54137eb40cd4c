import { type Metadata, type RecordResult, SleepStageType } from 'react-native-health-connect';

import type { HrvReading, SleepReading, TemperatureReading } from '@/domain/health-readings';

import { readPermittedRecords } from './health-connect-client';

/** Missing from the library's `SleepStageType`. */
const AWAKE_IN_BED_STAGE = 7;

const SLEEP_STAGES: Partial<Record<number, SleepReading['stage']>> = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [AWAKE_IN_BED_STAGE]: 'awake',
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'light',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

/** The library declares these fields optional because writes omit them. Reads always set them. */
function getMetadataField(record: { metadata?: Metadata }, field: 'id' | 'dataOrigin'): string {
  const value = record.metadata?.[field];
  if (value === undefined) {
    throw new Error(`Health Connect returned a record without metadata.${field}`);
  }
  return value;
}

function toSleepReadings(session: RecordResult<'SleepSession'>): SleepReading[] {
  const stages = session.stages?.length
    ? session.stages
    : [{ startTime: session.startTime, endTime: session.endTime, stage: SleepStageType.SLEEPING }];
  return stages.map(({ startTime, endTime, stage }, index) => ({
    sourceId: `${getMetadataField(session, 'id')}:${index}`,
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    origin: getMetadataField(session, 'dataOrigin'),
    // Health Connect also counts an unknown stage towards a session's sleep duration.
    stage: SLEEP_STAGES[stage] ?? 'asleep',
  }));
}

/** Each delta has the interval of its record, so that all deltas of a night share a wake date. */
function toTemperatureReadings(record: RecordResult<'SkinTemperature'>): TemperatureReading[] {
  const startMs = Date.parse(record.startTime);
  const endMs = Date.parse(record.endTime);
  return record.deltas.map(({ delta }, index) => ({
    sourceId: `${getMetadataField(record, 'id')}:${index}`,
    startMs,
    endMs,
    valueCelsius: delta.inCelsius,
  }));
}

export async function readHrv(fromMs: number, toMs: number): Promise<HrvReading[]> {
  const records = await readPermittedRecords('HeartRateVariabilityRmssd', fromMs, toMs);
  return records.map((record) => {
    const timeMs = Date.parse(record.time);
    return {
      sourceId: getMetadataField(record, 'id'),
      startMs: timeMs,
      endMs: timeMs,
      valueMs: record.heartRateVariabilityMillis,
    };
  });
}

export async function readTemperature(fromMs: number, toMs: number): Promise<TemperatureReading[]> {
  const records = await readPermittedRecords('SkinTemperature', fromMs, toMs);
  return records.flatMap(toTemperatureReadings);
}

export async function readSleep(fromMs: number, toMs: number): Promise<SleepReading[]> {
  const sessions = await readPermittedRecords('SleepSession', fromMs, toMs);
  return sessions.flatMap(toSleepReadings);
}
