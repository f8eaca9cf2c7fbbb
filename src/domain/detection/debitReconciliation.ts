import type { Timestamp } from '../calendarDate';
import { compareStrings, getFirstItem, groupBy } from '../collections';
import type { Charge, DebitPattern, RecurringDebit } from '../debit';
import { summarizeCharges } from './chargeSummary';
import type { DetectedDebit } from './debitDetection';
import { matchByPattern, matchByTransactions } from './debitMatching';

export interface ReconciliationInput {
  detectedDebits: readonly DetectedDebit[];
  /** Deleted debits included. */
  savedDebits: readonly RecurringDebit[];
  /** The charges of `savedDebits` that are still in the ledger, oldest first within a debit. */
  savedCharges: readonly Charge[];
  /** The debits that were renamed, deleted or changed state, or have a dismissal or dispute. */
  actedOnDebitIds: ReadonlySet<string>;
  now: Timestamp;
  createId: () => string;
}

export interface Reconciliation {
  /** The complete new table. */
  debits: RecurringDebit[];
  /** The complete new assignment. */
  debitIdByTransactionId: Map<string, string>;
  /** Maps the id of each absorbed debit to the id of the debit that absorbed it. */
  mergedDebitIds: Map<string, string>;
}

type StateFields = Pick<RecurringDebit, 'state' | 'lockedAt' | 'stateChangedAt'>;

const INITIAL_STATE: StateFields = { state: 'active', lockedAt: null, stateChangedAt: null };

function extractPattern(detectedDebit: DetectedDebit): DebitPattern {
  const { transactionIds, returnedTransactionIds, ...pattern } = detectedDebit;
  return pattern;
}

function createDebit(pattern: DebitPattern, id: string, createdAt: Timestamp): RecurringDebit {
  return {
    ...pattern,
    ...INITIAL_STATE,
    id,
    nextDate: null,
    isNameEdited: false,
    deletedThroughDate: null,
    createdAt,
  };
}

/** Returns the state that the user chose last among `debits`. */
function selectLatestState(debits: readonly RecurringDebit[]): StateFields {
  const [latestDebit] = [...debits].sort((left, right) =>
    compareStrings(right.stateChangedAt ?? '', left.stateChangedAt ?? ''),
  );
  const { state, lockedAt, stateChangedAt } = latestDebit ?? INITIAL_STATE;
  return { state, lockedAt, stateChangedAt };
}

/** Applies `pattern` to the first of `savedDebits`, with the user's decisions on all of them. */
function updateDebit(
  pattern: DebitPattern,
  savedDebits: readonly RecurringDebit[],
): RecurringDebit {
  const renamedDebit = savedDebits.find((debit) => debit.isNameEdited);
  const [deletedThroughDate] = savedDebits
    .flatMap((debit) => debit.deletedThroughDate ?? [])
    .sort((left, right) => compareStrings(right, left));
  const isDeleted = deletedThroughDate !== undefined && pattern.lastDate <= deletedThroughDate;
  // A deleted debit returns without the state that it had.
  const statefulDebits = savedDebits.filter((debit) => isDeleted || !debit.deletedThroughDate);
  return {
    ...getFirstItem(savedDebits),
    ...pattern,
    ...selectLatestState(statefulDebits),
    merchantName: renamedDebit?.merchantName ?? pattern.merchantName,
    isNameEdited: renamedDebit !== undefined,
    deletedThroughDate: isDeleted ? deletedThroughDate : null,
  };
}

/** Gives each detected debit the identity of the saved debit that it continues, or a new one. */
export function reconcileDebits(input: ReconciliationInput): Reconciliation {
  const { detectedDebits, savedDebits, savedCharges, actedOnDebitIds } = input;
  const isActedOn = (debit: RecurringDebit): boolean => actedOnDebitIds.has(debit.id);

  const matches = matchByTransactions(savedDebits, detectedDebits, savedCharges);
  const listUnmatchedActedOnDebits = (): RecurringDebit[] => {
    const matchedDebits = new Set(matches.map((match) => match.savedDebit));
    return savedDebits.filter((debit) => isActedOn(debit) && !matchedDebits.has(debit));
  };
  const continuedDebits = new Set(matches.map((match) => match.detectedDebit));
  const unmatchedDetectedDebits = detectedDebits.filter((debit) => !continuedDebits.has(debit));
  matches.push(...matchByPattern(listUnmatchedActedOnDebits(), unmatchedDetectedDebits));

  const debitIdByTransactionId = new Map<string, string>();
  const mergedDebitIds = new Map<string, string>();
  const matchesByDetectedDebit = groupBy(matches, (match) => match.detectedDebit);
  const debits = detectedDebits.map((detectedDebit) => {
    const matchedDebits = (matchesByDetectedDebit.get(detectedDebit) ?? [])
      .map((match) => match.savedDebit)
      .sort((left, right) => Number(isActedOn(right)) - Number(isActedOn(left)));
    const pattern = extractPattern(detectedDebit);
    const debit =
      matchedDebits.length > 0
        ? updateDebit(pattern, matchedDebits)
        : createDebit(pattern, input.createId(), input.now);
    matchedDebits.slice(1).forEach(({ id }) => mergedDebitIds.set(id, debit.id));
    detectedDebit.transactionIds.forEach((id) => debitIdByTransactionId.set(id, debit.id));
    return debit;
  });

  const savedChargesByDebitId = groupBy(savedCharges, (charge) => charge.debitId);
  const retainedDebits = listUnmatchedActedOnDebits().map((debit) => {
    const charges = savedChargesByDebitId.get(debit.id);
    if (!charges) return debit;
    charges.forEach(({ id }) => debitIdByTransactionId.set(id, debit.id));
    return { ...debit, ...summarizeCharges(charges, (charge) => charge.isReturned) };
  });
  return { debits: [...debits, ...retainedDebits], debitIdByTransactionId, mergedDebitIds };
}
