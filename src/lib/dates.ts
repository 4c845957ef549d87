import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/es';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { Locale } from '@/api/schema';

import { resolveTimeZone } from './timeZones';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An ISO 8601 timestamp, or Unix time in milliseconds. */
export type Instant = string | number;

const PATTERNS = {
  time: { en: 'h:mm\u00a0A', es: 'H:mm' },
  weekday: { en: 'ddd', es: 'ddd' },
  fullWeekday: { en: 'dddd', es: 'dddd' },
  day: { en: 'MMM D', es: 'D MMM' },
  weekdayAndDay: { en: 'ddd, MMM D', es: 'ddd, D MMM' },
  dayAndYear: { en: 'MMM D, YYYY', es: 'D MMM YYYY' },
  fullDate: { en: 'ddd, MMM D, YYYY', es: 'ddd, D MMM YYYY' },
  month: { en: 'MMMM', es: 'MMMM' },
  monthAndYear: { en: 'MMMM YYYY', es: 'MMMM [de] YYYY' },
} satisfies Record<string, Record<Locale, string>>;

export type DateStyle = keyof typeof PATTERNS;

function convertToZone(instant: Instant, timeZone: string): Dayjs {
  return dayjs(instant).tz(resolveTimeZone(timeZone));
}

function formatDayjs(value: Dayjs, style: DateStyle, locale: Locale): string {
  // dayjs ends a short Spanish weekday with a period.
  return value.locale(locale).format(PATTERNS[style][locale]).replace('.', '');
}

export function formatInstant(
  instant: Instant,
  style: DateStyle,
  locale: Locale,
  timeZone: string,
): string {
  return formatDayjs(convertToZone(instant, timeZone), style, locale);
}

/** Formats "4:30–6:00 PM" or "16:30–18:00". A meridiem that both times share is written once. */
export function formatTimeRange(
  start: Instant,
  end: Instant,
  locale: Locale,
  timeZone: string,
): string {
  const startText = formatInstant(start, 'time', locale, timeZone);
  const endText = formatInstant(end, 'time', locale, timeZone);
  const endMeridiem = /\u00a0.+/.exec(endText)?.[0] ?? '';
  return `${startText.replace(endMeridiem, '')}–${endText}`;
}

/** `date` is YYYY-MM-DD. */
export function formatCalendarDate(date: string, style: DateStyle, locale: Locale): string {
  return formatDayjs(dayjs.utc(date), style, locale);
}

/** Formats "Mar 1 – Jul 31, 2027". A year that both dates share is written once. */
export function formatDateRange(startDate: string, endDate: string, locale: Locale): string {
  const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'day' : 'dayAndYear';
  return `${formatCalendarDate(startDate, startStyle, locale)} – ${formatCalendarDate(endDate, 'dayAndYear', locale)}`;
}

/** `time` is HH:mm. */
export function formatTimeOfDay(time: string, locale: Locale): string {
  return formatDayjs(dayjs.utc(`2000-01-01T${time}`), 'time', locale);
}

/** Returns the YYYY-MM-DD of `instant` in `timeZone`. Each call uses Intl, so avoid one per row. */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return convertToZone(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the HH:mm of `instant` in `timeZone`. */
export function getTimeOfDay(instant: Instant, timeZone: string): string {
  return convertToZone(instant, timeZone).format('HH:mm');
}

/** Returns the ISO 8601 timestamp at which clocks in `timeZone` show `date` and `time`. */
export function getZonedInstant(date: string, time: string, timeZone: string): string {
  return dayjs.tz(`${date} ${time}`, resolveTimeZone(timeZone)).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}
