import type { TimeOfDay } from '@/domain/dates';
import type { NotificationPermission, Reminders } from '@/services/reminders';

export interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  /** How the permission prompt is answered. */
  promptAnswer: NotificationPermission;
  scheduledTime: TimeOfDay | null;
  tapReminder(): void;
}

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<() => void>();

  const reminders: FakeReminders = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduledTime: null,
    tapReminder() {
      for (const listener of listeners) listener();
    },
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.permission = reminders.promptAnswer;
      return reminders.permission;
    },
    async scheduleDaily(time) {
      reminders.scheduledTime = time;
    },
    async cancelAll() {
      reminders.scheduledTime = null;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSettings: async () => {},
  };
  return reminders;
}
