import type { TrackerData } from '@/domain/tracker-data';

import { summarizeMetrics } from './metric-summaries';
import { listPatternCycles } from './pattern-cycles';
import { summarizeSymptoms } from './symptom-summaries';
import type { Patterns } from './types';

/** `data` must hold the months of `getPatternRange`. */
export function computePatterns(data: TrackerData): Patterns {
  const cycles = listPatternCycles(data);
  return {
    cycleCount: cycles.length,
    completedCycleCount: cycles.filter((cycle) => cycle.isCompleted).length,
    metrics: summarizeMetrics(data, cycles),
    symptoms: summarizeSymptoms(cycles),
  };
}
