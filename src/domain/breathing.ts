export const BREATHING_STEPS = [
  { name: 'inhale', seconds: 4 },
  { name: 'hold', seconds: 7 },
  { name: 'exhale', seconds: 8 },
] as const;
export type BreathingStep = (typeof BREATHING_STEPS)[number];

export const BREATHING_CYCLE_COUNTS = [4, 8] as const;

const CYCLE_MS = BREATHING_STEPS.reduce((total, step) => total + step.seconds * 1000, 0);

export interface BreathingPosition {
  /** 1-based. */
  cycleNumber: number;
  step: BreathingStep;
  stepRemainingMs: number;
}

export function getSessionDurationMs(cycleCount: number): number {
  return cycleCount * CYCLE_MS;
}

export function getBreathingPosition(elapsedMs: number): BreathingPosition {
  let step: BreathingStep = BREATHING_STEPS[0];
  let stepEndMs = 0;
  for (step of BREATHING_STEPS) {
    stepEndMs += step.seconds * 1000;
    if (elapsedMs % CYCLE_MS < stepEndMs) break;
  }
  return {
    cycleNumber: Math.floor(elapsedMs / CYCLE_MS) + 1,
    step,
    stepRemainingMs: stepEndMs - (elapsedMs % CYCLE_MS),
  };
}
