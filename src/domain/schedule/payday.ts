import { fromDayNumber, toDayNumber, type CalendarDate } from '../calendarDate';
import { getDayNumberInMonth, getMonthIndex } from './dayNumbers';

/** Returns the month index of the latest payday on or before `dayNumber`. */
function findLatestPaydayMonthIndex(dayNumber: number, paydayDay: number): number {
  const monthIndex = getMonthIndex(dayNumber);
  return getDayNumberInMonth(monthIndex, paydayDay) <= dayNumber ? monthIndex : monthIndex - 1;
}

/** Returns the first payday after `today`. `paydayDay` is clamped to the end of the month. */
export function getNextPayday(today: CalendarDate, paydayDay: number): CalendarDate {
  const monthIndex = findLatestPaydayMonthIndex(toDayNumber(today), paydayDay) + 1;
  return fromDayNumber(getDayNumberInMonth(monthIndex, paydayDay));
}

/** Returns the days from the latest payday to `date`: 0 on payday itself. */
export function countDaysSincePayday(date: CalendarDate, paydayDay: number): number {
  const dayNumber = toDayNumber(date);
  const monthIndex = findLatestPaydayMonthIndex(dayNumber, paydayDay);
  return dayNumber - getDayNumberInMonth(monthIndex, paydayDay);
}
