import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Documents } from '@/db/codec';
import type { Collections } from '@/db/read-records';
import type { IsoMonth } from '@/domain/dates';
import { DEFAULT_DEVICE_SETTINGS, EMPTY_HISTORY, FALLBACK_PROFILE } from '@/domain/defaults';
import { COLLECTION_NAMES } from '@/domain/models';

export type LaunchStatus =
  | 'loading'
  | 'onboarding'
  | 'ready'
  | 'needsRecovery'
  | 'newerSchema'
  | 'storageUnavailable';

/** A copy of what the repository holds. It changes only after a successful read or write. */
export interface RecordsState extends Documents {
  status: LaunchStatus;
  collections: Collections;
  loadedMonths: IsoMonth[];
  unreadableKeys: string[];
}

export interface RecordChanges {
  documents?: Partial<Documents>;
  collections?: Partial<Collections>;
  loadedMonths?: IsoMonth[];
  unreadableKeys?: string[];
  /** Keys that were unreadable and have since been read. */
  recoveredKeys?: string[];
}

// The profile is a placeholder until `status` is `ready`, so selectors need no null check.
export const INITIAL_RECORDS_STATE: RecordsState = {
  status: 'loading',
  profile: FALLBACK_PROFILE,
  history: EMPTY_HISTORY,
  device: DEFAULT_DEVICE_SETTINGS,
  collections: { dayLogs: {}, samples: {}, actionLogs: {}, sessions: {} },
  loadedMonths: [],
  unreadableKeys: [],
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState: INITIAL_RECORDS_STATE,
  reducers: {
    recordsLoaded: (_state, { payload }: PayloadAction<RecordsState>) => payload,
    recordsChanged(state, { payload }: PayloadAction<RecordChanges>) {
      Object.assign(state, payload.documents);
      for (const name of COLLECTION_NAMES) {
        Object.assign(state.collections[name], payload.collections?.[name]);
      }
      state.loadedMonths.push(...(payload.loadedMonths ?? []));
      for (const key of payload.recoveredKeys ?? []) {
        state.unreadableKeys = state.unreadableKeys.filter((other) => other !== key);
      }
      for (const key of payload.unreadableKeys ?? []) {
        if (!state.unreadableKeys.includes(key)) state.unreadableKeys.push(key);
      }
    },
  },
});

export const { recordsLoaded, recordsChanged } = recordsSlice.actions;
