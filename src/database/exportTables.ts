import type { ExportTables } from '../domain/exportSchema';
import { insertRows, replaceRows, selectRows, updateRows } from './rows';
import { recreateSchema } from './schema';
import { readStoredSettings } from './snapshot';
import type { SqlDatabase } from './sqlDatabase';
import {
  debitsTable,
  disputesTable,
  flagsTable,
  importLinksTable,
  importsTable,
  remindersTable,
  sealsTable,
  settingsTable,
  transactionsTable,
} from './tables';

export function readAllTables(database: SqlDatabase): ExportTables {
  return {
    settings: readStoredSettings(database),
    imports: selectRows(database, importsTable),
    recurringDebits: selectRows(database, debitsTable),
    transactions: selectRows(database, transactionsTable),
    importLinks: selectRows(database, importLinksTable),
    flags: selectRows(database, flagsTable),
    disputes: selectRows(database, disputesTable),
    seals: selectRows(database, sealsTable),
    scheduledReminders: selectRows(database, remindersTable),
  };
}

/**
 * Replaces all data. Call it inside a transaction: a duplicate id or a dangling reference in
 * `tables` fails a constraint. Reminders belong to one device, so they are not restored.
 */
export function replaceAllTables(database: SqlDatabase, tables: ExportTables): void {
  recreateSchema(database);
  replaceRows(database, settingsTable, [tables.settings]);
  insertRows(database, importsTable, tables.imports);
  insertRows(database, debitsTable, tables.recurringDebits);
  insertRows(database, transactionsTable, tables.transactions);
  insertRows(database, importLinksTable, tables.importLinks);
  insertRows(database, flagsTable, tables.flags);
  insertRows(database, disputesTable, tables.disputes);
  tables.seals.forEach(({ id, earnedAt }) =>
    updateRows(database, sealsTable, { id }, { earnedAt }),
  );
}
