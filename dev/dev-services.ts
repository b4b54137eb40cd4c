import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createRepository } from '@/db/repository';
import type { KeyValueStorage } from '@/db/storage';
import type { AppServices } from '@/services/app-services';
import { systemClock } from '@/services/clock';
import { nativeFiles } from '@/services/files-native';
import { NativeDateTimePicker } from '@/services/NativeDateTimePicker';
import { getDeviceRegion } from '@/services/region';

import { browserFiles } from './browser/browser-files';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { createFakeAuthentication } from './fakes/fake-authentication';
import { createFakeBackgroundRefresh } from './fakes/fake-background-refresh';
import { createFakeHealthStore } from './fakes/fake-health-store';
import { createFakeReminders } from './fakes/fake-reminders';
import { createFakeWatchLink } from './fakes/fake-watch-link';

const MS_PER_DAY = 86_400_000;

export const IS_BROWSER = Platform.OS === 'web';

/** What the dev panel and the scenarios change about the simulated device. */
export const simulation = { dayOffset: 0, isStorageFull: false };

const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async setItem(key, value) {
    if (simulation.isStorageFull) throw new Error(`Simulated full storage rejected key ${key}`);
    await AsyncStorage.setItem(key, value);
  },
};

export const devServices = {
  repository: createRepository(storage),
  clock: { ...systemClock, getTimeMs: () => Date.now() + simulation.dayOffset * MS_PER_DAY },
  getRegion: getDeviceRegion,
  healthStore: createFakeHealthStore(),
  backgroundRefresh: createFakeBackgroundRefresh(),
  watchLink: createFakeWatchLink(),
  reminders: createFakeReminders(),
  authentication: createFakeAuthentication(),
  files: IS_BROWSER ? browserFiles : nativeFiles,
  DateTimePicker: IS_BROWSER ? BrowserDateTimePicker : NativeDateTimePicker,
  logError: console.warn,
} satisfies AppServices;
