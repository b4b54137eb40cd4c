import type { IsoDate } from './dates';
import type { BiometricSample, CycleHistory, DayLog, Profile, RecordSnapshot } from './models';
import { partitionByMonth, type MonthlyRecords } from './monthly-records';

/** The input of every phase, score and prediction rule. */
export interface TrackerData {
  profile: Profile;
  history: CycleHistory;
  dayLogs: MonthlyRecords<DayLog>;
  samples: MonthlyRecords<BiometricSample>;
  currentDate: IsoDate;
}

export function createTrackerData(snapshot: RecordSnapshot, currentDate: IsoDate): TrackerData {
  return {
    profile: snapshot.profile,
    history: snapshot.history,
    dayLogs: partitionByMonth(snapshot.dayLogs),
    samples: partitionByMonth(snapshot.samples),
    currentDate,
  };
}
