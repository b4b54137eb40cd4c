import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';

import { SettingsCard } from './SettingsCard';

export function AboutCard(): ReactElement {
  return (
    <SettingsCard title="About">
      <ListRow label="How scores work" onPress={() => router.push('/scores')} />
      <ListRow label="Disclaimer" onPress={() => router.push('/disclaimer')} />
      <ListRow label="Version" value={Constants.expoConfig?.version} />
    </SettingsCard>
  );
}
