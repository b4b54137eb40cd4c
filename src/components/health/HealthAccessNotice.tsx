import type { ReactElement } from 'react';

import { HEALTH_STORE_LABELS } from '@/components/labels';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';

/** Explains why the latest access request did not connect. */
export function HealthAccessNotice(): ReactElement | null {
  const storeName = HEALTH_STORE_LABELS[useServices().healthStore.name];
  const healthAccess = useAppSelector((state) => state.runtime.healthAccess);
  if (healthAccess === null || healthAccess === 'granted') return null;

  const reason =
    healthAccess === 'denied'
      ? `Access wasn't allowed. You can change that in ${storeName} at any time.`
      : `${storeName} isn't available on this phone, or needs an update.`;
  return <Notice tone="status" text={`${reason} Tidemark works without it.`} />;
}
