import { sumBy } from '../collections';
import type { Cadence } from '../debit';
import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import { countPeriods } from './rhythm';
import {
  NEAR_AMOUNT_TOLERANCE,
  getAmountDifference,
  getLastItem,
  mapAdjacentPairs,
  type LedgerContext,
  type Series,
} from './series';

/** Points for two charges one period apart. The rarer by chance, the more points. */
const LINK_POINTS = {
  samePrice: 3,
  sameRoundAmount: 1,
  nearAmount: 1,
  differentAmount: 0.5,
  differentCardAmount: 0.25,
};
const MIN_POINTS = 1;
const SHOPPING_PENALTY_POINTS = 6;
/** Each point above the minimum outweighs this many times more unrelated purchases. */
const PURCHASES_PER_POINT = 4;
/** People choose multiples of R50 for fuel and payments, so these repeat by chance. */
const ROUND_AMOUNT_CENTS = 5000;

function scoreLink(
  earlier: ClassifiedTransaction,
  later: ClassifiedTransaction,
  cadence: Cadence,
): number {
  if (countPeriods(later.dayNumber - earlier.dayNumber, cadence) !== 1) return 0;
  const difference = getAmountDifference(earlier.amountCents, later.amountCents);
  if (difference === 0) {
    const isRound = later.amountCents % ROUND_AMOUNT_CENTS === 0;
    return isRound ? LINK_POINTS.sameRoundAmount : LINK_POINTS.samePrice;
  }
  // People shop by the week, so weekly rhythm counts for little without a fixed price.
  if (difference <= NEAR_AMOUNT_TOLERANCE) {
    return cadence === 'weekly' ? LINK_POINTS.differentCardAmount : LINK_POINTS.nearAmount;
  }
  if (cadence === 'weekly' || later.wording.hasShoppingWord) return 0;
  const isCard = later.wording.kind === 'card';
  return isCard ? LINK_POINTS.differentCardAmount : LINK_POINTS.differentAmount;
}

/** Returns whether at least half of the links of `chain` span exactly one period. */
export function isMostlyConsecutive({ charges, cadence }: Series): boolean {
  const periodCounts = mapAdjacentPairs(charges, (earlier, later) =>
    countPeriods(later.dayNumber - earlier.dayNumber, cadence),
  );
  return periodCounts.filter((count) => count === 1).length * 2 >= periodCounts.length;
}

/**
 * Returns whether `chain` is unlikely to be a coincidence at a merchant that has `purchaseCount`
 * charges outside every chain.
 */
export function hasEnoughEvidence(
  { charges, cadence }: Series,
  purchaseCount: number,
  ledger: LedgerContext,
): boolean {
  const { wording, dayNumber } = getLastItem(charges);
  if (wording.kind === 'debitOrder') return true;

  // A long ledger holds many chance pairs, but few of them are still running at its end.
  const isRunning = ledger.lastDayNumber - dayNumber <= PERIOD_DAYS[cadence].max;
  const isDoubtfulPair = charges.length === 2 && (purchaseCount > 0 || cadence === 'weekly');
  if (isDoubtfulPair && (!isRunning || cadence === 'annual')) return false;

  const linkPoints = mapAdjacentPairs(charges, (earlier, later) =>
    scoreLink(earlier, later, cadence),
  );
  const penalty = wording.hasShoppingWord ? SHOPPING_PENALTY_POINTS : 0;
  const surplusPoints = sumBy(linkPoints, (points) => points) - penalty - MIN_POINTS;
  return surplusPoints >= 0 && purchaseCount <= PURCHASES_PER_POINT ** surplusPoints;
}
