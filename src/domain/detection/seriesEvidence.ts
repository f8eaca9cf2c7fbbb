import { sumBy } from '../collections';
import { PERIOD_DAYS } from '../schedule/periods';
import { splitByAmount } from './priceGroups';
import { isCollection } from './references';
import { getAmountDifference, getLastItem, type Charges, type Series } from './series';
import { listLinks, type AmountRelation, type Link, type LinkTiming } from './seriesLinks';

type AmountPoints = Record<AmountRelation, number>;

/**
 * Points for two charges one period apart: the rarer by chance, the more. Varying amounts are
 * normal for a bill, but on a card or by the week they read as shopping. Where prices come from a
 * menu, the same price twice is common.
 */
const AMOUNT_POINTS = {
  bill: { samePrice: 3, sameRoundAmount: 1, near: 1, changed: 0.5, unrelated: 0.5 },
  card: { samePrice: 3, sameRoundAmount: 1, near: 1, changed: 0.25, unrelated: -1 },
  cardAmongPurchases: { samePrice: 3, sameRoundAmount: 1, near: 1, changed: -0.25, unrelated: -1 },
  menu: { samePrice: 1, sameRoundAmount: 0.5, near: 0.5, changed: -1, unrelated: -1 },
  weekly: { samePrice: 1, sameRoundAmount: 0.5, near: 0.25, changed: -1, unrelated: -1 },
} satisfies Record<string, AmountPoints>;

/** The most points for a link of each timing, at a merchant without and with other purchases. */
const MAX_POINTS: Record<'alone' | 'amongPurchases', Record<LinkTiming, number>> = {
  alone: { steady: Infinity, loose: 1.5, missed: 0, odd: -0.5, gap: -2 },
  amongPurchases: { steady: Infinity, loose: 0.25, missed: -0.5, odd: -1, gap: -3 },
};

const MIN_POINTS = 1;
/** Each point above the minimum outweighs this many times more one-off purchases. */
const PURCHASES_PER_POINT = 4;
/** The weight of a purchase at a very different amount, or under another name. */
const UNLIKE_PURCHASE_WEIGHT = 0.25;
const UNLIKE_AMOUNT_DIFFERENCE = 0.5;
/** At a kind of shop, only a long run at one price is a subscription. */
const MIN_SHOP_LINK_COUNT = 3;
const MENU = { minRepeatCount: 3, minRepeatShare: 0.2 };

/** What is known about a merchant besides its proposed series. */
export interface EvidenceContext {
  /** The merchant's charges outside every proposed series. */
  purchases: Charges;
  /** Many of `purchases` repeat an amount. */
  hasMenuPrices: boolean;
  ledgerEndDayNumber: number;
}

export function createEvidenceContext(
  purchases: Charges,
  ledgerEndDayNumber: number,
): EvidenceContext {
  const repeatCount = purchases.length - splitByAmount(purchases).length;
  const minRepeatCount = Math.max(MENU.minRepeatCount, purchases.length * MENU.minRepeatShare);
  return { purchases, hasMenuPrices: repeatCount >= minRepeatCount, ledgerEndDayNumber };
}

function selectAmountPoints({ charges, cadence }: Series, context: EvidenceContext): AmountPoints {
  if (cadence === 'weekly') return AMOUNT_POINTS.weekly;
  if (context.hasMenuPrices) return AMOUNT_POINTS.menu;
  if (getLastItem(charges).wording.kind !== 'card') return AMOUNT_POINTS.bill;
  return context.purchases.length > 0 ? AMOUNT_POINTS.cardAmongPurchases : AMOUNT_POINTS.card;
}

function scoreLinks(links: readonly Link[], series: Series, context: EvidenceContext): number {
  const amountPoints = selectAmountPoints(series, context);
  const maxPoints = context.purchases.length > 0 ? MAX_POINTS.amongPurchases : MAX_POINTS.alone;
  return sumBy(links, (link) => Math.min(amountPoints[link.amounts], maxPoints[link.timing]));
}

function isShopSubscription(links: readonly Link[], { cadence }: Series): boolean {
  return (
    cadence !== 'weekly' &&
    links.length >= MIN_SHOP_LINK_COUNT &&
    links.every(({ amounts, timing }) => amounts === 'samePrice' && timing === 'steady')
  );
}

function weighPurchases(purchases: Charges, { charges }: Series, links: readonly Link[]): number {
  const { amountCents, normalizedKey } = getLastItem(charges);
  // Two charges, or varying ones, under a name of their own can be visits to one branch.
  const hasOwnName =
    links.length > 1 &&
    links.every(({ amounts }) => amounts !== 'changed' && amounts !== 'unrelated') &&
    charges.every((charge) => charge.normalizedKey === normalizedKey) &&
    purchases.every((purchase) => purchase.normalizedKey !== normalizedKey);
  return sumBy(purchases, (purchase) => {
    const difference = getAmountDifference(purchase.amountCents, amountCents);
    return hasOwnName || difference > UNLIKE_AMOUNT_DIFFERENCE ? UNLIKE_PURCHASE_WEIGHT : 1;
  });
}

/** Returns whether `series` is unlikely to be a coincidence among its merchant's purchases. */
export function hasEnoughEvidence(series: Series, context: EvidenceContext): boolean {
  const { charges, cadence } = series;
  const { purchases, ledgerEndDayNumber } = context;
  const lastCharge = getLastItem(charges);
  // Without a type word, frequent or many other charges show that the number is a till slip's.
  const isUntypedContract =
    isCollection(lastCharge) && cadence !== 'weekly' && purchases.length <= charges.length;
  if (lastCharge.wording.kind === 'debitOrder' || isUntypedContract) return true;

  const links = listLinks(series);
  if (lastCharge.wording.hasShoppingWord && !isShopSubscription(links, series)) return false;

  // A long ledger holds many chance pairs, but few of them are still running at its end.
  const isRunning = ledgerEndDayNumber - lastCharge.dayNumber <= PERIOD_DAYS[cadence].max;
  const isDoubtfulPair = links.length === 1 && (purchases.length > 0 || cadence === 'weekly');
  if (isDoubtfulPair && (!isRunning || cadence === 'annual')) return false;

  const surplusPoints = scoreLinks(links, series, context) - MIN_POINTS;
  const weightLimit = PURCHASES_PER_POINT ** surplusPoints;
  if (surplusPoints < 0 || purchases.length * UNLIKE_PURCHASE_WEIGHT >= weightLimit) return false;
  return weighPurchases(purchases, series, links) < weightLimit;
}
