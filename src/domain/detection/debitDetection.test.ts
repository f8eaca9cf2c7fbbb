import {
  MONTHLY_DATES,
  buildInflow,
  buildOutflow,
  buildOutflows,
  detectInRows,
  listDatesEvery,
  listMonthlyDates,
} from '../../../test/detection/ledgerBuilder';

const GYM = 'IRON GYM 70031544';
const TWO_MONTHS = MONTHLY_DATES.slice(1);

const listCadences = (debits) => debits.map((debit) => debit.cadence);
const listAmounts = (debits) => debits.map((debit) => debit.lastAmountCents);
const listChargeCounts = (debits) => debits.map((debit) => debit.transactionIds.length);
const withChangingReferences = (rows) =>
  rows.map((row) => ({
    ...row,
    description: `${row.description} 7${-row.amountCents}${row.date.slice(5, 7)}9`,
  }));

test('an empty ledger has no debits', async () => {
  expect(await detectInRows()).toEqual([]);
});

test('three monthly collections are one debit with its whole pattern', async () => {
  expect(await detectInRows(buildOutflows(GYM, [340, 340, 370]))).toEqual([
    {
      merchantName: 'Iron Gym',
      normalizedKey: 'IRON GYM',
      reference: '70031544',
      kind: 'debitOrder',
      cadence: 'monthly',
      dueDay: 12,
      dueMonth: null,
      shiftRule: 'nextBusinessDay',
      meanAmountCents: 35000,
      lastAmountCents: 37000,
      lastDate: '2026-03-12',
      firstSeenDate: '2026-01-12',
      transactionIds: ['0', '1', '2'],
      returnedTransactionIds: [],
    },
  ]);
});

test('a monthly deposit is not a debit', async () => {
  expect(await detectInRows(MONTHLY_DATES.map((date) => buildInflow(date, GYM, 340)))).toEqual([]);
});

describe('cadence', () => {
  test.each([
    ['weekly', listDatesEvery(7, '2026-01-06', 5)],
    ['monthly', TWO_MONTHS],
    ['annual', ['2024-08-14', '2025-08-14']],
  ])('a %s debit order is recognised', async (cadence, dates) => {
    expect(listCadences(await detectInRows(buildOutflows(GYM, 340, dates)))).toEqual([cadence]);
  });

  test.each([
    ['fortnightly', listDatesEvery(14, '2026-01-09', 9)],
    ['thrice-seen fortnightly', listDatesEvery(14, '2026-01-23', 3)],
    ['three-weekly', listDatesEvery(21, '2026-01-09', 6)],
    ['two-monthly', listDatesEvery(61, '2026-01-09', 5)],
    ['quarterly', listDatesEvery(91, '2026-01-09', 6)],
  ])('a %s debit order is one irregular debit', async (_, dates) => {
    expect(
      listCadences(await detectInRows(buildOutflows(`DEBIT ORDER ${GYM}`, 340, dates))),
    ).toEqual([null]);
  });

  test.each([
    ['a missed month', ['2026-01-12', '2026-02-12', '2026-04-13']],
    ['an early December run', ['2025-11-26', '2025-12-12', '2026-01-26']],
    ['an early December run in a two-month statement', ['2025-11-26', '2025-12-17']],
    ['a double debit', [...MONTHLY_DATES, '2026-03-12']],
    ['a gap between two statements', [...MONTHLY_DATES, '2026-10-12', '2026-11-12']],
  ])('%s does not break a series', async (_, dates) => {
    const debits = await detectInRows(buildOutflows(GYM, 340, dates));
    expect(debits).toMatchObject([
      { cadence: 'monthly', transactionIds: { length: dates.length } },
    ]);
  });
});

describe('several debits under one name', () => {
  test('two policies are split by reference, even at one price', async () => {
    const debits = await detectInRows(
      buildOutflows('SAFE LIFE 50001111', 120),
      buildOutflows('SAFE LIFE 50002222', 120),
    );
    expect(debits.map((debit) => debit.reference)).toEqual(['50001111', '50002222']);
  });

  test('two policies that share a product code are split by contract number', async () => {
    const debits = await detectInRows(
      buildOutflows('SAFE LIFE 50001111P0203', 120),
      buildOutflows('SAFE LIFE 50002222P0203', 870),
    );
    expect(debits.map((debit) => debit.reference)).toEqual(['50001111', '50002222']);
  });

  test('two policies without references are split by amount', async () => {
    const debits = await detectInRows(
      buildOutflows('DEBIT ORDER SAFE LIFE', 120),
      buildOutflows('DEBIT ORDER SAFE LIFE', [870, 870, 930]),
    );
    expect(debits).toMatchObject([{ meanAmountCents: 12000 }, { meanAmountCents: 89000 }]);
  });

  test('two policies a week apart are not one weekly debit', async () => {
    const rows = [
      ...buildOutflows('SAFE LIFE', 120, TWO_MONTHS),
      ...buildOutflows('SAFE LIFE', 870, ['2026-02-19', '2026-03-19']),
    ];
    expect(listCadences(await detectInRows(withChangingReferences(rows)))).toEqual([
      'monthly',
      'monthly',
    ]);
  });

  test('descriptions that differ only in reference digits stay apart', async () => {
    const debits = await detectInRows(
      buildOutflows('REF 61110042', 79),
      buildOutflows('REF 93330517', 1280),
    );
    expect(listAmounts(debits)).toEqual([7900, 128000]);
  });

  test('unnamed debits with changing references stay apart through a price change', async () => {
    const dates = listMonthlyDates('2026-01-12', 4);
    const rows = [
      ...buildOutflows('REF', [79, 79, 88, 88], dates),
      ...buildOutflows('REF', 1280, dates),
    ];
    expect(listChargeCounts(await detectInRows(withChangingReferences(rows)))).toEqual([4, 4]);
  });

  test('a new contract does not continue one that ended', async () => {
    const debits = await detectInRows(
      buildOutflows('CAR FIN 50001111', 3100),
      buildOutflows('CAR FIN 50002222', 3550, ['2026-04-13', '2026-05-12']),
    );
    expect(listChargeCounts(debits)).toEqual([3, 2]);
  });

  test('two collectors that use one bureau stay apart', async () => {
    const debits = await detectInRows(
      buildOutflows('NETCASH 50001111 IRON GYM', 99),
      buildOutflows('NETCASH 50002222 PET COVER', 99),
    );
    expect(debits.map((debit) => debit.merchantName)).toEqual(['Iron Gym', 'Pet Cover']);
  });

  test("a store account is found among the same store's card purchases", async () => {
    const purchases = listDatesEvery(5, '2026-01-03', 14).map((date, index) =>
      buildOutflow(date, 'POS PURCHASE THREADS', 180 + index * 41),
    );
    const debits = await detectInRows(
      purchases,
      buildOutflows('DEBIT ORDER THREADS', [410, 655, 520]),
    );
    expect(debits).toMatchObject([{ kind: 'debitOrder', meanAmountCents: 52833 }]);
  });

  test('one stray charge does not split a long series', async () => {
    const dates = listMonthlyDates('2025-01-12', 12);
    const bills = buildOutflows(
      'Harbour Water',
      dates.map((_, index) => 400 + ((index * 137) % 300)),
      dates,
    );
    expect(
      listChargeCounts(await detectInRows(bills, buildOutflow('2025-06-17', 'Harbour Water', 45))),
    ).toEqual([12]);
  });
});

describe('one debit under changing text', () => {
  test.each([
    ['its type word', [`DEBIT TRANSFER ${GYM}`, `REGISTERED DC DEBIT ${GYM}`, GYM]],
    ['its tail', [`${GYM} SN6099`, `${GYM} KQPFRE`, `${GYM} MAR26`]],
    ['its reference', ['IRON GYM 11110001', 'IRON GYM 22220002', 'IRON GYM 33330003']],
    [
      'its card and purchase date',
      ['Tunebox 400000*1111 10 JAN', 'Tunebox 400000*1111 11 FEB', 'Tunebox 400000*2222 09 MAR'],
    ],
    [
      'the end of its name',
      ['FILEBAY *FILEBAY PROFB.IO/HELP#US', 'FILEBAY PROOSLONO', 'FILEBAY PR'],
    ],
  ])('a debit that changes %s stays one', async (_, descriptions) => {
    const rows = descriptions.map((text, index) => buildOutflow(MONTHLY_DATES[index], text, 340));
    expect(listChargeCounts(await detectInRows(rows))).toEqual([3]);
  });

  test('a reference that changes every month is not reported', async () => {
    const [debit] = await detectInRows(withChangingReferences(buildOutflows('IRON GYM', 340)));
    expect(debit.reference).toBeNull();
  });
});
