import { compareStrings } from '../collections';
import type { RecurringDebit } from '../debit';
import { RISK_FLAG_TYPES, type Flag, type FlagType } from './types';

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
export function compareFlagUrgency(left: Flag, right: Flag): number {
  return (
    TYPES_BY_URGENCY.indexOf(left.type) - TYPES_BY_URGENCY.indexOf(right.type) ||
    compareStrings(right.chargeDate, left.chargeDate)
  );
}
