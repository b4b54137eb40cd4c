import { useWindowDimensions } from 'react-native';

import { sizes, space } from '@/theme';

const CARD_BORDER_WIDTH = 1;

/** The width inside a full-width card. It is known before layout, so charts draw on first render. */
export function useCardContentWidth(): number {
  const pageWidth = Math.min(useWindowDimensions().width, sizes.maxPageWidth);
  return pageWidth - 2 * (space.gutter + space.card + CARD_BORDER_WIDTH);
}
