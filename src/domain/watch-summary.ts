import type { IsoDate, IsoTimestamp } from './dates';
import type { Phase, Rating } from './models';

export interface WatchDay {
  date: IsoDate;
  phase: Phase | null;
  cycleDay: number | null;
  /** The cycle ring's segments in order. Empty when `phase` is null. */
  ring: { phase: Phase; dayCount: number }[];
  rating: Rating | null;
  energy: number | null;
  hrvMs: number | null;
  /** In `WatchSummary.temperatureUnit`. */
  temperatureDeviation: number | null;
  isQuietMode: boolean;
  /** True when the day's log has energy, mood and sleep felt. */
  hasCheckIn: boolean;
}

/** What the phone sends to the watch: today and the next six days. */
export interface WatchSummary {
  version: 1;
  /** The profile's `disclaimerAcceptedAt`. The watch discards everything it recorded earlier. */
  dataStartedAt: IsoTimestamp;
  temperatureUnit: 'celsius' | 'fahrenheit';
  days: WatchDay[];
}
