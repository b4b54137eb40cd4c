import { randomLcg, randomNormal } from 'd3-random';

import { getActionLogId } from '@/domain/actions';
import { advanceCalibration } from '@/domain/calibration';
import { countDaysBetween, addDays, listDates, type IsoDate } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import type { BiometricSample, DayLog, Flow, Phase, RecordSnapshot } from '@/domain/models';
import { getPhase } from '@/domain/phases';
import templates from '@assets/action-templates.json';
import { buildDayLog, buildHistory, buildSample } from '@dev/record-builders';

const PERIOD_FLOWS: Flow[] = ['medium', 'heavy', 'medium', 'light', 'spotting'];
const TYPICAL_LENGTH = 28;
const NOTES = [
  'Long day of meetings.',
  'Good run before work.',
  'Slept badly, too warm.',
  'Finished the draft.',
];

export interface RecordOptions {
  currentDate: IsoDate;
  /** The cycle day of `currentDate`. */
  cycleDay: number;
  /** The completed cycles, oldest first. */
  cycleLengths: number[];
  /** The share of days outside a period that have a log. */
  logRate?: number;
  hasWatch?: boolean;
  /** Adds a luteal energy drop, and headaches before each period. */
  hasPatterns?: boolean;
  /** Adds three action logs a day and two breathing sessions a week. */
  hasActivity?: boolean;
}

interface GeneratedDay {
  date: IsoDate;
  cycleDay: number;
  daysUntilPeriod: number;
  phase: Phase;
}

interface RandomSource {
  uniform: () => number;
  normal: () => number;
}

function generateDayLog(day: GeneratedDay, hasPatterns: boolean, random: RandomSource): DayLog {
  const drawScale = (mean: number): number =>
    Math.min(5, Math.max(1, Math.round(mean + 0.7 * random.normal())));
  const symptoms = [
    day.cycleDay <= 2 && random.uniform() < (hasPatterns ? 0.9 : 0.2) && 'Cramps',
    random.uniform() < (hasPatterns && day.daysUntilPeriod <= 3 ? 0.85 : 0.03) && 'Headache',
    random.uniform() < 0.06 && 'Fatigue',
  ];
  return buildDayLog(day.date, {
    flow: PERIOD_FLOWS[day.cycleDay - 1] ?? 'none',
    symptoms: symptoms.filter((symptom) => symptom !== false),
    mood: drawScale(3.4),
    energy: drawScale(hasPatterns && day.phase === 'luteal' ? 2.4 : 3.5),
    sleepFelt: drawScale(3.3),
    notes: NOTES[Math.floor(random.uniform() * 5 * NOTES.length)] ?? '',
    anomaly: random.uniform() < 0.04,
  });
}

function generateSamples({ date, phase }: GeneratedDay, random: RandomSource): BiometricSample[] {
  const isLuteal = phase === 'luteal';
  const sleepMinutes = Math.round(440 + 35 * random.normal());
  return [
    buildSample(date, 'hrv_ms', (isLuteal ? 47 : 54) + 5 * random.normal()),
    buildSample(date, 'sleep_deep_min', Math.round(sleepMinutes * (0.16 + 0.02 * random.normal()))),
    buildSample(date, 'sleep_rem_min', Math.round(sleepMinutes * (0.23 + 0.02 * random.normal()))),
    buildSample(date, 'sleep_total_min', sleepMinutes),
    buildSample(date, 'temp_c', (isLuteal ? 35.9 : 35.55) + 0.05 * random.normal()),
  ];
}

function generateActivity(dates: IsoDate[]): Pick<RecordSnapshot, 'actionLogs' | 'sessions'> {
  const actionLogs = dates.flatMap((date, index) => {
    const firstIndex = (3 * index) % (templates.length - 3);
    const templateIds = templates.slice(firstIndex, firstIndex + 3).map((template) => template.id);
    return templateIds.sort().map((templateId) => ({
      id: getActionLogId(date, templateId),
      date,
      templateId,
      status: 'done' as const,
    }));
  });
  const sessions = dates
    .filter((_, index) => index % 7 === 0 || index % 7 === 3)
    .map((date) => {
      const startedAt = `${date}T12:00:00.000Z`;
      return { id: startedAt, date, startedAt, cycles: 4, completed: true };
    });
  return { actionLogs, sessions };
}

/** A plausible history that is the same for the same options. Today has samples but no log. */
export function generateRecords(options: RecordOptions): RecordSnapshot {
  const { currentDate, cycleDay, cycleLengths, logRate = 0.5, hasPatterns = false } = options;
  const uniform = randomLcg(0.42);
  const random = { uniform, normal: randomNormal.source(uniform)() };
  const history = buildHistory(addDays(currentDate, 1 - cycleDay), cycleLengths);

  const days = history.cycles.flatMap(({ startDate }, index) => {
    const cycleLength = cycleLengths[index] ?? TYPICAL_LENGTH;
    const endDate = index < cycleLengths.length ? addDays(startDate, cycleLength - 1) : currentDate;
    return listDates({ startDate, endDate }).map((date): GeneratedDay => {
      const offset = countDaysBetween(startDate, date);
      const phase = getPhase(offset + 1, { cycleLength, periodLength: PERIOD_FLOWS.length });
      return { date, cycleDay: offset + 1, daysUntilPeriod: cycleLength - offset, phase };
    });
  });

  const pastDays = days.slice(0, -1);
  const samples = options.hasWatch ? days.flatMap((day) => generateSamples(day, random)) : [];
  const createdAt = `${days[0]?.date}T00:00:00.000Z`;
  return {
    profile: advanceCalibration(createProfile('sample-profile', createdAt), samples, createdAt),
    history,
    dayLogs: pastDays
      .filter((day) => day.phase === 'menstrual' || uniform() < logRate)
      .map((day) => generateDayLog(day, hasPatterns, random)),
    samples,
    ...generateActivity(options.hasActivity ? pastDays.map((day) => day.date) : []),
  };
}

/** Daily logs, samples and activity for `yearCount` years, up to cycle day 11. */
export function generateYears(yearCount: number, currentDate: IsoDate): RecordSnapshot {
  const variation = [0, 1, -1, 0, 2, -2];
  const cycleLengths = Array.from(
    { length: Math.ceil((yearCount * 365) / TYPICAL_LENGTH) },
    (_, age) => TYPICAL_LENGTH + (variation[age % variation.length] ?? 0),
  );
  return generateRecords({
    currentDate,
    cycleDay: 11,
    cycleLengths: cycleLengths.reverse(),
    logRate: 1,
    hasWatch: true,
    hasPatterns: true,
    hasActivity: true,
  });
}
