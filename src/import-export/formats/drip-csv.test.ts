import { readFileSync } from 'node:fs';

import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');
const fixture = parseText(readFileSync('test/fixtures/import/drip.csv', 'utf8'));
const getFields = (date) => fixture.days.find((day) => day.date === date).fields;

it('reads bleeding value 0 as spotting', () => {
  expect(getFields('2026-04-30').flow).toBe('spotting');
});

it('keeps excluded bleeding as a log', () => {
  expect(getFields('2026-05-15').flow).toBe('light');
});

it('starts no period on excluded bleeding', () => {
  expect(fixture.periodStarts).not.toContain('2026-05-15');
});

it('maps symptoms to the default labels', () => {
  expect(getFields('2026-05-29').symptoms).toEqual(['Cramps', 'Fatigue']);
  expect(getFields('2026-05-02').symptoms).toEqual(['Back pain']);
});

it.each([
  ['a line break', '2026-05-28', 'café with Zoë,\nhome by ten'],
  ['doubled quotes inside an unquoted field', '2026-05-02', 'a "slow" start'],
  ['doubled quotes at the start of an unquoted field', '2026-05-04', '"quiet" morning'],
  ['text from pain.note', '2026-05-29', 'Pain: left side'],
])('reads a note with %s', (_, date, expectedNotes) => {
  expect(getFields(date).notes).toBe(expectedNotes);
});

it('unescapes doubled quotes that a spreadsheet saved again', () => {
  const { days } = parseText('date,note.value\n2026-05-02,"a """"slow"""" start"\n');
  expect(days[0].fields.notes).toBe('a "slow" start');
});

it('keeps a note that is longer than the form allows', () => {
  const notes = 'a'.repeat(2000);
  expect(parseText(`date,note.value\n2026-05-02,${notes}\n`).days[0].fields.notes).toBe(notes);
});
