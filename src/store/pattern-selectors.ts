import { findBestDays, type BestDayQuery } from '@/domain/best-day';
import {
  computePatterns,
  findPatternNotes,
  getPatternRange,
  METRICS,
  type Metric,
  type MetricSummary,
} from '@/domain/patterns';

import {
  createViewSelector,
  selectCurrentDate,
  selectForecast,
  selectHistory,
  selectToday,
  selectTrackerData,
} from './selectors';
import type { RootState } from './types';

/** The dates that must be loaded before any other selector of this module is exact. */
export const selectPatternRange = createViewSelector(
  [selectHistory, selectCurrentDate],
  getPatternRange,
);

const selectPatterns = createViewSelector([selectTrackerData], computePatterns);

export const selectPatternOverview = createViewSelector([selectPatterns], (patterns) => {
  const isEstablished = (metric: Metric): boolean =>
    patterns.metrics[metric].finding.status === 'established';
  const metrics = METRICS.filter((metric) => patterns.metrics[metric].dayCount > 0);
  return {
    cycleCount: patterns.cycleCount,
    isEmpty: metrics.length === 0 && patterns.symptoms.length === 0,
    establishedMetrics: metrics.filter(isEstablished),
    otherMetrics: metrics.filter((metric) => !isEstablished(metric)),
  };
});

function createMetricSelector(metric: Metric): (state: RootState) => MetricSummary {
  return createViewSelector([selectPatterns], (patterns) => patterns.metrics[metric]);
}

// One selector per metric, because each keeps only its latest result.
const METRIC_SELECTORS: Record<Metric, (state: RootState) => MetricSummary> = {
  energy: createMetricSelector('energy'),
  mood: createMetricSelector('mood'),
  sleepFelt: createMetricSelector('sleepFelt'),
  hrvMs: createMetricSelector('hrvMs'),
  sleepTotalMin: createMetricSelector('sleepTotalMin'),
};

export const selectMetricSummary = (state: RootState, metric: Metric): MetricSummary =>
  METRIC_SELECTORS[metric](state);

export const selectSymptomSummaries = createViewSelector(
  [selectPatterns],
  (patterns) => patterns.symptoms,
);

export const selectTodayNotes = createViewSelector([selectPatterns, selectToday], findPatternNotes);

/** One list of notes per entry of the forecast's `days`. */
export const selectForecastNotes = createViewSelector(
  [selectPatterns, selectForecast],
  (patterns, forecast) => forecast.days.map((day) => findPatternNotes(patterns, day)),
);

export const selectBestDays = createViewSelector(
  [selectTrackerData, selectPatterns, (_state: RootState, query: BestDayQuery) => query],
  findBestDays,
);
