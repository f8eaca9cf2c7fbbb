import { addCalendarDays, type CalendarDate } from './calendarDate';
import { compareStrings, sumBy } from './collections';
import type { Cadence, RecurringDebit } from './debit';
import { isStopped } from './flags/flagStatus';
import { listExpectedDates } from './schedule/expectedDates';

export const FORECAST_WINDOWS = [30, 60, 90] as const;
export type ForecastWindow = (typeof FORECAST_WINDOWS)[number];

const CHARGES_PER_YEAR: Record<Cadence, number> = { weekly: 52, monthly: 12, annual: 1 };

export interface ExpectedCharge {
  debit: RecurringDebit;
  date: CalendarDate;
}

export interface Forecast {
  endDate: CalendarDate;
  /** The charges of active and disputed debits, soonest first. */
  charges: ExpectedCharge[];
  outflowCents: number;
  /** What locked debits take in the same window. It is not part of `outflowCents`. */
  lockedOutflowCents: number;
}

/** Builds the forecast for `today` and the `dayCount - 1` days after it. */
export function buildForecast(
  debits: readonly RecurringDebit[],
  today: CalendarDate,
  dayCount: number,
): Forecast {
  const endDate = addCalendarDays(today, dayCount - 1);
  const charges = listExpectedCharges(debits.filter(isForecastDebit), endDate);
  const lockedDebits = debits.filter(({ state }) => state === 'locked');
  return {
    endDate,
    charges,
    outflowCents: sumExpectedCharges(charges),
    lockedOutflowCents: sumExpectedCharges(listExpectedCharges(lockedDebits, endDate)),
  };
}

/** Returns the soonest charge that a forecast of any length would hold. */
export function findNextCharge(debits: readonly RecurringDebit[]): ExpectedCharge | undefined {
  return debits
    .filter(isForecastDebit)
    .flatMap((debit) => (debit.nextDate ? [{ debit, date: debit.nextDate }] : []))
    .sort(compareCharges)[0];
}

export function sumExpectedCharges(charges: readonly ExpectedCharge[]): number {
  return sumBy(charges, ({ debit }) => debit.meanAmountCents);
}

/** Returns a year of the debit's last amount, or 0 when it has no cadence or has stopped. */
export function calculateYearlyCents(debit: RecurringDebit): number {
  if (debit.cadence === null || isStopped(debit)) return 0;
  return debit.lastAmountCents * CHARGES_PER_YEAR[debit.cadence];
}

export function calculateMonthlyCents(debits: readonly RecurringDebit[]): number {
  return Math.round(sumBy(debits, calculateYearlyCents) / CHARGES_PER_YEAR.monthly);
}

function isForecastDebit({ state }: RecurringDebit): boolean {
  return state === 'active' || state === 'disputed';
}

function listExpectedCharges(
  debits: readonly RecurringDebit[],
  endDate: CalendarDate,
): ExpectedCharge[] {
  return debits
    .flatMap((debit) => listExpectedDates(debit, endDate).map((date) => ({ debit, date })))
    .sort(compareCharges);
}

function compareCharges(left: ExpectedCharge, right: ExpectedCharge): number {
  return (
    compareStrings(left.date, right.date) ||
    right.debit.meanAmountCents - left.debit.meanAmountCents
  );
}
