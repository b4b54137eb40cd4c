import pLimit from 'p-limit';

import type { IsoMonth } from '@/domain/dates';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRecords,
  type RecordSnapshot,
} from '@/domain/models';
import { partitionByMonth, type RecordsById } from '@/domain/monthly-records';
import type { WeekSummary } from '@/domain/week-summary';

import {
  decodeDocument,
  decodeMonth,
  DOCUMENT_KEYS,
  encodeDocument,
  encodeMonth,
  isDecodable,
  type DocumentName,
  type Documents,
} from './codec';
import { NewerSchemaError, UnreadableKeyError } from './errors';
import { commitDeletion, commitReplacement, replayJournal, type ProgressListener } from './journal';
import { getMonthKey, parseMonthKey, SUMMARY_KEY, type KeyValueStorage } from './storage';

const QUARANTINE_PREFIX = 'quarantine/';

/** Reads reject with `UnreadableKeyError` or `NewerSchemaError`. */
export interface RepositorySession {
  readDocument<Name extends DocumentName>(name: Name): Promise<Documents[Name] | null>;
  writeDocument<Name extends DocumentName>(name: Name, value: Documents[Name]): Promise<void>;
  readMonth<Name extends CollectionName>(
    name: Name,
    month: IsoMonth,
  ): Promise<RecordsById<CollectionRecords[Name]>>;
  writeMonth<Name extends CollectionName>(
    name: Name,
    month: IsoMonth,
    records: RecordsById<CollectionRecords[Name]>,
  ): Promise<void>;
  writeSummary(summary: WeekSummary): Promise<void>;
  /** The months that hold a key of any collection, ascending. */
  listStoredMonths(): Promise<IsoMonth[]>;
  /**
   * Copies the value at `key` to a key that the app never reads. Resolves to false, and copies
   * nothing, when the value is absent or valid.
   */
  quarantineInvalidValue(key: string, suffix: string): Promise<boolean>;
  removeKey(key: string): Promise<void>;
}

/** Every method waits for the calls before it, so no two operations interleave. */
export interface Repository {
  runSession<T>(operation: (session: RepositorySession) => Promise<T>): Promise<T>;
  /** Atomic. Device settings stay. It is complete before the next operation starts. */
  replaceRecords(snapshot: RecordSnapshot, onProgress?: ProgressListener): Promise<void>;
  /** It is complete before the next operation starts. */
  deleteAll(): Promise<void>;
}

function createSession(storage: KeyValueStorage): RepositorySession {
  async function readKey<T>(key: string, decode: (text: string) => T): Promise<T | null> {
    try {
      const text = await storage.getItem(key);
      return text === null ? null : decode(text);
    } catch (error) {
      throw error instanceof NewerSchemaError ? error : new UnreadableKeyError(key, error);
    }
  }

  // The cycle history grows with every period, so a value is not validated again after its write.
  const writtenDocuments = new Map<DocumentName, { text: string; value: unknown }>();

  return {
    readDocument: (name) =>
      readKey(DOCUMENT_KEYS[name], (text) => {
        const written = writtenDocuments.get(name);
        return written?.text === text
          ? (written.value as Documents[typeof name])
          : decodeDocument(name, text);
      }),
    async writeDocument(name, value) {
      const text = encodeDocument(name, value);
      await storage.setItem(DOCUMENT_KEYS[name], text);
      writtenDocuments.set(name, { text, value });
    },
    readMonth: async (name, month) =>
      (await readKey(getMonthKey(name, month), (text) => decodeMonth(name, text))) ?? {},
    writeMonth: async (name, month, records) =>
      storage.setItem(getMonthKey(name, month), encodeMonth(name, records)),
    writeSummary: (summary) => storage.setItem(SUMMARY_KEY, JSON.stringify(summary)),
    async listStoredMonths() {
      const months = (await storage.getAllKeys()).flatMap((key) => parseMonthKey(key)?.month ?? []);
      return [...new Set(months)].sort();
    },
    async quarantineInvalidValue(key, suffix) {
      const text = await storage.getItem(key);
      if (text === null || isDecodable(key, text)) return false;
      await storage.setItem(`${QUARANTINE_PREFIX}${key}/${suffix}`, text);
      return true;
    },
    removeKey: (key) => storage.removeItem(key),
  };
}

/** Values are encoded on demand, so that a long history does not block the UI in one piece. */
function listSnapshotEntries(snapshot: RecordSnapshot): [string, () => string][] {
  const entries: [string, () => string][] = [
    [DOCUMENT_KEYS.profile, () => encodeDocument('profile', snapshot.profile)],
    [DOCUMENT_KEYS.history, () => encodeDocument('history', snapshot.history)],
  ];
  for (const name of COLLECTION_NAMES) {
    const months = partitionByMonth<CollectionRecords[typeof name]>(snapshot[name]);
    for (const [month, records] of Object.entries(months)) {
      entries.push([getMonthKey(name, month), () => encodeMonth(name, records)]);
    }
  }
  return entries;
}

export function createRepository(storage: KeyValueStorage): Repository {
  const session = createSession(storage);
  const runExclusive = pLimit(1);
  let isJournalEmpty = false;

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    return runExclusive(async () => {
      if (!isJournalEmpty) await replayJournal(storage);
      isJournalEmpty = true;
      return operation();
    });
  }

  return {
    runSession: (operation) => enqueueOperation(() => operation(session)),
    replaceRecords: (snapshot, onProgress) =>
      enqueueOperation(() => {
        isJournalEmpty = false;
        return commitReplacement(storage, listSnapshotEntries(snapshot), onProgress);
      }),
    // The journal is not replayed first, so deleting works even when a restore cannot finish.
    deleteAll: () =>
      runExclusive(() => {
        isJournalEmpty = false;
        return commitDeletion(storage);
      }),
  };
}
