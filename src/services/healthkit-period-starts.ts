import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueMenstrualFlow,
  deleteObjects,
  queryCategorySamples,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';

import { type IsoDate, toEpochMs, toLocalDate } from '@/domain/dates';

import { systemClock } from './clock';
import { createQueryOptions, NO_LIMIT } from './healthkit-readings';
import { getPeriodStartRecordId, isOwnRecordId } from './period-start-record-id';

export const MENSTRUAL_FLOW_TYPE = 'HKCategoryTypeIdentifierMenstrualFlow';

function assertWriteAccess(): void {
  if (authorizationStatusFor(MENSTRUAL_FLOW_TYPE) !== AuthorizationStatus.sharingAuthorized) {
    throw new Error(`Write access to ${MENSTRUAL_FLOW_TYPE} is not authorized`);
  }
}

export async function readPeriodStarts(fromMs: number, toMs: number): Promise<IsoDate[]> {
  const samples = await queryCategorySamples(MENSTRUAL_FLOW_TYPE, createQueryOptions(fromMs, toMs));
  const timeZone = systemClock.getTimeZone();
  const dates = samples
    .filter(({ metadata }) => metadata.HKMenstrualCycleStart === true)
    .filter(({ metadata }) => !isOwnRecordId(metadata.HKSyncIdentifier))
    .map((sample) => toLocalDate(sample.startDate.getTime(), timeZone));
  return [...new Set(dates)];
}

export async function writePeriodStart(date: IsoDate): Promise<void> {
  assertWriteAccess();
  const nowMs = systemClock.getTimeMs();
  // Noon stays on `date` when it is displayed in another time zone.
  const sampleTime = new Date(Math.min(toEpochMs(date, '12:00', systemClock.getTimeZone()), nowMs));
  const savedSample = await saveCategorySample(
    MENSTRUAL_FLOW_TYPE,
    CategoryValueMenstrualFlow.unspecified,
    sampleTime,
    sampleTime,
    {
      HKMenstrualCycleStart: true,
      HKWasUserEntered: true,
      HKSyncIdentifier: getPeriodStartRecordId(date),
      // HealthKit ignores a version that is not higher than the last one, even after a deletion.
      HKSyncVersion: nowMs,
    },
  );
  if (savedSample === undefined) {
    throw new Error(`HealthKit did not save the ${MENSTRUAL_FLOW_TYPE} sample`);
  }
}

export async function deletePeriodStart(date: IsoDate): Promise<void> {
  assertWriteAccess();
  // The query comes first because deleteObjects can reject when its filter matches nothing.
  const samples = await queryCategorySamples(MENSTRUAL_FLOW_TYPE, {
    limit: NO_LIMIT,
    filter: {
      metadata: { withMetadataKey: 'HKSyncIdentifier', value: getPeriodStartRecordId(date) },
    },
  });
  if (samples.length > 0) {
    await deleteObjects(MENSTRUAL_FLOW_TYPE, { uuids: samples.map((sample) => sample.uuid) });
  }
}
