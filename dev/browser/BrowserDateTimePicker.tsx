import type { CSSProperties, ReactElement } from 'react';

import { MIN_DATE } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { colors, fonts, radii, space } from '@/theme';

const INPUT_STYLE: CSSProperties = {
  marginBottom: space.gap,
  padding: space.gap,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  background: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  font: `15px ${fonts.regular}`,
};

/** The browser's own date and time inputs. The native picker renders nothing in a browser. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minDate, maxDate, onChange } = props;
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minDate ?? (mode === 'date' ? MIN_DATE : undefined)}
      max={maxDate}
      required
      style={INPUT_STYLE}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
