import { useLayoutEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isCalendarMonth } from '@/domain/calendar';
import { addMonths } from '@/domain/dates';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate } from '@/store/selectors';
import { durations } from '@/theme';

import type { MonthControlProps } from './CalendarHeading';

const ACTIVATION_DISTANCE = 14;
const COMMIT_DISTANCE = 50;
const SLIDE_IN_DISTANCE = 80;
const FADE_DISTANCE = 240;

/** Changes the month on a horizontal swipe, and slides each new month in from its side. */
export function MonthSwipe({
  month,
  onMonthChange,
  children,
}: PropsWithChildren<MonthControlProps>): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const offsetX = useSharedValue(0);
  const previousMonthRef = useRef(month);

  useLayoutEffect(() => {
    if (month === previousMonthRef.current) return;
    offsetX.set(month > previousMonthRef.current ? SLIDE_IN_DISTANCE : -SLIDE_IN_DISTANCE);
    offsetX.set(withTiming(0, { duration: durations.quick }));
    previousMonthRef.current = month;
  }, [month, offsetX]);

  function stepMonth(step: number): void {
    const nextMonth = addMonths(month, step);
    if (isCalendarMonth(nextMonth, currentDate)) onMonthChange(nextMonth);
  }

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0, { duration: durations.quick }));
      if (isCompleted && Math.abs(translationX) > COMMIT_DISTANCE) {
        scheduleOnRN(stepMonth, -Math.sign(translationX));
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetX.get()) / FADE_DISTANCE,
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
