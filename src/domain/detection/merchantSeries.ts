import { findChainedSeries } from './chainedSeries';
import type { ClassifiedTransaction } from './classification';
import { findStableReferences, readsAsDebitOrder } from './references';
import { findContractCadence, removeRepeats } from './rhythm';
import { excludeSeries, getFirstItem, splitCharges, type Charges, type Series } from './series';
import { completeSeries } from './seriesJoining';
import { isReadableName } from './wording';

function hasContractType({ wording }: ClassifiedTransaction): boolean {
  return wording.kind === 'debitOrder' || wording.kind === 'accountFee';
}

/** Finds the series among `charges` that share one stable reference. */
function findReferencedSeries(charges: Charges, ledgerEndDayNumber: number): Series[] {
  const isContract = charges.some(
    (charge) =>
      hasContractType(charge) ||
      (charge.wording.kind === 'unstated' && !charge.wording.hasShoppingWord),
  );
  const cadence = isContract ? findContractCadence(charges, true) : null;
  return cadence ? [{ cadence, charges }] : findChainedSeries(charges, ledgerEndDayNumber);
}

/** Returns `charges` as one series, unless a period holds a second amount: another contract. */
function fitOneContract(charges: Charges): Series[] {
  const cadence = findContractCadence(charges, false);
  if (!cadence) return [];
  const amounts = new Set(removeRepeats(charges, cadence).map((charge) => charge.amountCents));
  return charges.every((charge) => amounts.has(charge.amountCents)) ? [{ cadence, charges }] : [];
}

/** Finds the series among `charges`, which share a name stem, from the best evidence down. */
export function findMerchantSeries(
  charges: Charges,
  ledgerEndDayNumber: number,
): readonly Series[] {
  if (charges.length < 2) return [];
  const references = findStableReferences(charges);
  const seriesList = splitCharges([...references.keys()], (charge) =>
    references.get(charge),
  ).flatMap((group) => findReferencedSeries(group, ledgerEndDayNumber));

  const listUnreferencedCollections = (): Charges =>
    excludeSeries(charges, seriesList).filter(
      (charge) => !references.has(charge) && (hasContractType(charge) || readsAsDebitOrder(charge)),
    );
  const namedGroups = splitCharges(listUnreferencedCollections(), (charge) => charge.normalizedKey)
    .filter((group) => isReadableName(getFirstItem(group).normalizedKey))
    .filter((group) => group.length > 2 || group.some(hasContractType));
  seriesList.push(...namedGroups.flatMap(fitOneContract));
  const priceGroups = splitCharges(listUnreferencedCollections(), (charge) => charge.amountCents);
  seriesList.push(...priceGroups.flatMap(fitOneContract));

  // A store's card purchases say nothing about the debit order for its store account.
  for (const group of splitCharges(excludeSeries(charges, seriesList), readsAsDebitOrder)) {
    seriesList.push(...findChainedSeries(group, ledgerEndDayNumber));
  }
  return completeSeries(seriesList, excludeSeries(charges, seriesList), references);
}
