const HRV_TYPE = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const OBSERVED_TYPES = [
  HRV_TYPE,
  'HKQuantityTypeIdentifierAppleSleepingWristTemperature',
  'HKCategoryTypeIdentifierSleepAnalysis',
];

/** The library's BackgroundDeliveryManager.swift holds one callback per type. */
const mockCallbacks = new Map();

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailable: jest.fn(() => true),
  configureBackgroundTypes: jest.fn(async () => mockCallbacks.clear()),
  clearBackgroundTypes: jest.fn(async () => mockCallbacks.clear()),
  disableAllBackgroundDelivery: jest.fn(),
  subscribeToChanges: (type, callback) => {
    mockCallbacks.set(type, callback);
    return { remove: () => mockCallbacks.delete(type) };
  },
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

let HealthKit;
let BackgroundTask;
let defineBackgroundRefresh;
let nativeBackgroundRefresh;
let handler;

async function emitChanges(types, errorMessage) {
  for (const typeIdentifier of types) {
    mockCallbacks.get(typeIdentifier)?.({ typeIdentifier, errorMessage });
  }
  await new Promise(setImmediate);
}

// The adapter keeps per-process state, so each test loads it again.
beforeEach(() => {
  jest.resetModules();
  mockCallbacks.clear();
  HealthKit = require('@kingstinct/react-native-healthkit');
  BackgroundTask = require('expo-background-task');
  ({
    defineBackgroundRefresh,
    nativeBackgroundRefresh,
  } = require('@/services/background-refresh-native'));
  handler = jest.fn().mockResolvedValue(undefined);
});

afterEach(() => jest.restoreAllMocks());

test('routes the periodic task to the handler', async () => {
  defineBackgroundRefresh(handler);

  const [, executor] = require('expo-task-manager').defineTask.mock.lastCall;
  await executor();

  expect(handler).toHaveBeenCalledTimes(1);
});

test.each(OBSERVED_TYPES)('routes a change of %s to the handler after launch', async (type) => {
  defineBackgroundRefresh(handler);

  await emitChanges([type]);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('coalesces the changes that arrive during a run into one more run', async () => {
  defineBackgroundRefresh(handler);

  await emitChanges([...OBSERVED_TYPES, ...OBSERVED_TYPES]);

  expect(handler).toHaveBeenCalledTimes(2);
});

test('ignores an observer error', async () => {
  defineBackgroundRefresh(handler);

  await emitChanges([HRV_TYPE], 'Authorization not determined');

  expect(handler).not.toHaveBeenCalled();
});

test('runs the handler again after it rejects', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  handler.mockRejectedValueOnce(new Error('Storage failure'));
  defineBackgroundRefresh(handler);

  await emitChanges([HRV_TYPE]);
  await emitChanges([HRV_TYPE]);

  expect(handler).toHaveBeenCalledTimes(2);
});

test('enables the periodic task and hourly delivery', async () => {
  await nativeBackgroundRefresh.setEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled();
  expect(HealthKit.configureBackgroundTypes).toHaveBeenCalledWith(OBSERVED_TYPES, 2);
});

test('configures delivery once for repeated calls', async () => {
  await Promise.all([
    nativeBackgroundRefresh.setEnabled(true),
    nativeBackgroundRefresh.setEnabled(true),
  ]);

  expect(HealthKit.configureBackgroundTypes).toHaveBeenCalledTimes(1);
});

test('subscribes again after the configuration discards the callbacks', async () => {
  defineBackgroundRefresh(handler);
  await nativeBackgroundRefresh.setEnabled(true);

  await emitChanges([HRV_TYPE]);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('disables the periodic task and delivery', async () => {
  defineBackgroundRefresh(handler);

  await nativeBackgroundRefresh.setEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  expect(HealthKit.clearBackgroundTypes).toHaveBeenCalled();
  expect(HealthKit.disableAllBackgroundDelivery).toHaveBeenCalled();
});

test('does not use HealthKit on a device without it', async () => {
  HealthKit.isHealthDataAvailable.mockReturnValue(false);
  defineBackgroundRefresh(handler);

  await nativeBackgroundRefresh.setEnabled(true);

  expect(mockCallbacks.size).toBe(0);
  expect(HealthKit.configureBackgroundTypes).not.toHaveBeenCalled();
});
