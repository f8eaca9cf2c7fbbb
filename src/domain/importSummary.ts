import type { RecurringDebit } from './debit';
import { compareUrgency, isRiskFlag } from './flags/flagStatus';
import type { Flag } from './flags/types';
import { buildWatchlistItems } from './watchlist';

interface WatchlistData {
  debits: readonly RecurringDebit[];
  flags: readonly Flag[];
}

export interface ImportHighlight {
  debit: RecurringDebit;
  /** Null for a first debit order that raised no flag. */
  flag: Flag | null;
}

export interface WatchlistChanges {
  /** Debits that have a cadence now and had none, or were not listed, before. */
  newDebitCount: number;
  /** Risk flags that the import raised. */
  flagCount: number;
  /** One per debit, most urgent first. */
  highlights: ImportHighlight[];
}

/** Compares the watchlist before and after an import. */
export function describeWatchlistChanges(
  before: WatchlistData,
  after: WatchlistData,
): WatchlistChanges {
  const previousDebits = new Map(before.debits.map((debit) => [debit.id, debit]));
  const previousFlagIds = new Set(before.flags.map(({ id }) => id));
  const newFlags = after.flags.filter(({ id }) => !previousFlagIds.has(id));
  const items = buildWatchlistItems(after.debits, newFlags);

  const highlights = items.flatMap(({ debit, openFlags }): ImportHighlight[] => {
    const isNew = !previousDebits.has(debit.id);
    if (openFlags[0]) return [{ debit, flag: openFlags[0] }];
    if (isNew) return debit.cadence === null ? [{ debit, flag: null }] : [];
    const stoppedNotice = newFlags.find(
      ({ debitId, type }) => debitId === debit.id && type === 'inactiveSeries',
    );
    return stoppedNotice ? [{ debit, flag: stoppedNotice }] : [];
  });

  return {
    newDebitCount: after.debits.filter(
      ({ id, cadence }) => cadence !== null && !previousDebits.get(id)?.cadence,
    ).length,
    flagCount: items.flatMap(({ openFlags }) => openFlags).filter(isRiskFlag).length,
    highlights: highlights.sort(compareHighlights),
  };
}

function compareHighlights(left: ImportHighlight, right: ImportHighlight): number {
  if (left.flag && right.flag)
    return compareUrgency({ ...left, flag: left.flag }, { ...right, flag: right.flag });
  return Number(left.flag === null) - Number(right.flag === null);
}
