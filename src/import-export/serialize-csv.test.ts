import Papa from 'papaparse';

import { createCycle } from '@/domain/cycle-edits';
import { mergeDayLog } from '@/domain/day-logs';
import { createProfile, EMPTY_HISTORY } from '@/domain/defaults';
import { getSampleId } from '@/domain/sample-id';

import { serializeCsv } from './serialize-csv';

const currentDate = '2027-01-11';
const updatedAt = '2027-01-11T08:00:00.000Z';
const profile = createProfile('profile', updatedAt);
const emptySnapshot = {
  profile,
  history: EMPTY_HISTORY,
  dayLogs: [],
  samples: [],
  actionLogs: [],
  sessions: [],
};

const buildLog = (date, fields) =>
  mergeDayLog(undefined, { date, source: 'phone', updatedAt, fields });
const exportText = (records) => serializeCsv({ ...emptySnapshot, ...records }, currentDate);
const exportRows = (records) =>
  Papa.parse(exportText(records), { header: true, skipEmptyLines: true }).data;

it('starts with a byte order mark and ends rows with CRLF', () => {
  expect(exportText({})).toMatch(/^\uFEFFdate,.+\r\n2027-01-11,+\r\n$/);
});

it('writes one row per day from the first record to the current date', () => {
  const rows = exportRows({ dayLogs: [buildLog('2027-01-09', { mood: 3 })] });
  expect(rows.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-10', '2027-01-11']);
});

it('includes a log that is later than the current date', () => {
  const rows = exportRows({ dayLogs: [buildLog('2027-01-12', { mood: 3 })] });
  expect(rows.at(-1)).toMatchObject({ date: '2027-01-12', mood: '3' });
});

it('writes the cycle day, phase, scores and rating', () => {
  const [row] = exportRows({ history: { ...EMPTY_HISTORY, cycles: [createCycle(currentDate)] } });
  expect(row).toMatchObject({
    period_start: 'yes',
    cycle_day: '1',
    phase: 'menstrual',
    focus_score: '52',
    decision_score: '60',
    creativity_score: '58',
    resilience_score: '46',
    communication_score: '49',
    energy_score: '45',
    rating: 'B',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+2'])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    const [row] = exportRows({ dayLogs: [buildLog(currentDate, { notes: text })] });
    expect(row.notes).toBe(`'${text}`);
  },
);

it('prefixes symptoms that start like a formula', () => {
  const [row] = exportRows({ dayLogs: [buildLog(currentDate, { symptoms: ['=A1', 'Cramps'] })] });
  expect(row.symptoms).toBe("'=A1; Cramps");
});

it('writes a negative temperature deviation as a number', () => {
  const store = 'healthkit';
  const id = getSampleId('temp_c', currentDate);
  const [row] = exportRows({
    profile: {
      ...profile,
      calibrationState: 'calibrated',
      temperatureBaseline: { store, mean: 35.5 },
    },
    samples: [{ id, date: currentDate, kind: 'temp_c', value: 35.3, store }],
  });
  expect(row).toMatchObject({ temperature_c: '35.3', temperature_deviation_c: '-0.2' });
});
