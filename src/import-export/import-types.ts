import type { ImportedPeriod } from '@/domain/cycle-edits';
import type { IsoDate, IsoTimestamp } from '@/domain/dates';
import type { DayLogFields, RecordSnapshot } from '@/domain/models';

export interface ImportedDay {
  date: IsoDate;
  fields: DayLogFields;
}

export interface SkippedRow {
  /** 1-based: the spreadsheet row of a CSV file, or the entry's position in a JSON array. */
  rowNumber: number;
  /** User-facing. */
  reason: string;
}

/** The shape that every format maps to. */
export interface ImportedRecords {
  /** Ascending by `startDate`, without duplicates. */
  periods: ImportedPeriod[];
  /** Ascending by `date`, without duplicates or empty logs. */
  days: ImportedDay[];
  skippedRows: SkippedRow[];
}

interface ParsedFileBase extends ImportedRecords {
  ok: true;
  periodStarts: IsoDate[];
  /** User-facing notices about the file as a whole. */
  warnings: string[];
}

export interface ParsedHistoryFile extends ParsedFileBase {
  format: 'tidemark-csv' | 'drip-csv' | 'clue-measurements' | 'clue-data' | 'flo';
}

export interface ParsedBackupFile extends ParsedFileBase {
  format: 'tidemark-backup';
  createdAt: IsoTimestamp;
  snapshot: RecordSnapshot;
}

export type ParsedFile = ParsedHistoryFile | ParsedBackupFile;
export type ImportFormat = ParsedFile['format'];

export type ImportFailureCause =
  | 'archive'
  | 'unknown'
  | 'empty'
  | 'truncated'
  | 'encoding'
  | 'not-text'
  | 'newer-backup'
  | 'invalid-backup'
  | 'ambiguous-dates'
  | 'too-large';

export interface ImportFailure {
  ok: false;
  cause: ImportFailureCause;
  /** User-facing: names the cause and what to do. */
  message: string;
  periodStarts: [];
}

export type ImportResult = ParsedFile | ImportFailure;
