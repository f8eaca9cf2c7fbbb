import type { ClassifiedTransaction } from './classification';
import { getLastItem, type Charges } from './series';

/** A code that repeats sooner is a batch number, or belongs to one re-presented collection. */
const MIN_STABLE_SPAN_DAYS = 5;
const MIN_CONTRACT_REFERENCE_LENGTH = 6;
/** The banks' short name has 10 characters; some exports give a little more. */
const MAX_SHORT_NAME_LENGTH = 16;

/** Maps each charge to its code that repeats most often in `charges`, if one repeats. */
export function findStableReferences(charges: Charges): Map<ClassifiedTransaction, string> {
  const usageByCode = new Map<string, { repeatCount: number; lastDayNumber: number }>();
  const codedCharges = charges.filter((charge) => charge.reference !== null);
  for (const { codes, dayNumber } of codedCharges) {
    for (const code of codes) {
      const usage = usageByCode.get(code);
      if (!usage) usageByCode.set(code, { repeatCount: 0, lastDayNumber: dayNumber });
      else if (dayNumber - usage.lastDayNumber >= MIN_STABLE_SPAN_DAYS) {
        usageByCode.set(code, { repeatCount: usage.repeatCount + 1, lastDayNumber: dayNumber });
      }
    }
  }

  const references = new Map<ClassifiedTransaction, string>();
  for (const charge of codedCharges) {
    let highestCount = 0;
    for (const code of charge.codes) {
      const repeatCount = usageByCode.get(code)?.repeatCount ?? 0;
      if (repeatCount > highestCount) {
        highestCount = repeatCount;
        references.set(charge, code);
      }
    }
  }
  return references;
}

/** Returns the latest reference that repeats in `charges`, or the reference of a lone date. */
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
    codes.some((code) => code.length >= MIN_CONTRACT_REFERENCE_LENGTH)
  );
}

/** Returns whether a collector or the bank takes `charge`, rather than the user spending it. */
export function isCollection(charge: ClassifiedTransaction): boolean {
  return charge.wording.kind === 'accountFee' || readsAsDebitOrder(charge);
}
