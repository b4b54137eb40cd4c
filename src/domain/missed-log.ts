import { median } from 'simple-statistics';

import { isCycleCountedOrOutlier, listCompletedCycles, type CompletedCycle } from './cycles';
import { addDays, type IsoDate } from './dates';
import type { CycleHistory } from './models';
import { PREDICTION_CYCLE_COUNT } from './prediction';

const MIN_COMPLETED_CYCLES = 3;
const MEDIAN_MULTIPLE = 1.75;
// Older cycles say little about today's usual length, and a bound keeps the cost constant.
const MEDIAN_CYCLE_COUNT = 12;

export interface MissedLog {
  cycle: CompletedCycle;
  medianLength: number;
  /** Where a period would have started after a cycle of median length. */
  suggestedDate: IsoDate;
}

/** The newest unanswered cycle that is long enough to suggest an unlogged period. */
export function findMissedLog(history: CycleHistory): MissedLog | null {
  const cycles = listCompletedCycles(history, {
    limit: MEDIAN_CYCLE_COUNT,
    filter: isCycleCountedOrOutlier,
  });
  if (cycles.length < MIN_COMPLETED_CYCLES) return null;

  const medianLength = median(cycles.map((cycle) => cycle.lengthDays));
  const cycle = cycles
    .slice(0, PREDICTION_CYCLE_COUNT)
    .find(
      (entry) => !entry.isLengthConfirmed && entry.lengthDays >= MEDIAN_MULTIPLE * medianLength,
    );
  if (!cycle) return null;

  const roundedMedian = Math.round(medianLength);
  return {
    cycle,
    medianLength: roundedMedian,
    suggestedDate: addDays(cycle.startDate, roundedMedian),
  };
}
