import * as Linking from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';

import { nativeHealthStore } from './health-store-native.android';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }));

const ALL_KINDS = ['hrv', 'temperature', 'sleep', 'menstrualFlow'];
const BASE_PERMISSIONS = [
  { accessType: 'read', recordType: 'HeartRateVariabilityRmssd' },
  { accessType: 'read', recordType: 'SleepSession' },
  { accessType: 'read', recordType: 'MenstruationPeriod' },
  { accessType: 'write', recordType: 'MenstruationPeriod' },
];
const TEMPERATURE_PERMISSION = { accessType: 'read', recordType: 'SkinTemperature' };
const ORIGIN = 'com.fitbit.FitbitMobile';
const OWN_RECORD_ID = 'tidemark-period-start:2027-01-05';

const FROM_MS = Date.parse('2027-01-01T00:00:00Z');
const TO_MS = Date.parse('2027-01-12T00:00:00Z');
const INTERVAL = { startTime: '2027-01-10T11:00:00Z', endTime: '2027-01-10T18:00:00Z' };
const INTERVAL_MS = {
  startMs: Date.parse(INTERVAL.startTime),
  endMs: Date.parse(INTERVAL.endTime),
};

/** Metadata as the library's HealthConnectUtils.kt serializes it, with null for absent values. */
function buildRecord(fields, metadata = {}) {
  return {
    ...fields,
    metadata: {
      id: 'record-id',
      clientRecordId: null,
      clientRecordVersion: 0,
      dataOrigin: ORIGIN,
      lastModifiedTime: '2027-01-10T18:05:00.123Z',
      device: null,
      recordingMethod: 2,
      ...metadata,
    },
  };
}

function buildHrvRecord(id) {
  const fields = { time: INTERVAL.startTime, zoneOffset: null, heartRateVariabilityMillis: 41.5 };
  return buildRecord(fields, { id });
}

function buildPeriodRecord(startTime, { startZoneOffset = null, clientRecordId = null } = {}) {
  const fields = { startTime, endTime: INTERVAL.endTime, startZoneOffset, endZoneOffset: null };
  return buildRecord(fields, { clientRecordId });
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function mockRecords(records) {
  HealthConnect.readRecords.mockResolvedValue({ records, pageToken: null });
}

function listInsertedRecords() {
  return HealthConnect.insertRecords.mock.calls.flatMap(([records]) => records);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-10T19:00:00Z') });
  HealthConnect.getSdkStatus.mockResolvedValue(3);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getGrantedPermissions.mockResolvedValue([
    ...BASE_PERMISSIONS,
    TEMPERATURE_PERMISSION,
  ]);
  mockRecords([]);
});

afterEach(() => jest.useRealTimers());

describe('requestAccess', () => {
  test('requests device-dependent permissions separately', async () => {
    await nativeHealthStore.requestAccess(ALL_KINDS);

    expect(HealthConnect.requestPermission.mock.calls).toEqual([
      [BASE_PERMISSIONS],
      [
        [
          TEMPERATURE_PERMISSION,
          { accessType: 'read', recordType: 'BackgroundAccessPermission' },
          { accessType: 'read', recordType: 'ReadHealthDataHistory' },
        ],
      ],
    ]);
  });

  test('returns granted without skin temperature and background access', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue(BASE_PERMISSIONS);

    expect(await nativeHealthStore.requestAccess(ALL_KINDS)).toBe('granted');
  });

  test('returns denied after one prompt when nothing is granted', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([]);

    expect(await nativeHealthStore.requestAccess(ALL_KINDS)).toBe('denied');
    expect(HealthConnect.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('never sends an empty request', async () => {
    await nativeHealthStore.requestAccess(['temperature']);

    expect(HealthConnect.requestPermission).not.toHaveBeenCalledWith([]);
  });

  test.each([1, 2])('returns unavailable for SDK status %i', async (status) => {
    HealthConnect.getSdkStatus.mockResolvedValue(status);

    expect(await nativeHealthStore.requestAccess(ALL_KINDS)).toBe('unavailable');
  });
});

describe('readSamples', () => {
  test('maps an HRV record', async () => {
    mockRecords([buildHrvRecord('hrv-id')]);

    const { startMs } = INTERVAL_MS;
    expect(await nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'hrv-id', startMs, endMs: startMs, valueMs: 41.5 },
    ]);
  });

  test.each([null, ''])('reads pages until the token is %p', async (lastToken) => {
    HealthConnect.readRecords
      .mockResolvedValueOnce({ records: [buildHrvRecord('first')], pageToken: '1799' })
      .mockResolvedValueOnce({ records: [buildHrvRecord('second')], pageToken: lastToken });

    const readings = await nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS);

    expect(readings.map(({ sourceId }) => sourceId)).toEqual(['first', 'second']);
    expect(HealthConnect.readRecords).toHaveBeenLastCalledWith('HeartRateVariabilityRmssd', {
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-01T00:00:00.000Z',
        endTime: '2027-01-12T00:00:00.000Z',
      },
      pageSize: 1000,
      pageToken: '1799',
    });
  });

  test('maps each temperature delta in Celsius and ignores the baseline', async () => {
    mockRecords([
      buildRecord({
        ...INTERVAL,
        baseline: { inCelsius: 33, inFahrenheit: 91.4 },
        measurementLocation: 3,
        deltas: [
          { time: '2027-01-10T12:00:00Z', delta: { inCelsius: -0.5, inFahrenheit: -0.9 } },
          { time: '2027-01-10T13:00:00Z', delta: { inCelsius: 1, inFahrenheit: 1.8 } },
        ],
      }),
    ]);

    expect(await nativeHealthStore.readSamples('temperature', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'record-id:0', ...INTERVAL_MS, valueCelsius: -0.5 },
      { sourceId: 'record-id:1', ...INTERVAL_MS, valueCelsius: 1 },
    ]);
  });

  test.each([
    [0, 'asleep'],
    [1, 'awake'],
    [2, 'asleep'],
    [3, 'awake'],
    [4, 'light'],
    [5, 'deep'],
    [6, 'rem'],
    [7, 'awake'],
  ])('maps sleep stage %i to %s', async (stage, expectedStage) => {
    const stages = [{ ...INTERVAL, stage }];
    mockRecords([buildRecord({ ...INTERVAL, startTime: '2027-01-10T10:00:00Z', stages })]);

    expect(await nativeHealthStore.readSamples('sleep', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'record-id:0', ...INTERVAL_MS, origin: ORIGIN, stage: expectedStage },
    ]);
  });

  test('maps a session without stages to one asleep interval', async () => {
    mockRecords([buildRecord({ ...INTERVAL, title: null, notes: null, stages: [] })]);

    expect(await nativeHealthStore.readSamples('sleep', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'record-id:0', ...INTERVAL_MS, origin: ORIGIN, stage: 'asleep' },
    ]);
  });

  test('initializes the client before reading', async () => {
    await nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS);

    expect(HealthConnect.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      HealthConnect.getGrantedPermissions.mock.invocationCallOrder[0],
    );
  });

  test('neither reads nor prompts for a type without permission', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue(BASE_PERMISSIONS);

    expect(await nativeHealthStore.readSamples('temperature', FROM_MS, TO_MS)).toEqual([]);
    expect(HealthConnect.readRecords).not.toHaveBeenCalled();
    expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
  });

  test('returns no readings when Health Connect is unavailable', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(1);

    expect(await nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS)).toEqual([]);
  });

  test('rejects when a background read is not permitted', async () => {
    HealthConnect.readRecords.mockRejectedValue(createNativeError('PERMISSION_ERROR'));

    await expect(nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS)).rejects.toThrow(
      'PERMISSION_ERROR',
    );
  });
});

describe('readPeriodStarts', () => {
  test('returns unique ascending dates in the device time zone', async () => {
    mockRecords(
      ['2027-01-04T11:00:00Z', '2027-01-04T23:00:00Z', '2026-12-07T11:00:00Z'].map((startTime) =>
        buildPeriodRecord(startTime),
      ),
    );

    expect(await nativeHealthStore.readPeriodStarts(FROM_MS, TO_MS)).toEqual([
      '2026-12-08',
      '2027-01-05',
    ]);
  });

  test('prefers the zone offset of the record', async () => {
    const startZoneOffset = { id: '-08:00', totalSeconds: -28_800 };
    mockRecords([buildPeriodRecord('2027-01-05T04:00:00Z', { startZoneOffset })]);

    expect(await nativeHealthStore.readPeriodStarts(FROM_MS, TO_MS)).toEqual(['2027-01-04']);
  });

  test('omits own records', async () => {
    mockRecords([buildPeriodRecord('2027-01-04T11:00:00Z', { clientRecordId: OWN_RECORD_ID })]);

    expect(await nativeHealthStore.readPeriodStarts(FROM_MS, TO_MS)).toEqual([]);
  });

  test('reads the last 30 days when older history is not permitted', async () => {
    mockRecords([buildPeriodRecord('2027-01-04T11:00:00Z')]);
    HealthConnect.readRecords.mockRejectedValueOnce(createNativeError('PERMISSION_ERROR'));

    expect(await nativeHealthStore.readPeriodStarts(0, TO_MS)).toEqual(['2027-01-05']);
    expect(HealthConnect.readRecords.mock.lastCall[1].timeRangeFilter.startTime).toBe(
      '2026-12-11T19:00:00.000Z',
    );
  });

  test('does not shorten the history after another error', async () => {
    HealthConnect.readRecords.mockRejectedValueOnce(createNativeError('IO_EXCEPTION'));

    await expect(nativeHealthStore.readPeriodStarts(0, TO_MS)).rejects.toThrow('IO_EXCEPTION');
  });
});

describe('writePeriodStart', () => {
  test('inserts a manually entered period that covers the local date', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-05');

    expect(listInsertedRecords()).toEqual([
      {
        recordType: 'MenstruationPeriod',
        startTime: '2027-01-04T11:00:00.000Z',
        endTime: '2027-01-05T10:59:00.000Z',
        metadata: {
          clientRecordId: OWN_RECORD_ID,
          clientRecordVersion: Date.now(),
          recordingMethod: 3,
        },
      },
    ]);
  });

  test('ends a period that starts today at the current time', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-11');

    expect(listInsertedRecords()[0].endTime).toBe(new Date().toISOString());
  });

  test('reuses the client record id with a higher version after a deletion', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-05');
    await nativeHealthStore.deletePeriodStart('2027-01-05');
    jest.advanceTimersByTime(1000);
    await nativeHealthStore.writePeriodStart('2027-01-05');

    const [first, second] = listInsertedRecords().map(({ metadata }) => metadata);
    expect(second.clientRecordId).toBe(first.clientRecordId);
    expect(second.clientRecordVersion).toBeGreaterThan(first.clientRecordVersion);
  });

  test('rejects when Health Connect is unavailable', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(1);

    await expect(nativeHealthStore.writePeriodStart('2027-01-05')).rejects.toThrow('not available');
  });
});

describe('deletePeriodStart', () => {
  test('deletes by client record id', async () => {
    await nativeHealthStore.deletePeriodStart('2027-01-05');

    expect(HealthConnect.deleteRecordsByUuids).toHaveBeenCalledWith(
      'MenstruationPeriod',
      [],
      [OWN_RECORD_ID],
    );
  });

  test('resolves when the deletion fails and the record does not exist', async () => {
    HealthConnect.deleteRecordsByUuids.mockRejectedValue(createNativeError('UNDERLYING_ERROR'));

    await expect(nativeHealthStore.deletePeriodStart('2027-01-05')).resolves.toBeUndefined();
  });

  test('rejects when the deletion fails and the record remains', async () => {
    HealthConnect.deleteRecordsByUuids.mockRejectedValue(createNativeError('PERMISSION_ERROR'));
    mockRecords([buildPeriodRecord('2027-01-04T11:00:00Z', { clientRecordId: OWN_RECORD_ID })]);

    await expect(nativeHealthStore.deletePeriodStart('2027-01-05')).rejects.toThrow(
      'PERMISSION_ERROR',
    );
  });
});

test.each([
  [3, 'Health Connect', HealthConnect.openHealthConnectSettings],
  [2, 'the store page', Linking.openURL],
  [1, 'the app settings', Linking.openSettings],
])('openSettings with SDK status %i opens %s', async (status, _destination, expectedFunction) => {
  HealthConnect.getSdkStatus.mockResolvedValue(status);

  await nativeHealthStore.openSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
