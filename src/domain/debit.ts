import type { CalendarDate, Timestamp } from './calendarDate';

export const CADENCES = ['weekly', 'monthly', 'annual'] as const;
export type Cadence = (typeof CADENCES)[number];

export const DEBIT_STATES = ['active', 'locked', 'disputed', 'cancelled'] as const;
export type DebitState = (typeof DEBIT_STATES)[number];

/** How the money is taken. `other` is a row without a type word that is none of the rest. */
export const DEBIT_KINDS = ['debitOrder', 'card', 'fee', 'other'] as const;
export type DebitKind = (typeof DEBIT_KINDS)[number];

/** Where a charge moves when its due date is a weekend day or a public holiday. */
export const SHIFT_RULES = [
  'nextBusinessDay',
  'previousBusinessDay',
  'runsOnSaturday',
  'runsOnAnyDay',
] as const;
export type ShiftRule = (typeof SHIFT_RULES)[number];

/** The fields of a debit that detection derives from its charges. */
export interface DebitPattern {
  merchantName: string;
  normalizedKey: string;
  reference: string | null;
  kind: DebitKind;
  /** Null for a debit that was seen once or is irregular. */
  cadence: Cadence | null;
  /** Day of the month (1 to 31), or ISO weekday (1 to 7) when weekly. Null without a cadence. */
  dueDay: number | null;
  /** Month (1 to 12) of an annual debit, otherwise null. */
  dueMonth: number | null;
  shiftRule: ShiftRule;
  /** Positive. */
  meanAmountCents: number;
  /** Positive. */
  lastAmountCents: number;
  lastDate: CalendarDate;
  firstSeenDate: CalendarDate;
}

export interface RecurringDebit extends DebitPattern {
  id: string;
  /** Null without a cadence, and once the series has stopped. Never before today. */
  nextDate: CalendarDate | null;
  state: DebitState;
  lockedAt: Timestamp | null;
  /** Null until the user first changes `state`. */
  stateChangedAt: Timestamp | null;
  isNameEdited: boolean;
  /** Set while the debit is deleted: it stays hidden until a charge is dated after this date. */
  deletedThroughDate: CalendarDate | null;
  createdAt: Timestamp;
}

/** A transaction that belongs to a debit. */
export interface Charge {
  id: string;
  debitId: string;
  date: CalendarDate;
  description: string;
  /** Negative. */
  amountCents: number;
  /** The charge came back unpaid or was reversed. */
  isReturned: boolean;
}
