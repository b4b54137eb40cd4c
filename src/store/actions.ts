import { getActionLogId, pickDailyActions } from '@/domain/actions';
import { getMonth } from '@/domain/dates';
import type { ActionLog, ActionTemplate } from '@/domain/models';
import templates from '@assets/action-templates.json';

import { createViewSelector, selectCurrentDate, selectToday } from './selectors';
import type { AppThunk, RootState } from './types';
import { writeRecords } from './write-records';

// The file is bundled, and action-templates.test.ts validates it.
const ACTION_TEMPLATES = templates as ActionTemplate[];

/** Null on a day without a phase. */
export const selectDailyActions = createViewSelector(
  [selectToday, (state: RootState) => state.records.collections.actionLogs],
  ({ date, position, isQuietMode }, actionLogs) => {
    if (!position) return null;
    const { phase } = position;
    return {
      phase,
      ...pickDailyActions(ACTION_TEMPLATES, actionLogs, { date, phase, isQuietMode }),
    };
  },
);

/** A null `status` removes today's log for the template. */
export function setActionStatus(templateId: string, status: ActionLog['status'] | null): AppThunk {
  return (dispatch, getState) => {
    const date = selectCurrentDate(getState());
    const id = getActionLogId(date, templateId);
    return dispatch(
      writeRecords((writer) =>
        writer.updateMonth('actionLogs', getMonth(date), ({ [id]: _replaced, ...otherLogs }) =>
          status ? { ...otherLogs, [id]: { id, date, templateId, status } } : otherLogs,
        ),
      ),
    );
  };
}
