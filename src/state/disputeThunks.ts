import { deleteRows, insertRows, selectRows, updateRows } from '../database/rows';
import { runInTransaction, type SqlDatabase } from '../database/sqlDatabase';
import { debitsTable, disputesTable } from '../database/tables';
import type { Dispute, DisputeDraft } from '../domain/dispute/types';
import { disputesLoaded } from './appSlice';
import { commitChange } from './commitChange';
import { writeDebitState } from './debitThunks';
import type { AppThunk } from './store';

const UNSENT_FIELDS = {
  sent: false,
  sentAt: null,
  withdrawnAt: null,
  previousState: null,
  previousStateChangedAt: null,
};

/** Runs as the user types. Nothing derives from a draft, so it skips `commitChange`. */
export function saveDisputeDraft(draft: DisputeDraft): AppThunk {
  return (dispatch, _getState, { services, getDatabase }) => {
    const database = getDatabase();
    const createdAt = services.getNow().toISOString();
    runInTransaction(database, () =>
      replaceDraft(database, { ...draft, ...UNSENT_FIELDS, id: services.createId(), createdAt }),
    );
    dispatch(disputesLoaded(selectRows(database, disputesTable)));
  };
}

export function discardDisputeDraft(debitId: string): AppThunk {
  return commitChange((database) => deleteRows(database, disputesTable, { debitId, sent: false }));
}

/** Returns the id of the sent dispute. */
export function markDisputeSent(draft: DisputeDraft): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const id = services.createId();
    dispatch(
      commitChange((database, { now }) => {
        const previousFields = readUndisputedState(database, draft.debitId);
        replaceDraft(database, {
          ...draft,
          ...previousFields,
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

/** Keeps the letter. Once none of its disputes stands, the debit returns to its earlier state. */
export function withdrawDispute({
  id,
  debitId,
  previousState,
  previousStateChangedAt,
}: Dispute): AppThunk {
  return commitChange((database, { now }) => {
    updateRows(database, disputesTable, { id }, { withdrawnAt: now });
    const [debit] = selectRows(database, debitsTable, { id: debitId });
    if (debit?.state === 'disputed' && listStandingDisputes(database, debitId).length === 0) {
      writeDebitState(database, debitId, previousState ?? 'active', previousStateChangedAt ?? now);
    }
  });
}

function listStandingDisputes(database: SqlDatabase, debitId: string): Dispute[] {
  return selectRows(database, disputesTable, { debitId, sent: true, withdrawnAt: null });
}

/** Returns the state that the debit had before it was disputed, also when it already is. */
function readUndisputedState(
  database: SqlDatabase,
  debitId: string,
): Pick<Dispute, 'previousState' | 'previousStateChangedAt'> {
  const [debit] = selectRows(database, debitsTable, { id: debitId });
  if (debit && debit.state !== 'disputed') {
    return { previousState: debit.state, previousStateChangedAt: debit.stateChangedAt };
  }
  const { previousState, previousStateChangedAt } =
    listStandingDisputes(database, debitId).at(-1) ?? UNSENT_FIELDS;
  return { previousState, previousStateChangedAt };
}

function replaceDraft(database: SqlDatabase, dispute: Dispute): void {
  deleteRows(database, disputesTable, { debitId: dispute.debitId, sent: false });
  insertRows(database, disputesTable, [dispute]);
}
