import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { addDays, toTimestamp } from '@/domain/dates';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/defaults';
import { FLOWS, SAMPLE_KINDS } from '@/domain/models';
import { compareIds } from '@/domain/monthly-records';
import {
  buildDayLog,
  buildHistory,
  buildProfile,
  buildSample,
  buildSnapshot,
  CURRENT_DATE,
} from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import { rejectCalls } from '@test/faults/faulty-storage';
import { createTestServices } from '@test/test-services';
import { createSeededServices, launchStore, readStoredRecords } from '@test/test-store';

import { exportBackup } from './export-data';
import { previewImport, restoreBackup } from './import-data';
import {
  selectDeviceSettings,
  selectHistory,
  selectLaunchStatus,
  selectProfile,
} from './selectors';

async function createBackupText(services) {
  await (await launchStore(services)).dispatch(exportBackup());
  return services.files.sharedFiles[0].text;
}

async function restoreText(services, text) {
  const store = await launchStore(services);
  services.files.pickedFile = buildPickedFile(text);
  const { file } = await store.dispatch(previewImport());
  await store.dispatch(restoreBackup(file.snapshot));
  return store;
}

const createCollection = (records) =>
  fc
    .uniqueArray(records, { selector: (record) => record.id })
    .map((items) => items.sort(compareIds));

const dates = fc.nat(1_500).map((dayCount) => addDays(CURRENT_DATE, -dayCount));
const userTexts = fc.string({ unit: 'binary' });
const dayFields = fc.record(
  {
    flow: fc.constantFrom(...FLOWS),
    symptoms: fc.array(userTexts, { maxLength: 3 }),
    mood: fc.option(fc.integer({ min: 1, max: 5 })),
    notes: userTexts,
    anomaly: fc.boolean(),
  },
  { requiredKeys: [] },
);
const snapshots = fc.record({
  profile: fc
    .record({ typicalCycleLen: fc.integer({ min: 21, max: 45 }), irregular: fc.boolean() })
    .map(buildProfile),
  history: fc
    .tuple(dates, fc.array(fc.integer({ min: 5, max: 120 })))
    .map((values) => buildHistory(...values)),
  dayLogs: createCollection(fc.tuple(dates, dayFields).map((values) => buildDayLog(...values))),
  samples: createCollection(
    fc
      .tuple(
        dates,
        fc.constantFrom(...SAMPLE_KINDS),
        fc.double({ min: 0.1, max: 900, noNaN: true }),
      )
      .map((values) => buildSample(...values)),
  ),
  actionLogs: createCollection(
    fc
      .tuple(dates, fc.constantFrom('done', 'dismissed'))
      .map(([date, status]) => ({ id: `${date}:work-001`, date, templateId: 'work-001', status })),
  ),
  sessions: createCollection(
    dates.map((date) => {
      const startedAt = toTimestamp(Date.parse(date));
      return { id: startedAt, date, startedAt, cycles: 4, completed: true };
    }),
  ),
});

it('replaces any records with exactly those that were backed up', async () => {
  await fc.assert(
    fc.asyncProperty(snapshots, snapshots, async (expectedRecords, replacedRecords) => {
      const text = await createBackupText(await createSeededServices(expectedRecords));
      const services = await createSeededServices(replacedRecords);
      await restoreText(services, text);
      expect(await readStoredRecords(services)).toEqual(expectedRecords);
    }),
    { numRuns: 50 },
  );
});

it('does not restore device state', async () => {
  const source = await createSeededServices(
    { profile: buildProfile({ healthAuthorized: true }) },
    { isAppLockEnabled: true, isHealthSyncEnabled: true, isReminderEnabled: true },
  );
  const store = await restoreText(createTestServices(), await createBackupText(source));
  expect(selectDeviceSettings(store.getState())).toEqual(DEFAULT_DEVICE_SETTINGS);
  expect(selectProfile(store.getState()).healthAuthorized).toBe(false);
});

it("keeps this device's state", async () => {
  const services = await createSeededServices(
    { profile: buildProfile({ healthAuthorized: true }) },
    { isAppLockEnabled: true },
  );
  const store = await restoreText(services, await createBackupText(await createSeededServices()));
  expect(selectDeviceSettings(store.getState()).isAppLockEnabled).toBe(true);
  expect(selectProfile(store.getState()).healthAuthorized).toBe(true);
});

it('keeps the current records when staging fails', async () => {
  const services = await createSeededServices();
  const store = await launchStore(services);
  rejectCalls(services.storage, 'setItem', 'staged/cycles');
  const snapshot = buildSnapshot({ history: buildHistory('2026-12-01') });
  await expect(store.dispatch(restoreBackup(snapshot))).rejects.toThrow('Injected');
  expect(selectHistory(store.getState())).toEqual(buildSnapshot().history);
});

it('replaces an unreadable profile', async () => {
  const services = await createSeededServices();
  const text = await createBackupText(services);
  services.storage.values.set('profile', '{');
  const store = await restoreText(services, text);
  expect(selectLaunchStatus(store.getState())).toBe('ready');
});

it('restores the version 1 backup on a fresh install', async () => {
  const services = createTestServices();
  const store = await restoreText(services, readFileSync('test/fixtures/backup-v1.json', 'utf8'));

  expect(selectLaunchStatus(store.getState())).toBe('ready');
  expect(await readStoredRecords(services)).toMatchObject({
    profile: { typicalCycleLen: 30, notifyTime: '21:15', temperatureBaseline: { mean: 35.42 } },
    history: {
      cycles: [{ startDate: '2026-09-02' }, { startDate: '2026-12-05' }],
      expectedStartDate: '2027-01-04',
    },
    dayLogs: [{ notes: 'Said "no" twice\n🌊' }, { date: '2026-12-06' }],
    samples: [47.25, 62, 95, 431, -0.2].map((value) => ({ value })),
    actionLogs: [{ status: 'dismissed' }, { status: 'done' }],
    sessions: [{ date: '2026-12-05', cycles: 4 }],
  });
});
