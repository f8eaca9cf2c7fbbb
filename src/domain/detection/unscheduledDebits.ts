import { DISPUTE_WINDOW_DAYS } from '../dispute/disputeRules';
import type { ClassifiedTransaction } from './classification';
import { findStableReferences, readsAsDebitOrder } from './references';
import { getLastItem, splitCharges, type Charges } from './series';
import { isReadableName } from './wording';

/** More recent amounts than this, without a type word, are purchases that carry a till number. */
const MAX_UNTYPED_AMOUNT_COUNT = 3;

function isListed(charges: Charges, ledgerEndDayNumber: number): boolean {
  if (charges.some((charge) => charge.wording.hasRiskWord)) return true;
  const recentCharges = charges.filter(
    (charge) => ledgerEndDayNumber - charge.dayNumber <= DISPUTE_WINDOW_DAYS,
  );
  if (recentCharges.length === 0) return false;
  const amountCount = new Set(recentCharges.map((charge) => charge.amountCents)).size;
  const hasTypeWord = getLastItem(charges).wording.kind === 'debitOrder';
  return hasTypeWord || amountCount <= MAX_UNTYPED_AMOUNT_COUNT;
}

/** Groups those of one merchant's `looseCharges` that are listed as seen once or irregular. */
export function findUnscheduledDebits(
  looseCharges: Charges,
  ledgerEndDayNumber: number,
): Charges[] {
  const collections = looseCharges.filter(
    (charge) => charge.wording.hasRiskWord || readsAsDebitOrder(charge),
  );
  const references = findStableReferences(collections);
  const getGroupKey = (charge: ClassifiedTransaction): string => {
    const fallbackKey = isReadableName(charge.normalizedKey) ? '' : charge.amountCents;
    return `${charge.normalizedKey}|${references.get(charge) ?? fallbackKey}`;
  };
  return splitCharges(collections, getGroupKey).filter((group) =>
    isListed(group, ledgerEndDayNumber),
  );
}
