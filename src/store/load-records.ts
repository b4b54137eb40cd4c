import { NewerSchemaError } from '@/db/errors';
import { readCollections, readDocuments } from '@/db/read-records';
import type { RepositorySession } from '@/db/repository';
import { DEVICE_KEY, parseMonthKey } from '@/db/storage';
import { addMonths, getMonth, type IsoDate, type IsoMonth } from '@/domain/dates';
import { DEFAULT_DEVICE_SETTINGS, EMPTY_HISTORY, FALLBACK_PROFILE } from '@/domain/defaults';

import {
  INITIAL_RECORDS_STATE,
  recordsChanged,
  recordsLoaded,
  type LaunchStatus,
  type RecordsState,
} from './records-slice';
import {
  selectCurrentDate,
  selectLaunchStatus,
  selectLoadedMonths,
  selectUnreadableKeys,
} from './selectors';
import type { AppThunk, RootState } from './types';

const LAUNCH_MONTH_COUNT = 12;

/** The months that are always in memory: the current one and the 11 before it. */
export function listRecentMonths(currentDate: IsoDate): IsoMonth[] {
  return Array.from({ length: LAUNCH_MONTH_COUNT }, (_, age) =>
    addMonths(getMonth(currentDate), -age),
  );
}

/** A reload keeps the months that a screen loaded, and retries those with an unreadable key. */
function listMonthsToLoad(state: RootState): IsoMonth[] {
  const months = [
    ...listRecentMonths(selectCurrentDate(state)),
    ...selectLoadedMonths(state),
    ...selectUnreadableKeys(state).flatMap((key) => parseMonthKey(key)?.month ?? []),
  ];
  return [...new Set(months)];
}

async function readRecordsState(
  session: RepositorySession,
  months: IsoMonth[],
): Promise<RecordsState> {
  const documents = await readDocuments(session);
  const collections = await readCollections(session, months);
  const { profile, history, device } = documents.value;
  const unreadableKeys = [...documents.unreadableKeys, ...collections.unreadableKeys];

  let status: LaunchStatus = profile ? 'ready' : 'onboarding';
  // Onboarding cannot write over an unreadable document, so recovery comes first.
  if (!profile && documents.unreadableKeys.length > 0) status = 'needsRecovery';
  // Unreadable device settings may have had the app lock on, so the app locks.
  const isAppLockEnabled = unreadableKeys.includes(DEVICE_KEY);
  return {
    status,
    profile: profile ?? FALLBACK_PROFILE,
    history: history ?? EMPTY_HISTORY,
    device: device ?? { ...DEFAULT_DEVICE_SETTINGS, isAppLockEnabled },
    collections: collections.value,
    loadedMonths: months,
    unreadableKeys,
  };
}

/** Replaces the records in memory with what is stored. A failure becomes the launch status. */
export function loadRecords(): AppThunk {
  return async (dispatch, getState, { repository, logError }) => {
    try {
      await repository.runSession(async (session) => {
        const months = listMonthsToLoad(getState());
        dispatch(recordsLoaded(await readRecordsState(session, months)));
      });
    } catch (error) {
      logError(error);
      const status = error instanceof NewerSchemaError ? 'newerSchema' : 'storageUnavailable';
      dispatch(recordsLoaded({ ...INITIAL_RECORDS_STATE, status }));
    }
  };
}

/** Loads those of `months` that are not in memory yet. It does nothing until the app is ready. */
export function loadMonths(months: readonly IsoMonth[]): AppThunk {
  return async (dispatch, getState, { repository }) => {
    await repository.runSession(async (session) => {
      if (selectLaunchStatus(getState()) !== 'ready') return;
      const loadedMonths = selectLoadedMonths(getState());
      const missingMonths = months.filter((month) => !loadedMonths.includes(month));
      if (missingMonths.length === 0) return;
      const { value, unreadableKeys } = await readCollections(session, missingMonths);
      dispatch(recordsChanged({ collections: value, loadedMonths: missingMonths, unreadableKeys }));
    });
  };
}
