import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'health-sync';
const MINIMUM_INTERVAL_MINUTES = 60;

export function definePeriodicSyncTask(handler: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await handler();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Idempotent: expo-background-task checks the current registration first. */
export function setPeriodicSyncTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
