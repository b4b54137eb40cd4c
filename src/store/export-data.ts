import { readSnapshot } from '@/db/read-records';
import { toTimestamp } from '@/domain/dates';
import { MAX_IMPORT_FILE_BYTES } from '@/import-export/import-failures';
import { serializeBackup } from '@/import-export/serialize-backup';
import { serializeCsv } from '@/import-export/serialize-csv';

import { runLogged } from './run-logged';
import { selectCurrentDate } from './selectors';
import type { AppThunk } from './types';
import { updateDeviceSettings } from './write-records';

/** `partial` means that unreadable keys were left out. */
export type ExportOutcome = 'complete' | 'partial' | 'tooLargeToRestore';

export function exportCsv(): AppThunk<ExportOutcome> {
  return async (_dispatch, getState, { repository, files }) => {
    const { value: snapshot, unreadableKeys } = await repository.runSession(readSnapshot);
    const currentDate = selectCurrentDate(getState());
    const text = serializeCsv(snapshot, currentDate);
    await files.shareFile({ name: `tidemark-${currentDate}.csv`, mimeType: 'text/csv', text });
    return unreadableKeys.length > 0 ? 'partial' : 'complete';
  };
}

export function exportBackup(): AppThunk<ExportOutcome> {
  return async (dispatch, getState, { repository, files, clock }) => {
    const { value: snapshot, unreadableKeys } = await repository.runSession(readSnapshot);
    const createdAt = toTimestamp(clock.getTimeMs());
    const text = serializeBackup(snapshot, createdAt);
    const name = `tidemark-backup-${selectCurrentDate(getState())}.json`;
    await files.shareFile({ name, mimeType: 'application/json', text });

    if (unreadableKeys.length > 0) return 'partial';
    if (new TextEncoder().encode(text).length > MAX_IMPORT_FILE_BYTES) return 'tooLargeToRestore';
    await dispatch(runLogged(updateDeviceSettings({ lastBackupAt: createdAt })));
    return 'complete';
  };
}
