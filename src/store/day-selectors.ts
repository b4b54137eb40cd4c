import { listCalendarDays } from '@/domain/calendar';
import type { IsoDate } from '@/domain/dates';
import { getDayEntry, listCustomSymptoms } from '@/domain/day-entry';
import { findDayLog } from '@/domain/day-logs';
import { listRecords } from '@/domain/monthly-records';
import { getPeriodContext } from '@/domain/period-context';
import { listTimelineDays } from '@/domain/timeline';

import { listRecentMonths } from './load-records';
import {
  createViewSelector,
  selectCurrentDate,
  selectDayLogs,
  selectTrackerData,
} from './selectors';
import type { RootState } from './types';

const selectArgument = (_state: RootState, argument: string): string => argument;

export const selectCalendarDays = createViewSelector(
  [selectTrackerData, selectArgument],
  listCalendarDays,
);

export const selectLogDay = createViewSelector(
  [selectTrackerData, selectArgument],
  (data, date: IsoDate) => ({
    entry: getDayEntry(data, date),
    periodContext: getPeriodContext(data, date),
    position: listTimelineDays(data, { startDate: date, endDate: date })[0]?.position ?? null,
    isFromWatch: findDayLog(data.dayLogs, date)?.source === 'watch',
    isFuture: date > data.currentDate,
  }),
);

export const selectCustomSymptoms = createViewSelector(
  [selectDayLogs, selectCurrentDate],
  (dayLogs, currentDate) => listCustomSymptoms(listRecords(dayLogs, listRecentMonths(currentDate))),
);
