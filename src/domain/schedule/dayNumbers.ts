// Calendar arithmetic on day numbers (days since 1970-01-01) and month indexes (months since
// January 1970). Detection does this for every row, and `Date` is slow on Hermes.

import { MILLISECONDS_PER_DAY } from '../calendarDate';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const MEAN_DAYS_PER_YEAR = 365.2425;
export const MEAN_DAYS_PER_MONTH = MEAN_DAYS_PER_YEAR / MONTHS_PER_YEAR;
export const DECEMBER = 12;

const EPOCH_YEAR = 1970;
const EPOCH_ISO_WEEKDAY = 4;

const firstDayNumberByMonthIndex = new Map<number, number>();

function getFirstDayNumber(monthIndex: number): number {
  let dayNumber = firstDayNumberByMonthIndex.get(monthIndex);
  if (dayNumber === undefined) {
    dayNumber = Date.UTC(EPOCH_YEAR, monthIndex, 1) / MILLISECONDS_PER_DAY;
    firstDayNumberByMonthIndex.set(monthIndex, dayNumber);
  }
  return dayNumber;
}

/** Returns `dividend` modulo `divisor`, which unlike `%` is never negative. */
function getModulus(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** `month` is 1 to 12. */
export function toMonthIndex(year: number, month: number): number {
  return (year - EPOCH_YEAR) * MONTHS_PER_YEAR + month - 1;
}

export function getMonthIndex(dayNumber: number): number {
  const estimate = Math.floor(dayNumber / MEAN_DAYS_PER_MONTH);
  if (dayNumber < getFirstDayNumber(estimate)) return estimate - 1;
  return dayNumber < getFirstDayNumber(estimate + 1) ? estimate : estimate + 1;
}

/** Returns the day number of `dayOfMonth`, clamped to the last day of the month. */
export function getDayNumberInMonth(monthIndex: number, dayOfMonth: number): number {
  const lastDayNumber = getFirstDayNumber(monthIndex + 1) - 1;
  return Math.min(getFirstDayNumber(monthIndex) + dayOfMonth - 1, lastDayNumber);
}

export function getYear(dayNumber: number): number {
  return EPOCH_YEAR + Math.floor(getMonthIndex(dayNumber) / MONTHS_PER_YEAR);
}

/** Returns 1 to 12. */
export function getMonth(dayNumber: number): number {
  return getModulus(getMonthIndex(dayNumber), MONTHS_PER_YEAR) + 1;
}

export function getDayOfMonth(dayNumber: number): number {
  return dayNumber - getFirstDayNumber(getMonthIndex(dayNumber)) + 1;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(dayNumber: number): number {
  return getModulus(dayNumber + EPOCH_ISO_WEEKDAY - 1, DAYS_PER_WEEK) + 1;
}

/** Returns the day number of `isoWeekday` in the week `weekIndex`; week 0 holds day number 0. */
export function getDayNumberInWeek(weekIndex: number, isoWeekday: number): number {
  return weekIndex * DAYS_PER_WEEK + isoWeekday - EPOCH_ISO_WEEKDAY;
}
