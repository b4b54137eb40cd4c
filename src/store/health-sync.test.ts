import { addDays } from '@/domain/dates';
import { toReadings } from '@dev/fakes/sample-readings';
import { buildHrvBaseline, buildSample, CURRENT_DATE } from '@test/builders';
import { rejectCalls } from '@test/faults/faulty-storage';
import {
  createSeededServices,
  flushPromises,
  launchStore,
  readStoredRecords,
  suspendNextCall,
} from '@test/test-store';

import { createAppStore } from './create-store';
import { deleteAllData } from './delete-all-data';
import { disableHealthSync, enableHealthSync, recalibrateTemperature } from './health-settings';
import { syncHealth } from './health-sync';
import { launchApp, refreshCurrentDate, resumeApp } from './lifecycle';
import { selectDeviceSettings, selectLaunchStatus, selectProfile, selectToday } from './selectors';

jest.useFakeTimers();

const hrvToday = buildSample(CURRENT_DATE, 'hrv_ms', 40);
let services;
let store;

const setReadings = (samples) => (services.healthStore.state.readings = toReadings(samples, 'UTC'));
const readSamples = async () => (await readStoredRecords(services)).samples;
const getSyncResult = () => store.getState().runtime.syncResult;

async function syncSamples(samples) {
  setReadings(samples);
  await store.dispatch(syncHealth());
}

beforeEach(async () => {
  services = await createSeededServices({}, { isHealthSyncEnabled: true });
  store = await launchStore(services);
});

describe('syncHealth', () => {
  it('stores the last 30 days only', async () => {
    await syncSamples(
      [-30, -29, 0].map((offset) => buildSample(addDays(CURRENT_DATE, offset), 'hrv_ms', 50)),
    );
    expect((await readSamples()).map((sample) => sample.date)).toEqual([
      '2026-12-13',
      CURRENT_DATE,
    ]);
  });

  it('replaces the sample of a date on a second sync', async () => {
    await syncSamples([hrvToday]);
    await syncSamples([{ ...hrvToday, value: 44 }]);
    expect(await readSamples()).toMatchObject([{ value: 44 }]);
  });

  it('turns Quiet Mode on with a low sample', async () => {
    await syncSamples([...buildHrvBaseline(CURRENT_DATE), hrvToday]);
    expect(selectToday(store.getState()).isQuietMode).toBe(true);
  });

  it('times out a read after 5 seconds', async () => {
    services.healthStore.state.readFailures = { sleep: 'timeout' };
    const sync = syncSamples([hrvToday]);
    await jest.advanceTimersByTimeAsync(4_999);
    expect(await readSamples()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    await sync;
    expect(getSyncResult()).toEqual({ dayCount: 1, failedKinds: ['sleep'], isSaved: true });
  });

  it('stores the other kinds when one rejects', async () => {
    services.healthStore.state.readFailures = { hrv: 'reject' };
    await syncSamples([hrvToday, buildSample(CURRENT_DATE, 'sleep_total_min', 420)]);
    expect(await readSamples()).toMatchObject([{ kind: 'sleep_total_min' }]);
  });

  it.each([
    ['empty', {}],
    ['rejected', { hrv: 'reject' }],
  ])('removes nothing after a read that is %s', async (_name, readFailures) => {
    await syncSamples([hrvToday]);
    services.healthStore.state.readFailures = readFailures;
    await syncSamples([]);
    expect(await readSamples()).toMatchObject([{ value: 40 }]);
  });

  it('keeps lastSyncAt when every kind fails', async () => {
    const { lastSyncAt } = selectDeviceSettings(store.getState());
    services.clock.timeMs += 60_000;
    services.healthStore.state.readFailures = {
      hrv: 'reject',
      sleep: 'reject',
      temperature: 'reject',
    };
    await syncSamples([]);
    expect(selectDeviceSettings(store.getState()).lastSyncAt).toBe(lastSyncAt);
  });

  it('reports a failed write and resolves', async () => {
    rejectCalls(services.storage, 'setItem', 'samples/2027-01');
    await syncSamples([hrvToday]);
    expect(getSyncResult().isSaved).toBe(false);
  });

  it("stores today's sample when the previous month is unreadable", async () => {
    services.storage.values.set('samples/2026-12', '{');
    await syncSamples([buildSample('2026-12-30', 'hrv_ms', 50), hrvToday]);
    expect(await readSamples()).toMatchObject([{ date: CURRENT_DATE }]);
  });

  it('never prompts on launch, on foreground or on request', async () => {
    const requestAccess = jest.spyOn(services.healthStore, 'requestAccess');
    for (const thunk of [launchApp(), resumeApp(), syncHealth()]) await store.dispatch(thunk);
    expect(requestAccess).not.toHaveBeenCalled();
  });

  it('does not delay the launch', async () => {
    services.healthStore.state.readFailures = { hrv: 'timeout' };
    const newStore = createAppStore(services);
    await newStore.dispatch(launchApp());
    expect(selectLaunchStatus(newStore.getState())).toBe('ready');
  });

  it('reads nothing while sync is off', async () => {
    await store.dispatch(disableHealthSync());
    const readSamplesSpy = jest.spyOn(services.healthStore, 'readSamples');
    await store.dispatch(resumeApp());
    expect(readSamplesSpy).not.toHaveBeenCalled();
  });

  describe.each([
    ['sync is turned off', disableHealthSync],
    ['all data is deleted', deleteAllData],
  ])('when %s during the read', (_name, createThunk) => {
    beforeEach(async () => {
      const resumeRead = suspendNextCall(services.healthStore, 'readSamples');
      const sync = syncSamples([hrvToday]);
      await store.dispatch(createThunk());
      resumeRead();
      await sync;
    });

    it('stores no sample', async () => {
      expect(await readSamples()).toEqual([]);
    });

    it('reports no result', () => {
      expect(getSyncResult()).toBeNull();
    });
  });

  it('keeps the samples of a later sync when an earlier one finishes last', async () => {
    const resumeRead = suspendNextCall(services.healthStore, 'readSamples');
    const earlierSync = syncSamples([{ ...hrvToday, value: 60 }]);
    await syncSamples([hrvToday]);
    resumeRead();
    await earlierSync;
    expect(await readSamples()).toMatchObject([{ value: 40 }]);
  });
});

describe('temperature calibration', () => {
  const buildTemperatures = (offsets, value = 36) =>
    offsets.map((offset) => buildSample(addDays(CURRENT_DATE, offset), 'temp_c', value));
  const getProfile = () => selectProfile(store.getState());

  async function advanceDays(dayCount) {
    services.clock.timeMs += dayCount * 86_400_000;
    await store.dispatch(refreshCurrentDate());
  }

  it('starts on the first sample and counts no day of a gap', async () => {
    await syncSamples(buildTemperatures([-20, -19, -10, -9, -1, 0]));
    expect(getProfile()).toMatchObject({
      calibrationState: 'calibrating',
      calibrationStart: '2026-12-22',
    });
  });

  it('completes across a gap that is longer than the synced range', async () => {
    await syncSamples(buildTemperatures([-5, -4, -3, -2, -1, 0], 35));
    await advanceDays(60);
    await syncSamples(buildTemperatures([60], 42));
    expect(getProfile()).toMatchObject({
      calibrationState: 'calibrated',
      temperatureBaseline: { mean: 36 },
    });
  });

  it('uses only the samples since a recalibration', async () => {
    const earlierSamples = buildTemperatures([-7, -6, -5, -4, -3, -2, -1], 35);
    await syncSamples(earlierSamples);
    await store.dispatch(recalibrateTemperature());
    await advanceDays(6);
    await syncSamples([...earlierSamples, ...buildTemperatures([0, 1, 2, 3, 4, 5, 6], 37)]);
    expect(getProfile().temperatureBaseline.mean).toBe(37);
  });

  it('restarts when the samples come from another health store', async () => {
    await syncSamples(buildTemperatures([-7, -6, -5, -4, -3, -2, -1]));
    services.healthStore.state.name = 'health_connect';
    await syncSamples(buildTemperatures([0], 0.2));
    expect(getProfile()).toMatchObject({
      calibrationState: 'calibrating',
      calibrationStart: CURRENT_DATE,
      temperatureBaseline: null,
    });
  });
});

describe('the sync setting', () => {
  beforeEach(() => store.dispatch(disableHealthSync()));

  it('unregisters the background task when it is turned off', () => {
    expect(services.backgroundRefresh.isEnabled).toBe(false);
  });

  it.each(['denied', 'unavailable'])('stays off when access is %s', async (accessResult) => {
    services.healthStore.state.accessResult = accessResult;
    await store.dispatch(enableHealthSync());
    expect(selectDeviceSettings(store.getState()).isHealthSyncEnabled).toBe(false);
  });

  it('waits for the access prompt without a timeout', async () => {
    const answerPrompt = suspendNextCall(services.healthStore, 'requestAccess');
    const enabling = store.dispatch(enableHealthSync());
    await jest.advanceTimersByTimeAsync(60_000);
    answerPrompt();
    await enabling;
    expect(selectDeviceSettings(store.getState()).isHealthSyncEnabled).toBe(true);
  });

  it('syncs when it is turned on', async () => {
    setReadings([hrvToday]);
    await store.dispatch(enableHealthSync());
    await flushPromises();
    expect(await readSamples()).toHaveLength(1);
  });
});
