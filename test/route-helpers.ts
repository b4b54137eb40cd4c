import { fireEvent } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import type { BiometricSample, RecordSnapshot } from '@/domain/models';
import { toReadings } from '@dev/fakes/sample-readings';
import { buildSnapshot } from '@test/builders';
import { advanceTime, renderApp, screen } from '@test/render-app';
import { createTestServices, seedStorage, type TestServices } from '@test/test-services';

export const REGULAR_LENGTHS = [28, 28, 28];
export const HEALTH_CONNECTED = { isHealthSyncEnabled: true, isHistoryOfferAnswered: true };

/** Launches at `url` as an onboarded user. By default it is cycle day 11 of the only cycle. */
export function renderRoute(url: string, records: Partial<RecordSnapshot> = {}) {
  return renderApp({ url, records: buildSnapshot(records) });
}

export function setHealthSamples({ healthStore }: TestServices, samples: BiometricSample[]) {
  healthStore.state.readings = toReadings(samples, 'UTC');
}

/** Launches with sync on, so that `samples` arrive from the health store. */
export function renderWithHealthSamples(
  url: string,
  samples: BiometricSample[],
  records: Partial<RecordSnapshot> = {},
) {
  const services = createTestServices();
  setHealthSamples(services, samples);
  return renderApp({ url, services, records: buildSnapshot(records), device: HEALTH_CONNECTED });
}

/** Launches with `text` in place of the stored value at `key`. */
export async function renderWithRawValue(
  url: string,
  key: string,
  text: string,
  records: Partial<RecordSnapshot> = {},
) {
  const services = createTestServices();
  await seedStorage(services, buildSnapshot(records));
  services.storage.values.set(key, text);
  return renderApp({ url, services });
}

/** Rejects every write until `mockRestore` is called on the result. */
export function simulateFullStorage({ storage }: TestServices) {
  return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

/** `dateText` is a day and a month, such as `10 January`. */
export function getDayCell(dateText: string) {
  return screen.getByRole('button', { name: new RegExp(`^\\w+ ${dateText}(,|$)`) });
}
