import fc from 'fast-check';

import { buildHistory, buildTrackerData, CURRENT_DATE } from '@test/builders';

import { addPeriodEnd, addPeriodStart, startPause } from './cycle-edits';
import { addDays } from './dates';
import { EMPTY_HISTORY } from './defaults';
import { getRingSegments, listTimelineDays } from './timeline';

const history = buildHistory('2027-01-01');
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const getDay = (data, date) => listTimelineDays(data, { startDate: date, endDate: date })[0];
const getPosition = (data, date) => getDay(data, date).position;
const findDates = (data, predicate) =>
  listTimelineDays(data, JANUARY)
    .filter(predicate)
    .map((day) => day.date);

describe('logged cycles', () => {
  it('places the tenth day after a start on follicular day 11', () => {
    expect(getPosition(buildTrackerData(), CURRENT_DATE)).toMatchObject({
      cycleDay: 11,
      phase: 'follicular',
    });
  });

  it('ends the menstrual phase on the logged end', () => {
    const data = buildTrackerData({ history: addPeriodEnd(history, '2027-01-03') });
    expect(getPosition(data, '2027-01-04').phase).toBe('follicular');
  });

  it('keeps the ovulation day of a cycle that ends after 40 days', () => {
    const ended = addPeriodStart(history, '2027-02-10', '2027-02-10');
    const data = buildTrackerData({ history: ended }, '2027-02-10');
    expect(getPosition(data, '2027-01-14').phase).toBe('ovulatory');
  });

  it('marks ovulation - 5 to ovulation + 1 as fertile', () => {
    const dates = findDates(buildTrackerData(), (day) => day.isFertile);
    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-09', '2027-01-15']);
  });
});

describe('days without a phase', () => {
  it('has no position without a cycle', () => {
    expect(getPosition(buildTrackerData({ history: EMPTY_HISTORY }), CURRENT_DATE)).toBeNull();
  });

  it('has no position before the first start', () => {
    expect(getPosition(buildTrackerData(), '2026-12-31')).toBeNull();
  });

  it('has no position from the first day of a pause', () => {
    const data = buildTrackerData({ history: startPause(history, '2027-01-03') });
    expect(findDates(data, (day) => day.position)).toEqual(['2027-01-01', '2027-01-02']);
  });

  it('has no position after cycle day 90', () => {
    const data = buildTrackerData({}, '2027-04-01');
    const days = listTimelineDays(data, { startDate: '2027-03-31', endDate: '2027-04-02' });
    expect(days.map((day) => day.position?.cycleDay)).toEqual([90, undefined, undefined]);
  });

  it('has no position more than 120 days ahead', () => {
    const days = listTimelineDays(buildTrackerData(), {
      startDate: '2027-05-11',
      endDate: '2027-05-12',
    });
    expect(days.map((day) => day.position?.cycleDay)).toEqual([19, undefined]);
  });
});

describe('projection', () => {
  it('marks the predicted period', () => {
    expect(findDates(buildTrackerData(), (day) => day.isPredictedPeriod)).toEqual([
      '2027-01-29',
      '2027-01-30',
      '2027-01-31',
    ]);
  });

  it('marks the remaining days of the current period', () => {
    const dates = findDates(buildTrackerData({}, '2027-01-03'), (day) => day.isPredictedPeriod);
    expect(dates.slice(0, 3)).toEqual(['2027-01-04', '2027-01-05', '2027-01-29']);
  });

  it('keeps counting luteal days after the predicted date', () => {
    expect(getPosition(buildTrackerData({}, '2027-02-03'), '2027-02-03')).toMatchObject({
      cycleDay: 34,
      phase: 'luteal',
    });
  });

  it.each(['2027-01-29', '2027-02-03'])('on %s assumes a start tomorrow', (currentDate) => {
    expect(getPosition(buildTrackerData({}, currentDate), addDays(currentDate, 1)).cycleDay).toBe(
      1,
    );
  });

  it('marks no past date as a predicted period', () => {
    expect(findDates(buildTrackerData({}, '2027-02-03'), (day) => day.isPredictedPeriod)).toEqual(
      [],
    );
  });

  it('returns the same day for every range that contains it', () => {
    const data = buildTrackerData({ history: buildHistory('2027-01-01', [24, 95, 26, 40]) });
    const days = listTimelineDays(data, { startDate: '2026-06-01', endDate: '2027-06-01' });
    fc.assert(
      fc.property(fc.constantFrom(...days), (day) => {
        expect(getDay(data, day.date)).toEqual(day);
      }),
    );
  });
});

describe('with an expectedStartDate', () => {
  const data = buildTrackerData({ history: { ...history, expectedStartDate: '2027-02-05' } });

  it('starts the next cycle on that date', () => {
    expect(getPosition(data, '2027-02-05').cycleDay).toBe(1);
  });

  it('does not move ovulation', () => {
    expect(findDates(data, (day) => day.position.phase === 'ovulatory')).toEqual([
      '2027-01-13',
      '2027-01-14',
      '2027-01-15',
    ]);
  });
});

describe('getRingSegments', () => {
  const listDayCounts = (data, date) =>
    getRingSegments(getPosition(data, date)).map((segment) => segment.dayCount);

  it('covers the predicted length', () => {
    expect(listDayCounts(buildTrackerData(), CURRENT_DATE)).toEqual([5, 7, 3, 13]);
  });

  it('extends the luteal segment to today when the period is overdue', () => {
    expect(listDayCounts(buildTrackerData({}, '2027-02-03'), '2027-02-03')).toEqual([5, 7, 3, 19]);
  });

  it('covers at most 90 days', () => {
    const data = buildTrackerData({ history: buildHistory('2027-01-01', [120]) });
    expect(listDayCounts(data, '2026-10-01')).toEqual([5, 7, 3, 75]);
  });
});
