import { useState, type ReactElement } from 'react';

import { CalendarHeading } from '@/components/calendar/CalendarHeading';
import { CalendarLegend } from '@/components/calendar/CalendarLegend';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { NextPeakCard } from '@/components/calendar/NextPeakCard';
import { NextPeriodCard } from '@/components/calendar/NextPeriodCard';
import { TabPage } from '@/components/ui/TabPage';
import { getMonth, type IsoMonth } from '@/domain/dates';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate } from '@/store/selectors';

export default function CalendarScreen(): ReactElement {
  const currentMonth = getMonth(useAppSelector(selectCurrentDate));
  // Null follows the current month, also across midnight.
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth | null>(null);
  const month = selectedMonth ?? currentMonth;
  const selectMonth = (next: IsoMonth): void =>
    setSelectedMonth(next === currentMonth ? null : next);

  return (
    <TabPage>
      <CalendarHeading month={month} onMonthChange={selectMonth} />
      <MonthGrid month={month} onMonthChange={selectMonth} />
      <CalendarLegend month={month} />
      <NextPeriodCard />
      <NextPeakCard />
    </TabPage>
  );
}
