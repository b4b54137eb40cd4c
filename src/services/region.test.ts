import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceRegion } from './region';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function readRegion(locale, calendar) {
  getLocales.mockReturnValue([{ regionCode: null, temperatureUnit: null, ...locale }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null, ...calendar }]);
  return getDeviceRegion();
}

it.each([
  [1, 7],
  [2, 1],
  [7, 6],
  [null, 1],
])('maps firstWeekday %s to ISO weekday %s', (firstWeekday, expectedWeekday) => {
  expect(readRegion({}, { firstWeekday }).firstWeekday).toBe(expectedWeekday);
});

it.each([
  ['DE', 'en-DE'],
  ['419', 'en-419'],
  ['EEA', 'en'],
  [null, 'en'],
])('maps regionCode %s to locale %s', (regionCode, expectedLocale) => {
  expect(readRegion({ regionCode }, {}).locale).toBe(expectedLocale);
});
