import { createCycle } from '@/domain/cycle-edits';
import { addDays, type IsoDate } from '@/domain/dates';
import { mergeDayLog } from '@/domain/day-logs';
import { createProfile, EMPTY_HISTORY } from '@/domain/defaults';
import type {
  BiometricSample,
  CycleHistory,
  DayLog,
  DayLogFields,
  Profile,
  RecordSnapshot,
  SampleKind,
} from '@/domain/models';
import { getSampleId } from '@/domain/sample-id';
import { createTrackerData, type TrackerData } from '@/domain/tracker-data';

/** A Monday. */
export const CURRENT_DATE: IsoDate = '2027-01-11';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...createProfile('profile-1', '2026-01-01T08:00:00.000Z'), ...overrides };
}

/** `lengths` are the completed cycles before `latestStart`, oldest first. */
export function buildHistory(latestStart: IsoDate, lengths: number[] = []): CycleHistory {
  const cycles = [createCycle(latestStart)];
  let startDate = latestStart;
  for (const length of [...lengths].reverse()) {
    startDate = addDays(startDate, -length);
    cycles.unshift(createCycle(startDate));
  }
  return { ...EMPTY_HISTORY, cycles };
}

export function buildDayLog(date: IsoDate, fields: Partial<DayLogFields>): DayLog {
  return mergeDayLog(undefined, {
    date,
    source: 'phone',
    updatedAt: `${date}T07:00:00.000Z`,
    fields,
  });
}

export function buildSample(date: IsoDate, kind: SampleKind, value: number): BiometricSample {
  const id = getSampleId(kind, date);
  return { id, date, kind, value, sourceId: `source-${id}`, store: 'healthkit' };
}

/** HRV samples for the 28 days before `date`, with exactly this mean and sample SD. */
export function buildHrvBaseline(date: IsoDate, mean = 50, sd = 8): BiometricSample[] {
  const deviation = sd * Math.sqrt(27 / 28);
  return Array.from({ length: 28 }, (_, index) =>
    buildSample(addDays(date, index - 28), 'hrv_ms', mean + (index % 2 ? deviation : -deviation)),
  );
}

/** By default `CURRENT_DATE` is cycle day 11 of the only cycle. */
export function buildSnapshot(overrides: Partial<RecordSnapshot> = {}): RecordSnapshot {
  return {
    profile: buildProfile(),
    history: buildHistory('2027-01-01'),
    dayLogs: [],
    samples: [],
    actionLogs: [],
    sessions: [],
    ...overrides,
  };
}

export function buildTrackerData(
  overrides: Partial<RecordSnapshot> = {},
  currentDate: IsoDate = CURRENT_DATE,
): TrackerData {
  return createTrackerData(buildSnapshot(overrides), currentDate);
}
