import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MIN_PATTERN_CYCLES, MIN_VALUES_PER_CYCLE } from '@/domain/patterns';
import { useLoadedPatterns } from '@/hooks/use-loaded-patterns';
import { useAppSelector } from '@/hooks/use-store';
import { selectPatternOverview } from '@/store/pattern-selectors';
import { selectCurrentDate, selectHistory } from '@/store/selectors';
import { colors } from '@/theme';

import { MetricPatternCard } from './MetricPatternCard';
import { SymptomPatternsCard } from './SymptomPatternsCard';

export function PatternsSection(): ReactElement {
  const isLoaded = useLoadedPatterns();
  const { cycleCount, isEmpty, establishedMetrics, otherMetrics } =
    useAppSelector(selectPatternOverview);
  const hasCycles = useAppSelector((state) => selectHistory(state).cycles.length > 0);
  const currentDate = useAppSelector(selectCurrentDate);
  if (!hasCycles) return <NoEstimateCard />;
  if (!isLoaded) return <ActivityIndicator color={colors.accent} aria-label="Loading patterns" />;

  if (isEmpty) {
    return (
      <Card>
        <EmptyState
          icon="analytics-outline"
          title="Your patterns start with a log"
          message={`Log your energy, mood and symptoms on at least ${MIN_VALUES_PER_CYCLE} days, spread through each cycle. After ${MIN_PATTERN_CYCLES} cycles, Tidemark can tell you what repeats.`}
        >
          <Button label="Log today" icon="add" onPress={() => router.push(`/log/${currentDate}`)} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <SectionHeading
        title="Your patterns"
        subtitle={`Averages over ${cycleCount === 1 ? 'one cycle' : `${cycleCount} cycles`}, leaving out unusual days`}
      />
      {establishedMetrics.map((metric) => (
        <MetricPatternCard key={metric} metric={metric} />
      ))}
      <SymptomPatternsCard />
      {otherMetrics.map((metric) => (
        <MetricPatternCard key={metric} metric={metric} />
      ))}
      <AppText variant="small" color="muted">
        {`A pattern is named only when it repeats in at least ${MIN_PATTERN_CYCLES} cycles and stands clear of your everyday ups and downs. A cycle counts once it has ended with ${MIN_VALUES_PER_CYCLE} or more logged days, spread over different phases.`}
      </AppText>
    </>
  );
}
