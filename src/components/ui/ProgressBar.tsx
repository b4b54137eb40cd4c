import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** Draws one segment per step instead of a continuous bar. */
  isSegmented?: boolean;
}

export function ProgressBar({ label, value, max, isSegmented }: ProgressBarProps): ReactElement {
  const fractions = isSegmented
    ? Array.from({ length: max }, (_, index) => (index < value ? 1 : 0))
    : [value / max];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.bar}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.tight },
  track: {
    flex: 1,
    height: 5,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
});
