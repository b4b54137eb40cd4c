import { mean, median } from 'simple-statistics';

import { isCycleCountedOrOutlier, listCompletedCycles, type CompletedCycle } from './cycles';
import { getMarginRange, addDays, isInRange, type DateRange, type IsoDate } from './dates';
import type { CycleDefaults, CycleHistory } from './models';
import { estimateCycleLength } from './prediction';

const RECORD_CYCLE_COUNT = 12;

/** The prediction of the period that ended one cycle, from the cycles before it. */
export interface PastPrediction {
  predictedDate: IsoDate;
  actualDate: IsoDate;
  /** Positive when the period started after `predictedDate`. */
  errorDays: number;
  /** Null when there were too few cycles for a range. */
  range: DateRange | null;
  /** Null exactly when `range` is null. */
  isInRange: boolean | null;
}

export interface PredictionTotals {
  /** The predictions that had a range. */
  rangeCount: number;
  inRangeCount: number;
  /** In days. Null without a prediction. */
  meanAbsoluteError: number | null;
  /** Unlike the mean, it is not dominated by one gap in tracking. */
  medianAbsoluteError: number | null;
}

export interface PredictionRecord extends PredictionTotals {
  /** Newest first. */
  predictions: PastPrediction[];
}

export function replayPrediction(
  defaults: CycleDefaults,
  history: CycleHistory,
  cycle: CompletedCycle,
): PastPrediction {
  const { lengthDays, marginDays } = estimateCycleLength(defaults, history, cycle.index);
  const predictedDate = addDays(cycle.startDate, lengthDays);
  const actualDate = addDays(cycle.endDate, 1);
  const range = marginDays === null ? null : getMarginRange(predictedDate, marginDays);
  return {
    predictedDate,
    actualDate,
    errorDays: cycle.lengthDays - lengthDays,
    range,
    isInRange: range && isInRange(actualDate, range),
  };
}

export function computePredictionTotals(predictions: PastPrediction[]): PredictionTotals {
  const errors = predictions.map(({ errorDays }) => Math.abs(errorDays));
  return {
    rangeCount: predictions.filter((prediction) => prediction.range).length,
    inRangeCount: predictions.filter((prediction) => prediction.isInRange).length,
    meanAbsoluteError: errors.length > 0 ? mean(errors) : null,
    medianAbsoluteError: errors.length > 0 ? median(errors) : null,
  };
}

export function computePredictionRecord(
  defaults: CycleDefaults,
  history: CycleHistory,
): PredictionRecord {
  const predictions = listCompletedCycles(history, {
    limit: RECORD_CYCLE_COUNT,
    // A very short or long cycle stays in the record: omitting it would hide the largest errors.
    filter: isCycleCountedOrOutlier,
  }).map((cycle) => replayPrediction(defaults, history, cycle));
  return { predictions, ...computePredictionTotals(predictions) };
}
