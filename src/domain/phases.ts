import type { Phase } from './models';

const LUTEAL_LENGTH_DAYS = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;

/** The two lengths that position a cycle's phases. */
export interface PhaseLayout {
  cycleLength: number;
  periodLength: number;
}

export interface PhaseSegment {
  phase: Phase;
  dayCount: number;
}

function countDaysAfterOvulation(cycleDay: number, layout: PhaseLayout): number {
  return cycleDay - (layout.cycleLength - LUTEAL_LENGTH_DAYS);
}

export function getPhase(cycleDay: number, layout: PhaseLayout): Phase {
  if (cycleDay <= layout.periodLength) return 'menstrual';
  const daysAfterOvulation = countDaysAfterOvulation(cycleDay, layout);
  if (daysAfterOvulation < -1) return 'follicular';
  return daysAfterOvulation <= 1 ? 'ovulatory' : 'luteal';
}

export function isFertileDay(cycleDay: number, layout: PhaseLayout): boolean {
  const daysAfterOvulation = countDaysAfterOvulation(cycleDay, layout);
  return daysAfterOvulation >= -FERTILE_DAYS_BEFORE_OVULATION && daysAfterOvulation <= 1;
}

/** The phases of cycle days 1 to `dayCount`, in order. A phase without days is omitted. */
export function listPhaseSegments(layout: PhaseLayout, dayCount: number): PhaseSegment[] {
  const segments: PhaseSegment[] = [];
  for (let cycleDay = 1; cycleDay <= dayCount; cycleDay += 1) {
    const phase = getPhase(cycleDay, layout);
    const lastSegment = segments.at(-1);
    if (lastSegment?.phase === phase) lastSegment.dayCount += 1;
    else segments.push({ phase, dayCount: 1 });
  }
  return segments;
}
