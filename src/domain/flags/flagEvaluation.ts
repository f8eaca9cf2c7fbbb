import type { Charge, RecurringDebit } from '../debit';
import { NOTICE_RULES } from './noticeRules';
import { RISK_FLAG_RULES } from './riskFlagRules';
import type { FlagContext, FlagFinding } from './types';

const FLAG_RULES = [...RISK_FLAG_RULES, ...NOTICE_RULES];

/**
 * Returns at most one finding per flag type, whatever the state of `debit`. `charges` is oldest
 * first and not empty, and `debit.nextDate` is up to date.
 */
export function evaluateFlags(
  debit: RecurringDebit,
  charges: readonly Charge[],
  context: FlagContext,
): FlagFinding[] {
  const paidCharges = charges.filter((charge) => !charge.isReturned);
  const input = { ...context, debit, charges, paidCharges };
  return FLAG_RULES.flatMap((evaluateRule) => evaluateRule(input) ?? []);
}
