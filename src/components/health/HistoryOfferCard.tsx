import type { ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { HEALTH_STORE_LABELS } from '@/components/labels';
import { QuestionCard } from '@/components/ui/QuestionCard';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { answerHistoryOffer } from '@/store/health-periods';

export function HistoryOfferCard(): ReactElement | null {
  const { healthStore } = useServices();
  const { formatDate } = useDateFormatter();
  const periodStarts = useAppSelector((state) => state.runtime.offeredPeriodStarts);
  const [firstStart] = periodStarts;
  if (!firstStart) return null;

  return (
    <QuestionCard
      icon="heart"
      title="Bring in your period history?"
      details={`${HEALTH_STORE_LABELS[healthStore.name]} has ${formatCount(periodStarts.length, 'more period')}, from ${formatDate(firstStart, 'monthYear')} on. Your predictions can use them straight away.`}
      answers={[
        { label: 'Bring them in', thunk: answerHistoryOffer(true) },
        { label: 'No thanks', thunk: answerHistoryOffer(false) },
      ]}
    />
  );
}
