import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import type { WatchStatus } from '@/services/watch-link';

import { HelpSheet } from './HelpSheet';

const STATUS_TEXTS: Record<WatchStatus, { value: string; detail: string }> = {
  unsupported: { value: 'Unavailable', detail: "This device can't pair with an Apple Watch." },
  not_paired: {
    value: 'Not paired',
    detail: 'Pair a watch in the Watch app to check in from your wrist.',
  },
  app_not_installed: {
    value: 'Not installed',
    detail: 'Install Tidemark from the Watch app on this phone.',
  },
  ready: { value: 'Connected', detail: 'Check-ins arrive in your log by themselves.' },
};

const ACTION_BUTTON_STEPS = [
  'On an Apple Watch Ultra, open Settings, then Action Button.',
  'Set the action to Shortcut, and choose "Mark something unusual". If it is not listed, add it in the Shortcuts app on this phone first.',
  'One press now marks the day as unusual. Other watches have the same button in the Tidemark app.',
];

export function WatchSettingsCard(): ReactElement {
  const { healthStore } = useServices();
  const watchStatus = useAppSelector((state) => state.runtime.watchStatus);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (healthStore.name === 'health_connect') {
    return (
      <Card
        title="Your watch"
        subtitle="There is no watch app to install. Your watch contributes HRV, sleep and temperature through Health Connect."
      />
    );
  }
  return (
    <>
      <ListCard title="Apple Watch">
        <ListRow label="Status" {...STATUS_TEXTS[watchStatus]} />
        <ListRow label="Set up the Action button" onPress={() => setIsHelpOpen(true)} />
      </ListCard>
      {isHelpOpen && (
        <HelpSheet
          title="Action button"
          steps={ACTION_BUTTON_STEPS}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </>
  );
}
