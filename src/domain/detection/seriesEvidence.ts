import { getLastItem, sumBy } from '../collections';
import { PERIOD_DAYS } from '../schedule/periods';
import { splitByAmount } from './priceGroups';
import { isCollection } from './references';
import { getAmountDifference, type Charges, type Series } from './series';
import {
  countLongestRun,
  listLinks,
  type AmountRelation,
  type Link,
  type LinkTiming,
} from './seriesLinks';

type AmountPoints = Record<AmountRelation, number>;

/**
 * Points for two charges one period apart: the rarer by chance, the more. Varying amounts are
 * normal for a bill, but on a card or by the week they read as shopping. Where prices come from a
 * menu, the same price twice is common.
 */
const AMOUNT_POINTS = {
  bill: { samePrice: 3, sameRoundAmount: 1, near: 1, similar: 0.5, changed: 0.5, unrelated: 0.5 },
  card: { samePrice: 3, sameRoundAmount: 1, near: 1, similar: 0.25, changed: 0.25, unrelated: -1 },
  cardAmongPurchases: {
    samePrice: 3,
    sameRoundAmount: 1,
    near: 1,
    similar: -0.25,
    changed: -0.25,
    unrelated: -1,
  },
  menu: { samePrice: 1, sameRoundAmount: 0.5, near: 0.5, similar: -1, changed: -1, unrelated: -1 },
  weeklyBill: {
    samePrice: 1,
    sameRoundAmount: 0.5,
    near: 0.25,
    similar: 0.25,
    changed: -1,
    unrelated: -1,
  },
  weeklyCard: {
    samePrice: 1,
    sameRoundAmount: 0.5,
    near: 0.25,
    similar: -1,
    changed: -1,
    unrelated: -1,
  },
} satisfies Record<string, AmountPoints>;

/** The most points for a link of each timing, at a merchant without and with other purchases. */
const MAX_POINTS: Record<'alone' | 'amongPurchases', Record<LinkTiming, number>> = {
  alone: { steady: Infinity, loose: 1.5, missed: 0, odd: -0.5, gap: -2 },
  amongPurchases: { steady: Infinity, loose: 0.25, missed: -0.5, odd: -1, gap: -3 },
};

const MIN_POINTS = 1;
/** Each point above the minimum outweighs this many times more one-off purchases. */
const PURCHASES_PER_POINT = 4;
/** The weight of a purchase at a very different amount. */
const UNLIKE_PURCHASE_WEIGHT = 0.25;
const UNLIKE_AMOUNT_DIFFERENCE = 0.5;
/** At a kind of shop, only a long run at one price is a subscription. */
const MIN_SHOP_LINK_COUNT = 3;
const MIN_PAYMENT_RUN_LINK_COUNT = 4;
const STEADY_AMOUNTS: readonly AmountRelation[] = ['samePrice', 'sameRoundAmount', 'near'];
const MENU = { minRepeatCount: 3, minRepeatShare: 0.2 };

/** What is known about a merchant besides its proposed series. */
export interface EvidenceContext {
  /** The merchant's charges outside every proposed series. */
  purchases: Charges;
  /** The `normalizedKey` of each of `purchases`. */
  purchaseKeys: ReadonlySet<string>;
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
  return {
    purchases,
    purchaseKeys: new Set(purchases.map((purchase) => purchase.normalizedKey)),
    hasMenuPrices: repeatCount >= minRepeatCount,
    ledgerEndDayNumber,
  };
}

function selectAmountPoints({ charges, cadence }: Series, context: EvidenceContext): AmountPoints {
  const { kind } = getLastItem(charges).wording;
  if (cadence === 'weekly') {
    return kind === 'card' ? AMOUNT_POINTS.weeklyCard : AMOUNT_POINTS.weeklyBill;
  }
  if (context.hasMenuPrices) return AMOUNT_POINTS.menu;
  if (kind !== 'card') return AMOUNT_POINTS.bill;
  return context.purchases.length > 0 ? AMOUNT_POINTS.cardAmongPurchases : AMOUNT_POINTS.card;
}

function scoreLinks(links: readonly Link[], series: Series, context: EvidenceContext): number {
  const amountPoints = selectAmountPoints(series, context);
  const maxPoints = context.purchases.length > 0 ? MAX_POINTS.amongPurchases : MAX_POINTS.alone;
  return sumBy(links, (link) => Math.min(amountPoints[link.amounts], maxPoints[link.timing]));
}

/** A person pays early or late now and then, so one long run of months is enough. */
function isMonthlyPayment(links: readonly Link[], { charges, cadence }: Series): boolean {
  return (
    cadence === 'monthly' &&
    getLastItem(charges).wording.kind === 'ownPayment' &&
    countLongestRun(links) >= MIN_PAYMENT_RUN_LINK_COUNT
  );
}

function isShopSubscription(links: readonly Link[], { cadence }: Series): boolean {
  return (
    cadence !== 'weekly' &&
    links.length >= MIN_SHOP_LINK_COUNT &&
    links.every(({ amounts, timing }) => amounts === 'samePrice' && timing === 'steady')
  );
}

/**
 * Returns whether `series` is a merchant of its own that only shares a name stem with the
 * purchases, as City Water does with City Power. Visits to one branch of a shop also have a name of
 * their own, but rarely keep to one price, or to a rhythm at about one amount.
 */
function isSeparateMerchant(
  { charges }: Series,
  links: readonly Link[],
  context: EvidenceContext,
): boolean {
  const { normalizedKey, wording } = getLastItem(charges);
  const hasOwnName =
    !context.purchaseKeys.has(normalizedKey) &&
    charges.every((charge) => charge.normalizedKey === normalizedKey);
  if (!hasOwnName) return false;
  const amountRelations = links.map((link) => link.amounts);
  if (links.length === 1) return amountRelations.includes('samePrice') && !context.hasMenuPrices;
  // Several other names are the branches of a chain, where a varying amount is shopping.
  const canBeBill = wording.kind !== 'card' && context.purchaseKeys.size === 1;
  return canBeBill
    ? !amountRelations.includes('unrelated')
    : amountRelations.every((relation) => STEADY_AMOUNTS.includes(relation));
}

function weighPurchases(purchases: Charges, { charges }: Series): number {
  const { amountCents } = getLastItem(charges);
  return sumBy(purchases, (purchase) => {
    const difference = getAmountDifference(purchase.amountCents, amountCents);
    return difference > UNLIKE_AMOUNT_DIFFERENCE ? UNLIKE_PURCHASE_WEIGHT : 1;
  });
}

/** Returns whether `series` is unlikely to be a coincidence among its merchant's purchases. */
export function hasEnoughEvidence(series: Series, stemContext: EvidenceContext): boolean {
  const { charges, cadence } = series;
  const { ledgerEndDayNumber } = stemContext;
  const links = listLinks(series);
  const context = isSeparateMerchant(series, links, stemContext)
    ? createEvidenceContext([], ledgerEndDayNumber)
    : stemContext;
  const { purchases } = context;
  const lastCharge = getLastItem(charges);
  // Without a type word, frequent or many other charges show that the number is a till slip's.
  const isUntypedContract =
    isCollection(lastCharge) && cadence !== 'weekly' && purchases.length <= charges.length;
  if (lastCharge.wording.kind === 'debitOrder' || isUntypedContract) return true;

  if (lastCharge.wording.hasShoppingWord && !isShopSubscription(links, series)) return false;
  if (isMonthlyPayment(links, series)) return true;

  // A long ledger holds many chance pairs, but few of them are still running at its end.
  const isRunning = ledgerEndDayNumber - lastCharge.dayNumber <= PERIOD_DAYS[cadence].max;
  const isDoubtfulPair = links.length === 1 && (purchases.length > 0 || cadence === 'weekly');
  if (isDoubtfulPair && (!isRunning || cadence === 'annual')) return false;

  const surplusPoints = scoreLinks(links, series, context) - MIN_POINTS;
  const weightLimit = PURCHASES_PER_POINT ** surplusPoints;
  if (surplusPoints < 0 || purchases.length * UNLIKE_PURCHASE_WEIGHT >= weightLimit) return false;
  return weighPurchases(purchases, series) < weightLimit;
}
