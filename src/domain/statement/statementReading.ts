import type { ProgressReporter } from '../chunks';

import { createLedgerEntries, type DirectedRole, type LedgerEntry } from './amountSigns';
import { describeFee } from './description';
import { findPeriod } from './period';
import {
  createNoTransactionsProblem,
  createUnknownDirectionProblem,
  findColumnMapProblem,
} from './readingProblems';
import { parseRows, type ParsedRow, type ParsedRows } from './rowParsing';
import {
  compareWithBalance,
  createBalanceCheck,
  isBalanceReliable,
  type BalanceComparison,
} from './runningBalance';
import type { StatementTable } from './statementTable';
import { findOpeningBalancesCents, removeTotalEntry } from './summaryRows';
import type {
  ColumnMap,
  ReadingProblem,
  SkippedRow,
  SkipReason,
  StatementReading,
  StatementTransaction,
  UnsignedDirection,
} from './types';
import { applySign, isMostlySigned, resolveUnsignedEntries } from './unsignedAmounts';

interface Ledger {
  entries: LedgerEntry[];
  comparison: BalanceComparison;
}

const COLLECTION_ATTEMPT_PATTERN = /\bcollection attempt\b/i;

function createLedger(entries: LedgerEntry[]): Ledger {
  return { entries, comparison: compareWithBalance(entries) };
}

/** A short file can have more reversals than charges, so a column's usual sign may mislead. */
function listInvertibleRoles(rows: readonly ParsedRow[]): DirectedRole[] {
  return (['fee', 'debit', 'credit'] as const).filter((role) => {
    const filledRows = rows.filter((row) => row[role].magnitudeCents > 0);
    const markerCount = new Set(filledRows.map((row) => row[role].marker)).size;
    return markerCount >= (role === 'fee' ? 1 : 2);
  });
}

/** Signs `rows` by each column's usual sign, unless only the opposite agrees with the balance. */
function signRows(rows: readonly ParsedRow[]): Ledger {
  const ledger = createLedger(createLedgerEntries(rows, null));
  if (ledger.comparison.mismatches.length === 0) return ledger;
  const invertedLedger = listInvertibleRoles(rows)
    .map((role) => createLedger(createLedgerEntries(rows, role)))
    .find(({ comparison }) => comparison.mismatches.length === 0);
  return invertedLedger ?? ledger;
}

function resolveLedger(table: StatementTable, { parsedRows, summaryRows }: ParsedRows): Ledger {
  const ledger = signRows(parsedRows);
  if (ledger.entries.every(({ isDirectionKnown }) => isDirectionKnown)) return ledger;
  const openingBalancesCents = findOpeningBalancesCents([...table.metadataRows, ...summaryRows]);
  return createLedger(
    resolveUnsignedEntries(ledger.entries, ledger.comparison, openingBalancesCents),
  );
}

function findExcludedEntries({ entries, comparison }: Ledger): Map<LedgerEntry, SkipReason> {
  const reasons = new Map<LedgerEntry, SkipReason>();

  // One answer from the user cannot sign several leftover rows, which may differ in direction.
  const unpostedEntries = new Set(comparison.unpostedEntries);
  const unsignedEntries = entries.filter(
    (entry) => !entry.isDirectionKnown && !unpostedEntries.has(entry),
  );
  if (unsignedEntries.length > 1 && isMostlySigned(entries)) {
    unsignedEntries.forEach((entry) => reasons.set(entry, 'unreadable'));
  }
  if (isBalanceReliable(comparison)) {
    unpostedEntries.forEach((entry) => reasons.set(entry, 'failedCollection'));
  }
  // The wording also identifies an attempt on the oldest row, which no balance precedes.
  entries
    .filter((entry) => entry.amountCents > 0 && COLLECTION_ATTEMPT_PATTERN.test(entry.description))
    .forEach((entry) => reasons.set(entry, 'failedCollection'));
  return reasons;
}

function createTransactions(entries: readonly LedgerEntry[]): StatementTransaction[] {
  const transactions: StatementTransaction[] = [];
  for (const { date, description, amountCents, feeCents } of entries) {
    if (amountCents !== 0) transactions.push({ date, description, amountCents });
    if (feeCents !== 0) {
      const feeDescription = describeFee(description, amountCents === 0);
      transactions.push({ date, description: feeDescription, amountCents: feeCents });
    }
  }
  return transactions;
}

/** Reads the transactions of `table`. `unsignedDirection` signs amounts that the file does not. */
export async function readStatement(
  table: StatementTable,
  columnMap: ColumnMap,
  unsignedDirection: UnsignedDirection | null,
  reportProgress: ProgressReporter,
): Promise<StatementReading> {
  const columnMapProblem = findColumnMapProblem(columnMap);
  if (columnMapProblem) {
    return {
      transactions: [],
      skippedRows: [],
      period: null,
      balanceCheck: { status: 'unavailable' },
      problem: columnMapProblem,
    };
  }

  const rows = await parseRows(table, columnMap, reportProgress);
  const ledger = resolveLedger(table, rows);
  const excludedEntries = findExcludedEntries(ledger);
  const skippedRows: SkippedRow[] = [
    ...rows.skippedRows,
    ...[...excludedEntries].map(([{ lineNumber }, reason]) => ({ lineNumber, reason })),
  ].sort((left, right) => left.lineNumber - right.lineNumber);

  const entries = removeTotalEntry(ledger.entries.filter((entry) => !excludedEntries.has(entry)));
  const unsignedEntries = entries.filter(({ isDirectionKnown }) => !isDirectionKnown);
  const transactions = createTransactions(
    unsignedDirection === 'credit' ? entries.map((entry) => applySign(entry, 1)) : entries,
  );

  let problem: ReadingProblem | null = null;
  if (transactions.length === 0) {
    problem = createNoTransactionsProblem(table, columnMap, skippedRows);
  } else if (unsignedEntries.length > 0 && unsignedDirection === null) {
    problem = createUnknownDirectionProblem(unsignedEntries);
  }
  return {
    transactions,
    skippedRows,
    period: findPeriod(transactions),
    balanceCheck: createBalanceCheck(ledger.entries, ledger.comparison),
    problem,
  };
}
