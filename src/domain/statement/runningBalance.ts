import { compareStrings } from '../collections';

import type { LedgerEntry } from './amountSigns';
import type { BalanceCheck } from './types';

/** The result of comparing each entry with the change in the running balance. */
export interface BalanceComparison {
  /** The oldest entry, whose change is unknown because no balance precedes it. */
  oldestEntry: LedgerEntry | null;
  matchCount: number;
  /** Entries of unknown direction, with the signed amount that the balance proves. */
  provenAmountsCents: Map<LedgerEntry, number>;
  /** Credits that leave the balance unchanged. */
  unpostedCredits: LedgerEntry[];
  mismatches: LedgerEntry[];
}

/** Other rows "agree with the balance" when at most this share of them differs from it. */
const MAX_MISMATCH_SHARE = 0.1;

function compareInOrder(entries: readonly LedgerEntry[]): BalanceComparison {
  const comparison: BalanceComparison = {
    oldestEntry: entries[0] ?? null,
    matchCount: 0,
    provenAmountsCents: new Map(),
    unpostedCredits: [],
    mismatches: [],
  };
  let previousBalanceCents: number | null = null;

  for (const entry of entries) {
    const { balanceCents, feeCents } = entry;
    const movementCents = entry.amountCents + entry.creditCents;
    if (balanceCents === null) {
      previousBalanceCents =
        previousBalanceCents !== null && entry.isDirectionKnown
          ? previousBalanceCents + movementCents + feeCents
          : null;
      continue;
    }
    if (previousBalanceCents !== null) {
      const changeCents = balanceCents - previousBalanceCents;
      if (!entry.isDirectionKnown && Math.abs(changeCents - feeCents) === -movementCents) {
        comparison.matchCount += 1;
        comparison.provenAmountsCents.set(entry, changeCents - feeCents);
      } else if (changeCents === movementCents + feeCents || changeCents === movementCents) {
        // Some banks list a fee on its row, but deduct it at the end of the month.
        comparison.matchCount += 1;
      } else if (changeCents === feeCents && movementCents > 0) {
        comparison.unpostedCredits.push(entry);
      } else {
        comparison.mismatches.push(entry);
      }
    }
    previousBalanceCents = balanceCents;
  }
  return comparison;
}

function sortByDate(entries: readonly LedgerEntry[]): LedgerEntry[] {
  // The index keeps the order within a day, because the sort of older Hermes is not stable.
  return entries
    .map((entry, index) => ({ entry, index }))
    .sort((a, b) => compareStrings(a.entry.date, b.entry.date) || a.index - b.index)
    .map(({ entry }) => entry);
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
    : [...comparison.mismatches, ...comparison.unpostedCredits];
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
