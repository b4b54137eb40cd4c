import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, space } from '@/theme';

import { SectionHeading } from './SectionHeading';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** For rows, which bring their own vertical padding. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  accessory,
  isList,
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View
      style={[
        cardStyles.card,
        isList && cardStyles.list,
        isList && !title && cardStyles.untitledList,
        style,
      ]}
    >
      {title && <SectionHeading title={title} subtitle={subtitle} accessory={accessory} isInCard />}
      {children}
    </View>
  );
}

/** Exported for the cards that are controls. */
export const cardStyles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { gap: space.tight, paddingBottom: 6 },
  untitledList: { paddingTop: 6 },
});
