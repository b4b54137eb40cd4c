import { listAveragedDays, type AveragedDay } from './best-day-scores';
import { findPhaseWindow, findScoreWindows, type DayWindow } from './best-day-windows';
import { isDatePaused } from './cycles';
import { addDays, getWeekday, isInRange, type DateRange, type IsoDate } from './dates';
import { PHASES, type Confidence, type Dimension, type Phase } from './models';
import type { MetricSummary, Patterns, PhasePattern } from './patterns';
import { predictNextPeriod } from './prediction';
import { PHASE_PRIORS, type ScoreAdjustments } from './scores';
import type { TrackerData } from './tracker-data';

export const MAX_BEST_DAY_RANGE_DAYS = 90;
const MAX_WINDOWS = 3;
const FRIDAY = 5;

export interface BestDayQuery {
  dimension: Dimension;
  /** Dates outside `getBestDayBounds` are ignored. */
  range: DateRange;
  weekdaysOnly: boolean;
}

export type BestDayReason =
  /** `phase` is the window's best phase for the dimension. `adjustments` are the best date's. */
  | { kind: 'estimate'; phase: Phase; adjustments: ScoreAdjustments | null }
  /** Logged energy favours `phase`. When `pattern` is `lower`, it names the phase to avoid. */
  | { kind: 'energy_pattern'; phase: Phase; pattern: PhasePattern };

export interface BestDayWindow extends DateRange {
  bestDate: IsoDate;
  /** The dimension's score on `bestDate`, averaged over the prediction range. */
  score: number;
  /** How many days earlier or later the window may really fall. */
  marginDays: number;
  confidence: Confidence;
  reason: BestDayReason;
}

export type BestDayResult =
  /** One to three windows, best first. An `energy_pattern` window is last. */
  | { status: 'found'; windows: BestDayWindow[] }
  | { status: 'paused' | 'no_prediction' | 'empty_range' | 'no_weekday' | 'quiet_mode' };

/** The dates that a query can cover. */
export function getBestDayBounds(currentDate: IsoDate): DateRange {
  return { startDate: currentDate, endDate: addDays(currentDate, MAX_BEST_DAY_RANGE_DAYS - 1) };
}

function clampRange(range: DateRange, bounds: DateRange): DateRange {
  return {
    startDate: range.startDate > bounds.startDate ? range.startDate : bounds.startDate,
    endDate: range.endDate < bounds.endDate ? range.endDate : bounds.endDate,
  };
}

function toBestDayWindow({ days, bestDay }: DayWindow, reason: BestDayReason): BestDayWindow {
  return {
    startDate: (days[0] ?? bestDay).date,
    endDate: (days.at(-1) ?? bestDay).date,
    bestDate: bestDay.date,
    score: Math.round(bestDay.score),
    marginDays: bestDay.marginDays,
    confidence: bestDay.confidence,
    reason,
  };
}

function toEstimateWindow(window: DayWindow, dimension: Dimension): BestDayWindow {
  const phase = window.days
    .map((day) => day.phase)
    .reduce((top, next) =>
      PHASE_PRIORS[next][dimension] > PHASE_PRIORS[top][dimension] ? next : top,
    );
  const { adjustments } = window.bestDay;
  return toBestDayWindow(window, { kind: 'estimate', phase, adjustments });
}

/** Returns null when `pattern` gives no reason to prefer another phase to `estimatedPhase`. */
function findFavouredPhase(
  { phases }: MetricSummary,
  pattern: PhasePattern,
  estimatedPhase: Phase,
): Phase | null {
  if (pattern.direction === 'higher') {
    return pattern.phase === estimatedPhase ? null : pattern.phase;
  }
  if (pattern.phase !== estimatedPhase) return null;
  return PHASES.filter((phase) => phase !== estimatedPhase).reduce((top, next) =>
    (phases[next].mean ?? 0) > (phases[top].mean ?? 0) ? next : top,
  );
}

function findEnergyWindow(
  energy: MetricSummary,
  days: AveragedDay[],
  firstWindow: BestDayWindow,
): BestDayWindow | null {
  if (energy.finding.status !== 'established') return null;
  const { pattern } = energy.finding;
  const phase = findFavouredPhase(energy, pattern, firstWindow.reason.phase);
  if (!phase) return null;

  const otherDays = days.filter((day) => !isInRange(day.date, firstWindow));
  const window = findPhaseWindow(otherDays, phase);
  return window && toBestDayWindow(window, { kind: 'energy_pattern', phase, pattern });
}

function listWindows(
  days: AveragedDay[],
  dimension: Dimension,
  energy: MetricSummary,
): BestDayWindow[] {
  const windows = findScoreWindows(days, MAX_WINDOWS).map((window) =>
    toEstimateWindow(window, dimension),
  );
  const energyWindow = windows[0] && findEnergyWindow(energy, days, windows[0]);
  if (!energyWindow) return windows;

  const disjointWindows = windows.filter(
    ({ startDate, endDate }) =>
      endDate < energyWindow.startDate || startDate > energyWindow.endDate,
  );
  return [...disjointWindows.slice(0, MAX_WINDOWS - 1), energyWindow];
}

export function findBestDays(
  data: TrackerData,
  patterns: Patterns,
  { dimension, range, weekdaysOnly }: BestDayQuery,
): BestDayResult {
  const { profile, history, currentDate } = data;
  if (isDatePaused(history, currentDate)) return { status: 'paused' };
  const prediction = predictNextPeriod(profile, history, currentDate);
  if (!prediction) return { status: 'no_prediction' };

  const clampedRange = clampRange(range, getBestDayBounds(currentDate));
  if (clampedRange.startDate > clampedRange.endDate) return { status: 'empty_range' };

  const days = listAveragedDays(data, prediction, dimension, clampedRange);
  if (days.length === 0) return { status: 'no_prediction' };

  const requestedDays = weekdaysOnly ? days.filter((day) => getWeekday(day.date) <= FRIDAY) : days;
  if (requestedDays.length === 0) return { status: 'no_weekday' };

  const eligibleDays = requestedDays.filter((day) => !day.isQuietMode);
  if (eligibleDays.length === 0) return { status: 'quiet_mode' };

  return {
    status: 'found',
    windows: listWindows(eligibleDays, dimension, patterns.metrics.energy),
  };
}
