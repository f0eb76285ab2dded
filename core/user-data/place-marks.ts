import sql, { type Sql } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

export type PlaceMarks = Readonly<{ savedIds: ReadonlySet<string>; visitedIds: ReadonlySet<string> }>;

/** Returns which of `storedIds` have a favourite and which have a visit, with one index lookup per id. */
export async function getPlaceMarks(
  database: SqlDatabase,
  storedIds: readonly string[],
): Promise<PlaceMarks> {
  async function findIdsIn(table: Sql): Promise<Set<string>> {
    const rows = await database.listRows<{ value: string }>(sql`
      SELECT value FROM json_each(${JSON.stringify(storedIds)})
      WHERE EXISTS (SELECT 1 FROM ${table} WHERE place_id = value)`);
    return new Set(rows.map((row) => row.value));
  }

  return { savedIds: await findIdsIn(sql`favorites`), visitedIds: await findIdsIn(sql`visits`) };
}
