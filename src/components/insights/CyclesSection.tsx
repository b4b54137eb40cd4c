import type { ReactElement } from 'react';

import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/use-store';
import { selectHistory } from '@/store/selectors';
import { selectIsPaused } from '@/store/today-selectors';

import { CycleHistoryCard } from './CycleHistoryCard';
import { PredictionRecordCard } from './PredictionRecordCard';

export function CyclesSection(): ReactElement {
  const hasCycles = useAppSelector((state) => selectHistory(state).cycles.length > 0);
  const isPaused = useAppSelector(selectIsPaused);
  if (!hasCycles) return <NoEstimateCard />;

  return (
    <>
      {isPaused && <Notice text="Predictions are paused. Your history stays here." />}
      <CycleHistoryCard />
      <PredictionRecordCard />
    </>
  );
}
