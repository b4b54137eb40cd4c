import { buildHistory, buildTrackerData } from '@test/builders';

import { addPeriodEnd } from './cycle-edits';
import { getPeriodContext } from './period-context';

describe('getPeriodContext', () => {
  const data = buildTrackerData();

  it('counts the day after a period without a logged end as inside it', () => {
    expect(getPeriodContext(data, '2027-01-06').isInPeriod).toBe(true);
  });

  it('counts the second day after it as outside', () => {
    expect(getPeriodContext(data, '2027-01-07').isInPeriod).toBe(false);
  });

  it('counts the day after a logged end as outside', () => {
    const history = addPeriodEnd(buildHistory('2027-01-01'), '2027-01-05');
    expect(getPeriodContext(buildTrackerData({ history }), '2027-01-06').isInPeriod).toBe(false);
  });

  it('lists a start within 4 days as moved', () => {
    expect(getPeriodContext(data, '2027-01-05').movedStartDates).toEqual(['2027-01-01']);
  });

  it('does not list a start on the same date as moved', () => {
    expect(getPeriodContext(data, '2027-01-01').movedStartDates).toEqual([]);
  });

  it('offers no period end before the first start', () => {
    expect(getPeriodContext(data, '2026-12-31').canEndPeriod).toBe(false);
  });
});
