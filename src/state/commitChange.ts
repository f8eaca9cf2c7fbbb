import { refreshDerivedData, type ChangeContext } from '../database/derivedData';
import { runInTransaction, type SqlDatabase } from '../database/sqlDatabase';
import { toCalendarDate } from '../domain/calendarDate';
import { snapshotLoaded } from './appSlice';
import { rebuildReminders } from './reminderThunks';
import type { AppThunk } from './store';

/**
 * The one path of a change: a transaction that applies it and refreshes the derived data, then
 * the state reload, then the reminder rebuild. Throws, with nothing changed, when the write fails.
 */
export function commitChange(
  applyChange: (database: SqlDatabase, context: ChangeContext) => void,
): AppThunk {
  return (dispatch, _getState, { services, getDatabase }) => {
    const database = getDatabase();
    const now = services.getNow();
    const context = {
      now: now.toISOString(),
      today: toCalendarDate(now),
      createId: services.createId,
    };
    const snapshot = runInTransaction(database, () => {
      applyChange(database, context);
      return refreshDerivedData(database, context);
    });
    dispatch(snapshotLoaded({ snapshot, today: context.today }));
    void dispatch(rebuildReminders());
  };
}
