import { splitIntoChunks } from '../domain/chunks';
import type { SqlDatabase, SqlValue } from './sqlDatabase';
import type { ColumnEncoding, Table } from './tables';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters in a statement. */
const ROWS_PER_INSERT = 500;

type ColumnName<Row> = keyof Row & string;

/** Returns the rows whose fields equal those of `filter`, in insertion order. */
export function selectRows<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  filter: Partial<Row> = {},
): Row[] {
  const where = buildWhereClause(table, filter);
  const rows = database.getAllSync<Record<string, unknown>>(
    `SELECT * FROM ${table.name} ${where.sql} ORDER BY rowid`,
    where.parameters,
  );
  for (const [column, encoding] of Object.entries<ColumnEncoding>(table.columns)) {
    if (encoding === 'plain') continue;
    for (const row of rows) {
      row[column] = encoding === 'boolean' ? row[column] === 1 : JSON.parse(String(row[column]));
    }
  }
  return rows as Row[];
}

export function insertRows<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  rows: readonly Row[],
): void {
  const columns = listColumns<Row>(table.columns);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT)) {
    // A loop, because flatMap is several times slower over this many values.
    const parameters: SqlValue[] = [];
    for (const row of chunk) parameters.push(...encodeFields(table, columns, row));
    database.runSync(
      `INSERT INTO ${table.name} (${columns.join(', ')})
       VALUES ${chunk.map(() => rowPlaceholder).join(', ')}`,
      parameters,
    );
  }
}

export function updateRows<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  filter: Partial<Row>,
  changes: Partial<Row>,
): void {
  const columns = listColumns<Row>(changes);
  const where = buildWhereClause(table, filter);
  database.runSync(
    `UPDATE ${table.name} SET ${columns.map((column) => `${column} = ?`).join(', ')} ${where.sql}`,
    [...encodeFields(table, columns, changes), ...where.parameters],
  );
}

export function deleteRows<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  filter: Partial<Row> = {},
): void {
  const where = buildWhereClause(table, filter);
  database.runSync(`DELETE FROM ${table.name} ${where.sql}`, where.parameters);
}

/** Replaces the content of a table that no foreign key refers to. */
export function replaceRows<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  rows: readonly Row[],
): void {
  deleteRows(database, table);
  insertRows(database, table, rows);
}

function listColumns<Row>(fields: object): ColumnName<Row>[] {
  return Object.keys(fields) as ColumnName<Row>[];
}

function buildWhereClause<Row>(
  table: Table<Row>,
  filter: Partial<Row>,
): { sql: string; parameters: SqlValue[] } {
  const columns = listColumns<Row>(filter);
  const conditions = columns.map((column) => `${column} IS ?`).join(' AND ');
  return {
    sql: conditions && `WHERE ${conditions}`,
    parameters: encodeFields(table, columns, filter),
  };
}

function encodeFields<Row>(
  table: Table<Row>,
  columns: ColumnName<Row>[],
  row: Partial<Row>,
): SqlValue[] {
  return columns.map((column) => {
    const encoding = table.columns[column];
    if (encoding === 'plain') return row[column] as SqlValue;
    return encoding === 'boolean' ? Number(row[column]) : JSON.stringify(row[column]);
  });
}
