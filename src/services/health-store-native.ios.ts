import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { ReadingKind, ReadingsByKind } from '@/domain/health-readings';

import type { HealthAccessKind, HealthStore } from './health-store';
import {
  deletePeriodStart,
  MENSTRUAL_FLOW_TYPE,
  readPeriodStarts,
  writePeriodStart,
} from './healthkit-period-starts';
import { readHrv, READING_TYPES, readSleep, readTemperature } from './healthkit-readings';

/** Health permissions are changed in the Health app, not on this app's page in Settings. */
const HEALTH_APP_URL = 'x-apple-health://';

const SAMPLE_TYPES = { ...READING_TYPES, menstrualFlow: MENSTRUAL_FLOW_TYPE } as const;

const READERS: {
  [Kind in ReadingKind]: (fromMs: number, toMs: number) => Promise<ReadingsByKind[Kind]>;
} = { hrv: readHrv, temperature: readTemperature, sleep: readSleep };

/** A query fails until the prompt for its type was answered. After a denial it returns nothing. */
async function canQuery(kind: HealthAccessKind): Promise<boolean> {
  if (!isHealthDataAvailable()) {
    return false;
  }
  const status = await getRequestStatusForAuthorization({ toRead: [SAMPLE_TYPES[kind]] });
  return status === AuthorizationRequestStatus.unnecessary;
}

export const nativeHealthStore: HealthStore = {
  name: 'healthkit',

  async requestAccess(kinds) {
    if (!isHealthDataAvailable()) {
      return 'unavailable';
    }
    const isAnswered = await requestAuthorization({
      toRead: kinds.map((kind) => SAMPLE_TYPES[kind]),
      toShare: kinds.includes('menstrualFlow') ? [MENSTRUAL_FLOW_TYPE] : [],
    });
    return isAnswered ? 'granted' : 'denied';
  },

  async readSamples(kind, fromMs, toMs) {
    return (await canQuery(kind)) ? READERS[kind](fromMs, toMs) : [];
  },

  async readPeriodStarts(fromMs, toMs) {
    return (await canQuery('menstrualFlow')) ? readPeriodStarts(fromMs, toMs) : [];
  },

  writePeriodStart,
  deletePeriodStart,

  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },
};
