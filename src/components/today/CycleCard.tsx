import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CycleRing } from '@/components/charts/CycleRing';
import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { PauseButton } from '@/components/cycle/PauseButton';
import { describePrediction } from '@/components/cycle/prediction-text';
import { CONFIDENCE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RatingTile } from '@/components/ui/RatingTile';
import { countDaysBetween } from '@/domain/dates';
import { getRingSegments } from '@/domain/timeline';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { selectPrediction, selectToday } from '@/store/selectors';
import { sizes, space } from '@/theme';

import { PhaseButton } from './PhaseButton';

const PAUSE_OFFER_DAYS_LATE = 14;
const MAX_RING_SIZE = 160;
const RING_SHARE_OF_WIDTH = 0.48;
// With large text the facts no longer fit beside the ring, and wrap below it.
const MIN_FACTS_WIDTH = 110;

export function CycleCard(): ReactElement {
  const { date, position, score, log } = useAppSelector(selectToday);
  const prediction = useAppSelector(selectPrediction);
  const formatter = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const ringSize = Math.min(MAX_RING_SIZE, useCardContentWidth() * RING_SHARE_OF_WIDTH);
  if (!position || !score || !prediction) return <NoEstimateCard />;

  const subject = position.phase === 'menstrual' ? 'Next period' : 'Period';
  const { headline, details } = describePrediction(prediction, date, formatter, subject);
  const isLongOverdue =
    prediction.status === 'late' &&
    countDaysBetween(prediction.date, date) >= PAUSE_OFFER_DAYS_LATE;
  const showsConfidence = prediction.confidence === 'low' && prediction.status !== 'late';
  const predictionText = (
    <View accessible>
      <AppText variant="bodyStrong">{headline}</AppText>
      {(showsConfidence ? [...details, CONFIDENCE_LABELS.low] : details).map((line) => (
        <AppText key={line} variant="small" color="muted">
          {line}
        </AppText>
      ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <CycleRing
          segments={getRingSegments(position)}
          cycleDay={position.cycleDay}
          size={ringSize}
        />
        <View style={[styles.facts, { flexBasis: MIN_FACTS_WIDTH * fontScale }]}>
          <PhaseButton phase={position.phase} />
          <View style={styles.score}>
            <RatingTile rating={score.rating} size={sizes.touchTarget} />
            <View accessible aria-label={`Energy ${score.energy} out of 100`}>
              <AppText variant="metric">{score.energy}</AppText>
              <AppText variant="small" color="muted" style={styles.energyLabel}>
                Energy
              </AppText>
            </View>
          </View>
          {!isNarrow && predictionText}
        </View>
      </View>
      {isNarrow && predictionText}
      <Button
        label="Log today"
        icon={log ? 'create-outline' : 'add'}
        onPress={() => router.push(`/log/${date}`)}
      />
      {isLongOverdue && <PauseButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card, paddingTop: space.gap },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.card,
  },
  facts: { flexGrow: 1, flexShrink: 1, gap: 6 },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginBottom: space.tight,
  },
  energyLabel: { marginTop: -3 },
});
