import { getCalendars, getLocales } from 'expo-localization';

import type { TemperatureUnit } from '@/domain/biometrics';

export interface RegionSettings {
  locale: string;
  /** The ISO weekday on which a week starts: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  temperatureUnit: TemperatureUnit;
}

// Some Android builds report a market name, such as EEA, which Intl rejects in a locale.
const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

export function getDeviceRegion(): RegionSettings {
  const [{ regionCode, temperatureUnit }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    // The app's text is English, so month names are English and the region sets the date order.
    locale: REGION_SUBTAG_PATTERN.test(regionCode ?? '') ? `en-${regionCode}` : 'en',
    // expo-localization numbers weekdays from Sunday = 1.
    firstWeekday: (firstWeekday ?? 2) - 1 || 7,
    uses24HourClock: uses24hourClock ?? true,
    temperatureUnit: temperatureUnit ?? 'celsius',
  };
}
