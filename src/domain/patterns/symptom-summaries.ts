import type { PatternCycle } from './pattern-cycles';
import { findSymptomPattern } from './symptom-pattern';
import type { SymptomSummary } from './types';

const MIN_FREQUENT_DAYS = 3;
const MAX_FREQUENT_SYMPTOMS = 12;

/** The cycle days of each symptom. */
type SymptomDays = Map<string, number[]>;

function groupBySymptom(cycle: PatternCycle): SymptomDays {
  const symptomDays: SymptomDays = new Map();
  for (const { cycleDay, log } of cycle.days) {
    for (const symptom of log?.symptoms ?? []) {
      const cycleDays = symptomDays.get(symptom);
      if (!cycleDays) symptomDays.set(symptom, [cycleDay]);
      else if (cycleDays.at(-1) !== cycleDay) cycleDays.push(cycleDay);
    }
  }
  return symptomDays;
}

function countByCycleDay(cycleDays: number[], lengthDays: number): number[] {
  const counts = Array<number>(lengthDays).fill(0);
  for (const cycleDay of cycleDays) counts[cycleDay - 1] = (counts[cycleDay - 1] ?? 0) + 1;
  return counts;
}

export function summarizeSymptoms(patternCycles: PatternCycle[]): SymptomSummary[] {
  const cycles = patternCycles.map((cycle) => ({ ...cycle, symptomDays: groupBySymptom(cycle) }));
  const maxLength = Math.max(0, ...cycles.map((cycle) => cycle.lengthDays));
  // A cycle without any symptom, such as an imported one, may not have been tracked for symptoms.
  const loggedCycles = cycles.filter((cycle) => cycle.isCompleted && cycle.symptomDays.size > 0);

  const symptoms = new Set(cycles.flatMap(({ symptomDays }) => [...symptomDays.keys()]));
  const frequentSymptoms = [...symptoms]
    .map((symptom) => ({
      symptom,
      cycleDays: cycles.flatMap(({ symptomDays }) => symptomDays.get(symptom) ?? []),
    }))
    .filter(({ cycleDays }) => cycleDays.length >= MIN_FREQUENT_DAYS)
    .sort((first, second) => second.cycleDays.length - first.cycleDays.length)
    .slice(0, MAX_FREQUENT_SYMPTOMS);

  return frequentSymptoms.map(({ symptom, cycleDays }) => {
    const symptomCycles = loggedCycles.map(({ symptomDays, lengthDays }) => ({
      lengthDays,
      cycleDays: symptomDays.get(symptom) ?? [],
    }));
    return {
      symptom,
      dayCount: cycleDays.length,
      countsByCycleDay: countByCycleDay(cycleDays, maxLength),
      finding: findSymptomPattern(symptomCycles, frequentSymptoms.length),
    };
  });
}
