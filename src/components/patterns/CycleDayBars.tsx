import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { colors, maxTextScales, space } from '@/theme';

const HEIGHT = 36;
const EMPTY_BAR_HEIGHT = 2;
const BAR_SHARE_OF_DAY = 0.7;
const MIN_AXIS_DAYS = 21;

interface CycleDayBarsProps {
  symptom: string;
  /** Index 0 is cycle day 1. */
  counts: number[];
  /** The count that reaches the full height. */
  maxCount: number;
}

/** How often a symptom was logged on each cycle day. */
export function CycleDayBars({ symptom, counts, maxCount }: CycleDayBarsProps): ReactElement {
  const width = useCardContentWidth();
  // An odd number of days puts the middle label exactly under its bar.
  const middleDay = Math.floor(Math.max(MIN_AXIS_DAYS, counts.length) / 2) + 1;
  const dayCount = 2 * middleDay - 1;
  const dayWidth = width / dayCount;
  const createPath = (heights: number[]): string =>
    heights.map((height, index) => `M${(index + 0.5) * dayWidth},${HEIGHT}v${-height}`).join('');
  const cycleDays = counts.flatMap((count, index) => (count > 0 ? [index + 1] : []));

  return (
    <View
      accessible
      role="img"
      aria-label={`${symptom} logged on cycle days ${cycleDays.join(', ')}`}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT} strokeWidth={dayWidth * BAR_SHARE_OF_DAY}>
        <Path d={createPath(Array(dayCount).fill(EMPTY_BAR_HEIGHT))} stroke={colors.border} />
        <Path
          d={createPath(counts.map((count) => (count / maxCount) * HEIGHT))}
          stroke={colors.accent}
        />
      </Svg>
      <View style={styles.labels}>
        {[1, middleDay, dayCount].map((cycleDay) => (
          <AppText
            key={cycleDay}
            variant="tiny"
            color="muted"
            maxFontSizeMultiplier={maxTextScales.graphic}
          >
            {`Day ${cycleDay}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.tight },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
