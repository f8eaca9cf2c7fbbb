import type { SavedTransaction, StatementImport } from '../domain/ledger';
import type { LedgerRow } from '../domain/statement/types';
import { deleteRows, insertRows, updateRows } from './rows';
import type { SqlDatabase } from './sqlDatabase';
import { importLinksTable, importsTable, transactionsTable } from './tables';

export type KeyedLedgerRow = LedgerRow & Pick<SavedTransaction, 'normalizedKey' | 'reference'>;

/** A row that stays when the import that added it is undone, in the wording of `nextImportId`. */
interface RetainedRow extends LedgerRow {
  nextImportId: string;
}

export function readLedger(database: SqlDatabase): LedgerRow[] {
  return database.getAllSync<LedgerRow>(
    'SELECT id, date, description, amountCents, hash FROM transactions ORDER BY rowid',
    [],
  );
}

/** Saves an import, its `newRows`, and its links to the already saved `matchedRows`. */
export function insertImport(
  database: SqlDatabase,
  statementImport: StatementImport,
  newRows: KeyedLedgerRow[],
  matchedRows: LedgerRow[],
): void {
  const importId = statementImport.id;
  const transactions = newRows.map(
    ({ id, date, description, normalizedKey, amountCents, reference, hash }): SavedTransaction => ({
      id,
      importId,
      date,
      description,
      normalizedKey,
      amountCents,
      direction: amountCents < 0 ? 'debit' : 'credit',
      reference,
      hash,
      debitId: null,
      isReturned: false,
    }),
  );
  const links = matchedRows.map(({ id, description, hash }) => ({
    importId,
    transactionId: id,
    description,
    hash,
  }));
  insertRows(database, importsTable, [statementImport]);
  insertRows(database, transactionsTable, transactions);
  insertRows(database, importLinksTable, links);
}

/** Counts the transactions that no other import holds, which undoing `importId` removes. */
export function countExclusiveTransactions(database: SqlDatabase, importId: string): number {
  const [row] = database.getAllSync<{ transactionCount: number }>(
    `SELECT COUNT(*) AS transactionCount FROM transactions
     WHERE importId = ? AND id NOT IN (SELECT transactionId FROM importLinks)`,
    [importId],
  );
  return row?.transactionCount ?? 0;
}

/** Returns the ledger as it will be once `importId` is undone. */
export function readLedgerWithoutImport(
  database: SqlDatabase,
  importId: string,
): { otherRows: LedgerRow[]; retainedRows: RetainedRow[] } {
  return {
    otherRows: database.getAllSync<LedgerRow>(
      'SELECT id, date, description, amountCents, hash FROM transactions WHERE importId != ?',
      [importId],
    ),
    // With MIN(), SQLite takes the other link columns from the earliest link.
    retainedRows: database.getAllSync<RetainedRow>(
      `SELECT id, date, link.description, amountCents, link.hash,
              link.importId AS nextImportId, MIN(link.rowid)
       FROM transactions JOIN importLinks AS link ON transactionId = id
       WHERE transactions.importId = ? GROUP BY id`,
      [importId],
    ),
  };
}

/** Deletes an import and the rows that it alone held, and hands `retainedRows` to their next import. */
export function deleteImport(
  database: SqlDatabase,
  importId: string,
  retainedRows: (RetainedRow & KeyedLedgerRow)[],
): void {
  for (const { id, nextImportId, description, normalizedKey, reference } of retainedRows) {
    updateRows(
      database,
      transactionsTable,
      { id },
      { importId: nextImportId, description, normalizedKey, reference },
    );
    deleteRows(database, importLinksTable, { transactionId: id, importId: nextImportId });
  }
  deleteRows(database, transactionsTable, { importId });
  deleteRows(database, importsTable, { id: importId });
  // A row keeps its hash when another row already has the new one.
  for (const { id, hash } of retainedRows) {
    database.runSync('UPDATE OR IGNORE transactions SET hash = ? WHERE id = ?', [hash, id]);
  }
}
