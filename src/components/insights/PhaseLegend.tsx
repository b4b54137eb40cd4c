import type { ReactElement } from 'react';

import { Legend, type LegendEntry } from '@/components/charts/Legend';
import { PHASE_LABELS } from '@/components/labels';
import { PHASES } from '@/domain/models';
import { useAppSelector } from '@/hooks/use-store';
import { selectChartDays } from '@/store/insights-selectors';

/** Names the marks that the charts' day axis shows. */
export function PhaseLegend(): ReactElement | null {
  const days = useAppSelector(selectChartDays);
  const phases = PHASES.filter((phase) => days.some((day) => day.phase === phase));
  const entries: LegendEntry[] = phases.map((phase) => ({
    text: PHASE_LABELS[phase],
    color: phase,
  }));
  if (days.some((day) => day.isAnomaly)) {
    entries.push({ text: 'Unusual', color: 'text', shape: 'diamond' });
  }
  return entries.length > 0 ? <Legend entries={entries} /> : null;
}
