import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

import { resolvePlaceId, resolvePlaceIds } from './place-redirects';

/** The ids under which the user database can refer to one place. */
type PlaceIdentity = Readonly<{
  /** The id for a new row. */
  currentId: string;
  /** `currentId` and every id that an existing row can hold. */
  storedIds: readonly string[];
}>;

async function appendMergedIds(database: SqlDatabase, placeIds: readonly string[]): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT merged_place_id AS id FROM place_redirects
    WHERE place_id IN (SELECT value FROM json_each(${JSON.stringify(placeIds)}))`);
  return [...placeIds, ...rows.map((row) => row.id)];
}

/** Like `resolvePlaceIds`, but maps a nested item to its parent, because only a top-level place has visits. */
export function resolveVisitedPlaceIds(
  database: SqlDatabase,
  placeIds: readonly string[],
): Promise<Map<string, string>> {
  return resolvePlaceIds(database, placeIds, sql`COALESCE(places.parent_id, places.id)`);
}

export async function getFavoriteIdentity(database: SqlDatabase, placeId: string): Promise<PlaceIdentity> {
  const currentId = (await resolvePlaceId(database, placeId)) ?? placeId;
  return { currentId, storedIds: await appendMergedIds(database, [currentId]) };
}

/** A place and the items nested in it share one identity for visits. */
export async function getVisitIdentity(database: SqlDatabase, placeId: string): Promise<PlaceIdentity> {
  const currentId = (await resolveVisitedPlaceIds(database, [placeId])).get(placeId) ?? placeId;
  const nestedItems = await database.listRows<{ id: string }>(
    sql`SELECT id FROM places WHERE parent_id = ${currentId}`,
  );
  const storedIds = await appendMergedIds(database, [currentId, ...nestedItems.map((item) => item.id)]);
  return { currentId, storedIds };
}
