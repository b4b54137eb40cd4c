import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MIN_DATE, toEpochMs, toLocalDate, toLocalTime } from '@/domain/dates';
import { colors } from '@/theme';

import { systemClock } from './clock';
import type { DateTimePickerProps } from './date-time-picker';
import { getDeviceRegion } from './region';

// Any date without a daylight saving change can carry a time of day.
const TIME_REFERENCE_DATE = '2020-01-15';
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

interface PickerInstants {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toInstant(date: string, time: string): Date {
  return new Date(toEpochMs(date, time, systemClock.getTimeZone()));
}

function toInstants({
  mode,
  value,
  minDate = MIN_DATE,
  maxDate,
}: DateTimePickerProps): PickerInstants {
  if (mode === 'time') return { value: toInstant(TIME_REFERENCE_DATE, value) };
  return {
    value: toInstant(value, '12:00'),
    minimumDate: toInstant(minDate, '00:00'),
    maximumDate: maxDate ? toInstant(maxDate, '23:59') : undefined,
  };
}

function formatInstant(mode: DateTimePickerProps['mode'], instant: Date): string {
  const format = mode === 'date' ? toLocalDate : toLocalTime;
  return format(instant.getTime(), systemClock.getTimeZone());
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, onChange } = props;
  return (
    <DateTimePicker
      {...toInstants(props)}
      mode={mode}
      accessibilityLabel={label}
      display={IOS_DISPLAYS[mode]}
      themeVariant="dark"
      accentColor={colors.accent}
      style={styles.inline}
      onValueChange={(_event, instant) => onChange(formatInstant(mode, instant))}
    />
  );
}

/** The library's component resets the open dialog whenever a callback prop changes, so this opens it once. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;
  const getInstants = useEffectEvent(() => toInstants(props));
  const closeDialog = useEffectEvent(() => onClose());
  const confirmValue = useEffectEvent((instant: Date) => {
    onClose();
    onChange(formatInstant(mode, instant));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInstants(),
      mode,
      is24Hour: getDeviceRegion().uses24HourClock,
      onValueChange: (_event, instant) => confirmValue(instant),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** Inline on iOS and a dialog on Android. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({
  // The picker sets its own width, which can exceed a card's content width.
  inline: { alignSelf: 'center' },
});
