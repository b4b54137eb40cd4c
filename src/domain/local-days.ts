import { addDays, type DateRange, type IsoDate, listDates, toEpochMs } from './dates';

/** The instants that divide one local date. `startMs` is inclusive and `endMs` exclusive. */
export interface LocalDay {
  date: IsoDate;
  /** 20:00 on the date before. */
  previousEveningMs: number;
  startMs: number;
  /** 10:00. */
  morningEndMs: number;
  endMs: number;
}

/** Resolves `timeZone` once per date, so that each reading needs only number comparisons. */
export function listLocalDays(range: DateRange, timeZone: string): LocalDay[] {
  return listDates(range).map((date) => ({
    date,
    previousEveningMs: toEpochMs(addDays(date, -1), '20:00', timeZone),
    startMs: toEpochMs(date, '00:00', timeZone),
    morningEndMs: toEpochMs(date, '10:00', timeZone),
    endMs: toEpochMs(addDays(date, 1), '00:00', timeZone),
  }));
}

export function isInLocalDay(epochMs: number, day: LocalDay): boolean {
  return epochMs >= day.startMs && epochMs < day.endMs;
}
