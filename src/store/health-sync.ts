import { advanceCalibration } from '@/domain/calibration';
import {
  getTrailingRange,
  listMonths,
  toTimestamp,
  type IsoDate,
  type IsoTimestamp,
} from '@/domain/dates';
import { READING_KINDS, type ReadingKind, type ReadingsByKind } from '@/domain/health-readings';
import type { BiometricSample } from '@/domain/models';
import { partitionByMonth } from '@/domain/monthly-records';
import { aggregateReadings, getReadWindow } from '@/domain/sample-aggregation';
import type { AppServices } from '@/services/app-services';

import { exportPeriodStarts, findHistoryOffer } from './health-periods';
import { tryHealthRead } from './health-reads';
import { runLogged } from './run-logged';
import { runtimeChanged } from './runtime-slice';
import { selectCurrentDate, selectIsHealthSyncEnabled } from './selectors';
import type { AppThunk } from './types';
import { writeRecords, type RecordWriter } from './write-records';

export const SYNC_DAYS = 30;

async function readSamples(
  services: AppServices,
  currentDate: IsoDate,
): Promise<{ samples: BiometricSample[]; failedKinds: ReadingKind[] }> {
  const { healthStore, clock } = services;
  const range = getTrailingRange(currentDate, SYNC_DAYS);
  const timeZone = clock.getTimeZone();
  const { fromMs, toMs } = getReadWindow(range, timeZone);
  const readKind = <Kind extends ReadingKind>(kind: Kind): Promise<ReadingsByKind[Kind] | null> =>
    tryHealthRead(services, () => healthStore.readSamples(kind, fromMs, toMs));

  const [hrv, temperature, sleep] = await Promise.all([
    readKind('hrv'),
    readKind('temperature'),
    readKind('sleep'),
  ]);
  const results = { hrv, temperature, sleep };
  const readings = { hrv: hrv ?? [], temperature: temperature ?? [], sleep: sleep ?? [] };
  return {
    samples: aggregateReadings(readings, { store: healthStore.name, range, timeZone }),
    failedKinds: READING_KINDS.filter((kind) => results[kind] === null),
  };
}

async function updateCalibration(
  writer: RecordWriter,
  newSamples: BiometricSample[],
  currentDate: IsoDate,
  now: IsoTimestamp,
): Promise<void> {
  if (!newSamples.some((sample) => sample.kind === 'temp_c')) return;

  // Gaps can spread the calibration days over more than the synced range.
  const { calibrationState, calibrationStart } = writer.profile;
  let samples = newSamples;
  if (calibrationState === 'calibrating' && calibrationStart) {
    const months = listMonths({ startDate: calibrationStart, endDate: currentDate });
    const stored = await Promise.all(
      months.map((month) => writer.session.readMonth('samples', month)),
    );
    samples = stored.flatMap((records) => Object.values(records));
  }
  await writer.updateDocument('profile', (profile) => advanceCalibration(profile, samples, now));
}

/** Reads the last 30 days and stores them. It only adds or replaces samples. */
function syncSamples(): AppThunk {
  return async (dispatch, getState, services) => {
    const currentDate = selectCurrentDate(getState());
    const syncNumber = getState().runtime.startedSyncNumber + 1;
    dispatch(runtimeChanged({ startedSyncNumber: syncNumber }));
    // A slow read must not overwrite the samples of a sync that started after it.
    const isSuperseded = (): boolean => getState().runtime.savedSyncNumber > syncNumber;

    const { samples, failedKinds } = await readSamples(services, currentDate);
    const now = toTimestamp(services.clock.getTimeMs());

    async function storeSamples(writer: RecordWriter): Promise<void> {
      if (isSuperseded()) return;
      // The user may have turned sync off, or deleted all data, during the read.
      if (!(await writer.session.readDocument('device'))?.isHealthSyncEnabled) return;
      // The newest month comes first, so an unreadable older one does not block today's samples.
      for (const [month, records] of Object.entries(partitionByMonth(samples)).reverse()) {
        await writer.updateMonth('samples', month, (stored) => ({ ...stored, ...records }));
      }
      if (samples.length > 0) dispatch(runtimeChanged({ savedSyncNumber: syncNumber }));
      await updateCalibration(writer, samples, currentDate, now);
      if (failedKinds.length < READING_KINDS.length) {
        await writer.updateDocument('device', (device) => ({ ...device, lastSyncAt: now }));
      }
    }

    let isSaved = false;
    try {
      await dispatch(writeRecords(storeSamples));
      isSaved = true;
    } finally {
      if (selectIsHealthSyncEnabled(getState()) && !isSuperseded()) {
        const dayCount = new Set(samples.map((sample) => sample.date)).size;
        dispatch(runtimeChanged({ syncResult: { dayCount, failedKinds, isSaved } }));
      }
    }
  };
}

/** Never rejects and never prompts. The outcome is `runtime.syncResult`. */
export function syncHealth(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsHealthSyncEnabled(getState())) return;
    const steps = [syncSamples(), findHistoryOffer(), exportPeriodStarts()];
    await Promise.all(steps.map((step) => dispatch(runLogged(step))));
  };
}
