import { BOUNDARY, MONTH_NAMES } from './descriptionTokens';
import {
  ACCOUNT_FEE_PATTERN,
  BUREAU_NAMES,
  CARD_LOCATION_PATTERN,
  CARD_PATTERN,
  CARD_TOWN_PATTERN,
  CASH_OR_PREPAID_PATTERN,
  DEBIT_ORDER_PATTERN,
  IN_PERSON_PATTERN,
  ITEM_FEE_PATTERN,
  LEADING_FILLER_PATTERN,
  OWN_PAYMENT_PATTERN,
  PURPOSE_PATTERN,
  REFERENCE_LABELS,
  RETURN_PATTERN,
  SAVINGS_SWEEP_PATTERN,
  SHOPPING_PATTERN,
  TYPE_PHRASES_PATTERN,
} from './vocabulary';

/** The transaction type that a description states. */
export type TransactionKind =
  | 'debitOrder'
  | 'card'
  | 'ownPayment'
  | 'accountFee'
  | 'itemFee'
  | 'cashOrPrepaid'
  | 'savingsSweep'
  | 'unstated';

/** What the words of a description say, whatever its codes, dates and amounts. */
export interface Wording {
  kind: TransactionKind;
  /** The upper-case name without type words or references; empty when there is none. */
  normalizedKey: string;
  /** The start of the name, which stays the same when the name is cut or ends differently. */
  nameStem: string;
  hasReturnWord: boolean;
  /** The name is a kind of shop, or the card was at a till. */
  hasShoppingWord: boolean;
  /** The description contains NAEDO or MOBISUB. */
  hasRiskWord: boolean;
}

const NAME_STEM_LENGTH = 5;
const MIN_READABLE_NAME_LENGTH = 3;

const MONTH_PATTERN = new RegExp(`(?:^| )(?:${MONTH_NAMES})(?= |$)`, 'g');
const BUREAU_PATTERN = new RegExp(`(?:^| )(${BUREAU_NAMES})(?= |$)`);
const TRAILING_LABELS_PATTERN = new RegExp(`(?:(?:^| )(?:${REFERENCE_LABELS}))+$`);

function detectKind(template: string): TransactionKind {
  if (ACCOUNT_FEE_PATTERN.test(template)) return 'accountFee';
  if (ITEM_FEE_PATTERN.test(template)) return 'itemFee';
  if (DEBIT_ORDER_PATTERN.test(template)) return 'debitOrder';
  if (CASH_OR_PREPAID_PATTERN.test(template)) return 'cashOrPrepaid';
  if (SAVINGS_SWEEP_PATTERN.test(template)) return 'savingsSweep';
  if (CARD_PATTERN.test(template)) return 'card';
  if (OWN_PAYMENT_PATTERN.test(template)) return 'ownPayment';
  return CARD_LOCATION_PATTERN.test(template) ? 'card' : 'unstated';
}

/** Banks that join two description columns repeat the name: "SCHOOL TRIP SCHOOL TRIP". */
function removeRepetition(name: string): string {
  const words = name.split(' ');
  const repeatIndex = words.indexOf(words[0] ?? '', 1);
  if (repeatIndex === -1) return name;
  return (repeatIndex === 1 ? words.slice(1) : words.slice(0, repeatIndex)).join(' ');
}

function removeTown(name: string): string {
  const shortName = name.replace(CARD_TOWN_PATTERN, '');
  return shortName === '' || shortName.endsWith(' OF') ? name : shortName;
}

function cleanSegment(segment: string): string {
  return `${segment.trim()} `
    .replace(LEADING_FILLER_PATTERN, '')
    .trim()
    .replace(TRAILING_LABELS_PATTERN, '');
}

function findFirstName(template: string): string | undefined {
  return template.split(BOUNDARY).map(cleanSegment).find(Boolean);
}

function extractName(template: string, kind: TransactionKind): string {
  if (kind === 'accountFee') return ACCOUNT_FEE_PATTERN.exec(template)?.[1] ?? '';
  const untypedTemplate = template.replace(TYPE_PHRASES_PATTERN, ` ${BOUNDARY}`);
  const name = findFirstName(
    untypedTemplate.replace(BUREAU_PATTERN, ` ${BOUNDARY}`).replace(MONTH_PATTERN, ` ${BOUNDARY}`),
  );
  if (name) {
    const singleName = removeRepetition(name);
    return kind === 'card' ? removeTown(singleName) : singleName;
  }
  // Without a code beside them, "Transfer" and "Insurance premium" are what the user calls it.
  const wholeText = template.includes(BOUNDARY) ? '' : template;
  // A beneficiary can be called Jan or April.
  if (kind === 'ownPayment') return findFirstName(untypedTemplate) ?? wholeText;
  return BUREAU_PATTERN.exec(template)?.[1] ?? (PURPOSE_PATTERN.test(template) ? wholeText : '');
}

function getNameStem(normalizedKey: string): string {
  const [firstWord = '', secondWord = ''] = normalizedKey.replace(/['-]/g, '').split(/[ .]/);
  const leadingWord =
    firstWord.length < MIN_READABLE_NAME_LENGTH ? firstWord + secondWord : firstWord;
  return leadingWord.slice(0, NAME_STEM_LENGTH);
}

export function isReadableName(normalizedKey: string): boolean {
  return normalizedKey.length >= MIN_READABLE_NAME_LENGTH;
}

/** Parses the template of a whole description; see `DescriptionToken.template`. */
export function parseWording(rawTemplate: string): Wording {
  const template = rawTemplate.replace(/ +/g, ' ').trim();
  const kind = detectKind(template);
  const normalizedKey = extractName(template, kind);
  return {
    kind,
    normalizedKey,
    nameStem: getNameStem(normalizedKey),
    hasReturnWord: RETURN_PATTERN.test(template),
    hasShoppingWord: SHOPPING_PATTERN.test(normalizedKey) || IN_PERSON_PATTERN.test(template),
    hasRiskWord: /NAEDO|MOBISUB/.test(template),
  };
}
