import type { TemperatureUnit } from './biometrics';
import { addDays, type IsoDate, type IsoTimestamp } from './dates';
import { describeDays, FORECAST_DAYS } from './day-summary';
import type { Baseline } from './models';
import type { DailyScore } from './scores';
import type { TrackerData } from './tracker-data';
import { buildWatchSummary, type WatchSummary } from './watch-summary';

/** The current HRV baseline and the next seven days, as saved after each recompute. */
export interface WeekSummary {
  computedAt: IsoTimestamp;
  hrvBaseline: Baseline | null;
  scores: Record<IsoDate, DailyScore | null>;
  watchSummary: WatchSummary;
}

export function summarizeWeek(
  data: TrackerData,
  temperatureUnit: TemperatureUnit,
): Omit<WeekSummary, 'computedAt'> {
  const { currentDate, profile } = data;
  const endDate = addDays(currentDate, FORECAST_DAYS - 1);
  const days = describeDays(data, { startDate: currentDate, endDate });
  return {
    hrvBaseline: days[0]?.biometrics.hrvBaseline ?? null,
    scores: Object.fromEntries(days.map((day) => [day.date, day.score])),
    watchSummary: buildWatchSummary(days, profile.disclaimerAcceptedAt, temperatureUnit),
  };
}
