import { mean } from 'simple-statistics';

import { createCycle } from '@/domain/cycle-edits';
import { listCompletedCycles } from '@/domain/cycles';
import { addDays, countDaysBetween, MIN_DATE } from '@/domain/dates';
import { CYCLE_DEFAULTS, EMPTY_HISTORY } from '@/domain/defaults';
import {
  computePredictionTotals,
  replayPrediction,
  type PastPrediction,
} from '@/domain/prediction-record';

const MIN_PRECEDING_CYCLES = 3;

export interface BacktestMetrics {
  predictionCount: number;
  meanAbsoluteError: number;
  /** A prediction without a range counts as outside its range. */
  rangeCoverage: number;
  /** Both bounds count, so a range of ±2 days is 5 days wide. 0 when there is no range. */
  meanRangeWidth: number;
}

function replaySequence(lengths: number[]): PastPrediction[] {
  let startDate = MIN_DATE;
  const cycles = [createCycle(startDate)];
  for (const length of lengths) {
    startDate = addDays(startDate, length);
    cycles.push(createCycle(startDate));
  }

  const history = { ...EMPTY_HISTORY, cycles };
  return listCompletedCycles(history, {
    limit: lengths.length,
    filter: (cycle) => cycle.index >= MIN_PRECEDING_CYCLES,
  }).map((cycle) => replayPrediction(CYCLE_DEFAULTS, history, cycle));
}

/** Predicts each cycle of `sequences` from the cycles before it in the same sequence. */
export function computeBacktestMetrics(sequences: number[][]): BacktestMetrics {
  const predictions = sequences.flatMap(replaySequence);
  const { meanAbsoluteError, inRangeCount } = computePredictionTotals(predictions);
  if (meanAbsoluteError === null) {
    throw new Error(`no cycle follows at least ${MIN_PRECEDING_CYCLES} consecutive cycles`);
  }

  const widths = predictions.flatMap(({ range }) =>
    range ? countDaysBetween(range.startDate, range.endDate) + 1 : [],
  );
  return {
    predictionCount: predictions.length,
    meanAbsoluteError,
    rangeCoverage: inRangeCount / predictions.length,
    meanRangeWidth: widths.length > 0 ? mean(widths) : 0,
  };
}
