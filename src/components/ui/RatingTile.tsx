import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Rating } from '@/domain/models';
import { colors, getTintStyle, radii, sizes, type ColorName } from '@/theme';

import { AppText } from './AppText';

const RATING_APPEARANCES: Record<Rating, { tile: ViewStyle; letter: ColorName }> = {
  S: { tile: { backgroundColor: colors.accent }, letter: 'onAccent' },
  A: { tile: getTintStyle('accent'), letter: 'accent' },
  B: { tile: { backgroundColor: colors.raised }, letter: 'text' },
  C: {
    tile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
    letter: 'muted',
  },
};

export function RatingTile({
  rating,
  size = sizes.tile,
}: {
  rating: Rating;
  size?: number;
}): ReactElement {
  const { tile, letter } = RATING_APPEARANCES[rating];
  return (
    <View
      accessible
      role="img"
      aria-label={`Rating ${rating}`}
      style={[styles.tile, tile, { width: size, height: size }]}
    >
      <AppText variant="metric" color={letter} maxFontSizeMultiplier={1}>
        {rating}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
