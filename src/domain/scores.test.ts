import fc from 'fast-check';

import { DIMENSIONS, PHASES } from './models';
import {
  computeScore,
  getEnergyAdjustment,
  getHrvAdjustment,
  getRating,
  getSleepAdjustment,
} from './scores';

const getScore = (phase, adjustments = {}, isQuietMode = false) =>
  computeScore(
    phase,
    { hrv: null, sleep: null, loggedEnergy: null, ...adjustments },
    { isQuietMode, confidence: 'low' },
  );
const listValues = (score) => [...DIMENSIONS, 'energy'].map((name) => score[name]);

describe('adjustments', () => {
  it.each([
    [1, 5],
    [-1.25, -6.25],
    [3.1, 15],
    [-3.1, -15],
  ])('maps HRV z %d to %d points', (zScore, expected) => {
    expect(getHrvAdjustment(zScore)).toBe(expected);
  });

  it.each([
    [359, -10],
    [360, 0],
  ])('maps %i minutes of sleep to %i points', (minutes, expected) => {
    expect(getSleepAdjustment(minutes)).toBe(expected);
  });

  it('maps logged energy 1-5 to -5 through 5 points', () => {
    expect([1, 2, 3, 4, 5].map(getEnergyAdjustment)).toEqual([-5, -2.5, 0, 2.5, 5]);
  });
});

describe('getRating', () => {
  it.each([
    [80, 'S'],
    [79.8, 'A'],
    [65, 'A'],
    [64.8, 'B'],
    [50, 'B'],
    [49.8, 'C'],
  ])('rates a mean of %d as %s', (overall, expected) => {
    expect(getRating(overall)).toBe(expected);
  });
});

describe('computeScore', () => {
  it.each([
    ['menstrual', [52, 60, 58, 46, 49, 45]],
    ['follicular', [74, 70, 80, 74, 67, 74]],
    ['ovulatory', [78, 80, 79, 80, 88, 84]],
    ['luteal', [70, 64, 56, 55, 55, 58]],
  ])('returns the %s prior without adjustments', (phase, expected) => {
    expect(listValues(getScore(phase))).toEqual(expected);
  });

  it('applies HRV and sleep to all six values', () => {
    expect(listValues(getScore('luteal', { hrv: 3, sleep: -10 }))).toEqual([
      63, 57, 49, 48, 48, 51,
    ]);
  });

  it('applies logged energy to the energy score only', () => {
    expect(listValues(getScore('luteal', { loggedEnergy: 5 }))).toEqual([70, 64, 56, 55, 55, 63]);
  });

  it('rounds half up after a negative adjustment', () => {
    expect(getScore('luteal', { loggedEnergy: -2.5 }).energy).toBe(56);
  });

  it('rounds once, after all adjustments', () => {
    expect(getScore('luteal', { hrv: 2.5, loggedEnergy: 2.5 }).energy).toBe(63);
  });

  it('clamps to 100', () => {
    expect(getScore('ovulatory', { hrv: 15 }).communication).toBe(100);
  });

  it('rates the mean of the rounded dimensions', () => {
    // The unrounded mean is 64.6.
    expect(getScore('luteal', { hrv: 4.6 })).toMatchObject({ overall: 65, rating: 'A' });
  });

  it.each([
    ['menstrual', 'decision'],
    ['follicular', 'creativity'],
    ['ovulatory', 'communication'],
    ['luteal', 'focus'],
  ])('gives the %s prior the top dimension %s', (phase, expected) => {
    expect(getScore(phase).topDimension).toBe(expected);
  });

  it('resolves a tie to the first dimension', () => {
    // Clamping makes decision, resilience and communication all 100.
    expect(getScore('ovulatory', { hrv: 20 }).topDimension).toBe('decision');
  });

  it('returns integers from 0 to 100', () => {
    const adjustments = fc.record({
      hrv: fc.double({ noNaN: true }).map(getHrvAdjustment),
      sleep: fc.nat(900).map(getSleepAdjustment),
      loggedEnergy: fc.integer({ min: 1, max: 5 }).map(getEnergyAdjustment),
    });
    fc.assert(
      fc.property(fc.constantFrom(...PHASES), adjustments, (phase, points) =>
        listValues(getScore(phase, points)).every(
          (value) => Number.isInteger(value) && value >= 0 && value <= 100,
        ),
      ),
    );
  });
});

describe('recovery need', () => {
  it.each([
    [49, 'high'],
    [50, 'moderate'],
    [64, 'moderate'],
    [65, 'low'],
  ])('with energy %i is %s', (energy, expected) => {
    expect(getScore('luteal', { hrv: energy - 58 }).recoveryNeed).toBe(expected);
  });

  it('is high in Quiet Mode', () => {
    expect(getScore('ovulatory', {}, true).recoveryNeed).toBe('high');
  });
});
