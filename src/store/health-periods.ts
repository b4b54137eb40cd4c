import pLimit, { type LimitFunction } from 'p-limit';

import { CYCLES_KEY } from '@/db/storage';
import {
  createImportedPeriod,
  importPeriods,
  isSamePeriod,
  listImportedCycles,
} from '@/domain/cycle-edits';
import { addDays, type IsoDate } from '@/domain/dates';
import type { AppServices } from '@/services/app-services';

import { applyHealthTimeout, PERIOD_HISTORY_DAYS, readOtherAppStarts } from './health-reads';
import { runtimeChanged } from './runtime-slice';
import {
  selectCurrentDate,
  selectDeviceSettings,
  selectHistory,
  selectUnreadableKeys,
} from './selectors';
import type { AppThunk, RootState } from './types';
import { updateDeviceSettings, updateDocument, writeRecords } from './write-records';

/** One queue per store, because each change of the history and each sync starts an export. */
const exportQueues = new WeakMap<AppServices, LimitFunction>();

function markExported(date: IsoDate, isExported: boolean): AppThunk {
  return updateDocument('device', (device) => {
    const otherStarts = device.exportedPeriodStarts.filter((start) => start !== date);
    return { ...device, exportedPeriodStarts: isExported ? [...otherStarts, date] : otherStarts };
  });
}

/** The next difference between the logged period starts and those in the health store. */
function findExportStep(state: RootState): { date: IsoDate; isRemoval: boolean } | null {
  const { isHealthSyncEnabled, exportedPeriodStarts } = selectDeviceSettings(state);
  // An unreadable history looks empty, which would delete every exported start.
  if (!isHealthSyncEnabled || selectUnreadableKeys(state).includes(CYCLES_KEY)) return null;

  const { cycles } = selectHistory(state);
  const starts = new Set(cycles.map((cycle) => cycle.startDate));
  const removedStart = exportedPeriodStarts.find((date) => !starts.has(date));
  if (removedStart) return { date: removedStart, isRemoval: true };

  const earliestDate = addDays(selectCurrentDate(state), -PERIOD_HISTORY_DAYS);
  const newCycle = cycles.findLast(
    ({ startDate, origin }) =>
      origin === 'logged' && startDate >= earliestDate && !exportedPeriodStarts.includes(startDate),
  );
  return newCycle ? { date: newCycle.startDate, isRemoval: false } : null;
}

function runExportSteps(): AppThunk {
  return async (dispatch, getState, services) => {
    if (!findExportStep(getState())) return;
    const { healthStore } = services;
    const otherAppStarts = await readOtherAppStarts(services, selectCurrentDate(getState()));
    // Without the list a write could duplicate another app's start. The next sync retries.
    if (!otherAppStarts) return;

    // Each step reads the state anew, because the user can edit or turn sync off meanwhile.
    for (let step = findExportStep(getState()); step; step = findExportStep(getState())) {
      const { date, isRemoval } = step;
      if (isRemoval) await applyHealthTimeout(healthStore.deletePeriodStart(date));
      else if (!otherAppStarts.some((start) => isSamePeriod(start, date))) {
        await applyHealthTimeout(healthStore.writePeriodStart(date));
      }
      await dispatch(markExported(date, !isRemoval));
    }
  };
}

/** Makes this app's records in the health store match the logged period starts. */
export function exportPeriodStarts(): AppThunk {
  return (dispatch, _getState, services) => {
    const runExclusive = exportQueues.get(services) ?? pLimit(1);
    exportQueues.set(services, runExclusive);
    return runExclusive(() => dispatch(runExportSteps()));
  };
}

/** Looks for period starts in the health store that the history lacks, until the user answers. */
export function findHistoryOffer(): AppThunk {
  return async (dispatch, getState, services) => {
    const isOfferOpen = (): boolean => {
      const device = selectDeviceSettings(getState());
      return device.isHealthSyncEnabled && !device.isHistoryOfferAnswered;
    };
    if (!isOfferOpen()) return;
    const starts = await readOtherAppStarts(services, selectCurrentDate(getState()));
    if (!starts || !isOfferOpen()) return;

    const history = selectHistory(getState());
    const offeredPeriodStarts = listImportedCycles(history, starts.map(createImportedPeriod)).map(
      (cycle) => cycle.startDate,
    );
    dispatch(runtimeChanged({ offeredPeriodStarts }));
    if (offeredPeriodStarts.length === 0) {
      await dispatch(updateDeviceSettings({ isHistoryOfferAnswered: true }));
    }
  };
}

export function answerHistoryOffer(isAccepted: boolean): AppThunk {
  return async (dispatch, getState) => {
    const periods = getState().runtime.offeredPeriodStarts.map(createImportedPeriod);
    await dispatch(
      writeRecords(async (writer) => {
        if (isAccepted) {
          await writer.updateDocument('history', (history) => importPeriods(history, periods));
        }
        await writer.updateDocument('device', (device) => ({
          ...device,
          isHistoryOfferAnswered: true,
        }));
      }),
    );
    dispatch(runtimeChanged({ offeredPeriodStarts: [] }));
  };
}
