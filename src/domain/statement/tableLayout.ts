import { groupBy } from '../collections';

import { isAmountText } from './amountCell';
import { getCellText, getCellTexts, parseCsvRows, type CsvRow, type TextLine } from './csvRows';
import { isDateText } from './dateCell';
import { classifyLabels, countKnownLabelKinds, hasDateAndAmountLabels } from './headerLabels';

export interface TableLayout {
  header: CsvRow | null;
  /** The rows that may be transactions. */
  rows: CsvRow[];
  /** The preamble and other record types, which may hold the period and the opening balance. */
  metadataRows: CsvRow[];
}

/** The header and the first transactions are expected within this many non-blank lines. */
export const LEADING_ROW_COUNT = 120;

/** The earlier one wins a tie. The comma is last because it also occurs in dates and amounts. */
const DELIMITERS = ['\t', ';', '|', ','];
const MIN_UNIFORM_ROW_SHARE = 0.8;
const MAX_MEAN_WORDS_PER_CELL = 2.5;

/** Returns whether `row` has a date and, in another cell, a number. */
export function isDataRow({ cells }: CsvRow): boolean {
  const dateIndex = cells.findIndex((_, index) => isDateText(getCellText(cells, index)));
  return (
    dateIndex !== -1 &&
    cells.some((_, index) => index !== dateIndex && isAmountText(getCellText(cells, index)))
  );
}

/** Returns the largest group of rows that have one cell count of at least two. */
function findUniformRows(rows: readonly CsvRow[]): CsvRow[] {
  const splitRows = rows.filter(({ cells }) => cells.length > 1);
  const groups = [...groupBy(splitRows, ({ cells }) => cells.length).values()];
  return groups.sort((left, right) => right.length - left.length)[0] ?? [];
}

/** Returns the delimiter that gives the most data rows, or else the most uniform rows. */
export async function selectDelimiter(lines: readonly TextLine[]): Promise<string> {
  const leadingLines = lines.slice(0, LEADING_ROW_COUNT);
  const delimiters = DELIMITERS.filter((delimiter) =>
    leadingLines.some(({ text }) => text.includes(delimiter)),
  );
  if (delimiters.length <= 1) return delimiters[0] ?? ',';

  let best = { delimiter: ',', score: 0 };
  for (const delimiter of delimiters) {
    const rows = await parseCsvRows(leadingLines, delimiter, () => undefined);
    const score = rows.filter(isDataRow).length * LEADING_ROW_COUNT + findUniformRows(rows).length;
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}

/** Returns the index of the row with the most known labels, among those with date and amount. */
function findLabelledHeaderIndex(rows: readonly CsvRow[], isData: readonly boolean[]): number {
  let best = { index: -1, kindCount: 0 };
  rows.forEach(({ cells }, index) => {
    if (isData[index]) return;
    const labelKinds = classifyLabels(cells);
    const kindCount = countKnownLabelKinds(labelKinds);
    if (hasDateAndAmountLabels(labelKinds) && kindCount > best.kindCount) {
      best = { index, kindCount };
    }
  });
  return best.index;
}

function countFilledCells({ cells }: CsvRow): number {
  return getCellTexts(cells).filter((text) => text !== '').length;
}

function hasValueCell({ cells }: CsvRow): boolean {
  return getCellTexts(cells).some((text) => isAmountText(text) || isDateText(text));
}

/** Returns the index of a header with other labels: a full row of text above the first values. */
function findUnlabelledHeaderIndex(rows: readonly CsvRow[], firstDataIndex: number): number {
  const firstValueIndex = firstDataIndex === -1 ? rows.findIndex(hasValueCell) : firstDataIndex;
  const index = firstValueIndex === -1 ? 0 : firstValueIndex - 1;
  const row = rows[index];
  if (!row || hasValueCell(row)) return -1;
  const nextRow = rows[index + 1] ?? row;
  return countFilledCells(row) >= Math.max(2, countFilledCells(nextRow)) ? index : -1;
}

/** Tells a table without recognizable dates or amounts from prose with commas. */
function isTabular(rows: readonly CsvRow[]): boolean {
  const [firstRow] = rows;
  if (firstRow && countKnownLabelKinds(classifyLabels(firstRow.cells)) >= 2) return true;
  const uniformRows = findUniformRows(rows);
  if (uniformRows.length < Math.max(2, rows.length * MIN_UNIFORM_ROW_SHARE)) return false;
  if (uniformRows.filter(hasValueCell).length * 2 >= uniformRows.length) return true;
  const texts = uniformRows.flatMap(({ cells }) => getCellTexts(cells));
  const wordCount = texts.join(' ').split(' ').length;
  return wordCount <= texts.length * MAX_MEAN_WORDS_PER_CELL;
}

/** Returns the column in which the header repeats the next row's record type, such as "5". */
function findRecordTypeIndex(header: CsvRow, nextRow: CsvRow | undefined): number {
  return getCellTexts(header.cells).findIndex(
    (text, index) => /^\d\d?$/.test(text) && text === getCellText(nextRow?.cells ?? [], index),
  );
}

function splitAtHeader(rows: readonly CsvRow[], header: CsvRow): TableLayout {
  const headerIndex = rows.indexOf(header);
  const rowsAbove = rows.slice(0, headerIndex);
  const rowsBelow = rows.slice(headerIndex + 1);

  const recordTypeIndex = findRecordTypeIndex(header, rowsBelow[0]);
  if (recordTypeIndex !== -1) {
    const recordType = getCellText(header.cells, recordTypeIndex);
    // Rows without a record type stay in the table, where they are reported as unreadable.
    const isOtherRecord = ({ cells }: CsvRow): boolean => {
      const text = getCellText(cells, recordTypeIndex);
      return text !== recordType && /^\d\d?$/.test(text);
    };
    return {
      header,
      rows: rowsBelow.filter((row) => !isOtherRecord(row)),
      metadataRows: [...rowsAbove, ...rowsBelow.filter(isOtherRecord)],
    };
  }

  // Sorting in a spreadsheet can move the header below some or all of the transactions.
  const isHeaderMoved =
    rowsAbove.length >= 2 &&
    rowsAbove.every((row) => row.cells.length === header.cells.length && isDataRow(row));
  return isHeaderMoved
    ? { header, rows: [...rowsAbove, ...rowsBelow], metadataRows: [] }
    : { header, rows: rowsBelow, metadataRows: rowsAbove };
}

/** Separates the header and the preamble from the other rows. Returns null if there is no table. */
export function findTableLayout(rows: CsvRow[]): TableLayout | null {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const isData = leadingRows.map(isDataRow);
  const labelledHeader = leadingRows[findLabelledHeaderIndex(leadingRows, isData)];
  if (labelledHeader) return splitAtHeader(rows, labelledHeader);

  const firstDataIndex = isData.indexOf(true);
  if (firstDataIndex === -1 && !isTabular(leadingRows)) return null;
  const header = leadingRows[findUnlabelledHeaderIndex(leadingRows, firstDataIndex)];
  if (header) return splitAtHeader(rows, header);
  // Without a header the preamble stays in `rows`, so that a damaged first row is reported.
  return { header: null, rows, metadataRows: rows.slice(0, Math.max(firstDataIndex, 0)) };
}
