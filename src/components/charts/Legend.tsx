import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, space, type ColorName } from '@/theme';

export interface LegendEntry {
  text: string;
  color: ColorName;
  shape?: 'dot' | 'diamond';
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ text, color, shape = 'dot' }) => (
        <View key={color} style={styles.entry}>
          <View style={[styles[shape], { backgroundColor: colors[color] }]} />
          <AppText variant="tiny" color="muted">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: space.tight },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  diamond: { width: 6, height: 6, margin: 1, transform: [{ rotate: '45deg' }] },
});
