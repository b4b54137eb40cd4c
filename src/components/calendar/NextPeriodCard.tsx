import type { ReactElement } from 'react';

import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { describePrediction } from '@/components/cycle/prediction-text';
import { CONFIDENCE_LABELS } from '@/components/labels';
import { InfoCard } from '@/components/ui/InfoCard';
import type { Prediction } from '@/domain/prediction';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate, selectPrediction } from '@/store/selectors';

function describeBasis({ isExpected, cycleCount, lengthDays, confidence }: Prediction): string {
  if (isExpected) return 'From the date you marked';
  const cyclesText = cycleCount === 1 ? 'cycle' : `${cycleCount} cycles`;
  const source = cycleCount > 0 ? `your last ${cyclesText}` : `your usual ${lengthDays} days`;
  return `From ${source} · ${CONFIDENCE_LABELS[confidence].toLowerCase()}`;
}

export function NextPeriodCard(): ReactElement {
  const prediction = useAppSelector(selectPrediction);
  const currentDate = useAppSelector(selectCurrentDate);
  const formatter = useDateFormatter();
  if (!prediction) return <NoEstimateCard />;

  const { headline, details } = describePrediction(prediction, currentDate, formatter);
  return (
    <InfoCard
      icon="water"
      color="menstrual"
      overline="Next period"
      title={headline}
      details={[...details, describeBasis(prediction)]}
    />
  );
}
