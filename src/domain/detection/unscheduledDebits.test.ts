import {
  buildLedgerEnd,
  buildOutflow,
  buildOutflows,
  detectInRows,
  listDatesEvery,
} from '../../../test/detection/ledgerBuilder';

const listCadences = (debits) => debits.map((debit) => debit.cadence);

test.each([
  ['DEBIT ORDER PRIME ASSIST', '2026-05-11', 1],
  ['PRIME ASSIST 8810442', '2026-05-11', 1],
  ['PRIME ASSIST 8810442', '2026-05-12', 0],
  ['NAEDO PRIME ASSIST', '2027-05-12', 1],
  ['MOBISUB 31234', '2027-05-12', 1],
  ['POS PURCHASE PRIME ASSIST 8810442', '2026-03-20', 0],
  ['IB PAYMENT TO PRIME ASSIST 8810442', '2026-03-20', 0],
  ['PRIME ASSIST', '2026-03-20', 0],
])(
  '"%s" on 12 March, in a ledger that ends on %s, is listed %i times',
  async (description, endDate, expectedCount) => {
    const debits = await detectInRows(
      buildOutflow('2026-03-12', description, 89),
      buildLedgerEnd(endDate),
    );
    expect(listCadences(debits)).toEqual(Array(expectedCount).fill(null));
  },
);

test('a first charge under a new reference is listed beside the known policy', async () => {
  const debits = await detectInRows(
    buildOutflows('SAFE LIFE 50001111', 870),
    buildOutflow('2026-03-12', 'SAFE LIFE 50002222', 120),
  );
  expect(listCadences(debits)).toEqual([null, 'monthly']);
});

test('frequent purchases that carry a slip number are not listed', async () => {
  const rides = listDatesEvery(3, '2026-02-01', 12).map((date, index) =>
    buildOutflow(date, `RIDEGO ${7700100 + index}`, 50 + index * 13),
  );
  expect(await detectInRows(rides)).toEqual([]);
});

test('two policies in a first month are each seen once', async () => {
  const debits = await detectInRows(
    buildOutflow('2026-03-02', 'SAFE LIFE 50001111', 120),
    buildOutflow('2026-03-02', 'SAFE LIFE 50002222', 870),
  );
  expect(debits.map((debit) => debit.reference)).toEqual(['50001111', '50002222']);
});

test('one amount under changing references is one irregular debit', async () => {
  const debits = await detectInRows(
    buildOutflow('2026-03-02', 'FAST CASH 50001111', 99),
    buildOutflow('2026-03-13', 'FAST CASH 50002222', 99),
  );
  expect(debits).toMatchObject([{ cadence: null, transactionIds: ['0', '1'] }]);
});
