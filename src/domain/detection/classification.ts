import { toDayNumber, type CalendarDate } from '../calendarDate';
import { mapInChunks, type ProgressReporter } from '../chunks';
import { parseDescriptionToken, splitDescription } from './descriptionTokens';
import { memoize } from './memoize';
import { parseWording, type TransactionKind, type Wording } from './wording';

export interface LedgerTransaction {
  id: string;
  date: CalendarDate;
  description: string;
  amountCents: number;
}

export interface ClassifiedTransaction extends LedgerTransaction {
  normalizedKey: string;
  /** The first of `codes`. */
  reference: string | null;
  /** The candidates for a contract reference, in order of appearance. */
  codes: readonly string[];
  dayNumber: number;
  wording: Wording;
}

/** On other rows a number is a card, till, meter or phone number. */
const KINDS_WITH_REFERENCES: readonly TransactionKind[] = ['debitOrder', 'ownPayment', 'unstated'];

/** Removes the date that collectors append to a reference, and a code that is only that date. */
function removeEmbeddedDates(codes: readonly string[], date: CalendarDate): string[] {
  const [year = '', month = '', day = ''] = date.split('-');
  const shortYear = year.slice(2);
  const dateTexts = [
    year + month + day,
    day + month + year,
    shortYear + month + day,
    day + month + shortYear,
  ];
  return codes
    .map((code) => {
      const dateText = dateTexts.find((text) => code.endsWith(text));
      return dateText ? code.slice(0, -dateText.length) : code;
    })
    .filter((code, index, allCodes) => /\d/.test(code) && allCodes.indexOf(code) === index);
}

/**
 * Statements repeat their tokens and wording, so each distinct one meets the regular expressions
 * only once. The caches last as long as the returned function.
 */
function createClassifier(): (transaction: LedgerTransaction) => ClassifiedTransaction {
  const getToken = memoize(parseDescriptionToken);
  const getWording = memoize(parseWording);
  const getDayNumber = memoize(toDayNumber);

  return ({ id, date, description, amountCents }) => {
    const templates: string[] = [];
    const rawCodes: string[] = [];
    for (const text of splitDescription(description)) {
      if (text === '') continue;
      const token = getToken(text);
      templates.push(token.template);
      if (token.codes.length > 0) rawCodes.push(...token.codes);
    }
    const wording = getWording(templates.join(' '));
    const hasCodes = rawCodes.length > 0 && KINDS_WITH_REFERENCES.includes(wording.kind);
    const codes = hasCodes ? removeEmbeddedDates(rawCodes, date) : [];
    return {
      id,
      date,
      description,
      amountCents,
      normalizedKey: wording.normalizedKey,
      reference: codes[0] ?? null,
      codes,
      dayNumber: getDayNumber(date),
      wording,
    };
  };
}

/** Parses the description of each transaction, and keeps the order of `transactions`. */
export function classifyTransactions(
  transactions: readonly LedgerTransaction[],
  reportProgress: ProgressReporter,
): Promise<ClassifiedTransaction[]> {
  return mapInChunks(transactions, createClassifier(), reportProgress);
}
