import type { CalendarDate, Period, Timestamp } from '../calendarDate';

/** These count in the protection score, the flag count and the seals. */
export const RISK_FLAG_TYPES = [
  'naedo',
  'mobisub',
  'postPaydayFirst',
  'drift',
  'annualRenewal',
] as const;

/** These look and dismiss like risk flags, but count in nothing. */
export const NOTICE_TYPES = [
  'doubleCharge',
  'priceChange',
  'returnedCharge',
  'chargedAfterCancel',
  'inactiveSeries',
] as const;

export type FlagType = (typeof RISK_FLAG_TYPES)[number] | (typeof NOTICE_TYPES)[number];

export interface FlagFinding {
  type: FlagType;
  /** Chip text of at most 24 characters, such as "Amount up 13%". */
  title: string;
  /** One or two plain sentences, without the merchant's name. */
  reason: string;
  /** The date of the charge that the finding is about. */
  chargeDate: CalendarDate;
  /** Identifies the evidence. A dismissal lasts until this changes. */
  evidenceKey: string;
}

export interface Flag extends FlagFinding {
  id: string;
  debitId: string;
  createdAt: Timestamp;
  dismissed: boolean;
}

export interface FlagContext {
  today: CalendarDate;
  paydayDay: number;
  /** The dates of the first and last saved transactions. */
  statementPeriod: Period;
}
