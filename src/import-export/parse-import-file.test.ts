import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { isValidDate } from '@/domain/dates';

import { MAX_IMPORT_FILE_BYTES } from './import-failures';
import { parseImportFile } from './parse-import-file';

const currentDate = '2027-01-11';
const parseText = (text) => parseImportFile(text, currentDate);
const readFixture = (name) => readFileSync(`test/fixtures/${name}`, 'utf8');

const FIXTURES = [
  ['backup-v1.json', 'tidemark-backup', ['2026-09-02', '2026-12-05']],
  ['import/tidemark.csv', 'tidemark-csv', ['2026-03-02', '2026-03-30']],
  ['import/drip.csv', 'drip-csv', ['2026-05-01', '2026-05-28']],
  ['import/clue-measurements.json', 'clue-measurements', ['2026-06-03', '2026-07-02']],
  ['import/clue.cluedata', 'clue-data', ['2021-02-28', '2021-03-29']],
  ['import/flo.json', 'flo', ['2025-08-23', '2025-09-21']],
];

describe('format detection', () => {
  it.each(FIXTURES)('reads %s as %s', (name, format, periodStarts) => {
    expect(parseText(readFixture(name))).toMatchObject({ ok: true, format, periodStarts });
  });

  it.each(FIXTURES)('ignores a byte order mark in %s', (name) => {
    expect(parseText(`\uFEFF${readFixture(name)}`)).toEqual(parseText(readFixture(name)));
  });

  it('warns about bytes that were not UTF-8', () => {
    const text = Buffer.from('date,flow,notes\n2026-03-02,light,café\n', 'latin1').toString();
    expect(parseText(text).warnings).toEqual([expect.stringContaining('UTF-8')]);
  });
});

describe('failures', () => {
  it.each([
    ['a zip file', 'archive', 'PK\x03\x04\x14\0'],
    ['a gzip file', 'archive', Buffer.from([0x1f, 0x8b, 8, 0]).toString()],
    ['UTF-16 text', 'encoding', Buffer.from('\uFEFFdate,flow', 'utf16le').toString()],
    ['whitespace', 'empty', ' \r\n'],
    ['an empty array', 'empty', '[]'],
    ['a header without rows', 'empty', 'date,bleeding.value\n'],
    ['prose', 'unknown', 'Shopping list'],
    ['an unrelated CSV', 'unknown', 'date,amount\n2026-03-02,12\n'],
    ['unrelated JSON', 'unknown', '{"data":[{"name":"a"}]}'],
    ['half of a backup', 'truncated', readFixture('backup-v1.json').slice(0, 900)],
    ['an unclosed quote', 'truncated', 'date,flow,notes\n2026-03-02,light,"long da'],
    ['a partial last row', 'truncated', 'date,flow,notes\n2026-03-02,light,\n2026-03-03,li'],
  ])('rejects %s as %s', (_, cause, text) => {
    expect(parseText(text)).toEqual({
      ok: false,
      cause,
      message: expect.any(String),
      periodStarts: [],
    });
  });

  it('rejects text over the size limit', () => {
    expect(parseText('a'.repeat(MAX_IMPORT_FILE_BYTES + 1)).cause).toBe('too-large');
  });
});

describe('malformed input', () => {
  function expectValidResult(text) {
    const { periodStarts } = parseText(text);
    const isAscending = (date, index) => date > (periodStarts[index - 1] ?? '');
    expect(periodStarts.filter(isValidDate).filter(isAscending)).toEqual(periodStarts);
  }

  it('returns a result for arbitrary text', () => {
    fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), expectValidResult));
  });

  it.each(FIXTURES)('returns a result for a mutated %s', (name) => {
    const text = readFixture(name);
    const insertion = fc.oneof(fc.string(), fc.constantFrom('"', ',', '\n', 'null', '9'));
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(20), insertion, (index, length, inserted) =>
        expectValidResult(text.slice(0, index) + inserted + text.slice(index + length)),
      ),
      { numRuns: 300 },
    );
  });
});
