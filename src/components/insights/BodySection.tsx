import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/use-store';
import { selectHasChartSamples } from '@/store/insights-selectors';
import { selectIsHealthSyncEnabled } from '@/store/selectors';
import { selectIsPaused } from '@/store/today-selectors';

import { HrvCard } from './HrvCard';
import { NoReadingsCard } from './NoReadingsCard';
import { PhaseLegend } from './PhaseLegend';
import { SleepCard } from './SleepCard';
import { TemperatureCard } from './TemperatureCard';

export function BodySection(): ReactElement {
  const hasSamples = useAppSelector(selectHasChartSamples);
  const isSyncEnabled = useAppSelector(selectIsHealthSyncEnabled);
  const isPaused = useAppSelector(selectIsPaused);
  if (!hasSamples) return <NoReadingsCard isSyncEnabled={isSyncEnabled} />;

  return (
    <>
      {!isSyncEnabled && (
        <Notice text="Health sync is off. Turn it on in Settings for new nights." />
      )}
      {isPaused && <Notice text="Predictions are paused, so new days have no phase." />}
      <PhaseLegend />
      <HrvCard />
      <TemperatureCard />
      <SleepCard />
      <AppText variant="small" color="muted">
        Tap a chart, or slide along it, to read a day. The strip under it shows your estimated
        phase.
      </AppText>
    </>
  );
}
