import { readAmounts, readCsv } from '../../../test/statements/readCsv';

const HEADER = 'Date,Description,Amount,Balance';
const ROWS = [
  '2026-03-02,BAKERY,-20.00,980.00',
  '2026-03-02,FUEL,-300.00,680.00',
  '2026-03-03,SALARY,900.00,1580.00',
  '2026-03-03,CHEMIST,-80.00,1500.00',
];

const checkBalance = async (rows) => (await readCsv([HEADER, ...rows])).balanceCheck;

test.each([
  ['oldest first', [0, 1, 2, 3]],
  ['newest first', [3, 2, 1, 0]],
  ['sorted by date from a newest-first file', [1, 0, 3, 2]],
])('agrees with rows that are %s', async (_, rowIndexes) => {
  expect(await checkBalance(rowIndexes.map((index) => ROWS[index]))).toEqual({ status: 'agrees' });
});

test('agrees when only some rows show a balance', async () => {
  const rows = [ROWS[0], '2026-03-02,FUEL,-300.00,', ROWS[2]];

  expect(await checkBalance(rows)).toEqual({ status: 'agrees' });
});

test('agrees with an overdrawn balance marked DR', async () => {
  const rows = ['2026-03-02,BAKERY,20.00 DR,80.00 CR', '2026-03-03,FUEL,300.00 DR,220.00 DR'];

  expect(await checkBalance(rows)).toEqual({ status: 'agrees' });
});

test('names the first line that disagrees, and does not block the import', async () => {
  expect(await readCsv([HEADER, ROWS[0], ROWS[2], ROWS[3]])).toMatchObject({
    balanceCheck: { status: 'disagrees', mismatchCount: 1, firstMismatchLineNumber: 3 },
    problem: null,
  });
});

test('skips a credit that leaves the balance unchanged as a failed collection', async () => {
  const lines = [HEADER, ...ROWS, '2026-03-04,KAROO LIFE 88120,1750.00,1500.00'];

  expect(await readCsv(lines)).toMatchObject({
    skippedRows: [{ lineNumber: 6, reason: 'failedCollection' }],
    balanceCheck: { status: 'agrees' },
    transactions: { length: 4 },
  });
});

describe('a balance that never moves', () => {
  const rows = ROWS.map((row) => row.replace(/[\d.]+$/, '0'));

  test('drops no deposit', async () => {
    expect(await readAmounts([HEADER, ...rows])).toEqual([-2000, -30000, 90000, -8000]);
  });

  test('allows no check', async () => {
    expect(await checkBalance(rows)).toEqual({ status: 'unavailable' });
  });
});
