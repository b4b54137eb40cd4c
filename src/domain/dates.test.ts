import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatTime,
  getMonthRange,
  getTrailingRange,
  getWeekday,
  getWeekStart,
  isInRange,
  isValidDate,
  listDates,
  listMonths,
  toEpochMs,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from './dates';

describe('isValidDate', () => {
  it.each(['2027-01-11', '2028-02-29', '1970-01-01'])('accepts %s', (text) => {
    expect(isValidDate(text)).toBe(true);
  });

  it.each([
    '',
    'today',
    '2027-02-29',
    '2027-13-01',
    '2027-1-1',
    '2027-01',
    '2027-01-11T00:00Z',
    '+010000-01',
  ])('rejects "%s"', (text) => {
    expect(isValidDate(text)).toBe(false);
  });
});

describe('day arithmetic', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-11-06', 2, '2027-11-08'],
  ])('adds to %s a count of %i days', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('counts the days that addDays added', () => {
    fc.assert(
      fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
        expect(countDaysBetween('2027-01-11', addDays('2027-01-11', dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('ranges', () => {
  const range = { startDate: '2026-12-31', endDate: '2027-01-02' };

  it('lists both bounds', () => {
    expect(listDates(range)).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  });

  it('lists no date for a reversed range', () => {
    expect(listDates({ startDate: '2027-01-11', endDate: '2027-01-01' })).toEqual([]);
  });

  it.each([
    ['2026-12-30', false],
    ['2026-12-31', true],
    ['2027-01-02', true],
    ['2027-01-03', false],
  ])('reports isInRange for %s as %s', (date, expected) => {
    expect(isInRange(date, range)).toBe(expected);
  });

  it('counts the end date as part of a trailing range', () => {
    expect(getTrailingRange('2027-01-02', 3)).toEqual(range);
  });

  it('lists every month that a range overlaps', () => {
    expect(listMonths(range)).toEqual(['2026-12', '2027-01']);
  });
});

describe('weeks and months', () => {
  it('numbers Sunday as weekday 7', () => {
    expect(getWeekday('2027-01-10')).toBe(7);
  });

  it.each([
    [1, '2027-01-11'],
    [6, '2027-01-09'],
    [7, '2027-01-10'],
  ])('starts the week on weekday %i', (firstWeekday, expected) => {
    expect(getWeekStart('2027-01-11', firstWeekday)).toBe(expected);
  });

  it('subtracts months across a year boundary', () => {
    expect(addMonths('2027-01', -13)).toBe('2025-12');
  });

  it('ends a leap February on day 29', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe.each([
  // Santiago changes its offset at midnight: 2026-09-06 begins at 01:00.
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z', 23],
  ['America/Santiago', '2026-04-04', '2026-04-04T03:00:00.000Z', 25],
  ['Pacific/Auckland', '2026-09-27', '2026-09-26T12:00:00.000Z', 23],
  ['Pacific/Auckland', '2026-04-05', '2026-04-04T11:00:00.000Z', 25],
  ['America/Los_Angeles', '2026-03-08', '2026-03-08T08:00:00.000Z', 23],
  ['America/Los_Angeles', '2026-11-01', '2026-11-01T07:00:00.000Z', 25],
])('in %s on the DST date %s', (timeZone, date, startedAt, hourCount) => {
  const startMs = Date.parse(startedAt);
  const endMs = startMs + hourCount * 3_600_000;

  it('resolves 00:00 to the first instant of the date', () => {
    expect(toTimestamp(toEpochMs(date, '00:00', timeZone))).toBe(startedAt);
  });

  it(`resolves the next midnight ${hourCount} hours later`, () => {
    expect(toEpochMs(addDays(date, 1), '00:00', timeZone)).toBe(endMs);
  });

  it('changes the local date exactly at both midnights', () => {
    const dates = [startMs - 1, startMs, endMs - 1, endMs].map((ms) => toLocalDate(ms, timeZone));
    expect(dates).toEqual([addDays(date, -1), date, date, addDays(date, 1)]);
  });
});

describe('toEpochMs', () => {
  it('moves a skipped time forward by the length of the DST gap', () => {
    const epochMs = toEpochMs('2026-03-08', '02:30', 'America/Los_Angeles');
    expect(toLocalTime(epochMs, 'America/Los_Angeles')).toBe('03:30');
  });
});

describe('formatting', () => {
  it.each([
    ['en-US', 'Jan 11'],
    ['en-GB', '11 Jan'],
  ])('uses the date order of %s', (locale, expected) => {
    expect(formatDate('2027-01-11', 'dayMonth', locale)).toBe(expected);
  });

  it('uses the Gregorian calendar in a locale with another default calendar', () => {
    expect(formatDate('2027-01-11', 'monthYear', 'th-TH')).toContain('2027');
  });

  it.each([
    [true, '20:05'],
    [false, '8:05 PM'],
  ])('formats a time with uses24HourClock %s', (uses24HourClock, expected) => {
    expect(formatTime('20:05', uses24HourClock)).toBe(expected);
  });
});
