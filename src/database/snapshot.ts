import type { Period } from '../domain/calendarDate';
import type { Charge, RecurringDebit } from '../domain/debit';
import type { Dispute } from '../domain/dispute/types';
import type { Flag } from '../domain/flags/types';
import type { StatementImport } from '../domain/ledger';
import type { Seal } from '../domain/seals';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { selectRows } from './rows';
import type { SqlDatabase } from './sqlDatabase';
import {
  debitsTable,
  disputesTable,
  flagsTable,
  importsTable,
  sealsTable,
  settingsTable,
} from './tables';

/** What the screens show: the debits and their own charges, never the whole ledger. */
export interface Snapshot {
  settings: Settings;
  imports: StatementImport[];
  statementPeriod: Period | null;
  /** Distinct calendar months that hold a transaction. */
  monthCount: number;
  /** Without the deleted ones. */
  debits: RecurringDebit[];
  /** Oldest first within each debit. */
  charges: Charge[];
  flags: Flag[];
  disputes: Dispute[];
  seals: Seal[];
}

export function readSnapshot(database: SqlDatabase): Snapshot {
  return {
    settings: readStoredSettings(database),
    imports: selectRows(database, importsTable),
    statementPeriod: readStatementPeriod(database),
    monthCount: countLedgerMonths(database),
    debits: selectRows(database, debitsTable, { deletedThroughDate: null }),
    charges: readCharges(database),
    flags: selectRows(database, flagsTable),
    disputes: selectRows(database, disputesTable),
    seals: selectRows(database, sealsTable),
  };
}

export function readStoredSettings(database: SqlDatabase): Settings {
  return selectRows(database, settingsTable)[0] ?? DEFAULT_SETTINGS;
}

export function readCharges(database: SqlDatabase): Charge[] {
  return database
    .getAllSync<Omit<Charge, 'isReturned'> & { isReturned: number }>(
      `SELECT id, debitId, date, description, amountCents, isReturned FROM transactions
       WHERE debitId IS NOT NULL ORDER BY debitId, date`,
      [],
    )
    .map((row) => ({ ...row, isReturned: row.isReturned === 1 }));
}

function readStatementPeriod(database: SqlDatabase): Period | null {
  // SQLite answers MIN or MAX from the index only when it is alone in its query.
  const [period] = database.getAllSync<Period>(
    `SELECT (SELECT MIN(date) FROM transactions) AS firstDate,
            (SELECT MAX(date) FROM transactions) AS lastDate
     WHERE firstDate IS NOT NULL`,
    [],
  );
  return period ?? null;
}

function countLedgerMonths(database: SqlDatabase): number {
  // Seeks the first date of each month in the index, where COUNT(DISTINCT) would scan every row.
  const [row] = database.getAllSync<{ monthCount: number }>(
    `WITH RECURSIVE months (firstDate) AS (
       SELECT MIN(date) FROM transactions
       UNION ALL
       SELECT (SELECT MIN(date) FROM transactions WHERE date > substr(firstDate, 1, 8) || '31')
       FROM months WHERE firstDate IS NOT NULL
     )
     SELECT COUNT(firstDate) AS monthCount FROM months`,
    [],
  );
  return row?.monthCount ?? 0;
}
