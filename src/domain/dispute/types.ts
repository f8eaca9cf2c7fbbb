import type { CalendarDate, Timestamp } from '../calendarDate';
import type { DebitState } from '../debit';

export const DISPUTE_REASONS = [
  'notAuthorised',
  'wrongAmountOrDate',
  'alreadyStopped',
  'contractCancelled',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

/** The part of a dispute that the user chooses and writes. */
export interface DisputeDraft {
  debitId: string;
  /** Null once the charge's import is undone. */
  transactionId: string | null;
  chargeDate: CalendarDate;
  /** Positive. */
  chargeAmountCents: number;
  reason: DisputeReason;
  isStopRequested: boolean;
  body: string;
  isBodyEdited: boolean;
}

/** An unsent row is the debit's one draft. */
export interface Dispute extends DisputeDraft {
  id: string;
  createdAt: Timestamp;
  sent: boolean;
  sentAt: Timestamp | null;
  withdrawnAt: Timestamp | null;
  /** The debit's `state` and `stateChangedAt` before it was disputed, which a withdrawal restores. */
  previousState: DebitState | null;
  previousStateChangedAt: Timestamp | null;
}
