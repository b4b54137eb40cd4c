import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { maxTextScales, space } from '@/theme';

interface MetricHeadingProps {
  title: string;
  subtitle: string;
  value: string;
  unit?: string;
}

/** A card's title with its headline number, which wraps under the title at large text sizes. */
export function MetricHeading({ title, subtitle, value, unit }: MetricHeadingProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="metric" maxFontSizeMultiplier={maxTextScales.heading}>
          {value}
          {unit && <AppText variant="smallStrong" color="muted">{` ${unit}`}</AppText>}
        </AppText>
      </View>
      <AppText variant="small" color="muted">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.inline,
    marginTop: -space.tight,
  },
  title: { flexShrink: 1 },
});
