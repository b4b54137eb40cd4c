import type { ImportFailure, ImportFailureCause } from './import-types';

export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;

const FAILURE_MESSAGES: Record<ImportFailureCause, string> = {
  archive:
    'This file is a compressed archive. Unzip it in your Files app, then choose the JSON or CSV file inside. If it is a spreadsheet, save it as CSV first.',
  unknown:
    "We don't recognise this file. Choose a Tidemark backup or CSV, a drip CSV, or an export from Clue or Flo.",
  empty:
    'This file is empty: it has no periods or logged days. Export your data again, then choose the new file.',
  truncated:
    'This file is incomplete or damaged. Download or export it again, then choose the new copy.',
  encoding:
    "This file is saved in a text encoding that we can't read. Save it again as UTF-8 (in a spreadsheet, CSV UTF-8), then choose the new copy.",
  'not-text':
    "We couldn't read this file as text. If it is a compressed archive, unzip it and choose the file inside. If it is a spreadsheet, save it as CSV UTF-8 first.",
  'newer-backup':
    'This backup was made by a newer version of Tidemark. Update the app, then try again.',
  'invalid-backup':
    "This backup is damaged, so we can't restore it safely. Choose another backup, or make a new one on the phone it came from.",
  'ambiguous-dates':
    "The dates in this file are ambiguous: we can't tell whether the day or the month comes first. Change the date column to year-month-day, like 2026-03-31, then try again.",
  'too-large':
    'This file is too large: the limit is 20 MB. Check that it is the export itself, or split a CSV into smaller files and import each one.',
};

export function createFailure(cause: ImportFailureCause): ImportFailure {
  return { ok: false, cause, message: FAILURE_MESSAGES[cause], periodStarts: [] };
}

export const TOO_LARGE_FAILURE = createFailure('too-large');

/** Rejects the whole file. `parseImportFile` converts it to an `ImportFailure`. */
export class ImportFileError extends Error {
  readonly failureCause: ImportFailureCause;

  constructor(failureCause: ImportFailureCause) {
    super(`Import file rejected: ${failureCause}`);
    this.failureCause = failureCause;
  }
}
