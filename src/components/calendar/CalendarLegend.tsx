import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { CalendarDay } from '@/domain/calendar';
import type { IsoMonth } from '@/domain/dates';
import { useAppSelector } from '@/hooks/use-store';
import { selectCalendarDays } from '@/store/day-selectors';
import { space } from '@/theme';

import { dayMarkStyles, getEntryMark, getFlowDotStyle } from './day-marks';

const SWATCH = { width: 14, height: 14, borderRadius: 5 };

interface LegendEntry {
  text: string;
  style: StyleProp<ViewStyle>;
  appliesTo: (day: CalendarDay) => boolean;
}

const ENTRIES: LegendEntry[] = [
  {
    text: 'Flow logged',
    style: getFlowDotStyle('medium'),
    appliesTo: (day) => getEntryMark(day) === 'flow',
  },
  {
    text: 'Period day',
    style: dayMarkStyles.periodDay,
    appliesTo: (day) => getEntryMark(day) === 'periodDay',
  },
  { text: 'Logged', style: dayMarkStyles.log, appliesTo: (day) => getEntryMark(day) === 'log' },
  { text: 'Unusual day', style: dayMarkStyles.anomaly, appliesTo: (day) => day.isAnomaly },
  {
    text: 'Predicted period',
    style: [SWATCH, dayMarkStyles.predicted],
    appliesTo: (day) => day.isPredictedPeriod,
  },
  {
    text: 'Could start',
    style: [SWATCH, dayMarkStyles.possibleStart],
    appliesTo: (day) => day.isPossibleStart,
  },
  {
    text: 'Fertile estimate, not for contraception',
    style: [SWATCH, dayMarkStyles.fertile],
    appliesTo: (day) => day.isFertile,
  },
];

/** Explains the marks that `month` shows. */
export function CalendarLegend({ month }: { month: IsoMonth }): ReactElement | null {
  const days = useAppSelector((state) => selectCalendarDays(state, month));
  const entries = ENTRIES.filter(({ appliesTo }) => days.some(appliesTo));
  const hasRatings = days.some((day) => day.rating);
  if (entries.length === 0 && !hasRatings) return null;

  return (
    <View style={styles.legend}>
      {entries.map(({ text, style }) => (
        <View key={text} style={styles.entry}>
          <View style={style} />
          <AppText variant="small" color="muted" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      {hasRatings && (
        <AppText variant="small" color="muted" style={styles.text}>
          Ratings: S is strongest, then A, B and C
        </AppText>
      )}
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
