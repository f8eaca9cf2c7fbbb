import { PROCESSOR_PREFIX_PATTERN } from './vocabulary';

/** Stands in a template for a code, date, amount or other token that ends a name. */
export const BOUNDARY = '|';
/** Stands in a template for a masked card number. */
const CARD_MARKER = `${BOUNDARY} CARD NO ${BOUNDARY}`;

export const MONTH_NAMES =
  'JAN(?:UARY|UARIE)?|FEB(?:RUARY|RUARIE)?|MAR(?:CH)?|MAART|MRT|APR(?:IL)?|MAY|MEI|JUN(?:E|IE)?|' +
  'JUL(?:Y|IE)?|AUG(?:UST|USTUS)?|SEP(?:T|TEMBER)?|O[CK]T(?:OBER)?|NOV(?:EMBER)?|DE[CS](?:EMBER)?';

const MASKED_CARD_PATTERN = /^(.*?)\d{0,6}(?:[*•]+|X{4,})\d{4}\)?$/;
const VARYING_VALUE_PATTERN = new RegExp(
  [
    String.raw`R?-?[\d,]*\d[.,]\d\d`, // Amount
    String.raw`\d{1,4}[/.-]\d\d?(?:[/.-]\d{1,4})?`, // Numeric date
    String.raw`\d{0,2}-?(?:${MONTH_NAMES})[-']?\d{0,4}`, // Date with a month name
    String.raw`\d\d?[:H]\d\d(?::\d\d)?`, // Time
    String.raw`20\d\d|\d{1,3}`, // Year or small number
  ]
    .map((source) => `^(?:${source})$`)
    .join('|'),
);
/** The bank's own serial number for one collection, as in "Debit Order (4560094986): Name". */
const SERIAL_NUMBER_PATTERN = /^\(\d+\):$/;
/** A name such as NEWS24 or 1LIFE. */
const NAME_WITH_DIGITS_PATTERN = /^(?:\D{3,}\d{1,3}(?:\D{3,})?|\d\D{3,})$/;
const CODE_PATTERN = /[A-Z]{0,2}\d{4,}/g;
const MIN_MIXED_CODE_LENGTH = 6;
/** Fewer letters before a number are the prefix of a code, as in OT10000000. */
const MIN_JOINED_NAME_LENGTH = 3;

export interface DescriptionToken {
  /** The token's words, with `BOUNDARY` in place of whatever can differ between charges. */
  template: string;
  /** The parts of the token that can be a contract reference. */
  codes: readonly string[];
}

function extractWords(text: string): string {
  return text
    .replace(/[^A-ZÀ-Ý0-9&'.@-]+/g, ' ')
    .replace(/(^| )[.'-]+|[.'-]+( |$)/g, ' ')
    .replace(/@/g, ` ${BOUNDARY} `)
    .trim();
}

function parseCodeToken(text: string): DescriptionToken {
  const digitIndex = text.search(/\d/);
  const leadingWords = extractWords(text.slice(0, digitIndex));
  const hasJoinedName = leadingWords.length >= MIN_JOINED_NAME_LENGTH;
  const codeText = hasJoinedName ? text.slice(digitIndex) : text;
  const codes = codeText.match(CODE_PATTERN);
  if (codes) return { template: hasJoinedName ? `${leadingWords} ${BOUNDARY}` : BOUNDARY, codes };
  // In NAME*AB12CD or NAME-69.99 the name ends at the separator; AB12CD alone is all code.
  const separatedName = extractWords(/^\D{3,}[*/#_-]/.exec(text)?.[0] ?? '');
  if (separatedName) return { template: `${separatedName} ${BOUNDARY}`, codes: [] };
  return { template: BOUNDARY, codes: text.length >= MIN_MIXED_CODE_LENGTH ? [text] : [] };
}

/** Parses one upper-case, space-delimited token of a description. */
export function parseDescriptionToken(rawToken: string): DescriptionToken {
  const token = rawToken.replace(PROCESSOR_PREFIX_PATTERN, '');
  if (!/\d/.test(token)) return { template: extractWords(token), codes: [] };
  const textBeforeCard = MASKED_CARD_PATTERN.exec(token)?.[1];
  if (textBeforeCard !== undefined) {
    return { template: `${extractWords(textBeforeCard)} ${CARD_MARKER}`, codes: [] };
  }
  const text = token.replace(/^[(#]+|[),:.]+$/g, '');
  if (SERIAL_NUMBER_PATTERN.test(token) || VARYING_VALUE_PATTERN.test(text)) {
    return { template: BOUNDARY, codes: [] };
  }
  if (NAME_WITH_DIGITS_PATTERN.test(text)) return { template: extractWords(text), codes: [] };
  return parseCodeToken(text);
}

/** Splits `description` into upper-case tokens, some of which may be empty. */
export function splitDescription(description: string): string[] {
  let text = description.toUpperCase();
  // A leading "#" marks a bank fee, unless it introduces a number.
  if (text[0] === '#') text = text.replace(/^#(?=\D)/, 'FEE ');
  // A name does not end in OF, so the letters of "CITY OF CT5029" are no prefix of the code.
  if (text.includes(' OF ')) text = text.replace(/ OF [A-Z]+(?=\d{4})/, '$& ');
  return text.split(' ');
}
