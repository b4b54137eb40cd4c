import { buildDayLog, CURRENT_DATE } from '@test/builders';
import { rejectCalls } from '@test/faults/faulty-storage';
import { createSeededServices, launchStore, readStoredRecords } from '@test/test-store';

import { selectIsLocked } from './app-lock';
import { saveDayEntry } from './day-entries';
import { selectLogDay } from './day-selectors';
import { resumeApp } from './lifecycle';
import { quarantineUnreadableKeys } from './recovery';
import { selectLaunchStatus, selectUnreadableKeys } from './selectors';

const MONTH_KEY = 'dayLogs/2027-01';
const log = buildDayLog('2027-01-05', { mood: 2 });
let services;

function launchWithInvalidKeys(...keys) {
  for (const key of keys) services.storage.values.set(key, '{');
  return launchStore(services);
}

beforeEach(async () => {
  services = await createSeededServices({ dayLogs: [log] });
});

describe('an invalid value', () => {
  it.each([MONTH_KEY, 'cycles', 'device'])('at %s is reported, and the app opens', async (key) => {
    const store = await launchWithInvalidKeys(key);
    expect(store.getState().records).toMatchObject({ status: 'ready', unreadableKeys: [key] });
  });

  it('in the profile leads to recovery, not to onboarding', async () => {
    const store = await launchWithInvalidKeys('profile');
    expect(selectLaunchStatus(store.getState())).toBe('needsRecovery');
  });

  it('in the device settings locks the app', async () => {
    const store = await launchWithInvalidKeys('device');
    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it.each([MONTH_KEY, 'cycles', 'profile'])('at %s is not overwritten by a save', async (key) => {
    const store = await launchWithInvalidKeys(key);
    const save = store.dispatch(saveDayEntry(CURRENT_DATE, { mood: 3, isPeriodStart: true }));
    await expect(save).rejects.toThrow(`Invalid ${key}`);
    expect(services.storage.values.get(key)).toBe('{');
  });

  it('in a month that is not in memory stays reported after a reload', async () => {
    const store = await launchWithInvalidKeys('dayLogs/2020-01');
    await store.dispatch(saveDayEntry('2020-01-05', { mood: 3 })).catch(() => {});
    await store.dispatch(resumeApp());
    expect(selectUnreadableKeys(store.getState())).toEqual(['dayLogs/2020-01']);
  });
});

describe('a read that fails once', () => {
  it.each([MONTH_KEY, 'cycles', 'device', 'profile', 'journal'])(
    'at %s is retried on foreground',
    async (key) => {
      const expectedRecords = (await launchStore(services)).getState().records;
      await services.repository.replaceRecords(await readStoredRecords(services));
      rejectCalls(services.storage, 'getItem', key);
      const store = await launchStore(services);
      await store.dispatch(resumeApp());
      expect(store.getState().records).toEqual(expectedRecords);
    },
  );

  it('is cleared by a save, which keeps the stored records', async () => {
    rejectCalls(services.storage, 'getItem', MONTH_KEY);
    const store = await launchStore(services);
    await store.dispatch(saveDayEntry(CURRENT_DATE, { mood: 3 }));
    expect(selectLogDay(store.getState(), log.date).entry.mood).toBe(2);
    expect(selectUnreadableKeys(store.getState())).toEqual([]);
  });
});

describe('quarantineUnreadableKeys', () => {
  it('keeps the invalid text under a quarantine key', async () => {
    const store = await launchWithInvalidKeys(MONTH_KEY);
    await store.dispatch(quarantineUnreadableKeys());
    expect(services.storage.values.get(`quarantine/${MONTH_KEY}/2027-01-11T09:41:00.000Z`)).toBe(
      '{',
    );
  });

  it('opens the app when every key was invalid', async () => {
    const store = await launchWithInvalidKeys('profile', 'cycles', 'device', MONTH_KEY);
    await store.dispatch(quarantineUnreadableKeys());
    expect(store.getState().records).toMatchObject({ status: 'ready', unreadableKeys: [] });
  });

  it('keeps the other records when it replaces the profile', async () => {
    const store = await launchWithInvalidKeys('profile');
    await store.dispatch(quarantineUnreadableKeys());
    expect((await readStoredRecords(services)).dayLogs).toEqual([log]);
  });

  it('stays in recovery when the new profile cannot be written', async () => {
    const store = await launchWithInvalidKeys('profile');
    rejectCalls(services.storage, 'setItem', 'profile');
    await expect(store.dispatch(quarantineUnreadableKeys())).rejects.toThrow('Injected');
    expect(selectLaunchStatus(store.getState())).toBe('needsRecovery');
  });

  it('leaves a valid value whose read failed', async () => {
    rejectCalls(services.storage, 'getItem', MONTH_KEY, 2);
    const store = await launchStore(services);
    await store.dispatch(quarantineUnreadableKeys());
    expect((await readStoredRecords(services)).dayLogs).toEqual([log]);
  });
});
