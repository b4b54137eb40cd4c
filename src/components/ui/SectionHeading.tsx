import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, space, typeScale } from '@/theme';

import { AppText } from './AppText';

// With large text the accessory wraps below the title.
const MIN_TITLE_WIDTH = 110;

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  isInCard?: boolean;
}

export function SectionHeading({
  title,
  subtitle,
  accessory,
  isInCard,
}: SectionHeadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The accessory's touch target overhangs the title's line, so it adds no height.
  const overhang = Math.max(0, (sizes.touchTarget - typeScale.section.lineHeight * fontScale) / 2);

  return (
    <View style={[styles.heading, !isInCard && styles.onPage]}>
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory && (
        <View style={[styles.accessory, { marginVertical: -overhang }]}>{accessory}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.gap },
  onPage: { marginTop: space.gap },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  accessory: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
