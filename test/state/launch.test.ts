import { setDebitState } from '../../src/state/debitThunks';
import { launchApp } from '../../src/state/launchThunks';
import { updateSettings } from '../../src/state/settingsThunks';
import { createAppStore } from '../../src/state/store';
import { createMonthlyRows, createStatement, GYM_STATEMENT } from '../statementSamples';
import { createTestAccount, silenceWarnings } from '../testAccount';

function relaunchStore({ services }) {
  const store = createAppStore(services);
  store.dispatch(launchApp());
  return store.getState();
}

afterEach(() => jest.restoreAllMocks());

test('launch rebuilds the state from the database', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  expect(relaunchStore(account).snapshot).toEqual(account.getSnapshot());
});

test('a database from a newer version fails the launch and is left unchanged', async () => {
  silenceWarnings();
  const account = await createTestAccount(GYM_STATEMENT);
  account.database.execSync('PRAGMA user_version = 99');
  const expectedTables = account.readTables();

  expect(relaunchStore(account).launchStatus).toBe('failed');
  expect(account.readTables()).toEqual(expectedTables);
});

test('a phone with full storage still shows its debits', async () => {
  silenceWarnings();
  const account = await createTestAccount(GYM_STATEMENT);
  account.failWrites('');
  expect(relaunchStore(account)).toMatchObject({
    launchStatus: 'ready',
    snapshot: { debits: [{ merchantName: 'River Gym' }] },
  });
});

test('launch and lock scan neither the ledger nor its import links', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  const getAllSync = jest.spyOn(account.database, 'getAllSync');

  relaunchStore(account);
  account.dispatch(setDebitState(account.getDebit().id, 'locked'));

  const planSteps = [...getAllSync.mock.calls].flatMap(([sql, parameters]) =>
    account.database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );
  expect(
    planSteps
      .map(({ detail }) => detail)
      .filter((detail) => /^SCAN (transactions|importLinks)/.test(detail)),
  ).toEqual([]);
});

test('changing payday recomputes the flags', async () => {
  const account = await createTestAccount(
    createStatement(...createMonthlyRows('RIVER GYM 40021877', '-299.00')),
  );
  account.dispatch(updateSettings({ paydayDay: 14 }));
  expect(account.getSnapshot().flags).toMatchObject([{ type: 'postPaydayFirst' }]);
});

test('a seal stays earned when its criterion no longer holds', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(setDebitState(account.getDebit().id, 'locked'));
  const { seals } = account.getSnapshot();
  account.services.now = new Date(2027, 0, 12);

  account.dispatch(setDebitState(account.getDebit().id, 'active'));

  expect(seals).toContainEqual({ id: 'firstLock', earnedAt: expect.any(String) });
  expect(account.getSnapshot().seals).toEqual(seals);
});

test('seals earned before the launch are not announced again', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(setDebitState(account.getDebit().id, 'locked'));
  expect(relaunchStore(account).unseenSealIds).toEqual([]);
});
