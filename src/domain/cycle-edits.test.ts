import fc from 'fast-check';

import { buildHistory, CURRENT_DATE } from '@test/builders';

import {
  addPeriodEnd,
  addPeriodStart,
  endPause,
  findMovedCycles,
  importPeriods,
  removePeriodEnd,
  removePeriodStart,
  startPause,
  updateCycle,
} from './cycle-edits';
import { getCompletedCycle } from './cycles';
import { addDays, countDaysBetween } from './dates';
import { EMPTY_HISTORY } from './defaults';

// The starts are 2026-12-04 and 2027-01-01.
const history = buildHistory('2027-01-01', [28]);
const listStarts = ({ cycles }) => cycles.map((cycle) => cycle.startDate);
const addStart = (base, date) => addPeriodStart(base, date, CURRENT_DATE);
const buildPeriod = (startDate, periodEndDate = null) => ({
  startDate,
  periodEndDate,
  isExcluded: false,
});

describe('addPeriodStart', () => {
  it('inserts an earlier start in date order', () => {
    expect(listStarts(addStart(history, '2026-11-06'))).toEqual([
      '2026-11-06',
      '2026-12-04',
      '2027-01-01',
    ]);
  });

  it.each(['2026-12-28', '2027-01-05'])('moves a start by 4 days to %s', (date) => {
    expect(listStarts(addStart(history, date))).toEqual(['2026-12-04', date]);
  });

  it('adds a cycle 5 days after a start', () => {
    expect(listStarts(addStart(history, '2027-01-06'))).toHaveLength(3);
  });

  it('keeps the period end of a moved start', () => {
    const moved = addStart(addPeriodEnd(history, '2027-01-04'), '2026-12-31');
    expect(moved.cycles[1].periodEndDate).toBe('2027-01-04');
  });

  it('drops a period end that precedes the moved start', () => {
    const moved = addStart(addPeriodEnd(history, '2027-01-02'), '2027-01-04');
    expect(moved.cycles[1].periodEndDate).toBeNull();
  });

  it('drops a period end that falls in the new cycle', () => {
    const split = addStart(addPeriodEnd(history, '2027-01-08'), '2027-01-08');
    expect(split.cycles[1].periodEndDate).toBeNull();
  });
});

describe('findMovedCycles', () => {
  it('returns the cycle that starts within 4 days', () => {
    expect(findMovedCycles(history, '2027-01-05')).toEqual([history.cycles[1]]);
  });
});

describe('expectedStartDate', () => {
  const withExpectedStart = { ...history, expectedStartDate: '2027-01-13' };

  it('stores a future start without adding a cycle', () => {
    expect(addStart(history, '2027-01-13')).toEqual(withExpectedStart);
  });

  it('is replaced by another future start', () => {
    expect(addStart(withExpectedStart, '2027-01-30').expectedStartDate).toBe('2027-01-30');
  });

  it('is cleared by a new latest start', () => {
    expect(addStart(withExpectedStart, '2027-01-07').expectedStartDate).toBeNull();
  });

  it('is cleared by an imported latest start', () => {
    expect(
      importPeriods(withExpectedStart, [buildPeriod('2027-01-11')]).expectedStartDate,
    ).toBeNull();
  });

  it('is cleared when the latest start moves to within 4 days of it', () => {
    const base = { ...buildHistory('2027-01-08'), expectedStartDate: '2027-01-13' };
    expect(addStart(base, '2027-01-11').expectedStartDate).toBeNull();
  });

  it('remains after a correction of the latest start', () => {
    expect(addStart(withExpectedStart, '2027-01-02').expectedStartDate).toBe('2027-01-13');
  });

  it('remains after an earlier start is added', () => {
    expect(addStart(withExpectedStart, '2026-11-06').expectedStartDate).toBe('2027-01-13');
  });

  it('is cleared by removePeriodStart on its date', () => {
    expect(removePeriodStart(withExpectedStart, '2027-01-13')).toEqual(history);
  });

  it('is cleared by a pause', () => {
    expect(startPause(withExpectedStart, CURRENT_DATE).expectedStartDate).toBeNull();
  });
});

describe('removePeriodStart', () => {
  it('merges the cycle into the previous one', () => {
    const merged = removePeriodStart(buildHistory('2027-01-01', [30, 28]), '2026-12-04');
    expect(getCompletedCycle(merged, 0).lengthDays).toBe(58);
  });
});

describe('period end', () => {
  it.each(['2026-12-04', '2026-12-18'])('is stored on %s, within cycle days 1-15', (date) => {
    expect(addPeriodEnd(history, date).cycles[0].periodEndDate).toBe(date);
  });

  it.each(['2026-12-03', '2026-12-19'])('is ignored on %s, outside cycle days 1-15', (date) => {
    expect(addPeriodEnd(history, date)).toEqual(history);
  });

  it('is removed on its own date', () => {
    expect(removePeriodEnd(addPeriodEnd(history, '2027-01-04'), '2027-01-04')).toEqual(history);
  });

  it('is not removed on another date', () => {
    const ended = addPeriodEnd(history, '2027-01-04');
    expect(removePeriodEnd(ended, '2027-01-03')).toEqual(ended);
  });
});

describe('updateCycle', () => {
  it('keeps an excluded cycle in the history', () => {
    const { cycles } = updateCycle(history, '2026-12-04', { isExcluded: true });
    expect(cycles.map((cycle) => cycle.isExcluded)).toEqual([true, false]);
  });
});

describe('pauses', () => {
  const paused = startPause(buildHistory('2026-05-01'), '2026-06-01');
  const getPauseEnd = ({ pauseIntervals }) => pauseIntervals[0].endDate;

  it('opens no second pause', () => {
    expect(startPause(paused, CURRENT_DATE).pauseIntervals).toEqual([
      { startDate: '2026-06-01', endDate: null },
    ]);
  });

  it('ends with endPause', () => {
    expect(getPauseEnd(endPause(paused, CURRENT_DATE))).toBe(CURRENT_DATE);
  });

  it('removes a pause that ends on its first day', () => {
    expect(endPause(paused, '2026-06-01').pauseIntervals).toEqual([]);
  });

  it('ends with a new period start', () => {
    expect(getPauseEnd(addStart(paused, '2027-01-09'))).toBe('2027-01-09');
  });

  it.each(['2027-01-07', '2027-01-11'])('follows the start that ended it to %s', (date) => {
    expect(getPauseEnd(addStart(addStart(paused, '2027-01-09'), date))).toBe(date);
  });

  it('continues after a start dated before the pause', () => {
    expect(getPauseEnd(addStart(paused, '2026-05-29'))).toBeNull();
  });

  it('continues after a future start', () => {
    expect(getPauseEnd(addStart(paused, '2027-01-20'))).toBeNull();
  });

  it('continues after an imported start', () => {
    expect(getPauseEnd(importPeriods(paused, [buildPeriod('2027-01-09')]))).toBeNull();
  });
});

describe('importPeriods', () => {
  it('adds a missing period with origin imported', () => {
    const period = buildPeriod('2026-11-06', '2026-11-10');
    expect(importPeriods(history, [period]).cycles[0]).toMatchObject({
      ...period,
      origin: 'imported',
    });
  });

  it.each(['2026-12-28', '2027-01-01', '2027-01-05'])('skips the duplicate start %s', (date) => {
    expect(importPeriods(history, [buildPeriod(date)])).toBe(history);
  });

  it('skips a start inside a logged period', () => {
    const ended = addPeriodEnd(history, '2027-01-08');
    expect(importPeriods(ended, [buildPeriod('2027-01-07')])).toBe(ended);
  });

  it('keeps the earlier of two imported starts within 4 days', () => {
    const periods = [buildPeriod('2026-11-08'), buildPeriod('2026-11-06')];
    expect(listStarts(importPeriods(EMPTY_HISTORY, periods))).toEqual(['2026-11-06']);
  });
});

describe('any sequence of edits', () => {
  const importPeriod = (base, date) => importPeriods(base, [buildPeriod(date, addDays(date, 6))]);
  const edits = fc.tuple(
    fc.constantFrom(addStart, importPeriod, removePeriodStart, addPeriodEnd, removePeriodEnd),
    fc.integer({ min: -60, max: 0 }).map((offset) => addDays(CURRENT_DATE, offset)),
  );
  const editedCycles = fc
    .array(edits, { maxLength: 40, size: 'max' })
    .map(
      (steps) => steps.reduce((base, [applyEdit, date]) => applyEdit(base, date), history).cycles,
    );

  it('keeps starts ascending and more than 4 days apart', () => {
    fc.assert(
      fc.property(editedCycles, (cycles) =>
        cycles
          .slice(1)
          .every((cycle, index) => countDaysBetween(cycles[index].startDate, cycle.startDate) > 4),
      ),
    );
  });

  it('keeps each period end inside its own cycle', () => {
    fc.assert(
      fc.property(editedCycles, (cycles) =>
        cycles.every(
          ({ startDate, periodEndDate }, index) =>
            periodEndDate === null ||
            (periodEndDate >= startDate &&
              periodEndDate < (cycles[index + 1]?.startDate ?? '9999')),
        ),
      ),
    );
  });
});
