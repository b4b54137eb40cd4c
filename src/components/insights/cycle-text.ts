import { formatCount } from '@/components/format-values';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@/domain/cycles';
import type { LengthEstimate } from '@/domain/prediction';
import type { CycleEntry } from '@/store/insights-selectors';

export function describeUsualLength({
  cycleCount,
  lengthDays,
  marginDays,
}: LengthEstimate): string {
  if (cycleCount === 0) return `Estimated at ${lengthDays} days until you log a full cycle`;
  if (marginDays === null) return `About ${lengthDays} days so far`;
  return `Usually ${lengthDays} days, give or take ${marginDays}`;
}

export function describeLength({ endDate, lengthDays }: CycleEntry): string {
  return endDate ? formatCount(lengthDays, 'day') : `Day ${lengthDays}`;
}

export function describePeriod({ periodLength, isPeriodEndLogged }: CycleEntry): string {
  return `Period ${isPeriodEndLogged ? '' : 'about '}${formatCount(periodLength, 'day')}`;
}

/** Null for a cycle that counts towards predictions. */
export function describeExclusion({ exclusionReason, lengthDays }: CycleEntry): string | null {
  if (exclusionReason === null) return null;
  if (exclusionReason === 'user') return 'Left out by you';
  if (exclusionReason === 'pause') return 'Left out: overlaps a pause';
  return lengthDays < MIN_CYCLE_LENGTH
    ? `Left out: under ${MIN_CYCLE_LENGTH} days`
    : `Left out: over ${MAX_CYCLE_LENGTH} days`;
}
