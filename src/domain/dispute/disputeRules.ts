import { addCalendarDays, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Charge, DebitKind, RecurringDebit } from '../debit';
import type { Flag, FlagType } from '../flags/types';
import type { DisputeReason } from './types';

export const DISPUTE_WINDOW_DAYS = 60;

const WRONG_AMOUNT_FLAG_TYPES: readonly FlagType[] = ['doubleCharge', 'drift', 'priceChange'];

export interface DisputeWindow {
  lastDate: CalendarDate;
  /** 0 on the last day, and negative after it. */
  remainingDayCount: number;
}

/** Several banks give a debit order no type word, so `other` counts as one. */
export function isDebitOrderKind(kind: DebitKind): boolean {
  return kind === 'debitOrder' || kind === 'other';
}

/** Returns null for a card charge or a bank fee, which the 60-day rule does not cover. */
export function getDisputeWindow(
  debit: RecurringDebit,
  chargeDate: CalendarDate,
  today: CalendarDate,
): DisputeWindow | null {
  if (!isDebitOrderKind(debit.kind)) return null;
  const lastDate = addCalendarDays(chargeDate, DISPUTE_WINDOW_DAYS);
  return { lastDate, remainingDayCount: countDaysBetween(today, lastDate) };
}

export function suggestDisputeReason(
  debit: RecurringDebit,
  openFlags: readonly Flag[],
): DisputeReason {
  if (openFlags.some(({ type }) => type === 'chargedAfterCancel')) {
    return debit.state === 'cancelled' ? 'contractCancelled' : 'alreadyStopped';
  }
  return openFlags.some(({ type }) => WRONG_AMOUNT_FLAG_TYPES.includes(type))
    ? 'wrongAmountOrDate'
    : 'notAuthorised';
}

/** Prefers a double charge, then the newest charge that was not returned. `charges` is newest first. */
export function suggestDisputedCharge(
  charges: readonly Charge[],
  openFlags: readonly Flag[],
): Charge | undefined {
  const doubleChargeDate = openFlags.find(({ type }) => type === 'doubleCharge')?.chargeDate;
  const paidCharges = charges.filter(({ isReturned }) => !isReturned);
  return paidCharges.find(({ date }) => date === doubleChargeDate) ?? paidCharges[0] ?? charges[0];
}
