import type { Cadence, DebitPattern } from '../debit';
import { applyShiftRule } from './businessDays';
import {
  DAYS_PER_WEEK,
  DECEMBER,
  MEAN_DAYS_PER_MONTH,
  MEAN_DAYS_PER_YEAR,
  MONTHS_PER_YEAR,
  getDayNumberInMonth,
  getDayNumberInWeek,
  getDayOfMonth,
  getMonth,
} from './dayNumbers';

/** The timing fields of a debit that has a cadence. */
export interface Schedule extends Pick<DebitPattern, 'dueMonth' | 'shiftRule'> {
  cadence: Cadence;
  dueDay: number;
}

/** The length of one period in days: its mean, and the range that counts as one period. */
export const PERIOD_DAYS: Record<Cadence, { mean: number; min: number; max: number }> = {
  weekly: { mean: DAYS_PER_WEEK, min: 6, max: 8 },
  monthly: { mean: MEAN_DAYS_PER_MONTH, min: 26, max: 35 },
  annual: { mean: MEAN_DAYS_PER_YEAR, min: 350, max: 380 },
};

/** Collectors bring the late December run forward to these days, before the holidays. */
const EARLY_DECEMBER_DAYS = { first: 8, last: 24 };
/** An early December charge later than this after the previous one pays for a new period. */
export const MAX_LATE_DAYS_IN_DECEMBER = 10;

export function isEarlyDecember(dayNumber: number): boolean {
  if (getMonth(dayNumber) !== DECEMBER) return false;
  const dayOfMonth = getDayOfMonth(dayNumber);
  return dayOfMonth >= EARLY_DECEMBER_DAYS.first && dayOfMonth <= EARLY_DECEMBER_DAYS.last;
}

export function getSchedule(debit: DebitPattern): Schedule | null {
  const { cadence, dueDay, dueMonth, shiftRule } = debit;
  return cadence === null || dueDay === null ? null : { cadence, dueDay, dueMonth, shiftRule };
}

/** Returns the unshifted due day. `periodIndex` counts weeks, months or years since 1970. */
export function getDueDayNumber(schedule: Schedule, periodIndex: number): number {
  const { cadence, dueDay, dueMonth } = schedule;
  if (cadence === 'weekly') return getDayNumberInWeek(periodIndex, dueDay);
  if (cadence === 'monthly') return getDayNumberInMonth(periodIndex, dueDay);
  return getDayNumberInMonth(periodIndex * MONTHS_PER_YEAR + (dueMonth ?? 1) - 1, dueDay);
}

/** Returns the day on which the charge of `periodIndex` runs, after weekends and holidays. */
export function getExpectedDayNumber(schedule: Schedule, periodIndex: number): number {
  return applyShiftRule(getDueDayNumber(schedule, periodIndex), schedule.shiftRule);
}

/** Returns the index of the period whose unshifted due day is nearest to `dayNumber`. */
export function findNearestPeriodIndex(schedule: Schedule, dayNumber: number): number {
  const elapsedDays = dayNumber - getDueDayNumber(schedule, 0);
  return Math.round(elapsedDays / PERIOD_DAYS[schedule.cadence].mean);
}

/** Returns the index of the period that a charge on `dayNumber` pays for. */
export function findChargedPeriodIndex(schedule: Schedule, dayNumber: number): number {
  const nearestIndex = findNearestPeriodIndex(schedule, dayNumber);
  if (schedule.cadence === 'weekly') {
    // A long weekend moves a charge by four days, which is nearer to the adjacent week.
    const shiftedIndex = [nearestIndex, nearestIndex - 1, nearestIndex + 1].find(
      (periodIndex) => getExpectedDayNumber(schedule, periodIndex) === dayNumber,
    );
    return shiftedIndex ?? nearestIndex;
  }
  const isEarlyDecemberRun =
    schedule.cadence === 'monthly' &&
    isEarlyDecember(dayNumber) &&
    getMonth(getDueDayNumber(schedule, nearestIndex + 1)) === DECEMBER &&
    dayNumber - getDueDayNumber(schedule, nearestIndex) > MAX_LATE_DAYS_IN_DECEMBER;
  return isEarlyDecemberRun ? nearestIndex + 1 : nearestIndex;
}
