import { format } from 'date-fns/format';

/** A date without a time or zone, as `yyyy-mm-dd`. String order is chronological order. */
export type CalendarDate = string;

/** An instant in ISO 8601, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

/** Both dates are inclusive. */
export interface Period {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone, for use with date-fns. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

/** Returns the number of days since 1970-01-01, which is independent of the time zone. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate - startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}
