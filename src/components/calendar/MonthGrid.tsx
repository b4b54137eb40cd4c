import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { addDays, addMonths, countDaysBetween, getMonthRange, getWeekStart } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useLoadedRange } from '@/hooks/use-loaded-range';
import { useAppSelector } from '@/hooks/use-store';
import { selectCalendarDays } from '@/store/day-selectors';
import { selectRegion } from '@/store/selectors';
import { maxTextScales, space } from '@/theme';

import type { MonthControlProps } from './CalendarHeading';
import { DayCell } from './DayCell';
import { MonthShortcuts } from './MonthShortcuts';
import { MonthSwipe } from './MonthSwipe';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export function MonthGrid(props: MonthControlProps): ReactElement {
  const { month } = props;
  // A month's ratings need the month before it. One more on each side makes a swipe instant.
  useLoadedRange({
    startDate: getMonthRange(addMonths(month, -2)).startDate,
    endDate: getMonthRange(addMonths(month, 1)).endDate,
  });
  const days = useAppSelector((state) => selectCalendarDays(state, month));
  const { firstWeekday } = useAppSelector(selectRegion);
  const { formatDate } = useDateFormatter();

  const { startDate } = getMonthRange(month);
  const gridStart = getWeekStart(startDate, firstWeekday);
  const leadingCount = countDaysBetween(gridStart, startDate);
  const weekIndexes = Array.from(
    { length: Math.ceil((leadingCount + days.length) / 7) },
    (_, index) => index,
  );

  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_OFFSETS.map((offset) => (
          <AppText
            key={offset}
            variant="tinyStrong"
            color="muted"
            align="center"
            maxFontSizeMultiplier={maxTextScales.control}
            style={styles.column}
          >
            {formatDate(addDays(gridStart, offset), 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      <MonthSwipe {...props}>
        {weekIndexes.map((weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {WEEKDAY_OFFSETS.map((offset) => {
              const day = days[weekIndex * 7 + offset - leadingCount];
              return (
                <View key={offset} style={styles.column}>
                  {day && <DayCell {...day} />}
                </View>
              );
            })}
          </View>
        ))}
      </MonthSwipe>
      <MonthShortcuts {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: 6,
    paddingTop: space.gap,
    paddingBottom: 0,
    overflow: 'hidden',
  },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: space.inline },
  column: { flex: 1 },
});
