import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '@/core/database/sql-database';

export function wrapExpoDatabase(database: SQLiteDatabase): SqlDatabase {
  return {
    listRows: (query) => database.getAllAsync(query.sql, query.values as SQLiteBindValue[]),
    async runStatement(statement) {
      await database.runAsync(statement.sql, statement.values as SQLiteBindValue[]);
    },
    runScript: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}
