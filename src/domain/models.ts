import type { IsoDate, IsoTimestamp, TimeOfDay } from './dates';

export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type Phase = (typeof PHASES)[number];

export const DIMENSIONS = [
  'focus',
  'decision',
  'creativity',
  'resilience',
  'communication',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export type Rating = 'S' | 'A' | 'B' | 'C';

export type Confidence = 'low' | 'medium' | 'high';

/** Ascending by intensity. */
export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const HEALTH_STORE_NAMES = ['healthkit', 'health_connect'] as const;
export type HealthStoreName = (typeof HEALTH_STORE_NAMES)[number];

export interface Baseline {
  kind: 'hrv' | 'temp';
  store: HealthStoreName;
  mean: number;
  sd: number;
  windowDays: number;
}

export interface SavedBaseline extends Baseline {
  computedAt: IsoTimestamp;
}

export interface CycleDefaults {
  typicalCycleLen: number;
  typicalPeriodLen: number;
  irregular: boolean;
}

export interface Profile extends CycleDefaults {
  id: string;
  /** True once access was requested: HealthKit does not reveal whether reading was allowed. */
  healthAuthorized: boolean;
  disclaimerAcceptedAt: IsoTimestamp;
  notifyTime: TimeOfDay;
  calibrationStart: IsoDate | null;
  calibrationState: 'not_started' | 'calibrating' | 'calibrated';
  temperatureBaseline: SavedBaseline | null;
}

/** State of this installation. A backup omits it. */
export interface DeviceSettings {
  isReminderEnabled: boolean;
  isAppLockEnabled: boolean;
  isHealthSyncEnabled: boolean;
  /** True once the offer to import period history from the health store was answered. */
  isHistoryOfferAnswered: boolean;
  /** The period starts that this app has written to the health store. */
  exportedPeriodStarts: IsoDate[];
  lastSyncAt: IsoTimestamp | null;
  lastBackupAt: IsoTimestamp | null;
}

/** The end date and the length derive from the next cycle's `startDate`. */
export interface Cycle {
  id: string;
  startDate: IsoDate;
  periodEndDate: IsoDate | null;
  isExcluded: boolean;
  /** True when the user confirmed an unusually long or short length. */
  isLengthConfirmed: boolean;
  /** Only a `logged` start is written to the health store. */
  origin: 'logged' | 'imported';
}

/** `endDate` is the first date after the pause, or null while it lasts. */
export interface PauseInterval {
  startDate: IsoDate;
  endDate: IsoDate | null;
}

/** One stored value, because a new period start changes all three fields together. */
export interface CycleHistory {
  /** Ascending by `startDate`. */
  cycles: Cycle[];
  expectedStartDate: IsoDate | null;
  pauseIntervals: PauseInterval[];
}

export interface DayLogFields {
  flow: Flow;
  symptoms: string[];
  mood: number | null;
  energy: number | null;
  sleepFelt: number | null;
  notes: string;
  anomaly: boolean;
}

export type DayLogSource = 'phone' | 'watch';

/** A deleted day stays as a log with empty fields, whose timestamps reject older edits. */
export interface DayLog extends DayLogFields {
  /** Equal to `date`. */
  id: string;
  date: IsoDate;
  source: DayLogSource;
  updatedAt: IsoTimestamp;
  fieldUpdatedAt: Partial<Record<keyof DayLogFields, IsoTimestamp>>;
}

export const SAMPLE_KINDS = [
  'hrv_ms',
  'temp_c',
  'sleep_deep_min',
  'sleep_rem_min',
  'sleep_total_min',
] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export interface BiometricSample {
  /** `getSampleId(kind, date)`. */
  id: string;
  date: IsoDate;
  kind: SampleKind;
  value: number;
  /** The health store's id of the first reading behind `value`. */
  sourceId: string;
  store: HealthStoreName;
}

export const ACTION_CATEGORIES = ['work', 'movement', 'nutrition', 'recovery'] as const;
export type ActionCategory = (typeof ACTION_CATEGORIES)[number];

export interface ActionTemplate {
  id: string;
  category: ActionCategory;
  phases: Phase[];
  quietOnly: boolean;
  title: string;
  body: string;
}

export interface ActionLog {
  /** `${date}:${templateId}`. */
  id: string;
  date: IsoDate;
  templateId: string;
  status: 'done' | 'dismissed';
}

export interface BreathingSession {
  /** Equal to `startedAt`. */
  id: string;
  /** The local date of `startedAt`. */
  date: IsoDate;
  startedAt: IsoTimestamp;
  cycles: number;
  completed: boolean;
}

/** The record type of each collection that is partitioned by month. */
export interface CollectionRecords {
  dayLogs: DayLog;
  samples: BiometricSample;
  actionLogs: ActionLog;
  sessions: BreathingSession;
}

export const COLLECTION_NAMES = ['dayLogs', 'samples', 'actionLogs', 'sessions'] as const;
export type CollectionName = keyof CollectionRecords;

/** Every record that belongs to the user. Each array is ascending by `id`. */
export type RecordSnapshot = { profile: Profile; history: CycleHistory } & {
  [Name in CollectionName]: CollectionRecords[Name][];
};

export const LIMITS = {
  cycleLength: { min: 21, max: 45 },
  periodLength: { min: 2, max: 10 },
  scale: { min: 1, max: 5 },
  symptomLength: 40,
  notesLength: 500,
} as const;
