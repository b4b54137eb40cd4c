import { router } from 'expo-router';
import { useEffect } from 'react';

import { toLocalDate } from '@/domain/dates';

import { useServices } from './use-services';

/** Opens today's log when the reminder is tapped. */
export function useReminderTaps(): void {
  const { reminders, clock } = useServices();

  useEffect(
    () =>
      reminders.subscribeToTaps(() => {
        const date = toLocalDate(clock.getTimeMs(), clock.getTimeZone());
        // Each date gets its own screen, so a form that is open for another day keeps its entries.
        router.push(`/log/${date}`, { dangerouslySingular: true });
      }),
    [reminders, clock],
  );
}
