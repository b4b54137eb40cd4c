import { getCalendars } from 'expo-localization';

import { systemClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

describe('systemClock.getTimeZone', () => {
  it('returns the name of the device time zone', () => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
    expect(systemClock.getTimeZone()).toBe('Pacific/Auckland');
  });

  it.each([null, 'Unknown/Zone'])('returns system when the device reports %s', (timeZone) => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
    expect(systemClock.getTimeZone()).toBe('system');
  });
});
