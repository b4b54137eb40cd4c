import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';

export function NoActionsCard(): ReactElement {
  return (
    <InfoCard
      icon="checkmark-done"
      color="muted"
      title="No more suggestions today"
      details="The ones you dismissed come back after a week."
    />
  );
}
