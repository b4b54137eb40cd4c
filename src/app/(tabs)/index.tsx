import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TodayActions } from '@/components/actions/TodayActions';
import { HistoryOfferCard } from '@/components/health/HistoryOfferCard';
import { TodayPatternsCard } from '@/components/patterns/TodayPatternsCard';
import { BiometricsRow } from '@/components/today/BiometricsRow';
import { CycleCard } from '@/components/today/CycleCard';
import { ExpectedStartCard } from '@/components/today/ExpectedStartCard';
import { MissedLogCard } from '@/components/today/MissedLogCard';
import { QuietModeCard } from '@/components/today/QuietModeCard';
import { RepeatedStartCard } from '@/components/today/RepeatedStartCard';
import { StrengthsCard } from '@/components/today/StrengthsCard';
import { TodayHeading } from '@/components/today/TodayHeading';
import { UnmarkedFlowCard } from '@/components/today/UnmarkedFlowCard';
import { UnreadableDataCard } from '@/components/today/UnreadableDataCard';
import { InfoCard } from '@/components/ui/InfoCard';
import { TabPage } from '@/components/ui/TabPage';
import { useHealthRefresh } from '@/hooks/use-health-refresh';

export default function TodayScreen(): ReactElement {
  return (
    <TabPage onRefresh={useHealthRefresh()}>
      <TodayHeading />
      <UnreadableDataCard />
      <QuietModeCard />
      <ExpectedStartCard />
      <CycleCard />
      <UnmarkedFlowCard />
      <HistoryOfferCard />
      <RepeatedStartCard />
      <MissedLogCard />
      <BiometricsRow />
      <TodayPatternsCard />
      <StrengthsCard />
      <TodayActions />
      <InfoCard
        icon="radio-button-on"
        color="calm"
        title="4-7-8 breathing"
        details="A minute or two to slow down"
        onPress={() => router.push('/breathing')}
      />
    </TabPage>
  );
}
