import { getFirstItem } from '../collections';
import { findDominantChains, findIsolatedChains } from './chainedSeries';
import { splitByAmount, splitIntoPriceBands } from './priceGroups';
import {
  MAX_PRICE_CHANGE,
  MAX_UNNAMED_PRICE_CHANGE,
  NEAR_AMOUNT_TOLERANCE,
  excludeSeries,
  splitCharges,
  type Charges,
  type Series,
} from './series';
import { createEvidenceContext, hasEnoughEvidence } from './seriesEvidence';
import { fitWholeGroup } from './wholeGroupFit';
import { isReadableName } from './wording';

const ANY_AMOUNT_TOLERANCE = 1;
/** Fewer charges under different names can come from two merchants that share a name stem. */
const MIN_MIXED_NAME_COUNT = 3;

function hasName(charges: Charges): boolean {
  return isReadableName(getFirstItem(charges).normalizedKey);
}

function splitByName(charges: Charges): Charges[] {
  return splitCharges(charges, (charge) => charge.normalizedKey).filter(hasName);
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
    propose: fitWholeGroup,
  },
  { split: splitByName, propose: fitWholeGroup },
  {
    split: (charges) =>
      splitIntoPriceBands(charges, hasName(charges) ? MAX_PRICE_CHANGE : MAX_UNNAMED_PRICE_CHANGE),
    propose: fitWholeGroup,
  },
  {
    split: splitByAmount,
    propose: (group) => {
      const wholeSeries = fitWholeGroup(group);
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
