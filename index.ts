import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createRepository } from '@/db/repository';
import type { AppServices } from '@/services/app-services';
import { nativeAuthentication } from '@/services/authentication-native';
import {
  defineBackgroundRefresh,
  nativeBackgroundRefresh,
} from '@/services/background-refresh-native';
import { systemClock } from '@/services/clock';
import { nativeFiles } from '@/services/files-native';
import { nativeHealthStore } from '@/services/health-store-native';
import { NativeDateTimePicker } from '@/services/NativeDateTimePicker';
import { getDeviceRegion } from '@/services/region';
import { nativeReminders } from '@/services/reminders-native';
import { nativeWatchLink } from '@/services/watch-link-native';
import { createAppStore } from '@/store/create-store';
import { refreshInBackground } from '@/store/lifecycle';

const services: AppServices = {
  repository: createRepository(AsyncStorage),
  clock: systemClock,
  getRegion: getDeviceRegion,
  healthStore: nativeHealthStore,
  backgroundRefresh: nativeBackgroundRefresh,
  watchLink: nativeWatchLink,
  reminders: nativeReminders,
  files: nativeFiles,
  authentication: nativeAuthentication,
  DateTimePicker: NativeDateTimePicker,
  logError: console.warn,
};

// The store lives outside React because the background task can run without any screen.
const store = createAppStore(services);

defineBackgroundRefresh(() => store.dispatch(refreshInBackground()));
registerRootComponent(() => createElement(App, { services, store }));
