import { z } from 'zod';

import { CADENCES, DEBIT_KINDS, DEBIT_STATES, SHIFT_RULES, type RecurringDebit } from './debit';
import { DISPUTE_REASONS, type Dispute } from './dispute/types';
import { NOTICE_TYPES, RISK_FLAG_TYPES, type Flag } from './flags/types';
import { disputesEmailSchema, paydayDaySchema, reminderTimeSchema } from './inputSchemas';
import type { ImportLink, SavedTransaction, StatementImport } from './ledger';
import type { ScheduledReminder } from './reminders';
import { SEAL_IDS, type Seal } from './seals';
import type { Settings } from './settings';

/** Every table of the database. */
export interface ExportTables {
  settings: Settings;
  imports: StatementImport[];
  recurringDebits: RecurringDebit[];
  transactions: SavedTransaction[];
  importLinks: ImportLink[];
  flags: Flag[];
  disputes: Dispute[];
  seals: Seal[];
  scheduledReminders: ScheduledReminder[];
}

const id = z.string().min(1);
const date = z.iso.date();
const timestamp = z.iso.datetime();
const columnIndex = z.int().nonnegative();
const positiveCents = z.int().positive();

const settingsSchema = z.object({
  holderName: z.string(),
  accountNumber: z.string().nullable(),
  bankId: id,
  disputesEmail: z.literal('').or(disputesEmailSchema),
  isDisputesEmailConfirmed: z.boolean(),
  paydayDay: paydayDaySchema,
  reminderTime: reminderTimeSchema,
  notificationsEnabled: z.boolean(),
  onboarded: z.boolean(),
});

const importSchema = z.object({
  id,
  fileName: z.string(),
  importedAt: timestamp,
  columnMap: z.object({
    date: columnIndex.nullable(),
    description: z.array(columnIndex),
    amount: columnIndex.nullable(),
    debit: columnIndex.nullable(),
    credit: columnIndex.nullable(),
    fee: columnIndex.nullable(),
    direction: columnIndex.nullable(),
    balance: columnIndex.nullable(),
  }),
  rowCount: z.int().nonnegative(),
  skippedCount: z.int().nonnegative(),
  firstDate: date,
  lastDate: date,
});

const debitSchema = z.object({
  id,
  merchantName: z.string(),
  normalizedKey: z.string(),
  reference: z.string().nullable(),
  kind: z.enum(DEBIT_KINDS),
  cadence: z.enum(CADENCES).nullable(),
  dueDay: z.int().min(1).max(31).nullable(),
  dueMonth: z.int().min(1).max(12).nullable(),
  shiftRule: z.enum(SHIFT_RULES),
  meanAmountCents: positiveCents,
  lastAmountCents: positiveCents,
  lastDate: date,
  firstSeenDate: date,
  nextDate: date.nullable(),
  state: z.enum(DEBIT_STATES),
  lockedAt: timestamp.nullable(),
  stateChangedAt: timestamp.nullable(),
  isNameEdited: z.boolean(),
  deletedThroughDate: date.nullable(),
  createdAt: timestamp,
});

const transactionSchema = z.object({
  id,
  importId: id,
  date,
  description: z.string(),
  normalizedKey: z.string(),
  amountCents: z.int(),
  direction: z.enum(['debit', 'credit']),
  reference: z.string().nullable(),
  hash: id,
  debitId: id.nullable(),
  isReturned: z.boolean(),
});

const importLinkSchema = z.object({
  importId: id,
  transactionId: id,
  description: z.string(),
  hash: id,
});

const flagSchema = z.object({
  id,
  debitId: id,
  type: z.enum([...RISK_FLAG_TYPES, ...NOTICE_TYPES]),
  title: z.string(),
  reason: z.string(),
  chargeDate: date,
  evidenceKey: z.string(),
  createdAt: timestamp,
  dismissed: z.boolean(),
});

const disputeSchema = z.object({
  id,
  debitId: id,
  transactionId: id.nullable(),
  chargeDate: date,
  chargeAmountCents: positiveCents,
  reason: z.enum(DISPUTE_REASONS),
  isStopRequested: z.boolean(),
  body: z.string(),
  isBodyEdited: z.boolean(),
  createdAt: timestamp,
  sent: z.boolean(),
  sentAt: timestamp.nullable(),
  withdrawnAt: timestamp.nullable(),
  previousState: z.enum(DEBIT_STATES).nullable(),
  previousStateChangedAt: timestamp.nullable(),
});

export const exportHeaderSchema = z.object({
  app: z.literal('wagter'),
  schemaVersion: z.int().positive(),
});

export const exportContentSchema: z.ZodType<ExportTables & { exportedAt: string }> = z.object({
  exportedAt: timestamp,
  settings: settingsSchema,
  imports: z.array(importSchema),
  recurringDebits: z.array(debitSchema),
  transactions: z.array(transactionSchema),
  importLinks: z.array(importLinkSchema),
  flags: z.array(flagSchema),
  disputes: z.array(disputeSchema),
  seals: z.array(z.object({ id: z.enum(SEAL_IDS), earnedAt: timestamp.nullable() })),
  scheduledReminders: z.array(z.object({ debitId: id, date, notificationId: id })),
});
