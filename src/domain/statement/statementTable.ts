import { ensureString } from 'ensure-string';

import { maskCardNumbers } from '../cardNumber';
import type { ProgressReporter } from '../chunks';

import { getCellText, parseCsvRows, splitLines, type CsvRow } from './csvRows';
import { findFileTypeRefusal } from './fileType';
import { classifyLabel, type LabelKind } from './headerLabels';
import {
  EMPTY_REFUSAL,
  HEADER_ONLY_REFUSAL,
  MAX_STATEMENT_BYTES,
  MAX_STATEMENT_ROW_COUNT,
  NOT_A_TABLE_REFUSAL,
  TOO_LARGE_REFUSAL,
  TOO_MANY_ROWS_REFUSAL,
} from './refusals';
import {
  selectDelimiter,
  findTableLayout,
  isDataRow,
  LEADING_ROW_COUNT,
  type TableLayout,
} from './tableLayout';
import type { FileRefusal, StatementColumn } from './types';

export interface TableColumn extends StatementColumn {
  labelKind: LabelKind;
  /** One cell for each sampled row, in file order. */
  sampleTexts: string[];
}

export interface StatementTable extends TableLayout {
  columns: TableColumn[];
  delimiter: string;
}

const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_TEXT_LENGTH = 200;
const SAMPLE_HALF_SIZE = 40;
const MAX_LINE_COUNT = MAX_STATEMENT_ROW_COUNT + LEADING_ROW_COUNT;

/** Returns consecutive rows from both ends of `rows`, and only data rows if there are any. */
function selectSampleRows(rows: readonly CsvRow[]): CsvRow[] {
  const tailStartIndex = Math.max(SAMPLE_HALF_SIZE, rows.length - SAMPLE_HALF_SIZE);
  const sampleRows = [...rows.slice(0, SAMPLE_HALF_SIZE), ...rows.slice(tailStartIndex)];
  const dataRows = sampleRows.filter(isDataRow);
  return dataRows.length > 0 ? dataRows : sampleRows;
}

/** Ignores the rows to which an unquoted delimiter has added a cell. */
function countColumns(header: CsvRow | null, sampleRows: readonly CsvRow[]): number {
  const cellCounts = sampleRows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  if (header) return Math.max(header.cells.length, cellCounts[0] ?? 0);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

function createColumns({ header, rows }: TableLayout): TableColumn[] {
  const sampleRows = selectSampleRows(rows);
  return Array.from({ length: countColumns(header, sampleRows) }, (_, index) => {
    const getSampleText = ({ cells }: CsvRow): string =>
      getCellText(cells, index).slice(0, MAX_SAMPLE_TEXT_LENGTH);
    const label = header ? getSampleText(header) : '';
    const sampleTexts = sampleRows.map(getSampleText);
    const distinctTexts = [...new Set(sampleTexts)].filter((text) => text !== '');
    return {
      index,
      label: maskCardNumbers(label) || `Column ${index + 1}`,
      sampleValues: distinctTexts.slice(0, SAMPLE_VALUE_COUNT).map(maskCardNumbers),
      labelKind: classifyLabel(label),
      sampleTexts,
    };
  });
}

/** Splits a file into rows and columns, or names why it is not a statement. */
export async function parseStatementTable(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<{ table: StatementTable } | { refusal: FileRefusal }> {
  if (bytes.length > MAX_STATEMENT_BYTES) return { refusal: TOO_LARGE_REFUSAL };
  const fileTypeRefusal = findFileTypeRefusal(bytes);
  if (fileTypeRefusal) return { refusal: fileTypeRefusal };

  const lines = splitLines(ensureString(bytes), MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return { refusal: TOO_MANY_ROWS_REFUSAL };
  const delimiter = await selectDelimiter(lines);
  const rows = await parseCsvRows(lines, delimiter, reportProgress);
  if (rows.length === 0) return { refusal: EMPTY_REFUSAL };

  const layout = findTableLayout(rows);
  if (!layout) return { refusal: NOT_A_TABLE_REFUSAL };
  if (layout.rows.length === 0) return { refusal: HEADER_ONLY_REFUSAL };
  if (layout.rows.length > MAX_STATEMENT_ROW_COUNT) return { refusal: TOO_MANY_ROWS_REFUSAL };
  return { table: { ...layout, columns: createColumns(layout), delimiter } };
}
