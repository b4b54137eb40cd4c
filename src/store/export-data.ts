import { readSnapshot } from '@/db/read-records';
import { isRecordKey } from '@/db/storage';
import { toTimestamp } from '@/domain/dates';
import type { RecordSnapshot } from '@/domain/models';
import { MAX_IMPORT_FILE_BYTES } from '@/import-export/import-failures';
import { serializeBackup } from '@/import-export/serialize-backup';
import { serializeCsv } from '@/import-export/serialize-csv';

import { recordsChanged } from './records-slice';
import { runLogged } from './run-logged';
import { selectCurrentDate } from './selectors';
import type { AppThunk } from './types';
import { updateDeviceSettings } from './write-records';

/** `partial` means that unreadable keys were left out. */
export type ExportOutcome = 'complete' | 'partial' | 'tooLargeToRestore';

/** Reports unreadable keys to the state, because an export reads months that no screen has loaded. */
function readExportRecords(): AppThunk<{ snapshot: RecordSnapshot; isPartial: boolean }> {
  return (dispatch, _getState, { repository }) =>
    repository.runSession(async (session) => {
      const { value, unreadableKeys } = await readSnapshot(session);
      if (unreadableKeys.length > 0) dispatch(recordsChanged({ unreadableKeys }));
      return { snapshot: value, isPartial: unreadableKeys.some(isRecordKey) };
    });
}

export function exportCsv(): AppThunk<ExportOutcome> {
  return async (dispatch, getState, { files }) => {
    const { snapshot, isPartial } = await dispatch(readExportRecords());
    const currentDate = selectCurrentDate(getState());
    const text = serializeCsv(snapshot, currentDate);
    await files.shareFile({ name: `tidemark-${currentDate}.csv`, mimeType: 'text/csv', text });
    return isPartial ? 'partial' : 'complete';
  };
}

export function exportBackup(): AppThunk<ExportOutcome> {
  return async (dispatch, getState, { files, clock }) => {
    const { snapshot, isPartial } = await dispatch(readExportRecords());
    const createdAt = toTimestamp(clock.getTimeMs());
    const text = serializeBackup(snapshot, createdAt);
    const name = `tidemark-backup-${selectCurrentDate(getState())}.json`;
    await files.shareFile({ name, mimeType: 'application/json', text });

    if (isPartial) return 'partial';
    if (new TextEncoder().encode(text).length > MAX_IMPORT_FILE_BYTES) return 'tooLargeToRestore';
    await dispatch(runLogged(updateDeviceSettings({ lastBackupAt: createdAt })));
    return 'complete';
  };
}
