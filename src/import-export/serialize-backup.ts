import type { IsoTimestamp } from '@/domain/dates';
import type { CollectionName, CollectionRecords, RecordSnapshot } from '@/domain/models';

export const BACKUP_FORMAT = 'tidemark-backup';
export const BACKUP_VERSION = 1;

/** Every field except `id`, which derives from the others. */
const COLUMNS = {
  dayLogs: [
    'date',
    'flow',
    'symptoms',
    'mood',
    'energy',
    'sleepFelt',
    'notes',
    'anomaly',
    'source',
    'updatedAt',
    'fieldUpdatedAt',
  ],
  samples: ['date', 'kind', 'value', 'sourceId', 'store'],
  actionLogs: ['date', 'templateId', 'status'],
  sessions: ['date', 'startedAt', 'cycles', 'completed'],
} satisfies { [Name in CollectionName]: (keyof CollectionRecords[Name])[] };

/** Field names appear once per collection, which keeps 30 years under the import size limit. */
function toTable<Item>(
  records: readonly Item[],
  columns: (keyof Item)[],
): { columns: (keyof Item)[]; rows: unknown[][] } {
  return { columns, rows: records.map((record) => columns.map((column) => record[column])) };
}

export function serializeBackup(snapshot: RecordSnapshot, createdAt: IsoTimestamp): string {
  const { healthAuthorized: _healthAuthorized, ...profile } = snapshot.profile;
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    profile,
    history: snapshot.history,
    dayLogs: toTable(snapshot.dayLogs, COLUMNS.dayLogs),
    samples: toTable(snapshot.samples, COLUMNS.samples),
    actionLogs: toTable(snapshot.actionLogs, COLUMNS.actionLogs),
    sessions: toTable(snapshot.sessions, COLUMNS.sessions),
  });
}
