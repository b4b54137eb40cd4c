import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoCard } from '@/components/ui/InfoCard';
import { RuledList } from '@/components/ui/RuledList';
import { MIN_LIKELY_RANGE_CYCLES } from '@/domain/prediction';
import { useAppSelector } from '@/hooks/use-store';
import { selectPredictionRecord } from '@/store/insights-selectors';
import { colors, radii, space } from '@/theme';

import { PastPredictionRow } from './PastPredictionRow';

const TITLE = 'Prediction record';

export function PredictionRecordCard(): ReactElement {
  const { predictions, rangeCount, inRangeCount, medianAbsoluteError } =
    useAppSelector(selectPredictionRecord);
  if (medianAbsoluteError === null) {
    return (
      <InfoCard
        icon="checkmark-done"
        color="muted"
        title={TITLE}
        details="Once you log your next period, you can see here how close the estimate was."
      />
    );
  }

  const errorText = `${predictions.length === 1 ? 'The first estimate was' : 'Estimates were typically'} off by ${formatCount(medianAbsoluteError, 'day')}`;
  const rangeText =
    rangeCount === 0
      ? `A likely range needs ${MIN_LIKELY_RANGE_CYCLES} earlier cycles`
      : `${inRangeCount} of ${rangeCount} started in the likely range`;
  return (
    <Card title={TITLE} subtitle="What your earlier cycles would have predicted" isList>
      <View accessible style={styles.totals}>
        <AppText variant="bodyStrong">{rangeText}</AppText>
        <AppText variant="small" color="muted">
          {errorText}
        </AppText>
      </View>
      <RuledList>
        {predictions.map((prediction) => (
          <PastPredictionRow key={prediction.actualDate} prediction={prediction} />
        ))}
      </RuledList>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    marginTop: space.inline,
    padding: space.gap,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
