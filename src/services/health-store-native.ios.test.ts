import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import { nativeHealthStore } from '@/services/health-store-native';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }));

const HRV_TYPE = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const TEMPERATURE_TYPE = 'HKQuantityTypeIdentifierAppleSleepingWristTemperature';
const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const FLOW_TYPE = 'HKCategoryTypeIdentifierMenstrualFlow';
const WATCH_BUNDLE_ID = 'com.apple.health.81A3D5F0-6C1B-4E0A-9B57-2F7D41C9E310';

const FROM_MS = Date.parse('2026-12-12T00:00:00Z');
const TO_MS = Date.parse('2027-01-12T00:00:00Z');
const START_MS = Date.parse('2027-01-10T11:00:00Z');
const END_MS = Date.parse('2027-01-10T18:00:00Z');
const QUERY_OPTIONS = {
  limit: 0,
  ascending: true,
  filter: { date: { startDate: new Date(FROM_MS), endDate: new Date(TO_MS) } },
};

/** The fields that the library's Serializers.swift sets on every sample. */
function buildSample(fields) {
  return {
    uuid: 'sample-uuid',
    startDate: new Date(START_MS),
    endDate: new Date(END_MS),
    hasUndeterminedDuration: false,
    metadata: {},
    device: undefined,
    sourceRevision: {
      source: { name: 'Apple Watch', bundleIdentifier: WATCH_BUNDLE_ID },
      version: '11.2',
      operatingSystemVersion: '11.2.0',
      productType: 'Watch7,1',
    },
    ...fields,
  };
}

function buildFlowSample(timestamp, metadata) {
  const time = new Date(timestamp);
  return buildSample({
    categoryType: FLOW_TYPE,
    value: 3,
    startDate: time,
    endDate: time,
    metadata,
  });
}

function listSavedMetadata() {
  return HealthKit.saveCategorySample.mock.calls.map((args) => args[4]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-10T19:00:00Z') });
  HealthKit.isHealthDataAvailable.mockReturnValue(true);
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  HealthKit.authorizationStatusFor.mockReturnValue(2);
  HealthKit.requestAuthorization.mockResolvedValue(true);
  HealthKit.queryCategorySamples.mockResolvedValue([]);
  HealthKit.saveCategorySample.mockResolvedValue(buildSample({}));
});

afterEach(() => jest.useRealTimers());

describe('requestAccess', () => {
  test('requests read access to every kind and write access to menstrual flow', async () => {
    const kinds = ['hrv', 'temperature', 'sleep', 'menstrualFlow'];

    expect(await nativeHealthStore.requestAccess(kinds)).toBe('granted');
    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: [HRV_TYPE, TEMPERATURE_TYPE, SLEEP_TYPE, FLOW_TYPE],
      toShare: [FLOW_TYPE],
    });
  });

  test('returns unavailable on a device without HealthKit', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await nativeHealthStore.requestAccess(['hrv'])).toBe('unavailable');
  });
});

describe('readSamples', () => {
  test('reads HRV in milliseconds, without a limit', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([
      buildSample({ quantityType: HRV_TYPE, quantity: 48.5, unit: 'ms' }),
    ]);

    expect(await nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'sample-uuid', startMs: START_MS, endMs: END_MS, valueMs: 48.5 },
    ]);
    expect(HealthKit.queryQuantitySamples).toHaveBeenCalledWith(HRV_TYPE, {
      ...QUERY_OPTIONS,
      unit: 'ms',
    });
  });

  test('reads wrist temperature in Celsius', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([
      buildSample({ quantityType: TEMPERATURE_TYPE, quantity: 35.6, unit: 'degC' }),
    ]);

    expect(await nativeHealthStore.readSamples('temperature', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'sample-uuid', startMs: START_MS, endMs: END_MS, valueCelsius: 35.6 },
    ]);
    expect(HealthKit.queryQuantitySamples).toHaveBeenCalledWith(TEMPERATURE_TYPE, {
      ...QUERY_OPTIONS,
      unit: 'degC',
    });
  });

  test.each([
    [0, 'awake'],
    [1, 'asleep'],
    [2, 'awake'],
    [3, 'light'],
    [4, 'deep'],
    [5, 'rem'],
  ])('maps sleep value %i to %s', async (value, stage) => {
    HealthKit.queryCategorySamples.mockResolvedValue([
      buildSample({ categoryType: SLEEP_TYPE, value }),
    ]);

    expect(await nativeHealthStore.readSamples('sleep', FROM_MS, TO_MS)).toEqual([
      { sourceId: 'sample-uuid', startMs: START_MS, endMs: END_MS, origin: WATCH_BUNDLE_ID, stage },
    ]);
  });

  test('drops an unknown sleep value', async () => {
    HealthKit.queryCategorySamples.mockResolvedValue([buildSample({ value: 9 })]);

    expect(await nativeHealthStore.readSamples('sleep', FROM_MS, TO_MS)).toEqual([]);
  });

  test('neither queries nor prompts before access was requested', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(1);

    expect(await nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS)).toEqual([]);
    expect(HealthKit.queryQuantitySamples).not.toHaveBeenCalled();
    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
  });

  test('rejects while the device is locked', async () => {
    HealthKit.queryQuantitySamples.mockRejectedValue(new Error('com.apple.healthkit Code=6'));

    await expect(nativeHealthStore.readSamples('hrv', FROM_MS, TO_MS)).rejects.toThrow('Code=6');
  });
});

describe('readPeriodStarts', () => {
  test('returns each local date that has a cycle start once', async () => {
    HealthKit.queryCategorySamples.mockResolvedValue([
      buildFlowSample('2026-12-13T23:00:00Z', { HKMenstrualCycleStart: true }),
      buildFlowSample('2026-12-14T02:00:00Z', { HKMenstrualCycleStart: true }),
      buildFlowSample('2026-12-14T23:00:00Z', { HKMenstrualCycleStart: false }),
    ]);

    expect(await nativeHealthStore.readPeriodStarts(FROM_MS, TO_MS)).toEqual(['2026-12-14']);
  });

  test('omits a record that writePeriodStart saved', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-05');
    HealthKit.queryCategorySamples.mockResolvedValue([
      buildFlowSample('2027-01-04T23:00:00Z', listSavedMetadata()[0]),
    ]);

    expect(await nativeHealthStore.readPeriodStarts(FROM_MS, TO_MS)).toEqual([]);
  });
});

describe('writePeriodStart', () => {
  test('saves a cycle start at local noon', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-05');

    const noon = new Date('2027-01-04T23:00:00Z');
    expect(HealthKit.saveCategorySample).toHaveBeenCalledWith(
      FLOW_TYPE,
      1,
      noon,
      noon,
      expect.objectContaining({ HKMenstrualCycleStart: true }),
    );
  });

  test('saves the current time when noon is in the future', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-11');

    expect(HealthKit.saveCategorySample.mock.calls[0][2]).toEqual(new Date());
  });

  test('reuses the sync identifier with a higher version after a deletion', async () => {
    await nativeHealthStore.writePeriodStart('2027-01-05');
    await nativeHealthStore.deletePeriodStart('2027-01-05');
    jest.advanceTimersByTime(1000);
    await nativeHealthStore.writePeriodStart('2027-01-05');

    const [first, second] = listSavedMetadata();
    expect(second.HKSyncIdentifier).toBe(first.HKSyncIdentifier);
    expect(second.HKSyncVersion).toBeGreaterThan(first.HKSyncVersion);
  });

  test('rejects when HealthKit saves nothing', async () => {
    HealthKit.saveCategorySample.mockResolvedValue(undefined);

    await expect(nativeHealthStore.writePeriodStart('2027-01-05')).rejects.toThrow('did not save');
  });
});

describe('deletePeriodStart', () => {
  test('deletes the samples that have the sync identifier of the date', async () => {
    HealthKit.queryCategorySamples.mockResolvedValue([buildSample({ uuid: 'own-uuid' })]);

    await nativeHealthStore.deletePeriodStart('2027-01-05');

    expect(HealthKit.queryCategorySamples.mock.calls[0][1].filter).toEqual({
      metadata: { withMetadataKey: 'HKSyncIdentifier', value: 'tidemark-period-start:2027-01-05' },
    });
    expect(HealthKit.deleteObjects).toHaveBeenCalledWith(FLOW_TYPE, { uuids: ['own-uuid'] });
  });

  test('deletes nothing when there is no record', async () => {
    await nativeHealthStore.deletePeriodStart('2027-01-05');

    expect(HealthKit.deleteObjects).not.toHaveBeenCalled();
  });
});

test.each(['writePeriodStart', 'deletePeriodStart'])(
  '%s rejects when write access is denied',
  async (method) => {
    HealthKit.authorizationStatusFor.mockReturnValue(1);

    await expect(nativeHealthStore[method]('2027-01-05')).rejects.toThrow('not authorized');
  },
);

test('openSettings opens the Health app', async () => {
  await nativeHealthStore.openSettings();

  expect(openURL).toHaveBeenCalledWith('x-apple-health://');
});
