import { endPause, startPause, updateCycle } from '@/domain/cycle-edits';
import type { IsoDate } from '@/domain/dates';

import { selectCurrentDate } from './selectors';
import type { AppThunk } from './types';
import { updateDocument } from './write-records';

export function setCycleExcluded(startDate: IsoDate, isExcluded: boolean): AppThunk {
  return updateDocument('history', (history) => updateCycle(history, startDate, { isExcluded }));
}

export function confirmCycleLength(startDate: IsoDate): AppThunk {
  return updateDocument('history', (history) =>
    updateCycle(history, startDate, { isLengthConfirmed: true }),
  );
}

export function clearExpectedStart(): AppThunk {
  return updateDocument('history', (history) => ({ ...history, expectedStartDate: null }));
}

export function setPaused(isPaused: boolean): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateDocument('history', (history) =>
        (isPaused ? startPause : endPause)(history, selectCurrentDate(getState())),
      ),
    );
}
