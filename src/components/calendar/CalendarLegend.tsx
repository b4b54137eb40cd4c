import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/theme';

import { dayMarkStyles, getFlowDotStyle } from './day-marks';

const SWATCH = { width: 14, height: 14, borderRadius: 5 };

const ENTRIES = [
  { text: 'Flow logged', style: getFlowDotStyle('medium') },
  { text: 'Period day', style: dayMarkStyles.periodDay },
  { text: 'Predicted period', style: [SWATCH, dayMarkStyles.predicted] },
  { text: 'Could start', style: [SWATCH, dayMarkStyles.possibleStart] },
  { text: 'Logged', style: dayMarkStyles.log },
  { text: 'Unusual day', style: dayMarkStyles.anomaly },
  { text: 'Fertile estimate, not for contraception', style: [SWATCH, dayMarkStyles.fertile] },
];

export function CalendarLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      {ENTRIES.map(({ text, style }) => (
        <View key={text} style={styles.entry}>
          <View style={style} />
          <AppText variant="small" color="muted" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      <AppText variant="small" color="muted">
        Day ratings run from S (strongest) to A, B and C.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gap,
    rowGap: 6,
    paddingHorizontal: space.tight,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
