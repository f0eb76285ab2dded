import type { Database, JSValue } from 'node-sqlite3-wasm';

export type TableRow = Record<string, JSValue | undefined>;

/** Inserts rows whose keys are column names. Every row has the keys of the first; `undefined` becomes NULL. */
export function insertRows(database: Database, tableName: string, rows: readonly TableRow[]): void {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow);
  const placeholders = columns.map(() => '?');
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})`,
  );
  try {
    for (const row of rows) statement.run(columns.map((column) => row[column] ?? null));
  } finally {
    statement.finalize();
  }
}
