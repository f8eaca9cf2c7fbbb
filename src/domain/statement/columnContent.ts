import type { TableColumn } from './statementTable';

const MIN_MATCHING_SHARE = 0.7;

export function listFilledTexts({ sampleTexts }: TableColumn): string[] {
  return sampleTexts.filter((text) => text !== '');
}

/** Returns whether `column` has filled cells and most of them satisfy `isMatch`. */
export function hasMostly(column: TableColumn, isMatch: (text: string) => boolean): boolean {
  const texts = listFilledTexts(column);
  return texts.length > 0 && texts.filter(isMatch).length >= texts.length * MIN_MATCHING_SHARE;
}
