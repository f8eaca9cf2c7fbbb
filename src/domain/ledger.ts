import type { CalendarDate, Period, Timestamp } from './calendarDate';
import type { ColumnMap } from './statement/types';

export interface StatementImport extends Period {
  id: string;
  fileName: string;
  importedAt: Timestamp;
  columnMap: ColumnMap;
  /** The transactions that the file held, already imported ones included. */
  rowCount: number;
  skippedCount: number;
}

export interface SavedTransaction {
  id: string;
  /** The import that supplied `description` and `hash`. */
  importId: string;
  date: CalendarDate;
  description: string;
  normalizedKey: string;
  /** Negative for an outflow. */
  amountCents: number;
  direction: 'debit' | 'credit';
  reference: string | null;
  hash: string;
  debitId: string | null;
  isReturned: boolean;
}

/** Records that a later import also held a transaction, so that undoing the first keeps the row. */
export interface ImportLink {
  importId: string;
  transactionId: string;
  /** The later import's own wording of the row. */
  description: string;
  hash: string;
}
