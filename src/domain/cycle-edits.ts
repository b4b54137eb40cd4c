import { findCycleIndex, findOverlappingPause, getCycleDay } from './cycles';
import { countDaysBetween, getMarginRange, isInRange, type IsoDate } from './dates';
import type { Cycle, CycleHistory, PauseInterval } from './models';

/** Two starts at most this many days apart are the same period. */
export const SAME_PERIOD_DAYS = 4;
/** The last cycle day on which a period end can be logged. */
export const MAX_PERIOD_END_DAY = 15;

export type ImportedPeriod = Pick<Cycle, 'startDate' | 'periodEndDate' | 'isExcluded'>;

export function createCycle(startDate: IsoDate): Cycle {
  return {
    id: startDate,
    startDate,
    periodEndDate: null,
    isExcluded: false,
    isLengthConfirmed: false,
    origin: 'logged',
  };
}

export function createImportedPeriod(startDate: IsoDate): ImportedPeriod {
  return { startDate, periodEndDate: null, isExcluded: false };
}

export function toImportedPeriod({ startDate, periodEndDate, isExcluded }: Cycle): ImportedPeriod {
  return { startDate, periodEndDate, isExcluded };
}

export function isSamePeriod(firstStart: IsoDate, secondStart: IsoDate): boolean {
  return Math.abs(countDaysBetween(firstStart, secondStart)) <= SAME_PERIOD_DAYS;
}

export function canEndPeriod(startDate: IsoDate, date: IsoDate): boolean {
  return date >= startDate && getCycleDay(startDate, date) <= MAX_PERIOD_END_DAY;
}

export function compareStartDates(first: ImportedPeriod, second: ImportedPeriod): number {
  return first.startDate < second.startDate ? -1 : 1;
}

/** `expectedStartDate`, or null when the latest start in `sortedCycles` supersedes it. */
function getRemainingExpectedStart(history: CycleHistory, sortedCycles: Cycle[]): IsoDate | null {
  const { expectedStartDate } = history;
  const latestStart = sortedCycles.at(-1)?.startDate;
  const previousStart = history.cycles.at(-1)?.startDate;
  if (!expectedStartDate || !latestStart || latestStart === previousStart) return expectedStartDate;

  const isMovedStart = previousStart !== undefined && isSamePeriod(previousStart, latestStart);
  const isLaterPeriod = countDaysBetween(latestStart, expectedStartDate) > SAME_PERIOD_DAYS;
  return isMovedStart && isLaterPeriod ? expectedStartDate : null;
}

/** Sorts `cycles`, and drops a period end or an expected start that they invalidate. */
function replaceCycles(history: CycleHistory, cycles: Cycle[]): CycleHistory {
  const sorted = [...cycles].sort(compareStartDates);
  return {
    ...history,
    expectedStartDate: getRemainingExpectedStart(history, sorted),
    cycles: sorted.map((cycle, index) => {
      const { startDate, periodEndDate } = cycle;
      const nextStart = sorted[index + 1]?.startDate;
      const isEndValid =
        periodEndDate === null ||
        (canEndPeriod(startDate, periodEndDate) && (!nextStart || periodEndDate < nextStart));
      return isEndValid ? cycle : { ...cycle, periodEndDate: null };
    }),
  };
}

/** The cycles that a period start on `date` replaces. `date` must not be in the future. */
export function findMovedCycles(history: CycleHistory, date: IsoDate): Cycle[] {
  const range = getMarginRange(date, SAME_PERIOD_DAYS);
  return history.cycles.filter((cycle) => isInRange(cycle.startDate, range));
}

/** A pause that a period start ended follows that start, so the cycle does not overlap it. */
function movePauseEnd(
  history: CycleHistory,
  fromDate: IsoDate | null,
  toDate: IsoDate | null,
): CycleHistory {
  const pauseIntervals = history.pauseIntervals
    .map((pause) => (pause.endDate === fromDate ? { ...pause, endDate: toDate } : pause))
    .filter((pause) => pause.endDate === null || pause.startDate < pause.endDate);
  return { ...history, pauseIntervals };
}

/** The pause that contains `date`, when a start on `date` would be a new latest start. */
export function findPauseEndedByStart(history: CycleHistory, date: IsoDate): PauseInterval | null {
  const latestStart = history.cycles.at(-1)?.startDate;
  if (latestStart && countDaysBetween(latestStart, date) <= SAME_PERIOD_DAYS) return null;
  return findOverlappingPause(history, { startDate: date, endDate: date }) ?? null;
}

export function addPeriodStart(
  history: CycleHistory,
  date: IsoDate,
  currentDate: IsoDate,
): CycleHistory {
  if (date > currentDate) return { ...history, expectedStartDate: date };

  const movedCycles = findMovedCycles(history, date);
  const otherCycles = history.cycles.filter((cycle) => !movedCycles.includes(cycle));
  const [movedCycle] = movedCycles;
  const cycle: Cycle = {
    ...(movedCycle ?? createCycle(date)),
    id: date,
    startDate: date,
    origin: 'logged',
  };
  const updated = replaceCycles(history, [...otherCycles, cycle]);
  if (movedCycle) return movePauseEnd(updated, movedCycle.startDate, date);

  const endedPause = findPauseEndedByStart(history, date);
  return endedPause ? movePauseEnd(updated, endedPause.endDate, date) : updated;
}

/** Merges the start's cycle into the previous one, and reopens a pause that the start ended. */
export function removePeriodStart(history: CycleHistory, date: IsoDate): CycleHistory {
  const hasEndedPause =
    history.cycles.at(-1)?.startDate === date && history.pauseIntervals.at(-1)?.endDate === date;
  return {
    ...(hasEndedPause ? movePauseEnd(history, date, null) : history),
    cycles: history.cycles.filter((cycle) => cycle.startDate !== date),
    expectedStartDate: history.expectedStartDate === date ? null : history.expectedStartDate,
  };
}

export function updateCycle(
  history: CycleHistory,
  startDate: IsoDate,
  changes: Partial<Pick<Cycle, 'periodEndDate' | 'isExcluded' | 'isLengthConfirmed'>>,
): CycleHistory {
  const cycles = history.cycles.map((cycle) =>
    cycle.startDate === startDate ? { ...cycle, ...changes } : cycle,
  );
  return { ...history, cycles };
}

export function addPeriodEnd(history: CycleHistory, date: IsoDate): CycleHistory {
  const cycle = history.cycles[findCycleIndex(history, date)];
  if (!cycle || !canEndPeriod(cycle.startDate, date)) return history;
  return updateCycle(history, cycle.startDate, { periodEndDate: date });
}

export function removePeriodEnd(history: CycleHistory, date: IsoDate): CycleHistory {
  const cycle = history.cycles[findCycleIndex(history, date)];
  if (cycle?.periodEndDate !== date) return history;
  return updateCycle(history, cycle.startDate, { periodEndDate: null });
}

export function startPause(history: CycleHistory, date: IsoDate): CycleHistory {
  if (history.pauseIntervals.some((pause) => pause.endDate === null)) return history;
  return {
    ...history,
    expectedStartDate: null,
    pauseIntervals: [...history.pauseIntervals, { startDate: date, endDate: null }],
  };
}

/** A pause that ends on its first day is removed, so it excludes no cycle. */
export function endPause(history: CycleHistory, date: IsoDate): CycleHistory {
  const pauseIntervals = history.pauseIntervals
    .filter((pause) => pause.endDate !== null || pause.startDate < date)
    .map((pause) => ({ ...pause, endDate: pause.endDate ?? date }));
  return { ...history, pauseIntervals };
}

/** Adds each period that `history` lacks. Existing cycles and their logged ends stay unchanged. */
export function importPeriods(
  history: CycleHistory,
  periods: readonly ImportedPeriod[],
): CycleHistory {
  const existing = history.cycles;
  const added: Cycle[] = [];
  let nextIndex = 0;

  for (const { startDate, periodEndDate, isExcluded } of [...periods].sort(compareStartDates)) {
    while ((existing[nextIndex]?.startDate ?? startDate) < startDate) nextIndex += 1;
    const previous = existing[nextIndex - 1];
    const isDuplicate = [previous, existing[nextIndex], added.at(-1)].some(
      (cycle) => cycle && isSamePeriod(cycle.startDate, startDate),
    );
    const isInsideLoggedPeriod = startDate <= (previous?.periodEndDate ?? '');
    if (!isDuplicate && !isInsideLoggedPeriod) {
      added.push({ ...createCycle(startDate), periodEndDate, isExcluded, origin: 'imported' });
    }
  }
  return added.length > 0 ? replaceCycles(history, [...existing, ...added]) : history;
}

/** The cycles that `importPeriods` would add, ascending. */
export function listImportedCycles(
  history: CycleHistory,
  periods: readonly ImportedPeriod[],
): Cycle[] {
  const existingStarts = new Set(history.cycles.map(({ startDate }) => startDate));
  return importPeriods(history, periods).cycles.filter(
    ({ startDate }) => !existingStarts.has(startDate),
  );
}
