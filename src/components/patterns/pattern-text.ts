import { formatCount, formatDuration } from '@/components/format-values';
import { DEFAULT_SYMPTOMS } from '@/domain/day-logs';
import type {
  Finding,
  Metric,
  OffsetWindow,
  PatternNote,
  PhasePattern,
  Repetition,
  SymptomPattern,
} from '@/domain/patterns';

const METRIC_SUBJECTS: Record<Metric, string> = {
  energy: 'Your energy',
  mood: 'Your mood',
  sleepFelt: 'Your sleep rating',
  hrvMs: 'Your HRV',
  sleepTotalMin: 'Your time asleep',
};

const SYMPTOM_NOUNS = new Map<string, string>([
  ...DEFAULT_SYMPTOMS.map((symptom) => [symptom, symptom.toLowerCase()] as const),
  ['Headache', 'headaches'],
  ['Anxious', 'feeling anxious'],
]);

/** A symptom that the user typed is quoted, since it may not fit the sentence's grammar. */
function getSymptomNoun(symptom: string): string {
  return SYMPTOM_NOUNS.get(symptom) ?? `“${symptom}”`;
}

export function formatMetricValue(metric: Metric, value: number): string {
  if (metric === 'sleepTotalMin') return formatDuration(value);
  return metric === 'hrvMs' ? `${Math.round(value)} ms` : value.toFixed(1);
}

function formatDifference(metric: Metric, difference: number): string {
  if (metric === 'sleepTotalMin') return formatCount(Math.round(difference), 'minute');
  if (metric === 'hrvMs') return formatMetricValue(metric, difference);
  return formatCount(Number(difference.toFixed(1)), 'point');
}

export function describeRepetition({ repeatCount, cycleCount }: Repetition): string {
  return `Seen in ${repeatCount} of ${cycleCount} cycles`;
}

export function describePhasePattern(metric: Metric, pattern: PhasePattern): string {
  const { phase, direction, difference } = pattern;
  return `${METRIC_SUBJECTS[metric]} is about ${formatDifference(metric, difference)} ${direction} in your ${phase} phase.`;
}

function describeOffsets({ firstOffset, lastOffset }: OffsetWindow): string {
  const daysBefore = formatCount(-firstOffset, 'day');
  if (firstOffset >= 0) {
    return firstOffset === lastOffset
      ? `on day ${firstOffset + 1} of your cycle`
      : `on days ${firstOffset + 1} to ${lastOffset + 1} of your cycle`;
  }
  if (lastOffset >= 0) return `from ${daysBefore} before your period until day ${lastOffset + 1}`;
  if (firstOffset === lastOffset) return `${daysBefore} before your period`;
  return lastOffset === -1
    ? `in the ${daysBefore} before your period`
    : `${-lastOffset} to ${daysBefore} before your period`;
}

export function describeSymptomPattern(symptom: string, pattern: SymptomPattern): string {
  return `You often log ${getSymptomNoun(symptom)} ${describeOffsets(pattern)}.`;
}

export function describeMissingPattern(
  finding: Exclude<Finding<unknown>, { status: 'established' }>,
): string {
  return finding.status === 'no_clear_pattern'
    ? 'No clear pattern'
    : `Needs ${formatCount(finding.missingCycleCount, 'more logged cycle')}`;
}

export function describeNote(note: PatternNote): string {
  if (note.kind === 'symptom') return `You often log ${getSymptomNoun(note.symptom)} around now.`;
  const { direction } = note.pattern;
  return note.kind === 'energy_disagreement'
    ? `You usually log ${direction} energy around now than this rating suggests.`
    : `${METRIC_SUBJECTS[note.metric]} is often ${direction} around now.`;
}
