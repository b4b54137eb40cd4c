import type { ProgressListener } from '@/db/journal';
import { readCollection } from '@/db/read-records';
import { importPeriods } from '@/domain/cycle-edits';
import { listMonths } from '@/domain/dates';
import { createPhoneEdit, isDayLogEmpty, mergeDayLog, omitEmptyFields } from '@/domain/day-logs';
import type { RecordSnapshot } from '@/domain/models';
import { partitionByMonth } from '@/domain/monthly-records';
import {
  createFailure,
  MAX_IMPORT_FILE_BYTES,
  TOO_LARGE_FAILURE,
} from '@/import-export/import-failures';
import { getDateSpan, planImport, type ImportPlan } from '@/import-export/import-plan';
import type {
  ImportResult,
  ParsedBackupFile,
  ParsedHistoryFile,
} from '@/import-export/import-types';
import { parseImportFile } from '@/import-export/parse-import-file';
import type { PickedFile } from '@/services/files';

import { launchApp } from './lifecycle';
import { selectCurrentDate, selectHistory, selectProfile } from './selectors';
import type { AppThunk } from './types';
import { writeRecords } from './write-records';

export type ImportPreview =
  | { kind: 'failure'; message: string }
  | { kind: 'restore'; file: ParsedBackupFile }
  | { kind: 'merge'; file: ParsedHistoryFile; plan: ImportPlan };

async function parsePickedFile(picked: PickedFile, currentDate: string): Promise<ImportResult> {
  try {
    if (picked.sizeBytes > MAX_IMPORT_FILE_BYTES) return TOO_LARGE_FAILURE;
    const text = await picked.readText().catch(() => null);
    return text === null ? createFailure('not-text') : parseImportFile(text, currentDate);
  } finally {
    picked.releaseCopy();
  }
}

/** Lets the user pick a file and describes what importing it would do. It writes nothing. */
export function previewImport(): AppThunk<ImportPreview | null> {
  return async (_dispatch, getState, { files, repository }) => {
    const picked = await files.pickFile();
    if (!picked) return null;
    const file = await parsePickedFile(picked, selectCurrentDate(getState()));
    if (!file.ok) return { kind: 'failure', message: file.message };
    if (file.format === 'tidemark-backup') return { kind: 'restore', file };

    const dateSpan = getDateSpan(file);
    const months = dateSpan ? listMonths(dateSpan) : [];
    const { value: storedLogs } = await repository.runSession((session) =>
      readCollection(session, 'dayLogs', months),
    );
    const plan = planImport(file, selectHistory(getState()), storedLogs);
    return { kind: 'merge', file, plan };
  };
}

/** Only adds, so an interruption loses nothing and a repeat completes the import. */
export function mergeImport(
  { periods, days }: ParsedHistoryFile,
  onProgress?: ProgressListener,
): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      writeRecords(async (writer) => {
        await writer.updateDocument('history', (history) => importPeriods(history, periods));
        const months = Object.entries(
          partitionByMonth(days.map((day) => ({ ...day, id: day.date }))),
        );
        for (const [index, [month, importedDays]] of months.entries()) {
          await writer.updateMonth('dayLogs', month, (stored) => {
            const logs = { ...stored };
            for (const { date, fields } of Object.values(importedDays)) {
              const log = stored[date];
              if (log && !isDayLogEmpty(log)) continue;
              // A timestamp on an empty field would reject a watch check-in that is still queued.
              const edit = createPhoneEdit(log, date, omitEmptyFields(fields), clock.getTimeMs());
              logs[date] = mergeDayLog(log, edit);
            }
            return logs;
          });
          onProgress?.((index + 1) / months.length);
        }
      }),
    );
}

/** Replaces every record. Device settings and health access stay as they are. */
export function restoreBackup(snapshot: RecordSnapshot, onProgress?: ProgressListener): AppThunk {
  return async (dispatch, getState, { repository }) => {
    const profile = {
      ...snapshot.profile,
      healthAuthorized: selectProfile(getState()).healthAuthorized,
    };
    try {
      await repository.replaceRecords({ ...snapshot, profile }, onProgress);
    } finally {
      await dispatch(launchApp());
    }
  };
}
