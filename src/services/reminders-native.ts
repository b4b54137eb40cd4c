import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { NotificationPermission, Reminders } from './reminders';

const REMINDER_ID = 'daily-reminder';

// A lock screen shows this text to anyone, so it names no health topic.
const REMINDER_CONTENT = { title: 'Tidemark', body: 'Have a minute for today?' };

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

// Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const nativeReminders: Reminders = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async scheduleDaily(time) {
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
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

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
