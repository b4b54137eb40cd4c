import type { Phase } from '@/domain/models';

export const METRICS = ['energy', 'mood', 'sleepFelt', 'hrvMs', 'sleepTotalMin'] as const;
export type Metric = (typeof METRICS)[number];

/** The cycles in which a pattern must repeat. */
export const MIN_PATTERN_CYCLES = 3;

export type Finding<Pattern> =
  | { status: 'established'; pattern: Pattern }
  | { status: 'no_clear_pattern' }
  /** `missingCycleCount` more cycles must be logged and completed before a test is possible. */
  | { status: 'insufficient_data'; missingCycleCount: number };

export interface Repetition {
  /** The cycles that show the pattern. */
  repeatCount: number;
  /** The cycles that could have shown it. */
  cycleCount: number;
}

export interface PhasePattern extends Repetition {
  phase: Phase;
  direction: 'higher' | 'lower';
  /** The absolute difference from the rest of the cycle, in the metric's unit. */
  difference: number;
}

export interface PhaseAverage {
  /** Null when `dayCount` is 0. */
  mean: number | null;
  dayCount: number;
}

export interface MetricSummary {
  phases: Record<Phase, PhaseAverage>;
  dayCount: number;
  finding: Finding<PhasePattern>;
}

/** Inclusive days from a period's start: 0 is cycle day 1, and -1 is the day before it. */
export interface OffsetWindow {
  firstOffset: number;
  lastOffset: number;
}

export type SymptomPattern = OffsetWindow & Repetition;

export interface SymptomSummary {
  symptom: string;
  dayCount: number;
  /** Index 0 is cycle day 1. Its length is that of the longest cycle read. */
  countsByCycleDay: number[];
  finding: Finding<SymptomPattern>;
}

export interface Patterns {
  /** The cycles behind the averages and counts, including a cycle in progress. */
  cycleCount: number;
  completedCycleCount: number;
  metrics: Record<Metric, MetricSummary>;
  /** The frequent symptoms, most frequent first. */
  symptoms: SymptomSummary[];
}
