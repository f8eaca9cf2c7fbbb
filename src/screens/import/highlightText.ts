import { formatDayMonth } from '../../domain/dateFormat';
import type { Charge } from '../../domain/debit';
import type { ImportHighlight } from '../../domain/importSummary';
import { formatRand } from '../../domain/money';

/** Describes a highlight's evidence in one line. `charges` are the debit's own, oldest first. */
export function describeHighlight({ debit, flag }: ImportHighlight, charges: Charge[]): string {
  const { merchantName, lastAmountCents, nextDate } = debit;
  const chargeDate = flag?.chargeDate ?? debit.lastDate;
  const amountCents =
    charges.find(({ date }) => date === chargeDate)?.amountCents ?? lastAmountCents;
  const chargeText = `${formatRand(amountCents)} on ${formatDayMonth(chargeDate)}`;
  const previousCharge = charges.filter((charge) => -charge.amountCents !== lastAmountCents).at(-1);

  if ((flag?.type === 'drift' || flag?.type === 'priceChange') && previousCharge) {
    return `${merchantName}, ${formatRand(previousCharge.amountCents)} to ${formatRand(lastAmountCents)}`;
  }
  if (flag?.type === 'annualRenewal' && nextDate) {
    return `${merchantName}, about ${formatRand(lastAmountCents)} on ${formatDayMonth(nextDate)}`;
  }
  if (flag?.type === 'inactiveSeries') return `${merchantName} last took ${chargeText}`;
  return flag?.type === 'doubleCharge' || flag?.type === 'returnedCharge'
    ? `${merchantName}, ${chargeText}`
    : `${merchantName} took ${chargeText}`;
}
