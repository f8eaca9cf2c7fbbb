import { sumBy } from '../collections';
import type { Cadence } from '../debit';
import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import { countPeriods } from './rhythm';
import {
  MAX_PRICE_CHANGE,
  NEAR_AMOUNT_TOLERANCE,
  getAmountDifference,
  getLastItem,
  mapAdjacentPairs,
  type Charges,
  type Series,
} from './series';

/** How the amounts of two consecutive charges compare. */
type AmountRelation = 'samePrice' | 'sameRoundAmount' | 'near' | 'changed' | 'unrelated';

/**
 * Points for two charges one period apart: the rarer by chance, the more. Varying amounts are
 * normal for a bill, but on a card or by the week they read as shopping.
 */
const LINK_POINTS: Record<'bill' | 'card' | 'weekly', Record<AmountRelation, number>> = {
  bill: { samePrice: 3, sameRoundAmount: 1, near: 1, changed: 0.5, unrelated: 0.5 },
  card: { samePrice: 3, sameRoundAmount: 1, near: 1, changed: 0.25, unrelated: -1 },
  weekly: { samePrice: 1, sameRoundAmount: 0.5, near: 0.25, changed: -1, unrelated: -1 },
};
const MIN_POINTS = 1;
/** Each point above the minimum outweighs this many times more one-off purchases. */
const PURCHASES_PER_POINT = 4;
/** A purchase at less than half or more than double the chain's amount weighs less. */
const DISTANT_PURCHASE = { minDifference: 0.5, weight: 0.25 };
/** At a kind of shop, only a long run at one price is a subscription. */
const MIN_SHOP_CHARGE_COUNT = 4;
/** People choose multiples of R50 for fuel and payments, so these repeat by chance. */
const ROUND_AMOUNT_CENTS = 5000;
/** Three weekdays in seven continue a weekly rhythm by chance, so it must have few gaps. */
const MIN_CONSECUTIVE_SHARE: Record<Cadence, number> = { weekly: 0.8, monthly: 0.5, annual: 0.5 };

function relateAmounts(
  earlier: ClassifiedTransaction,
  later: ClassifiedTransaction,
): AmountRelation {
  const difference = getAmountDifference(earlier.amountCents, later.amountCents);
  if (difference === 0) {
    return later.amountCents % ROUND_AMOUNT_CENTS === 0 ? 'sameRoundAmount' : 'samePrice';
  }
  if (difference <= NEAR_AMOUNT_TOLERANCE) return 'near';
  return difference <= MAX_PRICE_CHANGE ? 'changed' : 'unrelated';
}

/** Lists the relation of each two consecutive charges that are exactly one period apart. */
function listLinks({ charges, cadence }: Series): AmountRelation[] {
  return mapAdjacentPairs(charges, (earlier, later) =>
    countPeriods(later.dayNumber - earlier.dayNumber, cadence) === 1
      ? [relateAmounts(earlier, later)]
      : [],
  ).flat();
}

export function isMostlyConsecutive(chain: Series): boolean {
  const minLinkCount = (chain.charges.length - 1) * MIN_CONSECUTIVE_SHARE[chain.cadence];
  return listLinks(chain).length >= minLinkCount;
}

function scoreChain(chain: Series): number {
  const { kind, hasShoppingWord } = getLastItem(chain.charges).wording;
  const links = listLinks(chain);
  if (hasShoppingWord) {
    const isLongRun = chain.cadence !== 'weekly' && chain.charges.length >= MIN_SHOP_CHARGE_COUNT;
    if (!isLongRun || links.some((relation) => relation !== 'samePrice')) return 0;
  }
  const monthlyPoints = kind === 'card' ? LINK_POINTS.card : LINK_POINTS.bill;
  const points = chain.cadence === 'weekly' ? LINK_POINTS.weekly : monthlyPoints;
  return sumBy(links, (relation) => points[relation]);
}

/**
 * Returns whether `chain` is unlikely to be a coincidence, given the same merchant's `purchases`
 * outside every chain and the last day of the ledger.
 */
export function hasEnoughEvidence(
  chain: Series,
  purchases: Charges,
  ledgerEndDayNumber: number,
): boolean {
  const { charges, cadence } = chain;
  const { wording, dayNumber, amountCents } = getLastItem(charges);
  if (wording.kind === 'debitOrder') return true;

  // A long ledger holds many chance pairs, but few of them are still running at its end.
  const isRunning = ledgerEndDayNumber - dayNumber <= PERIOD_DAYS[cadence].max;
  const isDoubtfulPair = charges.length === 2 && (purchases.length > 0 || cadence === 'weekly');
  if (isDoubtfulPair && (!isRunning || cadence === 'annual')) return false;

  const surplusPoints = scoreChain(chain) - MIN_POINTS;
  const weightLimit = PURCHASES_PER_POINT ** surplusPoints;
  if (surplusPoints < 0 || purchases.length * DISTANT_PURCHASE.weight >= weightLimit) return false;
  const purchaseWeight = sumBy(purchases, (purchase) =>
    getAmountDifference(purchase.amountCents, amountCents) > DISTANT_PURCHASE.minDifference
      ? DISTANT_PURCHASE.weight
      : 1,
  );
  return purchaseWeight < weightLimit;
}
