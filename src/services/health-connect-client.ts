import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  type Permission,
  readRecords,
  type RecordResult,
  type RecordType,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { toTimestamp } from '@/domain/dates';

import { systemClock } from './clock';

const PAGE_SIZE = 1000;
/** Without the history permission, Health Connect only guarantees access to the last 30 days. */
const DEFAULT_HISTORY_MS = 30 * 86_400_000;

/**
 * Returns false when Health Connect is not available. Every operation calls this, because a
 * background task runs in a new process and the provider can be installed while the app is open.
 */
export async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

export async function hasAnyPermission(permissions: readonly Permission[]): Promise<boolean> {
  const grantedPermissions = await getGrantedPermissions();
  return permissions.some(({ accessType, recordType }) =>
    grantedPermissions.some(
      (granted) => granted.accessType === accessType && granted.recordType === recordType,
    ),
  );
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

export async function readAllPages<Type extends RecordType>(
  recordType: Type,
  fromMs: number,
  toMs: number,
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter: {
        operator: 'between',
        startTime: toTimestamp(fromMs),
        endTime: toTimestamp(toMs),
      },
      pageSize: PAGE_SIZE,
      pageToken,
    });
    records.push(...page.records);
    // The last page has a null or an empty token, depending on the Android version.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Returns an empty array when `recordType` is not supported by the device or not permitted. */
export async function readPermittedRecords<Type extends RecordType>(
  recordType: Type,
  fromMs: number,
  toMs: number,
): Promise<RecordResult<Type>[]> {
  const isPermitted =
    (await initializeClient()) && (await hasAnyPermission([{ accessType: 'read', recordType }]));
  if (!isPermitted) {
    return [];
  }
  try {
    return await readAllPages(recordType, fromMs, toMs);
  } catch (error) {
    // The library never reports the history permission as granted, so it cannot be checked first.
    const historyStartMs = systemClock.getTimeMs() - DEFAULT_HISTORY_MS;
    if (isPermissionError(error) && fromMs < historyStartMs && historyStartMs < toMs) {
      return readAllPages(recordType, historyStartMs, toMs);
    }
    throw error;
  }
}
