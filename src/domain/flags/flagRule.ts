import type { Charge, RecurringDebit } from '../debit';
import type { FlagContext, FlagFinding } from './types';

export interface FlagInput extends FlagContext {
  debit: RecurringDebit;
  /** Oldest first, and never empty. */
  charges: readonly Charge[];
  /** The `charges` that were not returned. */
  paidCharges: readonly Charge[];
}

/** Returns the finding of one flag type, or null when its condition does not hold. */
export type FlagRule = (input: FlagInput) => FlagFinding | null;
