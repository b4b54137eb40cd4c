import { openSettings as openAppSettings, openURL } from 'expo-linking';
import {
  type BackgroundAccessPermission,
  getSdkStatus,
  openHealthConnectSettings,
  type Permission,
  type ReadHealthDataHistoryPermission,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { ReadingKind, ReadingsByKind } from '@/domain/health-readings';

import { hasAnyPermission, initializeClient } from './health-connect-client';
import {
  deletePeriodStart,
  readPeriodStarts,
  writePeriodStart,
} from './health-connect-period-starts';
import { readHrv, readSleep, readTemperature } from './health-connect-readings';
import type { HealthAccessKind, HealthStore } from './health-store';

const PROVIDER_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

const PERMISSIONS: Record<HealthAccessKind, Permission[]> = {
  hrv: [{ accessType: 'read', recordType: 'HeartRateVariabilityRmssd' }],
  temperature: [{ accessType: 'read', recordType: 'SkinTemperature' }],
  sleep: [{ accessType: 'read', recordType: 'SleepSession' }],
  menstrualFlow: [
    { accessType: 'read', recordType: 'MenstruationPeriod' },
    { accessType: 'write', recordType: 'MenstruationPeriod' },
  ],
};

const EXTENDED_READ_PERMISSIONS: (BackgroundAccessPermission | ReadHealthDataHistoryPermission)[] =
  [
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ];

const READERS: {
  [Kind in ReadingKind]: (fromMs: number, toMs: number) => Promise<ReadingsByKind[Kind]>;
} = { hrv: readHrv, temperature: readTemperature, sleep: readSleep };

/**
 * Skin temperature, background reads and history exist on some devices only, and the library cannot
 * query their availability. They go in a second request, so that they cannot fail the first.
 */
async function requestPermissions(kinds: readonly HealthAccessKind[]): Promise<void> {
  const basePermissions = kinds
    .filter((kind) => kind !== 'temperature')
    .flatMap((kind) => PERMISSIONS[kind]);
  // An empty request throws in native code, outside the promise.
  if (basePermissions.length > 0) {
    await requestPermission(basePermissions);
    if (!(await hasAnyPermission(basePermissions))) {
      return;
    }
  }
  const temperaturePermissions = kinds.includes('temperature') ? PERMISSIONS.temperature : [];
  await requestPermission([...temperaturePermissions, ...EXTENDED_READ_PERMISSIONS]);
}

export const nativeHealthStore: HealthStore = {
  name: 'health_connect',

  async requestAccess(kinds) {
    if (!(await initializeClient())) {
      return 'unavailable';
    }
    await requestPermissions(kinds);
    const isGranted = await hasAnyPermission(kinds.flatMap((kind) => PERMISSIONS[kind]));
    return isGranted ? 'granted' : 'denied';
  },

  readSamples: (kind, fromMs, toMs) => READERS[kind](fromMs, toMs),
  readPeriodStarts,
  writePeriodStart,
  deletePeriodStart,

  // openHealthConnectSettings throws in native code when the provider is not installed.
  async openSettings() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) {
      openHealthConnectSettings();
    } else if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
      await openURL(PROVIDER_STORE_URL);
    } else {
      await openAppSettings();
    }
  },
};
