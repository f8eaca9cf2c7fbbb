import { sumBy } from '../collections';

import { parseAmountCell, toSignedCents } from './amountCell';
import { getCellTexts, type CsvRow } from './csvRows';
import type { StatementTransaction } from './types';

const OPENING_LABEL = String.raw`(?:open(?:ing)?|start(?:ing)?|previous) balance|(?:bal(?:ance)? )?(?:brought forward|b/fw?d?)|openings?saldo|beginsaldo|(?:saldo )?oorgebring`;
const CLOSING_LABEL = String.raw`(?:clos(?:e|ing)|end(?:ing)?|available|current) balance|(?:bal(?:ance)? )?(?:carried forward|c/fw?d?)|(?:af)?sluitings?saldo|eindsaldo|(?:saldo )?oorgedra|provisional statement|balance|saldo`;
const TOTAL_LABEL = String.raw`(?:sub|grand) ?-?total|totals|totaal|total(?=:)|total (?:debits?|credits?|fees|money (?:in|out))`;
const LABEL_END = String.raw`(?: as (?:at|of)\b.*|[\s\d:./-]*)$`;

const OPENING_PATTERN = new RegExp(`^(?:${OPENING_LABEL})${LABEL_END}`, 'i');

/** The whole text must match: "Total Sandton" and "New Balance" are merchants. */
const SUMMARY_PATTERN = new RegExp(
  `^(?:${OPENING_LABEL}|${CLOSING_LABEL}|${TOTAL_LABEL})${LABEL_END}`,
  'i',
);

/** Without a date, a row is no transaction, so shorter labels suffice. */
const UNDATED_SUMMARY_PATTERN = /^(?:total|balance|saldo|open|close|summary|sum|end)\b/i;

/** Returns whether a dated row with this `description` is an opening, closing or total row. */
export function isSummaryDescription(description: string): boolean {
  return SUMMARY_PATTERN.test(description);
}

export function isUndatedSummaryRow({ cells }: CsvRow): boolean {
  const texts = getCellTexts(cells);
  // "31/02/2026, Total Sandton" is a purchase with a damaged date.
  const hasDamagedDate = texts.some((text) => /^\d{1,4}[-/]\w{1,9}[-/]\d{1,4}$/.test(text));
  return texts.some(
    (text) => SUMMARY_PATTERN.test(text) || (!hasDamagedDate && UNDATED_SUMMARY_PATTERN.test(text)),
  );
}

/** Returns the last number of each row that is labelled as an opening balance. */
export function findOpeningBalancesCents(rows: readonly CsvRow[]): number[] {
  return rows.flatMap(({ cells }) => {
    const texts = getCellTexts(cells).filter((text) => text !== '');
    if (!texts.some((text) => OPENING_PATTERN.test(text))) return [];
    const amount = texts.flatMap((text) => parseAmountCell(text) ?? []).pop();
    return amount ? [toSignedCents(amount)] : [];
  });
}

/** Removes a last entry named "Total" if it is the sum of the others. Total is also a merchant. */
export function removeTotalEntry<Entry extends StatementTransaction>(entries: Entry[]): Entry[] {
  const lastEntry = entries[entries.length - 1];
  if (entries.length < 3 || lastEntry?.description.toUpperCase() !== 'TOTAL') return entries;
  const otherEntries = entries.slice(0, -1);
  const sumCents = sumBy(otherEntries, ({ amountCents }) => amountCents);
  return sumCents === lastEntry.amountCents ? otherEntries : entries;
}
