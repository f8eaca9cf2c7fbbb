import { deleteRows, updateRows } from '../database/rows';
import type { SqlDatabase } from '../database/sqlDatabase';
import { debitsTable, disputesTable, flagsTable } from '../database/tables';
import type { Timestamp } from '../domain/calendarDate';
import type { DebitState, RecurringDebit } from '../domain/debit';
import { commitChange } from './commitChange';
import type { AppThunk } from './store';

export function writeDebitState(
  database: SqlDatabase,
  debitId: string,
  state: DebitState,
  stateChangedAt: Timestamp,
): void {
  const lockedAt = state === 'locked' ? stateChangedAt : null;
  updateRows(database, debitsTable, { id: debitId }, { state, lockedAt, stateChangedAt });
}

export function setDebitState(debitId: string, state: DebitState): AppThunk {
  return commitChange((database, { now }) => writeDebitState(database, debitId, state, now));
}

/** Undoes a state change, given the debit as it was before it. */
export function revertDebitState({
  id,
  state,
  lockedAt,
  stateChangedAt,
}: RecurringDebit): AppThunk {
  return commitChange((database) =>
    updateRows(database, debitsTable, { id }, { state, lockedAt, stateChangedAt }),
  );
}

export function renameDebit(debitId: string, merchantName: string): AppThunk {
  return commitChange((database) =>
    updateRows(database, debitsTable, { id: debitId }, { merchantName, isNameEdited: true }),
  );
}

/** Hides the debit until it is charged again. Its flags and reminders go with the refresh. */
export function deleteDebit({ id, lastDate }: RecurringDebit): AppThunk {
  return commitChange((database) => {
    updateRows(database, debitsTable, { id }, { deletedThroughDate: lastDate });
    deleteRows(database, disputesTable, { debitId: id });
  });
}

export function setFlagDismissed(flagId: string, dismissed: boolean): AppThunk {
  return commitChange((database) =>
    updateRows(database, flagsTable, { id: flagId }, { dismissed }),
  );
}
