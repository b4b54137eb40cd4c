import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { MIN_DATE, toEpochMs, toLocalDate, toLocalTime } from '@/domain/dates';
import { colors } from '@/theme';

import { systemClock } from './clock';
import type { DateTimePickerProps } from './date-time-picker';
import { getDeviceRegion } from './region';

// Any date without a daylight saving change can carry a time of day.
const TIME_REFERENCE_DATE = '2020-01-15';
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Inline on iOS and a dialog on Android. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minDate = MIN_DATE, maxDate, onChange, onClose } = props;
  const timeZone = systemClock.getTimeZone();
  const toInstant = (date: string, time: string): Date => new Date(toEpochMs(date, time, timeZone));
  const isDate = mode === 'date';

  function handleValueChange(_event: unknown, instant: Date): void {
    if (Platform.OS === 'android') onClose();
    onChange((isDate ? toLocalDate : toLocalTime)(instant.getTime(), timeZone));
  }

  return (
    <DateTimePicker
      mode={mode}
      accessibilityLabel={label}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={isDate ? toInstant(value, '12:00') : toInstant(TIME_REFERENCE_DATE, value)}
      minimumDate={isDate ? toInstant(minDate, '00:00') : undefined}
      maximumDate={maxDate ? toInstant(maxDate, '23:59') : undefined}
      is24Hour={getDeviceRegion().uses24HourClock}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
