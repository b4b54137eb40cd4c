import { createRepository } from '@/db/repository';
import { buildDayLog, CURRENT_DATE } from '@test/builders';
import {
  createSeededServices,
  flushPromises,
  launchStore,
  suspendNextCall,
} from '@test/test-store';

import { saveDayEntry } from './day-entries';
import { deleteAllData } from './delete-all-data';
import { selectDayLogs, selectLaunchStatus } from './selectors';

let services;
let store;

const listKeys = () => [...services.storage.values.keys()];

beforeEach(async () => {
  services = await createSeededServices(
    { dayLogs: [buildDayLog('2020-03-01', { mood: 2 }), buildDayLog(CURRENT_DATE, { mood: 3 })] },
    { isHealthSyncEnabled: true, isReminderEnabled: true },
  );
  services.reminders.permission = 'granted';
  store = await launchStore(services);
  services.watchLink.deliverMessage({
    date: CURRENT_DATE,
    energy: 4,
    updatedAt: `${CURRENT_DATE}T08:00:00Z`,
  });
  services.files.deleteExportsCount = 0;
});

describe.each([
  ['after deleteAllData', () => store.dispatch(deleteAllData())],
  [
    'on the launch after an interrupted deletion',
    async () => {
      await services.repository.deleteAll();
      store = await launchStore({ ...services, repository: createRepository(services.storage) });
    },
  ],
])('%s', (_name, deleteData) => {
  beforeEach(async () => {
    await deleteData();
    await flushPromises();
  });

  it('no key is left', () => {
    expect(listKeys()).toEqual([]);
  });

  it('onboarding starts without records in memory', () => {
    expect(selectLaunchStatus(store.getState())).toBe('onboarding');
    expect(Object.values(selectDayLogs(store.getState())).flatMap(Object.keys)).toEqual([]);
  });

  it('exported files are deleted', () => {
    expect(services.files.deleteExportsCount).toBe(1);
  });

  it('the reminder is cancelled', () => {
    expect(services.reminders.scheduledTime).toBeNull();
  });

  it('the background task is unregistered', () => {
    expect(services.backgroundRefresh.isEnabled).toBe(false);
  });

  it("the watch's summary and inbox are empty", () => {
    expect(services.watchLink).toMatchObject({ summary: null, inbox: [] });
  });

  it('the records in the health store stay', () => {
    expect(services.healthStore.state.ownPeriodStarts).toEqual(['2027-01-01']);
  });
});

it('removes what a write in flight stores, and the summary that it triggers', async () => {
  const resumeRead = suspendNextCall(services.storage, 'getItem');
  const save = store.dispatch(saveDayEntry(CURRENT_DATE, { energy: 5, isPeriodStart: true }));
  const deletion = store.dispatch(deleteAllData());
  resumeRead();
  await Promise.all([save, deletion]);
  await flushPromises();
  expect(listKeys()).toEqual([]);
  expect(services.watchLink.summary).toBeNull();
});

it('rejects a write that is queued behind the deletion', async () => {
  const deletion = store.dispatch(deleteAllData());
  await expect(store.dispatch(saveDayEntry(CURRENT_DATE, { energy: 5 }))).rejects.toThrow(
    'no profile',
  );
  await deletion;
  expect(listKeys()).toEqual([]);
});
