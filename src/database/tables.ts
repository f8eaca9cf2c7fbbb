import type { RecurringDebit } from '../domain/debit';
import type { Dispute } from '../domain/dispute/types';
import type { Flag } from '../domain/flags/types';
import type { ImportLink, SavedTransaction, StatementImport } from '../domain/ledger';
import type { ScheduledReminder } from '../domain/reminders';
import type { Seal } from '../domain/seals';
import type { Settings } from '../domain/settings';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
export type ColumnEncoding = 'plain' | 'boolean' | 'json';

export interface Table<Row> {
  name: string;
  columns: Record<keyof Row & string, ColumnEncoding>;
}

export const settingsTable: Table<Settings> = {
  name: 'settings',
  columns: {
    holderName: 'plain',
    accountNumber: 'plain',
    bankId: 'plain',
    disputesEmail: 'plain',
    isDisputesEmailConfirmed: 'boolean',
    paydayDay: 'plain',
    reminderTime: 'plain',
    notificationsEnabled: 'boolean',
    onboarded: 'boolean',
  },
};

export const importsTable: Table<StatementImport> = {
  name: 'imports',
  columns: {
    id: 'plain',
    fileName: 'plain',
    importedAt: 'plain',
    columnMap: 'json',
    rowCount: 'plain',
    skippedCount: 'plain',
    firstDate: 'plain',
    lastDate: 'plain',
  },
};

export const debitsTable: Table<RecurringDebit> = {
  name: 'recurringDebits',
  columns: {
    id: 'plain',
    merchantName: 'plain',
    normalizedKey: 'plain',
    reference: 'plain',
    kind: 'plain',
    cadence: 'plain',
    dueDay: 'plain',
    dueMonth: 'plain',
    shiftRule: 'plain',
    meanAmountCents: 'plain',
    lastAmountCents: 'plain',
    lastDate: 'plain',
    firstSeenDate: 'plain',
    nextDate: 'plain',
    state: 'plain',
    lockedAt: 'plain',
    stateChangedAt: 'plain',
    isNameEdited: 'boolean',
    deletedThroughDate: 'plain',
    createdAt: 'plain',
  },
};

export const transactionsTable: Table<SavedTransaction> = {
  name: 'transactions',
  columns: {
    id: 'plain',
    importId: 'plain',
    date: 'plain',
    description: 'plain',
    normalizedKey: 'plain',
    amountCents: 'plain',
    direction: 'plain',
    reference: 'plain',
    hash: 'plain',
    debitId: 'plain',
    isReturned: 'boolean',
  },
};

export const importLinksTable: Table<ImportLink> = {
  name: 'importLinks',
  columns: { importId: 'plain', transactionId: 'plain', description: 'plain', hash: 'plain' },
};

export const flagsTable: Table<Flag> = {
  name: 'flags',
  columns: {
    id: 'plain',
    debitId: 'plain',
    type: 'plain',
    title: 'plain',
    reason: 'plain',
    chargeDate: 'plain',
    evidenceKey: 'plain',
    createdAt: 'plain',
    dismissed: 'boolean',
  },
};

export const disputesTable: Table<Dispute> = {
  name: 'disputes',
  columns: {
    id: 'plain',
    debitId: 'plain',
    transactionId: 'plain',
    chargeDate: 'plain',
    chargeAmountCents: 'plain',
    reason: 'plain',
    isStopRequested: 'boolean',
    body: 'plain',
    isBodyEdited: 'boolean',
    createdAt: 'plain',
    sent: 'boolean',
    sentAt: 'plain',
    withdrawnAt: 'plain',
    previousState: 'plain',
    previousStateChangedAt: 'plain',
  },
};

export const sealsTable: Table<Seal> = {
  name: 'seals',
  columns: { id: 'plain', earnedAt: 'plain' },
};

export const remindersTable: Table<ScheduledReminder> = {
  name: 'scheduledReminders',
  columns: { debitId: 'plain', date: 'plain', notificationId: 'plain' },
};
