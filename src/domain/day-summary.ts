import { mean } from 'simple-statistics';

import { isQuietMode, listDayBiometrics, NO_BIOMETRICS, type DayBiometrics } from './biometrics';
import { countDaysBetween, getTrailingRange, type DateRange, type IsoDate } from './dates';
import { findDayLog } from './day-logs';
import type { DayLog } from './models';
import {
  computeScore,
  getEnergyAdjustment,
  getHrvAdjustment,
  getSleepAdjustment,
  type DailyScore,
  type ScoreAdjustments,
} from './scores';
import { listTimelineDays, type TimelineDay } from './timeline';
import type { TrackerData } from './tracker-data';

export const FORECAST_DAYS = 7;
const HRV_TREND_DAYS = 3;
const DAILY_TREND_DECAY = 0.5;

export interface DaySummary extends TimelineDay {
  log: DayLog | null;
  biometrics: DayBiometrics;
  isQuietMode: boolean;
  /** Null exactly when `position` is null. */
  score: DailyScore | null;
}

/** What today's HRV says about later days. */
interface HrvOutlook {
  trend: number | null;
  hasBaseline: boolean;
}

function getHrvOutlook(data: TrackerData): HrvOutlook {
  const recentDays = listDayBiometrics(data, getTrailingRange(data.currentDate, HRV_TREND_DAYS));
  const zScores = recentDays.map((day) => day.hrvZScore).filter((zScore) => zScore !== null);
  return {
    trend: zScores.length > 0 ? mean(zScores) : null,
    hasBaseline: Boolean(recentDays.at(-1)?.hrvBaseline),
  };
}

function getMeasuredAdjustments(biometrics: DayBiometrics, log: DayLog | null): ScoreAdjustments {
  const { hrvZScore, sleepTotalMin } = biometrics;
  return {
    hrv: hrvZScore === null ? null : getHrvAdjustment(hrvZScore),
    sleep: sleepTotalMin === null ? null : getSleepAdjustment(sleepTotalMin),
    loggedEnergy: log?.energy ? getEnergyAdjustment(log.energy) : null,
  };
}

function getForecastAdjustments({ trend }: HrvOutlook, daysAhead: number): ScoreAdjustments {
  const hasTrend = trend !== null && daysAhead < FORECAST_DAYS;
  return {
    hrv: hasTrend ? getHrvAdjustment(trend) * DAILY_TREND_DECAY ** daysAhead : null,
    sleep: null,
    loggedEnergy: null,
  };
}

/** Everything known or estimated about each date of `range`, past or future. */
export function describeDays(data: TrackerData, range: DateRange): DaySummary[] {
  const { currentDate } = data;
  const measuredDays = listDayBiometrics(data, {
    startDate: range.startDate,
    endDate: range.endDate < currentDate ? range.endDate : currentDate,
  });
  const outlook = range.endDate > currentDate ? getHrvOutlook(data) : null;

  return listTimelineDays(data, range).map((day, index) => {
    const { date, position } = day;
    const log = findDayLog(data.dayLogs, date);
    const biometrics = measuredDays[index] ?? NO_BIOMETRICS;
    const summary = { ...day, log, biometrics, isQuietMode: isQuietMode(biometrics) };
    if (!position) return { ...summary, score: null };

    const isForecast = outlook !== null && date > currentDate;
    const hasBaseline = isForecast ? outlook.hasBaseline : biometrics.hrvBaseline !== null;
    const adjustments = isForecast
      ? getForecastAdjustments(outlook, countDaysBetween(currentDate, date))
      : getMeasuredAdjustments(biometrics, log);
    const score = computeScore(position.phase, adjustments, {
      isQuietMode: summary.isQuietMode,
      confidence: hasBaseline && !position.span.isUncertain ? 'high' : 'low',
    });
    return { ...summary, score };
  });
}

export function describeDay(data: TrackerData, date: IsoDate): DaySummary {
  const [summary] = describeDays(data, { startDate: date, endDate: date });
  if (!summary) throw new RangeError(`date must be a valid ISO date, received "${date}"`);
  return summary;
}
