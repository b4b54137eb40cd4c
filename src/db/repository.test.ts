import AsyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { DEFAULT_DEVICE_SETTINGS } from '@/domain/defaults';
import {
  buildDayLog,
  buildHistory,
  buildProfile,
  buildSample,
  buildSnapshot,
} from '@test/builders';
import { createFaultyStorage } from '@test/faults/faulty-storage';
import { createInMemoryStorage } from '@test/in-memory-storage';
import { flushPromises } from '@test/test-store';

import { NewerSchemaError, UnreadableKeyError } from './errors';
import { readSnapshot } from './read-records';
import { createRepository } from './repository';

const device = { ...DEFAULT_DEVICE_SETTINGS, isAppLockEnabled: true };
const log = buildDayLog('2027-01-05', { notes: 'Said "no"\n🌊', mood: 2 });
const startedAt = '2027-01-05T10:00:00.000Z';
const oldSnapshot = buildSnapshot({
  dayLogs: [buildDayLog('2025-03-01', { energy: 1 }), log],
  samples: [buildSample('2027-01-05', 'hrv_ms', 47.25)],
  actionLogs: [
    { id: '2027-01-05:work-001', date: '2027-01-05', templateId: 'work-001', status: 'done' },
  ],
  sessions: [{ id: startedAt, date: '2027-01-05', startedAt, cycles: 4, completed: true }],
});
const newSnapshot = buildSnapshot({
  profile: buildProfile({ id: 'profile-2' }),
  history: buildHistory('2026-12-20', [30]),
  dayLogs: ['2026-11-01', '2026-12-01', '2027-01-06'].map((date) => buildDayLog(date, { mood: 5 })),
});

describe.each([
  ['AsyncStorage', AsyncStorageMock],
  ['the in-memory storage', createInMemoryStorage()],
])('a repository over %s', (_name, storage) => {
  let repository;

  const runInNewProcess = (operation) => createRepository(storage).runSession(operation);
  const readRecords = async () => (await runInNewProcess(readSnapshot)).value;
  const readValues = async () => {
    const keys = await storage.getAllKeys();
    return Object.fromEntries(
      await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    );
  };

  async function resetStorage() {
    await storage.multiRemove(await storage.getAllKeys());
    repository = createRepository(storage);
    await repository.replaceRecords(oldSnapshot);
    await repository.runSession((session) => session.writeDocument('device', device));
  }

  /** Runs `operation` and the replay after it once per storage call, with a fault at that call. */
  async function interruptEveryCall(kind, operation, readOutcome) {
    const runs = [];
    for (let callIndex = 0; ; callIndex += 1) {
      await resetStorage();
      const faultyStorage = createFaultyStorage(storage);
      const faultyRepository = createRepository(faultyStorage);
      faultyStorage.injectFault({ kind, callIndex });
      let isCommitted = false;
      operation(faultyRepository)
        .then(() => (isCommitted = true))
        .then(() => faultyRepository.runSession(async () => {}))
        .catch(() => {});
      await flushPromises();
      if (!faultyStorage.triggeredFault) return runs;
      await runInNewProcess(async () => {});
      runs.push({ isCommitted, outcome: await readOutcome() });
    }
  }

  /** A storage that rejects a write which takes the total length of its values over `limit`. */
  function limitStorageSize(limit) {
    return {
      ...storage,
      async setItem(key, value) {
        const size = Object.values({ ...(await readValues()), [key]: value }).join('').length;
        if (size > limit) throw new Error(`size must be at most ${limit}, received ${size}`);
        await storage.setItem(key, value);
      },
    };
  }

  const getStorageSize = async () => Object.values(await readValues()).join('').length;

  beforeEach(resetStorage);

  it('reads back every record kind in a new process', async () => {
    expect(await runInNewProcess(readSnapshot)).toEqual({ value: oldSnapshot, unreadableKeys: [] });
  });

  it('reads back a written month', async () => {
    const records = { '2026-06-01': buildDayLog('2026-06-01', { flow: 'heavy' }) };
    await repository.runSession((session) => session.writeMonth('dayLogs', '2026-06', records));
    expect(await runInNewProcess((session) => session.readMonth('dayLogs', '2026-06'))).toEqual(
      records,
    );
  });

  it('reads an absent document as null', async () => {
    await storage.removeItem('cycles');
    expect(await repository.runSession((session) => session.readDocument('history'))).toBeNull();
  });

  it('reads an absent month as empty', async () => {
    expect(
      await repository.runSession((session) => session.readMonth('samples', '2020-01')),
    ).toEqual({});
  });

  it('lists each stored month once, ascending', async () => {
    expect(await repository.runSession((session) => session.listStoredMonths())).toEqual([
      '2025-03',
      '2027-01',
    ]);
  });

  it('runs concurrent read-modify-write sessions in call order', async () => {
    const appendToId = (suffix) =>
      repository.runSession(async (session) => {
        const profile = await session.readDocument('profile');
        await flushPromises();
        await session.writeDocument('profile', { ...profile, id: profile.id + suffix });
      });
    await Promise.all(['a', 'b', 'c'].map(appendToId));
    expect((await readRecords()).profile.id).toBe('profile-1abc');
  });

  it('runs the next session after one that rejects', async () => {
    const results = await Promise.allSettled([
      repository.runSession(() => Promise.reject(new Error('Session failed'))),
      repository.runSession(async () => {}),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  describe.each([
    ['truncated JSON', '[{"id":'],
    ['another type', 'null'],
    ['a field out of range', JSON.stringify([{ ...log, mood: 9 }])],
  ])('with %s in a month', (_description, text) => {
    beforeEach(() => storage.setItem('dayLogs/2027-01', text));

    it('rejects the read and names the key', async () => {
      const read = repository.runSession((session) => session.readMonth('dayLogs', '2027-01'));
      await expect(read).rejects.toThrow(UnreadableKeyError);
      await expect(read).rejects.toThrow('Invalid dayLogs/2027-01');
    });

    it('reports the key and reads the others', async () => {
      expect(await repository.runSession(readSnapshot)).toEqual({
        value: { ...oldSnapshot, dayLogs: [oldSnapshot.dayLogs[0]] },
        unreadableKeys: ['dayLogs/2027-01'],
      });
    });

    it('leaves the value unchanged', async () => {
      await repository.runSession(readSnapshot);
      expect(await storage.getItem('dayLogs/2027-01')).toBe(text);
    });
  });

  it('refuses a newer schema version', async () => {
    await storage.setItem('profile', JSON.stringify({ schemaVersion: 2 }));
    await expect(repository.runSession(readSnapshot)).rejects.toThrow(NewerSchemaError);
  });

  it.each([
    [
      'profile',
      (session) => session.writeDocument('profile', buildProfile({ typicalCycleLen: 3 })),
    ],
    ['history', (session) => session.writeDocument('history', buildHistory('2027-01-01', [0]))],
    ['device', (session) => session.writeDocument('device', { ...device, lastSyncAt: 'today' })],
    [
      'sample',
      (session) =>
        session.writeMonth('samples', '2027-01', { id: buildSample('2027-01-01', 'hrv_ms', NaN) }),
    ],
  ])('writes nothing for an invalid %s', async (_kind, write) => {
    const expectedValues = await readValues();
    await expect(repository.runSession(write)).rejects.toThrow(TypeError);
    expect(await readValues()).toEqual(expectedValues);
  });

  describe('replaceRecords', () => {
    it('replaces every record', async () => {
      await repository.replaceRecords(newSnapshot);
      expect((await repository.runSession(readSnapshot)).value).toEqual(newSnapshot);
    });

    it('keeps the device settings', async () => {
      await repository.replaceRecords(newSnapshot);
      expect(await repository.runSession((session) => session.readDocument('device'))).toEqual(
        device,
      );
    });

    it('changes nothing when one record is invalid', async () => {
      const expectedValues = await readValues();
      const snapshot = { ...newSnapshot, samples: [buildSample('2027-01-01', 'hrv_ms', NaN)] };
      await expect(repository.replaceRecords(snapshot)).rejects.toThrow(TypeError);
      await repository.runSession(async () => {});
      expect(await readValues()).toEqual(expectedValues);
    });

    it.each(['restart', 'failure'])('is atomic with a %s at any storage call', async (kind) => {
      const oldValues = await readValues();
      await repository.replaceRecords(newSnapshot);
      await repository.runSession(async () => {});
      const newValues = await readValues();

      const runs = await interruptEveryCall(
        kind,
        (faulty) => faulty.replaceRecords(newSnapshot),
        readValues,
      );

      expect(new Set(runs.map((run) => run.isCommitted))).toEqual(new Set([false, true]));
      for (const { isCommitted, outcome } of runs) {
        expect(outcome).toEqual(isCommitted ? newValues : oldValues);
      }
    });

    it('finishes when the storage has no room for two copies of the new records', async () => {
      const dayLogs = Array.from({ length: 40 }, (_, index) =>
        buildDayLog(`${1980 + index}-01-01`, { mood: 1 }),
      );
      const snapshot = buildSnapshot({ dayLogs });
      const limit = (await getStorageSize()) + JSON.stringify(snapshot).length + 200;
      const limited = createRepository(limitStorageSize(limit));
      await limited.replaceRecords(snapshot);
      expect((await limited.runSession(readSnapshot)).value).toEqual(snapshot);
    });

    it('keeps the old records when the new ones do not fit', async () => {
      const limited = createRepository(limitStorageSize((await getStorageSize()) + 600));
      await expect(limited.replaceRecords(newSnapshot)).rejects.toThrow('size must be');
      expect((await limited.runSession(readSnapshot)).value).toEqual(oldSnapshot);
    });
  });

  describe('deleteAll', () => {
    async function deleteAndListKeys(target) {
      await target.deleteAll();
      return target.runSession(() => storage.getAllKeys());
    }

    it('removes every key, including unknown ones', async () => {
      await storage.setItem('quarantine/cycles/1', '{');
      expect(await deleteAndListKeys(repository)).toEqual([]);
    });

    it.each(['restart', 'failure'])(
      'finishes on the next launch after a %s at any storage call',
      async (kind) => {
        const oldValues = await readValues();
        const runs = await interruptEveryCall(kind, (faulty) => faulty.deleteAll(), readValues);

        expect(runs.filter((run) => run.isCommitted).length).toBeGreaterThan(3);
        for (const { isCommitted, outcome } of runs) {
          expect(outcome).toEqual(isCommitted ? {} : oldValues);
        }
      },
    );

    it('works on full storage', async () => {
      expect(await deleteAndListKeys(createRepository(limitStorageSize(0)))).toEqual([]);
    });

    it('works when full storage blocks a committed restore', async () => {
      await repository.replaceRecords(newSnapshot);
      expect(await deleteAndListKeys(createRepository(limitStorageSize(0)))).toEqual([]);
    });
  });
});
