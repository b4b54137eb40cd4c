/** Raw values from a health store, before aggregation. Times are epoch milliseconds. */

export const READING_KINDS = ['hrv', 'temperature', 'sleep'] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

interface Reading {
  /** The health store's id. It is unique per reading. */
  sourceId: string;
  startMs: number;
  endMs: number;
}

export interface HrvReading extends Reading {
  valueMs: number;
}

/** Absolute in HealthKit and a delta in Health Connect. */
export interface TemperatureReading extends Reading {
  valueCelsius: number;
}

export interface SleepReading extends Reading {
  /** The app or device that recorded the interval. */
  origin: string;
  /** `asleep` has no stage detail. `awake` includes time in bed. */
  stage: 'asleep' | 'light' | 'deep' | 'rem' | 'awake';
}

export interface ReadingsByKind {
  hrv: HrvReading[];
  temperature: TemperatureReading[];
  sleep: SleepReading[];
}
