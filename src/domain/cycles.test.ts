import { buildDayLog, buildHistory, buildTrackerData } from '@test/builders';

import { createCycle, updateCycle } from './cycle-edits';
import {
  findCycleIndex,
  getCompletedCycle,
  getCycleDay,
  getPeriodLength,
  isCycleCounted,
  isDatePaused,
  listCompletedCycles,
} from './cycles';

// The starts are 2026-12-04 and 2027-01-01.
const history = buildHistory('2027-01-01', [28]);
const addPause = (startDate, endDate) => ({ ...history, pauseIntervals: [{ startDate, endDate }] });

describe('getCycleDay', () => {
  it('counts the start date as day 1', () => {
    expect(getCycleDay('2027-01-01', '2027-01-11')).toBe(11);
  });
});

describe('findCycleIndex', () => {
  it.each([
    ['2026-12-03', -1],
    ['2026-12-04', 0],
    ['2026-12-31', 0],
    ['2027-01-01', 1],
  ])('maps %s to index %i', (date, expected) => {
    expect(findCycleIndex(history, date)).toBe(expected);
  });
});

describe('getCompletedCycle', () => {
  it('derives endDate and lengthDays from the next start', () => {
    expect(getCompletedCycle(history, 0)).toMatchObject({ endDate: '2026-12-31', lengthDays: 28 });
  });

  it('returns null for the latest cycle', () => {
    expect(getCompletedCycle(history, 1)).toBeNull();
  });

  it.each([
    [14, 'length'],
    [15, null],
    [90, null],
    [91, 'length'],
  ])('gives a %i-day cycle the exclusionReason %s', (length, expected) => {
    expect(getCompletedCycle(buildHistory('2027-01-01', [length]), 0).exclusionReason).toBe(
      expected,
    );
  });

  it('reports a cycle that the user excluded', () => {
    const excluded = updateCycle(history, '2026-12-04', { isExcluded: true });
    expect(getCompletedCycle(excluded, 0).exclusionReason).toBe('user');
  });

  it('excludes a cycle whose last day is paused', () => {
    expect(getCompletedCycle(addPause('2026-12-31', null), 0).exclusionReason).toBe('pause');
  });

  it('counts a cycle whose start ended a pause', () => {
    expect(getCompletedCycle(addPause('2026-06-01', '2026-12-04'), 0).exclusionReason).toBeNull();
  });
});

describe('isDatePaused', () => {
  it.each([
    ['2027-01-04', false],
    ['2027-01-05', true],
    ['2027-01-07', true],
    ['2027-01-08', false],
  ])('reports %s as %s', (date, expected) => {
    expect(isDatePaused(addPause('2027-01-05', '2027-01-08'), date)).toBe(expected);
  });

  it('extends an open pause into the future', () => {
    expect(isDatePaused(addPause('2027-01-05', null), '2028-01-01')).toBe(true);
  });
});

describe('listCompletedCycles', () => {
  const listLengths = (query) =>
    listCompletedCycles(buildHistory('2027-01-01', [26, 27, 91, 29]), query).map(
      (cycle) => cycle.lengthDays,
    );

  it('lists the newest first, excluded cycles included', () => {
    expect(listLengths({ limit: 3 })).toEqual([29, 91, 27]);
  });

  it('applies the filter before the limit', () => {
    expect(listLengths({ limit: 2, filter: isCycleCounted })).toEqual([29, 27]);
  });

  it('lists only cycles before beforeIndex', () => {
    expect(listLengths({ limit: 6, beforeIndex: 2 })).toEqual([27, 26]);
  });
});

describe('getPeriodLength', () => {
  function getLength(flowsByDate, periodEndDate = null) {
    const dayLogs = Object.entries(flowsByDate).map(([date, flow]) => buildDayLog(date, { flow }));
    return getPeriodLength(buildTrackerData({ dayLogs }), {
      ...createCycle('2027-01-01'),
      periodEndDate,
    });
  }

  it('defaults to typicalPeriodLen', () => {
    expect(getLength({})).toBe(5);
  });

  it('ends on the logged end despite later flow', () => {
    expect(getLength({ '2027-01-04': 'heavy', '2027-01-06': 'heavy' }, '2027-01-03')).toBe(3);
  });

  it('extends over directly following days of light flow or more', () => {
    expect(getLength({ '2027-01-06': 'medium', '2027-01-07': 'light' })).toBe(7);
  });

  it('does not extend over spotting', () => {
    expect(getLength({ '2027-01-06': 'spotting' })).toBe(5);
  });

  it('does not extend across a day without flow', () => {
    expect(getLength({ '2027-01-07': 'heavy' })).toBe(5);
  });
});
