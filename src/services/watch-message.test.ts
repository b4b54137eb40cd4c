import anomaly from '@test/fixtures/watch/anomaly.json';
import checkIn from '@test/fixtures/watch/check-in.json';

import { parseWatchMessage } from './watch-message';

const parseCheckIn = (overrides) => parseWatchMessage(JSON.stringify({ ...checkIn, ...overrides }));

describe('parseWatchMessage', () => {
  it('converts a check-in to an edit of its three answers', () => {
    expect(parseCheckIn({})).toStrictEqual({
      date: '2027-01-11',
      source: 'watch',
      updatedAt: '2027-01-11T08:00:00.000Z',
      fields: { energy: 4, mood: 3, sleepFelt: 5 },
    });
  });

  it('converts an anomaly mark to an edit of only that field', () => {
    expect(parseWatchMessage(JSON.stringify(anomaly)).fields).toStrictEqual({ anomaly: true });
  });

  it('treats an absent field as not answered', () => {
    expect(parseCheckIn({ mood: undefined }).fields).toStrictEqual({ energy: 4, sleepFelt: 5 });
  });

  it('ignores a field that is not in the message format', () => {
    expect(parseCheckIn({ notes: 'Text' }).fields).not.toHaveProperty('notes');
  });

  it.each(['2027-01-11T08:00:00Z', '2027-01-11T09:00:00+01:00', '2027-01-11T08:00:00.000400Z'])(
    'normalizes updatedAt %s to UTC with milliseconds',
    (updatedAt) => {
      expect(parseCheckIn({ updatedAt }).updatedAt).toBe('2027-01-11T08:00:00.000Z');
    },
  );

  it.each(['2027-01-10T19:00:00.000Z', '2027-01-12T06:00:00.000Z'])(
    'keeps the local date when updatedAt is %s',
    (updatedAt) => {
      expect(parseCheckIn({ updatedAt }).date).toBe('2027-01-11');
    },
  );

  it('returns null for a message that answers nothing', () => {
    expect(parseCheckIn({ energy: null, mood: null, sleepFelt: null })).toBeNull();
  });

  it.each(['', '{', 'null', '[]', '4'])('returns null for the text %j', (json) => {
    expect(parseWatchMessage(json)).toBeNull();
  });

  it.each([
    { energy: 0 },
    { mood: 6 },
    { sleepFelt: 2.5 },
    { energy: '4' },
    { anomaly: 'yes' },
    { date: undefined },
    { date: '2027-02-30', updatedAt: '2027-03-01T08:00:00.000Z' },
    { updatedAt: undefined },
    { updatedAt: 'yesterday' },
    { updatedAt: '2027-01-11T08:00:00' },
  ])('returns null for the invalid field %p', (overrides) => {
    expect(parseCheckIn(overrides)).toBeNull();
  });

  it.each(['1970-01-01', '2001-01-01', '2570-01-11'])(
    'returns null for the implausible date %s',
    (date) => {
      expect(parseCheckIn({ date, updatedAt: `${date}T08:00:00.000Z` })).toBeNull();
    },
  );

  it.each(['2027-01-09', '2027-01-13'])(
    'returns null when date %s is two days from updatedAt',
    (date) => {
      expect(parseCheckIn({ date })).toBeNull();
    },
  );
});
