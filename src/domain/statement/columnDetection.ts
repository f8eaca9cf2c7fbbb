import { compareStrings, sumBy } from '../collections';

import { isAmountText, parseDirectionWord } from './amountCell';
import { listAssignedColumns } from './columnAssignment';
import { hasMostly, listFilledTexts } from './columnContent';
import { isDateText } from './dateCell';
import { createDateReader } from './dateColumn';
import { DATE_LABEL_KINDS, type LabelKind } from './headerLabels';
import { detectMoneyColumns } from './moneyColumns';
import type { StatementTable, TableColumn } from './statementTable';
import type { ColumnMap } from './types';

const DIRECTION_LABEL_KINDS: readonly LabelKind[] = ['direction', 'type', 'unknown'];

/** Record types, currencies, flags and weekdays: text that says nothing about the counterparty. */
const NOISE_TEXT_PATTERN =
  /^(?:hist|prov|open|close|zar|yes|no|true|false|mon|tue|wed|thu|fri|sat|sun)$/i;

/** Returns the columns that have one of `kinds`, ordered as `kinds` and then by label. */
function selectByLabelKind(
  columns: readonly TableColumn[],
  kinds: readonly LabelKind[],
): TableColumn[] {
  return kinds.flatMap((kind) =>
    columns
      .filter(({ labelKind }) => labelKind === kind)
      .sort((left, right) => compareStrings(left.label.toLowerCase(), right.label.toLowerCase())),
  );
}

/** Returns the column with the later dates, because a transaction is posted after it is made. */
function selectLaterDateColumn(left: TableColumn, right: TableColumn): TableColumn {
  const readDate = createDateReader([...left.sampleTexts, ...right.sampleTexts], []);
  const comparisons = left.sampleTexts.map((leftText, rowIndex) => {
    const leftDate = readDate(leftText, 0);
    const rightDate = readDate(right.sampleTexts[rowIndex] ?? '', 0);
    return compareStrings(leftDate ?? '', rightDate ?? '');
  });
  return sumBy(comparisons, (comparison) => comparison) < 0 ? right : left;
}

function detectDateColumn(columns: readonly TableColumn[]): TableColumn | undefined {
  const isDateColumn = (column: TableColumn): boolean => hasMostly(column, isDateText);
  const labelledColumns = selectByLabelKind(columns, DATE_LABEL_KINDS);
  if (labelledColumns.length > 0) {
    return (
      labelledColumns.find(isDateColumn) ??
      labelledColumns.find((column) => listFilledTexts(column).length > 0) ??
      labelledColumns[0]
    );
  }
  const [first, second] = columns.filter(isDateColumn);
  return first && second ? selectLaterDateColumn(first, second) : first;
}

function detectDirectionColumn(columns: readonly TableColumn[]): TableColumn | undefined {
  return selectByLabelKind(columns, DIRECTION_LABEL_KINDS).find((column) =>
    hasMostly(column, (text) => parseDirectionWord(text) !== null),
  );
}

function isDescriptive(column: TableColumn): boolean {
  const isText = (text: string): boolean =>
    /[a-z]{2}/i.test(text) &&
    !NOISE_TEXT_PATTERN.test(text) &&
    !isDateText(text) &&
    !isAmountText(text);
  const texts = listFilledTexts(column);
  return texts.length > 0 && texts.filter(isText).length * 3 >= texts.length;
}

/** Returns the type, counterparty and reference columns, in the order in which they are joined. */
function detectDescriptionColumns(columns: readonly TableColumn[]): TableColumn[] {
  const nameColumns =
    [
      selectByLabelKind(columns, ['description', 'counterparty']),
      selectByLabelKind(columns, ['alternateDescription']),
    ].find((candidates) => candidates.some((column) => listFilledTexts(column).length > 0)) ??
    columns.filter((column) => column.labelKind === 'unknown' && isDescriptive(column));
  return [
    ...selectByLabelKind(columns, ['type']),
    ...nameColumns,
    ...selectByLabelKind(columns, ['reference']),
  ];
}

/** Finds each column's role from its label or, where the label is unknown, from its content. */
export function detectColumnMap({ columns }: StatementTable): ColumnMap {
  const dateColumn = detectDateColumn(columns);
  const moneyColumns = detectMoneyColumns(columns.filter((column) => column !== dateColumn));
  const columnMap: ColumnMap = {
    date: dateColumn?.index ?? null,
    description: [],
    ...moneyColumns,
    direction: null,
  };

  const assignedIndexes = listAssignedColumns(columnMap);
  const freeColumns = columns.filter(({ index }) => !assignedIndexes.includes(index));
  const directionColumn = detectDirectionColumn(freeColumns);
  const textColumns = freeColumns.filter((column) => column !== directionColumn);
  return {
    ...columnMap,
    description: detectDescriptionColumns(textColumns).map(({ index }) => index),
    direction: columnMap.amount === null ? null : (directionColumn?.index ?? null),
  };
}
