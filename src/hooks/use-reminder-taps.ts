import { router } from 'expo-router';
import { useEffect } from 'react';

import { toLocalDate } from '@/domain/dates';
import { refreshCurrentDate } from '@/store/lifecycle';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

/** Opens today's log when the reminder is tapped. */
export function useReminderTaps(): void {
  const dispatch = useAppDispatch();
  const { reminders, clock } = useServices();

  useEffect(
    () =>
      reminders.subscribeToTaps(() => {
        // The tap can arrive before the foreground event, while the store still has an earlier date.
        void dispatch(refreshCurrentDate());
        const date = toLocalDate(clock.getTimeMs(), clock.getTimeZone());
        router.push(`/log/${date}`);
      }),
    [reminders, clock, dispatch],
  );
}
