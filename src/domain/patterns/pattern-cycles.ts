import {
  findOverlappingPause,
  getCycleDay,
  getPeriodLength,
  isCycleCounted,
  listCompletedCycles,
  MAX_CYCLE_LENGTH,
} from '@/domain/cycles';
import { addDays, listDates, type DateRange, type IsoDate } from '@/domain/dates';
import { findDayLog } from '@/domain/day-logs';
import type { Cycle, CycleHistory, DayLog, Phase } from '@/domain/models';
import { getPhase } from '@/domain/phases';
import { estimateCycleLength } from '@/domain/prediction';
import type { TrackerData } from '@/domain/tracker-data';

export const PATTERN_CYCLE_COUNT = 6;
// Bounds the months to load when a long pause separates the cycles.
const MAX_CYCLE_AGE_DAYS = PATTERN_CYCLE_COUNT * MAX_CYCLE_LENGTH;

export interface PatternDay {
  date: IsoDate;
  cycleDay: number;
  phase: Phase;
  log: DayLog | null;
}

export interface PatternCycle {
  /** The days so far, when `isCompleted` is false. */
  lengthDays: number;
  isCompleted: boolean;
  /** Ascending, without anomaly days. */
  days: PatternDay[];
}

type SelectedCycle = Cycle & DateRange & { isCompleted: boolean };

function findCycleInProgress(history: CycleHistory, currentDate: IsoDate): SelectedCycle | null {
  const cycle = history.cycles.at(-1);
  if (!cycle || cycle.isExcluded || cycle.startDate > currentDate) return null;
  if (getCycleDay(cycle.startDate, currentDate) > MAX_CYCLE_LENGTH) return null;

  const selected = { ...cycle, endDate: currentDate, isCompleted: false };
  return findOverlappingPause(history, selected) ? null : selected;
}

/** Oldest first. The cycle in progress is included only with fewer than six completed ones. */
function selectCycles(history: CycleHistory, currentDate: IsoDate): SelectedCycle[] {
  const earliestEndDate = addDays(currentDate, -MAX_CYCLE_AGE_DAYS);
  const completed = listCompletedCycles(history, {
    limit: PATTERN_CYCLE_COUNT,
    filter: isCycleCounted,
  })
    .filter((cycle) => cycle.endDate >= earliestEndDate)
    .map((cycle) => ({ ...cycle, isCompleted: true }))
    .reverse();
  if (completed.length === PATTERN_CYCLE_COUNT) return completed;

  const inProgress = findCycleInProgress(history, currentDate);
  return inProgress ? [...completed, inProgress] : completed;
}

/** The dates whose logs and samples `computePatterns` reads, or null when it reads none. */
export function getPatternRange(history: CycleHistory, currentDate: IsoDate): DateRange | null {
  const cycles = selectCycles(history, currentDate);
  const oldest = cycles[0];
  const newest = cycles.at(-1);
  return oldest && newest ? { startDate: oldest.startDate, endDate: newest.endDate } : null;
}

/** Oldest first. A completed cycle's phases count back from its real end. */
export function listPatternCycles(data: TrackerData): PatternCycle[] {
  const { profile, history, dayLogs, currentDate } = data;
  return selectCycles(history, currentDate).map((cycle) => {
    const dates = listDates(cycle);
    const layout = {
      periodLength: getPeriodLength(data, cycle),
      cycleLength: cycle.isCompleted
        ? dates.length
        : estimateCycleLength(profile, history, history.cycles.length - 1).lengthDays,
    };
    const days = dates.map((date, index) => ({
      date,
      cycleDay: index + 1,
      phase: getPhase(index + 1, layout),
      log: findDayLog(dayLogs, date),
    }));
    return {
      lengthDays: dates.length,
      isCompleted: cycle.isCompleted,
      days: days.filter((day) => !day.log?.anomaly),
    };
  });
}
