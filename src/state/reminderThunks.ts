import { replaceRows } from '../database/rows';
import { runInTransaction } from '../database/sqlDatabase';
import { remindersTable } from '../database/tables';
import { planReminders, type ScheduledReminder } from '../domain/reminders';
import { notificationPermissionRead } from './appSlice';
import type { AppThunk } from './store';

/** Replaces every reminder. Never rejects: after a failure, the next change or launch tries again. */
export function rebuildReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, getDatabase, enqueueReminderTask }) => {
    const { reminderScheduler } = services;
    const { snapshot } = getState();
    // A newer snapshot has its own rebuild in the queue.
    const isSuperseded = (): boolean => getState().snapshot.debits !== snapshot.debits;

    const replaceReminders = async (): Promise<void> => {
      if (isSuperseded()) return;
      await reminderScheduler.cancelAll();
      const permission = await reminderScheduler.permission();
      dispatch(notificationPermissionRead(permission));

      const { debits, settings } = snapshot;
      const reminders =
        settings.notificationsEnabled && permission === 'granted'
          ? planReminders(debits, settings.reminderTime, services.getNow())
          : [];
      const rows: ScheduledReminder[] = [];
      for (const reminder of reminders) {
        const notificationId = await reminderScheduler.schedule(reminder);
        if (isSuperseded()) return;
        if (notificationId === null) continue;
        rows.push(
          ...reminder.debitIds.map((debitId) => ({ debitId, date: reminder.date, notificationId })),
        );
      }
      const database = getDatabase();
      runInTransaction(database, () => replaceRows(database, remindersTable, rows));
    };

    return enqueueReminderTask(replaceReminders).catch((error: unknown) => {
      console.warn('Reminder rebuild failed', error);
    });
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(notificationPermissionRead(await services.reminderScheduler.requestPermission()));
    await dispatch(rebuildReminders());
  };
}
