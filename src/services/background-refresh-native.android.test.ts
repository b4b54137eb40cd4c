import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import {
  defineBackgroundRefresh,
  nativeBackgroundRefresh,
} from './background-refresh-native.android';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runTask() {
  const [, executor] = defineTask.mock.lastCall;
  return executor();
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test('reports success after the handler resolves', async () => {
  const handler = jest.fn().mockResolvedValue(undefined);
  defineBackgroundRefresh(handler);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('reports failure when the handler rejects', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  defineBackgroundRefresh(() => Promise.reject(new Error('Storage failure')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('registers the defined task with an interval of 60 minutes', async () => {
  defineBackgroundRefresh(jest.fn());

  await nativeBackgroundRefresh.setEnabled(true);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

test('applies concurrent updates in call order', async () => {
  let isRegistered = false;
  registerTaskAsync.mockImplementation(async () => {
    await new Promise(setImmediate);
    isRegistered = true;
  });
  unregisterTaskAsync.mockImplementation(async () => {
    isRegistered = false;
  });

  await Promise.all([
    nativeBackgroundRefresh.setEnabled(true),
    nativeBackgroundRefresh.setEnabled(false),
  ]);

  expect(isRegistered).toBe(false);
});
