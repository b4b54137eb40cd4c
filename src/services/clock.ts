import { getCalendars } from 'expo-localization';

import { isSupportedTimeZone } from '@/domain/dates';

export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  /** An IANA zone name, or `system`. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // Hermes keeps the `system` zone from launch, even after travel, so the zone's name is preferred.
  // Its Intl rejects some valid names.
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    return timeZone && isSupportedTimeZone(timeZone) ? timeZone : 'system';
  },
};
