import { readFileSync } from 'node:fs';

import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');

it('reads pain, mood and tags as symptoms', () => {
  const { days } = parseText(readFileSync('test/fixtures/import/clue.cluedata', 'utf8'));
  expect(days[1].fields.symptoms).toEqual(['Cramps', 'Tender breasts', 'Sensitive', 'IUD check']);
});

it('skips a malformed entry and reads the others', () => {
  const result = parseText('{"data":[null,{"day":"2021-01-01","period":"light"}]}');
  expect(result).toMatchObject({ periodStarts: ['2021-01-01'], skippedRows: [{ rowNumber: 1 }] });
});
