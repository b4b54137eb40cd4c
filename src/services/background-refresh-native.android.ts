import pLimit from 'p-limit';

import type { BackgroundRefresh } from './background-refresh';
import { definePeriodicSyncTask, setPeriodicSyncTaskEnabled } from './periodic-sync-task';

// Each update reads the current state before changing it, so concurrent updates must not overlap.
const updateQueue = pLimit(1);

export const nativeBackgroundRefresh: BackgroundRefresh = {
  setEnabled: (isEnabled) => updateQueue(() => setPeriodicSyncTaskEnabled(isEnabled)),
};

/** Health Connect has no change notifications, so the periodic task is the only trigger. */
export function defineBackgroundRefresh(handler: () => Promise<void>): void {
  definePeriodicSyncTask(handler);
}
