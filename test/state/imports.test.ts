import * as fc from 'fast-check';

import { addCalendarDays } from '../../src/domain/calendarDate';
import { setDebitState, setFlagDismissed } from '../../src/state/debitThunks';
import { countUndoableTransactions, undoImport } from '../../src/state/importThunks';
import {
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
  NAEDO_STATEMENT,
} from '../statementSamples';
import { createTestAccount } from '../testAccount';

const [OCTOBER_ROW, NOVEMBER_ROW, DECEMBER_ROW] = createMonthlyRows(
  'RIVER GYM 40021877',
  '-299.00',
);

const undoImportAt = (account, index) =>
  account.dispatch(undoImport(account.getSnapshot().imports[index].id, () => undefined));
const listDates = (account) =>
  account
    .readTables()
    .transactions.map(({ date }) => date)
    .sort();
const createShopStatement = (prefix) =>
  createStatement(
    ...Array.from(
      { length: 14 },
      (_, index) =>
        `2026-12-${10 + index},${prefix} ${'ABCDEFGHJKLMNP'[index]},-${100 + index * 37}.50`,
    ),
  );

test('a save that fails at its last write leaves no partial import', async () => {
  const account = await createTestAccount();
  const tablesBefore = account.readTables();
  account.failWrites('DELETE FROM flags');

  await expect(account.importStatement(GYM_STATEMENT)).rejects.toThrow('disk is full');

  expect(account.readTables()).toEqual(tablesBefore);
});

test('SQL in a description is stored as text', async () => {
  const description = "SHOP'); DROP TABLE transactions; --";
  const account = await createTestAccount(createStatement(`2026-12-01,"${description}",-10.00`));
  expect(account.readTables().transactions).toMatchObject([{ description }]);
});

test('the statement period and month count cover every import', async () => {
  const account = await createTestAccount(
    createStatement('2025-12-31,SHOP,-1.00', '2026-01-01,SHOP,-2.00', '2026-01-31,SHOP,-3.00'),
    GYM_STATEMENT,
  );
  expect(account.getSnapshot()).toMatchObject({
    statementPeriod: { firstDate: '2025-12-31', lastDate: '2026-12-15' },
    monthCount: 5,
  });
});

describe('undoing an import', () => {
  test('removes its transactions and debits', async () => {
    const account = await createTestAccount(GYM_STATEMENT);
    await undoImportAt(account, 0);
    expect(account.readTables()).toMatchObject({
      imports: [],
      transactions: [],
      importLinks: [],
      recurringDebits: [],
    });
  });

  test.each([
    [0, ['2026-11-15', '2026-12-15']],
    [1, ['2026-10-15', '2026-11-15']],
  ])('at index %i keeps the rows that the other import also held', async (index, expectedDates) => {
    const account = await createTestAccount(
      createStatement(OCTOBER_ROW, NOVEMBER_ROW),
      createStatement(NOVEMBER_ROW, DECEMBER_ROW),
    );
    await undoImportAt(account, index);
    expect(listDates(account)).toEqual(expectedDates);
  });

  test.each([0, 1])('at index %i and then the other one leaves nothing', async (firstIndex) => {
    const account = await createTestAccount(GYM_STATEMENT, GYM_STATEMENT);
    await undoImportAt(account, firstIndex);
    await undoImportAt(account, 0);
    expect(account.readTables()).toMatchObject({ transactions: [], importLinks: [] });
  });

  test('announces the number of rows that only it holds', async () => {
    const account = await createTestAccount(GYM_STATEMENT, createStatement(DECEMBER_ROW));
    expect(account.dispatch(countUndoableTransactions(account.getSnapshot().imports[0].id))).toBe(
      2,
    );
  });

  test('gives the kept rows the wording of the remaining import', async () => {
    const account = await createTestAccount(
      createShopStatement('WRONG COLUMN'),
      createShopStatement('MARKET'),
    );
    const expectedAccount = await createTestAccount(createShopStatement('MARKET'));
    const listWording = ({ readTables }) =>
      readTables().transactions.map(({ description, normalizedKey, hash }) => ({
        description,
        normalizedKey,
        hash,
      }));

    await undoImportAt(account, 0);

    expect(listWording(account)).toEqual(listWording(expectedAccount));
  });

  test('pairs each kept row with its own wording when only some rows were reworded', async () => {
    const partlyRewordedStatement = createShopStatement('MARKET').replace('MARKET A', 'STORE A');
    const account = await createTestAccount(createShopStatement('MARKET'), partlyRewordedStatement);

    await undoImportAt(account, 0);

    expect(account.readTables().transactions.slice(0, 2)).toMatchObject([
      { date: '2026-12-10', description: 'STORE A' },
      { date: '2026-12-11', description: 'MARKET B' },
    ]);
  });

  test('keeps a locked debit, without a next date', async () => {
    const account = await createTestAccount(GYM_STATEMENT);
    account.dispatch(setDebitState(account.getDebit().id, 'locked'));
    await undoImportAt(account, 0);
    expect(account.getSnapshot().debits).toMatchObject([{ state: 'locked', nextDate: null }]);
  });

  test('and importing it again keeps a dismissal', async () => {
    const account = await createTestAccount(NAEDO_STATEMENT);
    account.dispatch(setFlagDismissed(account.getSnapshot().flags[0].id, true));
    await undoImportAt(account, 0);

    await account.importStatement(NAEDO_STATEMENT);

    expect(account.getSnapshot().flags).toMatchObject([{ type: 'naedo', dismissed: true }]);
  });

  test('and importing it again restores the locked debit once', async () => {
    const account = await createTestAccount(GYM_STATEMENT);
    account.dispatch(setDebitState(account.getDebit().id, 'locked'));
    await undoImportAt(account, 0);

    await account.importStatement(GYM_STATEMENT);

    expect(account.getSnapshot().debits).toMatchObject([
      { state: 'locked', nextDate: '2027-01-15' },
    ]);
  });
});

test('the debits do not depend on where the ledger is split into files, or on their order', async () => {
  const months = ['05', '06', '07', '08', '09', '10', '11', '12'];
  const rows = [
    ...months.map((month) => `2026-${month}-15,RIVER GYM 40021877,-299.00`),
    ...months.map(
      (month) => `2026-${month}-03,ACME LIFE 11112222,${month < '10' ? '-99.00' : '-120.00'}`,
    ),
    ...months.slice(3).map((month) => `2026-${month}-03,ACME LIFE 33334444,-1450.00`),
    ...months.map((month) => `2026-${month}-20,POS PURCHASE STREAMFLIX,-199.00`),
    '2026-07-09,DEBIT ORDER ZMT GROUP 5512093,-99.00',
    '2026-12-09,DEBIT ORDER XPRS BENEF 8823190,-49.00',
    ...Array.from(
      { length: 60 },
      (_, index) =>
        `${addCalendarDays('2026-05-01', index * 4)},POS PURCHASE FRESH MART,-${40 + ((index * 173) % 900)}.50`,
    ),
  ].sort();
  const listPatterns = (account) =>
    account
      .getItems()
      .map(({ debit: { id, ...pattern }, openFlags }) =>
        JSON.stringify([pattern, openFlags.map(({ type }) => type)]),
      )
      .sort();
  const expectedPatterns = listPatterns(await createTestAccount(createStatement(...rows)));
  const splitDatesArbitrary = fc.uniqueArray(
    fc.integer({ min: 1, max: 230 }).map((offset) => addCalendarDays('2026-05-01', offset)),
    { minLength: 1, maxLength: 5 },
  );
  const filesArbitrary = splitDatesArbitrary.chain((splitDates) => {
    const files = [...splitDates, '']
      .map((_, fileIndex) =>
        rows.filter((row) => splitDates.filter((date) => date <= row).length === fileIndex),
      )
      .filter((fileRows) => fileRows.length > 0);
    return fc.shuffledSubarray(files, { minLength: files.length });
  });

  await fc.assert(
    fc.asyncProperty(filesArbitrary, async (files) => {
      const account = await createTestAccount(
        ...files.map((fileRows) => createStatement(...fileRows)),
      );
      expect(listPatterns(account)).toEqual(expectedPatterns);
    }),
    { seed: 2027, numRuns: 40 },
  );
});
