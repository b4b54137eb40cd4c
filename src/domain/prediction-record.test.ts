import { buildHistory } from '@test/builders';

import { CYCLE_DEFAULTS } from './defaults';
import { computePredictionRecord } from './prediction-record';

function computeRecord(lengths: number[]) {
  return computePredictionRecord(CYCLE_DEFAULTS, buildHistory('2027-01-01', lengths));
}

test('is empty without a completed cycle', () => {
  expect(computeRecord([])).toEqual({
    predictions: [],
    rangeCount: 0,
    inRangeCount: 0,
    meanAbsoluteError: null,
    medianAbsoluteError: null,
  });
});

test('predicts a cycle from the earlier cycles only', () => {
  expect(computeRecord([30, 30, 30, 33]).predictions[0]).toEqual({
    predictedDate: '2026-12-29',
    actualDate: '2027-01-01',
    errorDays: 3,
    range: { startDate: '2026-12-26', endDate: '2027-01-01' },
    isInRange: true,
  });
});

test('has no range before three earlier cycles', () => {
  expect(computeRecord([30, 30, 30]).predictions[0]).toMatchObject({
    range: null,
    isInRange: null,
  });
});

test('counts only the predictions with a range towards coverage', () => {
  expect(computeRecord([28, 28, 28, 28, 38])).toMatchObject({ rangeCount: 2, inRangeCount: 1 });
});

test('averages early and late errors by magnitude', () => {
  expect(computeRecord([30, 26]).meanAbsoluteError).toBe(3);
});

test('omits a cycle that the user excluded', () => {
  const history = buildHistory('2027-01-01', [28, 56]);
  history.cycles[1].isExcluded = true;
  expect(computePredictionRecord(CYCLE_DEFAULTS, history).predictions).toHaveLength(1);
});

test('keeps a 91-day cycle', () => {
  expect(computeRecord([28, 91]).predictions[0].errorDays).toBe(63);
});

test('holds at most 12 cycles', () => {
  expect(computeRecord(Array(40).fill(28)).predictions).toHaveLength(12);
});
