import {
  addDays,
  getMonth,
  getMonthRange,
  isInRange,
  MIN_DATE,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from './dates';
import { describeDays } from './day-summary';
import type { Flow, Phase, Rating } from './models';
import { predictNextPeriod } from './prediction';
import { PROJECTION_DAYS } from './timeline';
import type { TrackerData } from './tracker-data';

/** What one cell shows. Every field is a primitive, so an unchanged cell compares equal. */
export interface CalendarDay {
  date: IsoDate;
  isToday: boolean;
  phase: Phase | null;
  rating: Rating | null;
  flow: Flow;
  /** A past or current day of a logged period, whether or not it has a flow. */
  isPeriodDay: boolean;
  isPredictedPeriod: boolean;
  /** A day of the prediction's range, from today on, that is not already the predicted period. */
  isPossibleStart: boolean;
  isFertile: boolean;
  isAnomaly: boolean;
  hasLog: boolean;
}

/** The dates that can be shown and opened: up to the end of the projection's last month. */
export function getCalendarRange(currentDate: IsoDate): DateRange {
  const lastMonth = getMonth(addDays(currentDate, PROJECTION_DAYS));
  return { startDate: MIN_DATE, endDate: getMonthRange(lastMonth).endDate };
}

export function isCalendarMonth(month: IsoMonth, currentDate: IsoDate): boolean {
  const { startDate, endDate } = getCalendarRange(currentDate);
  return month >= getMonth(startDate) && month <= getMonth(endDate);
}

export function listCalendarDays(data: TrackerData, month: IsoMonth): CalendarDay[] {
  const range = predictNextPeriod(data.profile, data.history, data.currentDate)?.range;
  const isInPredictedRange = (date: IsoDate): boolean =>
    Boolean(range && date >= data.currentDate && isInRange(date, range));

  return describeDays(data, getMonthRange(month)).map((day) => ({
    date: day.date,
    isToday: day.date === data.currentDate,
    phase: day.position?.phase ?? null,
    rating: day.score?.rating ?? null,
    flow: day.log?.flow ?? 'none',
    isPeriodDay: day.date <= data.currentDate && day.position?.phase === 'menstrual',
    isPredictedPeriod: day.isPredictedPeriod,
    isPossibleStart: !day.isPredictedPeriod && isInPredictedRange(day.date),
    isFertile: day.isFertile,
    isAnomaly: day.log?.anomaly ?? false,
    hasLog: day.log !== null,
  }));
}
