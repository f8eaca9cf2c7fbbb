import type { Charge, RecurringDebit } from '../src/domain/debit';
import type { Flag } from '../src/domain/flags/types';

export const buildDebit = (overrides: Partial<RecurringDebit> = {}): RecurringDebit => ({
  id: 'debit',
  merchantName: 'River Gym',
  normalizedKey: 'RIVER GYM',
  reference: '40021877',
  kind: 'debitOrder',
  cadence: 'monthly',
  dueDay: 15,
  dueMonth: null,
  shiftRule: 'nextBusinessDay',
  meanAmountCents: 29900,
  lastAmountCents: 29900,
  lastDate: '2026-12-15',
  firstSeenDate: '2026-10-15',
  nextDate: '2027-01-15',
  state: 'active',
  lockedAt: null,
  stateChangedAt: null,
  isNameEdited: false,
  deletedThroughDate: null,
  createdAt: '2027-01-10T07:41:00.000Z',
  ...overrides,
});

export const buildFlag = (overrides: Partial<Flag> = {}): Flag => ({
  id: 'flag',
  debitId: 'debit',
  type: 'naedo',
  title: 'Title',
  reason: 'Reason.',
  chargeDate: '2026-12-15',
  evidenceKey: 'evidence',
  createdAt: '2027-01-10T07:41:00.000Z',
  dismissed: false,
  ...overrides,
});

export const buildCharge = (overrides: Partial<Charge> = {}): Charge => ({
  id: 'charge',
  debitId: 'debit',
  date: '2026-12-15',
  description: 'RIVER GYM 40021877',
  amountCents: -29900,
  isReturned: false,
  ...overrides,
});
