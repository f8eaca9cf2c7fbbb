import { getLastItem } from '../collections';
import type { ClassifiedTransaction } from './classification';
import { type Charges } from './series';

/** A code that repeats sooner is a batch number, or belongs to one re-presented collection. */
const MIN_STABLE_SPAN_DAYS = 5;
const LONG_REFERENCE_PATTERN = /[A-Z\d]\d{5}/;
/** The banks' short name has 10 characters; some exports give a little more. */
const MAX_SHORT_NAME_LENGTH = 16;

/**
 * Maps each charge to its first code that recurs in `charges`, if it has one. A contract number
 * comes first; a later code can be a product code that several contracts share.
 */
export function findStableReferences(charges: Charges): Map<ClassifiedTransaction, string> {
  const firstDayNumberByCode = new Map<string, number>();
  const stableCodes = new Set<string>();
  const codedCharges = charges.filter((charge) => charge.reference !== null);
  for (const { codes, dayNumber } of codedCharges) {
    for (const code of codes) {
      const firstDayNumber = firstDayNumberByCode.get(code);
      if (firstDayNumber === undefined) firstDayNumberByCode.set(code, dayNumber);
      else if (dayNumber - firstDayNumber >= MIN_STABLE_SPAN_DAYS) stableCodes.add(code);
    }
  }

  const references = new Map<ClassifiedTransaction, string>();
  for (const charge of codedCharges) {
    const reference = charge.codes.find((code) => stableCodes.has(code));
    if (reference !== undefined) references.set(charge, reference);
  }
  return references;
}

/** Returns the latest reference that repeats in `charges`, or else one that they all share. */
export function selectReference(charges: Charges): string | null {
  const stableReferences = [...findStableReferences(charges).values()];
  if (stableReferences.length > 0) return getLastItem(stableReferences);
  const { reference } = getLastItem(charges);
  return charges.every((charge) => charge.reference === reference) ? reference : null;
}

/** Returns whether `charge` has a debit order type word, or a short name and a long reference. */
export function readsAsDebitOrder({ wording, codes }: ClassifiedTransaction): boolean {
  if (wording.kind !== 'unstated') return wording.kind === 'debitOrder';
  return (
    !wording.hasShoppingWord &&
    wording.normalizedKey.length <= MAX_SHORT_NAME_LENGTH &&
    codes.some((code) => LONG_REFERENCE_PATTERN.test(code))
  );
}

/** Returns whether a collector or the bank takes `charge`, rather than the user spending it. */
export function isCollection(charge: ClassifiedTransaction): boolean {
  return charge.wording.kind === 'accountFee' || readsAsDebitOrder(charge);
}
