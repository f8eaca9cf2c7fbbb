import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';

import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../src/domain/calendarDate';
import { compareStrings } from '../src/domain/collections';

interface SampleRow {
  date: CalendarDate;
  description: string;
  amountCents: number;
}

const SHOPS = [
  'CHECKERS ROSEBANK',
  'ENGEN MENLYN',
  'WOOLWORTHS PARKHURST',
  'CLICKS CRESTA',
  'SPAR LINDEN',
];
const CARD_MASK = '400974*1234';

/** Makes up a year of an FNB transaction history that ends two days before `today`. */
export function createSampleStatement(today: CalendarDate): string {
  const endDate = addCalendarDays(today, -2);
  const listMonthlyRows = (dueDay: number, description: string, amountCents: number): SampleRow[] =>
    listDueDates(dueDay, endDate).map((date) => ({ date, description, amountCents }));

  const insurance = listMonthlyRows(1, 'OUTSURANCE OT48213377', -121_440);
  const gym = listMonthlyRows(15, 'VIRGIN ACT4002187', -59_900);
  const tracker = listMonthlyRows(7, 'CARTRACK   77120934', -18_900);
  const rows = [
    ...listMonthlyRows(25, 'SALARY KAROO LOGISTICS', 2_450_000),
    ...insurance.slice(0, -1),
    ...insurance.slice(-1).map((row) => ({ ...row, amountCents: -138_640 })),
    ...gym,
    ...gym.slice(-1),
    ...tracker,
    ...tracker.slice(-5, -4).map(({ date }) => ({
      date: addCalendarDays(date, 1),
      description: 'UNPAID DEBIT CARTRACK 77120934',
      amountCents: 18_900,
    })),
    ...listMonthlyRows(2, 'NEDBHL 8801442190', -901_549),
    ...listMonthlyRows(3, 'DISC PREM M0418821', -421_000),
    ...listMonthlyRows(22, 'VODACOM 0418822731', -54_900),
    ...listMonthlyRows(18, `POS PURCHASE NETFLIX.COM ${CARD_MASK}`, -19_900),
    ...listMonthlyRows(5, 'M-CHOICE 41207733', -47_900).slice(0, 6),
    ...listMonthlyRows(26, 'DEBIT ORDER XPRS BENEF 88231904', -9900).slice(-1),
    ...listShoppingRows(endDate),
  ].sort((left, right) => compareStrings(left.date, right.date));

  let balanceCents = 2_000_000;
  const lines = rows.map(({ date, description, amountCents }) => {
    balanceCents += amountCents;
    const amounts = [amountCents, balanceCents].map((cents) => (cents / 100).toFixed(2));
    return [date.replaceAll('-', '/'), ...amounts, description].join(', ');
  });
  return [
    'ACCOUNT TRANSACTION HISTORY',
    '',
    'Date, Amount, Balance, Description',
    ...lines.reverse(),
  ].join('\r\n');
}

function listDueDates(dueDay: number, endDate: CalendarDate): CalendarDate[] {
  const end = toLocalDate(endDate);
  return Array.from(
    { length: 13 },
    (_, index) => new Date(end.getFullYear(), end.getMonth() - 12 + index, dueDay),
  )
    .map((date) => (date.getMonth() === 0 && date.getDate() === 1 ? addDays(date, 1) : date))
    .map((date) => toCalendarDate(isWeekend(date) ? nextMonday(date) : date))
    .filter((date) => date > addCalendarDays(endDate, -365) && date <= endDate);
}

function listShoppingRows(endDate: CalendarDate): SampleRow[] {
  let seed = 7;
  const nextInteger = (limit: number): number => (seed = (seed * 48_271) % 2_147_483_647) % limit;
  return Array.from({ length: 260 }, (_, index) => ({
    date: addCalendarDays(endDate, index === 0 ? 0 : -nextInteger(364)),
    description: `${SHOPS[nextInteger(SHOPS.length)]} ${CARD_MASK}`,
    amountCents: -(2500 + nextInteger(65_000)),
  }));
}
