import { dequal } from 'dequal';

import { DOCUMENT_KEYS, type DocumentName, type Documents } from '@/db/codec';
import { UnreadableKeyError } from '@/db/errors';
import type { RepositorySession } from '@/db/repository';
import { getMonthKey, PROFILE_KEY } from '@/db/storage';
import type { IsoMonth } from '@/domain/dates';
import { DEFAULT_DEVICE_SETTINGS, EMPTY_HISTORY } from '@/domain/defaults';
import type { CollectionName, CollectionRecords, DeviceSettings, Profile } from '@/domain/models';
import type { RecordsById } from '@/domain/monthly-records';

import { recordsChanged, type RecordChanges, type RecordsState } from './records-slice';
import type { AppThunk } from './types';

type Updater<T> = (stored: T) => T;

/** Each update is a read-modify-write of one key, and writes nothing when the value is equal. */
export interface RecordWriter {
  readonly session: RepositorySession;
  /** The stored profile when the operation started. */
  readonly profile: Profile;
  updateDocument<Name extends DocumentName>(
    name: Name,
    update: Updater<Documents[Name]>,
  ): Promise<void>;
  updateMonth<Name extends CollectionName>(
    name: Name,
    month: IsoMonth,
    update: Updater<RecordsById<CollectionRecords[Name]>>,
  ): Promise<void>;
}

function createWriter(
  session: RepositorySession,
  profile: Profile,
  state: RecordsState,
  changes: RecordChanges,
): RecordWriter {
  const defaults: Documents = { profile, history: EMPTY_HISTORY, device: DEFAULT_DEVICE_SETTINGS };

  function markRecovered(key: string): void {
    // In any other status the state lacks the stored values, and only a new load supplies them.
    if (state.status === 'ready' && state.unreadableKeys.includes(key)) {
      changes.recoveredKeys = [...(changes.recoveredKeys ?? []), key];
    }
  }

  markRecovered(PROFILE_KEY);
  return {
    session,
    profile,

    async updateDocument(name, update) {
      const stored = (await session.readDocument(name)) ?? defaults[name];
      const value = update(stored);
      if (!dequal(value, stored)) await session.writeDocument(name, value);
      if (!dequal(value, changes.documents?.[name] ?? state[name])) {
        changes.documents = { ...changes.documents, [name]: value };
      }
      markRecovered(DOCUMENT_KEYS[name]);
    },

    async updateMonth(name, month, update) {
      const stored = await session.readMonth(name, month);
      const records = update(stored);
      if (!dequal(records, stored)) await session.writeMonth(name, month, records);
      const inMemory = changes.collections?.[name]?.[month] ?? state.collections[name][month];
      if (inMemory && !dequal(records, inMemory)) {
        const months = { ...changes.collections?.[name], [month]: records };
        changes.collections = { ...changes.collections, [name]: months };
      }
      markRecovered(getMonthKey(name, month));
    },
  };
}

/**
 * Runs `operation` with exclusive access to storage, then applies the writes that succeeded to the
 * state in one action. It rejects without a stored profile, so no write can follow delete-all.
 */
export function writeRecords(operation: (writer: RecordWriter) => Promise<void>): AppThunk {
  return (dispatch, getState, { repository }) =>
    repository.runSession(async (session) => {
      const changes: RecordChanges = {};
      try {
        const profile = await session.readDocument('profile');
        if (!profile) throw new Error('Cannot write records: no profile is stored');
        await operation(createWriter(session, profile, getState().records, changes));
      } catch (error) {
        if (error instanceof UnreadableKeyError) changes.unreadableKeys = [error.key];
        throw error;
      } finally {
        if (Object.keys(changes).length > 0) dispatch(recordsChanged(changes));
      }
    });
}

export function updateDocument<Name extends DocumentName>(
  name: Name,
  update: Updater<Documents[Name]>,
): AppThunk {
  return writeRecords((writer) => writer.updateDocument(name, update));
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): AppThunk {
  return updateDocument('device', (device) => ({ ...device, ...changes }));
}

export function updateProfile(changes: Partial<Profile>): AppThunk {
  return updateDocument('profile', (profile) => ({ ...profile, ...changes }));
}
