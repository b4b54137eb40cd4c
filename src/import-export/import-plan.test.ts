import { createCycle, importPeriods } from '@/domain/cycle-edits';
import { EMPTY_DAY_LOG_FIELDS, mergeDayLog } from '@/domain/day-logs';
import { EMPTY_HISTORY } from '@/domain/defaults';
import { partitionByMonth } from '@/domain/monthly-records';

import { planImport } from './import-plan';
import { parseImportFile } from './parse-import-file';

const file = parseImportFile('date,flow\n2026-03-02,light\n2026-03-30,heavy\n', '2027-01-11');
const updatedAt = '2027-01-11T08:00:00.000Z';

const buildHistory = (startDate) => ({ ...EMPTY_HISTORY, cycles: [createCycle(startDate)] });
const buildLogs = (days) =>
  partitionByMonth(
    days.map((day) => mergeDayLog(undefined, { ...day, source: 'phone', updatedAt })),
  );

it('adds everything to an empty app', () => {
  expect(planImport(file, EMPTY_HISTORY, {})).toEqual({
    newPeriods: file.periods,
    newDays: file.days,
    existingPeriodCount: 0,
    existingDayCount: 0,
    dateSpan: { startDate: '2026-03-02', endDate: '2026-03-30' },
  });
});

it('leaves a day that has a log unchanged', () => {
  const dayLogs = buildLogs([{ date: '2026-03-02', fields: { mood: 4 } }]);
  expect(planImport(file, EMPTY_HISTORY, dayLogs)).toMatchObject({
    newDays: [{ date: '2026-03-30' }],
    existingDayCount: 1,
  });
});

it('adds a day whose log was deleted', () => {
  const dayLogs = buildLogs([{ date: '2026-03-02', fields: EMPTY_DAY_LOG_FIELDS }]);
  expect(planImport(file, EMPTY_HISTORY, dayLogs).newDays).toEqual(file.days);
});

it('treats a start 4 days from an existing one as the same period', () => {
  expect(planImport(file, buildHistory('2026-03-06'), {})).toMatchObject({
    newPeriods: [{ startDate: '2026-03-30' }],
    existingPeriodCount: 1,
  });
});

it('adds a start 5 days from an existing one', () => {
  expect(planImport(file, buildHistory('2026-03-07'), {}).newPeriods).toEqual(file.periods);
});

it('adds nothing on a second import', () => {
  const { newPeriods, newDays } = planImport(file, EMPTY_HISTORY, {});
  const plan = planImport(file, importPeriods(EMPTY_HISTORY, newPeriods), buildLogs(newDays));
  expect(plan).toMatchObject({ newPeriods: [], newDays: [] });
});

it('has no date span when every row was skipped', () => {
  const skippedFile = parseImportFile('date,flow\nsoon,light\n', '2027-01-11');
  expect(planImport(skippedFile, EMPTY_HISTORY, {}).dateSpan).toBeNull();
});
