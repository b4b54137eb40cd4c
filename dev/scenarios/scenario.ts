import type { IsoDate } from '@/domain/dates';
import type { BiometricSample, DeviceSettings, RecordSnapshot } from '@/domain/models';
import type { NotificationPermission } from '@/services/reminders';
import type { WatchStatus } from '@/services/watch-link';
import type { FakeHealthState } from '@dev/fakes/fake-health-store';

export interface ScenarioSetup {
  /** Omitted for a fresh install. */
  records?: RecordSnapshot;
  device?: Partial<DeviceSettings>;
  /** Written to storage as they are, after `records`. */
  rawValues?: Record<string, string>;
  /** What the health store holds. */
  healthSamples?: BiometricSample[];
  health?: Partial<FakeHealthState>;
  notificationAnswer?: NotificationPermission;
  watchStatus?: WatchStatus;
  isPasscodeSet?: boolean;
  failedUnlockCount?: number;
  isStorageFull?: boolean;
}

export type Scenario = (currentDate: IsoDate) => ScenarioSetup;

export const REGULAR_LENGTHS = [28, 27, 29, 28, 29, 28];
