import {
  getMonth,
  getWeekStart,
  isInRange,
  listMonths,
  toLocalDate,
  toTimestamp,
} from '@/domain/dates';
import { listRecords } from '@/domain/monthly-records';

import { selectCurrentDate, selectRegion } from './selectors';
import type { AppThunk, RootState } from './types';
import { writeRecords } from './write-records';

export function selectWeekSessionCount(state: RootState): number {
  const endDate = selectCurrentDate(state);
  const week = { startDate: getWeekStart(endDate, selectRegion(state).firstWeekday), endDate };
  const sessions = listRecords(state.records.collections.sessions, listMonths(week));
  return sessions.filter((session) => session.completed && isInRange(session.date, week)).length;
}

/** Idempotent per `startedAtMs`. */
export function saveCompletedSession(startedAtMs: number, cycles: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const startedAt = toTimestamp(startedAtMs);
    const date = toLocalDate(startedAtMs, clock.getTimeZone());
    const session = { id: startedAt, date, startedAt, cycles, completed: true };
    return dispatch(
      writeRecords((writer) =>
        writer.updateMonth('sessions', getMonth(date), (sessions) => ({
          ...sessions,
          [session.id]: session,
        })),
      ),
    );
  };
}
