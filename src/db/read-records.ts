import type { IsoMonth } from '@/domain/dates';
import { EMPTY_HISTORY, FALLBACK_PROFILE } from '@/domain/defaults';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRecords,
  type RecordSnapshot,
} from '@/domain/models';
import {
  compareIds,
  listRecords,
  type DatedRecord,
  type MonthlyRecords,
} from '@/domain/monthly-records';

import type { Documents } from './codec';
import { UnreadableKeyError } from './errors';
import type { RepositorySession } from './repository';

export type Collections = { [Name in CollectionName]: MonthlyRecords<CollectionRecords[Name]> };

export interface ReadResult<T> {
  value: T;
  unreadableKeys: string[];
}

/** Resolves to null and records the key when the read fails, so the other keys still load. */
async function skipUnreadable<T>(read: Promise<T>, unreadableKeys: string[]): Promise<T | null> {
  try {
    return await read;
  } catch (error) {
    if (!(error instanceof UnreadableKeyError)) throw error;
    unreadableKeys.push(error.key);
    return null;
  }
}

/** A document is null when it is absent or unreadable. */
export async function readDocuments(
  session: RepositorySession,
): Promise<ReadResult<{ [Name in keyof Documents]: Documents[Name] | null }>> {
  const unreadableKeys: string[] = [];
  const [profile, history, device] = await Promise.all([
    skipUnreadable(session.readDocument('profile'), unreadableKeys),
    skipUnreadable(session.readDocument('history'), unreadableKeys),
    skipUnreadable(session.readDocument('device'), unreadableKeys),
  ]);
  return { value: { profile, history, device }, unreadableKeys };
}

/** An absent or unreadable month is empty. */
export async function readCollection<Name extends CollectionName>(
  session: RepositorySession,
  name: Name,
  months: readonly IsoMonth[],
): Promise<ReadResult<MonthlyRecords<CollectionRecords[Name]>>> {
  const unreadableKeys: string[] = [];
  const reads = months.map(async (month) => {
    const records = await skipUnreadable(session.readMonth(name, month), unreadableKeys);
    return [month, records ?? {}] as const;
  });
  return { value: Object.fromEntries(await Promise.all(reads)), unreadableKeys };
}

export async function readCollections(
  session: RepositorySession,
  months: readonly IsoMonth[],
): Promise<ReadResult<Collections>> {
  const results = await Promise.all(
    COLLECTION_NAMES.map(async (name) => ({
      name,
      ...(await readCollection(session, name, months)),
    })),
  );
  return {
    value: Object.fromEntries(results.map(({ name, value }) => [name, value])) as Collections,
    unreadableKeys: results.flatMap((result) => result.unreadableKeys),
  };
}

function sortRecords<T extends DatedRecord>(records: MonthlyRecords<T>): T[] {
  return listRecords(records, Object.keys(records)).sort(compareIds);
}

/** Every readable record. Defaults stand in for an unreadable profile or history. */
export async function readSnapshot(
  session: RepositorySession,
): Promise<ReadResult<RecordSnapshot>> {
  const documents = await readDocuments(session);
  const collections = await readCollections(session, await session.listStoredMonths());
  const { dayLogs, samples, actionLogs, sessions } = collections.value;
  return {
    value: {
      profile: documents.value.profile ?? FALLBACK_PROFILE,
      history: documents.value.history ?? EMPTY_HISTORY,
      dayLogs: sortRecords(dayLogs),
      samples: sortRecords(samples),
      actionLogs: sortRecords(actionLogs),
      sessions: sortRecords(sessions),
    },
    unreadableKeys: [...documents.unreadableKeys, ...collections.unreadableKeys],
  };
}
