import { isStopped } from './flags/flagStatus';
import { hasOpenRiskFlag, type WatchlistItem } from './watchlist';

export const MAX_SCORE = 100;
export const FLAGGED_DEBIT_PENALTY = 15;
export const UNLOCKED_DEBIT_PENALTY = 5;

export interface ProtectionScore {
  /** Null when there is no debit in any state. */
  value: number | null;
  flaggedCount: number;
  /** Active recurring debits without an open risk flag. */
  unlockedCount: number;
}

export function calculateProtectionScore(items: readonly WatchlistItem[]): ProtectionScore {
  const activeItems = items.filter(({ debit }) => debit.state === 'active' && !isStopped(debit));
  const flaggedCount = activeItems.filter(hasOpenRiskFlag).length;
  const unlockedCount = activeItems.filter(
    (item) => item.debit.cadence !== null && !hasOpenRiskFlag(item),
  ).length;
  const penalty = FLAGGED_DEBIT_PENALTY * flaggedCount + UNLOCKED_DEBIT_PENALTY * unlockedCount;
  const value = items.length === 0 ? null : Math.max(0, MAX_SCORE - penalty);
  return { value, flaggedCount, unlockedCount };
}
