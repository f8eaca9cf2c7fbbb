import { deleteRows, insertRows, selectRows, updateRows } from '../database/rows';
import { runInTransaction, type SqlDatabase } from '../database/sqlDatabase';
import { debitsTable, disputesTable } from '../database/tables';
import type { Dispute, DisputeDraft } from '../domain/dispute/types';
import { disputesLoaded } from './appSlice';
import { commitChange } from './commitChange';
import { writeDebitState } from './debitThunks';
import type { AppThunk } from './store';

/** Runs as the user types. Nothing derives from a draft, so it skips `commitChange`. */
export function saveDisputeDraft(draft: DisputeDraft): AppThunk {
  return (dispatch, _getState, { services, getDatabase }) => {
    const database = getDatabase();
    const createdAt = services.getNow().toISOString();
    runInTransaction(database, () =>
      replaceDraft(database, {
        ...draft,
        id: services.createId(),
        createdAt,
        sent: false,
        sentAt: null,
        withdrawnAt: null,
      }),
    );
    dispatch(disputesLoaded(selectRows(database, disputesTable)));
  };
}

/** Returns the id of the sent dispute. */
export function markDisputeSent(draft: DisputeDraft): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const id = services.createId();
    dispatch(
      commitChange((database, { now }) => {
        replaceDraft(database, {
          ...draft,
          id,
          createdAt: now,
          sent: true,
          sentAt: now,
          withdrawnAt: null,
        });
        writeDebitState(database, draft.debitId, 'disputed', now);
      }),
    );
    return id;
  };
}

/** Keeps the letter. The debit becomes active again once none of its disputes stands. */
export function withdrawDispute({ id, debitId }: Dispute): AppThunk {
  return commitChange((database, { now }) => {
    updateRows(database, disputesTable, { id }, { withdrawnAt: now });
    const openDisputes = selectRows(database, disputesTable, {
      debitId,
      sent: true,
      withdrawnAt: null,
    });
    const [debit] = selectRows(database, debitsTable, { id: debitId });
    if (openDisputes.length === 0 && debit?.state === 'disputed') {
      writeDebitState(database, debitId, 'active', now);
    }
  });
}

function replaceDraft(database: SqlDatabase, dispute: Dispute): void {
  deleteRows(database, disputesTable, { debitId: dispute.debitId, sent: false });
  insertRows(database, disputesTable, [dispute]);
}
