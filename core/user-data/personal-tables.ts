import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

/** Empties every table but `content_meta`. The names come from the schema, so a later table is covered too. */
export async function clearPersonalTables(database: SqlDatabase): Promise<void> {
  const tables = await database.listRows<{ name: string }>(sql`
    SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'content_meta' AND name NOT GLOB 'sqlite_*'`);
  await database.runScript(tables.map(({ name }) => `DELETE FROM "${name}";`).join('\n'));
}
