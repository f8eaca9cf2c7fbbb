import { getCellTexts } from './csvRows';

/** Patterns over `normalizeLabel` output, in English and Afrikaans. The first match wins. */
const LABEL_PATTERNS = [
  [
    'postingDate',
    /^(?:(?:post|posting|posted|booking|booked|process(?:ed|ing))(?:date|on)|dateposted|plasingsdatum|boekdatum)$/,
  ],
  ['date', /^(?:(?:transaction|trans?|txn|trn|transaksie)?dat(?:e|um)(?:and)?(?:time)?)$/],
  [
    'ignored',
    /^(?:from|to|start|end|due)date$|^(?:opening|accrued|original|foreign)(?:balance|(?:bank)?charges|amount|currency)$|cardholder|categor|kategorie|^(?:account|rekening)(?!balance)|^(?:statement|sequence|cheque|card|transaction)?(?:number|nr|no|id)$|^(?:value)?time$|^(?:day|currency|vat|btw|tags?)$/,
  ],
  ['otherDate', /date$|^date|datum$|^timestamp$/],
  ['balance', /balance|saldo$|^balans$|^bal$/],
  ['direction', /^(?:debit(?:or)?credit|credit(?:or)?debit|drcr|crdr|dc|direction)(?:indicator)?$/],
  [
    'debit',
    /^(?:amount)?(?:debits?|debiete?|dr|dt|withdrawals?|onttrekkings?|payments|betalings|spent|outflow|(?:money|paid|funds)?out|(?:geld)?uit)(?:amount|amt|bedrag|value)?$/,
  ],
  [
    'credit',
    /^(?:amount)?(?:credits?|krediete?|cr|kt|deposits?|depositos?|receipts|ontvangstes?|received|inflow|(?:money|paid|funds|geld)?in)(?:amount|amt|bedrag|value)?$/,
  ],
  [
    'fee',
    /^(?:service|bank|transaction|diens)?(?:fees?|charges?|fooie?|koste|diensgeld)(?:amount)?$/,
  ],
  ['amount', /^(?:transaction|trans|txn|transaksie|rand|net)?(?:amount|amt|bedrag|value|waarde)$/],
  ['status', /^(?:transaction)?(?:status|state)$/],
  ['type', /^(?:transaction|trans|txn|transaksie)?(?:type|tipe|soort)$/],
  ['alternateDescription', /^(?:original|long|full|raw)description$|^notes?$/],
  [
    'description',
    /description|beskrywing|omskrywing|narrati(?:ve|on)|details?$|besonderhede|^(?:desc|particulars|transaction|transaksie)$/,
  ],
  [
    'counterparty',
    /^(?:payee|merchant|beneficiary|begunstigde|recipient|counterparty|handelaar)(?:name)?$|^name$/,
  ],
  ['reference', /reference(?:number|no)?$|verwysing(?:snommer)?$|^ref(?:no)?$|^memo$/],
] as const;

/** What a header cell says about its column. `ignored` is a known label without a use. */
export type LabelKind = (typeof LABEL_PATTERNS)[number][0] | 'unknown';

/** In order of preference. */
export const DATE_LABEL_KINDS: readonly LabelKind[] = ['postingDate', 'date', 'otherDate'];

const MONEY_LABEL_KINDS: readonly LabelKind[] = ['amount', 'debit', 'credit'];
const MAX_LABEL_LENGTH = 48;

/** Keeps the letters of `label` without its unit, so "Amount (ZAR)" becomes "amount". */
function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(/amount in (?:zar|rands?|r)\b/, 'amount')
    .replace(/\([^)]*\)|\b(?:zar|r)\b|[^a-z]/g, '');
}

export function classifyLabel(label: string): LabelKind {
  if (label === '' || label.length > MAX_LABEL_LENGTH) return 'unknown';
  const normalizedLabel = normalizeLabel(label);
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(normalizedLabel))?.[0] ?? 'unknown';
}

export function classifyLabels(cells: readonly string[]): LabelKind[] {
  return getCellTexts(cells).map(classifyLabel);
}

export function countKnownLabelKinds(labelKinds: readonly LabelKind[]): number {
  return new Set(labelKinds.filter((kind) => kind !== 'unknown' && kind !== 'ignored')).size;
}

export function hasDateAndAmountLabels(labelKinds: readonly LabelKind[]): boolean {
  return (
    labelKinds.some((kind) => DATE_LABEL_KINDS.includes(kind)) &&
    labelKinds.some((kind) => MONEY_LABEL_KINDS.includes(kind))
  );
}
