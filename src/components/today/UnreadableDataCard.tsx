import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';
import { useAppSelector } from '@/hooks/use-store';
import { selectHasUnreadableData } from '@/store/selectors';

export function UnreadableDataCard(): ReactElement | null {
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  if (!hasUnreadableData) return null;

  return (
    <InfoCard
      icon="alert-circle"
      color="danger"
      isTinted
      title="Some of your data can't be read"
      details="Nothing has been deleted. See what you can do."
      onPress={() => router.push('/recovery')}
    />
  );
}
