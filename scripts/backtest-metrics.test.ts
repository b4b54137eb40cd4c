import { computeBacktestMetrics } from './backtest-metrics';

test('scores each cycle that follows three consecutive cycles', () => {
  // The predictions are 28 ±3 and 28 ±2.
  expect(
    computeBacktestMetrics([
      [28, 28, 28, 28, 32],
      [30, 30, 30],
    ]),
  ).toEqual({
    predictionCount: 2,
    meanAbsoluteError: 2,
    rangeCoverage: 0.5,
    meanRangeWidth: 6,
  });
});

test('rejects sequences that are too short for a prediction', () => {
  expect(() => computeBacktestMetrics([[28, 28, 28]])).toThrow('no cycle follows at least 3');
});
