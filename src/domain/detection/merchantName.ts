import { getFirstItem, getLastItem } from '../collections';
import { findKnownMerchantName } from './knownMerchants';
import { type Charges } from './series';

const UNKNOWN_MERCHANT_NAME = 'Unknown collector';
/** The name comes from this many of the latest charges. */
const NAMING_CHARGE_COUNT = 6;

const LOWER_CASE_WORDS = ['OF', 'ON', 'AND', 'FOR', 'THE', 'VAN', 'DER', 'EN'];
/** Short words without a vowel, and initialisms that have one. */
const INITIALISM_PATTERN = /^(?:[B-DF-HJ-NP-TV-XZ]{2,3}|SA|AA|ADT|ABC|HOA|SARS|ABSA|SPCA)$/;
const TITLE_PATTERN = /^(?:MRS?|MS|DR|ST)$/;
/** A web domain or a company suffix, with whatever follows it. */
const NAME_SUFFIX_PATTERN = /\.(?:COM|CO|NET|ORG|IO).*$| (?:PTY|LTD|INC|LLC)\b.*$/;

function capitalizeWord(word: string, index: number): string {
  if (index > 0 && LOWER_CASE_WORDS.includes(word)) return word.toLowerCase();
  if (INITIALISM_PATTERN.test(word) && !TITLE_PATTERN.test(word)) return word;
  return word.toLowerCase().replace(/(?:^|-)./g, (initial) => initial.toUpperCase());
}

/** Returns the leading words that all `keys` share, where a word may be cut short in some. */
function findSharedWords(keys: readonly string[]): string[] {
  const wordLists = keys.map((key) => key.split(' ')).sort((a, b) => b.length - a.length);
  const sharedWords: string[] = [];
  for (let index = 0; index < getFirstItem(wordLists).length; index += 1) {
    const variants = wordLists
      .map((words) => words[index] ?? '')
      .sort((a, b) => b.length - a.length);
    const longestVariant = getFirstItem(variants);
    if (!variants.every((variant) => longestVariant.startsWith(variant))) break;
    sharedWords.push(longestVariant);
  }
  return sharedWords;
}

/** Returns what a person would call the merchant of `charges`. */
export function createMerchantName(charges: Charges): string {
  const keys = charges.slice(-NAMING_CHARGE_COUNT).map((charge) => charge.normalizedKey);
  const name = findSharedWords(keys).join(' ') || getLastItem(keys);
  if (name === '') return UNKNOWN_MERCHANT_NAME;
  return (
    findKnownMerchantName(name) ??
    name.replace(NAME_SUFFIX_PATTERN, '').split(' ').map(capitalizeWord).join(' ')
  );
}
