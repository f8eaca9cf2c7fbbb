import { countDaysBetween, type CalendarDate } from '../domain/calendarDate';
import { formatNearbyDate } from '../domain/dateFormat';
import type { Cadence, RecurringDebit } from '../domain/debit';

const CADENCE_LABELS: Record<Cadence, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  annual: 'Annual',
};

const MAX_RELATIVE_DAY_COUNT = 6;

export function getCadenceLabel({ cadence, firstSeenDate, lastDate }: RecurringDebit): string {
  if (cadence) return CADENCE_LABELS[cadence];
  return firstSeenDate === lastDate ? 'Seen once' : 'Irregular';
}

/** Formats a date within the week as "In 5 days", and a later one as "18 Jan". */
export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount <= MAX_RELATIVE_DAY_COUNT ? `In ${dayCount} days` : formatNearbyDate(date, today);
}
