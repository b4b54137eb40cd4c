import type { KeyValueStorage } from '@/db/storage';

export interface InMemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
}

export function createInMemoryStorage(values = new Map<string, string>()): InMemoryStorage {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
