import { createRepository } from '@/db/repository';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/defaults';
import type { DeviceSettings, RecordSnapshot } from '@/domain/models';
import type { AppServices } from '@/services/app-services';
import type { RegionSettings } from '@/services/region';
import { createFakeAuthentication } from '@dev/fakes/fake-authentication';
import { createFakeBackgroundRefresh } from '@dev/fakes/fake-background-refresh';
import { createFakeHealthStore } from '@dev/fakes/fake-health-store';
import { createFakeReminders } from '@dev/fakes/fake-reminders';
import { createFakeWatchLink } from '@dev/fakes/fake-watch-link';

import { CURRENT_DATE } from './builders';
import { createFakeFiles } from './fake-files';
import { createInMemoryStorage } from './in-memory-storage';

const START_TIME_MS = Date.parse(`${CURRENT_DATE}T09:41:00Z`);

/** Fakes of every service. A test changes their fields to simulate the device. */
export function createTestServices(storage = createInMemoryStorage()) {
  const clock = {
    timeMs: START_TIME_MS,
    timeZone: 'UTC',
    getTimeMs: () => clock.timeMs,
    getTimeZone: () => clock.timeZone,
  };
  const region: RegionSettings = {
    locale: 'en-GB',
    firstWeekday: 1,
    uses24HourClock: true,
    temperatureUnit: 'celsius',
  };
  const loggedErrors: unknown[] = [];

  const services = {
    repository: createRepository(storage),
    clock,
    getRegion: () => ({ ...region }),
    healthStore: createFakeHealthStore(),
    backgroundRefresh: createFakeBackgroundRefresh(),
    watchLink: createFakeWatchLink(),
    reminders: createFakeReminders(),
    authentication: createFakeAuthentication(),
    files: createFakeFiles(),
    DateTimePicker: (() => null) as AppServices['DateTimePicker'],
    logError: (error: unknown) => void loggedErrors.push(error),
  } satisfies AppServices;
  return { ...services, storage, region, loggedErrors };
}

export type TestServices = ReturnType<typeof createTestServices>;

export async function seedStorage(
  { repository }: AppServices,
  records: RecordSnapshot,
  device: Partial<DeviceSettings> = {},
): Promise<void> {
  await repository.replaceRecords(records);
  await repository.runSession((session) =>
    session.writeDocument('device', { ...DEFAULT_DEVICE_SETTINGS, ...device }),
  );
}
