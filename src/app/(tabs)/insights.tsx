import { useState, type ReactElement } from 'react';

import { BodySection } from '@/components/insights/BodySection';
import { CyclesSection } from '@/components/insights/CyclesSection';
import { SectionSwitch, type SectionName } from '@/components/insights/SectionSwitch';
import { PatternsSection } from '@/components/patterns/PatternsSection';
import { PageHeading } from '@/components/ui/PageHeading';
import { TabPage } from '@/components/ui/TabPage';
import { useHealthRefresh } from '@/hooks/use-health-refresh';
import { useAppSelector } from '@/hooks/use-store';
import { CHART_DAY_COUNT, selectHasChartSamples } from '@/store/insights-selectors';

const OVERLINES: Record<SectionName, string> = {
  body: `Last ${CHART_DAY_COUNT} days`,
  cycles: 'Cycle by cycle',
  patterns: 'What repeats',
};

export default function InsightsScreen(): ReactElement {
  const hasSamples = useAppSelector(selectHasChartSamples);
  const [chosenSection, setChosenSection] = useState<SectionName | null>(null);
  const section = chosenSection ?? (hasSamples ? 'body' : 'cycles');

  return (
    <TabPage onRefresh={useHealthRefresh()}>
      <PageHeading overline={OVERLINES[section]} title="Insights" />
      <SectionSwitch value={section} onChange={setChosenSection} />
      {section === 'body' && <BodySection />}
      {section === 'cycles' && <CyclesSection />}
      {section === 'patterns' && <PatternsSection />}
    </TabPage>
  );
}
