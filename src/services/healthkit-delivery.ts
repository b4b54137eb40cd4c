import {
  clearBackgroundTypes,
  configureBackgroundTypes,
  disableAllBackgroundDelivery,
  isHealthDataAvailable,
  type OnChangeCallbackArgs,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import pLimit from 'p-limit';

import { READING_TYPES } from './healthkit-readings';

const OBSERVED_TYPES = Object.values(READING_TYPES);

const handlerQueue = pLimit(1);
let deliveryHandler: (() => Promise<void>) | undefined;
let subscriptions: ReturnType<typeof subscribeToChanges>[] = [];
/** Undefined until this process has applied a setting. */
let isDeliveryEnabled: boolean | undefined;

function handleChange({ errorMessage }: OnChangeCallbackArgs): void {
  // One watch sync changes several types at once, and one pending run reads all of them.
  if (errorMessage || !deliveryHandler || handlerQueue.pendingCount > 0) {
    return;
  }
  handlerQueue(deliveryHandler).catch((error: unknown) => {
    console.error('HealthKit background delivery handler failed', error);
  });
}

function replaceSubscriptions(types: typeof OBSERVED_TYPES): void {
  for (const subscription of subscriptions) {
    subscription.remove();
  }
  subscriptions = types.map((type) => subscribeToChanges(type, handleChange));
}

/** Subscribing also delivers the events that launched the app before JavaScript had started. */
export function defineHealthKitDelivery(handler: () => Promise<void>): void {
  deliveryHandler = handler;
  if (isHealthDataAvailable()) {
    replaceSubscriptions(OBSERVED_TYPES);
  }
}

export async function setHealthKitDeliveryEnabled(isEnabled: boolean): Promise<void> {
  // A new observer fires immediately, so repeating the configuration would start another sync.
  if (isEnabled === isDeliveryEnabled || !isHealthDataAvailable()) {
    return;
  }
  if (isEnabled) {
    await configureBackgroundTypes(OBSERVED_TYPES, UpdateFrequency.hourly);
    // configureBackgroundTypes discards the callbacks of existing subscriptions.
    replaceSubscriptions(OBSERVED_TYPES);
    isDeliveryEnabled = true;
  } else {
    replaceSubscriptions([]);
    await clearBackgroundTypes();
    isDeliveryEnabled = false;
    // clearBackgroundTypes stops the observers, but iOS would still launch the app for new samples.
    await disableAllBackgroundDelivery();
  }
}
