import { readAmounts, readCsv } from '../../../test/statements/readCsv';

const createLines = (labels, ...rows) => [
  `Date,Description,${labels}`,
  ...rows.map((cells, index) => `2026-03-1${index},ROW ${index},${cells}`),
];

describe('one amount column', () => {
  test('brackets, a minus and DR are all debits', async () => {
    expect(await readAmounts(createLines('Amount', '(85.00)', '-85.00', '85.00 DR'))).toEqual([
      -8500, -8500, -8500,
    ]);
  });

  test('unmarked amounts are credits where debits are marked', async () => {
    expect(await readAmounts(createLines('Amount', '85.00 DR', '900'))).toEqual([-8500, 90000]);
  });

  test('unmarked amounts are debits where only credits are marked', async () => {
    expect(await readAmounts(createLines('Amount', '900.00Cr', '85'))).toEqual([90000, -8500]);
  });

  test('an unmarked amount among DR and CR amounts needs the user', async () => {
    const { problem } = await readCsv(createLines('Amount', '900 CR', '85 DR', '40'));

    expect(problem?.message).toContain('R40.00 on line 4');
  });

  test('a direction column signs unsigned amounts', async () => {
    expect(await readAmounts(createLines('Type,Amount', 'Debit,85', 'Credit,900'))).toEqual([
      -8500, 90000,
    ]);
  });

  test('a refund keeps its sign beside a type that is only a category', async () => {
    const lines = createLines('Type,Amount', 'Expense,-85', 'Expense,-40', 'Expense,40');

    expect(await readAmounts(lines)).toEqual([-8500, -4000, 4000]);
  });
});

describe('split columns', () => {
  test('a filled credit cell beside a blank debit cell is a credit', async () => {
    expect(await readAmounts(createLines('Debit,Credit', ',"9,000.00"', '85.00,'))).toEqual([
      900000, -8500,
    ]);
  });

  test.each(['0.00', '-'])('%s in the unused column is blank', async (blank) => {
    expect(await readAmounts(createLines('Debit,Credit', `${blank},900`, `85,${blank}`))).toEqual([
      90000, -8500,
    ]);
  });

  test('a negative value in a positive debit column is a reversal', async () => {
    expect(await readAmounts(createLines('Debit,Credit', '85,', '-85,', '40,'))).toEqual([
      -8500, 8500, -4000,
    ]);
  });

  test('a positive value in a negative debit column is a reversal', async () => {
    expect(await readAmounts(createLines('Debit,Credit', '-85,', '85,'))).toEqual([-8500, 8500]);
  });

  test('the balance shows that the only fee of a file is a correction', async () => {
    const lines = createLines('Money In,Money Out,Fee,Balance', ',-85,,915', ',,3.50,918.50');

    expect(await readAmounts(lines)).toEqual([-8500, 350]);
  });

  test('a deposit stays a credit beside a balance that runs the other way', async () => {
    const lines = createLines('Debit,Credit,Balance', '85,,85', ',50,35', ',10,25');

    expect(await readAmounts(lines)).toEqual([-8500, 5000, 1000]);
  });
});
