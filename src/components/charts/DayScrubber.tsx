import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CHART_DAY_COUNT } from '@/store/insights-selectors';

import type { DayScales } from './day-scales';

const ACTIVATION_DISTANCE = 8;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DayScrubberProps {
  /** Prefixes the gestures' test IDs. */
  name: string;
  /** The spoken summary of the whole chart. */
  label: string;
  /** The spoken value of the day at `index`. */
  valueText: string;
  index: number;
  scales: DayScales;
  onChange: (index: number) => void;
  children: ReactNode;
}

/** Selects a day by tap, horizontal drag or screen reader step. A vertical drag scrolls the page. */
export function DayScrubber(props: DayScrubberProps): ReactElement {
  const { name, label, valueText, index, scales, onChange, children } = props;

  function selectIndex(nextIndex: number): void {
    if (nextIndex === index || nextIndex < 0 || nextIndex >= CHART_DAY_COUNT) return;
    void selectionAsync();
    onChange(nextIndex);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const drag = Gesture.Pan()
    .withTestId(`${name} drag`)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => selectIndex(scales.getIndex(x)));
  const tap = Gesture.Tap()
    .withTestId(`${name} tap`)
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({ x }) => selectIndex(scales.getIndex(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleAction}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
