import { listCalibrationSamples } from '@/domain/calibration';
import { findCycleIndex, isDatePaused } from '@/domain/cycles';
import { getMonth } from '@/domain/dates';
import { findMissedLog } from '@/domain/missed-log';
import { listRecords } from '@/domain/monthly-records';
import { findUnmarkedFlowDate } from '@/domain/period-context';
import { findRepeatedStart } from '@/domain/repeated-start';

import {
  createViewSelector,
  selectCurrentDate,
  selectHistory,
  selectPrediction,
  selectProfile,
  selectSamples,
  selectTrackerData,
} from './selectors';
import type { RootState } from './types';

export const selectMissedLog = createViewSelector([selectHistory], findMissedLog);

export const selectRepeatedStart = createViewSelector([selectHistory], findRepeatedStart);

/** Null unless a period is due or late. */
export const selectUnmarkedFlowDate = createViewSelector(
  [selectTrackerData, selectPrediction],
  (data, prediction) =>
    prediction && prediction.status !== 'upcoming' ? findUnmarkedFlowDate(data) : null,
);

export const selectIsPaused = (state: RootState): boolean =>
  isDatePaused(selectHistory(state), selectCurrentDate(state));

/** Whether any sample is in memory, which tells a watch user from one without. */
export const selectHasSamples = createViewSelector([selectSamples], (samples) =>
  Object.values(samples).some((records) => Object.keys(records).length > 0),
);

/** The days counted so far, or null when temperature is not being calibrated. */
export const selectCalibrationDayCount = createViewSelector(
  [selectProfile, selectSamples],
  (profile, samples) => {
    const { calibrationState, calibrationStart } = profile;
    if (calibrationState !== 'calibrating' || !calibrationStart) return null;
    const months = Object.keys(samples).filter((month) => month >= getMonth(calibrationStart));
    return listCalibrationSamples(profile, listRecords(samples, months)).length;
  },
);

/** Why today has no phase. It is meaningful only on such a day. */
export function selectNoEstimateReason(
  state: RootState,
): 'noCycles' | 'paused' | 'afterPause' | 'overdue' {
  if (selectIsPaused(state)) return 'paused';
  const history = selectHistory(state);
  const cycle = history.cycles[findCycleIndex(history, selectCurrentDate(state))];
  if (!cycle) return 'noCycles';
  const hasPausedSince = history.pauseIntervals.some(
    (pause) => (pause.endDate ?? '') > cycle.startDate,
  );
  return hasPausedSince ? 'afterPause' : 'overdue';
}
