// The fixtures were written by a release and never change. Every later version must open them.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readAllTables } from '../../src/database/exportTables';
import { parseExport } from '../../src/domain/exportFile';
import { restoreExport } from '../../src/state/accountThunks';
import { launchApp } from '../../src/state/launchThunks';
import { createAppStore } from '../../src/state/store';
import { createFakeServices } from '../fakes/fakeServices';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase';
import { importStatementFile } from '../importStatementFile';
import { GYM_STATEMENT } from '../statementSamples';
import { encodeText, TEST_NOW } from '../testAccount';

const readFixture = (fileName) =>
  readFileSync(path.join(__dirname, '../fixtures/version-1', fileName));

async function launchStore(databaseBytes) {
  const database = await openSqlJsDatabase(databaseBytes);
  const store = createAppStore(createFakeServices(database, TEST_NOW));
  store.dispatch(launchApp());
  return { database, store };
}

const openDatabaseFixture = () => launchStore(readFixture('database.sqlite'));

async function restoreExportFixture() {
  const { database, store } = await launchStore();
  store.dispatch(restoreExport(parseExport(readFixture('export.json')).content));
  return { database, store };
}

describe.each([
  ['database', openDatabaseFixture],
  ['export', restoreExportFixture],
])('the version 1 %s', (_name, openFixture) => {
  test('opens whole', async () => {
    const {
      settings,
      imports,
      recurringDebits,
      transactions,
      importLinks,
      flags,
      disputes,
      seals,
    } = JSON.parse(readFixture('export.json'));

    const { database } = await openFixture();

    expect(readAllTables(database)).toMatchObject({
      settings,
      imports,
      recurringDebits,
      transactions,
      importLinks,
      disputes,
      seals,
      flags: flags.map(({ id, dismissed }) => ({ id, dismissed })),
    });
  });

  test('still recognises its rows as already imported', async () => {
    const { store } = await openFixture();
    expect(await importStatementFile(store, 'gym.csv', encodeText(GYM_STATEMENT))).toMatchObject({
      addedTransactionCount: 0,
      newDebitCount: 0,
    });
  });
});
