import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadarChart } from '@/components/charts/RadarChart';
import { CONFIDENCE_LABELS, DIMENSION_LABELS, PHASE_LABELS } from '@/components/labels';
import { describeNote } from '@/components/patterns/pattern-text';
import { PatternNoteLine } from '@/components/patterns/PatternNoteLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { RatingTile } from '@/components/ui/RatingTile';
import { Touchable } from '@/components/ui/Touchable';
import type { ScoredDay } from '@/domain/forecast';
import type { PatternNote } from '@/domain/patterns';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { colors, maxTextScales, space } from '@/theme';

interface ForecastDayCardProps {
  day: ScoredDay;
  isToday: boolean;
  /** True for the first card of its phase in the list. */
  isFirstOfPhase: boolean;
  /** The first is shown at once, and the others when the card is expanded. */
  notes?: PatternNote[];
}

export function ForecastDayCard({
  day,
  isToday,
  isFirstOfPhase,
  notes = [],
}: ForecastDayCardProps): ReactElement {
  const { date, position, score, isQuietMode } = day;
  const { formatDate } = useDateFormatter();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);

  const title = isToday ? 'Today' : formatDate(date, 'short');
  const dimension = DIMENSION_LABELS[score.topDimension];
  const confidence = CONFIDENCE_LABELS[score.confidence];
  const energy = `Energy ${score.energy}`;
  const recovery = `Recovery need ${score.recoveryNeed}`;
  // A note about the whole phase would repeat on every card of that phase.
  const leadingNotes = notes.filter((note) => note.kind !== 'metric' || isFirstOfPhase).slice(0, 1);
  const noteTexts = (isExpanded ? notes : leadingNotes).map(describeNote);
  const label = [
    title,
    `rating ${score.rating}`,
    `best for ${dimension}`,
    energy,
    recovery,
    confidence,
    isQuietMode && 'Quiet Mode',
    ...noteTexts,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        label={label}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <RatingTile rating={score.rating} />
          <View style={styles.lines}>
            <View style={styles.line}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="small" color={position.phase}>{`Day ${position.cycleDay}`}</AppText>
            </View>
            <View style={styles.line}>
              <AppText variant="small" maxFontSizeMultiplier={maxTextScales.heading}>
                {dimension}
              </AppText>
              {!isNarrow && (
                <AppText variant="small" color="muted">
                  {confidence}
                </AppText>
              )}
            </View>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </View>
        <View style={styles.facts}>
          {(isNarrow ? [energy, recovery, confidence] : [energy, recovery]).map((fact) => (
            <AppText key={fact} variant="small" color="muted" style={styles.fact}>
              {fact}
            </AppText>
          ))}
          {isQuietMode && <Pill text="Quiet Mode" color="calm" icon="moon" />}
        </View>
        {noteTexts.map((text) => (
          <PatternNoteLine key={text} text={text} />
        ))}
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <RadarChart values={score} />
          <Pill text={`${PHASE_LABELS[position.phase]} phase`} color={position.phase} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: space.inline, padding: space.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.inline,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.card,
    rowGap: 2,
    paddingTop: space.inline,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  fact: { flexShrink: 1 },
  details: { gap: space.gap, paddingHorizontal: space.card, paddingBottom: space.card },
});
