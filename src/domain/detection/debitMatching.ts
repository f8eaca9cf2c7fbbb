import { groupBy } from '../collections';
import type { Charge, RecurringDebit } from '../debit';
import type { DetectedDebit } from './debitDetection';
import { getAmountDifference } from './series';
import { isReadableName } from './wording';

/** The largest `getAmountDifference` between two sightings of a debit without a reference. */
const MAX_AMOUNT_DIFFERENCE = 0.2;

export interface DebitMatch {
  savedDebit: RecurringDebit;
  detectedDebit: DetectedDebit;
  sharedTransactionCount: number;
}

function getLastAmountDifference({ savedDebit, detectedDebit }: DebitMatch): number {
  return getAmountDifference(savedDebit.lastAmountCents, detectedDebit.lastAmountCents);
}

function compareMatches(left: DebitMatch, right: DebitMatch): number {
  return (
    right.sharedTransactionCount - left.sharedTransactionCount ||
    getLastAmountDifference(left) - getLastAmountDifference(right)
  );
}

/** Matches each saved debit to the detected debit that holds most of its transactions. */
export function matchByTransactions(
  savedDebits: readonly RecurringDebit[],
  detectedDebits: readonly DetectedDebit[],
  savedCharges: readonly Charge[],
): DebitMatch[] {
  const savedDebitsById = new Map(savedDebits.map((debit) => [debit.id, debit]));
  const savedDebitsByChargeId = new Map(
    savedCharges.map(({ id, debitId }) => [id, savedDebitsById.get(debitId)]),
  );
  const bestMatches = new Map<RecurringDebit, DebitMatch>();
  for (const detectedDebit of detectedDebits) {
    const sharedIdsBySavedDebit = groupBy(detectedDebit.transactionIds, (transactionId) =>
      savedDebitsByChargeId.get(transactionId),
    );
    sharedIdsBySavedDebit.forEach((sharedIds, savedDebit) => {
      if (!savedDebit) return;
      const match = { savedDebit, detectedDebit, sharedTransactionCount: sharedIds.length };
      const bestMatch = bestMatches.get(savedDebit);
      if (!bestMatch || compareMatches(match, bestMatch) < 0) bestMatches.set(savedDebit, match);
    });
  }
  return [...bestMatches.values()].sort(compareMatches);
}

function hasSameReference({ savedDebit, detectedDebit }: DebitMatch): boolean {
  return savedDebit.reference !== null && savedDebit.reference === detectedDebit.reference;
}

function isSameDebit(match: DebitMatch): boolean {
  const { savedDebit, detectedDebit } = match;
  const hasSameName =
    savedDebit.normalizedKey === detectedDebit.normalizedKey ||
    (isReadableName(savedDebit.normalizedKey) &&
      savedDebit.merchantName === detectedDebit.merchantName);
  if (!hasSameName) return false;
  if (savedDebit.reference !== null && detectedDebit.reference !== null) {
    return hasSameReference(match);
  }
  return getLastAmountDifference(match) <= MAX_AMOUNT_DIFFERENCE;
}

/** Matches debits that share no transaction one to one, by key, reference and amount. */
export function matchByPattern(
  savedDebits: readonly RecurringDebit[],
  detectedDebits: readonly DetectedDebit[],
): DebitMatch[] {
  const getDueDayDistance = ({ savedDebit, detectedDebit }: DebitMatch): number =>
    Math.abs((savedDebit.dueDay ?? 0) - (detectedDebit.dueDay ?? 0));
  const candidates = savedDebits
    .flatMap((savedDebit) =>
      detectedDebits
        .map((detectedDebit) => ({ savedDebit, detectedDebit, sharedTransactionCount: 0 }))
        .filter(isSameDebit),
    )
    .sort(
      (left, right) =>
        Number(hasSameReference(right)) - Number(hasSameReference(left)) ||
        compareMatches(left, right) ||
        getDueDayDistance(left) - getDueDayDistance(right),
    );

  const matchedDebits = new Set<RecurringDebit | DetectedDebit>();
  return candidates.filter(({ savedDebit, detectedDebit }) => {
    if (matchedDebits.has(savedDebit) || matchedDebits.has(detectedDebit)) return false;
    matchedDebits.add(savedDebit).add(detectedDebit);
    return true;
  });
}
