import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');

const CLEAN_ROWS = [
  ['date', 'period_start', 'flow', 'mood', 'notes'],
  ['2026-03-02', 'yes', 'medium', '3', '"Tea, toast; ""bed"""'],
  ['2026-03-14', '', 'spotting', '', 'Walk'],
];
const joinRows = (rows, delimiter = ',') => rows.map((row) => `${row.join(delimiter)}\n`).join('');
const cleanText = joinRows(CLEAN_ROWS);

it.each([
  ['semicolons', joinRows(CLEAN_ROWS, ';')],
  ['tabs', joinRows(CLEAN_ROWS, '\t')],
  ['padded cells', joinRows(CLEAN_ROWS, ' , ')],
  ['CRLF', cleanText.replaceAll('\n', '\r\n')],
  ['CR', cleanText.replaceAll('\n', '\r')],
  ['mixed line endings', cleanText.replace('\n', '\r\n')],
  ['no final line break', cleanText.trimEnd()],
  ['other letter case', cleanText.replace('period_start', 'Period Start').replace('med', 'MED')],
  ['TRUE and FALSE', cleanText.replace('yes', 'TRUE').replace(',,', ',FALSE,')],
  ['decimal commas', joinRows(CLEAN_ROWS, ';').replace(';3;', ';3,0;')],
  ['reordered columns', joinRows(CLEAN_ROWS.map((row) => [...row].reverse()))],
  ['empty rows', cleanText.replaceAll('\n', '\n\n,,,,\n')],
  ['a title row', `My cycles, 2026\n\n${joinRows(CLEAN_ROWS, ';')}`],
  ['a sep= line', `sep=;\r\n${joinRows(CLEAN_ROWS, ';')}`],
  ['a repeated header and duplicate dates', cleanText + cleanText],
])('gives the result of the clean file with %s', (_, text) => {
  expect(parseText(text)).toEqual({ ...parseText(cleanText), ok: true, skippedRows: [] });
});

it('numbers a skipped row as a spreadsheet does', () => {
  const text = 'sep=,\nTitle\ndate,flow,notes\n\n2026-03-02,light,"two\nlines"\nsoon,light,\n';
  expect(parseText(text).skippedRows).toEqual([
    { rowNumber: 5, reason: "“soon” isn't a date we can read." },
  ]);
});

it('skips a row with more cells than columns instead of truncating its note', () => {
  expect(parseText('date,flow,notes\n2026-03-02,light,tea, toast\n').skippedRows).toEqual([
    { rowNumber: 2, reason: 'It has more cells than the file has columns.' },
  ]);
});
