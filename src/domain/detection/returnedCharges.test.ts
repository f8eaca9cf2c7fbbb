import {
  MONTHLY_DATES,
  buildInflow,
  buildOutflow,
  buildOutflows,
  detectInRows,
} from '../../../test/detection/ledgerBuilder';

const GYM = 'IRON GYM 70031544';
const TWO_MONTHS = MONTHLY_DATES.slice(1);

const buildReturn = (description) => buildInflow('2026-03-13', description, 340);

test.each([
  `UNPAID DEBIT ${GYM}`,
  'Magtape Unpaid Not Provided For',
  'RTD-NO AUTHORITY TO DEBIT',
  'Correction: Debit Order Iron Gym',
])('the credit "%s" returns the charge before it', async (description) => {
  const [debit] = await detectInRows(buildOutflows(GYM, 340), buildReturn(description));
  expect(debit.returnedTransactionIds).toEqual(['2']);
});

test('an unrelated deposit of the same amount returns nothing', async () => {
  const [debit] = await detectInRows(buildOutflows(GYM, 340), buildReturn('PAYMENT FROM LINDI'));
  expect(debit.returnedTransactionIds).toEqual([]);
});

test('a re-presented charge joins its debit and leaves the due day alone', async () => {
  const debits = await detectInRows(
    buildOutflows(GYM, 340, [...TWO_MONTHS, '2026-03-19']),
    buildReturn(`UNPAID ${GYM}`),
  );
  expect(debits).toMatchObject([
    { cadence: 'monthly', dueDay: 12, transactionIds: ['0', '1', '2'] },
  ]);
});

test('a charge that is re-presented a week later is not a weekly debit', async () => {
  const debits = await detectInRows(
    buildOutflows(GYM, 340, ['2026-03-12', '2026-03-19']),
    buildReturn(`UNPAID ${GYM}`),
  );
  expect(debits).toMatchObject([{ cadence: null }]);
});

test('a returned charge is in neither the mean nor the last amount', async () => {
  const [debit] = await detectInRows(
    buildOutflows(GYM, [300, 310, 340]),
    buildReturn(`UNPAID ${GYM}`),
  );
  expect(debit).toMatchObject({ meanAmountCents: 30500, lastAmountCents: 31000 });
});

test('returned charges give the amounts when there are no others', async () => {
  const [debit] = await detectInRows(
    buildOutflow('2026-03-12', GYM, 340),
    buildReturn(`UNPAID ${GYM}`),
  );
  expect(debit).toMatchObject({ meanAmountCents: 34000, lastAmountCents: 34000 });
});
