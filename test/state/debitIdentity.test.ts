import {
  deleteDebit,
  renameDebit,
  revertDebitState,
  setDebitState,
  setFlagDismissed,
} from '../../src/state/debitThunks';
import {
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
  NAEDO_STATEMENT,
} from '../statementSamples';
import { createTestAccount } from '../testAccount';

const createLoanStatement = (...dates) =>
  createStatement(...dates.map((date) => `${date},NAEDO QUICKLOAN 771204,-450.00`));

const FOLLOWING_IMPORTS = [
  ['a re-import', NAEDO_STATEMENT],
  ['a later statement', createLoanStatement('2026-12-15', '2027-01-15')],
  ['an earlier statement', createLoanStatement('2026-08-17', '2026-09-15', '2026-10-15')],
];

describe.each(FOLLOWING_IMPORTS)('after %s', (_name, statement) => {
  test('a rename survives', async () => {
    const account = await createTestAccount(NAEDO_STATEMENT);
    account.dispatch(renameDebit(account.getDebit().id, 'Car loan'));

    await account.importStatement(statement);

    expect(account.getSnapshot().debits).toMatchObject([{ merchantName: 'Car loan' }]);
  });

  test.each(['locked', 'cancelled'])('the %s state survives', async (state) => {
    const account = await createTestAccount(NAEDO_STATEMENT);
    const { id } = account.getDebit();
    account.dispatch(setDebitState(id, state));

    await account.importStatement(statement);

    expect(account.getSnapshot().debits).toMatchObject([{ id, state }]);
  });

  test('a dismissal survives', async () => {
    const account = await createTestAccount(NAEDO_STATEMENT);
    account.dispatch(setFlagDismissed(account.getSnapshot().flags[0].id, true));

    await account.importStatement(statement);

    expect(account.getSnapshot().flags).toMatchObject([{ type: 'naedo', dismissed: true }]);
  });
});

test.each([
  FOLLOWING_IMPORTS[0],
  FOLLOWING_IMPORTS[2],
  ['a later statement without it', createStatement('2027-01-05,POS PURCHASE CAFE,-40.00')],
])('a deletion survives %s', async (_name, statement) => {
  const account = await createTestAccount(NAEDO_STATEMENT);
  account.dispatch(deleteDebit(account.getDebit()));

  await account.importStatement(statement);

  expect(account.getSnapshot().debits).toEqual([]);
});

test('a deleted debit returns, active, with a later charge', async () => {
  const account = await createTestAccount(NAEDO_STATEMENT);
  account.dispatch(setDebitState(account.getDebit().id, 'locked'));
  account.dispatch(deleteDebit(account.getDebit()));

  await account.importStatement(createLoanStatement('2027-01-15'));

  expect(account.getSnapshot().debits).toMatchObject([{ state: 'active' }]);
});

test('deleting a debit removes its flags', async () => {
  const account = await createTestAccount(NAEDO_STATEMENT);
  account.dispatch(deleteDebit(account.getDebit()));
  expect(account.readTables().flags).toEqual([]);
});

test('a cancelled gym that charges again leads the import summary', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(setDebitState(account.getDebit().id, 'cancelled'));
  account.services.now = new Date(2027, 0, 20);

  const { highlights } = await account.importStatement(
    createStatement(
      '2027-01-12,NAEDO QUICKLOAN 771204,-450.00',
      '2027-01-15,RIVER GYM 40021877,-299.00',
    ),
  );

  expect(highlights.map(({ flag }) => flag.type)).toEqual(['chargedAfterCancel', 'naedo']);
});

test('a second charge turns a seen-once debit into the same, recurring debit', async () => {
  const account = await createTestAccount(createLoanStatement('2026-11-16'));
  const { id } = account.getDebit();

  const summary = await account.importStatement(createLoanStatement('2026-12-15'));

  expect(account.getSnapshot().debits).toMatchObject([{ id, cadence: 'monthly' }]);
  expect(summary.newDebitCount).toBe(1);
});

test('a summary counts only the flags that its import raised', async () => {
  const account = await createTestAccount(NAEDO_STATEMENT);
  const summary = await account.importStatement(
    createStatement(...createMonthlyRows('RIVER GYM 40021877', '-299.00')),
  );
  expect(summary).toMatchObject({ flagCount: 0, highlights: [] });
});

test('undoing an unlock restores the original lock date', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(setDebitState(account.getDebit().id, 'locked'));
  const lockedDebit = account.getDebit();
  account.services.now = new Date(2027, 0, 12);
  account.dispatch(setDebitState(lockedDebit.id, 'active'));

  account.dispatch(revertDebitState(lockedDebit));

  expect(account.getDebit()).toEqual(lockedDebit);
});
