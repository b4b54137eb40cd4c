import { createSelector } from '@reduxjs/toolkit';

import { countBaselineProgress, listDayBiometrics, NO_BIOMETRICS } from '@/domain/biometrics';
import {
  getCompletedCycle,
  getCycleDay,
  getPeriodLength,
  type ExclusionReason,
} from '@/domain/cycles';
import { getTrailingRange, type IsoDate } from '@/domain/dates';
import { findDayLog } from '@/domain/day-logs';
import type { Cycle, Phase } from '@/domain/models';
import { estimateCycleLength } from '@/domain/prediction';
import { computePredictionRecord } from '@/domain/prediction-record';
import { listTimelineDays } from '@/domain/timeline';
import type { TrackerData } from '@/domain/tracker-data';

import {
  createViewSelector,
  selectCurrentDate,
  selectHistory,
  selectProfile,
  selectTrackerData,
} from './selectors';
import type { RootState } from './types';

/** Every chart series has one entry per day, and the last entry is today. */
export const CHART_DAY_COUNT = 30;

export interface ChartDay {
  date: IsoDate;
  phase: Phase | null;
  isAnomaly: boolean;
}

/** Minutes. `deep` and `rem` are null when the night has no stage detail. */
export interface SleepNight {
  total: number;
  deep: number | null;
  rem: number | null;
  other: number;
}

export interface CycleEntry {
  startDate: IsoDate;
  /** Null for the cycle in progress. */
  endDate: IsoDate | null;
  /** The days so far, for the cycle in progress. */
  lengthDays: number;
  periodLength: number;
  isPeriodEndLogged: boolean;
  exclusionReason: ExclusionReason | null;
}

const selectChartRange = createSelector([selectCurrentDate], (currentDate) =>
  getTrailingRange(currentDate, CHART_DAY_COUNT),
);

const selectChartBiometrics = createSelector(
  [selectTrackerData, selectChartRange],
  listDayBiometrics,
);

export const selectChartDays = createViewSelector(
  [selectTrackerData, selectChartRange],
  (data, range) =>
    listTimelineDays(data, range).map(({ date, position }): ChartDay => ({
      date,
      phase: position?.phase ?? null,
      isAnomaly: findDayLog(data.dayLogs, date)?.anomaly ?? false,
    })),
);

export const selectHasChartSamples = createViewSelector([selectChartBiometrics], (days) =>
  days.some((day) => (day.hrvMs ?? day.sleepTotalMin ?? day.temperatureC) !== null),
);

export const selectHrvChart = createViewSelector([selectChartBiometrics], (days) => ({
  values: days.map((day) => day.hrvMs),
  baseline: days.at(-1)?.hrvBaseline ?? null,
  baselineSampleCount: countBaselineProgress(days.at(-1) ?? NO_BIOMETRICS),
}));

/** Deviations in °C. Every entry is null until calibration completes. */
export const selectTemperatureChart = createViewSelector([selectChartBiometrics], (days) =>
  days.map((day) => day.temperatureDeviationC),
);

export const selectSleepChart = createViewSelector([selectChartBiometrics], (days) =>
  days.map(({ sleepTotalMin: total, sleepDeepMin: deep, sleepRemMin: rem }): SleepNight | null =>
    total === null
      ? null
      : { total, deep, rem, other: Math.max(0, total - (deep ?? 0) - (rem ?? 0)) },
  ),
);

function getExclusionInProgress({ history }: TrackerData, cycle: Cycle): ExclusionReason | null {
  const hasPause = history.pauseIntervals.some(
    ({ endDate }) => endDate === null || endDate > cycle.startDate,
  );
  if (hasPause) return 'pause';
  return cycle.isExcluded ? 'user' : null;
}

function toCycleEntry(data: TrackerData, cycle: Cycle, index: number): CycleEntry {
  const completed = getCompletedCycle(data.history, index);
  const lengthDays = completed?.lengthDays ?? getCycleDay(cycle.startDate, data.currentDate);
  const periodLength = getPeriodLength(data, cycle);
  return {
    startDate: cycle.startDate,
    endDate: completed?.endDate ?? null,
    lengthDays,
    periodLength: completed ? Math.min(periodLength, lengthDays) : periodLength,
    isPeriodEndLogged: cycle.periodEndDate !== null,
    exclusionReason: completed ? completed.exclusionReason : getExclusionInProgress(data, cycle),
  };
}

/** The newest `limit` cycles, newest first. Their months must be loaded for exact period lengths. */
export const selectCycleHistory = createViewSelector(
  [selectTrackerData, (_state: RootState, limit: number) => limit],
  (data, limit) => {
    const { profile, history } = data;
    const olderCount = Math.max(0, history.cycles.length - limit);
    return {
      entries: history.cycles
        .slice(olderCount)
        .map((cycle, offset) => toCycleEntry(data, cycle, olderCount + offset))
        .reverse(),
      olderCount,
      estimate: estimateCycleLength(profile, history, history.cycles.length - 1),
    };
  },
);

export const selectPredictionRecord = createViewSelector(
  [selectProfile, selectHistory],
  computePredictionRecord,
);
