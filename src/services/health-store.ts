import type { IsoDate } from '@/domain/dates';
import type { ReadingKind, ReadingsByKind } from '@/domain/health-readings';
import type { HealthStoreName } from '@/domain/models';

export type HealthAccessKind = ReadingKind | 'menstrualFlow';

/** HealthKit reports `granted` once its prompt was answered, whichever types were allowed. */
export type HealthAccessResult = 'granted' | 'denied' | 'unavailable';

/** HealthKit or Health Connect. A read may reject or never settle, so callers apply a timeout. */
export interface HealthStore {
  readonly name: HealthStoreName;
  /** The only method that shows a system prompt. */
  requestAccess(kinds: readonly HealthAccessKind[]): Promise<HealthAccessResult>;
  readSamples<Kind extends ReadingKind>(
    kind: Kind,
    fromMs: number,
    toMs: number,
  ): Promise<ReadingsByKind[Kind]>;
  /** Period starts that other apps recorded, ascending. This app's own records are omitted. */
  readPeriodStarts(fromMs: number, toMs: number): Promise<IsoDate[]>;
  /** Idempotent per `date`. */
  writePeriodStart(date: IsoDate): Promise<void>;
  /** Removes this app's own record for `date`, if there is one. */
  deletePeriodStart(date: IsoDate): Promise<void>;
  /** Opens the system screen where health permissions are changed. */
  openSettings(): Promise<void>;
}
