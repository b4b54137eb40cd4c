import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { PLOT_HEIGHT } from './day-scales';

const POINT_SIZE = 12;

interface DayCursorProps {
  x: number;
  /** Null for a day without a value. */
  y: number | null;
}

/** It lies over the plot, so moving it does not redraw the marks. */
export function DayCursor({ x, y }: DayCursorProps): ReactElement {
  return (
    <View style={[styles.cursor, { left: x - POINT_SIZE / 2 }]}>
      <View style={[styles.rule, { height: y ?? PLOT_HEIGHT }]} />
      {y !== null && <View style={[styles.point, { top: y - POINT_SIZE / 2 }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    width: POINT_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  rule: { width: 1, backgroundColor: colors.inputBorder },
  point: {
    position: 'absolute',
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});
