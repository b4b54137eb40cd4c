import { addDays, type DateRange, type IsoDate } from './dates';
import { describeDays, FORECAST_DAYS, type DaySummary } from './day-summary';
import type { DailyScore } from './scores';
import { PROJECTION_DAYS, type CyclePosition } from './timeline';
import type { TrackerData } from './tracker-data';

const MIN_PEAK_DAYS = 2;

export interface ScoredDay extends DaySummary {
  position: CyclePosition;
  score: DailyScore;
}

export interface PeakWindow extends DateRange {
  dayCount: number;
  /** The first day with the highest score that is not in Quiet Mode. */
  strongestDate: IsoDate;
  quietModeDate: IsoDate | null;
}

export interface Forecast {
  /** Today and the next six days. Empty when today has no score. */
  days: ScoredDay[];
  /** The windows that start within `days`, each with its real end date. */
  peakWindows: PeakWindow[];
  /** The first window that starts after `days`. */
  laterPeakWindow: PeakWindow | null;
}

export function isScoredDay(day: DaySummary): day is ScoredDay {
  return day.score !== null;
}

export function isPeakDay(day: DaySummary): day is ScoredDay {
  return day.score?.rating === 'S' || day.score?.rating === 'A';
}

function toPeakWindow(run: ScoredDay[]): PeakWindow {
  // Only today can be in Quiet Mode, so a run of `MIN_PEAK_DAYS` has at least one other day.
  const strongestDay = run
    .filter((day) => !day.isQuietMode)
    .reduce((top, day) => (day.score.overall > top.score.overall ? day : top));
  return {
    startDate: (run[0] ?? strongestDay).date,
    endDate: (run.at(-1) ?? strongestDay).date,
    dayCount: run.length,
    strongestDate: strongestDay.date,
    quietModeDate: run.find((day) => day.isQuietMode)?.date ?? null,
  };
}

function findPeakWindows(days: DaySummary[]): PeakWindow[] {
  const runs: ScoredDay[][] = [[]];
  for (const day of days) {
    if (isPeakDay(day)) runs.at(-1)?.push(day);
    else runs.push([]);
  }
  return runs.filter((run) => run.length >= MIN_PEAK_DAYS).map(toPeakWindow);
}

export function computeForecast(data: TrackerData): Forecast {
  const { currentDate } = data;
  const endDate = addDays(currentDate, PROJECTION_DAYS);
  const projectedDays = describeDays(data, { startDate: currentDate, endDate });
  if (!projectedDays[0]?.score) return { days: [], peakWindows: [], laterPeakWindow: null };

  const lastForecastDate = addDays(currentDate, FORECAST_DAYS - 1);
  const windows = findPeakWindows(projectedDays);
  return {
    days: projectedDays.slice(0, FORECAST_DAYS).filter(isScoredDay),
    peakWindows: windows.filter((window) => window.startDate <= lastForecastDate),
    laterPeakWindow: windows.find((window) => window.startDate > lastForecastDate) ?? null,
  };
}
