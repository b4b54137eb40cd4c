import { buildDayLog, buildHistory, buildTrackerData, CURRENT_DATE } from '@test/builders';

import { addPeriodEnd } from './cycle-edits';
import { addDays } from './dates';
import {
  applyPeriodFlags,
  EMPTY_DAY_ENTRY,
  getDayEntry,
  listCustomSymptoms,
  pickDayLogFields,
} from './day-entry';

const history = addPeriodEnd(buildHistory('2027-01-01'), '2027-01-04');

describe('getDayEntry', () => {
  it('returns the empty entry for a date without records', () => {
    expect(getDayEntry(buildTrackerData(), CURRENT_DATE)).toEqual(EMPTY_DAY_ENTRY);
  });

  it('returns the log fields without their metadata', () => {
    const data = buildTrackerData({ dayLogs: [buildDayLog(CURRENT_DATE, { sleepFelt: 4 })] });
    expect(getDayEntry(data, CURRENT_DATE)).toEqual({ ...EMPTY_DAY_ENTRY, sleepFelt: 4 });
  });

  it('does not derive a period start from flow', () => {
    const data = buildTrackerData({ dayLogs: [buildDayLog(CURRENT_DATE, { flow: 'heavy' })] });
    expect(getDayEntry(data, CURRENT_DATE).isPeriodStart).toBe(false);
  });

  it.each([
    ['isPeriodStart', '2027-01-01'],
    ['isPeriodEnd', '2027-01-04'],
  ])('reads %s from the history', (flag, date) => {
    expect(getDayEntry(buildTrackerData({ history }), date)).toEqual({
      ...EMPTY_DAY_ENTRY,
      [flag]: true,
    });
  });

  it.each([
    ['2027-01-12', true],
    [CURRENT_DATE, false],
  ])('reports an expected start on %s as isPeriodStart %s', (date, expected) => {
    const data = buildTrackerData({ history: { ...history, expectedStartDate: date } });
    expect(getDayEntry(data, date).isPeriodStart).toBe(expected);
  });
});

describe('applyPeriodFlags', () => {
  const applyFlags = (date, flags) => applyPeriodFlags(history, date, flags, CURRENT_DATE);

  it('changes nothing for omitted flags', () => {
    expect(applyFlags('2027-01-01', {})).toBe(history);
  });

  it('records a one-day period from both flags', () => {
    const { cycles } = applyFlags('2027-01-10', { isPeriodStart: true, isPeriodEnd: true });
    expect(cycles[1]).toMatchObject({ startDate: '2027-01-10', periodEndDate: '2027-01-10' });
  });

  it('removes a start', () => {
    expect(applyFlags('2027-01-01', { isPeriodStart: false }).cycles).toEqual([]);
  });

  it('removes an end', () => {
    expect(applyFlags('2027-01-04', { isPeriodEnd: false }).cycles[0].periodEndDate).toBeNull();
  });

  it('ignores an end on a future date', () => {
    expect(applyFlags('2027-01-12', { isPeriodEnd: true })).toBe(history);
  });
});

describe('pickDayLogFields', () => {
  it('keeps only the defined log fields', () => {
    expect(pickDayLogFields({ mood: null, energy: undefined, isPeriodStart: true })).toStrictEqual({
      mood: null,
    });
  });
});

describe('listCustomSymptoms', () => {
  it('lists each symptom once, most recent first', () => {
    const logs = [
      buildDayLog('2027-01-01', { symptoms: ['Dizzy', 'Acne'] }),
      buildDayLog('2027-01-02', { symptoms: ['Acne'] }),
    ];
    expect(listCustomSymptoms(logs)).toEqual(['Acne', 'Dizzy']);
  });

  it('omits the default symptoms', () => {
    expect(listCustomSymptoms([buildDayLog(CURRENT_DATE, { symptoms: ['Cramps'] })])).toEqual([]);
  });

  it('lists at most 12 symptoms', () => {
    const logs = Array.from({ length: 13 }, (_, index) =>
      buildDayLog(addDays(CURRENT_DATE, -index), { symptoms: [`Symptom ${index}`] }),
    );
    expect(listCustomSymptoms(logs)).toHaveLength(12);
  });
});
