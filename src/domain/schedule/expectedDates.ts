import { fromDayNumber, toDayNumber, type CalendarDate } from '../calendarDate';
import type { DebitPattern, RecurringDebit } from '../debit';
import {
  findChargedPeriodIndex,
  findNearestPeriodIndex,
  getExpectedDayNumber,
  getSchedule,
  type Schedule,
} from './periods';

const MISSED_PERIODS_UNTIL_STOPPED = 2;

function findLastChargedPeriodIndex(debit: DebitPattern, schedule: Schedule): number {
  return findChargedPeriodIndex(schedule, toDayNumber(debit.lastDate));
}

/** Returns the index of the first period that is expected on or after `dayNumber`. */
function findUpcomingPeriodIndex(schedule: Schedule, dayNumber: number): number {
  let periodIndex = findNearestPeriodIndex(schedule, dayNumber) - 1;
  while (getExpectedDayNumber(schedule, periodIndex) < dayNumber) periodIndex += 1;
  return periodIndex;
}

/** Returns whether two periods passed without a charge before `statementEndDate`. */
export function hasSeriesStopped(debit: DebitPattern, statementEndDate: CalendarDate): boolean {
  const schedule = getSchedule(debit);
  if (!schedule) return false;
  const periodIndex = findLastChargedPeriodIndex(debit, schedule) + MISSED_PERIODS_UNTIL_STOPPED;
  return getExpectedDayNumber(schedule, periodIndex) < toDayNumber(statementEndDate);
}

/**
 * Returns the first expected date on or after `today` in a period that has not been charged, or
 * null when `debit` has no cadence or has stopped.
 */
export function calculateNextDate(
  debit: DebitPattern,
  today: CalendarDate,
  statementEndDate: CalendarDate,
): CalendarDate | null {
  const schedule = getSchedule(debit);
  if (!schedule || hasSeriesStopped(debit, statementEndDate)) return null;
  const periodIndex = Math.max(
    findLastChargedPeriodIndex(debit, schedule) + 1,
    findUpcomingPeriodIndex(schedule, toDayNumber(today)),
  );
  return fromDayNumber(getExpectedDayNumber(schedule, periodIndex));
}

/** Lists the expected dates from `debit.nextDate` to `lastDate`, both inclusive. */
export function listExpectedDates(debit: RecurringDebit, lastDate: CalendarDate): CalendarDate[] {
  const schedule = getSchedule(debit);
  if (!schedule || debit.nextDate === null) return [];
  const lastDayNumber = toDayNumber(lastDate);
  const dates: CalendarDate[] = [];
  let dayNumber = toDayNumber(debit.nextDate);
  let periodIndex = findChargedPeriodIndex(schedule, dayNumber);
  while (dayNumber <= lastDayNumber) {
    dates.push(fromDayNumber(dayNumber));
    periodIndex += 1;
    dayNumber = getExpectedDayNumber(schedule, periodIndex);
  }
  return dates;
}
