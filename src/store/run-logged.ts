import type { AppThunk } from './types';

/** For work that no screen waits for: a failure is logged, and the next trigger retries it. */
export function runLogged(thunk: AppThunk<unknown>): AppThunk {
  return async (dispatch, _getState, { logError }) => {
    await dispatch(thunk).catch(logError);
  };
}
