import { listCompletedCycles, MIN_CYCLE_LENGTH } from './cycles';
import { addDays, type IsoDate } from './dates';
import type { CycleHistory } from './models';
import { PREDICTION_CYCLE_COUNT } from './prediction';

/** Two starts too close for a cycle, such as a guess from onboarding beside an imported date. */
export interface RepeatedStart {
  firstDate: IsoDate;
  secondDate: IsoDate;
  dayCount: number;
}

/** The newest unanswered pair among the cycles that a prediction would read. */
export function findRepeatedStart(history: CycleHistory): RepeatedStart | null {
  const cycle = listCompletedCycles(history, { limit: PREDICTION_CYCLE_COUNT }).find(
    ({ lengthDays, isExcluded, isLengthConfirmed }) =>
      lengthDays < MIN_CYCLE_LENGTH && !isExcluded && !isLengthConfirmed,
  );
  if (!cycle) return null;
  return {
    firstDate: cycle.startDate,
    secondDate: addDays(cycle.endDate, 1),
    dayCount: cycle.lengthDays,
  };
}
