import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { StackPage } from '@/components/ui/StackPage';
import { MAX_PERIOD_END_DAY } from '@/domain/cycle-edits';
import { getTrailingRange, type IsoDate } from '@/domain/dates';
import { useLoadedRange } from '@/hooks/use-loaded-range';
import { colors } from '@/theme';

import { LogDayForm } from './LogDayForm';
import { LogDayHeading } from './LogDayHeading';

/** Waits for the day's stored log, so that the form never starts from empty values by mistake. */
export function LogDayScreen({ date }: { date: IsoDate }): ReactElement {
  const isLoaded = useLoadedRange(getTrailingRange(date, MAX_PERIOD_END_DAY));
  if (isLoaded) return <LogDayForm date={date} />;

  return (
    <StackPage>
      <LogDayHeading date={date} />
      <ActivityIndicator color={colors.accent} aria-label="Loading this day" />
    </StackPage>
  );
}
