import { Database, type JSValue } from 'node-sqlite3-wasm';
import type { Sql } from 'sql-template-tag';

import type { SqlDatabase } from './sql-database';

/**
 * Opens a SQLite file in Node, for the pipeline, the server and tests. The driver locks a file exclusively
 * even to read it, so each process needs its own copy.
 */
export function openNodeDatabase(filePath: string): SqlDatabase {
  const database = new Database(filePath);
  return {
    listRows: async <Row>(query: Sql) => database.all(query.sql, query.values as JSValue[]) as Row[],
    runStatement: async (statement) => {
      database.run(statement.sql, statement.values as JSValue[]);
    },
    runScript: async (script) => database.exec(script),
    close: async () => database.close(),
  };
}
