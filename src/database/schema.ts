import { SEAL_IDS } from '../domain/seals';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { MIGRATIONS } from './migrations';
import { insertRows } from './rows';
import { runInTransaction, type SqlDatabase } from './sqlDatabase';
import { sealsTable, settingsTable } from './tables';

/**
 * These hold per connection. `secure_delete` zeroes deleted rows in the file. The 16 MB cache holds
 * a ten-year import, whose random ids would otherwise write each index page many times.
 */
export const CONNECTION_PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -16384;';

/** Sets the connection's pragmas and applies the pending migrations, all or none. */
export function prepareDatabase(database: SqlDatabase): void {
  database.execSync(CONNECTION_PRAGMAS);
  const [row] = database.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Unsupported user_version ${version}; expected at most ${MIGRATIONS.length}`);
  }
  if (version < MIGRATIONS.length) {
    runInTransaction(database, () => applyMigrations(database, version));
  }
}

/** Drops every table and creates the schema again. Call it inside a transaction. */
export function recreateSchema(database: SqlDatabase): void {
  // Newest first, so that a table is dropped before the tables that it refers to.
  const tables = database.getAllSync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid DESC",
    [],
  );
  tables.forEach(({ name }) => database.execSync(`DROP TABLE ${name}`));
  applyMigrations(database, 0);
}

/** Returns the file's free pages to the system. It cannot run inside a transaction. */
export function compactDatabase(database: SqlDatabase): void {
  database.execSync('VACUUM');
}

function applyMigrations(database: SqlDatabase, fromVersion: number): void {
  MIGRATIONS.slice(fromVersion).forEach((migration) => database.execSync(migration));
  database.execSync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  if (fromVersion === 0) {
    insertRows(database, settingsTable, [DEFAULT_SETTINGS]);
    insertRows(
      database,
      sealsTable,
      SEAL_IDS.map((id) => ({ id, earnedAt: null })),
    );
  }
}
