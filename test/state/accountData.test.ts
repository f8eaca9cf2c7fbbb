import { parseExport, RESTORE_REFUSALS } from '../../src/domain/exportFile';
import {
  deleteAllData,
  exportAllData,
  pickExportFile,
  restoreExport,
} from '../../src/state/accountThunks';
import { deleteDebit, setDebitState, setFlagDismissed } from '../../src/state/debitThunks';
import { markDisputeSent } from '../../src/state/disputeThunks';
import { undoImport } from '../../src/state/importThunks';
import { launchApp } from '../../src/state/launchThunks';
import { updateSettings } from '../../src/state/settingsThunks';
import { createDraft } from '../disputeDrafts';
import {
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
  NAEDO_STATEMENT,
} from '../statementSamples';
import { createTestAccount, encodeText, flushPromises, silenceWarnings } from '../testAccount';

async function createUsedAccount() {
  const account = await createTestAccount(NAEDO_STATEMENT);
  account.dispatch(setFlagDismissed(account.getSnapshot().flags[0].id, true));
  account.dispatch(markDisputeSent(createDraft(account.getSnapshot())));
  await account.importStatement(GYM_STATEMENT);
  await account.importStatement(
    createStatement(...createMonthlyRows('CAFÉ CLUB 5512093', '-99.00')),
  );
  account.dispatch(setDebitState(account.getSnapshot().debits[1].id, 'locked'));
  account.dispatch(deleteDebit(account.getSnapshot().debits[2]));
  account.dispatch(updateSettings({ holderName: 'A Holder', accountNumber: '62000000001' }));
  await flushPromises();
  return account;
}

async function exportDocument(account) {
  await account.dispatch(exportAllData());
  return JSON.parse(account.services.files.cachedExport.jsonText);
}

const parseDocument = (document) => parseExport(encodeText(JSON.stringify(document)));
const readLastingTables = (account) => ({ ...account.readTables(), scheduledReminders: undefined });
const readFileText = (account) => Buffer.from(account.database.exportBytes()).toString('latin1');

afterEach(() => jest.restoreAllMocks());

test('an export holds every table and a schemaVersion', async () => {
  const account = await createUsedAccount();
  const tableNames = account.database
    .getAllSync("SELECT name FROM sqlite_master WHERE type = 'table'", [])
    .map(({ name }) => name);
  expect(Object.keys(await exportDocument(account)).sort()).toEqual(
    ['app', 'schemaVersion', 'exportedAt', ...tableNames].sort(),
  );
});

test('export, Delete Account and restore give the same tables', async () => {
  const account = await createUsedAccount();
  const expectedTables = readLastingTables(account);
  const { content } = parseDocument(await exportDocument(account));

  await account.dispatch(deleteAllData());
  account.dispatch(restoreExport(content));

  expect(readLastingTables(account)).toEqual(expectedTables);
});

test('a restore schedules the reminders again', async () => {
  const { content } = parseDocument(await exportDocument(await createTestAccount(GYM_STATEMENT)));
  const account = await createTestAccount();
  account.dispatch(restoreExport(content));
  await flushPromises();
  expect(account.services.reminderScheduler.scheduledReminders).toHaveLength(3);
});

test('the next launch deletes the export file', async () => {
  const account = await createUsedAccount();
  await account.dispatch(exportAllData());
  account.dispatch(launchApp());
  expect(account.services.files.cachedExport).toBeNull();
});

describe('restore refuses', () => {
  test.each([
    ['a statement', 'foreign', () => GYM_STATEMENT],
    ['the JSON of another app', 'foreign', () => '{"schemaVersion":1}'],
    ['an empty file', 'foreign', () => ''],
    ['a newer export', 'newer', (document) => JSON.stringify({ ...document, schemaVersion: 2 })],
    ['a truncated export', 'damaged', (document) => JSON.stringify(document).slice(0, 900)],
    [
      'an export without a table',
      'damaged',
      (document) => JSON.stringify({ ...document, flags: undefined }),
    ],
    [
      'an export with an impossible date',
      'damaged',
      (document) => JSON.stringify(document).replace('"date":"2026-11-15"', '"date":"2026-11-31"'),
    ],
  ])('%s as %s', async (_name, refusalName, createText) => {
    const account = await createUsedAccount();
    account.services.files.nextPick = {
      fileName: 'export.json',
      bytes: encodeText(createText(await exportDocument(account))),
    };
    expect(await account.dispatch(pickExportFile())).toEqual({
      refusal: RESTORE_REFUSALS[refusalName],
    });
  });

  test('a file over 150 MB', async () => {
    const account = await createTestAccount();
    account.services.files.nextPick = {
      fileName: 'export.json',
      bytes: new Uint8Array(151 * 1024 * 1024),
    };
    expect(await account.dispatch(pickExportFile())).toEqual({
      refusal: RESTORE_REFUSALS.tooLarge,
    });
  });

  test('dangling references, and changes nothing', async () => {
    const account = await createUsedAccount();
    const expectedTables = account.readTables();
    const { content } = parseDocument({ ...(await exportDocument(account)), imports: [] });

    expect(account.dispatch(restoreExport(content))).toBe(RESTORE_REFUSALS.damaged);
    expect(account.readTables()).toEqual(expectedTables);
  });
});

describe('Delete Account', () => {
  test('leaves no imported text or name in the database file', async () => {
    const account = await createUsedAccount();
    expect(readFileText(account)).toMatch(/QUICKLOAN/);
    await account.dispatch(deleteAllData());
    expect(readFileText(account)).not.toMatch(/QUICKLOAN|RIVER GYM|40021877|A Holder|62000000001/i);
  });

  test('removes reminders, delivered notifications and cached files', async () => {
    const account = await createTestAccount(GYM_STATEMENT);
    await account.dispatch(exportAllData());
    account.services.reminderScheduler.hasDeliveredNotifications = true;

    await account.dispatch(deleteAllData());

    expect(account.services).toMatchObject({
      reminderScheduler: { scheduledReminders: [], hasDeliveredNotifications: false },
      files: { cachedExport: null },
    });
  });

  test('deletes the cached files even when notifications cannot be dismissed', async () => {
    silenceWarnings();
    const account = await createTestAccount(GYM_STATEMENT);
    await account.dispatch(exportAllData());
    jest
      .spyOn(account.services.reminderScheduler, 'dismissDelivered')
      .mockRejectedValue(new Error('unavailable'));

    await account.dispatch(deleteAllData());

    expect(account.services.files.cachedExport).toBeNull();
  });
});

test('an undone import leaves no description in the database file', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  await account.dispatch(undoImport(account.getSnapshot().imports[0].id, () => undefined));
  await flushPromises();
  expect(readFileText(account)).not.toMatch(/RIVER GYM/i);
});
