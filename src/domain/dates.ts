import { DateTime } from 'luxon';

/** A local calendar date, `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** A UTC instant with milliseconds, `YYYY-MM-DDTHH:mm:ss.sssZ`. String order equals time order. */
export type IsoTimestamp = string;
/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** The earliest date that the app accepts from a form, a link or a file. */
export const MIN_DATE: IsoDate = '1970-01-01';

const MS_PER_DAY = 86_400_000;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Per-day arithmetic uses integer epoch days, because a Luxon call costs about 0.2 ms on Hermes.
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

function parseDate(date: IsoDate): DateTime {
  return DateTime.fromMillis(Date.parse(date), { zone: 'utc' });
}

export function isValidDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const epochDay = toEpochDay(text);
  return Number.isInteger(epochDay) && fromEpochDay(epochDay) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const startDay = toEpochDay(startDate);
  const length = toEpochDay(endDate) - startDay + 1;
  return Array.from({ length }, (_, index) => fromEpochDay(startDay + index));
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** The `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: IsoDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** The dates at most `marginDays` from `date`. */
export function getMarginRange(date: IsoDate, marginDays: number): DateRange {
  return { startDate: addDays(date, -marginDays), endDate: addDays(date, marginDays) };
}

/** The ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: IsoDate, firstWeekday: number): IsoDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const firstDay = new Date(month);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Every month that `range` touches, ascending. */
export function listMonths(range: DateRange): IsoMonth[] {
  const months: IsoMonth[] = [];
  const lastMonth = getMonth(range.endDate);
  for (let month = getMonth(range.startDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function toTimestamp(epochMs: number): IsoTimestamp {
  return new Date(epochMs).toISOString();
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return DateTime.fromMillis(0, { zone: timeZone }).isValid;
}

export function toLocalDate(epochMs: number, timeZone: string): IsoDate {
  const { offset } = DateTime.fromMillis(epochMs, { zone: timeZone });
  return toTimestamp(epochMs + offset * 60_000).slice(0, 10);
}

export function toLocalTime(epochMs: number, timeZone: string): TimeOfDay {
  return DateTime.fromMillis(epochMs, { zone: timeZone, locale: 'en' }).toFormat('HH:mm');
}

/** A `time` that daylight saving skips moves forward by the length of the gap. */
export function toEpochMs(date: IsoDate, time: TimeOfDay, timeZone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis();
}

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonthYearLong: { day: 'numeric', month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  monthYearShort: { month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function formatDate(date: IsoDate, style: DateStyle, locale: string): string {
  // Month grids are Gregorian, also in a locale with another default calendar, such as fa-IR.
  return parseDate(date).toLocaleString({ ...DATE_STYLES[style], calendar: 'gregory' }, { locale });
}

export function formatTime(time: TimeOfDay, uses24HourClock: boolean): string {
  const format = uses24HourClock ? 'HH:mm' : 'h:mm a';
  // For a regional locale Luxon calls formatToParts, which cuts "p.m." to "p" in Hermes on iOS.
  return DateTime.fromISO(time, { zone: 'utc', locale: 'en' }).toFormat(format);
}
