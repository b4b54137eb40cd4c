import { linearRegression } from 'simple-statistics';

import { PHASES, type Phase } from '@/domain/models';

import { addTotals, getMean, mapPhases, type CycleValues } from './cycle-values';

const MAX_AUTOCORRELATION = 0.95;

export interface DailyNoise {
  sd: number;
  /** The factor by which autocorrelation multiplies the variance of a mean. */
  varianceInflation: number;
  degreesOfFreedom: number;
}

/** The mean distance of the values in `phase` from their own cycle's mean. */
function computePhaseEffect(cycles: CycleValues[], phase: Phase): number {
  const centeredTotals = cycles.map(({ phaseTotals, total }) => {
    const { sum, count } = phaseTotals[phase];
    return { sum: sum - count * getMean(total), count };
  });
  return getMean(centeredTotals.reduce(addTotals));
}

/** The values in date order, minus their cycle's mean and their phase's effect. */
function listResiduals(cycles: CycleValues[]): number[] {
  const phaseEffects = mapPhases((phase) => computePhaseEffect(cycles, phase));
  const residuals: number[] = [];
  for (const { values, total } of cycles) {
    for (const phase of PHASES) {
      const fittedValue = getMean(total) + phaseEffects[phase];
      for (const value of values[phase]) residuals.push(value - fittedValue);
    }
  }
  return residuals;
}

/** The day-to-day variation that neither the cycle nor the phase explains. */
export function estimateNoise(cycles: CycleValues[], minSd: number): DailyNoise {
  const residuals = listResiduals(cycles);
  let sumOfSquares = 0;
  let sumOfLagProducts = 0;
  let previous = 0;
  for (const residual of residuals) {
    sumOfSquares += residual * residual;
    sumOfLagProducts += residual * previous;
    previous = residual;
  }

  const parameterCount = cycles.length + PHASES.length - 1;
  const residualDegrees = residuals.length - parameterCount;
  const sd = Math.sqrt(sumOfSquares / residualDegrees);
  if (sd < minSd) return { sd: minSd, varianceInflation: 1, degreesOfFreedom: residualDegrees };

  // A run of similar days, as in HRV, holds less evidence than as many independent days (AR(1)).
  const residualCorrelation = sumOfLagProducts / sumOfSquares;
  // Each fitted mean removes some correlation from the residuals.
  const bias = ((1 + residualCorrelation) * parameterCount) / residuals.length;
  const autocorrelation = Math.min(MAX_AUTOCORRELATION, Math.max(0, residualCorrelation + bias));
  const varianceInflation = (1 + autocorrelation) / (1 - autocorrelation);
  return { sd, varianceInflation, degreesOfFreedom: residualDegrees / varianceInflation };
}

/** The change of the cycle mean from one cycle to the next, by least squares. */
export function estimateDrift(cycles: CycleValues[]): number {
  return linearRegression(cycles.map(({ total }, index) => [index, getMean(total)])).m;
}
