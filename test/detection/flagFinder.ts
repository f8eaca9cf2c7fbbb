import { evaluateFlags } from '../../src/domain/flags/flagEvaluation';
import { calculateNextDate } from '../../src/domain/schedule/expectedDates';
import { buildDebit } from '../domainFactories';
import { detectInRows, type Row } from './ledgerBuilder';

/** Detects the only debit in `rows` and returns its findings by type. Today is the last row's date by default. */
export async function findFlags(
  rows: Row[],
  { today = '', paydayDay = 25, ...debitOverrides } = {},
) {
  const dates = rows.map((row) => row.date).sort();
  const statementPeriod = { firstDate: dates[0], lastDate: dates[dates.length - 1] };
  const context = { today: today || statementPeriod.lastDate, paydayDay, statementPeriod };
  const [{ transactionIds, returnedTransactionIds, ...pattern }] = await detectInRows(rows);
  const nextDate = calculateNextDate(pattern, context.today, statementPeriod.lastDate);
  const debit = buildDebit({ ...pattern, nextDate, ...debitOverrides });
  const charges = transactionIds.map((id) => ({
    ...rows[Number(id)],
    id,
    debitId: debit.id,
    isReturned: returnedTransactionIds.includes(id),
  }));
  return Object.fromEntries(
    evaluateFlags(debit, charges, context).map((finding) => [finding.type, finding]),
  );
}
