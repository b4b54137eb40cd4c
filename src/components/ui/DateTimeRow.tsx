import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { selectCurrentDate } from '@/store/selectors';
import { space } from '@/theme';

import { AppText } from './AppText';
import { ListRow } from './ListRow';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'value' | 'onClose'> {
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialValue?: string;
  error?: string;
}

/** A row that shows a date or a time, and opens the platform's picker. */
export function DateTimeRow({
  value,
  initialValue = '',
  error,
  ...pickerProps
}: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  const currentYear = useAppSelector((state) => selectCurrentDate(state).slice(0, 4));
  const dateStyle = value && value < currentYear ? 'dayMonthYear' : 'short';
  const valueText = value && (isDate ? formatDate(value, dateStyle) : formatTime(value));

  function togglePicker(): void {
    // The iOS picker opens with a date selected and reports no tap on that date.
    if (value === null) pickerProps.onChange(initialValue);
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        label={pickerProps.label}
        value={valueText ?? 'Choose'}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        isExpanded={isOpen}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          value={value ?? initialValue}
          onClose={() => setIsOpen(false)}
        />
      )}
      {error && (
        <AppText variant="small" color="danger" role="alert" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -space.tight, marginBottom: space.inline },
});
