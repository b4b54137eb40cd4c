import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { DIMENSION_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { DIMENSIONS, type Dimension } from '@/domain/models';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { useEntrance } from '@/hooks/use-entrance';
import { colors } from '@/theme';

import { getCenteredViewBox, getPolarPoint } from './polar';

const MAX_RADIUS = 92;
const RADIUS_PER_WIDTH = 0.28;
const GRID_VALUES = [25, 50, 75, 100];
const POINT_RADIUS = 3.5;
const LABEL_WIDTH = 100;
const LABEL_HEIGHT = 42;

// Where each label's centre sits, relative to its axis's end.
const LABEL_OFFSETS: Record<Dimension, { x: number; y: number }> = {
  focus: { x: 0, y: -LABEL_HEIGHT / 2 },
  decision: { x: 34, y: -20 },
  creativity: { x: 8, y: LABEL_HEIGHT / 2 + 4 },
  resilience: { x: -8, y: LABEL_HEIGHT / 2 + 4 },
  communication: { x: -34, y: -20 },
};

export function RadarChart({ values }: { values: Record<Dimension, number> }): ReactElement {
  const width = useCardContentWidth();
  const radius = Math.min(MAX_RADIUS, width * RADIUS_PER_WIDTH);
  const size = 2 * (radius + POINT_RADIUS);
  const center = { x: width / 2, y: LABEL_HEIGHT + radius };
  const entrance = useEntrance();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ scale: 0.4 + 0.6 * entrance.get() }],
  }));

  const getPoint = (dimension: Dimension, value: number): { x: number; y: number } =>
    getPolarPoint(DIMENSIONS.indexOf(dimension) / DIMENSIONS.length, (radius * value) / 100);
  const getOutline = (getValue: (dimension: Dimension) => number): string =>
    DIMENSIONS.map((dimension) => getPoint(dimension, getValue(dimension)))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');

  function getLabelPosition(dimension: Dimension): ViewStyle {
    const axisEnd = getPoint(dimension, 100);
    const offset = LABEL_OFFSETS[dimension];
    const left = center.x + axisEnd.x + offset.x - LABEL_WIDTH / 2;
    return {
      left: Math.min(Math.max(left, -POINT_RADIUS), width - LABEL_WIDTH + POINT_RADIUS),
      top: center.y + axisEnd.y + offset.y - LABEL_HEIGHT / 2,
    };
  }

  const layerStyle: ViewStyle = {
    position: 'absolute',
    left: center.x - size / 2,
    top: center.y - size / 2,
  };
  const svgProps = { width: size, height: size, viewBox: getCenteredViewBox(size) };
  const summary = DIMENSIONS.map(
    (dimension) => `${DIMENSION_LABELS[dimension]} ${values[dimension]}`,
  ).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ width, height: center.y + getPoint('creativity', 100).y + LABEL_HEIGHT + 4 }}
    >
      <View style={layerStyle}>
        <Svg {...svgProps}>
          {GRID_VALUES.map((value) => (
            <Polygon
              key={value}
              points={getOutline(() => value)}
              fill="none"
              stroke={colors.border}
            />
          ))}
        </Svg>
      </View>
      <Animated.View style={[layerStyle, entranceStyle]}>
        <Svg {...svgProps}>
          <Polygon
            points={getOutline((dimension) => values[dimension])}
            fill={colors.accent}
            fillOpacity={0.22}
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {DIMENSIONS.map((dimension) => {
            const { x, y } = getPoint(dimension, values[dimension]);
            return <Circle key={dimension} cx={x} cy={y} r={POINT_RADIUS} fill={colors.accent} />;
          })}
        </Svg>
      </Animated.View>
      {DIMENSIONS.map((dimension) => (
        <View key={dimension} style={[styles.label, getLabelPosition(dimension)]}>
          <AppText variant="small" color="muted" maxFontSizeMultiplier={1}>
            {DIMENSION_LABELS[dimension]}
          </AppText>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
            {values[dimension]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
});
