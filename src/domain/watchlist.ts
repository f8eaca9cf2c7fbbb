import { compareStrings, groupBy } from './collections';
import type { RecurringDebit } from './debit';
import { compareUrgency, isFlagOpen, isRiskFlag, isStopped } from './flags/flagStatus';
import type { Flag } from './flags/types';

export interface WatchlistItem {
  debit: RecurringDebit;
  /** The flags and notices that need a look, most urgent first. */
  openFlags: Flag[];
}

export type WatchlistFilter = 'all' | 'flagged' | 'locked';

const SECTION_IDS = ['needsLook', 'comingUp', 'noSchedule', 'vault', 'disputed', 'ended'] as const;
export type WatchlistSectionId = (typeof SECTION_IDS)[number];

export interface WatchlistSection {
  id: WatchlistSectionId;
  items: WatchlistItem[];
}

export function buildWatchlistItems(
  debits: readonly RecurringDebit[],
  flags: readonly Flag[],
): WatchlistItem[] {
  const flagsByDebitId = groupBy(flags, (flag) => flag.debitId);
  return debits.map((debit) => ({
    debit,
    openFlags: (flagsByDebitId.get(debit.id) ?? [])
      .filter((flag) => isFlagOpen(flag, debit))
      .sort((left, right) => compareUrgency({ flag: left, debit }, { flag: right, debit })),
  }));
}

export function hasOpenRiskFlag({ openFlags }: WatchlistItem): boolean {
  return openFlags.some(isRiskFlag);
}

export function filterWatchlist(
  items: readonly WatchlistItem[],
  filter: WatchlistFilter,
): readonly WatchlistItem[] {
  if (filter === 'flagged') return items.filter(hasOpenRiskFlag);
  if (filter === 'locked') return items.filter(({ debit }) => debit.state === 'locked');
  return items;
}

/** Returns the locked debits: those that changed first, then the largest. */
export function listVaultItems(items: readonly WatchlistItem[]): WatchlistItem[] {
  return [...filterWatchlist(items, 'locked')].sort(
    (left, right) =>
      right.openFlags.length - left.openFlags.length ||
      right.debit.lastAmountCents - left.debit.lastAmountCents,
  );
}

/** Returns the non-empty sections in display order. */
export function groupIntoSections(items: readonly WatchlistItem[]): WatchlistSection[] {
  const itemsBySectionId = groupBy([...items].sort(compareItems), getSectionId);
  return SECTION_IDS.map((id) => ({ id, items: itemsBySectionId.get(id) ?? [] })).filter(
    (section) => section.items.length > 0,
  );
}

function getSectionId({ debit, openFlags }: WatchlistItem): WatchlistSectionId {
  if (openFlags.length > 0) return 'needsLook';
  if (debit.state === 'disputed') return 'disputed';
  if (debit.state === 'cancelled' || isStopped(debit)) return 'ended';
  if (debit.state === 'locked') return 'vault';
  return debit.cadence === null ? 'noSchedule' : 'comingUp';
}

/** Orders by the most urgent flag, then the next date, then the most recent charge. */
function compareItems(left: WatchlistItem, right: WatchlistItem): number {
  const [leftFlag] = left.openFlags;
  const [rightFlag] = right.openFlags;
  return (
    Number(rightFlag !== undefined) - Number(leftFlag !== undefined) ||
    (leftFlag && rightFlag
      ? compareUrgency({ ...left, flag: leftFlag }, { ...right, flag: rightFlag })
      : 0) ||
    compareStrings(left.debit.nextDate ?? '', right.debit.nextDate ?? '') ||
    compareStrings(right.debit.lastDate, left.debit.lastDate) ||
    compareStrings(left.debit.merchantName, right.debit.merchantName)
  );
}
