import pLimit from 'p-limit';

import type { BackgroundRefresh } from './background-refresh';
import { defineHealthKitDelivery, setHealthKitDeliveryEnabled } from './healthkit-delivery';
import { definePeriodicSyncTask, setPeriodicSyncTaskEnabled } from './periodic-sync-task';

// Each update reads the current state before changing it, so concurrent updates must not overlap.
const updateQueue = pLimit(1);

export const nativeBackgroundRefresh: BackgroundRefresh = {
  setEnabled: (isEnabled) =>
    updateQueue(async () => {
      await Promise.all([
        setPeriodicSyncTaskEnabled(isEnabled),
        setHealthKitDeliveryEnabled(isEnabled),
      ]);
    }),
};

export function defineBackgroundRefresh(handler: () => Promise<void>): void {
  definePeriodicSyncTask(handler);
  defineHealthKitDelivery(handler);
}
