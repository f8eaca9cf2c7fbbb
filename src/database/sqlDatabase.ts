export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): unknown;
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
}

/** Runs the synchronous `applyChange` in one transaction, and rolls back if it throws. */
export function runInTransaction<Result>(database: SqlDatabase, applyChange: () => Result): Result {
  database.execSync('BEGIN');
  try {
    const result = applyChange();
    database.execSync('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

function rollBackTransaction(database: SqlDatabase): void {
  try {
    database.execSync('ROLLBACK');
  } catch {
    // SQLite rolls back by itself on some errors (SQLITE_FULL), and ROLLBACK then fails.
  }
}

export function isConstraintError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('constraint failed');
}
