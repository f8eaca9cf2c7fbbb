import type { Cadence } from '../debit';
import type { ClassifiedTransaction } from './classification';
import { findStableReferences, isCollection } from './references';
import { findCadence, isFortnightly } from './rhythm';
import { excludeSeries, splitCharges, type Charges, type Series } from './series';
import { completeSeries } from './seriesJoining';
import { searchForSeries } from './seriesSearch';

/** Without a type word, the stable number on a weekly charge can be a shop's branch number. */
function isUnderContract({ wording }: ClassifiedTransaction, cadence: Cadence): boolean {
  if (wording.kind !== 'unstated') return wording.kind === 'debitOrder';
  return cadence !== 'weekly' && !wording.hasShoppingWord;
}

/** Finds the series among `charges` that share one stable reference. */
function findReferencedSeries(charges: Charges, ledgerEndDayNumber: number): Series[] {
  const cadence = findCadence(charges, true);
  if (cadence && charges.some((charge) => isUnderContract(charge, cadence))) {
    return [{ cadence, charges }];
  }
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
