import { countDaysBetween } from '../calendarDate';
import { compareStrings } from '../collections';
import type { RecurringDebit } from '../debit';
import { DISPUTE_WINDOW_DAYS } from '../dispute/disputeRules';
import { RISK_FLAG_TYPES, type Flag, type FlagType } from './types';

interface FlaggedDebit {
  flag: Flag;
  debit: RecurringDebit;
}

const TYPES_BY_URGENCY: readonly FlagType[] = [
  'chargedAfterCancel',
  'postPaydayFirst',
  'naedo',
  'mobisub',
  'doubleCharge',
  'returnedCharge',
  'drift',
  'priceChange',
  'annualRenewal',
  'inactiveSeries',
];

export function isRiskFlag({ type }: Pick<Flag, 'type'>): boolean {
  return RISK_FLAG_TYPES.some((riskType) => riskType === type);
}

export function isStopped({ cadence, nextDate }: RecurringDebit): boolean {
  return cadence !== null && nextDate === null;
}

/** A risk flag is handled once it is dismissed or its debit is locked, disputed or cancelled. */
export function isFlagHandled(flag: Flag, debit: RecurringDebit): boolean {
  return flag.dismissed || debit.state !== 'active';
}

/** Returns whether `flag` lifts its debit to "Needs a look". */
export function isFlagOpen(flag: Flag, debit: RecurringDebit): boolean {
  if (isRiskFlag(flag)) return !isFlagHandled(flag, debit) && !isStopped(debit);
  if (flag.dismissed || flag.type === 'inactiveSeries') return false;
  // A dispute already answers the notices that led to it.
  return debit.state !== 'disputed' || flag.type === 'chargedAfterCancel';
}

/** Orders by type, then by the most recent charge. */
export function compareUrgency(left: FlaggedDebit, right: FlaggedDebit): number {
  return (
    getUrgencyRank(left) - getUrgencyRank(right) ||
    compareStrings(right.flag.chargeDate, left.flag.chargeDate)
  );
}

function getUrgencyRank({ flag, debit }: FlaggedDebit): number {
  // A first charge that can no longer be reversed matters less than anything recent.
  const isOld = countDaysBetween(flag.chargeDate, debit.lastDate) > DISPUTE_WINDOW_DAYS;
  if (flag.type === 'postPaydayFirst' && isOld) return TYPES_BY_URGENCY.length;
  return TYPES_BY_URGENCY.indexOf(flag.type);
}
