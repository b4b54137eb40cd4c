import {
  deleteRecordsByUuids,
  insertRecords,
  type MenstruationPeriodRecord,
  type Metadata,
  RecordingMethod,
  type RecordResult,
} from 'react-native-health-connect';

import { addDays, type IsoDate, toEpochMs, toLocalDate, toTimestamp } from '@/domain/dates';

import { systemClock } from './clock';
import { initializeClient, readAllPages, readPermittedRecords } from './health-connect-client';
import { getPeriodStartRecordId, isOwnRecordId } from './period-start-record-id';

const RECORD_TYPE = 'MenstruationPeriod';

/** The library types MenstruationPeriod with `time`, but its native code uses these fields. */
interface NativePeriodRecord {
  startTime: string;
  endTime: string;
  startZoneOffset?: { totalSeconds: number } | null;
  metadata: Metadata;
}

function fromLibraryRecord(record: RecordResult<typeof RECORD_TYPE>): NativePeriodRecord {
  return record as unknown as NativePeriodRecord;
}

function toLibraryRecord(record: NativePeriodRecord): MenstruationPeriodRecord {
  return { recordType: RECORD_TYPE, ...record } as unknown as MenstruationPeriodRecord;
}

/** The record's own offset keeps its date when the device has since changed time zone. */
function getStartDate({ startTime, startZoneOffset }: NativePeriodRecord): IsoDate {
  const startMs = Date.parse(startTime);
  return startZoneOffset
    ? toLocalDate(startMs + startZoneOffset.totalSeconds * 1000, 'utc')
    : toLocalDate(startMs, systemClock.getTimeZone());
}

async function assertClientInitialized(): Promise<void> {
  if (!(await initializeClient())) {
    throw new Error('Health Connect is not available');
  }
}

async function hasOwnRecord(date: IsoDate): Promise<boolean> {
  // The margin covers every time zone in which the record may have been written.
  const fromMs = toEpochMs(addDays(date, -1), '00:00', 'utc');
  const toMs = toEpochMs(addDays(date, 2), '00:00', 'utc');
  const records = await readAllPages(RECORD_TYPE, fromMs, toMs);
  return records.some(({ metadata }) => metadata?.clientRecordId === getPeriodStartRecordId(date));
}

export async function readPeriodStarts(fromMs: number, toMs: number): Promise<IsoDate[]> {
  const records = await readPermittedRecords(RECORD_TYPE, fromMs, toMs);
  const dates = records
    .map(fromLibraryRecord)
    .filter(({ metadata }) => !isOwnRecordId(metadata.clientRecordId))
    .map(getStartDate);
  return [...new Set(dates)].sort();
}

export async function writePeriodStart(date: IsoDate): Promise<void> {
  await assertClientInitialized();
  const nowMs = systemClock.getTimeMs();
  const timeZone = systemClock.getTimeZone();
  await insertRecords([
    toLibraryRecord({
      startTime: toTimestamp(toEpochMs(date, '00:00', timeZone)),
      // Health Connect may reject a time in the future.
      endTime: toTimestamp(Math.min(toEpochMs(date, '23:59', timeZone), nowMs)),
      metadata: {
        clientRecordId: getPeriodStartRecordId(date),
        // A higher version replaces the record that has the same clientRecordId.
        clientRecordVersion: nowMs,
        recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
    }),
  ]);
}

export async function deletePeriodStart(date: IsoDate): Promise<void> {
  await assertClientInitialized();
  try {
    await deleteRecordsByUuids(RECORD_TYPE, [], [getPeriodStartRecordId(date)]);
  } catch (error) {
    // Some Health Connect versions reject an id that does not exist, with no distinct error code.
    if (await hasOwnRecord(date)) {
      throw error;
    }
  }
}
