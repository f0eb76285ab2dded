import type { Sql } from 'sql-template-tag';

/** One SQLite connection. Statements come from the `sql` template tag, which binds every value. */
export interface SqlDatabase {
  listRows<Row>(query: Sql): Promise<Row[]>;
  runStatement(statement: Sql): Promise<void>;
  /** Runs constant SQL of one or more statements. */
  runScript(script: string): Promise<void>;
  close(): Promise<void>;
}
