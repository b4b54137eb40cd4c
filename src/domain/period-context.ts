import { canEndPeriod, findMovedCycles } from './cycle-edits';
import { findCycleIndex, getCycleDay, getPeriodLength } from './cycles';
import type { IsoDate } from './dates';
import type { TrackerData } from './tracker-data';

/** How a date relates to the logged periods. The log form explains its toggles from this. */
export interface PeriodContext {
  /** True inside a period, and on the day after one that flow would extend. */
  isInPeriod: boolean;
  canEndPeriod: boolean;
  /** The starts that a start on this date would replace. */
  movedStartDates: IsoDate[];
  /** True when removing a start on this date would join its cycle to an earlier one. */
  hasEarlierCycle: boolean;
}

export function getPeriodContext(data: TrackerData, date: IsoDate): PeriodContext {
  const { history } = data;
  const index = findCycleIndex(history, date);
  const cycle = history.cycles[index];
  const extensionDays = cycle?.periodEndDate ? 0 : 1;
  return {
    isInPeriod:
      cycle !== undefined &&
      getCycleDay(cycle.startDate, date) <= getPeriodLength(data, cycle) + extensionDays,
    canEndPeriod: cycle !== undefined && canEndPeriod(cycle.startDate, date),
    movedStartDates: findMovedCycles(history, date)
      .map((moved) => moved.startDate)
      .filter((startDate) => startDate !== date),
    hasEarlierCycle: index > 0,
  };
}
