import { SHA256 } from 'crypto-es';

import { mapInChunks, type ProgressReporter } from '../chunks';

import type { HashedTransaction, StatementTransaction } from './types';

/**
 * Adds to each transaction the SHA-256, in hexadecimal, of these lines: the date, the amount in
 * cents, and the description in upper case with single spaces. The second and later identical
 * transactions of one file add their occurrence index (1, 2, ...) as a fourth line.
 *
 * Saved and exported transactions hold this hash, so a change of the format needs a migration.
 */
export function hashTransactions(
  transactions: StatementTransaction[],
  reportProgress: ProgressReporter,
): Promise<HashedTransaction[]> {
  const occurrenceCounts = new Map<string, number>();
  return mapInChunks(
    transactions,
    ({ date, description, amountCents }) => {
      const normalizedDescription = description.trim().replace(/\s+/g, ' ').toUpperCase();
      const identity = `${date}\n${amountCents}\n${normalizedDescription}`;
      const occurrenceIndex = occurrenceCounts.get(identity) ?? 0;
      occurrenceCounts.set(identity, occurrenceIndex + 1);
      const message = occurrenceIndex === 0 ? identity : `${identity}\n${occurrenceIndex}`;
      return { date, description, amountCents, hash: SHA256(message).toString() };
    },
    reportProgress,
  );
}
