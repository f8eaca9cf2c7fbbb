import type { Timestamp } from './calendarDate';
import type { RecurringDebit } from './debit';
import type { Dispute } from './dispute/types';
import { isFlagHandled, isRiskFlag } from './flags/flagStatus';
import type { Flag } from './flags/types';

export const SEAL_IDS = [
  'firstLock',
  'watchdog',
  'auditor',
  'disputer',
  'vigilant',
  'steelResolve',
  'treasury',
  'vaultKeeper',
] as const;
export type SealId = (typeof SEAL_IDS)[number];

export interface Seal {
  id: SealId;
  earnedAt: Timestamp | null;
}

export interface SealProgress {
  count: number;
  target: number;
}

export interface SealFacts {
  debits: readonly RecurringDebit[];
  flags: readonly Flag[];
  disputes: readonly Dispute[];
  importCount: number;
  /** Distinct calendar months that hold a transaction. */
  monthCount: number;
}

const VIGILANT_MIN_FLAG_COUNT = 5;

export function measureSealProgress(facts: SealFacts): Record<SealId, SealProgress> {
  const { debits, disputes, importCount, monthCount } = facts;
  const lockedCount = debits.filter(({ state }) => state === 'locked').length;
  const cancelledCount = debits.filter(({ state }) => state === 'cancelled').length;
  const riskFlags = facts.flags.filter(isRiskFlag);
  const debitsById = new Map(debits.map((debit) => [debit.id, debit]));
  const handledFlags = riskFlags.filter((flag) => {
    const debit = debitsById.get(flag.debitId);
    return debit !== undefined && isFlagHandled(flag, debit);
  });
  return {
    firstLock: { count: lockedCount, target: 1 },
    watchdog: { count: riskFlags.length, target: 1 },
    auditor: { count: importCount, target: 3 },
    disputer: { count: disputes.filter(({ sent }) => sent).length, target: 1 },
    vigilant: {
      count: handledFlags.length,
      target: Math.max(VIGILANT_MIN_FLAG_COUNT, riskFlags.length),
    },
    steelResolve: { count: cancelledCount, target: 5 },
    treasury: { count: monthCount, target: 12 },
    vaultKeeper: { count: lockedCount, target: 10 },
  };
}

export function listAchievedSealIds(facts: SealFacts): SealId[] {
  const progress = measureSealProgress(facts);
  return SEAL_IDS.filter((id) => progress[id].count >= progress[id].target);
}
