import { countDaysBetween, type CalendarDate, type Period } from '../calendarDate';
import { groupBy } from '../collections';

import { findPeriod, isInPeriod } from './period';
import type { DuplicateMatch, HashedTransaction, LedgerRow, StatementTransaction } from './types';

/** Fewer matches by date and amount can be coincidences. */
const MIN_REWORDED_MATCH_COUNT = 5;
const MIN_REWORDED_MATCH_SHARE = 0.8;

/** A longer run of days without a saved transaction is taken as not imported. */
const MAX_IMPORTED_GAP_DAYS = 10;

const MIN_OTHER_ACCOUNT_OVERLAP_DAYS = 14;

function createDateAmountKey({ date, amountCents }: StatementTransaction): string {
  return `${date} ${amountCents}`;
}

function listDistinctDates(transactions: readonly StatementTransaction[]): CalendarDate[] {
  return [...new Set(transactions.map(({ date }) => date))].sort();
}

function findImportedPeriods(savedTransactions: readonly LedgerRow[]): Period[] {
  const periods: Period[] = [];
  for (const date of listDistinctDates(savedTransactions)) {
    const period = periods[periods.length - 1];
    if (period && countDaysBetween(period.lastDate, date) <= MAX_IMPORTED_GAP_DAYS) {
      period.lastDate = date;
    } else {
      periods.push({ firstDate: date, lastDate: date });
    }
  }
  return periods;
}

/** Pairs each of `transactions` with a saved one that has its key. Each is paired at most once. */
function pairByKey(
  transactions: readonly HashedTransaction[],
  savedTransactions: readonly LedgerRow[],
  getKey: (transaction: HashedTransaction) => string,
): Map<HashedTransaction, LedgerRow> {
  const savedByKey = groupBy(savedTransactions, getKey);
  const pairs = new Map<HashedTransaction, LedgerRow>();
  for (const transaction of transactions) {
    const savedTransaction = savedByKey.get(getKey(transaction))?.pop();
    if (savedTransaction) pairs.set(transaction, savedTransaction);
  }
  return pairs;
}

/** Returns whether `matchCount` is nearly all of the file's rows in already imported periods. */
function isSamePeriod(
  matchCount: number,
  fileTransactions: readonly HashedTransaction[],
  savedTransactions: readonly LedgerRow[],
): boolean {
  if (matchCount < MIN_REWORDED_MATCH_COUNT) return false;
  const periods = findImportedPeriods(savedTransactions);
  const overlapCount = fileTransactions.filter(({ date }) =>
    periods.some((period) => isInPeriod(date, period)),
  ).length;
  return matchCount >= overlapCount * MIN_REWORDED_MATCH_SHARE;
}

/** Returns whether `transactions` span weeks inside the period of `otherTransactions`. */
function spansWeeksWithin(
  transactions: readonly StatementTransaction[],
  otherTransactions: readonly StatementTransaction[],
): boolean {
  const otherPeriod = findPeriod(otherTransactions);
  const overlap =
    otherPeriod && findPeriod(transactions.filter(({ date }) => isInPeriod(date, otherPeriod)));
  if (!overlap) return false;
  return countDaysBetween(overlap.firstDate, overlap.lastDate) >= MIN_OTHER_ACCOUNT_OVERLAP_DAYS;
}

/** Separates a file's new transactions from those that are saved, in the same or other wording. */
export function matchSavedTransactions(
  fileTransactions: HashedTransaction[],
  savedTransactions: LedgerRow[],
): DuplicateMatch {
  const hashPairs = pairByKey(fileTransactions, savedTransactions, ({ hash }) => hash);
  const hashMatchedTransactions = new Set(hashPairs.values());
  const rewordedPairs = pairByKey(
    fileTransactions.filter((transaction) => !hashPairs.has(transaction)),
    savedTransactions.filter((transaction) => !hashMatchedTransactions.has(transaction)),
    createDateAmountKey,
  );
  const isReworded =
    rewordedPairs.size > 0 &&
    isSamePeriod(hashPairs.size + rewordedPairs.size, fileTransactions, savedTransactions);
  const pairs = isReworded ? new Map([...hashPairs, ...rewordedPairs]) : hashPairs;

  return {
    newTransactions: fileTransactions.filter((transaction) => !pairs.has(transaction)),
    matchedRows: [...pairs].map(([transaction, { id }]) => ({ ...transaction, id })),
    // Both directions are needed: a file that fills a gap lies inside the saved period too.
    isPossiblyOtherAccount:
      pairs.size === 0 &&
      spansWeeksWithin(savedTransactions, fileTransactions) &&
      spansWeeksWithin(fileTransactions, savedTransactions),
  };
}
