import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HealthAccessNotice } from '@/components/health/HealthAccessNotice';
import { SyncNowRow } from '@/components/health/SyncNowRow';
import { HEALTH_STORE_LABELS, HRV_EXPLANATION } from '@/components/labels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoCard } from '@/components/ui/InfoCard';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { useServices } from '@/hooks/use-services';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { enableHealthSync } from '@/store/health-settings';

/** Stands in for the charts when the last 30 days have no sample. */
export function NoReadingsCard({ isSyncEnabled }: { isSyncEnabled: boolean }): ReactElement {
  const storeName = HEALTH_STORE_LABELS[useServices().healthStore.name];
  const { runThunk, isPending, error } = useThunkRunner();

  if (isSyncEnabled) {
    return (
      <Card>
        <EmptyState
          icon="moon-outline"
          title="Connected, but no readings yet"
          message={`Nothing from the last 30 days has arrived from ${storeName}. Wear your watch overnight, then sync in the morning.`}
        >
          <SyncNowRow />
          <Button
            label="Get help in Settings"
            variant="secondary"
            onPress={() => router.navigate('/settings')}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <Card>
        <EmptyState
          icon="watch-outline"
          title="See your nights beside your cycle"
          message={`If you wear a watch or ring, connect ${storeName} to chart your HRV, temperature and sleep. Everything else works without one.`}
        >
          <HealthAccessNotice />
          <SaveErrorNotice error={error} />
          <Button
            label={`Connect ${storeName}`}
            isBusy={isPending}
            onPress={() => runThunk(enableHealthSync())}
          />
        </EmptyState>
      </Card>
      <InfoCard icon="pulse" color="muted" title="What is HRV?" details={HRV_EXPLANATION} />
    </>
  );
}
