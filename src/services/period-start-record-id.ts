import type { IsoDate } from '@/domain/dates';

const ID_PREFIX = 'tidemark-period-start:';

/** HealthKit's sync identifier and Health Connect's client record id. */
export function getPeriodStartRecordId(date: IsoDate): string {
  return `${ID_PREFIX}${date}`;
}

export function isOwnRecordId(recordId: string | undefined): boolean {
  return recordId?.startsWith(ID_PREFIX) ?? false;
}
