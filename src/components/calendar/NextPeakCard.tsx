import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectForecast } from '@/store/selectors';

export function NextPeakCard(): ReactElement | null {
  const { peakWindows, laterPeakWindow } = useAppSelector(selectForecast);
  const { formatRange } = useDateFormatter();
  const peakWindow = peakWindows[0] ?? laterPeakWindow;
  if (!peakWindow) return null;

  return (
    <InfoCard
      icon="sparkles"
      overline="Peak window"
      title={formatRange(peakWindow, 'short')}
      onPress={() => router.navigate('/forecast')}
    />
  );
}
