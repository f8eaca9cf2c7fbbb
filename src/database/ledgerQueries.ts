import type { ClassifiedTransaction } from '../domain/detection/classification';
import type { StatementImport } from '../domain/ledger';
import type { LedgerRow } from '../domain/statement/types';
import { deleteRows, insertRows, updateRows } from './rows';
import type { SqlDatabase } from './sqlDatabase';
import { importLinksTable, importsTable, transactionsTable } from './tables';

export type ClassifiedLedgerRow = LedgerRow &
  Pick<ClassifiedTransaction, 'normalizedKey' | 'reference'>;

/** A saved row that stays when the import that added it is undone, in another import's wording. */
interface InheritedRow extends LedgerRow {
  importId: string;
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
  newRows: ClassifiedLedgerRow[],
  matchedRows: LedgerRow[],
): void {
  const importId = statementImport.id;
  insertRows(database, importsTable, [statementImport]);
  insertRows(
    database,
    transactionsTable,
    newRows.map((row) => ({
      ...row,
      importId,
      direction: row.amountCents < 0 ? ('debit' as const) : ('credit' as const),
      debitId: null,
      isReturned: false,
    })),
  );
  insertRows(database, importLinksTable, [
    ...newRows.map(({ id }) => ({ importId, transactionId: id, description: null, hash: null })),
    ...matchedRows.map(({ id, description, hash }) => ({
      importId,
      transactionId: id,
      description,
      hash,
    })),
  ]);
}

/** Counts the transactions that no other import holds, which undoing `importId` removes. */
export function countExclusiveTransactions(database: SqlDatabase, importId: string): number {
  const [row] = database.getAllSync<{ transactionCount: number }>(
    `SELECT COUNT(*) AS transactionCount FROM transactions WHERE importId = ?1 AND NOT EXISTS
       (SELECT 1 FROM importLinks WHERE transactionId = id AND importLinks.importId != ?1)`,
    [importId],
  );
  return row?.transactionCount ?? 0;
}

/** Returns the ledger as it will be once `importId` is undone. */
export function readLedgerWithoutImport(database: SqlDatabase, importId: string): InheritedRow[] {
  // With MIN(), SQLite takes the other link columns from the earliest remaining link.
  return database.getAllSync<InheritedRow>(
    `SELECT id, importId, date, description, amountCents, hash, NULL AS linkRowId
     FROM transactions WHERE importId != ?1
     UNION ALL
     SELECT id, link.importId, date, COALESCE(link.description, transactions.description),
            amountCents, COALESCE(link.hash, transactions.hash), MIN(link.rowid)
     FROM transactions JOIN importLinks AS link ON transactionId = id AND link.importId != ?1
     WHERE transactions.importId = ?1 GROUP BY id`,
    [importId],
  );
}

/** Deletes an import and the rows that it alone held. `remainingRows` is the ledger without it. */
export function deleteImport(
  database: SqlDatabase,
  importId: string,
  remainingRows: (InheritedRow & ClassifiedLedgerRow)[],
): void {
  const addedIds = new Set(
    database
      .getAllSync<{ id: string }>('SELECT id FROM transactions WHERE importId = ?', [importId])
      .map(({ id }) => id),
  );
  const inheritedRows = remainingRows.filter(({ id }) => addedIds.has(id));
  for (const { id, importId: heirId, description, normalizedKey, reference } of inheritedRows) {
    updateRows(
      database,
      transactionsTable,
      { id },
      { importId: heirId, description, normalizedKey, reference },
    );
  }
  deleteRows(database, transactionsTable, { importId });
  deleteRows(database, importsTable, { id: importId });
  // A row keeps its hash when another row already has the inherited one.
  for (const { id, hash } of inheritedRows) {
    database.runSync('UPDATE OR IGNORE transactions SET hash = ? WHERE id = ?', [hash, id]);
  }
}
