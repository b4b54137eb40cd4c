import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space, type ColorName } from '@/theme';

import { AppText } from './AppText';

export interface RowLabelProps {
  label: string;
  detail?: string;
  color?: ColorName;
}

/** The leading text of a list row. */
export function RowLabel({ label, detail, color }: RowLabelProps): ReactElement {
  return (
    <View style={rowStyles.label}>
      <AppText color={color}>{label}</AppText>
      {detail && (
        <AppText variant="small" color="muted">
          {detail}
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
  label: { flex: 1 },
  value: { maxWidth: '55%' },
});
