import { addDays, isValidDate, type IsoDate } from '@/domain/dates';
import { ImportFileError } from '@/import-export/import-failures';

type DateOrder = 'day-first' | 'month-first';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH: IsoDate = '1899-12-30';
/** A two-digit year from this value up is in the 1900s. */
const CENTURY_PIVOT = 70;

const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const SERIAL_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const DAY_MONTH_NAME = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,9})\.?,?[-/ ]?(\d{4}|\d\d)\b/i;
const MONTH_NAME_DAY = /^([a-z]{3,9})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?,?[-/ ](\d{4}|\d\d)\b/i;

function buildDate(year = '', month = '', day = ''): IsoDate | null {
  const century = Number(year) >= CENTURY_PIVOT ? '19' : '20';
  const date = `${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : null;
}

/** Returns `0`, an invalid month, for an unknown `name`. */
function toMonthNumber(name = ''): string {
  return String(MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1);
}

function parseNamedMonthDate(text: string): IsoDate | null {
  const dateText = text.replace(WEEKDAY_PREFIX, '');
  const dayFirst = DAY_MONTH_NAME.exec(dateText);
  if (dayFirst) {
    return buildDate(dayFirst[3], toMonthNumber(dayFirst[2]), dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_DAY.exec(dateText);
  return monthFirst && buildDate(monthFirst[3], toMonthNumber(monthFirst[1]), monthFirst[2]);
}

function parseDate(text: string, order: DateOrder): IsoDate | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return order === 'day-first' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  const serialNumber = SERIAL_NUMBER.exec(text);
  return serialNumber
    ? addDays(SPREADSHEET_EPOCH, Number(serialNumber[1]))
    : parseNamedMonthDate(text);
}

function detectDateOrder(dateTexts: readonly string[]): DateOrder {
  const readings = dateTexts
    .filter((text) => YEAR_LAST.test(text))
    .map((text) => [parseDate(text, 'day-first'), parseDate(text, 'month-first')])
    .filter(([dayFirst, monthFirst]) => dayFirst !== monthFirst);
  const allowsDayFirst = readings.every(([dayFirst]) => dayFirst !== null);
  const allowsMonthFirst = readings.every(([, monthFirst]) => monthFirst !== null);

  if (readings.length > 0 && allowsDayFirst === allowsMonthFirst) {
    throw new ImportFileError('ambiguous-dates');
  }
  return allowsDayFirst ? 'day-first' : 'month-first';
}

/** Decides the day and month order once, from `dateTexts`: every date cell of the file. */
export function createDateParser(dateTexts: readonly string[]): (text: string) => IsoDate | null {
  const order = detectDateOrder(dateTexts);
  return (text) => parseDate(text, order);
}
