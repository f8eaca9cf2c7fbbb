import { isAmountText } from './amountCell';
import { listAssignedColumns } from './columnAssignment';
import { getCellText, getCellTexts } from './csvRows';
import type { StatementTable } from './statementTable';
import type { ColumnMap } from './types';

/** Returns `cells` with one cell per column, or null when its amounts cannot be located. */
export type CellAligner = (cells: string[]) => string[] | null;

function countCellsToLastFilled(cells: readonly string[]): number {
  let cellCount = cells.length;
  while (cellCount > 0 && getCellText(cells, cellCount - 1) === '') cellCount -= 1;
  return cellCount;
}

function mergeCells(
  cells: string[],
  index: number,
  extraCount: number,
  delimiter: string,
): string[] {
  const endIndex = index + extraCount + 1;
  const mergedCell = cells.slice(index, endIndex).join(delimiter);
  return [...cells.slice(0, index), mergedCell, ...cells.slice(endIndex)];
}

/** Creates the repair for rows in which an unquoted delimiter has split a description. */
export function createCellAligner(table: StatementTable, columnMap: ColumnMap): CellAligner {
  const { header, columns, delimiter } = table;
  const lastIndex = Math.max(
    countCellsToLastFilled(header?.cells ?? []) - 1,
    ...listAssignedColumns(columnMap),
  );
  const moneyIndexes = [
    columnMap.amount,
    columnMap.debit,
    columnMap.credit,
    columnMap.balance,
  ].filter((index) => index !== null);
  const innerTextIndex = columnMap.description.find((index) => moneyIndexes.includes(index + 1));
  const isLastColumnText =
    columnMap.description.includes(lastIndex) &&
    (header !== null || lastIndex === columns.length - 1);

  /** Matches the halves of an unquoted "-1,450.00" or "-299,50". */
  const hasSplitNumber = (cells: string[]): boolean =>
    delimiter === ',' &&
    isAmountText(getCellText(cells, isLastColumnText ? lastIndex : lastIndex + 1)) &&
    moneyIndexes.some((index) =>
      /^[^.]*\d,(?:\d\d|\d{3}(?:\.\d\d?)?)\D*$/.test(`${cells[index]},${cells[index + 1]}`),
    );

  return (cells) => {
    if (cells.length <= lastIndex + 1) return cells;
    const overflowCount = countCellsToLastFilled(cells) - (lastIndex + 1);
    const surplusCount = cells.length - columns.length;

    if (innerTextIndex !== undefined && surplusCount > 0) {
      const surplusTexts = getCellTexts(cells.slice(innerTextIndex + 1)).slice(0, surplusCount);
      if (surplusTexts.every((text) => text !== '' && !isAmountText(text))) {
        return mergeCells(cells, innerTextIndex, surplusCount, delimiter);
      }
      // After several text columns, an empty text cell may have moved into the first money column.
      const isAmbiguous = surplusTexts[0] === '' && columnMap.description.length > 1;
      if (isAmbiguous) return null;
    }
    if (overflowCount <= 0) return cells;
    if ((header !== null || surplusCount > 0) && hasSplitNumber(cells)) return null;
    return isLastColumnText ? mergeCells(cells, lastIndex, overflowCount, delimiter) : cells;
  };
}
