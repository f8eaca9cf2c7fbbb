import { format } from 'date-fns/format';

import { toLocalDate, type CalendarDate } from './calendarDate';

/** Formats as "8 Jan". */
export function formatDayMonth(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM');
}

/** Formats as "8 Jan 2027". */
export function formatDayMonthYear(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM yyyy');
}
