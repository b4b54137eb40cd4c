import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MISSING_VALUE } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_REGULAR_WIDTH } from '@/hooks/use-is-narrow';
import { space, type ColorName } from '@/theme';

// Three cards share a row on the narrowest phone, and wrap when the text is larger.
const MIN_CARD_WIDTH = 86;
const TEXT_VARIANTS = {
  regular: { value: 'metric', detail: 'small' },
  compact: { value: 'section', detail: 'tiny' },
} as const;

export interface Stat {
  title: string;
  value: string | null;
  unit?: string;
  details: string[];
  detailColor?: ColorName;
}

export function StatCard({ stat, onPress }: { stat: Stat; onPress: () => void }): ReactElement {
  const { title, value, unit, details, detailColor = 'muted' } = stat;
  const { width, fontScale } = useWindowDimensions();
  const variants = width < MIN_REGULAR_WIDTH ? TEXT_VARIANTS.compact : TEXT_VARIANTS.regular;
  const spokenValue = value && [value, unit].filter(Boolean).join(' ');

  return (
    <Touchable
      label={[title, spokenValue, ...details].filter(Boolean).join(', ')}
      hint="Explains these numbers"
      onPress={onPress}
      style={[cardStyles.card, styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <AppText variant="overline" color="muted">
        {title}
      </AppText>
      <AppText variant={variants.value} color={value ? 'text' : 'muted'} style={styles.value}>
        {value ?? MISSING_VALUE}
        {value && unit && <AppText variant="smallStrong" color="muted">{` ${unit}`}</AppText>}
      </AppText>
      {details.map((line) => (
        <AppText key={line} variant={variants.detail} color={detailColor}>
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 0,
    paddingVertical: space.gap,
    paddingLeft: space.gap,
    paddingRight: space.tight,
  },
  value: { marginTop: space.tight, marginBottom: 2 },
});
