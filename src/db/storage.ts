import type { IsoMonth } from '@/domain/dates';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/models';

/** The subset of AsyncStorage that the repository uses. Only a single-key write is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const PROFILE_KEY = 'profile';
export const CYCLES_KEY = 'cycles';
export const DEVICE_KEY = 'device';
export const SUMMARY_KEY = 'summary';

export function getMonthKey(collection: CollectionName, month: IsoMonth): string {
  return `${collection}/${month}`;
}

export function parseMonthKey(key: string): { collection: CollectionName; month: IsoMonth } | null {
  const [prefix, month] = key.split('/');
  const collection = COLLECTION_NAMES.find((name) => name === prefix);
  return collection && month ? { collection, month } : null;
}

/** Whether `key` holds records that a backup contains and a restore replaces. */
export function isRecordKey(key: string): boolean {
  return key === PROFILE_KEY || key === CYCLES_KEY || parseMonthKey(key) !== null;
}
