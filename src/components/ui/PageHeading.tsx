import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxTextScales, space } from '@/theme';

import { AppText } from './AppText';

interface PageHeadingProps {
  overline: string;
  title: string;
  accessory?: ReactNode;
}

export function PageHeading({ overline, title, accessory }: PageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText variant="overline" color="muted">
          {overline}
        </AppText>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={maxTextScales.heading}>
          {title}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inline,
    marginBottom: space.tight,
  },
  titles: { flex: 1, gap: 2 },
});
