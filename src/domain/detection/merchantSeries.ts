import { findChainedSeries } from './chainedSeries';
import type { ClassifiedTransaction } from './classification';
import { findStableReferences, readsAsDebitOrder } from './references';
import { findContractCadence, removeRepeats } from './rhythm';
import {
  excludeSeries,
  getFirstItem,
  splitCharges,
  type Charges,
  type LedgerContext,
  type Series,
} from './series';
import { completeSeries } from './seriesJoining';
import { isReadableName } from './wording';

/** Returns whether the bank's wording or a reference shows that `charge` is under a contract. */
function isContractCharge(charge: ClassifiedTransaction, hasStableReference: boolean): boolean {
  const { kind, hasShoppingWord } = charge.wording;
  if (kind === 'debitOrder' || kind === 'accountFee') return true;
  return hasStableReference && kind === 'unstated' && !hasShoppingWord;
}

function findReferencedSeries(charges: Charges, ledger: LedgerContext): Series[] {
  const isContract = charges.some((charge) => isContractCharge(charge, true));
  const cadence = isContract ? findContractCadence(charges, true, ledger) : null;
  return cadence ? [{ cadence, charges }] : findChainedSeries(charges, ledger);
}

/** Returns `charges` as one series, unless a period holds two amounts and so two contracts. */
function findUnreferencedContract(charges: Charges, ledger: LedgerContext): Series[] {
  if (!isReadableName(getFirstItem(charges).normalizedKey)) return [];
  const cadence = findContractCadence(charges, false, ledger);
  if (!cadence) return [];
  const amounts = new Set(removeRepeats(charges, cadence).map((charge) => charge.amountCents));
  return charges.every((charge) => amounts.has(charge.amountCents)) ? [{ cadence, charges }] : [];
}

/** Finds the series among `charges`, which share a name stem, from the best evidence down. */
export function findMerchantSeries(charges: Charges, ledger: LedgerContext): readonly Series[] {
  if (charges.length < 2) return [];
  const references = findStableReferences(charges);
  const referencedSeries = splitCharges([...references.keys()], (charge) =>
    references.get(charge),
  ).flatMap((group) => findReferencedSeries(group, ledger));

  const unreferencedCharges = excludeSeries(charges, referencedSeries);
  const contractSeries = splitCharges(
    unreferencedCharges.filter(
      (charge) => !references.has(charge) && isContractCharge(charge, false),
    ),
    (charge) => charge.normalizedKey,
  ).flatMap((group) => findUnreferencedContract(group, ledger));

  // A store's card purchases say nothing about the debit order for its store account.
  const chainedSeries = splitCharges(
    excludeSeries(unreferencedCharges, contractSeries),
    readsAsDebitOrder,
  ).flatMap((group) => findChainedSeries(group, ledger));

  const seriesList = [...referencedSeries, ...contractSeries, ...chainedSeries];
  return completeSeries(seriesList, excludeSeries(charges, seriesList), references, ledger);
}
