import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { CONNECTION_PRAGMAS } from '../../src/database/schema';
import type { SqlDatabase, SqlValue } from '../../src/database/sqlDatabase';

export interface SqlJsDatabase extends SqlDatabase {
  exportBytes(): Uint8Array;
}

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Opens real SQLite in memory, from the bytes of a database file when they are given. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  sqlJsPromise ??= initSqlJs();
  const database: Database = new (await sqlJsPromise).Database(bytes);
  return {
    execSync: (sql) => void database.exec(sql),
    runSync: (sql, parameters) => database.run(sql, parameters),
    getAllSync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    exportBytes() {
      const fileBytes = database.export();
      // export() reopens the connection, which resets its pragmas.
      database.exec(CONNECTION_PRAGMAS);
      return fileBytes;
    },
  };
}
