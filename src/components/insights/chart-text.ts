import { formatCount } from '@/components/format-values';
import { PHASE_LABELS } from '@/components/labels';
import type { ChartDay } from '@/store/insights-selectors';

/** `Luteal`, `Unusual day`, both or neither. */
export function listDayTags({ phase, isAnomaly }: ChartDay): string[] {
  const tags = phase ? [PHASE_LABELS[phase]] : [];
  return isAnomaly ? [...tags, 'Unusual day'] : tags;
}

/** The spoken summary of a chart. `values` must hold at least one number. */
export function summarizeChart(
  title: string,
  values: (number | null)[],
  formatSpokenValue: (value: number) => string,
): string {
  const readings = values.filter((value) => value !== null);
  const [lowest, highest] = [Math.min(...readings), Math.max(...readings)].map(formatSpokenValue);
  const extent = lowest === highest ? lowest : `from ${lowest} to ${highest}`;
  return `${title} chart, ${formatCount(readings.length, 'reading')} in ${values.length} days, ${extent}`;
}
