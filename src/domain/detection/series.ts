import { compareStrings, groupBy } from '../collections';
import type { Cadence } from '../debit';
import type { ClassifiedTransaction } from './classification';

/** A list of transactions in the order of `compareTransactions`. */
export type Charges = readonly ClassifiedTransaction[];

export interface Series {
  cadence: Cadence;
  charges: Charges;
}

/** The relative difference that an exchange rate causes between two charges. */
export const NEAR_AMOUNT_TOLERANCE = 0.06;
/** The largest relative difference that counts as a new price of the same debit. */
export const MAX_PRICE_CHANGE = 0.35;
/** The same without a merchant name, where the amount is most of what tells debits apart. */
export const MAX_UNNAMED_PRICE_CHANGE = 0.2;

/** Orders by date, outflows first. `id` separates only rows that are interchangeable. */
export function compareTransactions(
  left: ClassifiedTransaction,
  right: ClassifiedTransaction,
): number {
  return (
    left.dayNumber - right.dayNumber ||
    left.amountCents - right.amountCents ||
    compareStrings(left.description, right.description) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the difference of two amounts of one sign, as a fraction of the larger magnitude. */
export function getAmountDifference(leftCents: number, rightCents: number): number {
  if (leftCents === rightCents) return 0;
  return Math.abs(leftCents - rightCents) / Math.max(Math.abs(leftCents), Math.abs(rightCents));
}

/** Maps each item and its successor to a result. */
export function mapAdjacentPairs<Item, Result>(
  items: readonly Item[],
  mapPair: (earlier: Item, later: Item, earlierIndex: number) => Result,
): Result[] {
  return items.slice(1).map((later, index) => mapPair(items[index] as Item, later, index));
}

export function splitCharges<Key>(
  charges: Charges,
  getKey: (charge: ClassifiedTransaction) => Key,
): Charges[] {
  return [...groupBy(charges, getKey).values()];
}

/** Returns the `charges` that are in none of `seriesList`. */
export function excludeSeries(charges: Charges, seriesList: readonly Series[]): Charges {
  if (seriesList.length === 0) return charges;
  const claimedCharges = new Set(seriesList.flatMap((series) => series.charges));
  return charges.filter((charge) => !claimedCharges.has(charge));
}

/** Returns the index of the charge nearest to `dayNumber`, by binary search. */
export function findNearestIndex(charges: Charges, dayNumber: number): number {
  const getDayNumber = (index: number): number => charges[index]?.dayNumber ?? dayNumber;
  let lowIndex = 0;
  let highIndex = charges.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const isNearerToLater =
      dayNumber - getDayNumber(middleIndex) >= getDayNumber(middleIndex + 1) - dayNumber;
    if (isNearerToLater) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
