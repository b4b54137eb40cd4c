import { getCalendars } from 'expo-localization';

export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  /** An IANA zone name, or `system`. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'system',
};
