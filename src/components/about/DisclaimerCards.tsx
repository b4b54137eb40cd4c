import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';

export function DisclaimerCards(): ReactElement {
  return (
    <>
      <InfoCard
        icon="medkit"
        title="Not a medical device"
        details="Scores are estimates, never a diagnosis."
      />
      <InfoCard
        icon="alert-circle"
        title="Not for contraception"
        details="Never rely on it to prevent pregnancy."
      />
    </>
  );
}
