import { readFileSync } from 'node:fs';

import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');
const fixture = parseText(readFileSync('test/fixtures/import/clue-measurements.json', 'utf8'));
const parseMeasurement = (type, option) =>
  parseText(JSON.stringify([{ type, date: '2026-06-03', value: { option } }]));

it('merges the measurements of one date', () => {
  expect(fixture.days[1].fields).toMatchObject({
    flow: 'heavy',
    symptoms: ['Cramps', 'Tender breasts', 'Anxious', 'Mood swings'],
    energy: 1,
  });
});

it('creates no log for pain_free or an unsupported type', () => {
  const expectedDates = ['2026-06-03', '2026-06-04', '2026-06-18', '2026-07-02'];
  expect(fixture.days.map(({ date }) => date)).toEqual(expectedDates);
});

it('ignores the letter case and padding of a type', () => {
  expect(parseMeasurement(' Period ', 'Light').periodStarts).toEqual(['2026-06-03']);
});

it('skips an unknown flow', () => {
  expect(parseMeasurement('period', 'clots').skippedRows).toEqual([
    { rowNumber: 1, reason: "“clots” isn't a flow that we know." },
  ]);
});
