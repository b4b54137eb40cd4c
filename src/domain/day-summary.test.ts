import {
  buildDayLog,
  buildHistory,
  buildHrvBaseline,
  buildProfile,
  buildSample,
  buildTrackerData,
  CURRENT_DATE,
} from '@test/builders';

import { startPause } from './cycle-edits';
import { addDays } from './dates';
import { describeDay, describeDays } from './day-summary';

/** A baseline of mean 50 and SD 8, and a sample of `value` on `date`. */
const buildHrvSamples = (value, date = CURRENT_DATE) => [
  ...buildHrvBaseline(date),
  buildSample(date, 'hrv_ms', value),
];
const getScore = (records, date = CURRENT_DATE) =>
  describeDay(buildTrackerData(records), date).score;

describe('measured days', () => {
  it('scores from the phase alone without samples', () => {
    expect(getScore({})).toMatchObject({
      rating: 'A',
      energy: 74,
      adjustments: { hrv: null, sleep: null, loggedEnergy: null },
    });
  });

  it('adds 5 × z, rounded half up', () => {
    // 74 - 5 × 0.5
    expect(getScore({ samples: buildHrvSamples(46) }).focus).toBe(72);
  });

  it('subtracts 10 for short sleep', () => {
    expect(getScore({ samples: [buildSample(CURRENT_DATE, 'sleep_total_min', 359)] }).focus).toBe(
      64,
    );
  });

  it('adds the logged energy', () => {
    expect(getScore({ dayLogs: [buildDayLog(CURRENT_DATE, { energy: 5 })] }).energy).toBe(79);
  });

  it('scores a past day against its own baseline', () => {
    const samples = [
      ...buildHrvSamples(58, '2027-01-08'),
      buildSample('2027-01-10', 'hrv_ms', 200),
    ];
    expect(getScore({ samples }, '2027-01-08').focus).toBe(79);
  });

  it('applies a sample only to its own date in a range', () => {
    const data = buildTrackerData({ samples: [buildSample('2027-01-10', 'sleep_total_min', 300)] });
    const days = describeDays(data, { startDate: '2027-01-09', endDate: '2027-01-12' });
    expect(days.map((day) => day.score.focus)).toEqual([74, 64, 74, 74]);
  });
});

describe('during a pause', () => {
  const data = buildTrackerData({
    history: startPause(buildHistory('2027-01-01'), '2027-01-05'),
    samples: buildHrvSamples(40),
    dayLogs: [buildDayLog(CURRENT_DATE, { mood: 4 })],
  });

  it('has no score', () => {
    expect(describeDay(data, CURRENT_DATE).score).toBeNull();
  });

  it('keeps the log, the biometrics and Quiet Mode', () => {
    expect(describeDay(data, CURRENT_DATE)).toMatchObject({
      log: { mood: 4 },
      biometrics: { hrvMs: 40 },
      isQuietMode: true,
    });
  });
});

describe('forecast days', () => {
  const getHrvPoints = (samples, date) => getScore({ samples }, date).adjustments.hrv;

  it('halves the trend on each of days 2-7 and drops it on day 8', () => {
    // Only today's sample has a baseline: mean 50 and SD 8, so z is 2.
    const samples = [42, 42, 42, 50, 58, 58, 58, 66].map((value, index) =>
      buildSample(addDays(CURRENT_DATE, index - 7), 'hrv_ms', value),
    );
    const days = describeDays(buildTrackerData({ samples }), {
      startDate: '2027-01-12',
      endDate: '2027-01-18',
    });
    expect(days.map((day) => day.score.adjustments.hrv)).toEqual([
      5,
      2.5,
      1.25,
      0.625,
      0.3125,
      0.15625,
      null,
    ]);
  });

  it('averages z over the last 3 days that have a sample', () => {
    // z is 2 on 2027-01-09, and 0 today because 52 is the mean of the 8 earlier values.
    const earlierSamples = [42, 42, 42, 50, 58, 58, 58, 66].map((value, index) =>
      buildSample(addDays('2027-01-02', index), 'hrv_ms', value),
    );
    const samples = [...earlierSamples, buildSample(CURRENT_DATE, 'hrv_ms', 52)];
    expect(getHrvPoints(samples, '2027-01-12')).toBe(2.5);
  });

  it('ignores a sample from 3 days ago', () => {
    expect(getHrvPoints(buildHrvSamples(66, '2027-01-08'), '2027-01-12')).toBeNull();
  });

  it('clamps the trend before the decay', () => {
    expect(getHrvPoints(buildHrvSamples(200), '2027-01-12')).toBe(7.5);
  });

  it('does not carry Quiet Mode into tomorrow', () => {
    expect(
      describeDay(buildTrackerData({ samples: buildHrvSamples(30) }), '2027-01-12').isQuietMode,
    ).toBe(false);
  });
});

describe.each([CURRENT_DATE, '2027-01-14'])('score confidence on %s', (date) => {
  const samples = buildHrvBaseline(CURRENT_DATE);

  it('is high with an HRV baseline, without temperature calibration', () => {
    expect(getScore({ samples }, date).confidence).toBe('high');
  });

  it('is low without an HRV baseline', () => {
    expect(getScore({}, date).confidence).toBe('low');
  });

  it('is low with irregular cycles', () => {
    expect(getScore({ samples, profile: buildProfile({ irregular: true }) }, date).confidence).toBe(
      'low',
    );
  });

  it('is low when the period is late', () => {
    expect(getScore({ samples, history: buildHistory('2026-12-10') }, date).confidence).toBe('low');
  });
});

describe('describeDay', () => {
  it('throws a RangeError for an invalid date', () => {
    expect(() => describeDay(buildTrackerData(), 'today')).toThrow(RangeError);
  });
});
