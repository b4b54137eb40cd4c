import type { IsoDate } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import type { Profile, RecordSnapshot } from '@/domain/models';
import { createTrackerData, type TrackerData } from '@/domain/tracker-data';
import { buildHistory } from '@dev/record-builders';

export * from '@dev/record-builders';

/** A Monday. */
export const CURRENT_DATE: IsoDate = '2027-01-11';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...createProfile('profile-1', '2026-01-01T08:00:00.000Z'), ...overrides };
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
