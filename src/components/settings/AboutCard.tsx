import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

export function AboutCard(): ReactElement {
  return (
    <ListCard title="About">
      <ListRow label="How scores work" onPress={() => router.push('/scores')} />
      <ListRow label="Disclaimer" onPress={() => router.push('/disclaimer')} />
      <ListRow label="Version" value={Constants.expoConfig?.version} />
    </ListCard>
  );
}
