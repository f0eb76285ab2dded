import sql from 'sql-template-tag';

import type { SqlDatabase } from './sql-database';

export async function getSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.listRows<{ user_version: number }>(sql`PRAGMA user_version`);
  return row?.user_version ?? 0;
}
