import pTimeout from 'p-timeout';

import { toEpochMs, addDays, type IsoDate } from '@/domain/dates';
import type { AppServices } from '@/services/app-services';

const HEALTH_TIMEOUT_MS = 5_000;
/** How far back period starts are exchanged with the health store. */
export const PERIOD_HISTORY_DAYS = 730;

export function applyHealthTimeout<T>(call: Promise<T>): Promise<T> {
  return pTimeout(call, { milliseconds: HEALTH_TIMEOUT_MS });
}

/** Resolves to null when the read rejects or times out. */
export async function tryHealthRead<T>(
  { logError }: AppServices,
  read: () => Promise<T>,
): Promise<T | null> {
  try {
    return await applyHealthTimeout(read());
  } catch (error) {
    logError(error);
    return null;
  }
}

export function readOtherAppStarts(
  services: AppServices,
  currentDate: IsoDate,
): Promise<IsoDate[] | null> {
  const { clock, healthStore } = services;
  const toMidnight = (dayOffset: number): number =>
    toEpochMs(addDays(currentDate, dayOffset), '00:00', clock.getTimeZone());
  return tryHealthRead(services, () =>
    healthStore.readPeriodStarts(toMidnight(-PERIOD_HISTORY_DAYS), toMidnight(1)),
  );
}
