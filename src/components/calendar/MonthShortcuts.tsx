import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextButton } from '@/components/ui/TextButton';
import { getCalendarRange, isCalendarMonth } from '@/domain/calendar';
import { getMonth, listMonths } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate } from '@/store/selectors';
import { colors, space } from '@/theme';

import type { MonthControlProps } from './CalendarHeading';

const getYear = (date: string): number => Number(date.slice(0, 4));

function MonthSheet({
  month,
  onMonthChange,
  onClose,
}: MonthControlProps & { onClose: () => void }): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const { formatDate } = useDateFormatter();
  const [year, setYear] = useState(getYear(month));
  const { startDate, endDate } = getCalendarRange(currentDate);

  return (
    <Sheet title="Go to month" onClose={onClose}>
      <Stepper
        label="year"
        value={year}
        valueText={String(year)}
        min={getYear(startDate)}
        max={getYear(endDate)}
        onChange={setYear}
      />
      <ChoiceGroup role="radiogroup" aria-label="Month">
        {listMonths({ startDate: `${year}-01-01`, endDate: `${year}-12-31` }).map((option) => (
          <View key={option} style={styles.monthOption}>
            <Choice
              role="radio"
              shape="tile"
              text={formatDate(option, 'monthShort')}
              label={formatDate(option, 'monthYear')}
              isChecked={option === month}
              isDisabled={!isCalendarMonth(option, currentDate)}
              onPress={() => {
                onMonthChange(option);
                onClose();
              }}
            />
          </View>
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}

export function MonthShortcuts(props: MonthControlProps): ReactElement {
  const currentMonth = getMonth(useAppSelector(selectCurrentDate));
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View style={styles.row}>
      <TextButton title="Go to month" onPress={() => setIsChoosing(true)} />
      {props.month !== currentMonth && (
        <TextButton title="Back to today" onPress={() => props.onMonthChange(currentMonth)} />
      )}
      {isChoosing && <MonthSheet {...props} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: 6,
    marginHorizontal: 10,
    columnGap: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  monthOption: { flexGrow: 1, flexBasis: '30%' },
});
