import { createRepository } from '@/db/repository';
import { createAppStore, type AppStore } from '@/store/create-store';
import { createTestServices, type TestServices } from '@test/test-services';

import { createFaultyStorage, type FaultyStorage } from './faulty-storage';

interface AppProcess {
  store: AppStore;
  storage: FaultyStorage;
}

export interface SimulatedPhone {
  /** What outlives a process: storage, the clock, the health store and the watch's inbox. */
  services: TestServices;
  process: AppProcess;
  /** Every message that the watch has sent. */
  watchMessages: { date: string; updatedAt: string; energy: number; mood?: number }[];
}

/** A stopped process can no longer call `service`. */
function restrictToProcess<Service extends object>(
  service: Service,
  storage: FaultyStorage,
): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      const isBlocked = typeof member === 'function' && storage.triggeredFault === 'restart';
      return isBlocked ? () => new Promise(() => {}) : member;
    },
  });
}

export function startProcess(services: TestServices): AppProcess {
  const storage = createFaultyStorage(services.storage);
  const store = createAppStore({
    ...services,
    repository: createRepository(storage),
    watchLink: restrictToProcess(services.watchLink, storage),
    healthStore: restrictToProcess(services.healthStore, storage),
  });
  return { store, storage };
}

export function createSimulatedPhone(): SimulatedPhone {
  const services = createTestServices();
  return { services, process: startProcess(services), watchMessages: [] };
}
