import { getFirstItem, getLastItem } from '../collections';
import { DISPUTE_WINDOW_DAYS } from '../dispute/disputeRules';
import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import { splitByAmount } from './priceGroups';
import { findStableReferences, readsAsDebitOrder } from './references';
import { splitCharges, type Charges } from './series';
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

/** In a first month no reference has repeated yet, but two policies differ in it and in amount. */
function areSeparateContracts(charges: Charges): boolean {
  const spanDays = getLastItem(charges).dayNumber - getFirstItem(charges).dayNumber;
  const references = new Set(charges.flatMap((charge) => charge.reference ?? []));
  return (
    spanDays < PERIOD_DAYS.monthly.min &&
    references.size === charges.length &&
    splitByAmount(charges).length === charges.length
  );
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
  return splitCharges(collections, getGroupKey)
    .filter((group) => isListed(group, ledgerEndDayNumber))
    .flatMap((group) => (areSeparateContracts(group) ? splitByAmount(group) : [group]));
}
