import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatUsualRange } from '@/components/format-values';
import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';

export function QuietModeCard(): ReactElement | null {
  const { isQuietMode, biometrics, position } = useAppSelector(selectToday);
  const { hrvMs, hrvBaseline } = biometrics;
  if (!isQuietMode || hrvMs === null || !hrvBaseline) return null;

  const sentences = [
    `Your HRV is ${Math.round(hrvMs)} ms, below your usual ${formatUsualRange(hrvBaseline)}.`,
    position?.phase === 'luteal' && 'HRV often dips before a period.',
    position && "Today's suggestions are all about recovery.",
  ];
  return (
    <InfoCard
      icon="moon"
      color="calm"
      isTinted
      title="Quiet Mode is on"
      details={sentences.filter(Boolean).join(' ')}
    >
      <Button
        label="Start 4-7-8 breathing"
        variant="calm"
        isCompact
        onPress={() => router.push('/breathing')}
      />
    </InfoCard>
  );
}
