import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/use-store';
import { selectDailyActions } from '@/store/actions';

import { ActionRow } from './ActionRow';
import { NoActionsCard } from './NoActionsCard';

export function TodayActions(): ReactElement | null {
  const actions = useAppSelector(selectDailyActions);
  if (!actions) return null;

  return (
    <>
      <SectionHeading
        title="Three for today"
        accessory={
          <TextButton
            title="See all"
            label="See all actions"
            onPress={() => router.push('/actions')}
          />
        }
      />
      {actions.picks.map((action) => (
        <ActionRow key={action.template.id} action={action} />
      ))}
      {actions.picks.length === 0 && <NoActionsCard />}
    </>
  );
}
