import { z } from 'zod';

import { COLLECTION_SCHEMAS, cycleHistorySchema, profileSchema } from '@/db/schemas';
import { getActionLogId } from '@/domain/actions';
import { toImportedPeriod } from '@/domain/cycle-edits';
import { isDayLogEmpty } from '@/domain/day-logs';
import type { CollectionName, CollectionRecords, RecordSnapshot } from '@/domain/models';
import { compareIds } from '@/domain/monthly-records';
import { getSampleId } from '@/domain/sample-id';
import { ImportFileError } from '@/import-export/import-failures';
import type { ParsedBackupFile } from '@/import-export/import-types';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/import-export/serialize-backup';

const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const tableSchema = z
  .object({ columns: z.array(z.string()), rows: z.array(z.custom<unknown[]>(Array.isArray)) })
  .refine(({ columns, rows }) => rows.every((row) => row.length === columns.length));

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime({ precision: 3 }),
  profile: profileSchema.omit({ healthAuthorized: true }),
  history: cycleHistorySchema.refine(({ cycles }) =>
    cycles.every((cycle) => cycle.id === cycle.startDate),
  ),
  dayLogs: tableSchema,
  samples: tableSchema,
  actionLogs: tableSchema,
  sessions: tableSchema,
});

function parseSection<Section>(schema: z.ZodType<Section>, value: unknown): Section {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ImportFileError('invalid-backup');
  }
  return result.data;
}

function readCollection<Name extends CollectionName>(
  backup: z.infer<typeof backupSchema>,
  name: Name,
  getId: (record: CollectionRecords[Name]) => string,
): CollectionRecords[Name][] {
  const { columns, rows } = backup[name];
  // `id` derives from validated fields, so it is empty until the schema has passed.
  const candidates = rows.map((row) => {
    const candidate: Record<string, unknown> = { id: '' };
    columns.forEach((column, index) => (candidate[column] = row[index]));
    return candidate;
  });
  const records = parseSection<CollectionRecords[Name][]>(COLLECTION_SCHEMAS[name], candidates);
  for (const record of records) {
    record.id = getId(record);
  }

  // Storage is keyed by id, so one of two duplicates would be lost.
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new ImportFileError('invalid-backup');
  }
  return records.sort(compareIds);
}

/** Returns null when `json` has another format. */
export function readBackup(json: unknown): ParsedBackupFile | null {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    return null;
  }
  if (envelope.version > BACKUP_VERSION) {
    throw new ImportFileError('newer-backup');
  }

  const backup = parseSection(backupSchema, json);
  const snapshot: RecordSnapshot = {
    profile: { ...backup.profile, healthAuthorized: false },
    history: backup.history,
    dayLogs: readCollection(backup, 'dayLogs', (log) => log.date),
    samples: readCollection(backup, 'samples', (sample) => getSampleId(sample.kind, sample.date)),
    actionLogs: readCollection(backup, 'actionLogs', (log) =>
      getActionLogId(log.date, log.templateId),
    ),
    sessions: readCollection(backup, 'sessions', (session) => session.startedAt),
  };
  const { cycles } = snapshot.history;

  return {
    ok: true,
    format: BACKUP_FORMAT,
    createdAt: backup.createdAt,
    snapshot,
    periodStarts: cycles.map(({ startDate }) => startDate),
    periods: cycles.map(toImportedPeriod),
    days: snapshot.dayLogs
      .filter((log) => !isDayLogEmpty(log))
      .map(({ date, flow, symptoms, mood, energy, sleepFelt, notes, anomaly }) => ({
        date,
        fields: { flow, symptoms, mood, energy, sleepFelt, notes, anomaly },
      })),
    skippedRows: [],
    warnings: [],
  };
}
