import { getLastItem } from '../collections';
import { addCalendarDays, toCalendarDate, toDayNumber } from '../calendarDate';
import { formatDayMonth, formatDayMonthYear } from '../dateFormat';
import type { Charge, RecurringDebit } from '../debit';
import { DISPUTE_WINDOW_DAYS } from '../dispute/disputeRules';
import { formatRand } from '../money';
import { hasSeriesStopped } from '../schedule/expectedDates';
import { PERIOD_DAYS, findChargedPeriodIndex, getSchedule } from '../schedule/periods';
import type { FlagInput, FlagRule } from './flagRule';
import { evaluateDrift } from './riskFlagRules';
import type { FlagFinding } from './types';

interface ChargeWithHistory {
  charge: Charge;
  previous: Charge | undefined;
  beforePrevious: Charge | undefined;
}

/** Lists the `charges` in the last 60 days of the statements, newest first. */
function listRecentCharges(
  charges: readonly Charge[],
  { statementPeriod }: FlagInput,
): ChargeWithHistory[] {
  const firstDate = addCalendarDays(statementPeriod.lastDate, -DISPUTE_WINDOW_DAYS);
  const recentCharges: ChargeWithHistory[] = [];
  for (let index = charges.length - 1; index >= 0; index -= 1) {
    const charge = charges[index];
    if (!charge || charge.date < firstDate) break;
    recentCharges.push({
      charge,
      previous: charges[index - 1],
      beforePrevious: charges[index - 2],
    });
  }
  return recentCharges;
}

/** Without a cadence there are no periods, and only the same amount on one day is a double. */
function isSamePeriod(debit: RecurringDebit, earlier: Charge, later: Charge): boolean {
  const schedule = getSchedule(debit);
  if (!schedule) return earlier.date === later.date && earlier.amountCents === later.amountCents;
  const earlierDayNumber = toDayNumber(earlier.date);
  const laterDayNumber = toDayNumber(later.date);
  return (
    laterDayNumber - earlierDayNumber < PERIOD_DAYS[schedule.cadence].min &&
    findChargedPeriodIndex(schedule, earlierDayNumber) ===
      findChargedPeriodIndex(schedule, laterDayNumber)
  );
}

function describeCharge({ amountCents, date }: Charge): string {
  return `${formatRand(amountCents)} on ${formatDayMonth(date)}`;
}

function evaluateDoubleCharge(input: FlagInput): FlagFinding | null {
  for (const { charge, previous } of listRecentCharges(input.paidCharges, input)) {
    if (!previous || !isSamePeriod(input.debit, previous, charge)) continue;
    const isIdentical =
      previous.date === charge.date && previous.amountCents === charge.amountCents;
    return {
      type: 'doubleCharge',
      title: 'Charged twice',
      reason: isIdentical
        ? `It took 2 × ${describeCharge(charge)}.`
        : `It took ${describeCharge(previous)} and ${describeCharge(charge)}, in one period.`,
      chargeDate: charge.date,
      evidenceKey: charge.date,
    };
  }
  return null;
}

function evaluatePriceChange(input: FlagInput): FlagFinding | null {
  for (const { charge, previous, beforePrevious } of listRecentCharges(input.paidCharges, input)) {
    const hadRepeated = previous && previous.amountCents === beforePrevious?.amountCents;
    if (!hadRepeated || charge.amountCents === previous.amountCents) continue;
    const oldCents = -previous.amountCents;
    const newCents = -charge.amountCents;
    const { state, lastAmountCents } = input.debit;
    if (state === 'active' && newCents === lastAmountCents && evaluateDrift(input)) return null;
    return {
      type: 'priceChange',
      title: newCents > oldCents ? 'Price went up' : 'Price went down',
      reason: `It changed from ${formatRand(oldCents)} to ${describeCharge(charge)}.`,
      chargeDate: charge.date,
      evidenceKey: `${charge.date}:${newCents}`,
    };
  }
  return null;
}

function evaluateReturnedCharge(input: FlagInput): FlagFinding | null {
  const recent = listRecentCharges(input.charges, input).find(({ charge }) => charge.isReturned);
  if (!recent) return null;
  return {
    type: 'returnedCharge',
    title: 'Debit returned',
    reason: `The debit of ${describeCharge(recent.charge)} came back unpaid or was reversed.`,
    chargeDate: recent.charge.date,
    evidenceKey: recent.charge.date,
  };
}

function evaluateChargedAfterCancel({ debit, charges }: FlagInput): FlagFinding | null {
  const { state, stateChangedAt } = debit;
  if ((state !== 'cancelled' && state !== 'disputed') || stateChangedAt === null) return null;
  const changeDate = toCalendarDate(new Date(stateChangedAt));
  const lastCharge = getLastItem(charges);
  if (lastCharge.date <= changeDate) return null;
  const action = state === 'cancelled' ? 'marked it as cancelled' : 'disputed it';
  return {
    type: 'chargedAfterCancel',
    title: state === 'cancelled' ? 'Charged after cancelling' : 'Charged after dispute',
    reason: `It took ${describeCharge(lastCharge)}, after you ${action} on ${formatDayMonth(changeDate)}.`,
    chargeDate: lastCharge.date,
    evidenceKey: lastCharge.date,
  };
}

function evaluateInactiveSeries({ debit, statementPeriod }: FlagInput): FlagFinding | null {
  if (!hasSeriesStopped(debit, statementPeriod.lastDate)) return null;
  return {
    type: 'inactiveSeries',
    title: 'Stopped',
    reason:
      `The last debit was on ${formatDayMonthYear(debit.lastDate)}. ` +
      'If it should still be running, check that you are not behind.',
    chargeDate: debit.lastDate,
    evidenceKey: debit.lastDate,
  };
}

export const NOTICE_RULES: readonly FlagRule[] = [
  evaluateDoubleCharge,
  evaluatePriceChange,
  evaluateReturnedCharge,
  evaluateChargedAfterCancel,
  evaluateInactiveSeries,
];
