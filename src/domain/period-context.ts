import { canEndPeriod, findMovedCycles, findPauseEndedByStart } from './cycle-edits';
import { findCycleIndex, getCycleDay, getPeriodLength, isDatePaused } from './cycles';
import { getTrailingRange, listDates, type IsoDate } from './dates';
import { findDayLog, isPeriodFlow } from './day-logs';
import type { TrackerData } from './tracker-data';

const RECENT_FLOW_DAYS = 10;

/** How a date relates to the logged periods. The log form explains its toggles from this. */
export interface PeriodContext {
  /** True inside a period, and on the day after one that flow would extend. */
  isInPeriod: boolean;
  canEndPeriod: boolean;
  /** The starts that a start on this date would replace. */
  movedStartDates: IsoDate[];
  isPaused: boolean;
  /** True when a start on this date would end a pause. */
  endsPause: boolean;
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
    isPaused: isDatePaused(history, date),
    endsPause: findPauseEndedByStart(history, date) !== null,
    hasEarlierCycle: index > 0,
  };
}

/** The earliest recent day with light flow or more that belongs to no logged period. */
export function findUnmarkedFlowDate(data: TrackerData): IsoDate | null {
  const isUnmarkedFlow = (date: IsoDate): boolean =>
    isPeriodFlow(findDayLog(data.dayLogs, date)?.flow ?? 'none') &&
    !getPeriodContext(data, date).isInPeriod;
  return (
    listDates(getTrailingRange(data.currentDate, RECENT_FLOW_DAYS)).find(isUnmarkedFlow) ?? null
  );
}
