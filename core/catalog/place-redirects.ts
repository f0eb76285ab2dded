import sql, { type Sql } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

/**
 * Maps each of `placeIds` to its id in this catalog, following merges, or to another `idExpression` over that
 * row of `places`. A removed place has no entry.
 */
export async function resolvePlaceIds(
  database: SqlDatabase,
  placeIds: readonly string[],
  idExpression: Sql = sql`places.id`,
): Promise<Map<string, string>> {
  const rows = await database.listRows<{ requestedId: string; placeId: string }>(sql`
    SELECT requested.value AS requestedId, ${idExpression} AS placeId
    FROM json_each(${JSON.stringify([...new Set(placeIds)])}) AS requested
    LEFT JOIN place_redirects ON place_redirects.merged_place_id = requested.value
    JOIN places ON places.id = COALESCE(place_redirects.place_id, requested.value)`);
  return new Map(rows.map((row) => [row.requestedId, row.placeId]));
}

/** Returns the id of `placeId` in this catalog, or null when the place is unknown. */
export async function resolvePlaceId(database: SqlDatabase, placeId: string): Promise<string | null> {
  const resolvedIds = await resolvePlaceIds(database, [placeId]);
  return resolvedIds.get(placeId) ?? null;
}
