import { readFileSync } from 'node:fs';

import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');
const fixture = parseText(readFileSync('test/fixtures/import/flo.json', 'utf8'));

it('reads the periods in ascending order and excludes a pregnancy', () => {
  expect(fixture.periods).toEqual([
    { startDate: '2025-08-23', periodEndDate: '2025-08-28', isExcluded: false },
    { startDate: '2025-09-21', periodEndDate: '2025-09-25', isExcluded: true },
  ]);
});

it('skips a predicted period', () => {
  expect(fixture.skippedRows).toEqual([{ rowNumber: 3, reason: '“2098-03-01” is in the future.' }]);
});

it('omits the predicted end of the ongoing period', () => {
  const cycles = [{ period_start_date: '2027-01-10', period_end_date: '2027-01-14' }];
  const { periods } = parseText(JSON.stringify({ operationalData: { cycles } }));
  expect(periods).toEqual([{ startDate: '2027-01-10', periodEndDate: null, isExcluded: false }]);
});
