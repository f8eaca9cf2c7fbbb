import type { CalendarDate, Period } from '../calendarDate';

/** Zero-based column indexes. The amount is in `amount`, or split over `debit` and `credit`. */
export interface ColumnMap {
  date: number | null;
  /** The cells of these columns are joined, in this order. */
  description: number[];
  amount: number | null;
  debit: number | null;
  credit: number | null;
  fee: number | null;
  /** A column whose cells say "debit" or "credit" for an unsigned amount. */
  direction: number | null;
  balance: number | null;
}

export type ColumnRole = keyof ColumnMap;

export interface StatementColumn {
  index: number;
  /** The header text, or "Column 3" in a file without a header. */
  label: string;
  /** Up to three distinct non-empty cells, with card numbers masked. */
  sampleValues: string[];
}

/** The user's answer when the file does not prove which amounts are debits. */
export type UnsignedDirection = 'debit' | 'credit';

export interface StatementTransaction {
  date: CalendarDate;
  description: string;
  /** Negative for an outflow. Never zero. */
  amountCents: number;
}

export interface HashedTransaction extends StatementTransaction {
  hash: string;
}

export interface LedgerRow extends HashedTransaction {
  id: string;
}

export type SkipReason = 'noAmount' | 'pending' | 'failedCollection' | 'unreadable';

export interface SkippedRow {
  /** One-based line in the file. */
  lineNumber: number;
  reason: SkipReason;
}

export type BalanceCheck =
  | { status: 'agrees' }
  | { status: 'disagrees'; mismatchCount: number; firstMismatchLineNumber: number }
  | { status: 'unavailable' };

/** Why a reading cannot be imported until the user changes the column map or gives a direction. */
export interface ReadingProblem {
  type: 'noDateColumn' | 'noAmountColumn' | 'unknownDirection' | 'noTransactions';
  /** Names the cause and the next step, in the user's words. */
  message: string;
}

export interface StatementReading {
  /** In file order. With an `unknownDirection` problem, unsigned amounts are shown as debits. */
  transactions: StatementTransaction[];
  skippedRows: SkippedRow[];
  period: Period | null;
  balanceCheck: BalanceCheck;
  problem: ReadingProblem | null;
}

/** Why a file cannot be used at all. Both texts are in the user's words. */
export interface FileRefusal {
  message: string;
  /** Names the cause and the next step. */
  detail: string;
}

export interface DuplicateMatch {
  newTransactions: HashedTransaction[];
  /** The file's already imported rows, each with the id of its saved transaction. */
  matchedRows: LedgerRow[];
  /** The file overlaps the saved period by weeks and shares no row with it. */
  isPossiblyOtherAccount: boolean;
}
