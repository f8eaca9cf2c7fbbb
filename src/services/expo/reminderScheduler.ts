import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Reminder } from '../../domain/reminders';
import type { NotificationPermission, ReminderScheduler, ReminderTap } from '../types';

const CHANNEL_ID = 'debit-reminders';

const reminderTapSchema = z.object({ debitIds: z.array(z.string()), date: z.iso.date() });

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    permission: getPermission,
    requestPermission,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}

async function scheduleReminder(reminder: Reminder): Promise<string | null> {
  // expo-notifications schedules without checking the permission.
  if ((await getPermission()) !== 'granted') return null;

  const { debitIds, date, triggerAt, title, body } = reminder;
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { debitIds, date } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/**
 * Android 13 reports a permission that was never requested as `denied` with `canAskAgain`. With
 * `granted` and a `denied` status, notifications are off in the system settings and no prompt helps.
 */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

/** Idempotent. Android keeps the user's changes to an existing channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Debit reminders',
    description: 'On the morning a debit is due',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/**
 * The library stores each response before it emits the event, so the launch tap can arrive both
 * ways. Reading only the stored response, and clearing it, reports each tap once.
 */
function subscribeToTaps(listener: (tap: ReminderTap) => void): () => void {
  function reportStoredTap(): void {
    const response = Notifications.getLastNotificationResponse();
    Notifications.clearLastNotificationResponse();
    const parsedTap = reminderTapSchema.safeParse(response?.notification.request.content.data);
    if (parsedTap.success) listener(parsedTap.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportStoredTap);
  reportStoredTap();
  return () => subscription.remove();
}
