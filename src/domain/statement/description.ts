import { maskCardNumbers } from '../cardNumber';

import { isPrintableAscii } from './csvRows';

const MAX_PART_LENGTH = 300;
const INVISIBLE_CHARACTER_PATTERN = /[\x00-\x1F\x7F-\xA0\u2000-\u200B\u202F\uFEFF]/g;
const FEE_WORD_PATTERN = /\bfees?\b/i;

/** The counterparty's bank in "NAME @ Firstrand", which would be mistaken for the merchant. */
const BANK_SUFFIX_PATTERN =
  / @ (?:absa|access|african|bank zero|bidvest|capitec|discovery|first ?(?:rand|national)|fnb|gotyme|investec|mercantile|nedbank|rmb|sasfin|standard|tyme)(?: ?bank)?(?: ltd| limited)?$/i;

function cleanPart(text: string): string {
  let part = text.slice(0, MAX_PART_LENGTH);
  if (!isPrintableAscii(part)) {
    part = part.replace(INVISIBLE_CHARACTER_PATTERN, ' ').normalize('NFC').trim();
  }
  if (part.includes(' @ ')) part = part.replace(BANK_SUFFIX_PATTERN, '');
  return maskCardNumbers(part);
}

/** Returns whether `text` starts with the whole words of `prefix`, in any letter case. */
function startsWithWords(text: string, prefix: string): boolean {
  return (
    text.slice(0, prefix.length).toUpperCase() === prefix.toUpperCase() &&
    !/[a-z]/i.test(text.charAt(prefix.length))
  );
}

/** Joins the non-empty `texts` of a row, without a part that its neighbour repeats. */
export function joinDescription(texts: readonly string[]): string {
  const parts: string[] = [];
  for (const text of texts) {
    const part = cleanPart(text);
    const previousPart = parts[parts.length - 1];
    if (previousPart !== undefined && startsWithWords(previousPart, part)) continue;
    if (previousPart !== undefined && startsWithWords(part, previousPart)) parts.pop();
    parts.push(part);
  }
  return parts.join(' ');
}

/** Marks `description` as a fee, unless the fee is alone on its row and the text says so. */
export function describeFee(description: string, isAloneOnRow: boolean): string {
  if (isAloneOnRow && FEE_WORD_PATTERN.test(description)) return description;
  return description === '' ? 'Fee' : `Fee: ${description}`;
}
