import { sumBy } from '../collections';

import { BLANK_AMOUNT, isAmountText, parseAmountCell, toSignedCents } from './amountCell';
import { hasMostly } from './columnContent';
import { isDateText } from './dateCell';
import type { LabelKind } from './headerLabels';
import type { TableColumn } from './statementTable';
import type { ColumnMap } from './types';

export type MoneyColumnMap = Pick<ColumnMap, 'amount' | 'debit' | 'credit' | 'fee' | 'balance'>;

interface NumericColumn {
  index: number;
  /** One per sampled row. Zero for a blank or unreadable cell. */
  valuesCents: number[];
  totalMagnitudeCents: number;
  /** Has cents or a sign, which row numbers, account numbers and codes lack. */
  isMoneyFormatted: boolean;
}

/** A column whose values equal changes of a balance. `netSign` is below zero for money out. */
interface MovementColumn extends NumericColumn {
  matchCount: number;
  netSign: number;
}

const MAX_NUMERIC_COLUMN_COUNT = 8;
const NO_MONEY_COLUMNS: MoneyColumnMap = {
  amount: null,
  debit: null,
  credit: null,
  fee: null,
  balance: null,
};

function isNumeric(column: TableColumn): boolean {
  const isAmountOrBlank = (text: string): boolean => parseAmountCell(text) !== null;
  return hasMostly(column, isAmountOrBlank) && !hasMostly(column, isDateText);
}

/** Matches decimals that are not rand and cents, such as "$12.50". */
function hasUnreadableAmounts(column: TableColumn): boolean {
  return hasMostly(
    column,
    (text) => /^\W{0,3}[\d, ]+[.,]\d+\W?$/.test(text) && !isAmountText(text) && !isDateText(text),
  );
}

function createNumericColumn({ index, sampleTexts }: TableColumn): NumericColumn {
  const amounts = sampleTexts.map((text) => parseAmountCell(text) ?? BLANK_AMOUNT);
  return {
    index,
    valuesCents: amounts.map(toSignedCents),
    totalMagnitudeCents: sumBy(amounts, ({ magnitudeCents }) => magnitudeCents),
    isMoneyFormatted: sampleTexts.some((text) => /\d/.test(text) && /\D/.test(text)),
  };
}

/** Compares `column` with the changes of `balance`, for rows oldest first or newest first. */
function matchMovements(
  column: NumericColumn,
  balance: NumericColumn,
  isOldestFirst: boolean,
): MovementColumn {
  const changesCents = column.valuesCents.flatMap((valueCents, rowIndex) => {
    const earlierBalanceCents = balance.valuesCents[rowIndex + (isOldestFirst ? -1 : 1)];
    if (earlierBalanceCents === undefined || valueCents === 0) return [];
    const changeCents = (balance.valuesCents[rowIndex] ?? 0) - earlierBalanceCents;
    const isMatch = changeCents === valueCents || (valueCents > 0 && changeCents === -valueCents);
    return isMatch ? [changeCents] : [];
  });
  return { ...column, matchCount: changesCents.length, netSign: sumBy(changesCents, Math.sign) };
}

function areExclusive(left: NumericColumn, right: NumericColumn): boolean {
  return left.valuesCents.every((cents, index) => cents === 0 || right.valuesCents[index] === 0);
}

function hasNegativeValue({ valuesCents }: NumericColumn): boolean {
  return valuesCents.some((cents) => cents < 0);
}

/** Finds the column whose changes equal the values of other columns, and gives those their roles. */
function detectByBalanceArithmetic(columns: readonly NumericColumn[]): MoneyColumnMap | null {
  const [best] = columns
    .flatMap((balance) =>
      [true, false].map((isOldestFirst) => {
        const others = columns.filter((column) => column !== balance);
        const movements = others.map((column) => matchMovements(column, balance, isOldestFirst));
        return { balance, movements, matchCount: sumBy(movements, ({ matchCount }) => matchCount) };
      }),
    )
    .sort((left, right) => right.matchCount - left.matchCount);
  if (!best || best.matchCount * 2 <= best.balance.valuesCents.length - 1) return null;

  const balance = best.balance.index;
  const [primary, ...secondaries] = best.movements
    .filter(({ matchCount }) => matchCount > 0)
    .sort((left, right) => right.totalMagnitudeCents - left.totalMagnitudeCents);
  if (!primary) return null;

  // The only value of a split column can be on the oldest row, where no change can match it.
  const counterpart = best.movements.find(
    (column) =>
      column !== primary && column.netSign * primary.netSign <= 0 && areExclusive(column, primary),
  );
  const fee = secondaries.find((column) => column !== counterpart && column.netSign < 0);
  const roles = { ...NO_MONEY_COLUMNS, fee: fee?.index ?? null, balance };
  if (!counterpart || primary.netSign === 0) return { ...roles, amount: primary.index };
  const [debit, credit] = primary.netSign < 0 ? [primary, counterpart] : [counterpart, primary];
  return { ...roles, debit: debit.index, credit: credit.index };
}

function detectByFormat(columns: readonly NumericColumn[]): MoneyColumnMap {
  const formattedColumns = columns.filter(({ isMoneyFormatted }) => isMoneyFormatted);
  const [first, second] = columns.length === 1 ? columns : formattedColumns;
  if (!first) return NO_MONEY_COLUMNS;

  const counterpart = columns.find((column) => column !== first && areExclusive(column, first));
  if (counterpart) {
    // Without a sign, nothing shows which of two split columns is money out, so the user decides.
    const debit = [first, counterpart].find(hasNegativeValue);
    const credit = [first, counterpart].find((column) => !hasNegativeValue(column));
    return debit && credit
      ? { ...NO_MONEY_COLUMNS, debit: debit.index, credit: credit.index }
      : NO_MONEY_COLUMNS;
  }
  if (!second) return { ...NO_MONEY_COLUMNS, amount: first.index };
  const isBalanceFirst = !hasNegativeValue(first) && hasNegativeValue(second);
  const [amount, balance] = isBalanceFirst ? [second, first] : [first, second];
  return { ...NO_MONEY_COLUMNS, amount: amount.index, balance: balance.index };
}

function detectByLabel(columns: readonly TableColumn[]): MoneyColumnMap {
  const findIndex = (kind: LabelKind): number | null => {
    const labelledColumns = columns.filter(({ labelKind }) => labelKind === kind);
    const column = labelledColumns.length > 1 ? labelledColumns.find(isNumeric) : undefined;
    return (column ?? labelledColumns[0])?.index ?? null;
  };
  const amount = findIndex('amount');
  const debit = findIndex('debit');
  const credit = findIndex('credit');
  const roles = { ...NO_MONEY_COLUMNS, fee: findIndex('fee'), balance: findIndex('balance') };
  // Split columns state the direction, which an amount column beside them may not.
  const hasSplitValues =
    debit !== null &&
    credit !== null &&
    columns.some(
      (column) => (column.index === debit || column.index === credit) && isNumeric(column),
    );
  return amount === null || hasSplitValues ? { ...roles, debit, credit } : { ...roles, amount };
}

/** Finds the money columns among `columns` by label, or by content when no label names an amount. */
export function detectMoneyColumns(columns: readonly TableColumn[]): MoneyColumnMap {
  const labelledRoles = detectByLabel(columns);
  const { amount, debit, credit, fee, balance } = labelledRoles;
  if (amount !== null || (debit !== null && credit !== null)) return labelledRoles;

  const candidateKinds: LabelKind[] = ['unknown', 'direction', 'debit', 'credit', 'balance'];
  const numericColumns = columns
    .filter((column) => candidateKinds.includes(column.labelKind) && isNumeric(column))
    .map(createNumericColumn)
    .filter(({ totalMagnitudeCents }) => totalMagnitudeCents > 0)
    .slice(0, MAX_NUMERIC_COLUMN_COUNT);
  // Beside unreadable amounts, the only numeric column may be the balance.
  const canUseFormat = !columns.some(hasUnreadableAmounts);
  const contentRoles =
    detectByBalanceArithmetic(numericColumns) ??
    detectByFormat(numericColumns.filter(({ index }) => canUseFormat && index !== balance));

  const hasSplitLabel = debit !== null || credit !== null;
  if (hasSplitLabel && contentRoles.debit === null) return labelledRoles;
  return {
    ...contentRoles,
    fee: fee ?? contentRoles.fee,
    balance: contentRoles.balance ?? balance,
  };
}
