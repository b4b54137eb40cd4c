import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { getCenteredViewBox } from '@/components/charts/polar';
import type { BreathingPosition } from '@/domain/breathing';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { colors } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 330;
const VIEW_BOX = getCenteredViewBox(100);
const ARC_RADIUS = 49;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;
const STEP_SCALES = { inhale: 1, hold: 1, exhale: 0.66 };

interface BreathingCircleProps {
  /** The running step. The circle holds still while it is null. */
  position: BreathingPosition | null;
  /** Shows the step's progress arc. */
  hasStarted?: boolean;
}

/** Grows and shrinks with the breath. Each step starts one UI-thread animation. */
export function BreathingCircle({
  position,
  hasStarted,
  children,
}: PropsWithChildren<BreathingCircleProps>): ReactElement {
  const size = Math.min(MAX_SIZE, useCardContentWidth());
  const scale = useSharedValue(STEP_SCALES.exhale);
  const stepProgress = useSharedValue(0);

  const animateStep = useEffectEvent(() => {
    if (!position) {
      cancelAnimation(scale);
      cancelAnimation(stepProgress);
      return;
    }
    const { step, stepRemainingMs: duration } = position;
    scale.set(withTiming(STEP_SCALES[step.name], { duration, easing: Easing.inOut(Easing.sin) }));
    stepProgress.set(1 - duration / (step.seconds * 1000));
    stepProgress.set(withTiming(1, { duration, easing: Easing.linear }));
  });
  const step = position?.step;
  useEffect(() => animateStep(), [step]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - stepProgress.get()),
  }));

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={ARC_RADIUS} fill={colors.calm} fillOpacity={0.06} />
          {hasStarted && (
            <AnimatedCircle
              r={ARC_RADIUS}
              fill="none"
              stroke={colors.calm}
              strokeWidth={1.2}
              strokeLinecap="round"
              strokeDasharray={ARC_LENGTH}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={43} fill={colors.calm} fillOpacity={0.1} />
          <Circle r={35} fill={colors.calm} fillOpacity={0.2} />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts on the right. The arc should start at the top.
  arc: { transform: [{ rotate: '-90deg' }] },
});
