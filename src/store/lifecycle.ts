import { dequal } from 'dequal';

import { toLocalDate } from '@/domain/dates';

import { applyBackgroundRefresh } from './health-settings';
import { syncHealth } from './health-sync';
import { listRecentMonths, loadMonths, loadRecords } from './load-records';
import { applyReminder } from './reminders';
import { runLogged } from './run-logged';
import { runtimeChanged } from './runtime-slice';
import {
  selectAreRecordsLoaded,
  selectCurrentDate,
  selectHasUnreadableData,
  selectLaunchStatus,
  selectRegion,
} from './selectors';
import type { AppThunk } from './types';
import { publishSummary, receiveWatchMessages } from './watch';

/** Reads the date and the region from the device. */
export function refreshCurrentDate(): AppThunk {
  return async (dispatch, getState, { clock, getRegion }) => {
    const region = getRegion();
    if (!dequal(region, selectRegion(getState()))) dispatch(runtimeChanged({ region }));

    const currentDate = toLocalDate(clock.getTimeMs(), clock.getTimeZone());
    if (currentDate === selectCurrentDate(getState())) return;
    dispatch(runtimeChanged({ currentDate }));
    // This queues behind a load in progress, which chose its months for the previous date.
    await dispatch(runLogged(loadMonths(listRecentMonths(currentDate))));
  };
}

function deleteExportedFiles(): AppThunk {
  return async (_dispatch, _getState, { files }) => files.deleteExports();
}

function clearWatchData(): AppThunk {
  return (_dispatch, _getState, { watchLink }) => watchLink.clearData();
}

/**
 * Brings everything outside storage in line with the stored settings. Without a profile this removes
 * the reminder, the background task and the watch's data, which completes delete-all.
 */
function reconcileDevice(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectAreRecordsLoaded(getState())) return;
    const steps = [applyReminder(), applyBackgroundRefresh()];
    const isReady = selectLaunchStatus(getState()) === 'ready';
    if (isReady) steps.push(receiveWatchMessages(), syncHealth());
    else steps.push(clearWatchData());
    await Promise.all(steps.map((step) => dispatch(runLogged(step))));
  };
}

/** Loads the stored records. It resolves without waiting for the health store or the watch. */
export function launchApp(): AppThunk {
  return async (dispatch) => {
    await dispatch(refreshCurrentDate());
    await dispatch(loadRecords());
    void dispatch(runLogged(deleteExportedFiles()));
    void dispatch(reconcileDevice());
  };
}

/** Retries the load when an earlier one failed in whole or in part. */
function refreshRecords(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshCurrentDate());
    const isLoaded = selectAreRecordsLoaded(getState());
    if (!isLoaded || selectHasUnreadableData(getState())) await dispatch(loadRecords());
  };
}

/** Runs when the app returns to the foreground. */
export function resumeApp(): AppThunk {
  return async (dispatch) => {
    await dispatch(refreshRecords());
    // The summary is sent again in case the previous attempt failed.
    await Promise.all([dispatch(reconcileDevice()), dispatch(runLogged(publishSummary()))]);
  };
}

/** The background task. It resolves once the new scores have reached the watch link. */
export function refreshInBackground(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshRecords());
    if (selectLaunchStatus(getState()) !== 'ready') return;
    await Promise.all([dispatch(runLogged(receiveWatchMessages())), dispatch(syncHealth())]);
    await dispatch(publishSummary());
  };
}
