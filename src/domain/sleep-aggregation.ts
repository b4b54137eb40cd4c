import type { SleepReading } from './health-readings';
import { isInLocalDay, type LocalDay } from './local-days';

const MS_PER_MINUTE = 60_000;
/** A longer gap between asleep intervals starts a new session. */
const MAX_WAKING_MS = 120 * MS_PER_MINUTE;
/** A shorter session that starts after 10:00 on its wake date is a nap. */
const MIN_DAYTIME_SLEEP_MINUTES = 180;

/** Consecutive asleep intervals of one origin, ascending by `startMs`. */
export interface SleepSession {
  origin: string;
  startMs: number;
  endMs: number;
  readings: SleepReading[];
}

/** The asleep intervals of one origin that belong to one wake date. */
export interface Night {
  readings: SleepReading[];
  hasStages: boolean;
  totalMinutes: number;
}

/** The length of the union of `readings`, which are ascending by `startMs`. */
export function getUnionMinutes(readings: readonly SleepReading[]): number {
  let coveredUntilMs = -Infinity;
  let totalMs = 0;
  for (const { startMs, endMs } of readings) {
    totalMs += Math.max(0, endMs - Math.max(startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return totalMs / MS_PER_MINUTE;
}

/** `readings` are ascending by `startMs`. */
export function groupSleepSessions(readings: readonly SleepReading[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  const latestSessionByOrigin = new Map<string, SleepSession>();
  const asleepReadings = readings.filter(
    ({ stage, startMs, endMs }) => stage !== 'awake' && endMs > startMs,
  );
  for (const reading of asleepReadings) {
    const { origin, startMs, endMs } = reading;
    const latestSession = latestSessionByOrigin.get(origin);
    if (latestSession && startMs - latestSession.endMs <= MAX_WAKING_MS) {
      latestSession.readings.push(reading);
      latestSession.endMs = Math.max(latestSession.endMs, endMs);
    } else {
      const session = { origin, startMs, endMs, readings: [reading] };
      sessions.push(session);
      latestSessionByOrigin.set(origin, session);
    }
  }
  return sessions;
}

function isNap(session: SleepSession, wakeDay: LocalDay): boolean {
  return (
    session.startMs >= wakeDay.morningEndMs &&
    getUnionMinutes(session.readings) < MIN_DAYTIME_SLEEP_MINUTES
  );
}

function createNight(sessions: readonly SleepSession[]): Night {
  const readings = sessions.flatMap((session) => session.readings);
  return {
    readings,
    hasStages: readings.some(({ stage }) => stage !== 'asleep'),
    totalMinutes: getUnionMinutes(readings),
  };
}

/**
 * Selects one origin for the night that ends on `wakeDay`: one with stages, then the longest.
 * Naps are omitted, because a nap on a date without a recorded night would score as short sleep.
 */
export function selectNight(
  sessions: readonly SleepSession[],
  wakeDay: LocalDay,
): Night | undefined {
  const nightSessions = sessions.filter(
    (session) => isInLocalDay(session.endMs, wakeDay) && !isNap(session, wakeDay),
  );
  const origins = new Set(nightSessions.map((session) => session.origin));
  const [preferredNight] = [...origins]
    .map((origin) => createNight(nightSessions.filter((session) => session.origin === origin)))
    .sort(
      (first, second) =>
        Number(second.hasStages) - Number(first.hasStages) ||
        second.totalMinutes - first.totalMinutes,
    );
  return preferredNight;
}
