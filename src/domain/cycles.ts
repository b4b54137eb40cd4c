import { addDays, countDaysBetween, type DateRange, type IsoDate } from './dates';
import { findDayLog, isPeriodFlow } from './day-logs';
import type { Cycle, CycleHistory, PauseInterval } from './models';
import type { TrackerData } from './tracker-data';

export const MIN_CYCLE_LENGTH = 15;
export const MAX_CYCLE_LENGTH = 90;

/** Why a completed cycle does not count towards predictions. */
export type ExclusionReason = 'user' | 'pause' | 'length';

export interface CompletedCycle extends Cycle {
  /** The position in `CycleHistory.cycles`. */
  index: number;
  endDate: IsoDate;
  lengthDays: number;
  exclusionReason: ExclusionReason | null;
}

export function getCycleDay(startDate: IsoDate, date: IsoDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** The index of the cycle that contains `date`, or -1 before the first start. */
export function findCycleIndex(history: CycleHistory, date: IsoDate): number {
  return history.cycles.findLastIndex((cycle) => cycle.startDate <= date);
}

/** The first pause that includes a date of `range`. */
export function findOverlappingPause(
  history: CycleHistory,
  range: DateRange,
): PauseInterval | undefined {
  return history.pauseIntervals.find(
    ({ startDate, endDate }) =>
      startDate <= range.endDate && (endDate === null || endDate > range.startDate),
  );
}

export function isDatePaused(history: CycleHistory, date: IsoDate): boolean {
  return findOverlappingPause(history, { startDate: date, endDate: date }) !== undefined;
}

/**
 * True from a pause's start onwards when that pause lasted past the cycle's predicted end. Counting
 * on from the cycle's start would then report a late period that was never due.
 */
export function isCycleSuspended(
  history: CycleHistory,
  startDate: IsoDate,
  lengthDays: number,
  date: IsoDate,
): boolean {
  return history.pauseIntervals.some(
    (pause) =>
      pause.startDate <= date &&
      (pause.endDate === null || countDaysBetween(startDate, pause.endDate) > lengthDays),
  );
}

/** Returns null for the latest cycle, which has no end yet. */
export function getCompletedCycle(history: CycleHistory, index: number): CompletedCycle | null {
  const cycle = history.cycles[index];
  const nextCycle = history.cycles[index + 1];
  if (!cycle || !nextCycle) return null;

  const endDate = addDays(nextCycle.startDate, -1);
  const lengthDays = countDaysBetween(cycle.startDate, nextCycle.startDate);
  const range = { startDate: cycle.startDate, endDate };
  let exclusionReason: ExclusionReason | null = null;
  if (findOverlappingPause(history, range)) exclusionReason = 'pause';
  else if (cycle.isExcluded) exclusionReason = 'user';
  else if (lengthDays < MIN_CYCLE_LENGTH || lengthDays > MAX_CYCLE_LENGTH) {
    exclusionReason = 'length';
  }

  return { ...cycle, index, endDate, lengthDays, exclusionReason };
}

interface CycleQuery {
  limit: number;
  /** Only cycles with a lower index are returned. The default is every completed cycle. */
  beforeIndex?: number;
  filter?: (cycle: CompletedCycle) => boolean;
}

/** Newest first. It stops at `limit`, so its cost does not depend on the history's length. */
export function listCompletedCycles(
  history: CycleHistory,
  { limit, beforeIndex = history.cycles.length, filter = () => true }: CycleQuery,
): CompletedCycle[] {
  const cycles: CompletedCycle[] = [];
  for (let index = beforeIndex - 1; index >= 0 && cycles.length < limit; index -= 1) {
    const cycle = getCompletedCycle(history, index);
    if (cycle && filter(cycle)) cycles.push(cycle);
  }
  return cycles;
}

export function isCycleCounted(cycle: CompletedCycle): boolean {
  return cycle.exclusionReason === null;
}

/** Like `isCycleCounted`, but also true for a cycle that only its length excludes. */
export function isCycleCountedOrOutlier(cycle: CompletedCycle): boolean {
  return isCycleCounted(cycle) || cycle.exclusionReason === 'length';
}

/** The logged length, or `typicalPeriodLen` extended by the flow days that directly follow. */
export function getPeriodLength({ profile, dayLogs }: TrackerData, cycle: Cycle): number {
  if (cycle.periodEndDate) return getCycleDay(cycle.startDate, cycle.periodEndDate);

  let length = profile.typicalPeriodLen;
  for (; length < MAX_CYCLE_LENGTH; length += 1) {
    if (!isPeriodFlow(findDayLog(dayLogs, addDays(cycle.startDate, length))?.flow ?? 'none')) break;
  }
  return length;
}
