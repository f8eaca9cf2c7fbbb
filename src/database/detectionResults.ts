import type { DetectedDebit } from '../domain/detection/debitDetection';
import { reconcileDebits } from '../domain/detection/debitReconciliation';
import { groupBy } from '../domain/collections';
import type { RecurringDebit } from '../domain/debit';
import type { ChangeContext } from './derivedData';
import { deleteRows, insertRows, selectRows, updateRows } from './rows';
import { readCharges } from './snapshot';
import type { SqlDatabase } from './sqlDatabase';
import { debitsTable, disputesTable, flagsTable } from './tables';

/** Makes the saved debits and their charges match `detectedDebits`, keeping the user's decisions. */
export function saveDetectedDebits(
  database: SqlDatabase,
  detectedDebits: DetectedDebit[],
  { now, createId }: ChangeContext,
): void {
  const savedDebits = selectRows(database, debitsTable);
  const { debits, debitIdByTransactionId, mergedDebitIds } = reconcileDebits({
    detectedDebits,
    savedDebits,
    savedCharges: readCharges(database),
    actedOnDebitIds: readActedOnDebitIds(database),
    now,
    createId,
  });

  upsertDebits(database, debits, savedDebits);
  assignCharges(database, debitIdByTransactionId, detectedDebits);
  for (const [absorbedId, survivorId] of mergedDebitIds) {
    updateRows(database, disputesTable, { debitId: absorbedId }, { debitId: survivorId });
    transferDismissals(database, absorbedId, survivorId);
  }
  const remainingIds = new Set(debits.map(({ id }) => id));
  for (const { id } of savedDebits) {
    if (!remainingIds.has(id)) deleteRows(database, debitsTable, { id });
  }
}

function readActedOnDebitIds(database: SqlDatabase): Set<string> {
  const rows = database.getAllSync<{ id: string }>(
    `SELECT id FROM recurringDebits
     WHERE isNameEdited OR stateChangedAt IS NOT NULL OR deletedThroughDate IS NOT NULL
     UNION SELECT debitId FROM flags WHERE dismissed
     UNION SELECT debitId FROM disputes`,
    [],
  );
  return new Set(rows.map(({ id }) => id));
}

function upsertDebits(
  database: SqlDatabase,
  debits: RecurringDebit[],
  savedDebits: RecurringDebit[],
): void {
  const savedIds = new Set(savedDebits.map(({ id }) => id));
  for (const debit of debits) {
    if (savedIds.has(debit.id)) updateRows(database, debitsTable, { id: debit.id }, debit);
    else insertRows(database, debitsTable, [debit]);
  }
}

function assignCharges(
  database: SqlDatabase,
  debitIdByTransactionId: Map<string, string>,
  detectedDebits: DetectedDebit[],
): void {
  const updateTransactions = (column: string, value: string | number, ids: string[]): void => {
    database.runSync(
      `UPDATE transactions SET ${column} = ? WHERE id IN (SELECT value FROM json_each(?))`,
      [value, JSON.stringify(ids)],
    );
  };
  database.runSync('UPDATE transactions SET debitId = NULL WHERE debitId IS NOT NULL', []);
  for (const [debitId, entries] of groupBy([...debitIdByTransactionId], ([, id]) => id)) {
    updateTransactions(
      'debitId',
      debitId,
      entries.map(([transactionId]) => transactionId),
    );
  }
  updateTransactions(
    'isReturned',
    0,
    detectedDebits.flatMap((debit) => debit.transactionIds),
  );
  updateTransactions(
    'isReturned',
    1,
    detectedDebits.flatMap((debit) => debit.returnedTransactionIds),
  );
}

function transferDismissals(database: SqlDatabase, absorbedId: string, survivorId: string): void {
  for (const flag of selectRows(database, flagsTable, { debitId: absorbedId, dismissed: true })) {
    const { id, type, evidenceKey } = flag;
    deleteRows(database, flagsTable, { debitId: survivorId, type, evidenceKey });
    updateRows(database, flagsTable, { id }, { debitId: survivorId });
  }
}
