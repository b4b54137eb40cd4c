import { runtimeChanged } from './runtime-slice';
import { selectDeviceSettings } from './selectors';
import type { AppThunk, RootState } from './types';
import { updateDeviceSettings } from './write-records';

export type AppLockOutcome = 'changed' | 'noPasscode' | 'notAuthenticated';

export const selectIsLocked = (state: RootState): boolean =>
  selectDeviceSettings(state).isAppLockEnabled && !state.runtime.isAuthenticated;

export function unlockApp(): AppThunk {
  return async (dispatch, _getState, { authentication }) => {
    // Without a passcode nobody can authenticate, and the user must keep access to the data.
    const isAuthenticated =
      !(await authentication.hasPasscode()) || (await authentication.authenticateUser());
    dispatch(runtimeChanged({ isAuthenticated }));
  };
}

/** Turning the lock on authenticates first, which proves that the user can unlock it later. */
export function setAppLockEnabled(isAppLockEnabled: boolean): AppThunk<AppLockOutcome> {
  return async (dispatch, _getState, { authentication }) => {
    if (isAppLockEnabled) {
      if (!(await authentication.hasPasscode())) return 'noPasscode';
      if (!(await authentication.authenticateUser())) return 'notAuthenticated';
      dispatch(runtimeChanged({ isAuthenticated: true }));
    }
    await dispatch(updateDeviceSettings({ isAppLockEnabled }));
    return 'changed';
  };
}
