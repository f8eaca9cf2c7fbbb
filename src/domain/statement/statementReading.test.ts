import {
  ignoreProgress,
  parseTable,
  readAmounts,
  readCsv,
  readDescriptions,
  readRows,
} from '../../../test/statements/readCsv';

import { assignColumn } from './columnAssignment';
import { detectColumnMap } from './columnDetection';
import { readStatement } from './statementReading';

const HEADER = 'Date,Description,Amount';
const BAKERY_ROW = '2026-03-02,BAKERY,-20.00';
const FUEL_ROW = '2026-03-09,FUEL,-300.00';

describe('fees', () => {
  const header = 'Date,Description,Money In,Money Out,Fee';

  test('a fee beside an amount is a second transaction', async () => {
    expect(await readRows([header, '2026-03-02,School Fees,,-500.00,-1.00'])).toEqual([
      ['2026-03-02', 'School Fees', -50000],
      ['2026-03-02', 'Fee: School Fees', -100],
    ]);
  });

  test('a fee alone on its row is marked unless its text says fee', async () => {
    const lines = [header, '2026-03-02,Admin Fee,,,-7.00', '2026-03-03,Coffee Club,,,-1.00'];

    expect(await readDescriptions(lines)).toEqual(['Admin Fee', 'Fee: Coffee Club']);
  });
});

describe('descriptions', () => {
  test('a full card number is masked', async () => {
    expect(await readDescriptions([HEADER, '2026-03-02,CHEMIST5555555555554444,-9'])).toEqual([
      'CHEMIST****4444',
    ]);
  });

  test('an empty description falls back to the original description', async () => {
    const lines = [
      'Date,Description,Original Description,Amount',
      '2026-03-02,Bakery,BAKERY PAARL,-9',
      '2026-03-03,,FUEL PAARL,-9',
    ];

    expect(await readDescriptions(lines)).toEqual(['Bakery', 'FUEL PAARL']);
  });

  test('a type word in a direction column is kept', async () => {
    const rows = ['Debit', 'Debit', 'Credit', 'Debit order'].map((x) => `2026-03-02,${x},GYM,9`);

    expect((await readRows(['Date,Type,Description,Amount', ...rows]))[3]).toEqual([
      '2026-03-02',
      'Debit order GYM',
      -900,
    ]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['a blank amount', '2026-03-03,NOTICE,', 'noAmount'],
    ['a zero amount', '2026-03-03,NOTICE,0.00', 'noAmount'],
    ['a pending purchase', '2026-03-03,(Pending) GROCER,-5.00', 'pending'],
    ['a date that does not exist', '31/02/2026,TOTAL PAARL,-5.00', 'unreadable'],
    ['a missing date', ',GROCER,-5.00', 'unreadable'],
    ['text for an amount', '2026-03-03,GROCER,#VALUE!', 'unreadable'],
    ['a row that is cut short', '2026-03-03,GROC', 'unreadable'],
    ['a line of text', 'damaged line', 'unreadable'],
  ])('%s is reported with its line', async (_, row, reason) => {
    const { skippedRows } = await readCsv([HEADER, BAKERY_ROW, row, FUEL_ROW]);

    expect(skippedRows).toEqual([{ lineNumber: 3, reason }]);
  });

  test('a damaged first row is reported in a file without a header', async () => {
    const { skippedRows } = await readCsv(['2026-0,GROCER,-5.00', BAKERY_ROW, FUEL_ROW]);

    expect(skippedRows).toEqual([{ lineNumber: 1, reason: 'unreadable' }]);
  });

  test('a declined row is a failed collection', async () => {
    const lines = [`${HEADER},Status`, `${BAKERY_ROW},Posted`, `${FUEL_ROW},Declined`];

    expect((await readCsv(lines)).skippedRows).toEqual([
      { lineNumber: 3, reason: 'failedCollection' },
    ]);
  });

  test.each(['Declined transaction fee', 'Authorised debit order'])(
    'the type "%s" is not skipped',
    async (type) => {
      expect(await readAmounts([`${HEADER},Type`, `${BAKERY_ROW},${type}`])).toEqual([-2000]);
    },
  );

  test('rows below a header with other columns are reported, not misread', async () => {
    const lines = [HEADER, BAKERY_ROW, 'Date,Amount,Balance', '2026-03-09,-300.00,680.00'];

    expect((await readCsv(lines)).skippedRows).toEqual([{ lineNumber: 4, reason: 'unreadable' }]);
  });
});

describe('rows that are not transactions', () => {
  test.each([
    ['a repeated header', HEADER],
    ['an opening balance', '2026-03-01,Opening Balance,1000.00'],
    ['a balance brought forward', '2026-03-01,BALANCE B/F,1000.00'],
    ['an abbreviated balance label', '2026-03-01,Bal Brought Forward,1000.00'],
    ['an Afrikaans closing balance', '2026-03-31,Sluitingsaldo,680.00'],
    ['an undated total', 'Total,,-320.00'],
    ['a dated total', '2026-03-31,Total,-320.00'],
    ['a footer', 'Thank you for banking with us'],
  ])('%s is neither read nor counted', async (_, row) => {
    expect(await readCsv([HEADER, BAKERY_ROW, FUEL_ROW, row])).toMatchObject({
      transactions: { length: 2 },
      skippedRows: [],
    });
  });

  test.each(['TOTAL', 'Total Sandton', 'NEW BALANCE'])('%s is a merchant', async (name) => {
    expect(await readAmounts([HEADER, BAKERY_ROW, FUEL_ROW, `2026-03-10,${name},-5`])).toEqual([
      -2000, -30000, -500,
    ]);
  });
});

describe('problems', () => {
  test.each([
    ['noDateColumn', ['Description,Amount', 'BAKERY,-20.00'], 'date column'],
    ['noAmountColumn', ['Date,Description', '2026-03-02,BAKERY'], 'amount column'],
    ['noTransactions', [HEADER, 'soon,BAKERY,-20.00'], 'line 2, "soon" isn\'t a date'],
    ['noTransactions', [HEADER, '2026-03-02,BAKERY,1.234'], 'line 2, "1.234" isn\'t an amount'],
    ['noTransactions', [HEADER, '2026-03-02,BAKERY,-20,50'], 'has a comma in it'],
    ['noTransactions', [HEADER, '2026-03-02,(Pending) BAKERY,-20.00'], 'still pending'],
    ['noTransactions', [HEADER, '2026-03-02,NOTICE,0.00'], 'both a date and an amount'],
  ])('%s names the cause for %j', async (type, lines, expectedCause) => {
    expect((await readCsv(lines)).problem).toEqual({
      type,
      message: expect.stringContaining(expectedCause),
    });
  });
});

test('the period spans the earliest and the latest transaction', async () => {
  expect((await readCsv([HEADER, FUEL_ROW, BAKERY_ROW])).period).toEqual({
    firstDate: '2026-03-02',
    lastDate: '2026-03-09',
  });
});

test('follows columns that the user has assigned', async () => {
  const table = await parseTable(['2026-03-02,BAKERY,,20.00', '2026-03-03,SALARY,900.00,']);
  const columnMap = assignColumn(assignColumn(detectColumnMap(table), 'credit', 2), 'debit', 3);

  const { transactions } = await readStatement(table, columnMap, null, ignoreProgress);

  expect(transactions.map(({ amountCents }) => amountCents)).toEqual([-2000, 90000]);
});

test('reports progress between chunks of rows', async () => {
  const table = await parseTable([HEADER, ...Array(2000).fill(BAKERY_ROW)]);
  const reportProgress = jest.fn();

  await readStatement(table, detectColumnMap(table), null, reportProgress);

  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});
