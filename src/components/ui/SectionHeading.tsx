import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space, typeScale } from '@/theme';

import { AppText } from './AppText';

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
  return (
    <View style={[styles.heading, !isInCard && styles.onPage]}>
      <View style={styles.titles}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

// The accessory's touch target overhangs the title's line, so it adds no height.
const ACCESSORY_OVERHANG = (sizes.touchTarget - typeScale.section.lineHeight) / 2;

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.gap },
  onPage: { marginTop: space.gap },
  titles: { flex: 1, gap: 2 },
  accessory: {
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    marginVertical: -ACCESSORY_OVERHANG,
    justifyContent: 'center',
  },
});
