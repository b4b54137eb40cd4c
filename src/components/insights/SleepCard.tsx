import type { ReactElement } from 'react';

import { createDayScales } from '@/components/charts/day-scales';
import { Legend } from '@/components/charts/Legend';
import { StackedBarMarks } from '@/components/charts/StackedBarMarks';
import { formatDuration, formatSpokenDuration, MISSING_VALUE } from '@/components/format-values';
import { InfoCard } from '@/components/ui/InfoCard';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { useAppSelector } from '@/hooks/use-store';
import { selectSleepChart } from '@/store/insights-selectors';

import { ChartCard } from './ChartCard';

const MINUTES_PER_HOUR = 60;
const MIN_AXIS_MINUTES = 8 * MINUTES_PER_HOUR;
const TICKS = [0, 4, 8, 12].map((hours) => ({
  value: hours * MINUTES_PER_HOUR,
  label: `${hours}h`,
}));

// Bottom layer first.
const STAGES = [
  { key: 'deep', label: 'Deep', color: 'sleepDeep' },
  { key: 'rem', label: 'REM', color: 'sleepRem' },
  { key: 'other', label: 'Other', color: 'sleepOther' },
] as const;
// For a watch that reports no stages.
const TOTAL_ONLY = [{ key: 'total', label: 'Asleep', color: 'sleepDeep' }] as const;

export function SleepCard(): ReactElement {
  const nights = useAppSelector(selectSleepChart);
  const width = useCardContentWidth();
  const values = nights.map((night) => night?.total ?? null);
  const totals = values.filter((value) => value !== null);
  if (totals.length === 0) {
    return (
      <InfoCard
        icon="bed-outline"
        color="muted"
        title="No sleep recorded"
        details="Turn on sleep tracking and wear your watch overnight."
      />
    );
  }

  const maxMinutes = Math.max(MIN_AXIS_MINUTES, ...totals);
  const scales = createDayScales(width, [0, maxMinutes]);
  const meanMinutes = totals.reduce((sum, total) => sum + total) / totals.length;
  const hasStages = nights.some((night) => night && night.other < night.total);
  const layers = hasStages ? STAGES : TOTAL_ONLY;

  function renderLegend(index: number): ReactElement {
    const entries = layers.map(({ key, label, color }) => {
      const minutes = nights[index]?.[key] ?? null;
      return {
        color,
        text: `${label} ${minutes === null ? MISSING_VALUE : formatDuration(minutes)}`,
      };
    });
    return <Legend entries={entries} />;
  }

  return (
    <ChartCard
      title="Sleep"
      subtitle={
        totals.length === 1 ? 'One night so far' : `${formatDuration(meanMinutes)} on average`
      }
      values={values}
      formatValue={formatDuration}
      formatSpokenValue={formatSpokenDuration}
      scales={scales}
      ticks={TICKS.filter((tick) => tick.value <= maxMinutes)}
      renderFooter={renderLegend}
    >
      <StackedBarMarks
        stacks={nights.map((night) => night && layers.map(({ key }) => night[key] ?? 0))}
        layerColors={layers.map((layer) => layer.color)}
        scales={scales}
      />
    </ChartCard>
  );
}
