import { getLastItem, groupBy } from '../collections';
import type { Cadence, DebitKind, DebitPattern } from '../debit';
import { inferSchedule } from '../schedule/scheduleInference';
import { summarizeCharges } from './chargeSummary';
import type { ClassifiedTransaction } from './classification';
import { createMerchantName } from './merchantName';
import { findMerchantSeries } from './merchantSeries';
import { readsAsDebitOrder, selectReference } from './references';
import { findRetries, findReturnedCharges } from './returnedCharges';
import { removeRepeats } from './rhythm';
import { compareTransactions, excludeSeries, splitCharges, type Charges } from './series';
import { findUnscheduledDebits } from './unscheduledDebits';

export interface DetectedDebit extends DebitPattern {
  /** The debit's outflows, oldest first. */
  transactionIds: string[];
  /** The subset of `transactionIds` that came back unpaid or was reversed. */
  returnedTransactionIds: string[];
}

type Timing = Pick<DebitPattern, 'cadence' | 'dueDay' | 'dueMonth' | 'shiftRule'>;

const NO_TIMING: Timing = {
  cadence: null,
  dueDay: null,
  dueMonth: null,
  shiftRule: 'nextBusinessDay',
};

function canBeDebit({ amountCents, wording }: ClassifiedTransaction): boolean {
  if (amountCents >= 0 || wording.kind === 'itemFee' || wording.kind === 'savingsSweep')
    return false;
  return wording.kind !== 'cashOrPrepaid' || wording.hasRiskWord;
}

/** The bank's account fee must not meet a merchant whose name also starts with "Monthly". */
function getMerchantKey({ wording }: ClassifiedTransaction): string {
  return wording.kind === 'accountFee' ? `fee:${wording.nameStem}` : wording.nameStem;
}

function getDebitKind(charge: ClassifiedTransaction): DebitKind {
  if (readsAsDebitOrder(charge)) return 'debitOrder';
  if (charge.wording.kind === 'accountFee') return 'fee';
  return charge.wording.kind === 'card' ? 'card' : 'other';
}

function inferTiming(charges: Charges, cadence: Cadence | null): Timing {
  if (cadence === null) return NO_TIMING;
  const dayNumbers = removeRepeats(charges, cadence).map((charge) => charge.dayNumber);
  return inferSchedule(cadence, dayNumbers, getDebitKind(getLastItem(charges)));
}

function describeDebit(
  charges: Charges,
  cadence: Cadence | null,
  returnedCharges: ReadonlySet<ClassifiedTransaction>,
): DetectedDebit {
  const lastCharge = getLastItem(charges);
  return {
    merchantName: createMerchantName(charges),
    normalizedKey: lastCharge.normalizedKey,
    reference: selectReference(charges),
    kind: getDebitKind(lastCharge),
    ...inferTiming(charges, cadence),
    ...summarizeCharges(charges, (charge) => returnedCharges.has(charge)),
    transactionIds: charges.map((charge) => charge.id),
    returnedTransactionIds: charges
      .filter((charge) => returnedCharges.has(charge))
      .map((charge) => charge.id),
  };
}

function detectMerchantDebits(
  charges: Charges,
  returnedCharges: ReadonlySet<ClassifiedTransaction>,
  ledgerEndDayNumber: number,
): DetectedDebit[] {
  // A re-presented charge is off the rhythm, so it sits out the search and follows its original.
  const originalByRetry = findRetries(charges, returnedCharges);
  const retriesByOriginal = groupBy([...originalByRetry.keys()], (retry) =>
    originalByRetry.get(retry),
  );
  const addRetries = (group: Charges): Charges =>
    originalByRetry.size === 0
      ? group
      : [...group, ...group.flatMap((charge) => retriesByOriginal.get(charge) ?? [])].sort(
          compareTransactions,
        );

  const firstAttempts = charges.filter((charge) => !originalByRetry.has(charge));
  const seriesList = findMerchantSeries(firstAttempts, ledgerEndDayNumber);
  const looseCharges = excludeSeries(firstAttempts, seriesList);
  return [
    ...seriesList.map((series) =>
      describeDebit(addRetries(series.charges), series.cadence, returnedCharges),
    ),
    ...findUnscheduledDebits(looseCharges, ledgerEndDayNumber).map((group) =>
      describeDebit(addRetries(group), null, returnedCharges),
    ),
  ];
}

/**
 * Finds the recurring, irregular and seen-once debits in a whole ledger, credits included. The
 * result depends only on the dates, descriptions and amounts of `transactions`.
 */
export function detectDebits(transactions: readonly ClassifiedTransaction[]): DetectedDebit[] {
  if (transactions.length === 0) return [];
  const orderedTransactions = [...transactions].sort(compareTransactions);
  const returnedCharges = findReturnedCharges(orderedTransactions);
  const ledgerEndDayNumber = getLastItem(orderedTransactions).dayNumber;
  return splitCharges(orderedTransactions.filter(canBeDebit), getMerchantKey).flatMap((charges) =>
    detectMerchantDebits(charges, returnedCharges, ledgerEndDayNumber),
  );
}
