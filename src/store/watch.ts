import { getMonth, toTimestamp } from '@/domain/dates';
import { mergeDayLog } from '@/domain/day-logs';
import { summarizeWeek } from '@/domain/week-summary';
import type { WatchInboxEntry } from '@/services/watch-link';
import { parseWatchMessage } from '@/services/watch-message';

import { runLogged } from './run-logged';
import { runtimeChanged } from './runtime-slice';
import {
  createViewSelector,
  selectLaunchStatus,
  selectRegion,
  selectTrackerData,
} from './selectors';
import type { AppThunk, RootState } from './types';
import { writeRecords } from './write-records';

export const selectWeekSummary = createViewSelector(
  [selectTrackerData, (state: RootState) => selectRegion(state).temperatureUnit],
  summarizeWeek,
);

/** Sends the next seven days to the watch and saves them. */
export function publishSummary(): AppThunk {
  return async (dispatch, getState, { clock, watchLink }) => {
    const isReady = (): boolean => selectLaunchStatus(getState()) === 'ready';
    if (!isReady()) return;
    // Sending inside the write queue keeps a summary from reaching the watch after delete-all.
    await dispatch(
      writeRecords(async ({ session }) => {
        // A load that ran earlier in the queue may have failed, which leaves placeholder records.
        if (!isReady()) return;
        const summary = selectWeekSummary(getState());
        try {
          await watchLink.sendSummary(summary.watchSummary);
        } finally {
          await session.writeSummary({ ...summary, computedAt: toTimestamp(clock.getTimeMs()) });
        }
      }),
    );
  };
}

/** The entry leaves the inbox once it is saved, or at once when it is invalid. */
function processInboxEntry(entry: WatchInboxEntry): AppThunk {
  return async (dispatch, _getState, { watchLink }) => {
    const edit = parseWatchMessage(entry.json);
    if (edit) {
      await dispatch(
        writeRecords(async (writer) => {
          if (edit.updatedAt < writer.profile.disclaimerAcceptedAt) return;
          await writer.updateMonth('dayLogs', getMonth(edit.date), (logs) => ({
            ...logs,
            [edit.date]: mergeDayLog(logs[edit.date], edit),
          }));
        }),
      );
    }
    await watchLink.acknowledgeEntry(entry.id);
  };
}

/** Merges the watch's messages into the day logs. An entry that fails stays for the next call. */
export function receiveWatchMessages(): AppThunk {
  return async (dispatch, getState, { watchLink }) => {
    if (selectLaunchStatus(getState()) !== 'ready') return;
    for (const entry of await watchLink.readInbox()) {
      await dispatch(runLogged(processInboxEntry(entry)));
    }
    dispatch(runtimeChanged({ watchStatus: await watchLink.getStatus() }));
  };
}
