import { readAmounts, readCsv } from '../../../test/statements/readCsv';

const HEADER = 'Date,Description,Amount,Balance';
const LATER_ROWS = ['2026-03-03,KAROO WORKS,900.00,1820.00', '2026-03-04,BAKERY,20.00,1800.00'];

const createLines = (oldestDescription) => [
  HEADER,
  `2026-03-02,${oldestDescription},80.00,920.00`,
  ...LATER_ROWS,
];

describe('with a running balance', () => {
  test('the opening balance signs the oldest row', async () => {
    expect(await readAmounts(['Opening balance,840.00', ...createLines('T PERSON')])).toEqual([
      8000, 90000, -2000,
    ]);
  });

  test('a later row with the same description signs the oldest row', async () => {
    expect(await readAmounts(createLines('BAKERY'))).toEqual([-8000, 90000, -2000]);
  });

  test('its wording signs the oldest row', async () => {
    expect(await readAmounts(createLines('CASH DEPOSIT'))).toEqual([8000, 90000, -2000]);
  });

  test('rows can be newest first', async () => {
    const [header, ...rows] = createLines('BAKERY');

    expect(await readAmounts([header, ...rows.reverse()])).toEqual([-2000, 90000, -8000]);
  });

  test('the user is asked about an oldest row that nothing signs', async () => {
    expect((await readCsv(createLines('T PERSON'))).problem).toEqual({
      type: 'unknownDirection',
      message: expect.stringContaining('R80.00 on line 2'),
    });
  });

  test('the answer leaves the proven rows unchanged', async () => {
    const { transactions } = await readCsv(createLines('T PERSON'), 'credit');

    expect(transactions.map(({ amountCents }) => amountCents)).toEqual([8000, 90000, -2000]);
  });

  test('a debit order that leaves the balance unchanged is a failed collection', async () => {
    const lines = [...createLines('BAKERY'), '2026-03-05,DEBIT ORDER KAROO LIFE,75.00,1800.00'];

    expect((await readCsv(lines)).skippedRows).toEqual([
      { lineNumber: 5, reason: 'failedCollection' },
    ]);
  });
});

describe('without a balance', () => {
  const lines = ['Date,Description,Amount', '2026-03-02,CARD PURCHASE,20.00'];

  test('the user is asked, and the amounts are shown as debits', async () => {
    expect(await readCsv(lines)).toMatchObject({
      problem: { type: 'unknownDirection' },
      transactions: [{ amountCents: -2000 }],
    });
  });

  test.each([
    ['debit', -2000],
    ['credit', 2000],
  ])('the answer "%s" signs the amounts', async (direction, amountCents) => {
    expect(await readCsv(lines, direction)).toMatchObject({
      problem: null,
      transactions: [{ amountCents }],
    });
  });
});
