import type { ComponentType } from 'react';

import type { Repository } from '@/db/repository';

import type { Authentication } from './authentication';
import type { BackgroundRefresh } from './background-refresh';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './date-time-picker';
import type { Files } from './files';
import type { HealthStore } from './health-store';
import type { RegionSettings } from './region';
import type { Reminders } from './reminders';
import type { WatchLink } from './watch-link';

/** Every device capability that the app uses. Each entry point supplies its own. */
export interface AppServices {
  repository: Repository;
  clock: Clock;
  getRegion: () => RegionSettings;
  healthStore: HealthStore;
  backgroundRefresh: BackgroundRefresh;
  watchLink: WatchLink;
  reminders: Reminders;
  files: Files;
  authentication: Authentication;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Records a failure in the device log. */
  logError: (error: unknown) => void;
}
