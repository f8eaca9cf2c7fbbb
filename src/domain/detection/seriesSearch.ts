import { PERIOD_DAYS } from '../schedule/periods';
import { findDominantChains, findIsolatedChains } from './chainedSeries';
import { splitByAmount, splitIntoPriceBands } from './priceGroups';
import { isCollection } from './references';
import { MAX_DOUBLE_CHARGE_DAYS, MAX_REPEAT_DAYS, findCadence, removeRepeats } from './rhythm';
import {
  MAX_PRICE_CHANGE,
  MAX_UNNAMED_PRICE_CHANGE,
  NEAR_AMOUNT_TOLERANCE,
  excludeSeries,
  getAmountDifference,
  getFirstItem,
  mapAdjacentPairs,
  splitCharges,
  type Charges,
  type Series,
} from './series';
import { createEvidenceContext, hasEnoughEvidence } from './seriesEvidence';
import { isMostlyConsecutive } from './seriesLinks';
import { isReadableName } from './wording';

const ANY_AMOUNT_TOLERANCE = 1;
/** Fewer charges under different names can come from two merchants that share a name stem. */
const MIN_MIXED_NAME_COUNT = 3;
/** Posting delays shorten an interval to no less than this fraction of the period. */
const MIN_PERIOD_FRACTION = 0.75;

function hasName(charges: Charges): boolean {
  return isReadableName(getFirstItem(charges).normalizedKey);
}

function splitByName(charges: Charges): Charges[] {
  return splitCharges(charges, (charge) => charge.normalizedKey).filter(hasName);
}

function getLargestAmountStep(charges: Charges): number {
  return mapAdjacentPairs(charges, (earlier, later) =>
    getAmountDifference(earlier.amountCents, later.amountCents),
  ).reduce((largest, step) => Math.max(largest, step), 0);
}

/** A charge that follows another too soon, other than a double or an early run, is a purchase. */
function isFreeOfPurchases(series: Series): boolean {
  const { charges, cadence } = series;
  const arePairsPlausible = mapAdjacentPairs(charges, (earlier, later) => {
    const intervalDays = later.dayNumber - earlier.dayNumber;
    if (intervalDays >= PERIOD_DAYS[cadence].mean * MIN_PERIOD_FRACTION) return true;
    const isDoubleOrEarly =
      intervalDays <= MAX_DOUBLE_CHARGE_DAYS || intervalDays > MAX_REPEAT_DAYS[cadence];
    return isDoubleOrEarly && earlier.amountCents === later.amountCents;
  });
  return arePairsPlausible.every(Boolean) && isMostlyConsecutive(series);
}

/** Returns all of `charges` as one series, unless their amounts point to a second debit. */
function fitOneSeries(charges: Charges): Series[] {
  const isContract = charges.every(isCollection);
  const { amountCents } = getFirstItem(charges);
  const hasOneAmount = charges.every((charge) => charge.amountCents === amountCents);
  const cadence = findCadence(charges, isContract && hasOneAmount);
  if (!cadence) return [];
  if (cadence === 'weekly' && getLargestAmountStep(charges) > MAX_PRICE_CHANGE) return [];
  if (!isContract && !isFreeOfPurchases({ cadence, charges })) return [];
  const firstCharges = removeRepeats(charges, cadence);
  const amounts = new Set(firstCharges.map((charge) => charge.amountCents));
  return charges.every((charge) => amounts.has(charge.amountCents)) ? [{ cadence, charges }] : [];
}

interface SearchPass {
  split: (charges: Charges) => Charges[];
  /** Proposes the series in one group of two or more charges. */
  propose: (group: Charges) => Series[];
}

/** Whole groups come before chains, so that a series is not found in pieces. */
const SEARCH_PASSES: readonly SearchPass[] = [
  {
    split: (charges) => (charges.length >= MIN_MIXED_NAME_COUNT ? [charges].filter(hasName) : []),
    propose: fitOneSeries,
  },
  { split: splitByName, propose: fitOneSeries },
  {
    split: (charges) =>
      splitIntoPriceBands(charges, hasName(charges) ? MAX_PRICE_CHANGE : MAX_UNNAMED_PRICE_CHANGE),
    propose: fitOneSeries,
  },
  {
    split: splitByAmount,
    propose: (group) => {
      const wholeSeries = fitOneSeries(group);
      return wholeSeries.length > 0 ? wholeSeries : findDominantChains(group, 0);
    },
  },
  {
    split: (charges) => splitIntoPriceBands(charges, NEAR_AMOUNT_TOLERANCE),
    propose: (group) => findDominantChains(group, NEAR_AMOUNT_TOLERANCE),
  },
  { split: (charges) => [charges], propose: findIsolatedChains },
  { split: splitByName, propose: (group) => findDominantChains(group, ANY_AMOUNT_TOLERANCE) },
];

/** Finds the series among one merchant's `charges` from their names, dates and amounts. */
export function searchForSeries(charges: Charges, ledgerEndDayNumber: number): Series[] {
  const seriesList: Series[] = [];
  let remainingCharges = charges;
  for (const { split, propose } of SEARCH_PASSES) {
    if (remainingCharges.length < 2) break;
    const proposals = split(remainingCharges)
      .filter((group) => group.length > 1)
      .flatMap(propose);
    if (proposals.length === 0) continue;
    const purchases = excludeSeries(remainingCharges, proposals);
    const context = createEvidenceContext(purchases, ledgerEndDayNumber);
    const accepted = proposals.filter((series) => hasEnoughEvidence(series, context));
    seriesList.push(...accepted);
    remainingCharges = excludeSeries(remainingCharges, accepted);
  }
  return seriesList;
}
