import type { IsoDate } from '@/domain/dates';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** An `IsoDate` in date mode and a `TimeOfDay` in time mode. */
  value: string;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange: (value: string) => void;
  /** Called by a picker that is a dialog, when it closes. */
  onClose: () => void;
}
