import fc from 'fast-check';

import { buildHistory, CURRENT_DATE } from '@test/builders';

import { startPause, updateCycle } from './cycle-edits';
import { CYCLE_DEFAULTS, EMPTY_HISTORY } from './defaults';
import { estimateCycleLength, predictNextPeriod } from './prediction';

/** `lengths` are oldest first, and the latest start is 2027-01-01. */
function predictFromLengths(lengths, { currentDate = CURRENT_DATE, ...defaults } = {}) {
  return predictNextPeriod(
    { ...CYCLE_DEFAULTS, ...defaults },
    buildHistory('2027-01-01', lengths),
    currentDate,
  );
}

describe('predicted length', () => {
  it('falls back to typicalCycleLen', () => {
    expect(predictFromLengths([], { typicalCycleLen: 30 }).date).toBe('2027-01-31');
  });

  it('weights six cycles 6 to 1, newest heaviest', () => {
    // (6 × 42 + 15 × 21) / 21
    expect(predictFromLengths([21, 21, 21, 21, 21, 42]).lengthDays).toBe(27);
  });

  it('ignores the seventh newest cycle', () => {
    expect(predictFromLengths([90, 28, 28, 28, 28, 28, 28])).toMatchObject({
      lengthDays: 28,
      cycleCount: 6,
    });
  });

  it('uses the leading weights for fewer cycles', () => {
    // (6 × 42 + 5 × 20) / 11
    expect(predictFromLengths([20, 42]).lengthDays).toBe(32);
  });

  it('rounds a mean of 28.5 up', () => {
    // (6 × 29 + 5 × 28 + 4 × 28 + 3 × 29) / 18
    expect(predictFromLengths([29, 28, 28, 29]).lengthDays).toBe(29);
  });

  it.each([
    [14, 28],
    [15, 15],
    [90, 90],
    [91, 28],
  ])('predicts from one %i-day cycle a length of %i', (length, expected) => {
    expect(predictFromLengths([length]).lengthDays).toBe(expected);
  });

  it('ignores a cycle that the user excluded', () => {
    const history = updateCycle(buildHistory('2027-01-01', [30, 61]), '2026-11-01', {
      isExcluded: true,
    });
    expect(predictNextPeriod(CYCLE_DEFAULTS, history, CURRENT_DATE).lengthDays).toBe(30);
  });

  it('ignores a cycle that overlaps a pause', () => {
    const pauseIntervals = [{ startDate: '2026-12-01', endDate: '2027-01-01' }];
    const history = { ...buildHistory('2027-01-01', [30, 61]), pauseIntervals };
    expect(predictNextPeriod(CYCLE_DEFAULTS, history, CURRENT_DATE).lengthDays).toBe(30);
  });

  it('estimates a past cycle from earlier cycles only', () => {
    expect(
      estimateCycleLength(CYCLE_DEFAULTS, buildHistory('2027-01-01', [30, 40]), 1).lengthDays,
    ).toBe(30);
  });

  it('stays between the shortest and the longest cycle', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 15, max: 90 }), { minLength: 1 }), (lengths) => {
        const { lengthDays } = predictFromLengths(lengths);
        return lengthDays >= Math.min(...lengths) && lengthDays <= Math.max(...lengths);
      }),
    );
  });
});

describe('irregular range', () => {
  it('predicts 32 days ±8 from lengths 24, 35, 26, 40', () => {
    expect(predictFromLengths([24, 35, 26, 40])).toMatchObject({
      lengthDays: 32,
      isIrregular: true,
      range: { startDate: '2027-01-25', endDate: '2027-02-10' },
    });
  });

  it('treats an SD of exactly 7 as regular', () => {
    expect(predictFromLengths([21, 28, 35]).isIrregular).toBe(false);
  });

  it.each([[[]], [[28]]])('uses ±4 without an SD, for lengths %j', (lengths) => {
    expect(predictFromLengths(lengths, { irregular: true }).marginDays).toBe(4);
  });

  it('is at least ±2', () => {
    expect(predictFromLengths([28, 28], { irregular: true }).marginDays).toBe(2);
  });

  it('rounds an SD of 2.5 up', () => {
    expect(predictFromLengths([28, 28, 28, 33], { irregular: true }).marginDays).toBe(3);
  });
});

describe('likely range', () => {
  it('is absent with two cycles', () => {
    expect(predictFromLengths([28, 28]).range).toBeNull();
  });

  it.each([
    [[28, 28, 28], 3], // 1.2 × √(18 / 4) = 2.55
    [[28, 28, 28, 28, 28, 28], 2], // 1.2 × √(18 / 7) = 1.92
    [[25, 28, 31], 4], // 1.2 × √(36 / 4) = 3.6
  ])('gives lengths %j a margin of %i', (lengths, expected) => {
    expect(predictFromLengths(lengths).marginDays).toBe(expected);
  });
});

describe('confidence', () => {
  it.each([
    ['low', 'the irregular setting', [28, 28, 28], { irregular: true }],
    ['low', 'an SD over 7', [24, 35, 26, 40], {}],
    ['low', 'a late period', [28, 28, 28], { currentDate: '2027-02-02' }],
    ['medium', 'two cycles', [28, 28], {}],
    ['medium', 'a likely range of ±4', [25, 28, 31], {}],
    ['high', 'a likely range of ±3', [28, 28, 28], {}],
  ])('is %s with %s', (expected, _condition, lengths, options) => {
    expect(predictFromLengths(lengths, options).confidence).toBe(expected);
  });
});

describe('status', () => {
  it.each([
    ['2027-01-25', 'upcoming'],
    ['2027-01-26', 'due'],
    ['2027-02-01', 'due'],
    ['2027-02-02', 'late'],
  ])('on %s is %s for 2027-01-29 ±3', (currentDate, expected) => {
    expect(predictFromLengths([28, 28, 28], { currentDate }).status).toBe(expected);
  });

  it.each([
    ['2027-01-28', 'upcoming'],
    ['2027-01-29', 'due'],
    ['2027-01-30', 'late'],
  ])('on %s is %s for 2027-01-29 without a range', (currentDate, expected) => {
    expect(predictFromLengths([], { currentDate }).status).toBe(expected);
  });
});

describe('predictNextPeriod', () => {
  it('replaces the date and the range with expectedStartDate', () => {
    const history = {
      ...buildHistory('2027-01-01', [28, 28, 28]),
      expectedStartDate: '2027-02-03',
    };
    expect(predictNextPeriod(CYCLE_DEFAULTS, history, CURRENT_DATE)).toMatchObject({
      date: '2027-02-03',
      range: null,
      isExpected: true,
    });
  });

  it('returns null without a cycle', () => {
    expect(predictNextPeriod(CYCLE_DEFAULTS, EMPTY_HISTORY, CURRENT_DATE)).toBeNull();
  });

  it('returns null during a pause', () => {
    const history = startPause(buildHistory('2027-01-01'), CURRENT_DATE);
    expect(predictNextPeriod(CYCLE_DEFAULTS, history, CURRENT_DATE)).toBeNull();
  });

  it('returns a prediction on cycle day 90', () => {
    expect(predictFromLengths([], { currentDate: '2027-03-31' })).not.toBeNull();
  });

  it('returns null on cycle day 91', () => {
    expect(predictFromLengths([], { currentDate: '2027-04-01' })).toBeNull();
  });
});
