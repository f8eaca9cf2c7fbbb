import { detectColumnMap } from '../../src/domain/statement/columnDetection';
import { matchSavedTransactions } from '../../src/domain/statement/duplicateMatching';
import { readStatement } from '../../src/domain/statement/statementReading';
import { parseStatementTable } from '../../src/domain/statement/statementTable';
import { hashTransactions } from '../../src/domain/statement/transactionHash';
import type { HashedTransaction, UnsignedDirection } from '../../src/domain/statement/types';

/** Text lines, or the bytes of a file. */
export type CsvContent = string[] | Uint8Array;

export const ignoreProgress = () => undefined;

export function parseCsv(content: CsvContent) {
  const bytes = Array.isArray(content) ? Buffer.from(`${content.join('\n')}\n`) : content;
  return parseStatementTable(bytes, ignoreProgress);
}

export async function parseTable(content: CsvContent) {
  const result = await parseCsv(content);
  if ('refusal' in result) throw new Error(`Unexpected refusal: ${result.refusal.detail}`);
  return result.table;
}

/** Reads `content` with the detected column map. */
export async function readCsv(
  content: CsvContent,
  unsignedDirection: UnsignedDirection | null = null,
) {
  const table = await parseTable(content);
  return readStatement(table, detectColumnMap(table), unsignedDirection, ignoreProgress);
}

async function readTransactions(content: CsvContent) {
  const { problem, transactions } = await readCsv(content);
  if (problem) throw new Error(`Unexpected problem: ${problem.message}`);
  return transactions;
}

/** Returns each transaction as `[date, description, amountCents]`. */
export async function readRows(content: CsvContent) {
  const transactions = await readTransactions(content);
  return transactions.map(({ date, description, amountCents }) => [date, description, amountCents]);
}

export async function readAmounts(content: CsvContent) {
  return (await readTransactions(content)).map(({ amountCents }) => amountCents);
}

export async function readDates(content: CsvContent) {
  return (await readTransactions(content)).map(({ date }) => date);
}

export async function readDescriptions(content: CsvContent) {
  return (await readTransactions(content)).map(({ description }) => description);
}

/** Imports `files` in order into an empty ledger. */
export async function importFiles(files: CsvContent[]) {
  const ledger: (HashedTransaction & { id: string })[] = [];
  const matches = [];
  for (const file of files) {
    const transactions = await hashTransactions(await readTransactions(file), ignoreProgress);
    const match = matchSavedTransactions(transactions, ledger);
    for (const transaction of match.newTransactions) {
      ledger.push({ ...transaction, id: `id-${ledger.length}` });
    }
    matches.push(match);
  }
  const addedCounts = matches.map(({ newTransactions }) => newTransactions.length);
  return { ledger, matches, addedCounts };
}
