import { StyleSheet } from 'react-native';

import { colors, sizes, space } from '@/theme';

const column = {
  width: '100%',
  maxWidth: sizes.maxPageWidth,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
} as const;

export const pageStyles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    ...column,
    flexGrow: 1,
    gap: space.gap,
    paddingTop: space.gutter,
    paddingBottom: space.section,
  },
  footer: {
    ...column,
    gap: space.inline,
    paddingVertical: space.gap,
    backgroundColor: colors.page,
  },
});
