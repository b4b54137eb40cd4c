import { sampleStandardDeviation, sum, sumNthPowerDeviations } from 'simple-statistics';

import {
  getCycleDay,
  isCycleCounted,
  isCycleSuspended,
  isDatePaused,
  listCompletedCycles,
  MAX_CYCLE_LENGTH,
} from './cycles';
import { addDays, countDaysBetween, getMarginRange, type DateRange, type IsoDate } from './dates';
import type { Confidence, CycleDefaults, CycleHistory } from './models';

export const PREDICTION_CYCLE_COUNT = 6;
export const MIN_LIKELY_RANGE_CYCLES = 3;
const MAX_REGULAR_SD = 7;
const DEFAULT_SD = 4;
const MIN_MARGIN_DAYS = 2;
export const MAX_HIGH_CONFIDENCE_MARGIN_DAYS = 3;

export interface LengthEstimate {
  lengthDays: number;
  /** Half the range's width. Null when there are too few regular cycles for a range. */
  marginDays: number | null;
  isIrregular: boolean;
  cycleCount: number;
}

export interface Prediction extends LengthEstimate {
  /** In the past when the period is overdue. */
  date: IsoDate;
  range: DateRange | null;
  /** True when `date` is the user's own `expectedStartDate`. */
  isExpected: boolean;
  /** `due` is inside the range, or on the date where there is no range. */
  status: 'upcoming' | 'due' | 'late';
  confidence: Confidence;
}

function computeWeightedMean(lengths: readonly number[]): number {
  const weightedLengths = lengths.map((length, index) => length * (PREDICTION_CYCLE_COUNT - index));
  return sum(weightedLengths) / sum(lengths.map((_, index) => PREDICTION_CYCLE_COUNT - index));
}

// The constant 18 acts as one more cycle of typical spread, so few similar cycles keep a margin.
function computeLikelyMargin(lengths: number[]): number {
  return 1.2 * Math.sqrt((sumNthPowerDeviations(lengths, 2) + 18) / (lengths.length + 1));
}

/** Estimates the length of the cycle at `index` from the cycles before it. */
export function estimateCycleLength(
  defaults: CycleDefaults,
  history: CycleHistory,
  index: number,
): LengthEstimate {
  const lengths = listCompletedCycles(history, {
    limit: PREDICTION_CYCLE_COUNT,
    beforeIndex: index,
    filter: isCycleCounted,
  }).map((cycle) => cycle.lengthDays);

  const sd = lengths.length >= 2 ? sampleStandardDeviation(lengths) : DEFAULT_SD;
  const isIrregular = defaults.irregular || sd > MAX_REGULAR_SD;
  let margin: number | null = null;
  if (isIrregular) margin = sd;
  else if (lengths.length >= MIN_LIKELY_RANGE_CYCLES) margin = computeLikelyMargin(lengths);

  return {
    lengthDays:
      lengths.length > 0 ? Math.round(computeWeightedMean(lengths)) : defaults.typicalCycleLen,
    marginDays: margin === null ? null : Math.round(Math.max(MIN_MARGIN_DAYS, margin)),
    isIrregular,
    cycleCount: lengths.length,
  };
}

function getConfidence(estimate: LengthEstimate, status: Prediction['status']): Confidence {
  if (estimate.isIrregular || status === 'late') return 'low';
  const isNarrow =
    estimate.marginDays !== null && estimate.marginDays <= MAX_HIGH_CONFIDENCE_MARGIN_DAYS;
  return isNarrow ? 'high' : 'medium';
}

/** Returns null without a cycle, during a pause, after a long pause and after cycle day 90. */
export function predictNextPeriod(
  defaults: CycleDefaults,
  history: CycleHistory,
  currentDate: IsoDate,
): Prediction | null {
  const latestCycle = history.cycles.at(-1);
  if (!latestCycle || isDatePaused(history, currentDate)) return null;
  if (getCycleDay(latestCycle.startDate, currentDate) > MAX_CYCLE_LENGTH) return null;

  const estimate = estimateCycleLength(defaults, history, history.cycles.length - 1);
  if (isCycleSuspended(history, latestCycle.startDate, estimate.lengthDays, currentDate)) {
    return null;
  }

  const isExpected = history.expectedStartDate !== null;
  const date = history.expectedStartDate ?? addDays(latestCycle.startDate, estimate.lengthDays);
  const marginDays = isExpected ? null : estimate.marginDays;

  const daysUntilStart = countDaysBetween(currentDate, date);
  let status: Prediction['status'] = 'due';
  if (daysUntilStart > (marginDays ?? 0)) status = 'upcoming';
  else if (-daysUntilStart > (marginDays ?? 0)) status = 'late';

  return {
    ...estimate,
    marginDays,
    date,
    range: marginDays === null ? null : getMarginRange(date, marginDays),
    isExpected,
    status,
    confidence: getConfidence(estimate, status),
  };
}
