import { sumSimple } from 'simple-statistics';

import { PHASES, type Phase } from '@/domain/models';

import { getMean, type CycleValues } from './cycle-values';
import { estimateDrift, estimateNoise, type DailyNoise } from './daily-noise';
import { MIN_PATTERN_CYCLES, type Finding, type PhasePattern } from './types';

/** The values that a cycle needs, in at least two phases, to count as logged. */
export const MIN_VALUES_PER_CYCLE = 8;
// Two-sided 0.1% per test, so 2% over five metrics and four phases (Bonferroni).
const CRITICAL_Z = 3.29;
// A cycle repeats a pattern when its own difference is at least this many daily SDs.
const MIN_REPEAT_EFFECT_SIZE = 0.5;

/** One phase's mean minus the mean of the other days of the same cycle. */
interface Contrast {
  difference: number;
  /** The inverse variance of `difference` for independent values with an SD of 1. */
  weight: number;
}

interface Candidate {
  pattern: PhasePattern;
  tStatistic: number;
}

function isCycleLogged({ values, total }: CycleValues): boolean {
  const phaseCount = PHASES.filter((phase) => values[phase].length > 0).length;
  return phaseCount >= 2 && total.count >= MIN_VALUES_PER_CYCLE;
}

/** Student's t quantile for `CRITICAL_Z`, by the first term of the Cornish-Fisher expansion. */
function getCriticalValue(degreesOfFreedom: number): number {
  return CRITICAL_Z + (CRITICAL_Z ** 3 + CRITICAL_Z) / (4 * degreesOfFreedom);
}

function computeContrast({ phaseTotals, total }: CycleValues, phase: Phase): Contrast {
  const inside = phaseTotals[phase];
  const outside = { sum: total.sum - inside.sum, count: total.count - inside.count };
  return {
    difference: getMean(inside) - getMean(outside),
    weight: 1 / (1 / inside.count + 1 / outside.count),
  };
}

function evaluatePhase(cycles: CycleValues[], phase: Phase, noise: DailyNoise): Candidate | null {
  const contrasts = cycles
    .filter((cycle) => cycle.values[phase].length > 0)
    .map((cycle) => computeContrast(cycle, phase));
  if (contrasts.length < MIN_PATTERN_CYCLES) return null;

  const totalWeight = sumSimple(contrasts.map(({ weight }) => weight));
  const meanDifference =
    sumSimple(contrasts.map(({ difference, weight }) => difference * weight)) / totalWeight;
  const standardError = noise.sd * Math.sqrt(noise.varianceInflation / totalWeight);
  // A phase lies up to half a cycle from the other days, so a steady drift explains this much.
  const driftDifference = Math.abs(estimateDrift(cycles)) / 2;
  const repeats = contrasts.filter(
    ({ difference }) => difference * Math.sign(meanDifference) >= MIN_REPEAT_EFFECT_SIZE * noise.sd,
  );
  return {
    tStatistic: (Math.abs(meanDifference) - driftDifference) / standardError,
    pattern: {
      phase,
      direction: meanDifference > 0 ? 'higher' : 'lower',
      difference: Math.abs(meanDifference),
      repeatCount: repeats.length,
      cycleCount: contrasts.length,
    },
  };
}

/**
 * Finds the phase that differs most clearly from the rest of the cycle. `minSd` is a lower bound
 * for the daily SD, so that nearly constant values do not make a trivial difference significant.
 */
export function findPhasePattern(cycles: CycleValues[], minSd: number): Finding<PhasePattern> {
  const loggedCycles = cycles.filter(isCycleLogged);
  const missingCycleCount = MIN_PATTERN_CYCLES - loggedCycles.length;
  if (missingCycleCount > 0) return { status: 'insufficient_data', missingCycleCount };

  const noise = estimateNoise(loggedCycles, minSd);
  const [strongest] = PHASES.map((phase) => evaluatePhase(loggedCycles, phase, noise))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => second.tStatistic - first.tStatistic);

  const isEstablished =
    strongest !== undefined &&
    strongest.tStatistic >= getCriticalValue(noise.degreesOfFreedom) &&
    strongest.pattern.repeatCount >= MIN_PATTERN_CYCLES;
  return isEstablished
    ? { status: 'established', pattern: strongest.pattern }
    : { status: 'no_clear_pattern' };
}
