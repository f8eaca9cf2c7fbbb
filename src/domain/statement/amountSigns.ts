import type { CalendarDate } from '../calendarDate';

import {
  isNegativeAmount,
  parseDirectionWord,
  type AmountCell,
  type AmountMarker,
} from './amountCell';
import type { ParsedRow } from './rowParsing';

/** A row's money, signed: negative is an outflow. */
export interface LedgerEntry {
  lineNumber: number;
  date: CalendarDate;
  description: string;
  /** Without the fee. Negative while `isDirectionKnown` is false. */
  amountCents: number;
  feeCents: number;
  balanceCents: number | null;
  isDirectionKnown: boolean;
}

/** A column whose name gives the direction, whether its values are written positive or negative. */
export type DirectedRole = 'debit' | 'credit' | 'fee';

type Sign = 1 | -1;

const SIGNS_BY_MARKER: Record<AmountMarker, Sign | null> = {
  none: null,
  minus: -1,
  debit: -1,
  plus: 1,
  credit: 1,
};

/** Unmarked values take the sign that the column never marks. Null if that is both or neither. */
function inferUnmarkedSign(markers: ReadonlySet<AmountMarker>): Sign | null {
  if (markers.has('minus')) return 1;
  const hasMarkedCredit = markers.has('credit') || markers.has('plus');
  if (markers.has('debit') === hasMarkedCredit) return null;
  return hasMarkedCredit ? -1 : 1;
}

/** Creates the sign lookup for the single amount column. It returns null for an unknown sign. */
function createAmountSignGetter(rows: readonly ParsedRow[]): (row: ParsedRow) => Sign | null {
  const hasDebitWord = (row: ParsedRow): boolean =>
    row.directionText !== '' && parseDirectionWord(row.directionText) === 'debit';
  const filledRows = rows.filter(({ amount }) => amount.magnitudeCents > 0);
  const debitWordRows = filledRows.filter(hasDebitWord);
  // Beside signed amounts the type is a category, and a positive "debit" is a refund.
  const isSigned =
    debitWordRows.filter(({ amount }) => isNegativeAmount(amount)).length * 2 >
    debitWordRows.length;

  /** Returns null for a direction cell whose text is not a direction. */
  const getMarker = ({ amount, directionText }: ParsedRow): AmountMarker | null =>
    amount.marker !== 'none' || isSigned || directionText === ''
      ? amount.marker
      : parseDirectionWord(directionText);
  const unmarkedSign = inferUnmarkedSign(
    new Set(filledRows.map((row) => getMarker(row) ?? 'none')),
  );

  return (row) => {
    const marker = getMarker(row);
    return marker && (SIGNS_BY_MARKER[marker] ?? unmarkedSign);
  };
}

/** Returns whether most values of a column have a minus. On a tie, the earliest value decides. */
function isUsuallyNegative(rows: readonly ParsedRow[], role: DirectedRole): boolean {
  let negativeLead = 0;
  let earliestRow: ParsedRow | null = null;
  for (const row of rows) {
    if (row[role].magnitudeCents === 0) continue;
    negativeLead += row[role].marker === 'minus' ? 1 : -1;
    if (!earliestRow || row.date < earliestRow.date) earliestRow = row;
  }
  return negativeLead === 0 ? earliestRow?.[role].marker === 'minus' : negativeLead > 0;
}

/** Creates the conversion for a directed column. A value against its usual sign is a reversal. */
function createDirectedConverter(
  rows: readonly ParsedRow[],
  role: DirectedRole,
  isInverted: boolean,
): (cell: AmountCell) => number {
  const columnSign = role === 'credit' ? 1 : -1;
  const isMinusUsual = isUsuallyNegative(rows, role) !== isInverted;
  return ({ magnitudeCents, marker }) => {
    if (magnitudeCents === 0) return 0;
    if (marker === 'debit') return -magnitudeCents;
    if (marker === 'credit') return magnitudeCents;
    const isReversal = (marker === 'minus') !== isMinusUsual;
    return magnitudeCents * (isReversal ? -columnSign : columnSign);
  };
}

/** Signs the amounts of `rows`. The usual sign of the `invertedRole` column is taken as opposite. */
export function createLedgerEntries(
  rows: readonly ParsedRow[],
  invertedRole: DirectedRole | null,
): LedgerEntry[] {
  const getAmountSign = createAmountSignGetter(rows);
  const convertDebit = createDirectedConverter(rows, 'debit', invertedRole === 'debit');
  const convertCredit = createDirectedConverter(rows, 'credit', invertedRole === 'credit');
  const convertFee = createDirectedConverter(rows, 'fee', invertedRole === 'fee');
  const unmarkedBalanceSign =
    inferUnmarkedSign(new Set(rows.map(({ balance }) => balance?.marker ?? 'none'))) ?? 1;

  return rows.map((row) => {
    const { amount, balance } = row;
    const amountSign = amount.magnitudeCents === 0 ? 1 : getAmountSign(row);
    return {
      lineNumber: row.lineNumber,
      date: row.date,
      description: row.description,
      amountCents:
        amount.magnitudeCents * (amountSign ?? -1) +
        convertDebit(row.debit) +
        convertCredit(row.credit),
      feeCents: convertFee(row.fee),
      balanceCents:
        balance &&
        balance.magnitudeCents * (SIGNS_BY_MARKER[balance.marker] ?? unmarkedBalanceSign),
      isDirectionKnown: amountSign !== null,
    };
  });
}
