import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, space, type ColorName } from '@/theme';

import { AppText } from './AppText';

// A value that leaves the label less than this wraps below it.
const MIN_LABEL_WIDTH = 90;

export interface RowLabelProps {
  label: string;
  detail?: string;
  value?: string;
  color?: ColorName;
}

/** The text of a list row. */
export function RowLabel({ label, detail, value, color }: RowLabelProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={rowStyles.texts}>
      <View style={[rowStyles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText color={color}>{label}</AppText>
        {detail && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="bodyStrong" style={rowStyles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: sizes.touchTarget + space.tight,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
