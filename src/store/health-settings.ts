import { restartCalibration } from '@/domain/calibration';
import { READING_KINDS } from '@/domain/health-readings';
import type { HealthAccessResult } from '@/services/health-store';

import { syncHealth } from './health-sync';
import { runLogged } from './run-logged';
import { healthStatusCleared, runtimeChanged } from './runtime-slice';
import {
  selectAreDeviceSettingsLoaded,
  selectCurrentDate,
  selectIsHealthSyncEnabled,
} from './selectors';
import type { AppThunk } from './types';
import { updateDeviceSettings, updateDocument, writeRecords } from './write-records';

/** Shows the system prompt, which has no timeout because it waits for the user. */
export function requestHealthAccess(): AppThunk<HealthAccessResult> {
  return async (dispatch, _getState, { healthStore, logError }) => {
    let healthAccess: HealthAccessResult = 'unavailable';
    try {
      healthAccess = await healthStore.requestAccess([...READING_KINDS, 'menstrualFlow']);
    } catch (error) {
      logError(error);
    }
    dispatch(runtimeChanged({ healthAccess }));
    return healthAccess;
  };
}

export function applyBackgroundRefresh(): AppThunk {
  return async (_dispatch, getState, { backgroundRefresh }) => {
    if (!selectAreDeviceSettingsLoaded(getState())) return;
    await backgroundRefresh.setEnabled(selectIsHealthSyncEnabled(getState()));
  };
}

/** Sync stays off unless access is granted. It resolves before the first sync finishes. */
export function enableHealthSync(): AppThunk {
  return async (dispatch) => {
    if ((await dispatch(requestHealthAccess())) !== 'granted') return;
    await dispatch(
      writeRecords(async (writer) => {
        await writer.updateDocument('profile', (profile) => ({
          ...profile,
          healthAuthorized: true,
        }));
        await writer.updateDocument('device', (device) => ({
          ...device,
          isHealthSyncEnabled: true,
          isHistoryOfferAnswered: false,
        }));
      }),
    );
    void dispatch(runLogged(applyBackgroundRefresh()));
    void dispatch(syncHealth());
  };
}

export function disableHealthSync(): AppThunk {
  return async (dispatch) => {
    await dispatch(updateDeviceSettings({ isHealthSyncEnabled: false }));
    dispatch(healthStatusCleared());
    await dispatch(runLogged(applyBackgroundRefresh()));
  };
}

export function recalibrateTemperature(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateDocument('profile', (profile) =>
        restartCalibration(profile, selectCurrentDate(getState())),
      ),
    );
}
