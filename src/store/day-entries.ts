import { getMonth, type IsoDate } from '@/domain/dates';
import {
  applyPeriodFlags,
  EMPTY_DAY_ENTRY,
  pickDayLogFields,
  type DayEntry,
} from '@/domain/day-entry';
import { createPhoneEdit, mergeDayLog } from '@/domain/day-logs';

import { selectCurrentDate } from './selectors';
import type { AppThunk } from './types';
import { writeRecords } from './write-records';

/** Writes only the fields in `changes`, so another device's edits to the other fields stay. */
export function saveDayEntry(date: IsoDate, changes: Partial<DayEntry>): AppThunk {
  return (dispatch, getState, { clock }) =>
    dispatch(
      writeRecords(async (writer) => {
        const fields = pickDayLogFields(changes);
        if (Object.keys(fields).length > 0) {
          await writer.updateMonth('dayLogs', getMonth(date), (logs) => {
            const edit = createPhoneEdit(logs[date], date, fields, clock.getTimeMs());
            return { ...logs, [date]: mergeDayLog(logs[date], edit) };
          });
        }
        if (changes.isPeriodStart !== undefined || changes.isPeriodEnd !== undefined) {
          await writer.updateDocument('history', (history) =>
            applyPeriodFlags(history, date, changes, selectCurrentDate(getState())),
          );
        }
      }),
    );
}

/** Clears every field, which leaves timestamps that reject older edits from the watch. */
export function deleteDayEntry(date: IsoDate): AppThunk {
  return saveDayEntry(date, EMPTY_DAY_ENTRY);
}
