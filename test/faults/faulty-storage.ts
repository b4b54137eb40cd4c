import type { KeyValueStorage } from '@/db/storage';

export interface StorageFault {
  /** `failure` rejects one call. `restart` leaves that call and every later one pending. */
  kind: 'failure' | 'restart';
  /** How many calls succeed before the fault. */
  callIndex: number;
  /** Whether only the calls that change storage are counted. */
  isWriteOnly?: boolean;
}

export interface FaultyStorage extends KeyValueStorage {
  /** Replaces the pending fault. */
  injectFault(fault: StorageFault | null): void;
  /** The kind of fault that has occurred since `injectFault`. */
  triggeredFault: StorageFault['kind'] | null;
}

/** Wraps `storage` for one process. An interrupted `multiRemove` removes half of its keys. */
export function createFaultyStorage(storage: KeyValueStorage): FaultyStorage {
  let pendingFault: StorageFault | null = null;

  async function runCall<T>(
    access: 'read' | 'write',
    call: () => Promise<T>,
    partialCall?: () => Promise<void>,
  ): Promise<T> {
    if (faultyStorage.triggeredFault === 'restart') return new Promise(() => {});
    if (!pendingFault || (pendingFault.isWriteOnly && access === 'read')) return call();
    if (pendingFault.callIndex > 0) {
      pendingFault = { ...pendingFault, callIndex: pendingFault.callIndex - 1 };
      return call();
    }

    const { kind } = pendingFault;
    pendingFault = null;
    faultyStorage.triggeredFault = kind;
    await partialCall?.();
    if (kind === 'restart') return new Promise(() => {});
    throw new Error(`Injected storage ${access} failure`);
  }

  const faultyStorage: FaultyStorage = {
    triggeredFault: null,
    injectFault(fault) {
      pendingFault = fault;
      faultyStorage.triggeredFault = null;
    },
    getItem: (key) => runCall('read', () => storage.getItem(key)),
    getAllKeys: () => runCall('read', () => storage.getAllKeys()),
    setItem: (key, value) => runCall('write', () => storage.setItem(key, value)),
    removeItem: (key) => runCall('write', () => storage.removeItem(key)),
    multiRemove: (keys) =>
      runCall(
        'write',
        () => storage.multiRemove(keys),
        () => storage.multiRemove(keys.slice(0, Math.ceil(keys.length / 2))),
      ),
  };
  return faultyStorage;
}

/** Makes `method` reject for `key`, `count` times. */
export function rejectCalls(
  storage: KeyValueStorage,
  method: 'getItem' | 'setItem' | 'removeItem',
  key: string,
  count = 1,
): void {
  const call: (key: string, value: string) => Promise<unknown> = storage[method].bind(storage);
  let remainingCount = count;
  Object.assign(storage, {
    async [method](calledKey: string, value: string) {
      if (calledKey !== key || remainingCount === 0) return call(calledKey, value);
      remainingCount -= 1;
      throw new Error(`Injected ${method} failure for key ${key}`);
    },
  });
}
