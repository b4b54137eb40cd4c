import { sumSimple } from 'simple-statistics';

import { findSample } from '@/domain/biometrics';
import type { HealthStoreName, Phase } from '@/domain/models';
import type { TrackerData } from '@/domain/tracker-data';

import {
  addTotals,
  getMean,
  mapPhases,
  readCycleValues,
  type CycleValues,
  type ValueReader,
} from './cycle-values';
import type { PatternCycle } from './pattern-cycles';
import { findPhasePattern } from './phase-pattern';
import type { Metric, MetricSummary, PhaseAverage } from './types';

// The SD of the error from rounding to a whole point is 0.29.
const MIN_SCALE_SD = 0.3;
const MIN_HRV_SD_MS = 2;
const MIN_SLEEP_SD_MIN = 10;

function computePhaseAverage(cycles: CycleValues[], phase: Phase): PhaseAverage {
  const total = cycles
    .map(({ phaseTotals }) => phaseTotals[phase])
    .reduce(addTotals, { sum: 0, count: 0 });
  return { mean: total.count > 0 ? getMean(total) : null, dayCount: total.count };
}

function summarizeMetric(
  cycles: PatternCycle[],
  minSd: number,
  readValue: ValueReader,
): MetricSummary {
  const cycleValues = cycles.map((cycle) => readCycleValues(cycle, readValue));
  // The phases of a cycle in progress are estimates, so it is no evidence for a pattern.
  const completedValues = cycleValues.filter((_, index) => cycles[index]?.isCompleted);
  return {
    phases: mapPhases((phase) => computePhaseAverage(cycleValues, phase)),
    dayCount: sumSimple(cycleValues.map(({ total }) => total.count)),
    finding: findPhasePattern(completedValues, minSd),
  };
}

function findNewestHrvStore(
  { samples }: TrackerData,
  cycles: PatternCycle[],
): HealthStoreName | undefined {
  const newestDay = cycles
    .flatMap((cycle) => cycle.days)
    .findLast(({ date }) => findSample(samples, 'hrv_ms', date));
  return newestDay && findSample(samples, 'hrv_ms', newestDay.date)?.store;
}

export function summarizeMetrics(
  data: TrackerData,
  cycles: PatternCycle[],
): Record<Metric, MetricSummary> {
  // The stores measure HRV differently (SDNN, RMSSD), so only the newest sample's store counts.
  const hrvStore = findNewestHrvStore(data, cycles);
  const readHrv: ValueReader = ({ date }) => {
    const sample = findSample(data.samples, 'hrv_ms', date);
    return sample?.store === hrvStore ? sample?.value : null;
  };
  const readSleep: ValueReader = ({ date }) =>
    findSample(data.samples, 'sleep_total_min', date)?.value;

  return {
    energy: summarizeMetric(cycles, MIN_SCALE_SD, ({ log }) => log?.energy),
    mood: summarizeMetric(cycles, MIN_SCALE_SD, ({ log }) => log?.mood),
    sleepFelt: summarizeMetric(cycles, MIN_SCALE_SD, ({ log }) => log?.sleepFelt),
    hrvMs: summarizeMetric(cycles, MIN_HRV_SD_MS, readHrv),
    sleepTotalMin: summarizeMetric(cycles, MIN_SLEEP_SD_MIN, readSleep),
  };
}
