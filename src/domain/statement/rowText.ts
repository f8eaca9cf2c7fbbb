import { parseDirectionWord } from './amountCell';
import { listFilledTexts } from './columnContent';
import { getCellText } from './csvRows';
import { describeFee, joinDescription } from './description';
import type { LabelKind } from './headerLabels';
import type { StatementTable } from './statementTable';
import type { ColumnMap, SkipReason } from './types';

/** What the text cells of a row say. */
export interface RowText {
  description: string;
  skipReason: SkipReason | null;
}

const FEE_MARKER = '##';
const FEE_TYPE_PATTERN = /^(?:fees?|fooie?)$/i;
const FEE_DESCRIPTION_PATTERN = /^#[a-z]/i;
// A longer type, such as "Declined transaction fee", is a charge.
const PENDING_STATUS_PATTERN = /^(?:pending\b|(?:hangende?|uncleared|reserved|authori[sz]ation)$)/i;
const FAILED_STATUS_PATTERN = /^(?:declined|failed|rejected|unsuccessful)$/i;
const PENDING_DESCRIPTION_PATTERN = /^(?:[([*]pending\b|pending(?:$| ?[:-]))/i;

/** Creates the reader of a row's description, fee marks and status. */
export function createRowTextReader(
  { header, columns }: StatementTable,
  columnMap: ColumnMap,
): (cells: readonly string[]) => RowText {
  const findIndexes = (kind: LabelKind): number[] =>
    columns.filter(({ labelKind }) => labelKind === kind).map(({ index }) => index);
  const typeIndexes = findIndexes('type');
  const statusIndexes = [...findIndexes('status'), ...typeIndexes];
  const [alternateIndex = null] = findIndexes('alternateDescription');
  // Includes columns that are empty in the sample, because fees can be rare.
  const feeMarkerIndexes = columns
    .filter((column) => !header && listFilledTexts(column).every((text) => text === FEE_MARKER))
    .map(({ index }) => index);

  const findSkipReason = (cells: readonly string[], texts: string[]): SkipReason | null => {
    for (const index of statusIndexes) {
      const status = getCellText(cells, index);
      if (PENDING_STATUS_PATTERN.test(status)) return 'pending';
      if (FAILED_STATUS_PATTERN.test(status)) return 'failedCollection';
    }
    const isPending = (text: string): boolean =>
      PENDING_DESCRIPTION_PATTERN.test(text) || text.endsWith('(Pending)');
    return texts.some(isPending) ? 'pending' : null;
  };

  return (cells) => {
    let isFee = feeMarkerIndexes.some((index) => getCellText(cells, index) === FEE_MARKER);
    // A type such as "Debit order" among the words of a direction column is part of the text.
    const directionText = getCellText(cells, columnMap.direction);
    const texts = directionText === '' || parseDirectionWord(directionText) ? [] : [directionText];
    for (const index of columnMap.description) {
      const text = getCellText(cells, index);
      if (typeIndexes.includes(index) && FEE_TYPE_PATTERN.test(text)) isFee = true;
      else if (text !== '') texts.push(text);
    }
    if (texts.length === 0 && columnMap.description.length > 0) {
      texts.push(getCellText(cells, alternateIndex));
    }
    const description = joinDescription(texts);
    isFee ||= description[0] === '#' && FEE_DESCRIPTION_PATTERN.test(description);
    return {
      description: isFee ? describeFee(description, true) : description,
      skipReason: findSkipReason(cells, texts),
    };
  };
}
