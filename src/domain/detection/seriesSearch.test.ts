import {
  MONTHLY_DATES,
  buildLedgerEnd,
  buildOutflow,
  buildOutflows,
  detectInRows,
  listDatesEvery,
  listMonthlyDates,
} from '../../../test/detection/ledgerBuilder';

const STORE = 'POS PURCHASE APPBAY';
const TWO_MONTHS = MONTHLY_DATES.slice(1);

const summarizeDebits = (debits) =>
  debits.map(
    ({ cadence, lastAmountCents, transactionIds }) =>
      `${transactionIds.length} ${cadence} ${lastAmountCents}`,
  );

describe('recurring charges without a contract reference', () => {
  test.each([
    ['a card subscription seen twice', buildOutflows(STORE, 64.99, TWO_MONTHS), '2 monthly 6499'],
    [
      'a dollar subscription seen twice',
      buildOutflows(STORE, [181.2, 186.05], TWO_MONTHS),
      '2 monthly 18605',
    ],
    [
      'a subscription that doubles its price',
      buildOutflows(STORE, [49.99, 49.99, 99.99, 99.99], listMonthlyDates('2026-01-12', 4)),
      '4 monthly 9999',
    ],
    [
      'a subscription billed twice in one day',
      buildOutflows(STORE, 64.99, [...MONTHLY_DATES, '2026-03-12']),
      '4 monthly 6499',
    ],
    [
      'a yearly card subscription',
      buildOutflows(STORE, 899, ['2025-03-10', '2026-03-11']),
      '2 annual 89900',
    ],
    [
      'a weekly box',
      buildOutflows('Veggie Crate', 289, listDatesEvery(7, '2026-01-07', 4)),
      '4 weekly 28900',
    ],
    [
      'a weekly bill that varies by a few percent',
      buildOutflows(
        'Lawn Crew',
        [300, 328, 296, 322, 291, 319],
        listDatesEvery(7, '2026-01-07', 6),
      ),
      '6 weekly 31900',
    ],
    [
      'a bill that is paid early in December',
      buildOutflows('FIBRE CO', 849, ['2025-11-25', '2025-12-12']),
      '2 monthly 84900',
    ],
    [
      'a loan that is paid by hand, with top-ups and off its day',
      buildOutflows(
        'IB PAYMENT TO HOME LOAN',
        [1400, 350, 3100, 1400, 2800, 2500, 2700, 2950, 3100, 2200, 1800],
        [
          '01-02',
          '01-07',
          '02-19',
          '03-01',
          '03-24',
          '04-25',
          '05-25',
          '06-26',
          '07-24',
          '08-25',
          '09-14',
        ].map((monthDay) => `2026-${monthDay}`),
      ),
      '9 monthly 180000',
    ],
    ['rent', buildOutflows('Rent', 8500), '3 monthly 850000'],
    ['a variable bill', buildOutflows('Harbour Water', [412.3, 905.1, 633.75]), '3 monthly 63375'],
    [
      'the account fee',
      buildOutflows('#MONTHLY ACCOUNT FEE', [65, 75], TWO_MONTHS),
      '2 monthly 7500',
    ],
  ])('%s is found', async (_, rows, expectedSummary) => {
    expect(summarizeDebits(await detectInRows(rows))).toEqual([expectedSummary]);
  });

  test('two plans are found among one-off purchases at their merchant', async () => {
    const debits = await detectInRows(
      buildOutflows(STORE, 14.99, TWO_MONTHS),
      buildOutflows(STORE, 59.99, ['2026-01-29', '2026-03-02']),
      buildOutflows(STORE, [419.99, 149.99], ['2026-01-24', '2026-03-02']),
    );
    expect(summarizeDebits(debits)).toEqual(['2 monthly 1499', '2 monthly 5999']);
  });

  test('two plans at one price are two debits', async () => {
    const debits = await detectInRows(
      buildOutflows(STORE, 59.99),
      buildOutflows(STORE, 59.99, listMonthlyDates('2026-01-20', 3)),
    );
    expect(debits.map((debit) => debit.dueDay)).toEqual([12, 20]);
  });

  test('a new price joins its subscription among one-off purchases', async () => {
    const debits = await detectInRows(
      buildOutflows(STORE, [59.99, 59.99, 59.99, 69.99], listMonthlyDates('2026-01-12', 4)),
      buildOutflows(STORE, [419.99, 249.99], ['2026-01-24', '2026-04-02']),
    );
    expect(summarizeDebits(debits)).toEqual(['4 monthly 6999']);
  });

  test('a dollar subscription is found among purchases in its price range', async () => {
    const dates = listMonthlyDates('2025-01-12', 14);
    const purchaseDates = listDatesEvery(43, '2025-01-20', 9);
    const debits = await detectInRows(
      buildOutflows(
        STORE,
        dates.map((_, index) => 150 + index * 4),
        dates,
      ),
      buildOutflows(
        STORE,
        [210, 199.5, 188.5, 141, 144, 152.5, 160.5, 168.5, 176.5],
        purchaseDates,
      ),
    );
    expect(summarizeDebits(debits)).toEqual(['14 monthly 20200']);
  });

  test('a short variable bill is found beside another merchant with its first word', async () => {
    const debits = await detectInRows(
      buildOutflows('City Water', [412, 505, 455]),
      buildOutflows('City Books', [390, 120, 480, 610], listDatesEvery(11, '2026-01-20', 4)),
    );
    expect(summarizeDebits(debits)).toEqual(['3 monthly 45500']);
  });

  test('a yearly plan under its own name is found among purchases', async () => {
    const debits = await detectInRows(
      buildOutflows(`${STORE} PRIME`, 899, ['2025-03-10', '2026-03-10']),
      buildOutflows(STORE, [740, 120, 980, 310], listDatesEvery(47, '2025-04-20', 4)),
    );
    expect(summarizeDebits(debits)).toEqual(['2 annual 89900']);
  });

  test('a bill is found beside a shop whose name starts alike', async () => {
    const shopDates = listDatesEvery(9, '2026-01-03', 20);
    const debits = await detectInRows(
      buildOutflows(
        'Harbour Water',
        [412, 505, 633, 480, 590, 455, 610, 530, 470],
        listMonthlyDates('2026-01-12', 9),
      ),
      buildOutflows(
        'Harbour Books',
        shopDates.map((_, index) => 90 + ((index * 211) % 700)),
        shopDates,
      ),
    );
    expect(debits.map((debit) => debit.merchantName)).toEqual(['Harbour Water']);
  });
});

describe('spending that is not a debit', () => {
  const weeklyDates = listDatesEvery(7, '2025-01-04', 52);
  const habitDates = listMonthlyDates('2026-01-01', 4).flatMap((firstDate) =>
    ['02', '05', '06', '11', '12', '16', '19', '20'].map((day) => firstDate.slice(0, 8) + day),
  );

  test.each([
    [
      'three weekly grocery trips',
      buildOutflows('POS PURCHASE GREENLEAF', [620.4, 603.15, 1340], weeklyDates.slice(0, 3)),
    ],
    [
      'a year of weekly grocery trips',
      buildOutflows(
        'Greenleaf',
        weeklyDates.map((_, index) => 700 + ((index * index * 37) % 500)),
        weeklyDates,
      ),
    ],
    ['a monthly bulk shop by card', buildOutflows('POS PURCHASE BULKWAY', [1820, 2975.5, 2210.9])],
    [
      'weekly trips to a numbered branch',
      buildOutflows('GREENLEAF 004412', [620.4, 803.15, 540, 910.3], weeklyDates.slice(0, 4)),
    ],
    ['a same-price habit', buildOutflows('DAILY GRIND', 36, habitDates)],
    ['weekly parking', buildOutflows('POS PURCHASE HARBOUR PARKING', 15, weeklyDates.slice(0, 6))],
    [
      'a round amount of fuel a month apart',
      buildOutflows(
        'POS PURCHASE MOTORSTOP',
        [500, 431.2, 500, 612.8],
        ['2026-02-12', '2026-02-25', '2026-03-12', '2026-03-14'],
      ),
    ],
    [
      'two taps at a till a month apart',
      buildOutflows('Phone Tap Greenleaf', [612.4, 598.15], TWO_MONTHS),
    ],
    [
      'weekly fuel by card at similar amounts',
      buildOutflows(
        'POS PURCHASE MOTORSTOP',
        [600, 656, 592, 644, 582, 638],
        weeklyDates.slice(0, 6),
      ),
    ],
    ['a monthly savings sweep', buildOutflows('Live Better Interest Sweep', [1.1, 1.65, 3.4])],
    [
      'a round amount in late November and early December',
      buildOutflows('IB PAYMENT TO SIPHO', 200, ['2025-11-25', '2025-12-12']),
    ],
    [
      'a payment on every first and third Wednesday',
      buildOutflows('Lawn Crew', 162.63, [
        '2025-10-15',
        '2025-11-05',
        '2025-11-19',
        '2025-12-03',
        '2025-12-17',
        '2026-01-07',
      ]),
    ],
    [
      'three monthly visits to one branch of a chain',
      [
        ...buildOutflows('Greenleaf North', [412, 505, 455]),
        ...buildOutflows('Greenleaf South', [390, 120], ['2026-01-20', '2026-01-31']),
        ...buildOutflows('Greenleaf Bay', [480, 610], ['2026-02-03', '2026-02-22']),
      ],
    ],
    ['monthly cash', buildOutflows('ATM WITHDRAWAL PAARL', 1000)],
    ['monthly airtime', buildOutflows('AIRTIME DEBIT 0600000000', 99)],
    ['the fee that follows a subscription', buildOutflows('#INT PYMT FEE-69.99 Tuneb', 1.75)],
    [
      'two unlike payments a month apart',
      buildOutflows('IB PAYMENT TO SIPHO', [300, 1250], TWO_MONTHS),
    ],
    [
      'a fortnightly payment',
      buildOutflows('IB PAYMENT TO SIPHO', 420, listDatesEvery(14, '2026-01-09', 8)),
    ],
    [
      'an old pair at one price among purchases',
      [
        ...buildOutflows(STORE, [64.99, 64.99, 310], [...TWO_MONTHS, '2026-05-30']),
        buildLedgerEnd('2026-12-01'),
      ],
    ],
  ])('%s is not listed', async (_, rows) => {
    expect(await detectInRows(rows)).toEqual([]);
  });

  test('a subscription is found among 20,000 purchases under its name stem', async () => {
    const dates = listDatesEvery(1, '2024-01-01', 1000);
    const purchases = Array.from({ length: 20_000 }, (_, index) =>
      buildOutflow(
        dates[index % 1000],
        'POS PURCHASE RIDEGO TRIP',
        30 + ((index * 7919) % 30_011) / 100,
      ),
    );
    const debits = await detectInRows(
      purchases,
      buildOutflows('POS PURCHASE RIDEGO PASS', 449.99, listMonthlyDates('2024-01-12', 30)),
    );
    expect(summarizeDebits(debits)).toEqual(['30 monthly 44999']);
  });
});
