import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LogDayScreen } from '@/components/log-day/LogDayScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { getCalendarRange } from '@/domain/calendar';
import { isInRange, isValidDate } from '@/domain/dates';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate } from '@/store/selectors';

export default function LogDayRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const calendarRange = getCalendarRange(useAppSelector(selectCurrentDate));

  if (!isValidDate(date) || !isInRange(date, calendarRange)) {
    return (
      <NotFoundScreen
        title="We can't open that day"
        message="The link's date isn't on your calendar. Pick the day from Calendar instead."
      />
    );
  }
  return <LogDayScreen key={date} date={date} />;
}
