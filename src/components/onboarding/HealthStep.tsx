import type { ReactElement } from 'react';

import { HEALTH_STORE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { InfoCard } from '@/components/ui/InfoCard';
import { useServices } from '@/hooks/use-services';

export function HealthStep(): ReactElement {
  const storeName = HEALTH_STORE_LABELS[useServices().healthStore.name];

  return (
    <>
      <AppText color="muted">
        {`If you wear a watch, ${storeName} lets your ratings follow your body as well as your cycle. Tidemark works without one too.`}
      </AppText>
      <InfoCard
        icon="pulse"
        title="Heart rate variability (HRV)"
        details="Small changes in the timing of your heartbeats, a sign of how rested you are."
      />
      <InfoCard
        icon="moon"
        color="calm"
        title="Sleep"
        details="Total, deep and REM sleep each night."
      />
      <InfoCard
        icon="thermometer"
        color="ovulatory"
        title="Wrist temperature"
        details="If your watch has the sensor."
      />
      <InfoCard
        icon="water"
        color="menstrual"
        title="Period starts"
        details={`Bring in your history, and save new starts to ${storeName}.`}
      />
    </>
  );
}
