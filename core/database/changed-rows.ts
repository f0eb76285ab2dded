import sql from 'sql-template-tag';

import type { SqlDatabase } from './sql-database';

/** Returns the number of rows that the connection's last INSERT, UPDATE or DELETE changed. */
export async function countChangedRows(database: SqlDatabase): Promise<number> {
  const [row] = await database.listRows<{ rowCount: number }>(sql`SELECT changes() AS rowCount`);
  return row?.rowCount ?? 0;
}
