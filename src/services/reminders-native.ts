import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

import type { TimeOfDay } from '@/domain/dates';

import type { NotificationPermission, Reminders } from './reminders';

const REMINDER_ID = 'daily-reminder';

// A lock screen shows this text to anyone, so it names no health topic.
const REMINDER_CONTENT = { title: 'Tidemark', body: 'Have a minute for today?' };

// Each update makes two native calls, so a cancellation could otherwise overtake a schedule.
const updateQueue = pLimit(1);

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // On Android 13, `granted` stays true while the app's notifications are disabled. Only the system
  // settings can change that.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

// Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder(time: TimeOfDay): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: REMINDER_CONTENT,
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
      channelId: REMINDER_ID,
    },
  });
}

async function cancelReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export const nativeReminders: Reminders = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    const permission = toPermission(await Notifications.requestPermissionsAsync());
    return permission === 'granted' ? 'granted' : 'denied';
  },

  scheduleDaily: (time) => updateQueue(scheduleReminder, time),

  cancelAll: () => updateQueue(cancelReminders),

  subscribeToTaps(listener) {
    function handleTap(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },

  openSettings,
};
