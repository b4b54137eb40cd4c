import { buildHistory, buildSnapshot, CURRENT_DATE } from '@test/builders';
import { rejectCalls } from '@test/faults/faulty-storage';
import {
  createSeededServices,
  flushPromises,
  launchStore,
  readStoredRecords,
} from '@test/test-store';

import { deleteDayEntry, saveDayEntry } from './day-entries';
import { selectLogDay } from './day-selectors';
import { deleteAllData } from './delete-all-data';
import { restoreBackup } from './import-data';
import { launchApp, refreshCurrentDate, resumeApp } from './lifecycle';
import { completeOnboarding } from './onboarding';
import { publishSummary, receiveWatchMessages } from './watch';

const checkIn = { date: CURRENT_DATE, energy: 4, updatedAt: `${CURRENT_DATE}T08:00:00Z` };
let services;
let store;

async function runThunk(thunk) {
  await store.dispatch(thunk);
  await flushPromises();
}

beforeEach(async () => {
  services = await createSeededServices();
  store = await launchStore(services);
});

describe('receiveWatchMessages', () => {
  const getLogDay = () => selectLogDay(store.getState(), CURRENT_DATE);

  async function receiveMessages(...messages) {
    for (const message of messages) services.watchLink.deliverMessage(message);
    await runThunk(receiveWatchMessages());
  }

  it('saves a check-in with the watch as its source', async () => {
    await receiveMessages(checkIn);
    expect(getLogDay()).toMatchObject({ entry: { energy: 4 }, isFromWatch: true });
  });

  it('keeps a later note from the phone', async () => {
    await runThunk(saveDayEntry(CURRENT_DATE, { notes: 'Long run' }));
    await receiveMessages(checkIn);
    expect(getLogDay().entry).toMatchObject({ energy: 4, notes: 'Long run' });
  });

  it('drops an invalid message without blocking the next', async () => {
    await receiveMessages({ ...checkIn, mood: 9 }, checkIn);
    expect(services.watchLink.inbox).toEqual([]);
    expect(getLogDay().entry).toMatchObject({ energy: 4, mood: null });
  });

  it('keeps the entry in the inbox when the write fails', async () => {
    rejectCalls(services.storage, 'setItem', 'dayLogs/2027-01');
    await receiveMessages(checkIn);
    expect(services.watchLink.inbox).toHaveLength(1);
  });

  it('saves a waiting entry on launch', async () => {
    services.watchLink.deliverMessage(checkIn);
    store = await launchStore(services);
    expect(getLogDay().entry.energy).toBe(4);
  });

  it('drops a message that is older than the profile', async () => {
    await receiveMessages({ ...checkIn, date: '2025-12-31', updatedAt: '2025-12-31T08:00:00Z' });
    expect((await readStoredRecords(services)).dayLogs).toEqual([]);
    expect(services.watchLink.inbox).toEqual([]);
  });

  it('does not restore a day that was deleted after the message', async () => {
    await runThunk(deleteDayEntry(CURRENT_DATE));
    await receiveMessages(checkIn);
    expect(getLogDay().entry.energy).toBeNull();
  });

  it('keeps the inbox while the profile is unreadable', async () => {
    services.storage.values.set('profile', '{');
    services.watchLink.deliverMessage(checkIn);
    await runThunk(launchApp());
    expect(services.watchLink.inbox).toHaveLength(1);
  });
});

describe('the watch summary', () => {
  const getFirstDay = () => services.watchLink.summary.days[0];

  it('is sent on launch with seven days', () => {
    expect(services.watchLink.summary.days.map((day) => day.cycleDay)).toEqual([
      11, 12, 13, 14, 15, 16, 17,
    ]);
  });

  it('is saved as it was sent', () => {
    expect(JSON.parse(services.storage.values.get('summary')).watchSummary).toEqual(
      services.watchLink.summary,
    );
  });

  it('is sent when a score changes', async () => {
    await runThunk(saveDayEntry(CURRENT_DATE, { energy: 5 }));
    expect(getFirstDay().energy).toBe(79);
  });

  it('is not sent for a change that it does not show', async () => {
    const sendSummary = jest.spyOn(services.watchLink, 'sendSummary');
    await runThunk(saveDayEntry('2027-01-05', { notes: 'Long run' }));
    expect(sendSummary).not.toHaveBeenCalled();
  });

  it('is sent at midnight', async () => {
    services.clock.timeMs = Date.parse('2027-01-12T00:00:00Z');
    await runThunk(refreshCurrentDate());
    expect(getFirstDay().date).toBe('2027-01-12');
  });

  it('is sent after a restore', async () => {
    await runThunk(restoreBackup(buildSnapshot({ history: buildHistory('2027-01-09') })));
    expect(getFirstDay().cycleDay).toBe(3);
  });

  it('is sent after the onboarding that follows delete-all', async () => {
    await runThunk(deleteAllData());
    const answers = {
      lastPeriodStart: '2027-01-01',
      typicalCycleLen: 28,
      typicalPeriodLen: 5,
      irregular: false,
    };
    await runThunk(completeOnboarding(answers, false));
    expect(services.watchLink.summary.dataStartedAt).toBe('2027-01-11T09:41:00.000Z');
  });

  it('is sent again on foreground after a failure', async () => {
    jest.spyOn(services.watchLink, 'sendSummary').mockRejectedValueOnce(new Error('Unavailable'));
    await runThunk(saveDayEntry(CURRENT_DATE, { energy: 5 }));
    await runThunk(resumeApp());
    expect(getFirstDay().energy).toBe(79);
  });

  it('is not replaced by placeholder data when a load fails', async () => {
    rejectCalls(services.storage, 'getItem', 'profile');
    await Promise.all([
      store.dispatch(launchApp()),
      Promise.resolve().then(() => store.dispatch(publishSummary())),
    ]);
    expect(services.watchLink.summary.dataStartedAt).toBe('2026-01-01T08:00:00.000Z');
  });
});
