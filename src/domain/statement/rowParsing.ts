import type { CalendarDate } from '../calendarDate';
import { mapInChunks, type ProgressReporter } from '../chunks';

import {
  BLANK_AMOUNT,
  detectDecimalSeparator,
  parseAmountCell,
  type AmountCell,
} from './amountCell';
import { createCellAligner } from './cellAlignment';
import { getCellText, type CsvRow } from './csvRows';
import { createDateReader } from './dateColumn';
import { classifyLabels, DATE_LABEL_KINDS, hasDateAndAmountLabels } from './headerLabels';
import { createRowTextReader } from './rowText';
import type { StatementTable } from './statementTable';
import { isSummaryDescription, isUndatedSummaryRow } from './summaryRows';
import type { ColumnMap, SkippedRow, SkipReason } from './types';

/** A row with a date and at least one non-zero amount, whose direction is not resolved yet. */
export interface ParsedRow {
  lineNumber: number;
  date: CalendarDate;
  description: string;
  amount: AmountCell;
  debit: AmountCell;
  credit: AmountCell;
  fee: AmountCell;
  balance: AmountCell | null;
  directionText: string;
}

export interface ParsedRows {
  parsedRows: ParsedRow[];
  skippedRows: SkippedRow[];
  summaryRows: CsvRow[];
}

/** `text` has neither date nor amount: a title outside the table, or a damaged row inside it. */
type RowOutcome = ParsedRow | SkipReason | 'header' | 'summary' | 'text';

/** Returns each row's date cell. A blank posting date falls back to the other date column. */
function createDateTextGetter(
  { columns }: StatementTable,
  dateIndex: number | null,
): (cells: readonly string[]) => string {
  const fallbackColumn = columns.find(
    ({ index, labelKind }) => index !== dateIndex && DATE_LABEL_KINDS.includes(labelKind),
  );
  const fallbackIndex = fallbackColumn?.index ?? null;
  return (cells) => getCellText(cells, dateIndex) || getCellText(cells, fallbackIndex);
}

function createAmountReader(
  { columns }: StatementTable,
  { amount, debit, credit, fee, balance }: ColumnMap,
): (cells: readonly string[], columnIndex: number | null) => AmountCell | null {
  const decimalSeparator = detectDecimalSeparator(
    columns
      .filter(({ index }) => [amount, debit, credit, fee, balance].includes(index))
      .flatMap(({ sampleTexts }) => sampleTexts),
  );
  return (cells, columnIndex) =>
    columnIndex === null
      ? BLANK_AMOUNT
      : parseAmountCell(getCellText(cells, columnIndex), decimalSeparator);
}

function formatLabelKinds(cells: readonly string[]): string {
  return classifyLabels(cells)
    .join()
    .replace(/(?:,unknown)+$/, '');
}

/** Creates the parser of one table's rows. Call it in file order. */
function createRowParser(table: StatementTable, columnMap: ColumnMap): (row: CsvRow) => RowOutcome {
  const alignCells = createCellAligner(table, columnMap);
  const readRowText = createRowTextReader(table, columnMap);
  const readAmount = createAmountReader(table, columnMap);
  const getDateText = createDateTextGetter(table, columnMap.date);
  const dateTexts = table.rows.map(({ cells }) => getDateText(cells));
  const readDate = createDateReader(dateTexts, table.metadataRows);
  const expectedLabelKinds = table.header && formatLabelKinds(table.header.cells);
  const firstAmountIndex = Math.min(
    ...[columnMap.amount, columnMap.debit, columnMap.credit].filter((index) => index !== null),
  );
  // Rows below a header with other columns cannot be read with this column map.
  let isBelowOtherHeader = false;

  const classifyUndatedRow = (row: CsvRow, hasAmount: boolean): RowOutcome => {
    if (!hasAmount && hasDateAndAmountLabels(classifyLabels(row.cells))) {
      isBelowOtherHeader =
        expectedLabelKinds !== null && formatLabelKinds(row.cells) !== expectedLabelKinds;
      return 'header';
    }
    if (isUndatedSummaryRow(row)) return 'summary';
    return hasAmount ? 'unreadable' : 'text';
  };

  return (row) => {
    const { lineNumber } = row;
    const cells = alignCells(row.cells);
    if (!cells) return 'unreadable';
    const { description, skipReason } = readRowText(cells);
    if (isSummaryDescription(description)) return 'summary';

    const date = readDate(getDateText(cells), lineNumber);
    const amount = readAmount(cells, columnMap.amount);
    const debit = readAmount(cells, columnMap.debit);
    const credit = readAmount(cells, columnMap.credit);
    const fee = readAmount(cells, columnMap.fee);
    const hasAmount = Boolean(
      amount?.magnitudeCents ||
      debit?.magnitudeCents ||
      credit?.magnitudeCents ||
      fee?.magnitudeCents,
    );
    if (skipReason && (date || hasAmount)) return skipReason;
    if (!date) return classifyUndatedRow(row, hasAmount);
    if (isBelowOtherHeader || !amount || !debit || !credit || !fee) return 'unreadable';
    if (debit.magnitudeCents > 0 && credit.magnitudeCents > 0) return 'unreadable';
    if (!hasAmount) return cells.length > firstAmountIndex ? 'noAmount' : 'unreadable';

    const balanceCell = readAmount(cells, columnMap.balance);
    const balance = balanceCell === BLANK_AMOUNT ? null : balanceCell;
    const directionText = getCellText(cells, columnMap.direction);
    return { lineNumber, date, description, amount, debit, credit, fee, balance, directionText };
  };
}

/** Parses every row of `table`, and sorts out those that are not transactions. */
export async function parseRows(
  table: StatementTable,
  columnMap: ColumnMap,
  reportProgress: ProgressReporter,
): Promise<ParsedRows> {
  const outcomes = await mapInChunks(table.rows, createRowParser(table, columnMap), reportProgress);
  const result: ParsedRows = { parsedRows: [], skippedRows: [], summaryRows: [] };
  // Text counts as unreadable once a transaction follows it with no header or summary in between.
  let textRows: SkippedRow[] = [];

  table.rows.forEach((row, rowIndex) => {
    const outcome = outcomes[rowIndex] ?? 'unreadable';
    if (typeof outcome === 'object') {
      if (textRows.length > 0) {
        if (result.parsedRows.length > 0) textRows.forEach((text) => result.skippedRows.push(text));
        textRows = [];
      }
      result.parsedRows.push(outcome);
    } else if (outcome === 'text') {
      textRows.push({ lineNumber: row.lineNumber, reason: 'unreadable' });
    } else if (outcome === 'header' || outcome === 'summary') {
      textRows = [];
      if (outcome === 'summary') result.summaryRows.push(row);
    } else {
      result.skippedRows.push({ lineNumber: row.lineNumber, reason: outcome });
    }
  });
  return result;
}
