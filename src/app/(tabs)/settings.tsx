import type { ReactElement } from 'react';

import { HistoryOfferCard } from '@/components/health/HistoryOfferCard';
import { AboutCard } from '@/components/settings/AboutCard';
import { CycleSettingsCard } from '@/components/settings/CycleSettingsCard';
import { DataSettingsCard } from '@/components/settings/DataSettingsCard';
import { HealthSettingsCard } from '@/components/settings/HealthSettingsCard';
import { PrivacySettingsCard } from '@/components/settings/PrivacySettingsCard';
import { ReminderSettingsCard } from '@/components/settings/ReminderSettingsCard';
import { WatchSettingsCard } from '@/components/settings/WatchSettingsCard';
import { PageHeading } from '@/components/ui/PageHeading';
import { TabPage } from '@/components/ui/TabPage';

export default function SettingsScreen(): ReactElement {
  return (
    <TabPage>
      <PageHeading overline="Tidemark" title="Settings" />
      <CycleSettingsCard />
      <HealthSettingsCard />
      <HistoryOfferCard />
      <WatchSettingsCard />
      <ReminderSettingsCard />
      <PrivacySettingsCard />
      <DataSettingsCard />
      <AboutCard />
    </TabPage>
  );
}
