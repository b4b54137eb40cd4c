import { sumSimple } from 'simple-statistics';

import type { Phase } from '@/domain/models';

import type { PatternCycle, PatternDay } from './pattern-cycles';

export type ValueReader = (day: PatternDay) => number | null | undefined;

export interface Total {
  sum: number;
  count: number;
}

/** One metric in one cycle. */
export interface CycleValues {
  /** Each phase in date order. */
  values: Record<Phase, number[]>;
  phaseTotals: Record<Phase, Total>;
  total: Total;
}

export function mapPhases<T>(getValue: (phase: Phase) => T): Record<Phase, T> {
  return {
    menstrual: getValue('menstrual'),
    follicular: getValue('follicular'),
    ovulatory: getValue('ovulatory'),
    luteal: getValue('luteal'),
  };
}

export function addTotals(first: Total, second: Total): Total {
  return { sum: first.sum + second.sum, count: first.count + second.count };
}

/** Returns 0 when `count` is 0. */
export function getMean({ sum, count }: Total): number {
  return count > 0 ? sum / count : 0;
}

export function readCycleValues(cycle: PatternCycle, readValue: ValueReader): CycleValues {
  const values = mapPhases((): number[] => []);
  for (const day of cycle.days) {
    const value = readValue(day);
    if (typeof value === 'number') values[day.phase].push(value);
  }
  const phaseTotals = mapPhases((phase) => ({
    sum: sumSimple(values[phase]),
    count: values[phase].length,
  }));
  return { values, phaseTotals, total: Object.values(phaseTotals).reduce(addTotals) };
}
