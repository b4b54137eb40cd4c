import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');

it('infers starts from flow when the period_start column is missing', () => {
  const text = 'date,flow\n2026-03-02,light\n2026-03-03,heavy\n';
  expect(parseText(text).periodStarts).toEqual(['2026-03-02']);
});

it('starts no period from flow when the period_start column is present', () => {
  expect(parseText('date,flow,period_start\n2026-03-02,heavy,\n').periodStarts).toEqual([]);
});

it('pairs an end with its start in a file sorted newest first', () => {
  const text = 'date,period_start,period_end\n2026-03-06,,yes\n2026-03-02,yes,\n';
  expect(parseText(text).periods).toEqual([
    { startDate: '2026-03-02', periodEndDate: '2026-03-06', isExcluded: false },
  ]);
});

it('merges two rows of one date', () => {
  const text = 'date,flow,symptoms,mood,notes\n2026-03-02,light,A,2,am\n2026-03-02,heavy,B,4,pm\n';
  expect(parseText(text).days).toMatchObject([
    { fields: { flow: 'heavy', symptoms: ['A', 'B'], mood: 2, notes: 'am\npm' } },
  ]);
});

it.each([
  [',light,', 'It has no date.'],
  ['2027-01-12,light,', '“2027-01-12” is in the future.'],
  ['1926-03-02,light,', '“1926-03-02” is too long ago.'],
  ['2026-03-02,light,9', 'The mood column says “9”. It should be a whole number from 1 to 5.'],
  [
    '2026-03-02,lots,',
    'The flow column says “lots”. It should be none, spotting, light, medium or heavy.',
  ],
])('skips the row %s with its reason', (row, reason) => {
  expect(parseText(`date,flow,mood\n${row}\n`).skippedRows).toEqual([{ rowNumber: 2, reason }]);
});
