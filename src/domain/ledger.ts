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

/** Records that an import held a transaction, so that undoing another import keeps the row. */
export interface ImportLink {
  importId: string;
  transactionId: string;
  /** This import's own wording of the row and its hash. Null in the import that added the row. */
  description: string | null;
  hash: string | null;
}
