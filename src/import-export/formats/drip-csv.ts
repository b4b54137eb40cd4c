import type { IsoDate } from '@/domain/dates';
import { EMPTY_DAY_LOG_FIELDS } from '@/domain/day-logs';
import type { Flow } from '@/domain/models';
import {
  readBoolean,
  readCsvRows,
  readInteger,
  type DatedCsvRow,
} from '@/import-export/csv/csv-rows';
import { toColumnKey, type CsvTable } from '@/import-export/csv/csv-table';
import type { ImportedDay, ImportedRecords } from '@/import-export/import-types';
import { inferPeriods } from '@/import-export/infer-periods';
import { mergeDays } from '@/import-export/merge-days';
import { toSymptomLabel } from '@/import-export/symptom-labels';

/** Indexed by `bleeding.value`. */
const BLEEDING_FLOWS: readonly Flow[] = ['spotting', 'light', 'medium', 'heavy'];

const SYMPTOM_COLUMNS = [
  'pain.cramps',
  'pain.ovulationPain',
  'pain.headache',
  'pain.backache',
  'pain.nausea',
  'pain.tenderBreasts',
  'pain.migraine',
  'mood.happy',
  'mood.sad',
  'mood.stressed',
  'mood.balanced',
  'mood.fine',
  'mood.anxious',
  'mood.energetic',
  'mood.fatigue',
  'mood.angry',
].map((name) => ({ name, label: toSymptomLabel(name.slice(name.indexOf('.') + 1)) }));

const NOTE_COLUMNS = [
  { name: 'note.value', prefix: '' },
  { name: 'pain.note', prefix: 'Pain: ' },
  { name: 'mood.note', prefix: 'Mood: ' },
  { name: 'temperature.note', prefix: 'Temperature: ' },
  { name: 'sex.note', prefix: 'Sex: ' },
];

const COLUMN_KEYS = new Set(
  [
    'bleeding.value',
    'temperature.value',
    ...[...SYMPTOM_COLUMNS, ...NOTE_COLUMNS].map(({ name }) => name),
  ].map(toColumnKey),
);

interface DripDay extends ImportedDay {
  isBleedingExcluded: boolean;
}

export function isDripHeader(columnKeys: readonly string[]): boolean {
  return columnKeys.includes('date') && columnKeys.some((key) => COLUMN_KEYS.has(key));
}

/**
 * drip doubles quotes in unquoted fields too, and a spreadsheet saves them still doubled. Text with
 * a comma, a line break or an unpaired quote came from a quoted field and is already unescaped.
 */
function unescapeNote(text: string): string {
  const wasQuoted = /[,\r\n"]/.test(text.replaceAll('""', ''));
  return wasQuoted ? text.replace(/\r\n?/g, '\n') : text.replaceAll('""', '"');
}

function readNotes(row: DatedCsvRow): string {
  return NOTE_COLUMNS.flatMap(({ name, prefix }) => {
    const text = row.getCell(name).trim();
    return text === '' ? [] : [prefix + unescapeNote(text)];
  }).join('\n');
}

function readDay(row: DatedCsvRow): DripDay {
  const bleeding = readInteger(row, 'bleeding.value', { min: 0, max: BLEEDING_FLOWS.length - 1 });
  const symptomColumns = SYMPTOM_COLUMNS.filter(({ name }) => readBoolean(row, name));
  return {
    date: row.date,
    fields: {
      ...EMPTY_DAY_LOG_FIELDS,
      flow: BLEEDING_FLOWS[bleeding ?? -1] ?? 'none',
      symptoms: symptomColumns.map(({ label }) => label),
      notes: readNotes(row),
    },
    isBleedingExcluded: readBoolean(row, 'bleeding.exclude'),
  };
}

export function readDripCsv(table: CsvTable, currentDate: IsoDate): ImportedRecords {
  const { values, skippedRows } = readCsvRows(table, currentDate, readDay);
  const periods = inferPeriods(values.filter((day) => !day.isBleedingExcluded));
  return { periods, days: mergeDays(values), skippedRows };
}
