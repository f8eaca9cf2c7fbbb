import { readAllTables } from '../src/database/exportTables';
import { getBankDefaults } from '../src/domain/settings';
import { launchApp } from '../src/state/launchThunks';
import { selectWatchlistItems } from '../src/state/selectors';
import { updateSettings } from '../src/state/settingsThunks';
import { createAppStore } from '../src/state/store';
import { createFakeServices } from './fakes/fakeServices';
import { openSqlJsDatabase } from './fakes/sqlJsDatabase';
import { importStatementFile } from './importStatementFile';

/** 10 January 2027, a Sunday, at 09:41 local time. */
export const TEST_NOW = new Date(2027, 0, 10, 9, 41);

export const encodeText = (text: string) => new TextEncoder().encode(text);

/** Launches the state layer on real SQLite and fake services, as an onboarded FNB client. */
export async function createTestAccount(...statements: string[]) {
  const database = await openSqlJsDatabase();
  const services = createFakeServices(database, TEST_NOW);
  const store = createAppStore(services);
  store.dispatch(launchApp());
  store.dispatch(updateSettings({ ...getBankDefaults('fnb'), onboarded: true }));

  const getSnapshot = () => store.getState().snapshot;
  const account = {
    database,
    services,
    store,
    dispatch: store.dispatch,
    getSnapshot,
    readTables: () => readAllTables(database),
    getItems: () => selectWatchlistItems(store.getState()),
    getDebit: () => getSnapshot().debits[0]!,
    async importStatement(text: string, fileName = 'statement.csv') {
      const result = await importStatementFile(store, fileName, encodeText(text));
      if ('error' in result) throw new Error(`Import of ${fileName} failed: ${result.error}`);
      return result;
    },
    /** Makes every statement that contains `sqlFragment` fail. Returns the function that stops it. */
    failWrites(sqlFragment: string) {
      const { runSync } = database;
      database.runSync = (sql, parameters) => {
        if (sql.includes(sqlFragment)) throw new Error('database or disk is full');
        return runSync(sql, parameters);
      };
      return () => void (database.runSync = runSync);
    },
  };
  for (const statement of statements) await account.importStatement(statement);
  return account;
}

/** Lets the queued reminder rebuilds finish, without starting another. */
export const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

export const silenceWarnings = () =>
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
