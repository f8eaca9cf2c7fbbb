import type { CalendarDate } from './calendarDate';

/** One notification, for all the debits that are due on `date`. */
export interface Reminder {
  debitIds: string[];
  date: CalendarDate;
  /** The delivery instant: the reminder time on `date`, in the device's time zone. */
  triggerAt: Date;
  title: string;
  body: string;
}
