import { buildHistory, CURRENT_DATE } from '@test/builders';

import { addPeriodStart, updateCycle } from './cycle-edits';
import { findMissedLog } from './missed-log';

const findMissedLength = (lengths) =>
  findMissedLog(buildHistory('2027-01-01', lengths))?.cycle.lengthDays;
const repeatLength = (length, count) => Array(count).fill(length);
// The 56-day cycle starts on 2026-11-06.
const history = buildHistory('2027-01-01', [28, 28, 56]);

describe('findMissedLog', () => {
  it('suggests a start one median length into the cycle', () => {
    expect(findMissedLog(history)).toMatchObject({ medianLength: 28, suggestedDate: '2026-12-04' });
  });

  it('reports exactly 1.75 × the median', () => {
    expect(findMissedLength([28, 28, 49])).toBe(49);
  });

  it('ignores less than 1.75 × the median', () => {
    expect(findMissedLength([28, 28, 48])).toBeUndefined();
  });

  it('requires 3 completed cycles', () => {
    expect(findMissedLength([20, 200])).toBeUndefined();
  });

  it('reports a cycle longer than 90 days', () => {
    expect(findMissedLength([28, 28, 112])).toBe(112);
  });

  it('reports the newest of two long cycles', () => {
    expect(findMissedLength([28, 60, 28, 56, 28])).toBe(56);
  });

  it('reports the sixth newest cycle', () => {
    expect(findMissedLength([56, ...repeatLength(28, 5)])).toBe(56);
  });

  it('ignores the seventh newest cycle', () => {
    expect(findMissedLength([56, ...repeatLength(28, 6)])).toBeUndefined();
  });

  it('takes the median of the newest 12 cycles', () => {
    expect(findMissedLength([...repeatLength(40, 20), ...repeatLength(28, 11), 56])).toBe(56);
  });

  it('ignores a cycle that overlaps a pause', () => {
    const pauseIntervals = [{ startDate: '2026-12-01', endDate: '2027-01-01' }];
    expect(
      findMissedLog({ ...buildHistory('2027-01-01', [28, 28, 28, 56]), pauseIntervals }),
    ).toBeNull();
  });

  it.each([
    ['adding the period', addPeriodStart(history, '2026-12-04', CURRENT_DATE)],
    ['excluding the cycle', updateCycle(history, '2026-11-06', { isExcluded: true })],
    ['keeping the cycle', updateCycle(history, '2026-11-06', { isLengthConfirmed: true })],
  ])('returns null after %s', (_answer, answeredHistory) => {
    expect(findMissedLog(answeredHistory)).toBeNull();
  });
});
