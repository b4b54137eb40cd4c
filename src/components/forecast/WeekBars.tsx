import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ScoredDay } from '@/domain/forecast';
import type { Rating } from '@/domain/models';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { applyOpacity, colors, maxTextScales, type ColorName } from '@/theme';

const BAR_HEIGHT_PER_POINT = 0.9;
// Bars start above 0, so that the differences between ratings are visible.
const BASE_SCORE = 20;
const MIN_BAR_HEIGHT = 20;

const BAR_APPEARANCES: Record<Rating, { fill: string; letter: ColorName }> = {
  S: { fill: colors.accent, letter: 'onAccent' },
  A: { fill: applyOpacity('accent', 0.42), letter: 'text' },
  B: { fill: colors.border, letter: 'text' },
  C: { fill: colors.border, letter: 'text' },
};

export function WeekBars({ days }: { days: ScoredDay[] }): ReactElement {
  const { formatDate } = useDateFormatter();
  const summary = days
    .map(({ date, score }) => `${formatDate(date, 'weekday')} ${score.rating}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Ratings this week: ${summary}`} style={styles.bars}>
      {days.map(({ date, score }) => {
        const { fill, letter } = BAR_APPEARANCES[score.rating];
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (score.overall - BASE_SCORE) * BAR_HEIGHT_PER_POINT,
        );
        return (
          <View key={date} style={styles.column}>
            <View style={[styles.bar, { height, backgroundColor: fill }]}>
              <AppText
                variant="tinyStrong"
                color={letter}
                maxFontSizeMultiplier={maxTextScales.graphic}
              >
                {score.rating}
              </AppText>
            </View>
            <AppText
              variant="tiny"
              color="muted"
              align="center"
              maxFontSizeMultiplier={maxTextScales.graphic}
            >
              {formatDate(date, 'weekdayShort')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, gap: 6 },
  bar: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 3, borderRadius: 7 },
});
