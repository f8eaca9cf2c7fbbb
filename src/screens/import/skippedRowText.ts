import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/countFormat';
import type { SkippedRow, SkipReason } from '../../domain/statement/types';

const MAX_LISTED_LINE_COUNT = 8;

const REASON_LABELS: Record<SkipReason, string> = {
  noAmount: 'no amount',
  pending: 'still pending',
  failedCollection: 'failed collection, no money moved',
  unreadable: 'unreadable',
};

/** Returns one line per reason, such as "4 rows skipped: already imported". */
export function describeSkippedRows(
  skippedRows: readonly SkippedRow[],
  alreadyImportedCount: number,
): string[] {
  const lines = [...groupBy(skippedRows, ({ reason }) => reason)].map(([reason, rows]) => {
    const location = reason === 'unreadable' ? ` (${formatLineNumbers(rows)})` : '';
    return `${formatCount(rows.length, 'row')} skipped: ${REASON_LABELS[reason]}${location}`;
  });
  if (alreadyImportedCount === 0) return lines;
  return [`${formatCount(alreadyImportedCount, 'row')} skipped: already imported`, ...lines];
}

/** Formats as "line 7" or "lines 7, 9 and 12 more". */
export function formatLineNumbers(rows: readonly SkippedRow[]): string {
  const listedNumbers = rows.slice(0, MAX_LISTED_LINE_COUNT).map(({ lineNumber }) => lineNumber);
  const remainingCount = rows.length - listedNumbers.length;
  const remainder = remainingCount > 0 ? ` and ${remainingCount} more` : '';
  return `${rows.length === 1 ? 'line' : 'lines'} ${listedNumbers.join(', ')}${remainder}`;
}
