import { toCalendarDate, toLocalDate, type CalendarDate } from './calendarDate';
import { groupBy } from './collections';
import type { RecurringDebit } from './debit';
import { buildForecast, sumExpectedCharges, type ExpectedCharge } from './forecast';
import { formatRand } from './money';

const REMINDER_WINDOW_DAYS = 90;

/** iOS silently drops every pending notification after the 64th. */
const MAX_PENDING_REMINDERS = 64;

/** One notification, for all the debits that are due on `date`. */
export interface Reminder {
  debitIds: string[];
  date: CalendarDate;
  /** The delivery instant: the reminder time on `date`, in the device's time zone. */
  triggerAt: Date;
  title: string;
  body: string;
}

export interface ScheduledReminder {
  debitId: string;
  date: CalendarDate;
  notificationId: string;
}

/** Returns the nearest future reminders at `reminderTime` ("HH:mm"), soonest first. */
export function planReminders(
  debits: readonly RecurringDebit[],
  reminderTime: string,
  now: Date,
): Reminder[] {
  const { charges } = buildForecast(debits, toCalendarDate(now), REMINDER_WINDOW_DAYS);
  return [...groupBy(charges, (charge) => charge.date)]
    .map(([date, dayCharges]) => ({
      debitIds: dayCharges.map(({ debit }) => debit.id),
      date,
      triggerAt: getTriggerInstant(date, reminderTime),
      ...composeReminderText(dayCharges),
    }))
    .filter(({ triggerAt }) => triggerAt > now)
    .slice(0, MAX_PENDING_REMINDERS);
}

function getTriggerInstant(date: CalendarDate, reminderTime: string): Date {
  const instant = toLocalDate(date);
  instant.setHours(Number(reminderTime.slice(0, 2)), Number(reminderTime.slice(3)));
  return instant;
}

/** The text can show on the lock screen, so it holds merchant names and amounts only. */
function composeReminderText(charges: ExpectedCharge[]): Pick<Reminder, 'title' | 'body'> {
  const totalText = formatRand(sumExpectedCharges(charges));
  const names = charges.map(({ debit }) => debit.merchantName).join(', ');
  return charges.length === 1
    ? { title: `${names} is due today`, body: `About ${totalText} will leave your account.` }
    : { title: `${charges.length} debits are due today`, body: `About ${totalText}: ${names}.` };
}
