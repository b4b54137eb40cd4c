import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { dequal } from 'dequal';

import type { Collections } from '@/db/read-records';
import { DEVICE_KEY } from '@/db/storage';
import type { IsoDate, IsoMonth } from '@/domain/dates';
import { describeDay } from '@/domain/day-summary';
import { computeForecast } from '@/domain/forecast';
import type { CycleHistory, DeviceSettings, Profile } from '@/domain/models';
import { predictNextPeriod } from '@/domain/prediction';
import type { TrackerData } from '@/domain/tracker-data';
import type { RegionSettings } from '@/services/region';

import type { LaunchStatus } from './records-slice';
import type { RootState } from './types';

/**
 * `createSelector` that returns its previous result while the new one is deeply equal, so a change
 * re-renders only the components whose data differs.
 */
export const createViewSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: dequal },
});

export const selectLaunchStatus = (state: RootState): LaunchStatus => state.records.status;
export const selectProfile = (state: RootState): Profile => state.records.profile;
export const selectHistory = (state: RootState): CycleHistory => state.records.history;
export const selectDeviceSettings = (state: RootState): DeviceSettings => state.records.device;
export const selectDayLogs = (state: RootState): Collections['dayLogs'] =>
  state.records.collections.dayLogs;
export const selectSamples = (state: RootState): Collections['samples'] =>
  state.records.collections.samples;
export const selectLoadedMonths = (state: RootState): IsoMonth[] => state.records.loadedMonths;
export const selectUnreadableKeys = (state: RootState): string[] => state.records.unreadableKeys;
export const selectCurrentDate = (state: RootState): IsoDate => state.runtime.currentDate;
export const selectRegion = (state: RootState): RegionSettings => state.runtime.region;

export const selectHasUnreadableData = (state: RootState): boolean =>
  selectUnreadableKeys(state).length > 0;
export const selectIsHealthSyncEnabled = (state: RootState): boolean =>
  selectDeviceSettings(state).isHealthSyncEnabled;

/** False during the first load and after a load that failed. */
export function selectAreRecordsLoaded(state: RootState): boolean {
  const status = selectLaunchStatus(state);
  return status === 'ready' || status === 'onboarding';
}

/** False while defaults stand in for device settings that could not be read. */
export function selectAreDeviceSettingsLoaded(state: RootState): boolean {
  return selectAreRecordsLoaded(state) && !selectUnreadableKeys(state).includes(DEVICE_KEY);
}

export const selectTrackerData = createSelector(
  [selectProfile, selectHistory, selectDayLogs, selectSamples, selectCurrentDate],
  (profile, history, dayLogs, samples, currentDate): TrackerData => ({
    profile,
    history,
    dayLogs,
    samples,
    currentDate,
  }),
);

export const selectPrediction = createViewSelector(
  [selectProfile, selectHistory, selectCurrentDate],
  predictNextPeriod,
);

export const selectToday = createViewSelector([selectTrackerData], (data) =>
  describeDay(data, data.currentDate),
);

export const selectForecast = createViewSelector([selectTrackerData], computeForecast);
