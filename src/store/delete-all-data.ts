import { launchApp } from './lifecycle';
import { healthStatusCleared } from './runtime-slice';
import type { AppThunk } from './types';

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    try {
      await repository.deleteAll();
    } finally {
      // A launch without a profile also removes the reminder, exported files and the watch's data.
      await dispatch(launchApp());
      dispatch(healthStatusCleared());
    }
  };
}
