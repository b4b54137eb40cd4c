import * as Notifications from 'expo-notifications';

import { nativeReminders } from './reminders-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'not yet asked on iOS',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'not yet asked on Android 13',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['disabled on Android 13', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])(
  'reads the permission when notifications are %s',
  async (_name, response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await nativeReminders.getPermission()).toBe(expectedPermission);
  },
);

it('schedules one daily notification whose text names no health topic', async () => {
  await nativeReminders.scheduleDaily('07:05');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily-reminder',
    content: { title: 'Tidemark', body: 'Have a minute for today?' },
    trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'daily-reminder' },
  });
});

it('cancels after a schedule that is still in progress', async () => {
  let isScheduled = false;
  Notifications.scheduleNotificationAsync.mockImplementation(async () => (isScheduled = true));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (isScheduled = false),
  );
  await Promise.all([nativeReminders.scheduleDaily('07:05'), nativeReminders.cancelAll()]);
  expect(isScheduled).toBe(false);
});

it('reports the tap that launched the app once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({});
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  nativeReminders.subscribeToTaps(listener);
  nativeReminders.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
