import type { ReactElement } from 'react';

import { PageHeading } from '@/components/ui/PageHeading';
import { RoundButton } from '@/components/ui/RoundButton';
import { isCalendarMonth } from '@/domain/calendar';
import { addMonths, type IsoMonth } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate } from '@/store/selectors';

export interface MonthControlProps {
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
}

const STEPS = [
  { offset: -1, label: 'Previous month', icon: 'chevron-back' },
  { offset: 1, label: 'Next month', icon: 'chevron-forward' },
] as const;

export function CalendarHeading({ month, onMonthChange }: MonthControlProps): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const { formatDate } = useDateFormatter();
  // A long month name would wrap, and the grid would jump between months.
  const titleStyle = useIsNarrow() ? 'monthYearShort' : 'monthYear';

  const buttons = STEPS.map(({ offset, label, icon }) => (
    <RoundButton
      key={label}
      label={label}
      icon={icon}
      isDisabled={!isCalendarMonth(addMonths(month, offset), currentDate)}
      onPress={() => onMonthChange(addMonths(month, offset))}
    />
  ));
  return (
    <PageHeading overline="Calendar" title={formatDate(month, titleStyle)} accessory={buttons} />
  );
}
