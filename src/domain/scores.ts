import { mean } from 'simple-statistics';

import { DIMENSIONS, type Confidence, type Dimension, type Phase, type Rating } from './models';

export type ScoreValues = Record<Dimension | 'energy', number>;
export type RecoveryNeed = 'low' | 'moderate' | 'high';

/** A planning heuristic, not a measured effect of the cycle. */
export const PHASE_PRIORS: Record<Phase, ScoreValues> = {
  menstrual: {
    focus: 52,
    decision: 60,
    creativity: 58,
    resilience: 46,
    communication: 49,
    energy: 45,
  },
  follicular: {
    focus: 74,
    decision: 70,
    creativity: 80,
    resilience: 74,
    communication: 67,
    energy: 74,
  },
  ovulatory: {
    focus: 78,
    decision: 80,
    creativity: 79,
    resilience: 80,
    communication: 88,
    energy: 84,
  },
  luteal: {
    focus: 70,
    decision: 64,
    creativity: 56,
    resilience: 55,
    communication: 55,
    energy: 58,
  },
};

export const RATING_THRESHOLDS = { S: 80, A: 65, B: 50 } as const;
const SHORT_SLEEP_MIN = 360;
const SHORT_SLEEP_ADJUSTMENT = -10;
const MAX_HRV_ADJUSTMENT = 15;
const HRV_POINTS_PER_SD = 5;
const POINTS_PER_ENERGY_STEP = 2.5;

/** Points added to the phase prior. Null means that the input is missing. */
export interface ScoreAdjustments {
  hrv: number | null;
  sleep: number | null;
  /** Applies to the energy score only. */
  loggedEnergy: number | null;
}

export interface DailyScore extends ScoreValues {
  /** The mean of the five dimensions, which sets the rating. */
  overall: number;
  rating: Rating;
  topDimension: Dimension;
  recoveryNeed: RecoveryNeed;
  confidence: Confidence;
  adjustments: ScoreAdjustments;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getHrvAdjustment(zScore: number): number {
  return clampValue(HRV_POINTS_PER_SD * zScore, -MAX_HRV_ADJUSTMENT, MAX_HRV_ADJUSTMENT);
}

export function getSleepAdjustment(sleepTotalMin: number): number {
  return sleepTotalMin < SHORT_SLEEP_MIN ? SHORT_SLEEP_ADJUSTMENT : 0;
}

export function getEnergyAdjustment(loggedEnergy: number): number {
  return (loggedEnergy - 3) * POINTS_PER_ENERGY_STEP;
}

export function getOverallScore(values: ScoreValues): number {
  return mean(DIMENSIONS.map((dimension) => values[dimension]));
}

export function getRating(overall: number): Rating {
  if (overall >= RATING_THRESHOLDS.S) return 'S';
  if (overall >= RATING_THRESHOLDS.A) return 'A';
  return overall >= RATING_THRESHOLDS.B ? 'B' : 'C';
}

function getRecoveryNeed(energy: number, isQuietMode: boolean): RecoveryNeed {
  if (isQuietMode || energy < 50) return 'high';
  return energy < 65 ? 'moderate' : 'low';
}

export function computeScore(
  phase: Phase,
  adjustments: ScoreAdjustments,
  { isQuietMode, confidence }: { isQuietMode: boolean; confidence: Confidence },
): DailyScore {
  const prior = PHASE_PRIORS[phase];
  const commonAdjustment = (adjustments.hrv ?? 0) + (adjustments.sleep ?? 0);
  const adjustValue = (value: number): number =>
    Math.round(clampValue(value + commonAdjustment, 0, 100));

  const values: ScoreValues = {
    focus: adjustValue(prior.focus),
    decision: adjustValue(prior.decision),
    creativity: adjustValue(prior.creativity),
    resilience: adjustValue(prior.resilience),
    communication: adjustValue(prior.communication),
    energy: adjustValue(prior.energy + (adjustments.loggedEnergy ?? 0)),
  };
  const overall = getOverallScore(values);
  return {
    ...values,
    overall,
    rating: getRating(overall),
    topDimension: DIMENSIONS.reduce((top, next) => (values[next] > values[top] ? next : top)),
    recoveryNeed: getRecoveryNeed(values.energy, isQuietMode),
    confidence,
    adjustments,
  };
}
