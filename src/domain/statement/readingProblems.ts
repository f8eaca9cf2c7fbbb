import { formatRand } from '../money';

import { parseAmountCell } from './amountCell';
import type { LedgerEntry } from './amountSigns';
import { getCellText } from './csvRows';
import { parseDateParts } from './dateCell';
import type { StatementTable } from './statementTable';
import type { ColumnMap, ReadingProblem, SkippedRow } from './types';

const MAX_QUOTED_LENGTH = 12;

export function findColumnMapProblem(columnMap: ColumnMap): ReadingProblem | null {
  if (columnMap.date === null) {
    return {
      type: 'noDateColumn',
      message: 'No date column was found. Choose the column that holds the dates.',
    };
  }
  if ((columnMap.amount ?? columnMap.debit ?? columnMap.credit) === null) {
    return {
      type: 'noAmountColumn',
      message:
        'No amount column was found. Choose the column that holds the amounts, or the money out and money in columns.',
    };
  }
  return null;
}

export function createUnknownDirectionProblem(entries: readonly LedgerEntry[]): ReadingProblem {
  const [entry] = entries;
  const message =
    entry && entries.length === 1
      ? `This file doesn't show whether the ${formatRand(entry.amountCents)} on line ${entry.lineNumber} is money in or money out. Choose which it is.`
      : "This file doesn't show whether its amounts are money in or money out. Choose which they are, or choose the column that says so.";
  return { type: 'unknownDirection', message };
}

function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `"${text.slice(0, MAX_QUOTED_LENGTH)}…"` : `"${text}"`;
}

function explainUnreadableRow(cells: string[], lineNumber: number, columnMap: ColumnMap): string {
  const dateText = getCellText(cells, columnMap.date);
  const dateParts = parseDateParts(dateText, 'dayFirst') ?? parseDateParts(dateText, 'monthFirst');
  if (!dateParts) {
    return `On line ${lineNumber}, ${quoteCell(dateText)} isn't a date. Check the date column.`;
  }
  const amountText = [columnMap.amount, columnMap.debit, columnMap.credit, columnMap.fee]
    .map((index) => getCellText(cells, index))
    .find((text) => parseAmountCell(text) === null);
  if (amountText) {
    return `On line ${lineNumber}, ${quoteCell(amountText)} isn't an amount in rand and cents. Check the amount column.`;
  }
  return dateParts.year === null
    ? `On line ${lineNumber}, ${quoteCell(dateText)} has no year, and the file doesn't give one. Download the statement from your bank again.`
    : `Line ${lineNumber} doesn't fit the columns, perhaps because an amount has a comma in it. Download the statement from your bank again.`;
}

export function createNoTransactionsProblem(
  { rows }: StatementTable,
  columnMap: ColumnMap,
  skippedRows: readonly SkippedRow[],
): ReadingProblem {
  const unreadableRow = skippedRows.find(({ reason }) => reason === 'unreadable');
  const row = rows.find(({ lineNumber }) => lineNumber === unreadableRow?.lineNumber);
  let explanation =
    'No row has both a date and an amount. Check the columns, or download another period.';
  if (row) {
    explanation = explainUnreadableRow(row.cells, row.lineNumber, columnMap);
  } else if (skippedRows.some(({ reason }) => reason === 'pending')) {
    explanation =
      'They are still pending. Download the statement again once they have gone through.';
  }
  return { type: 'noTransactions', message: `No transactions could be read. ${explanation}` };
}
