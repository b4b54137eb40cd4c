import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MIN_DATE, type IsoDate } from '@/domain/dates';
import type { ReadingKind } from '@/domain/health-readings';
import type { HealthAccessResult } from '@/services/health-store';
import type { RegionSettings } from '@/services/region';
import type { NotificationPermission } from '@/services/reminders';
import type { WatchStatus } from '@/services/watch-link';

export interface SyncResult {
  /** The dates of the last 30 for which the health store had any sample. */
  dayCount: number;
  failedKinds: ReadingKind[];
  isSaved: boolean;
}

/** What the device reports while the app runs. None of it is stored. */
export interface RuntimeState {
  currentDate: IsoDate;
  region: RegionSettings;
  notificationPermission: NotificationPermission;
  watchStatus: WatchStatus;
  /** True from an authentication until the app goes to the background. */
  isAuthenticated: boolean;
  /** The answer to the latest access request in this run. */
  healthAccess: HealthAccessResult | null;
  syncResult: SyncResult | null;
  /** Syncs are numbered from 1 in the order in which they start. */
  startedSyncNumber: number;
  /** The latest sync that stored samples. */
  savedSyncNumber: number;
  /** Period starts in the health store that the user has yet to accept or decline. */
  offeredPeriodStarts: IsoDate[];
}

const initialState: RuntimeState = {
  currentDate: MIN_DATE,
  region: { locale: 'en', firstWeekday: 1, uses24HourClock: true, temperatureUnit: 'celsius' },
  notificationPermission: 'undetermined',
  watchStatus: 'unsupported',
  isAuthenticated: false,
  healthAccess: null,
  syncResult: null,
  startedSyncNumber: 0,
  savedSyncNumber: 0,
  offeredPeriodStarts: [],
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    runtimeChanged(state, { payload }: PayloadAction<Partial<RuntimeState>>) {
      Object.assign(state, payload);
    },
    healthStatusCleared(state) {
      state.healthAccess = null;
      state.syncResult = null;
      state.offeredPeriodStarts = [];
    },
  },
});

export const { runtimeChanged, healthStatusCleared } = runtimeSlice.actions;
