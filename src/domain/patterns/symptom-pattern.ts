import { sumSimple } from 'simple-statistics';

import { MIN_PATTERN_CYCLES, type Finding, type OffsetWindow, type SymptomPattern } from './types';

// The luteal and ovulatory phases count back from the next start, and earlier days count forward.
const MIN_OFFSET = -18;
const MAX_OFFSET = 13;
const MAX_WINDOW_DAYS = 14;
// The false-positive rate of all symptoms together.
const SIGNIFICANCE_LEVEL = 0.015;
// The windows overlap, so the search acts as fewer independent tests. Calibrated by simulation.
const EFFECTIVE_WINDOW_COUNT = 75;

// A window that exceeds an even distribution by fewer standard errors is not tested.
const MIN_WINDOW_SCORE = 3;

/** One symptom in one completed cycle. */
export interface SymptomCycle {
  lengthDays: number;
  cycleDays: number[];
}

/** The cycle is treated as a ring, so a negative offset counts back from its end. */
function countInWindow({ lengthDays, cycleDays }: SymptomCycle, window: OffsetWindow): number {
  const { firstOffset, lastOffset } = window;
  return cycleDays.filter(
    (cycleDay) =>
      (cycleDay - 1 - firstOffset + lengthDays) % lengthDays <= lastOffset - firstOffset,
  ).length;
}

/** Index 0 is `MIN_OFFSET`. A day counts once from its cycle's start and once from the next. */
function countByOffset(cycles: SymptomCycle[]): number[] {
  const counts = Array<number>(MAX_OFFSET - MIN_OFFSET + 1).fill(0);
  const addOffset = (offset: number): void => {
    const count = counts[offset - MIN_OFFSET];
    if (count !== undefined) counts[offset - MIN_OFFSET] = count + 1;
  };
  for (const { lengthDays, cycleDays } of cycles) {
    for (const cycleDay of cycleDays) {
      addOffset(cycleDay - 1);
      addOffset(cycleDay - 1 - lengthDays);
    }
  }
  return counts;
}

/** The window whose count exceeds an even distribution by the most standard errors. */
function findDensestWindow(cycles: SymptomCycle[]): OffsetWindow | null {
  const totalDays = sumSimple(cycles.map(({ lengthDays }) => lengthDays));
  const totalCount = sumSimple(cycles.map(({ cycleDays }) => cycleDays.length));
  const counts = countByOffset(cycles);

  let densest: OffsetWindow | null = null;
  let maxScore = MIN_WINDOW_SCORE;
  // Index n holds the count of the window that starts at index n of `counts`.
  let windowCounts = counts;
  for (let dayCount = 1; dayCount <= MAX_WINDOW_DAYS; dayCount += 1) {
    const count = Math.max(...windowCounts);
    const dayShare = (dayCount * cycles.length) / totalDays;
    const expectedCount = totalCount * dayShare;
    const score = (count - expectedCount) / Math.sqrt(expectedCount * (1 - dayShare));
    if (score > maxScore) {
      // Equal cycle lengths give a mid-cycle window two offsets. The later one is a cycle day.
      const firstOffset = MIN_OFFSET + windowCounts.lastIndexOf(count);
      densest = { firstOffset, lastOffset: firstOffset + dayCount - 1 };
      maxScore = score;
    }
    windowCounts = windowCounts
      .slice(0, -1)
      .map((windowCount, index) => windowCount + (counts[index + dayCount] ?? 0));
  }
  return densest;
}

/** Index n holds the share of the cycle's rotations that put n symptom days into the window. */
function computeCountDistribution(cycle: SymptomCycle, dayCount: number): number[] {
  const { lengthDays, cycleDays } = cycle;
  const countsByRotation = Array<number>(lengthDays).fill(0);
  for (const cycleDay of cycleDays) {
    for (let position = 0; position < dayCount; position += 1) {
      const rotation = (cycleDay + position) % lengthDays;
      countsByRotation[rotation] = (countsByRotation[rotation] ?? 0) + 1;
    }
  }
  const distribution = Array<number>(Math.max(...countsByRotation) + 1).fill(0);
  for (const count of countsByRotation) {
    distribution[count] = (distribution[count] ?? 0) + 1 / lengthDays;
  }
  return distribution;
}

/** The distribution of the sum of two independent counts. */
function convolveDistributions(first: number[], second: number[]): number[] {
  const result = Array<number>(first.length + second.length - 1).fill(0);
  for (let left = 0; left < first.length; left += 1) {
    for (let right = 0; right < second.length; right += 1) {
      const probability = (first[left] ?? 0) * (second[right] ?? 0);
      result[left + right] = (result[left + right] ?? 0) + probability;
    }
  }
  return result;
}

/**
 * The probability of at least `count` symptom days in `window` when each cycle is rotated at
 * random. A rotation keeps consecutive days together, so a long episode counts as one event.
 */
function computePValue(cycles: SymptomCycle[], window: OffsetWindow, count: number): number {
  const dayCount = window.lastOffset - window.firstOffset + 1;
  const distribution = cycles
    .map((cycle) => computeCountDistribution(cycle, dayCount))
    .reduce(convolveDistributions);
  return sumSimple(distribution.slice(count));
}

/** `symptomCount` is the number of symptoms that share the significance level. */
export function findSymptomPattern(
  cycles: SymptomCycle[],
  symptomCount: number,
): Finding<SymptomPattern> {
  const missingCycleCount = MIN_PATTERN_CYCLES - cycles.length;
  if (missingCycleCount > 0) return { status: 'insufficient_data', missingCycleCount };

  const window = findDensestWindow(cycles);
  if (!window) return { status: 'no_clear_pattern' };

  const counts = cycles.map((cycle) => countInWindow(cycle, window));
  const repeatCount = counts.filter((count) => count > 0).length;
  const maxPValue = SIGNIFICANCE_LEVEL / (symptomCount * EFFECTIVE_WINDOW_COUNT);
  const isEstablished =
    repeatCount >= MIN_PATTERN_CYCLES &&
    computePValue(cycles, window, sumSimple(counts)) <= maxPValue;
  return isEstablished
    ? { status: 'established', pattern: { ...window, repeatCount, cycleCount: cycles.length } }
    : { status: 'no_clear_pattern' };
}
