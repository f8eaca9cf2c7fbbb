import { isPrintableAscii } from './csvRows';

export type DecimalSeparator = '.' | ',';

/** `minus` includes brackets. `debit` and `credit` are written words, such as DR and CR. */
export type AmountMarker = 'none' | 'minus' | 'plus' | 'debit' | 'credit';

export interface AmountCell {
  magnitudeCents: number;
  marker: AmountMarker;
}

export const BLANK_AMOUNT: AmountCell = { magnitudeCents: 0, marker: 'none' };

const MAX_AMOUNT_LENGTH = 40;
const PLAIN_AMOUNT_PATTERN = /^(-?)(\d{1,12})(?:\.(\d\d?))?$/;
/** Larger exponents are account numbers that a spreadsheet has rounded. */
const EXPONENT_PATTERN = /^-?\d(?:\.\d+)?e[+-]?0?[0-6]$/i;
const NUMBER_PATTERN = /[.,]?\d(?:[\d.,'\s]*\d)?/;
const BLANK_PATTERN = /^(?:R\s*)?[-–—−]*$/;
const RAND_PATTERN = /^(?:\d{0,12}|[1-9]\d{0,2}(?:[.,'\s]\d{3}){1,3})$/;

/** Keyed by the text around the number, in upper case and without spaces or currency. */
const MARKERS_BY_AFFIX = new Map<string, AmountMarker>([
  ['', 'none'],
  ['+', 'plus'],
  ['-', 'minus'],
  ['()', 'minus'],
  ['(-)', 'minus'],
  ...['DR', 'DB', 'DT', '-DR', '(DR)', 'DEBIT'].map((affix) => [affix, 'debit'] as const),
  ...['CR', 'CT', 'KT', '+CR', '(CR)', 'CREDIT'].map((affix) => [affix, 'credit'] as const),
]);

const DEBIT_WORD_PATTERN = /^(?:d[rbt]?|debits?|debiet|(?:money )?out|uit|withdrawal|expense)\.?$/i;
const CREDIT_WORD_PATTERN = /^(?:c[rt]?|kt|credits?|krediet|(?:money )?in|deposit|income)\.?$/i;

/** Reads a cell of a debit/credit type column. */
export function parseDirectionWord(text: string): 'debit' | 'credit' | null {
  if (DEBIT_WORD_PATTERN.test(text)) return 'debit';
  return CREDIT_WORD_PATTERN.test(text) ? 'credit' : null;
}

function parseMarker(prefix: string, suffix: string): AmountMarker | undefined {
  // The exact lookup spares the common markers two patterns, which are slow on Hermes.
  const exactMarker = MARKERS_BY_AFFIX.get((prefix + suffix).trim());
  if (exactMarker) return exactMarker;
  const affix = `${prefix} ${suffix}`
    .toUpperCase()
    .replace(/\b(?:ZAR|R)\b|[\s.']/g, '')
    .replace(/[‐-―−]/g, '-');
  return MARKERS_BY_AFFIX.get(affix);
}

function combineCents(randDigits: string, centDigits: string): number {
  return Number(randDigits) * 100 + Number(centDigits.padEnd(2, '0'));
}

function parseMagnitudeCents(
  numberText: string,
  decimalSeparator: DecimalSeparator | null,
): number | null {
  const separatorIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const tail = numberText.slice(separatorIndex + 1);
  // A comma groups thousands unless it is the file's decimal separator; a point only if it is.
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const hasFraction =
    separatorIndex !== -1 && !(tail.length === 3 && numberText[separatorIndex] === groupSeparator);
  const randText = hasFraction ? numberText.slice(0, separatorIndex) : numberText;
  const fraction = hasFraction ? tail : '';

  // Beyond two decimals, only padding (12.5000) and float error (110.699999) are whole cents.
  const fractionMatch = /^(\d{0,2})$|^(\d\d)(00|99)\d*$/.exec(fraction);
  if (!fractionMatch || !RAND_PATTERN.test(randText)) return null;
  const [, shortCents, longCents = '', excessDigits] = fractionMatch;
  const roundingCents = excessDigits === '99' ? 1 : 0;
  return combineCents(randText.replace(/\D/g, ''), shortCents ?? longCents) + roundingCents;
}

function parseFormattedAmount(
  text: string,
  decimalSeparator: DecimalSeparator | null,
): AmountCell | null {
  const numberMatch = NUMBER_PATTERN.exec(text);
  if (!numberMatch) return BLANK_PATTERN.test(text) ? BLANK_AMOUNT : null;

  const [numberText] = numberMatch;
  const marker = parseMarker(
    text.slice(0, numberMatch.index),
    text.slice(numberMatch.index + numberText.length),
  );
  if (!marker) return null;
  const magnitudeCents = parseMagnitudeCents(numberText, decimalSeparator);
  return magnitudeCents === null ? null : { magnitudeCents, marker };
}

/**
 * Parses trimmed `text` as money. Returns `BLANK_AMOUNT` for an empty cell or a dash, and null for
 * any other text. `decimalSeparator` is only needed to read `1,234` and `1.234`.
 */
export function parseAmountCell(
  text: string,
  decimalSeparator: DecimalSeparator | null = null,
): AmountCell | null {
  if (text === '') return BLANK_AMOUNT;
  const plainMatch = PLAIN_AMOUNT_PATTERN.exec(text);
  if (plainMatch) {
    return {
      magnitudeCents: combineCents(plainMatch[2] ?? '', plainMatch[3] ?? ''),
      marker: plainMatch[1] ? 'minus' : 'none',
    };
  }
  if (text.length > MAX_AMOUNT_LENGTH) return null;
  if (EXPONENT_PATTERN.test(text)) return parseFormattedAmount(Number(text).toFixed(4), '.');
  return parseFormattedAmount(
    isPrintableAscii(text) ? text : text.normalize('NFKC'),
    decimalSeparator,
  );
}

/** Returns whether `text` is a number that can be money, as opposed to blank or other text. */
export function isAmountText(text: string): boolean {
  const amount = parseAmountCell(text) ?? parseAmountCell(text, ',');
  return amount !== null && amount !== BLANK_AMOUNT;
}

export function isNegativeAmount({ marker }: AmountCell): boolean {
  return marker === 'minus' || marker === 'debit';
}

/** Returns the cents of `amount`, taking an unmarked value as positive. */
export function toSignedCents(amount: AmountCell): number {
  return isNegativeAmount(amount) ? -amount.magnitudeCents : amount.magnitudeCents;
}

/** Returns the separator before the cents in most of `texts`, or null when none shows cents. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | null {
  const separators = texts.map((text) => /\d([.,])\d\d?\D*$/.exec(text)?.[1]);
  const commaCount = separators.filter((separator) => separator === ',').length;
  const pointCount = separators.filter((separator) => separator === '.').length;
  if (commaCount > pointCount) return ',';
  return pointCount > 0 ? '.' : null;
}
