import { findStableReferences, isCollection } from './references';
import { findCadence, isFortnightly } from './rhythm';
import { excludeSeries, splitCharges, type Charges, type Series } from './series';
import { completeSeries } from './seriesJoining';
import { searchForSeries } from './seriesSearch';

/** Finds the series among `charges` that share one stable reference. */
function findReferencedSeries(charges: Charges, ledgerEndDayNumber: number): Series[] {
  const isContract = charges.some(
    ({ wording }) =>
      wording.kind === 'debitOrder' || (wording.kind === 'unstated' && !wording.hasShoppingWord),
  );
  const cadence = isContract ? findCadence(charges, true) : null;
  if (cadence) return [{ cadence, charges }];
  return isFortnightly(charges) ? [] : searchForSeries(charges, ledgerEndDayNumber);
}

/** Finds the series among `charges`, which share a name stem: by reference first. */
export function findMerchantSeries(
  charges: Charges,
  ledgerEndDayNumber: number,
): readonly Series[] {
  if (charges.length < 2) return [];
  const references = findStableReferences(charges);
  const referencedSeries = splitCharges([...references.keys()], (charge) =>
    references.get(charge),
  ).flatMap((group) => findReferencedSeries(group, ledgerEndDayNumber));

  // A store's card purchases say nothing about the debit order for its store account.
  const unreferencedSeries = splitCharges(
    charges.filter((charge) => !references.has(charge)),
    isCollection,
  ).flatMap((group) => searchForSeries(group, ledgerEndDayNumber));

  const seriesList = [...referencedSeries, ...unreferencedSeries];
  return completeSeries(seriesList, excludeSeries(charges, seriesList), references);
}
