import { readSnapshot } from '../database/snapshot';
import { toCalendarDate } from '../domain/calendarDate';
import { launchFailed, snapshotLoaded } from './appSlice';
import { commitChange } from './commitChange';
import { rebuildReminders } from './reminderThunks';
import type { AppThunk } from './store';

/** Opens the database and rebuilds the state from it. A failure leaves the file untouched. */
export function launchApp(): AppThunk {
  return (dispatch, _getState, { services }) => {
    try {
      dispatch(refreshForToday());
    } catch (error) {
      console.warn('Database launch failed', error);
      dispatch(launchFailed());
    }
    services.files.deleteCachedFiles().catch((error: unknown) => {
      console.warn('Cached file deletion failed', error);
    });
  };
}

/** Recomputes next dates, flags and reminders for the current date. */
export function refreshForToday(): AppThunk {
  return (dispatch, _getState, { services, getDatabase }) => {
    const database = getDatabase();
    try {
      dispatch(commitChange(() => undefined));
    } catch (error) {
      // A phone with full storage can still show, export and delete what it has.
      console.warn('Derived data refresh failed', error);
      const today = toCalendarDate(services.getNow());
      dispatch(snapshotLoaded({ snapshot: readSnapshot(database), today }));
      void dispatch(rebuildReminders());
    }
  };
}
