import type { IsoDate } from '@/domain/dates';

import { findCsvTable } from './csv/csv-table';
import { readClueData } from './formats/clue-data';
import { readClueMeasurements } from './formats/clue-measurements';
import { isDripHeader, readDripCsv } from './formats/drip-csv';
import { readFlo } from './formats/flo';
import { readBackup } from './formats/tidemark-backup';
import { isTidemarkHeader, readTidemarkCsv } from './formats/tidemark-csv';
import { createFailure, ImportFileError, MAX_IMPORT_FILE_BYTES } from './import-failures';
import type { ImportedRecords, ImportResult, ParsedHistoryFile } from './import-types';

/** zip, gzip, rar and 7z. A byte that is invalid in UTF-8 decodes to U+FFFD. */
const ARCHIVE_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06', '\x1F\uFFFD', 'Rar!\x1A', '7z\uFFFD'];
/** The byte order mark of UTF-16, decoded as UTF-8. */
const UTF16_SIGNATURE = '\uFFFD\uFFFD';
const JSON_START = /^\s*[[{][\s[{]*(?:"|$)/;
const EMPTY_CONTENT = /^\s*(?:\[\s*\]\s*|\{\s*\}\s*)?$/;

const ENCODING_WARNING =
  "Some characters in this file can't be read and will show as \uFFFD. To keep them, save the file as UTF-8 (in a spreadsheet, CSV UTF-8) and choose it again.";

const JSON_READERS = [
  { format: 'clue-measurements', readRecords: readClueMeasurements },
  { format: 'clue-data', readRecords: readClueData },
  { format: 'flo', readRecords: readFlo },
] as const;

function createResult(
  format: ParsedHistoryFile['format'],
  records: ImportedRecords,
  text: string,
): ImportResult {
  const { periods, days, skippedRows } = records;
  if (periods.length + days.length + skippedRows.length === 0) {
    return createFailure('empty');
  }
  return {
    ok: true,
    format,
    periodStarts: periods.map(({ startDate }) => startDate),
    ...records,
    warnings: text.includes('\uFFFD') ? [ENCODING_WARNING] : [],
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError('truncated');
  }
}

function parseJsonFile(text: string, currentDate: IsoDate): ImportResult {
  const json = parseJson(text);
  for (const { format, readRecords } of JSON_READERS) {
    const records = readRecords(json, currentDate);
    if (records) {
      return createResult(format, records, text);
    }
  }
  return readBackup(json) ?? createFailure('unknown');
}

function parseCsvFile(text: string, currentDate: IsoDate): ImportResult {
  const table = findCsvTable(text, (keys) => isDripHeader(keys) || isTidemarkHeader(keys));
  if (!table) {
    return createFailure('unknown');
  }
  return isTidemarkHeader(table.columnKeys)
    ? createResult('tidemark-csv', readTidemarkCsv(table, currentDate), text)
    : createResult('drip-csv', readDripCsv(table, currentDate), text);
}

/** Detects the format from the content of `text`, a file decoded as UTF-8. Never throws. */
export function parseImportFile(text: string, currentDate: IsoDate): ImportResult {
  if (text.length > MAX_IMPORT_FILE_BYTES) {
    return createFailure('too-large');
  }
  if (ARCHIVE_SIGNATURES.some((signature) => text.startsWith(signature))) {
    return createFailure('archive');
  }
  if (text.startsWith(UTF16_SIGNATURE) && text.slice(0, 4).includes('\0')) {
    return createFailure('encoding');
  }
  const content = text.replace(/^\uFEFF/, '');
  if (EMPTY_CONTENT.test(content)) {
    return createFailure('empty');
  }

  try {
    return JSON_START.test(content)
      ? parseJsonFile(content, currentDate)
      : parseCsvFile(content, currentDate);
  } catch (error) {
    // Any other error is an engine limit, such as the regular expression stack on a huge field.
    return createFailure(error instanceof ImportFileError ? error.failureCause : 'unknown');
  }
}
