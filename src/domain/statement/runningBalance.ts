import { compareStrings } from '../collections';

import type { LedgerEntry } from './amountSigns';
import type { BalanceCheck } from './types';

/** The result of comparing each entry with the change in the running balance. */
export interface BalanceComparison {
  matchCount: number;
  /** Entries of unknown direction, with the signed amount that the balance proves. */
  provenAmountsCents: Map<LedgerEntry, number>;
  /** Credits, and entries of unknown direction, that leave the balance unchanged. */
  unpostedEntries: LedgerEntry[];
  mismatches: LedgerEntry[];
}

/** Other rows "agree with the balance" when at most this share of them differs from it. */
const MAX_MISMATCH_SHARE = 0.1;

function compareInOrder(entries: readonly LedgerEntry[]): BalanceComparison {
  const comparison: BalanceComparison = {
    matchCount: 0,
    provenAmountsCents: new Map(),
    unpostedEntries: [],
    mismatches: [],
  };
  let previousBalanceCents: number | null = null;

  for (const entry of entries) {
    const { amountCents, balanceCents, feeCents } = entry;
    if (balanceCents === null) {
      previousBalanceCents =
        previousBalanceCents !== null && entry.isDirectionKnown
          ? previousBalanceCents + amountCents + feeCents
          : null;
      continue;
    }
    if (previousBalanceCents !== null) {
      const changeCents = balanceCents - previousBalanceCents;
      if (!entry.isDirectionKnown && Math.abs(changeCents - feeCents) === -amountCents) {
        comparison.matchCount += 1;
        comparison.provenAmountsCents.set(entry, changeCents - feeCents);
      } else if (changeCents === amountCents + feeCents || changeCents === amountCents) {
        // Some banks list a fee on its row, but deduct it at the end of the month.
        comparison.matchCount += 1;
      } else if (changeCents === feeCents && (amountCents > 0 || !entry.isDirectionKnown)) {
        comparison.unpostedEntries.push(entry);
      } else {
        comparison.mismatches.push(entry);
      }
    }
    previousBalanceCents = balanceCents;
  }
  return comparison;
}

function sortByDate(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return [...entries].sort((left, right) => compareStrings(left.date, right.date));
}

/** Compares `entries` with the balance in the row order that fits best, oldest or newest first. */
export function compareWithBalance(entries: readonly LedgerEntry[]): BalanceComparison {
  const reversedEntries = [...entries].reverse();
  const isNewestFirst = (entries[0]?.date ?? '') > (reversedEntries[0]?.date ?? '');
  const likelyOrder = isNewestFirst ? reversedEntries : entries;
  const oppositeOrder = isNewestFirst ? entries : reversedEntries;
  // A spreadsheet's sort by date reorders the days, but not the rows within a day.
  const alternativeOrders = [
    () => oppositeOrder,
    () => sortByDate(oppositeOrder),
    () => sortByDate(likelyOrder),
  ];

  let best = compareInOrder(likelyOrder);
  for (const getOrder of alternativeOrders) {
    if (best.mismatches.length === 0) break;
    const comparison = compareInOrder(getOrder());
    if (comparison.matchCount > best.matchCount) best = comparison;
  }
  return best;
}

export function isBalanceReliable({ matchCount, mismatches }: BalanceComparison): boolean {
  return (
    matchCount > 0 && mismatches.length <= (matchCount + mismatches.length) * MAX_MISMATCH_SHARE
  );
}

export function createBalanceCheck(
  entries: readonly LedgerEntry[],
  comparison: BalanceComparison,
): BalanceCheck {
  const firstBalanceCents = entries[0]?.balanceCents;
  if (entries.every(({ balanceCents }) => balanceCents === firstBalanceCents)) {
    return { status: 'unavailable' };
  }
  const mismatches = isBalanceReliable(comparison)
    ? comparison.mismatches
    : [...comparison.mismatches, ...comparison.unpostedEntries];
  if (mismatches.length === 0) {
    return { status: comparison.matchCount > 0 ? 'agrees' : 'unavailable' };
  }
  return {
    status: 'disagrees',
    mismatchCount: mismatches.length,
    firstMismatchLineNumber: mismatches.reduce(
      (firstLineNumber, { lineNumber }) => Math.min(firstLineNumber, lineNumber),
      Infinity,
    ),
  };
}
