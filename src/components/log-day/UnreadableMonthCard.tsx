import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';
import { getMonthKey } from '@/db/storage';
import { getMonth, type IsoDate } from '@/domain/dates';
import { useAppSelector } from '@/hooks/use-store';
import { selectUnreadableKeys } from '@/store/selectors';

export function UnreadableMonthCard({ date }: { date: IsoDate }): ReactElement | null {
  const key = getMonthKey('dayLogs', getMonth(date));
  const isUnreadable = useAppSelector((state) => selectUnreadableKeys(state).includes(key));
  if (!isUnreadable) return null;

  return (
    <InfoCard
      icon="alert-circle"
      color="danger"
      isTinted
      title="This month's logs can't be read"
      details="New entries can't be saved until that is fixed. See what you can do."
      onPress={() => router.push('/recovery')}
    />
  );
}
