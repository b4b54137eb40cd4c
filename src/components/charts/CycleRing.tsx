import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { Phase } from '@/domain/models';
import type { PhaseSegment } from '@/domain/phases';
import { useEntrance } from '@/hooks/use-entrance';
import { colors, maxTextScales } from '@/theme';

import { getCenteredViewBox, getPolarPoint } from './polar';

// The ring is drawn in a 100-unit view box and scaled to `size`.
const VIEW_BOX_SIZE = 100;
const TICK_RADII = { inner: 39.5, outer: 44 };
const CURRENT_TICK_RADII = { inner: 35.5, outer: 47 };
const MAX_TICK_WIDTH = 4.4;
const TOTAL_TICK_WIDTH = 135;
const NUMBER_SIZE_RATIO = 0.28;
const FUTURE_OPACITY = 0.38;

interface CycleRingProps {
  segments: PhaseSegment[];
  cycleDay: number;
  size: number;
}

/** One tick per cycle day, in its phase's colour. Today is the long white tick. */
export function CycleRing({ segments, cycleDay, size }: CycleRingProps): ReactElement {
  const phases = segments.flatMap(({ phase, dayCount }) => Array<Phase>(dayCount).fill(phase));
  const tickWidth = Math.min(MAX_TICK_WIDTH, TOTAL_TICK_WIDTH / phases.length);
  const numberSize = {
    fontSize: size * NUMBER_SIZE_RATIO,
    lineHeight: size * NUMBER_SIZE_RATIO * 1.2,
  };
  const entrance = useEntrance();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ rotate: `${(entrance.get() - 1) * 30}deg` }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Cycle day ${cycleDay}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
        <Svg width={size} height={size} viewBox={getCenteredViewBox(VIEW_BOX_SIZE)}>
          {phases.map((phase, index) => {
            const isCurrent = index + 1 === cycleDay;
            const radii = isCurrent ? CURRENT_TICK_RADII : TICK_RADII;
            const turn = (index + 0.5) / phases.length;
            const inner = getPolarPoint(turn, radii.inner);
            const outer = getPolarPoint(turn, radii.outer);
            return (
              <Line
                key={index}
                x1={inner.x}
                y1={inner.y}
                x2={outer.x}
                y2={outer.y}
                stroke={isCurrent ? colors.text : colors[phase]}
                strokeOpacity={index < cycleDay ? 1 : FUTURE_OPACITY}
                strokeWidth={tickWidth}
                strokeLinecap="round"
              />
            );
          })}
        </Svg>
      </Animated.View>
      <AppText variant="overline" color="muted" maxFontSizeMultiplier={maxTextScales.graphic}>
        Day
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={1} style={[styles.number, numberSize]}>
        {cycleDay}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  number: { marginBottom: -4 },
});
