import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoCard } from '@/components/ui/InfoCard';
import { RuledList } from '@/components/ui/RuledList';
import { MIN_PATTERN_CYCLES } from '@/domain/patterns';
import { useAppSelector } from '@/hooks/use-store';
import { selectSymptomSummaries } from '@/store/pattern-selectors';
import { space } from '@/theme';

import { CycleDayBars } from './CycleDayBars';
import { FindingText } from './FindingText';
import { describeSymptomPattern } from './pattern-text';

export function SymptomPatternsCard(): ReactElement {
  const summaries = useAppSelector(selectSymptomSummaries);
  if (summaries.length === 0) {
    return (
      <InfoCard
        icon="bandage-outline"
        color="muted"
        title="No frequent symptoms"
        details="Once you have logged a symptom a few times, you can see here where it falls in your cycle."
      />
    );
  }

  // One scale for all symptoms, on which a single day cannot look like a pattern.
  const maxCount = Math.max(
    MIN_PATTERN_CYCLES,
    ...summaries.flatMap((summary) => summary.countsByCycleDay),
  );
  return (
    <Card title="Symptoms" subtitle="The cycle days on which you logged them" isList>
      <RuledList>
        {summaries.map(({ symptom, dayCount, countsByCycleDay, finding }) => (
          <View key={symptom} style={styles.symptom}>
            <View style={styles.heading}>
              <AppText variant="bodyStrong" style={styles.name}>
                {symptom}
              </AppText>
              <AppText variant="small" color="muted">
                {formatCount(dayCount, 'day')}
              </AppText>
            </View>
            <CycleDayBars symptom={symptom} counts={countsByCycleDay} maxCount={maxCount} />
            <FindingText
              finding={finding}
              describePattern={(pattern) => describeSymptomPattern(symptom, pattern)}
            />
          </View>
        ))}
      </RuledList>
    </Card>
  );
}

const styles = StyleSheet.create({
  symptom: { gap: space.inline, paddingVertical: space.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.inline,
  },
  name: { flexShrink: 1 },
});
