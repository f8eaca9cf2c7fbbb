import type { CalendarDate, Period } from '../calendarDate';

/** Returns the earliest and the latest date of `items`, or null when there are none. */
export function findPeriod(items: readonly { date: CalendarDate }[]): Period | null {
  const [firstItem] = items;
  if (!firstItem) return null;
  const period = { firstDate: firstItem.date, lastDate: firstItem.date };
  for (const { date } of items) {
    if (date < period.firstDate) period.firstDate = date;
    if (date > period.lastDate) period.lastDate = date;
  }
  return period;
}

export function isInPeriod(date: CalendarDate, { firstDate, lastDate }: Period): boolean {
  return date >= firstDate && date <= lastDate;
}
