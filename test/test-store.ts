import { setImmediate } from 'node:timers/promises';

import { readSnapshot } from '@/db/read-records';
import type { DeviceSettings, RecordSnapshot } from '@/domain/models';
import { createAppStore, type AppStore } from '@/store/create-store';
import { launchApp } from '@/store/lifecycle';
import { buildSnapshot } from '@test/builders';
import { createTestServices, seedStorage, type TestServices } from '@test/test-services';

/** The fakes settle in microtasks, so all work that needs no timer is done after one macrotask. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

export async function createSeededServices(
  records: Partial<RecordSnapshot> = {},
  device: Partial<DeviceSettings> = {},
): Promise<TestServices> {
  const services = createTestServices();
  await seedStorage(services, buildSnapshot(records), device);
  return services;
}

/** Launches a new store and waits for the work that the launch starts. */
export async function launchStore(services: TestServices): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  await flushPromises();
  return store;
}

export async function readStoredRecords({ repository }: TestServices): Promise<RecordSnapshot> {
  return (await repository.runSession(readSnapshot)).value;
}

/** Suspends the next call of an async method, after it has run, until the returned function is called. */
export function suspendNextCall<Name extends string>(
  target: Record<Name, (...parameters: never[]) => Promise<unknown>>,
  name: Name,
): () => void {
  const method = target[name];
  let resumeCall = (): void => {};
  const resumed = new Promise<void>((resolve) => (resumeCall = resolve));
  target[name] = async (...parameters) => {
    target[name] = method;
    const result = await method(...parameters);
    await resumed;
    return result;
  };
  return resumeCall;
}
