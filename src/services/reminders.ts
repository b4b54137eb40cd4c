import type { TimeOfDay } from '@/domain/dates';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The daily local notification. */
export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the scheduled reminder. */
  scheduleDaily(time: TimeOfDay): Promise<void>;
  /** Removes the scheduled reminder and any that is showing. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
  openSettings(): Promise<void>;
}
