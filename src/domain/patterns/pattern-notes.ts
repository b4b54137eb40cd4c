import type { DaySummary } from '@/domain/day-summary';
import { isPeakDay } from '@/domain/forecast';
import type { CyclePosition } from '@/domain/timeline';

import {
  METRICS,
  type Metric,
  type Patterns,
  type PhasePattern,
  type SymptomPattern,
} from './types';

export type PatternNote =
  /** Logged energy is lower on a day rated S or A, or higher on a day rated B or C. */
  | { kind: 'energy_disagreement'; pattern: PhasePattern }
  | { kind: 'symptom'; symptom: string; pattern: SymptomPattern }
  | { kind: 'metric'; metric: Metric; pattern: PhasePattern };

function isSymptomDue(pattern: SymptomPattern, { cycleDay, span }: CyclePosition): boolean {
  const offsetFromStart = cycleDay - 1;
  const offsets = [offsetFromStart];
  if (span.dayCount !== null) offsets.push(offsetFromStart - span.dayCount);
  return offsets.some((offset) => offset >= pattern.firstOffset && offset <= pattern.lastOffset);
}

/** The established patterns due on `day`: a disagreement first, then symptoms, then metrics. */
export function findPatternNotes(patterns: Patterns, day: DaySummary): PatternNote[] {
  const { position } = day;
  if (!position) return [];

  const notes: PatternNote[] = [];
  for (const { symptom, finding } of patterns.symptoms) {
    if (finding.status === 'established' && isSymptomDue(finding.pattern, position)) {
      notes.push({ kind: 'symptom', symptom, pattern: finding.pattern });
    }
  }
  for (const metric of METRICS) {
    const { finding } = patterns.metrics[metric];
    if (finding.status !== 'established' || finding.pattern.phase !== position.phase) continue;
    // A reading for the day says more than a tendency, and may contradict it.
    if ((metric === 'hrvMs' || metric === 'sleepTotalMin') && day.biometrics[metric] !== null) {
      continue;
    }

    const { pattern } = finding;
    const expectedDirection = isPeakDay(day) ? 'higher' : 'lower';
    if (metric === 'energy' && pattern.direction !== expectedDirection) {
      notes.unshift({ kind: 'energy_disagreement', pattern });
    } else {
      notes.push({ kind: 'metric', metric, pattern });
    }
  }
  return notes;
}
