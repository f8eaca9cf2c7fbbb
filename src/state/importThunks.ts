import { saveDetectedDebits } from '../database/detectionResults';
import {
  countExclusiveTransactions,
  deleteImport,
  insertImport,
  readLedger,
  readLedgerWithoutImport,
  type KeyedLedgerRow,
} from '../database/ledgerQueries';
import type { Period } from '../domain/calendarDate';
import type { ProgressReporter } from '../domain/chunks';
import {
  classifyTransactions,
  type ClassifiedTransaction,
} from '../domain/detection/classification';
import { detectDebits } from '../domain/detection/debitDetection';
import { describeWatchlistChanges, type WatchlistChanges } from '../domain/importSummary';
import type { SealId } from '../domain/seals';
import { matchSavedTransactions } from '../domain/statement/duplicateMatching';
import { hashTransactions } from '../domain/statement/transactionHash';
import type {
  ColumnMap,
  DuplicateMatch,
  LedgerRow,
  SkippedRow,
  StatementReading,
} from '../domain/statement/types';
import { sealsSeen } from './appSlice';
import { commitChange } from './commitChange';
import type { AppThunk } from './store';

/** What saving a reading would do. Preparing one changes nothing. */
export interface ImportPlan extends DuplicateMatch {
  period: Period;
  skippedRows: SkippedRow[];
}

export interface ImportSummary extends WatchlistChanges {
  addedTransactionCount: number;
  /** Already imported rows included. */
  skippedRowCount: number;
  earnedSealIds: SealId[];
}

/** Returns null when `reading` has a problem that the user must resolve first. */
export function planImport(
  reading: StatementReading,
  reportProgress: ProgressReporter,
): AppThunk<Promise<ImportPlan | null>> {
  return async (_dispatch, _getState, { getDatabase }) => {
    const { period, skippedRows, problem } = reading;
    if (problem || !period) return null;
    const transactions = await hashTransactions(reading.transactions, reportProgress);
    return {
      period,
      skippedRows,
      ...matchSavedTransactions(transactions, readLedger(getDatabase())),
    };
  };
}

export function saveImport(
  fileName: string,
  columnMap: ColumnMap,
  plan: ImportPlan,
  reportProgress: ProgressReporter,
): AppThunk<Promise<ImportSummary>> {
  return async (dispatch, getState, { services, getDatabase }) => {
    const { period, skippedRows, newTransactions, matchedRows } = plan;
    const newRows = newTransactions.map((row) => ({ ...row, id: services.createId() }));
    const ledger = await classifyTransactions(
      [...newRows, ...readLedger(getDatabase())],
      reportProgress,
    );
    const detectedDebits = detectDebits(ledger);
    const skippedCount = skippedRows.length + matchedRows.length;

    const snapshotBefore = getState().snapshot;
    dispatch(
      commitChange((database, context) => {
        const statementImport = {
          id: context.createId(),
          fileName,
          importedAt: context.now,
          columnMap,
          rowCount: newRows.length + matchedRows.length,
          skippedCount,
          ...period,
        };
        insertImport(database, statementImport, attachKeys(newRows, ledger), matchedRows);
        saveDetectedDebits(database, detectedDebits, context);
      }),
    );
    // The summary shows the seals, in place of the announcement.
    const earnedSealIds = getState().unseenSealIds;
    dispatch(sealsSeen());
    return {
      earnedSealIds,
      addedTransactionCount: newRows.length,
      skippedRowCount: skippedCount,
      ...describeWatchlistChanges(snapshotBefore, getState().snapshot),
    };
  };
}

export function countUndoableTransactions(importId: string): AppThunk<number> {
  return (_dispatch, _getState, { getDatabase }) =>
    countExclusiveTransactions(getDatabase(), importId);
}

/** Removes an import and the transactions that no other import holds, then detects again. */
export function undoImport(
  importId: string,
  reportProgress: ProgressReporter,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getDatabase }) => {
    const { otherRows, retainedRows } = readLedgerWithoutImport(getDatabase(), importId);
    const ledger = await classifyTransactions([...otherRows, ...retainedRows], reportProgress);
    const detectedDebits = detectDebits(ledger);
    dispatch(
      commitChange((database, context) => {
        deleteImport(database, importId, attachKeys(retainedRows, ledger));
        saveDetectedDebits(database, detectedDebits, context);
      }),
    );
  };
}

function attachKeys<Row extends LedgerRow>(
  rows: Row[],
  ledger: ClassifiedTransaction[],
): (Row & KeyedLedgerRow)[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ledger.flatMap(({ id, normalizedKey, reference }) => {
    const row = rowsById.get(id);
    return row ? [{ ...row, normalizedKey, reference }] : [];
  });
}
