import { toTimestamp, type IsoTimestamp } from './dates';
import type { CycleDefaults, CycleHistory, DeviceSettings, Profile } from './models';

export const CYCLE_DEFAULTS: CycleDefaults = {
  typicalCycleLen: 28,
  typicalPeriodLen: 5,
  irregular: false,
};

export const EMPTY_HISTORY: CycleHistory = {
  cycles: [],
  expectedStartDate: null,
  pauseIntervals: [],
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isReminderEnabled: false,
  isAppLockEnabled: false,
  isHealthSyncEnabled: false,
  isHistoryOfferAnswered: false,
  exportedPeriodStarts: [],
  lastSyncAt: null,
  lastBackupAt: null,
};

export function createProfile(id: string, disclaimerAcceptedAt: IsoTimestamp): Profile {
  return {
    id,
    ...CYCLE_DEFAULTS,
    healthAuthorized: false,
    disclaimerAcceptedAt,
    notifyTime: '20:00',
    calibrationStart: null,
    calibrationState: 'not_started',
    temperatureBaseline: null,
  };
}

/** Stands in while no stored profile is available. It is never written to storage by itself. */
export const FALLBACK_PROFILE = createProfile('fallback', toTimestamp(0));
