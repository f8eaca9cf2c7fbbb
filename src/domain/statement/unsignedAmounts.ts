import type { LedgerEntry } from './amountSigns';
import type { BalanceComparison } from './runningBalance';

const CREDIT_WORDING_PATTERN =
  /\b(?:salary|salaris|wages|deposit|deposito|refund|reversal|unpaid|received|(?:acb|magtape) credit|credit transfer|(?:payment|transfer) from)\b/i;
const DEBIT_WORDING_PATTERN =
  /\b(?:purchase|aankoop|debit|debicheck|debietorder|naedo|withdrawal|atm|fee|premium|prepaid|airtime|(?:payment|transfer) to)\b|\d\*+\d{4}|\*{4}\d{4}|\(card \d/i;

function inferSignFromOpeningBalance(
  { amountCents, feeCents, balanceCents }: LedgerEntry,
  openingBalancesCents: readonly number[],
): number | undefined {
  if (balanceCents === null) return undefined;
  return [1, -1].find((sign) =>
    openingBalancesCents.includes(balanceCents - feeCents - sign * Math.abs(amountCents)),
  );
}

function inferSignFromWording(description: string): number | undefined {
  if (CREDIT_WORDING_PATTERN.test(description)) return 1;
  return DEBIT_WORDING_PATTERN.test(description) ? -1 : undefined;
}

/** Maps each description to the sign of its entries, or to undefined if they have both signs. */
function collectSignsByDescription(
  entries: readonly LedgerEntry[],
): Map<string, number | undefined> {
  const signs = new Map<string, number | undefined>();
  for (const { description, amountCents, isDirectionKnown } of entries) {
    if (!isDirectionKnown || amountCents === 0 || description === '') continue;
    const sign = Math.sign(amountCents);
    const isConsistent = !signs.has(description) || signs.get(description) === sign;
    signs.set(description, isConsistent ? sign : undefined);
  }
  return signs;
}

export function applySign(entry: LedgerEntry, sign: number | undefined): LedgerEntry {
  if (entry.isDirectionKnown || sign === undefined) return entry;
  return { ...entry, amountCents: sign * Math.abs(entry.amountCents), isDirectionKnown: true };
}

/**
 * Signs the entries of unknown direction that the running balance proves. Once most entries have a
 * direction, the rest (usually the oldest row) can take it from the opening balance, from other
 * entries with the same description, or from their wording.
 */
export function resolveUnsignedEntries(
  entries: readonly LedgerEntry[],
  { provenAmountsCents, unpostedEntries }: BalanceComparison,
  openingBalancesCents: readonly number[],
): LedgerEntry[] {
  const provenEntries = entries.map((entry) => {
    const amountCents = provenAmountsCents.get(entry);
    const sign = amountCents && Math.sign(amountCents);
    return applySign(entry, sign ?? inferSignFromOpeningBalance(entry, openingBalancesCents));
  });
  if (!isMostlySigned(provenEntries)) return provenEntries;

  const signsByDescription = collectSignsByDescription(provenEntries);
  const unpostedLineNumbers = new Set(unpostedEntries.map(({ lineNumber }) => lineNumber));
  return provenEntries.map((entry) =>
    entry.isDirectionKnown || unpostedLineNumbers.has(entry.lineNumber)
      ? entry
      : applySign(
          entry,
          signsByDescription.get(entry.description) ?? inferSignFromWording(entry.description),
        ),
  );
}

export function isMostlySigned(entries: readonly LedgerEntry[]): boolean {
  return entries.filter(({ isDirectionKnown }) => isDirectionKnown).length * 2 >= entries.length;
}
