import { format } from 'date-fns/format';

import {
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
  type Period,
  type Timestamp,
} from './calendarDate';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Formats as "8 Jan". */
export function formatDayMonth(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM');
}

/** Formats as "8 Jan 2027". */
export function formatDayMonthYear(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM yyyy');
}

/** Formats as "8 January 2027". */
export function formatLongDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMMM yyyy');
}

/** Formats as "Fri 8 Jan". */
export function formatWeekdayDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'EEE d MMM');
}

/** Formats as "8 Jan", and adds the year when `date` is over half a year from `today`. */
export function formatNearbyDate(date: CalendarDate, today: CalendarDate): string {
  return Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR
    ? formatDayMonth(date)
    : formatDayMonthYear(date);
}

/** Formats the local date of `timestamp` as "8 Jan 2027". */
export function formatTimestampDate(timestamp: Timestamp): string {
  return formatDayMonthYear(toCalendarDate(new Date(timestamp)));
}

/** Formats a day of the month as "25th". */
export function formatOrdinalDay(dayOfMonth: number): string {
  return format(new Date(2000, 0, dayOfMonth), 'do');
}

/** Formats as "9 Jan 2026 to 8 Jan 2027". */
export function formatDateRange({ firstDate, lastDate }: Period): string {
  return `${formatDayMonthYear(firstDate)} to ${formatDayMonthYear(lastDate)}`;
}
