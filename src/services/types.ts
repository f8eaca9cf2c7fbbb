import type { SqlDatabase } from '../database/sqlDatabase';
import type { CalendarDate } from '../domain/calendarDate';
import type { Reminder } from '../domain/reminders';

/** `requestable`: the system prompt can still be shown. `blocked`: only system settings help. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface ReminderTap {
  debitIds: string[];
  date: CalendarDate;
}

export interface ReminderScheduler {
  /** Returns the notification id, or null without scheduling when permission is not granted. */
  schedule(reminder: Reminder): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Removes the notifications that were already delivered. */
  dismissDelivered(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (tap: ReminderTap) => void): () => void;
}

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

/** `unconfirmed`: a mail app opened, but the platform cannot tell whether the user sent it. */
export type MailOutcome = 'sent' | 'cancelled' | 'unconfirmed' | 'unavailable';

export interface MailService {
  composeMail(message: MailMessage): Promise<MailOutcome>;
}

export type FilePickResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

export interface FileService {
  /** Reads nothing from a file larger than `maxSizeBytes`. Rejects when the read fails. */
  pickFile(maxSizeBytes: number): Promise<FilePickResult>;
  /** Replaces any earlier export in the cache directory, then opens the share sheet. */
  shareExport(fileName: string, jsonText: string): Promise<'shared' | 'unavailable'>;
  deleteExport(): Promise<void>;
  /** Deletes the export and every copy of a picked file. */
  deleteCachedFiles(): Promise<void>;
}

export interface DeviceService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Never rejects: a device without haptics does nothing. */
  playHaptic(kind: 'selection' | 'success'): void;
  hideSplashScreen(): void;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}

/** Everything outside the app's own code. An entry point builds these and passes them to `App`. */
export interface Services {
  /** Throws when the database file cannot be opened. */
  openDatabase(): SqlDatabase;
  getNow(): Date;
  createId(): string;
  reminderScheduler: ReminderScheduler;
  mail: MailService;
  files: FileService;
  device: DeviceService;
}
