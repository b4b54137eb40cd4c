import { toTimestamp } from '@/domain/dates';
import type { AppStore } from '@/store/create-store';
import { syncHealth } from '@/store/health-sync';
import { resumeApp } from '@/store/lifecycle';

import { devServices } from './dev-services';
import { advanceDate, getSimulatedDate } from './dev-session';
import { toReadings } from './fakes/sample-readings';
import { buildSample } from './record-builders';

export type DevCommand = (store: AppStore) => Promise<void>;

function createDateCommand(dayCount: number): DevCommand {
  return async (store) => {
    await advanceDate(dayCount);
    await store.dispatch(resumeApp());
  };
}

/** Replaces last night's readings in the fake health store. */
function createNightCommand(hrvMs: number, sleepMinutes: number): DevCommand {
  return async (store) => {
    const { healthStore, clock } = devServices;
    const date = getSimulatedDate();
    const samples = [
      buildSample(date, 'hrv_ms', hrvMs),
      buildSample(date, 'sleep_total_min', sleepMinutes),
      buildSample(date, 'temp_c', 35.6),
    ];
    const night = toReadings(samples, clock.getTimeZone());
    const isOtherNight = ({ sourceId }: { sourceId: string }): boolean =>
      !sourceId.startsWith(date);
    const { hrv, sleep, temperature } = healthStore.state.readings;
    healthStore.state.readings = {
      hrv: [...hrv.filter(isOtherNight), ...night.hrv],
      sleep: [...sleep.filter(isOtherNight), ...night.sleep],
      temperature: [...temperature.filter(isOtherNight), ...night.temperature],
    };
    await store.dispatch(syncHealth());
  };
}

function createWatchCommand(answers: object): DevCommand {
  return async () => {
    const updatedAt = toTimestamp(devServices.clock.getTimeMs());
    devServices.watchLink.deliverMessage({ date: getSimulatedDate(), updatedAt, ...answers });
  };
}

export const COMMAND_GROUPS: Record<string, Record<string, DevCommand>> = {
  Date: { '+1 day': createDateCommand(1), '+7 days': createDateCommand(7) },
  'Add a sample (needs sync on)': {
    'Rested night': createNightCommand(62, 470),
    'Low HRV night': createNightCommand(32, 330),
  },
  Send: {
    'Watch check-in': createWatchCommand({ energy: 4, mood: 3, sleepFelt: 4 }),
    'Watch anomaly': createWatchCommand({ anomaly: true }),
    'Reminder tap': async () => devServices.reminders.tapReminder(),
  },
};
