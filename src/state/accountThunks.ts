import { readAllTables, replaceAllTables } from '../database/exportTables';
import { compactDatabase, recreateSchema } from '../database/schema';
import { isConstraintError } from '../database/sqlDatabase';
import { toCalendarDate } from '../domain/calendarDate';
import {
  MAX_EXPORT_BYTES,
  parseExport,
  RESTORE_REFUSALS,
  serializeExport,
  type ExportContent,
} from '../domain/exportFile';
import type { FileRefusal } from '../domain/statement/types';
import { sealsSeen } from './appSlice';
import { commitChange } from './commitChange';
import { rebuildReminders } from './reminderThunks';
import type { AppThunk } from './store';

export function exportAllData(): AppThunk<Promise<'shared' | 'unavailable'>> {
  return async (_dispatch, _getState, { services, getDatabase }) => {
    const now = services.getNow();
    const jsonText = serializeExport({
      exportedAt: now.toISOString(),
      ...readAllTables(getDatabase()),
    });
    return services.files.shareExport(`wagter-${toCalendarDate(now)}.json`, jsonText);
  };
}

/** Picks and validates an export, changing nothing. Returns null when the pick is cancelled. */
export function pickExportFile(): AppThunk<
  Promise<{ content: ExportContent } | { refusal: FileRefusal } | null>
> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const pick = await services.files.pickFile(MAX_EXPORT_BYTES);
      if (pick.status === 'cancelled') return null;
      if (pick.status === 'tooLarge') return { refusal: RESTORE_REFUSALS.tooLarge };
      return parseExport(pick.bytes);
    } catch (error) {
      console.warn('Export file read failed', error);
      return { refusal: RESTORE_REFUSALS.unreadable };
    }
  };
}

/** Replaces all data, or returns a refusal and changes nothing when the rows contradict each other. */
export function restoreExport(content: ExportContent): AppThunk<FileRefusal | null> {
  return (dispatch) => {
    try {
      dispatch(commitChange((database) => replaceAllTables(database, content)));
    } catch (error) {
      if (isConstraintError(error)) return RESTORE_REFUSALS.damaged;
      throw error;
    }
    dispatch(sealsSeen());
    return null;
  };
}

/** Wipes every table, reminder, delivered notification and cached file. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, getDatabase }) => {
    dispatch(commitChange(recreateSchema));
    dispatch(sealsSeen());
    const cleanUpSteps = [
      () => dispatch(rebuildReminders()),
      () => services.reminderScheduler.dismissDelivered(),
      () => services.files.deleteCachedFiles(),
      () => compactDatabase(getDatabase()),
    ];
    // One failing step must not leave the data of another behind.
    for (const runStep of cleanUpSteps) {
      try {
        await runStep();
      } catch (error) {
        console.warn('Account clean-up step failed', error);
      }
    }
  };
}
