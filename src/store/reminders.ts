import type { TimeOfDay } from '@/domain/dates';

import { runtimeChanged } from './runtime-slice';
import { selectAreDeviceSettingsLoaded, selectDeviceSettings, selectProfile } from './selectors';
import type { AppThunk } from './types';
import { updateDeviceSettings, updateProfile } from './write-records';

/** Makes the scheduled notification match the settings and the current permission. */
export function applyReminder(): AppThunk {
  return async (dispatch, getState, { reminders }) => {
    const notificationPermission = await reminders.getPermission();
    dispatch(runtimeChanged({ notificationPermission }));
    if (!selectAreDeviceSettingsLoaded(getState())) return;
    if (
      selectDeviceSettings(getState()).isReminderEnabled &&
      notificationPermission === 'granted'
    ) {
      await reminders.scheduleDaily(selectProfile(getState()).notifyTime);
    } else {
      await reminders.cancelAll();
    }
  };
}

/** The reminder stays off when the permission is refused. */
export function setReminderEnabled(isReminderEnabled: boolean): AppThunk {
  return async (dispatch, _getState, { reminders }) => {
    if (isReminderEnabled) {
      const notificationPermission = await reminders.requestPermission();
      dispatch(runtimeChanged({ notificationPermission }));
      if (notificationPermission !== 'granted') return;
    }
    await dispatch(updateDeviceSettings({ isReminderEnabled }));
    await dispatch(applyReminder());
  };
}

export function setReminderTime(notifyTime: TimeOfDay): AppThunk {
  return async (dispatch) => {
    await dispatch(updateProfile({ notifyTime }));
    await dispatch(applyReminder());
  };
}
