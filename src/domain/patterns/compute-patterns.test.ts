import { addDays, listDates } from '@/domain/dates';
import { EMPTY_HISTORY } from '@/domain/defaults';
import {
  buildDayLog,
  buildHistory,
  buildSample,
  buildTrackerData,
  CURRENT_DATE,
} from '@test/builders';

import { computePatterns } from './compute-patterns';
import { getPatternRange } from './pattern-cycles';

const LATEST_START = '2027-01-01';
const VARIED_LENGTHS = [26, 33, 28, 35, 25, 30];
const SIX_CYCLES = [28, 28, 28, 28, 28, 28];

/** Every day of the completed cycles. */
function listDays(lengths: number[]) {
  const { cycles } = buildHistory(LATEST_START, lengths);
  return lengths.flatMap((length, cycleIndex) =>
    Array.from({ length }, (_, index) => ({
      date: addDays(cycles[cycleIndex].startDate, index),
      cycleIndex,
      cycleDay: index + 1,
      daysUntilPeriod: length - index,
      isLuteal: length - index <= 13,
    })),
  );
}

function computeFromLogs(lengths: number[], getFields) {
  const dayLogs = listDays(lengths).map((day) => buildDayLog(day.date, getFields(day)));
  return computePatterns(
    buildTrackerData({ history: buildHistory(LATEST_START, lengths), dayLogs }),
  );
}

const getLutealDrop = ({ isLuteal }) => ({ energy: isLuteal ? 2 : 4 });

describe('getPatternRange', () => {
  test('is null without a cycle', () => {
    expect(getPatternRange(EMPTY_HISTORY, CURRENT_DATE)).toBeNull();
  });

  test('covers the newest six completed cycles', () => {
    expect(getPatternRange(buildHistory(LATEST_START, [28, ...SIX_CYCLES]), CURRENT_DATE)).toEqual({
      startDate: addDays(LATEST_START, -168),
      endDate: '2026-12-31',
    });
  });

  test('includes the cycle in progress with fewer than six completed cycles', () => {
    expect(getPatternRange(buildHistory(LATEST_START, [28]), CURRENT_DATE)?.endDate).toBe(
      CURRENT_DATE,
    );
  });

  test('omits a cycle in progress that overlaps a pause', () => {
    const pauseIntervals = [{ startDate: '2027-01-05', endDate: '2027-01-08' }];
    const history = { ...buildHistory(LATEST_START, [28]), pauseIntervals };
    expect(getPatternRange(history, CURRENT_DATE)?.endDate).toBe('2026-12-31');
  });

  test('omits cycles that ended over 540 days ago', () => {
    const history = buildHistory(LATEST_START, [28, 28, 600]);
    expect(getPatternRange(history, CURRENT_DATE)?.startDate).toBe(LATEST_START);
  });
});

describe('phase averages', () => {
  test('are empty without a cycle', () => {
    const { metrics } = computePatterns(buildTrackerData({ history: EMPTY_HISTORY }));
    expect(metrics.mood.phases.luteal).toEqual({ mean: null, dayCount: 0 });
  });

  test("count a completed cycle's phases back from its real end", () => {
    expect(computeFromLogs([35], getLutealDrop).metrics.energy.phases).toEqual({
      menstrual: { mean: 4, dayCount: 5 },
      follicular: { mean: 4, dayCount: 14 },
      ovulatory: { mean: 4, dayCount: 3 },
      luteal: { mean: 2, dayCount: 13 },
    });
  });

  test('include the cycle in progress', () => {
    const data = buildTrackerData({ dayLogs: [buildDayLog(CURRENT_DATE, { sleepFelt: 5 })] });
    expect(computePatterns(data).metrics.sleepFelt.phases.follicular).toEqual({
      mean: 5,
      dayCount: 1,
    });
  });

  test('omit the samples of an anomaly day', () => {
    const data = buildTrackerData({
      dayLogs: [buildDayLog(CURRENT_DATE, { anomaly: true })],
      samples: [buildSample(CURRENT_DATE, 'sleep_total_min', 200)],
    });
    expect(computePatterns(data).metrics.sleepTotalMin.dayCount).toBe(0);
  });

  test('omit an excluded cycle', () => {
    const history = buildHistory(LATEST_START, [28]);
    history.cycles[0].isExcluded = true;
    const data = buildTrackerData({ history, dayLogs: [buildDayLog('2026-12-20', { mood: 1 })] });
    expect(computePatterns(data).metrics.mood.dayCount).toBe(0);
  });

  test("use only the newest sample's store for HRV", () => {
    const samples = [
      buildSample('2027-01-09', 'hrv_ms', 80),
      { ...buildSample('2027-01-10', 'hrv_ms', 40), store: 'health_connect' },
    ];
    const { hrvMs } = computePatterns(buildTrackerData({ samples })).metrics;
    expect(hrvMs.phases.follicular).toEqual({ mean: 40, dayCount: 1 });
  });
});

describe('metric findings', () => {
  test('establish a difference that repeats in three cycles', () => {
    expect(computeFromLogs([26, 33, 28], getLutealDrop).metrics.energy.finding).toEqual({
      status: 'established',
      pattern: {
        phase: 'luteal',
        direction: 'lower',
        difference: expect.closeTo(2),
        repeatCount: 3,
        cycleCount: 3,
      },
    });
  });

  test('ask for one more cycle after two', () => {
    expect(computeFromLogs([28, 28], getLutealDrop).metrics.energy.finding).toEqual({
      status: 'insufficient_data',
      missingCycleCount: 1,
    });
  });

  test('do not count a cycle with seven values as logged', () => {
    const { metrics } = computeFromLogs(SIX_CYCLES, ({ cycleDay }) =>
      cycleDay % 4 ? {} : { energy: 3 },
    );
    expect(metrics.energy.finding).toEqual({ status: 'insufficient_data', missingCycleCount: 3 });
  });

  test('reject a large difference in only two cycles', () => {
    const { metrics } = computeFromLogs(SIX_CYCLES, ({ cycleIndex, isLuteal }) => ({
      energy: cycleIndex < 2 && isLuteal ? 1 : 5,
    }));
    expect(metrics.energy.finding.status).toBe('no_clear_pattern');
  });

  test('find no pattern in constant values', () => {
    const { metrics } = computeFromLogs(SIX_CYCLES, () => ({ mood: 3 }));
    expect(metrics.mood.finding.status).toBe('no_clear_pattern');
  });

  test('find no pattern in a steady HRV trend', () => {
    const history = buildHistory(LATEST_START, SIX_CYCLES);
    const samples = listDates(getPatternRange(history, CURRENT_DATE)!).map((date, index) =>
      buildSample(date, 'hrv_ms', 40 + index * 0.2 + (index % 3)),
    );
    const { metrics } = computePatterns(buildTrackerData({ history, samples }));
    expect(metrics.hrvMs.finding.status).toBe('no_clear_pattern');
  });
});

describe('symptoms', () => {
  function summarizeHeadache(lengths: number[], hasHeadache) {
    const getFields = (day) => ({ symptoms: hasHeadache(day) ? ['Headache'] : [] });
    return computeFromLogs(lengths, getFields).symptoms[0];
  }

  test('are counted by cycle day', () => {
    const { countsByCycleDay } = summarizeHeadache([28, 28], ({ cycleDay }) => cycleDay <= 2);
    expect(countsByCycleDay).toEqual([2, 2, ...Array(26).fill(0)]);
  });

  test('are not frequent when logged twice', () => {
    expect(summarizeHeadache([28, 28], ({ cycleDay }) => cycleDay === 1)).toBeUndefined();
  });

  test('need three cycles for a pattern', () => {
    const { finding } = summarizeHeadache([28, 28], ({ cycleDay }) => cycleDay <= 2);
    expect(finding).toEqual({ status: 'insufficient_data', missingCycleCount: 1 });
  });

  test.each([
    ['after the start', ({ cycleDay }) => cycleDay <= 2, 0, 1],
    ['before the next start', ({ daysUntilPeriod }) => daysUntilPeriod <= 3, -3, -1],
    ['across the start', (day) => day.daysUntilPeriod <= 2 || day.cycleDay === 1, -2, 0],
    ['at ovulation', ({ daysUntilPeriod }) => daysUntilPeriod === 15, -15, -15],
  ])('form a window %s when cycle lengths vary', (_, hasHeadache, firstOffset, lastOffset) => {
    expect(summarizeHeadache(VARIED_LENGTHS, hasHeadache).finding).toEqual({
      status: 'established',
      pattern: { firstOffset, lastOffset, repeatCount: 6, cycleCount: 6 },
    });
  });

  test('form no pattern when logged every day', () => {
    expect(summarizeHeadache(VARIED_LENGTHS, () => true).finding.status).toBe('no_clear_pattern');
  });

  test('form no pattern from episodes at different times', () => {
    const { finding } = summarizeHeadache(
      SIX_CYCLES,
      ({ cycleIndex, cycleDay }) => Math.floor(cycleDay / 5) === cycleIndex,
    );
    expect(finding.status).toBe('no_clear_pattern');
  });
});
