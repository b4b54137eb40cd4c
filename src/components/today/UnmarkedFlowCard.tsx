import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectUnmarkedFlowDate } from '@/store/today-selectors';

export function UnmarkedFlowCard(): ReactElement | null {
  const date = useAppSelector(selectUnmarkedFlowDate);
  const { formatDate } = useDateFormatter();
  if (!date) return null;

  return (
    <InfoCard
      icon="water"
      color="menstrual"
      title={`You logged flow on ${formatDate(date, 'short')}`}
      details="If that was your period, mark it as started."
      onPress={() => router.push(`/log/${date}`)}
    />
  );
}
