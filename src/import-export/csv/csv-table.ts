import Papa from 'papaparse';

import { ImportFileError } from '@/import-export/import-failures';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
/** Excel reads this line as a directive and does not show it as a row. */
const SEPARATOR_LINE = /^"?sep=.*(?:\r\n?|\n)/i;
const UNCLOSED_QUOTE = /^"[^"]*(?:""[^"]*)*$/;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** The header cells, each passed through `toColumnKey`. */
  columnKeys: string[];
  /** The rows below the header, without empty rows and repeated headers. */
  rows: CsvRow[];
}

/** Makes `Period start`, `period_start` and `PERIOD.START` equal. */
export function toColumnKey(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/**
 * Rewrites what Papa Parse would misread: mixed line endings, padding around fields, and quotes in
 * an unquoted field. drip writes the note `"off" day` as `""off"" day`, which would otherwise open
 * a quoted field and consume the following rows.
 */
function normalizeFields(text: string, delimiter: string): string {
  const quotedField = ` *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\r\\n]|$)`;
  const unquotedField = `([^${delimiter}\\r\\n]+)`;
  const tokens = new RegExp(`${quotedField}|${unquotedField}|\\r\\n?`, 'g');

  return text.replace(tokens, (_, quoted?: string, unquoted?: string) => {
    if (unquoted === undefined) {
      return quoted ?? '\n';
    }
    const field = unquoted.trim();
    const hasLiteralQuotes = field.includes('"') && !UNCLOSED_QUOTE.test(field);
    return hasLiteralQuotes ? `"${field.replaceAll('"', '""')}"` : field;
  });
}

function parseCells(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(normalizeFields(text, delimiter), { delimiter, newline: '\n' });
}

/** A file that ends inside a data row has no final line break, and only that row is short. */
function isLastRowTruncated(text: string, { columnKeys, rows }: CsvTable): boolean {
  const shortRowIndex = rows.findIndex(({ cells }) => cells.length < columnKeys.length);
  return (
    shortRowIndex > 0 &&
    shortRowIndex === rows.length - 1 &&
    /^\d/.test(rows[shortRowIndex]?.cells[columnKeys.indexOf('date')] ?? '0') &&
    !/[\r\n]$/.test(text)
  );
}

function parseTable(text: string, delimiter: string, headerIndex: number): CsvTable {
  const { data, errors } = parseCells(text, delimiter);
  const header = data[headerIndex] ?? [];
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell.trim() && cell !== header[index]));
  const table = { columnKeys: header.map(toColumnKey), rows };

  if (errors.length > 0 || isLastRowTruncated(text, table)) {
    throw new ImportFileError('truncated');
  }
  return table;
}

/**
 * Returns null when no row near the top satisfies `isHeader`. The header decides the delimiter,
 * because Papa Parse's guess is misled by title rows and decimal commas.
 */
export function findCsvTable(
  fileText: string,
  isHeader: (columnKeys: string[]) => boolean,
): CsvTable | null {
  const text = fileText.replace(SEPARATOR_LINE, '');
  for (const delimiter of DELIMITERS) {
    const { data } = parseCells(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    const headerIndex = data.findIndex((cells) => isHeader(cells.map(toColumnKey)));
    if (headerIndex !== -1) {
      return parseTable(text, delimiter, headerIndex);
    }
  }
  return null;
}
