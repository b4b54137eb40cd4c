import { convertDeviation, type TemperatureUnit } from './biometrics';
import type { IsoDate, IsoTimestamp } from './dates';
import type { DaySummary } from './day-summary';
import type { Phase, Rating } from './models';
import type { PhaseSegment } from './phases';
import { getRingSegments } from './timeline';

export interface WatchDay {
  date: IsoDate;
  phase: Phase | null;
  cycleDay: number | null;
  /** The cycle ring's segments in order. Empty when `phase` is null. */
  ring: PhaseSegment[];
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
  temperatureUnit: TemperatureUnit;
  days: WatchDay[];
}

function toWatchDay(day: DaySummary, temperatureUnit: TemperatureUnit): WatchDay {
  const { position, score, log } = day;
  const { hrvMs, temperatureDeviationC } = day.biometrics;
  return {
    date: day.date,
    phase: position?.phase ?? null,
    cycleDay: position?.cycleDay ?? null,
    ring: position ? getRingSegments(position) : [],
    rating: score?.rating ?? null,
    energy: score?.energy ?? null,
    hrvMs: hrvMs === null ? null : Math.round(hrvMs),
    temperatureDeviation:
      temperatureDeviationC === null
        ? null
        : convertDeviation(temperatureDeviationC, temperatureUnit),
    isQuietMode: day.isQuietMode,
    hasCheckIn:
      log !== null && [log.energy, log.mood, log.sleepFelt].every((value) => value !== null),
  };
}

export function buildWatchSummary(
  days: DaySummary[],
  dataStartedAt: IsoTimestamp,
  temperatureUnit: TemperatureUnit,
): WatchSummary {
  return {
    version: 1,
    dataStartedAt,
    temperatureUnit,
    days: days.map((day) => toWatchDay(day, temperatureUnit)),
  };
}
