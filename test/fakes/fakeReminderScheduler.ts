import type { Reminder } from '../../src/domain/reminders';
import type {
  NotificationPermission,
  ReminderScheduler,
  ReminderTap,
} from '../../src/services/types';

const IOS_PENDING_LIMIT = 64;

export interface FakeReminderScheduler extends ReminderScheduler {
  scheduledReminders: (Reminder & { notificationId: string })[];
  permissionValue: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  /** When set, `schedule` rejects with it. */
  scheduleError: Error | null;
  hasDeliveredNotifications: boolean;
  emitTap(tap: ReminderTap): void;
}

/** Behaves as iOS does: it rejects a past trigger and silently drops all after the 64th. */
export function createFakeReminderScheduler(getNow: () => Date): FakeReminderScheduler {
  let nextId = 1;
  let tapListener: ((tap: ReminderTap) => void) | null = null;
  let pendingTap: ReminderTap | null = null;

  const scheduler: FakeReminderScheduler = {
    scheduledReminders: [],
    permissionValue: 'granted',
    promptAnswer: 'granted',
    scheduleError: null,
    hasDeliveredNotifications: false,
    async schedule(reminder) {
      if (scheduler.scheduleError) throw scheduler.scheduleError;
      if (scheduler.permissionValue !== 'granted') return null;
      if (reminder.triggerAt <= getNow()) {
        throw new Error(`triggerAt ${reminder.triggerAt.toISOString()} is in the past`);
      }
      const notificationId = `notification-${nextId++}`;
      if (scheduler.scheduledReminders.length < IOS_PENDING_LIMIT) {
        scheduler.scheduledReminders.push({ ...reminder, notificationId });
      }
      return notificationId;
    },
    async cancel(notificationId) {
      scheduler.scheduledReminders = scheduler.scheduledReminders.filter(
        (reminder) => reminder.notificationId !== notificationId,
      );
    },
    async cancelAll() {
      scheduler.scheduledReminders = [];
    },
    permission: async () => scheduler.permissionValue,
    async requestPermission() {
      if (scheduler.permissionValue === 'requestable') {
        scheduler.permissionValue = scheduler.promptAnswer;
      }
      return scheduler.permissionValue;
    },
    async dismissDelivered() {
      scheduler.hasDeliveredNotifications = false;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) listener(pendingTap);
      pendingTap = null;
      return () => {
        tapListener = null;
      };
    },
    emitTap(tap) {
      if (tapListener) tapListener(tap);
      else pendingTap = tap;
    },
  };
  return scheduler;
}
