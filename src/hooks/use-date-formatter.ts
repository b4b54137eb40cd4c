import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  formatDate,
  formatTime,
  type DateRange,
  type DateStyle,
  type IsoDate,
  type TimeOfDay,
} from '@/domain/dates';
import type { RegionSettings } from '@/services/region';
import { selectRegion } from '@/store/selectors';

import { useAppSelector } from './use-store';

export interface DateFormatter {
  formatDate: (date: IsoDate, style: DateStyle) => string;
  formatRange: (range: DateRange, style: DateStyle) => string;
  formatTime: (time: TimeOfDay) => string;
}

const NO_BREAK_SPACE = '\u00A0';
const UNBREAKABLE_STYLES: DateStyle[] = ['dayMonth', 'dayMonthYear', 'short'];

// Intl calls are slow on Hermes, and screens format the same dates on every render.
const formatDateCached = weakMapMemoize((date: IsoDate, style: DateStyle, locale: string) => {
  const text = formatDate(date, style, locale);
  return UNBREAKABLE_STYLES.includes(style) ? text.replaceAll(' ', NO_BREAK_SPACE) : text;
});

const createDateFormatter = weakMapMemoize(
  ({ locale, uses24HourClock }: RegionSettings): DateFormatter => ({
    formatDate: (date, style) => formatDateCached(date, style, locale),
    formatRange: ({ startDate, endDate }, style) =>
      [...new Set([startDate, endDate])]
        .map((date) => formatDateCached(date, style, locale))
        .join(' to '),
    formatTime: (time) => formatTime(time, uses24HourClock),
  }),
);

/** Formats dates and times for the device's region. */
export function useDateFormatter(): DateFormatter {
  return createDateFormatter(useAppSelector(selectRegion));
}
