import fc from 'fast-check';

import {
  buildHistory,
  buildHrvBaseline,
  buildSample,
  buildTrackerData,
  CURRENT_DATE,
} from '@test/builders';

import { findBestDays, getBestDayBounds } from './best-day';
import { addDays, getWeekday, listDates } from './dates';
import { EMPTY_HISTORY } from './defaults';
import { DIMENSIONS } from './models';
import { computePatterns } from './patterns';

const REGULAR_LENGTHS = [28, 28, 28, 28, 28, 28];
// The ovulatory phase is 13-15 January, and the next start is 29 January ±2.
const REGULAR_HISTORY = buildHistory('2027-01-01', REGULAR_LENGTHS);
const QUIET_MODE_SAMPLES = [
  ...buildHrvBaseline(CURRENT_DATE),
  buildSample(CURRENT_DATE, 'hrv_ms', 41),
];

function findResult(query = {}, snapshot = {}, energy = {}) {
  const data = buildTrackerData({ history: REGULAR_HISTORY, ...snapshot });
  const patterns = computePatterns(data);
  Object.assign(patterns.metrics.energy, energy);
  return findBestDays(data, patterns, {
    dimension: 'communication',
    range: getBestDayBounds(CURRENT_DATE),
    weekdaysOnly: false,
    ...query,
  });
}

function buildRange(startDate: string, endDate = startDate) {
  return { startDate, endDate };
}

function buildEnergy(phase: string, direction: string) {
  return {
    finding: { status: 'established', pattern: { phase, direction } },
    phases: {
      menstrual: { mean: 3 },
      follicular: { mean: 3 },
      ovulatory: { mean: 2 },
      luteal: { mean: 4 },
    },
  };
}

describe('scores', () => {
  test('average the dimension over the prediction range', () => {
    // Two follicular days at 67 and three ovulatory days at 88.
    expect(findResult().windows[0]).toEqual({
      startDate: '2027-01-13',
      endDate: '2027-01-14',
      bestDate: '2027-01-13',
      score: 80,
      marginDays: 2,
      confidence: 'high',
      reason: expect.objectContaining({ kind: 'estimate', phase: 'ovulatory' }),
    });
  });

  test('flatten the peak of a later cycle', () => {
    const [first, second] = findResult().windows;
    expect(second.score).toBeLessThan(first.score);
  });

  test('flatten the peak of an irregular cycle', () => {
    const history = buildHistory('2027-01-01', [24, 35, 26, 40]);
    expect(findResult({}, { history }).windows[0].score).toBe(71);
  });

  test("include today's sleep adjustment", () => {
    const samples = [buildSample(CURRENT_DATE, 'sleep_total_min', 300)];
    const query = { range: buildRange(CURRENT_DATE) };
    expect(findResult(query, { samples }).windows[0].score).toBe(
      findResult(query).windows[0].score - 10,
    );
  });

  test('do not shift the logged period', () => {
    const history = buildHistory('2027-01-06', REGULAR_LENGTHS);
    expect(findResult({ range: buildRange(CURRENT_DATE) }, { history }).windows[0].score).toBe(67);
  });

  test('do not shift an expected start', () => {
    const history = { ...REGULAR_HISTORY, expectedStartDate: '2027-02-02' };
    expect(findResult({ range: buildRange('2027-02-01') }, { history }).windows[0].score).toBe(55);
  });
});

describe('confidence', () => {
  test('falls with each later cycle', () => {
    const { windows } = findResult({}, { history: buildHistory('2027-01-01', [28, 28, 28]) });
    expect(windows.map((window) => window.confidence)).toEqual(['high', 'medium', 'low']);
  });

  test('is medium without a completed cycle', () => {
    expect(findResult({}, { history: buildHistory('2027-01-01') }).windows[0].confidence).toBe(
      'medium',
    );
  });

  test('is low when the period is late', () => {
    const history = buildHistory('2026-12-05', REGULAR_LENGTHS);
    expect(findResult({}, { history }).windows[0].confidence).toBe('low');
  });
});

describe('windows', () => {
  test('never include a Quiet Mode day', () => {
    const range = buildRange(CURRENT_DATE, '2027-01-12');
    const { windows } = findResult(
      { dimension: 'creativity', range },
      { samples: QUIET_MODE_SAMPLES },
    );
    expect(windows).toMatchObject([buildRange('2027-01-12')]);
  });

  test('ignore past dates', () => {
    const { windows } = findResult({ range: buildRange('2026-12-01', CURRENT_DATE) });
    expect(windows).toMatchObject([buildRange(CURRENT_DATE)]);
  });

  test('are one to three disjoint runs of weekdays inside the range', () => {
    const input = fc.record({
      lengths: fc.array(fc.integer({ min: 15, max: 90 }), { maxLength: 6 }),
      daysSinceStart: fc.integer({ min: 0, max: 89 }),
      daysUntilEnd: fc.integer({ min: 0, max: 89 }),
      dimension: fc.constantFrom(...DIMENSIONS),
    });
    fc.assert(
      fc.property(input, ({ lengths, daysSinceStart, daysUntilEnd, dimension }) => {
        const history = buildHistory(addDays(CURRENT_DATE, -daysSinceStart), lengths);
        const range = buildRange(CURRENT_DATE, addDays(CURRENT_DATE, daysUntilEnd));
        const query = { dimension, range, weekdaysOnly: true };
        const { windows } = findResult(query, { history }, buildEnergy('luteal', 'higher'));

        const dates = windows.flatMap(listDates);
        const weekdays = listDates(range).filter((date) => getWeekday(date) <= 5);
        expect([1, 2, 3]).toContain(windows.length);
        expect(new Set(dates).size).toBe(dates.length);
        expect(weekdays).toEqual(expect.arrayContaining(dates));
      }),
    );
  });
});

describe('energy pattern', () => {
  test('adds a window in the phase with higher energy', () => {
    const { windows } = findResult({}, {}, buildEnergy('luteal', 'higher'));
    expect(windows[2]).toMatchObject({
      ...buildRange('2027-01-18', '2027-01-22'),
      reason: { kind: 'energy_pattern', phase: 'luteal' },
    });
  });

  test('adds a window in the highest-energy phase when energy is lower in the estimated one', () => {
    const { windows } = findResult({}, {}, buildEnergy('ovulatory', 'lower'));
    expect(windows[2].reason).toMatchObject({ kind: 'energy_pattern', phase: 'luteal' });
  });

  test.each([
    ['ovulatory', 'higher'],
    ['luteal', 'lower'],
  ])('adds no window when %s energy is %s', (phase, direction) => {
    expect(findResult({}, {}, buildEnergy(phase, direction))).toEqual(findResult());
  });

  test('adds no window when the range has no day of that phase', () => {
    const query = { range: buildRange(CURRENT_DATE, '2027-01-15') };
    expect(findResult(query, {}, buildEnergy('luteal', 'higher'))).toEqual(findResult(query));
  });
});

describe('status', () => {
  test('is paused during a pause', () => {
    const pauseIntervals = [{ startDate: '2027-01-05', endDate: null }];
    expect(findResult({}, { history: { ...REGULAR_HISTORY, pauseIntervals } }).status).toBe(
      'paused',
    );
  });

  test('is no_prediction without a cycle', () => {
    expect(findResult({}, { history: EMPTY_HISTORY }).status).toBe('no_prediction');
  });

  test('is empty_range for a range in the past', () => {
    expect(findResult({ range: buildRange('2027-01-01', '2027-01-10') }).status).toBe(
      'empty_range',
    );
  });

  test('is no_weekday for a weekend with weekdaysOnly', () => {
    const range = buildRange('2027-01-16', '2027-01-17');
    expect(findResult({ range, weekdaysOnly: true }).status).toBe('no_weekday');
  });

  test('is quiet_mode when the only date is in Quiet Mode', () => {
    const query = { range: buildRange(CURRENT_DATE) };
    expect(findResult(query, { samples: QUIET_MODE_SAMPLES }).status).toBe('quiet_mode');
  });
});
