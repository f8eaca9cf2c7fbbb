import { getFirstItem, getLastItem } from '../collections';
import { countDaysBetween, toDayNumber } from '../calendarDate';
import { formatCount } from '../countFormat';
import { formatDayMonth, formatDayMonthYear } from '../dateFormat';
import { findKnownMerchantName } from '../detection/knownMerchants';
import { isReadableName } from '../detection/wording';
import { formatRand } from '../money';
import { countDaysSincePayday } from '../schedule/payday';
import { findNearestPeriodIndex, getSchedule } from '../schedule/periods';
import type { FlagInput, FlagRule } from './flagRule';
import type { FlagFinding } from './types';

const MAX_DAYS_AFTER_PAYDAY = 3;
/** A debit whose charges span more days than this is no longer new. */
const MAX_NEW_DEBIT_DAYS = 60;
const FIRST_MONTH_DAYS = 31;
const DRIFT_THRESHOLD_PERCENT = 10;
const RENEWAL_WARNING_DAYS = 30;
const SHORT_CODE_PATTERN = /(?:^|[\s(:])([34]\d{4})(?=$|[\s)])/;

/** For a flag about the collector itself, whose dismissal no later or earlier charge undoes. */
const PERMANENT_EVIDENCE_KEY = 'collector';

function evaluateNaedo({ charges }: FlagInput): FlagFinding | null {
  const naedoCharges = charges.filter(({ description }) =>
    description.toUpperCase().includes('NAEDO'),
  );
  if (naedoCharges.length === 0) return null;
  return {
    type: 'naedo',
    title: 'NAEDO collection',
    reason:
      'A NAEDO debit order can wait for money to reach your account and take it first. ' +
      'Check that you agreed to it.',
    chargeDate: getLastItem(naedoCharges).date,
    evidenceKey: PERMANENT_EVIDENCE_KEY,
  };
}

function explainMobisub({
  debit,
  charges,
}: FlagInput): Pick<FlagFinding, 'title' | 'reason'> | null {
  const description = getLastItem(charges).description.toUpperCase();
  if (description.includes('MOBISUB')) {
    return {
      title: 'Mobile subscription',
      reason: 'This is billed as a mobile subscription. These often start without a clear sign-up.',
    };
  }
  if (description.includes('SUBS')) {
    return {
      title: 'Check subscription',
      reason: 'Your statement calls this a subscription. Check that you signed up for it.',
    };
  }
  const shortCode = SHORT_CODE_PATTERN.exec(description)?.[1];
  if (shortCode && !findKnownMerchantName(debit.normalizedKey)) {
    return {
      title: 'SMS short code',
      reason: `The number ${shortCode} looks like the short code of a paid SMS service.`,
    };
  }
  if (isReadableName(debit.normalizedKey)) return null;
  return {
    title: 'No merchant name',
    reason: 'Your statement does not say who takes this money. Your bank can tell you.',
  };
}

function evaluateMobisub(input: FlagInput): FlagFinding | null {
  const explanation = explainMobisub(input);
  if (!explanation) return null;
  const chargeDate = getLastItem(input.charges).date;
  return { type: 'mobisub', ...explanation, chargeDate, evidenceKey: PERMANENT_EVIDENCE_KEY };
}

function evaluatePostPaydayFirst(input: FlagInput): FlagFinding | null {
  const { date, amountCents } = getFirstItem(input.charges);
  const dayCount = countDaysSincePayday(date, input.paydayDay);
  if (dayCount > MAX_DAYS_AFTER_PAYDAY) return null;
  const timing = dayCount === 0 ? 'your payday' : `${formatCount(dayCount, 'day')} after payday`;
  const mayBeOlder = countDaysBetween(input.statementPeriod.firstDate, date) < FIRST_MONTH_DAYS;
  const isNew = countDaysBetween(date, input.debit.lastDate) <= MAX_NEW_DEBIT_DAYS;
  return {
    type: 'postPaydayFirst',
    title: isNew ? 'New after payday' : 'Began after payday',
    reason:
      `It first took ${formatRand(amountCents)} on ${formatDayMonthYear(date)}, ${timing}.` +
      (mayBeOlder ? ' Your statements start around then, so the debit may be older.' : ''),
    chargeDate: date,
    evidenceKey: PERMANENT_EVIDENCE_KEY,
  };
}

export function evaluateDrift({ debit, charges, paidCharges }: FlagInput): FlagFinding | null {
  const { lastAmountCents, meanAmountCents } = debit;
  const percent = (Math.abs(lastAmountCents - meanAmountCents) * 100) / meanAmountCents;
  if (percent <= DRIFT_THRESHOLD_PERCENT) return null;
  return {
    type: 'drift',
    title: `Amount ${lastAmountCents > meanAmountCents ? 'up' : 'down'} ${Math.round(percent)}%`,
    reason:
      `The last debit was ${formatRand(lastAmountCents)}. ` +
      `The average is ${formatRand(meanAmountCents)}.`,
    chargeDate: getLastItem(paidCharges.length > 0 ? paidCharges : charges).date,
    evidenceKey: String(lastAmountCents),
  };
}

function evaluateAnnualRenewal({ debit, today }: FlagInput): FlagFinding | null {
  const schedule = getSchedule(debit);
  if (schedule?.cadence !== 'annual' || debit.nextDate === null) return null;
  if (countDaysBetween(today, debit.nextDate) > RENEWAL_WARNING_DAYS) return null;
  return {
    type: 'annualRenewal',
    title: 'Renews soon',
    reason:
      `This yearly debit is due again on ${formatDayMonth(debit.nextDate)}. ` +
      `Last time it was ${formatRand(debit.lastAmountCents)}.`,
    chargeDate: debit.lastDate,
    evidenceKey: String(findNearestPeriodIndex(schedule, toDayNumber(debit.nextDate))),
  };
}

export const RISK_FLAG_RULES: readonly FlagRule[] = [
  evaluateNaedo,
  evaluateMobisub,
  evaluatePostPaydayFirst,
  evaluateDrift,
  evaluateAnnualRenewal,
];
