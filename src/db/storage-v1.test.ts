import dump from '@test/fixtures/storage-v1.json';
import { createInMemoryStorage } from '@test/in-memory-storage';
import { createTestServices } from '@test/test-services';
import { launchStore, readStoredRecords } from '@test/test-store';

// The fixture is what version 1 stored. Every later version must open it, so it is never edited.
const MORNING = '2026-12-05T09:00:00.000Z';
const EVENING = '2026-12-05T20:00:00.000Z';
const SESSION_START = '2026-12-06T03:10:00.000Z';

const buildExpectedSample = (date, kind, value, sourceId, store = 'healthkit') => ({
  id: `${date}:${kind}`,
  date,
  kind,
  value,
  sourceId,
  store,
});

const expectedRecords = {
  profile: {
    id: 'profile',
    typicalCycleLen: 30,
    typicalPeriodLen: 6,
    irregular: true,
    healthAuthorized: true,
    disclaimerAcceptedAt: '2026-10-01T07:30:00.000Z',
    notifyTime: '21:15',
    calibrationStart: '2026-11-01',
    calibrationState: 'calibrated',
    temperatureBaseline: {
      kind: 'temp',
      store: 'healthkit',
      mean: 35.42,
      sd: 0.11,
      windowDays: 7,
      computedAt: '2026-11-07T08:00:00.000Z',
    },
  },
  history: {
    cycles: [
      {
        id: '2026-09-02',
        startDate: '2026-09-02',
        periodEndDate: null,
        isExcluded: true,
        isLengthConfirmed: false,
        origin: 'imported',
      },
      {
        id: '2026-12-05',
        startDate: '2026-12-05',
        periodEndDate: '2026-12-09',
        isExcluded: false,
        isLengthConfirmed: true,
        origin: 'logged',
      },
    ],
    expectedStartDate: '2027-01-04',
    pauseIntervals: [{ startDate: '2026-10-10', endDate: '2026-12-05' }],
  },
  dayLogs: [
    {
      id: '2026-12-05',
      date: '2026-12-05',
      flow: 'heavy',
      symptoms: ['Cramps', 'Sore hips'],
      mood: 2,
      energy: 3,
      sleepFelt: 4,
      notes: 'Said "no" twice\n🌊',
      anomaly: true,
      source: 'watch',
      updatedAt: EVENING,
      fieldUpdatedAt: {
        flow: MORNING,
        symptoms: MORNING,
        mood: MORNING,
        energy: MORNING,
        sleepFelt: MORNING,
        notes: MORNING,
        anomaly: EVENING,
      },
    },
    {
      id: '2026-12-06',
      date: '2026-12-06',
      flow: 'none',
      symptoms: [],
      mood: null,
      energy: null,
      sleepFelt: null,
      notes: '',
      anomaly: false,
      source: 'phone',
      updatedAt: '2026-12-06T09:00:00.000Z',
      fieldUpdatedAt: { notes: '2026-12-06T09:00:00.000Z' },
    },
  ],
  samples: [
    buildExpectedSample('2026-12-05', 'hrv_ms', 47.25, 'reading-1'),
    buildExpectedSample('2026-12-05', 'sleep_deep_min', 62, 'reading-2'),
    buildExpectedSample('2026-12-05', 'sleep_rem_min', 95, 'reading-2'),
    buildExpectedSample('2026-12-05', 'sleep_total_min', 431, 'reading-2'),
    buildExpectedSample('2026-12-06', 'temp_c', -0.2, 'reading-3', 'health_connect'),
  ],
  actionLogs: [
    {
      id: '2026-12-05:movement-001',
      date: '2026-12-05',
      templateId: 'movement-001',
      status: 'dismissed',
    },
    { id: '2026-12-05:work-001', date: '2026-12-05', templateId: 'work-001', status: 'done' },
  ],
  sessions: [
    { id: SESSION_START, date: '2026-12-05', startedAt: SESSION_START, cycles: 4, completed: true },
  ],
};

let services;
let store;

beforeEach(async () => {
  services = createTestServices(createInMemoryStorage(new Map(Object.entries(dump))));
  store = await launchStore(services);
});

it('opens without an unreadable key', () => {
  expect(store.getState().records).toMatchObject({ status: 'ready', unreadableKeys: [] });
});

it('reads every record', async () => {
  expect(await readStoredRecords(services)).toEqual(expectedRecords);
});

it('reads the device settings', () => {
  expect(store.getState().records.device).toEqual({
    isReminderEnabled: true,
    isAppLockEnabled: true,
    isHealthSyncEnabled: true,
    isHistoryOfferAnswered: true,
    exportedPeriodStarts: ['2026-12-05'],
    lastSyncAt: '2027-01-11T09:41:00.000Z',
    lastBackupAt: '2026-12-31T18:00:00.000Z',
  });
});

it('finishes a version 1 restore that was interrupted after its commit', async () => {
  const stagedEntries = Object.entries(dump)
    .filter(([key]) => !/^(device|summary|quarantine)/.test(key))
    .map(([key, value]) => [`staged/${key}`, value]);
  services = createTestServices(
    createInMemoryStorage(new Map([['journal', 'applyStaged'], ...stagedEntries])),
  );
  await launchStore(services);
  expect(await readStoredRecords(services)).toEqual(expectedRecords);
});
