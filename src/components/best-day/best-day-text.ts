import { formatCount } from '@/components/format-values';
import { DIMENSION_LABELS } from '@/components/labels';
import type { BestDayReason } from '@/domain/best-day';
import { PHASES, type Dimension, type Phase } from '@/domain/models';
import { PHASE_PRIORS, type ScoreAdjustments } from '@/domain/scores';

export const WORK_LABELS: Record<Dimension, string> = {
  focus: 'Deep work',
  decision: 'Big decision',
  creativity: 'Creative work',
  resilience: 'Demanding day',
  communication: 'Presentation',
};

function describePhase(phase: Phase, dimension: Dimension): string {
  const dimensionName = DIMENSION_LABELS[dimension].toLowerCase();
  const isTopPhase = PHASES.every(
    (other) => PHASE_PRIORS[other][dimension] <= PHASE_PRIORS[phase][dimension],
  );
  return isTopPhase
    ? `In or next to your ${phase} phase, when the ${dimensionName} estimate is at its highest.`
    : `Around your ${phase} phase, with one of the higher ${dimensionName} estimates in these dates.`;
}

function listAdjustmentSentences(adjustments: ScoreAdjustments | null): string[] {
  const sentences: string[] = [];
  const hrvPoints = Math.round(adjustments?.hrv ?? 0);
  if (hrvPoints > 0) sentences.push('Your recent HRV adds to it.');
  if (hrvPoints < 0) sentences.push('It allows for a recent dip in your HRV.');
  if (adjustments?.sleep) sentences.push("It allows for last night's short sleep.");
  return sentences;
}

export function describeReason(reason: BestDayReason, dimension: Dimension): string {
  if (reason.kind === 'estimate') {
    const { phase, adjustments } = reason;
    return [describePhase(phase, dimension), ...listAdjustmentSentences(adjustments)].join(' ');
  }
  const { phase, pattern } = reason;
  const evidence = `You logged ${pattern.direction} energy in your ${pattern.phase} phase in ${pattern.repeatCount} of ${pattern.cycleCount} cycles.`;
  return pattern.direction === 'higher'
    ? `${evidence} This falls in that phase.`
    : `${evidence} This falls in your ${phase} phase, when your energy has been highest.`;
}

export function describeMargin(marginDays: number): string | null {
  return marginDays > 0 ? `May shift by ${formatCount(marginDays, 'day')}` : null;
}
