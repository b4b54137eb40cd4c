import type { ReactElement } from 'react';

import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import type { IsoDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate } from '@/store/selectors';

export function LogDayHeading({
  date,
  cycleDay,
}: {
  date: IsoDate;
  cycleDay?: number;
}): ReactElement {
  const { formatDate } = useDateFormatter();
  const isCurrentYear = useAppSelector(selectCurrentDate).startsWith(date.slice(0, 4));
  const overline = [formatDate(date, 'weekday'), cycleDay && `Cycle day ${cycleDay}`]
    .filter(Boolean)
    .join(' · ');

  return (
    <PageHeading
      overline={overline}
      title={formatDate(date, isCurrentYear ? 'dayMonthLong' : 'dayMonthYearLong')}
      accessory={<CloseButton />}
    />
  );
}
