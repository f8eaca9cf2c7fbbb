import { getFirstItem, getLastItem, sumBy } from '../collections';
import type { Charge, DebitPattern } from '../debit';

type ChargeSummary = Pick<
  DebitPattern,
  'meanAmountCents' | 'lastAmountCents' | 'lastDate' | 'firstSeenDate'
>;

/**
 * Returns the amounts and dates of `charges`, which are oldest first and not empty. A returned
 * charge is in neither amount, unless every charge was returned.
 */
export function summarizeCharges<Item extends Pick<Charge, 'date' | 'amountCents'>>(
  charges: readonly Item[],
  isReturned: (charge: Item) => boolean,
): ChargeSummary {
  const paidCharges = charges.filter((charge) => !isReturned(charge));
  const countedCharges = paidCharges.length > 0 ? paidCharges : charges;
  const totalCents = sumBy(countedCharges, (charge) => -charge.amountCents);
  return {
    meanAmountCents: Math.round(totalCents / countedCharges.length),
    lastAmountCents: -getLastItem(countedCharges).amountCents,
    lastDate: getLastItem(charges).date,
    firstSeenDate: getFirstItem(charges).date,
  };
}
