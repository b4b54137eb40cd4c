import { listMonths } from '@/domain/dates';
import { toReadings } from '@dev/fakes/sample-readings';
import { buildDayLog, buildHrvBaseline, buildSample, CURRENT_DATE } from '@test/builders';
import { rejectCalls } from '@test/faults/faulty-storage';
import { createTestServices } from '@test/test-services';
import {
  createSeededServices,
  flushPromises,
  launchStore,
  suspendNextCall,
} from '@test/test-store';

import { createAppStore } from './create-store';
import { saveDayEntry } from './day-entries';
import { selectLogDay } from './day-selectors';
import { launchApp, refreshCurrentDate, refreshInBackground, resumeApp } from './lifecycle';
import { loadMonths } from './load-records';
import { completeOnboarding } from './onboarding';
import {
  selectCurrentDate,
  selectHistory,
  selectLaunchStatus,
  selectLoadedMonths,
} from './selectors';

const oldLog = buildDayLog('2020-03-01', { mood: 2 });
const checkIn = { date: CURRENT_DATE, energy: 4, updatedAt: `${CURRENT_DATE}T08:00:00Z` };
let services;

const getEntry = (store, date) => selectLogDay(store.getState(), date).entry;

beforeEach(async () => {
  services = await createSeededServices({ dayLogs: [oldLog] }, { isHealthSyncEnabled: true });
});

describe('launchApp', () => {
  it('reads the last 12 months only', async () => {
    const getItem = jest.spyOn(services.storage, 'getItem');
    await launchStore(services);
    const months = new Set(getItem.mock.calls.flatMap(([key]) => key.split('/')[1] ?? []));
    expect(months).toEqual(new Set(listMonths({ startDate: '2026-02-01', endDate: CURRENT_DATE })));
  });

  it('refuses a newer schema version and changes no key', async () => {
    services.storage.values.set('profile', '{"schemaVersion":2}');
    const expectedValues = new Map(services.storage.values);
    const store = await launchStore(services);
    await store.dispatch(resumeApp());
    expect(selectLaunchStatus(store.getState())).toBe('newerSchema');
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('opens when every write fails', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    expect(selectLaunchStatus((await launchStore(services)).getState())).toBe('ready');
  });

  it('keeps an older month that a screen has loaded', async () => {
    const store = await launchStore(services);
    await store.dispatch(loadMonths(['2020-03']));
    await store.dispatch(launchApp());
    expect(getEntry(store, oldLog.date).mood).toBe(2);
  });

  it('keeps the background task when the device settings cannot be read', async () => {
    await launchStore(services);
    rejectCalls(services.storage, 'getItem', 'device');
    await launchStore(services);
    expect(services.backgroundRefresh.isEnabled).toBe(true);
  });

  it('loses no write when it overlaps a foreground and a background refresh', async () => {
    services.watchLink.deliverMessage(checkIn);
    const store = createAppStore(services);
    const thunks = [
      refreshInBackground(),
      launchApp(),
      saveDayEntry(CURRENT_DATE, { mood: 1 }),
      resumeApp(),
    ];
    await Promise.all(thunks.map((thunk) => store.dispatch(thunk)));
    expect(getEntry(store, CURRENT_DATE)).toMatchObject({ energy: 4, mood: 1 });
    expect(services.loggedErrors).toEqual([]);
  });
});

describe('refreshCurrentDate', () => {
  it('follows the time zone', async () => {
    const store = await launchStore(services);
    services.clock.timeZone = 'Pacific/Honolulu';
    await store.dispatch(refreshCurrentDate());
    expect(selectCurrentDate(store.getState())).toBe('2027-01-10');
  });

  it('loads the new month when it begins during the launch', async () => {
    const store = createAppStore(services);
    await store.dispatch(refreshCurrentDate());
    const resumeRead = suspendNextCall(services.storage, 'getItem');
    const launch = store.dispatch(launchApp());
    await flushPromises();

    services.clock.timeMs = Date.parse('2027-02-01T00:00:00Z');
    const refresh = store.dispatch(refreshCurrentDate());
    resumeRead();
    await Promise.all([launch, refresh]);
    expect(selectLoadedMonths(store.getState())).toContain('2027-02');
  });
});

describe('refreshInBackground without a launch', () => {
  it('sends Quiet Mode to the watch before it resolves', async () => {
    const samples = [...buildHrvBaseline(CURRENT_DATE), buildSample(CURRENT_DATE, 'hrv_ms', 40)];
    services.healthStore.state.readings = toReadings(samples, 'UTC');
    await createAppStore(services).dispatch(refreshInBackground());
    expect(services.watchLink.summary.days[0]).toMatchObject({ hrvMs: 40, isQuietMode: true });
  });

  it('saves waiting watch messages', async () => {
    services.watchLink.deliverMessage(checkIn);
    await createAppStore(services).dispatch(refreshInBackground());
    expect(getEntry(await launchStore(services), CURRENT_DATE).energy).toBe(4);
  });

  it('writes nothing before onboarding', async () => {
    const freshServices = createTestServices();
    await createAppStore(freshServices).dispatch(refreshInBackground());
    expect(freshServices.storage.values.size).toBe(0);
  });
});

it('discards the period start of an interrupted onboarding', async () => {
  const freshServices = createTestServices();
  const store = await launchStore(freshServices);
  const submitStart = (lastPeriodStart) =>
    store.dispatch(
      completeOnboarding(
        { lastPeriodStart, typicalCycleLen: 28, typicalPeriodLen: 5, irregular: false },
        false,
      ),
    );
  rejectCalls(freshServices.storage, 'setItem', 'profile');
  await expect(submitStart('2026-12-01')).rejects.toThrow('Injected');
  await submitStart('2027-01-01');
  expect(selectHistory(store.getState()).cycles).toMatchObject([{ startDate: '2027-01-01' }]);
});
