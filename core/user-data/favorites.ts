import sql from 'sql-template-tag';

import { countChangedRows } from '@/core/database/changed-rows';
import type { SqlDatabase } from '@/core/database/sql-database';

/** `placeId` is the id at the time of saving. It is never rewritten, so it may be merged or removed by now. */
export type Favorite = Readonly<{ placeId: string; createdAt: number }>;

const FAVORITE_COLUMNS = sql`place_id AS placeId, created_at AS createdAt`;

/** Returns every favourite, newest first. */
export function listFavorites(database: SqlDatabase): Promise<Favorite[]> {
  return database.listRows(
    sql`SELECT ${FAVORITE_COLUMNS} FROM favorites ORDER BY created_at DESC, rowid DESC`,
  );
}

export async function hasFavorite(database: SqlDatabase, storedIds: readonly string[]): Promise<boolean> {
  const rows = await database.listRows(sql`
    SELECT 1 FROM favorites WHERE place_id IN (SELECT value FROM json_each(${JSON.stringify(storedIds)}))`);
  return rows.length > 0;
}

/** Skips a favourite whose `placeId` is stored. Returns the number of rows inserted. */
export async function insertFavorites(
  database: SqlDatabase,
  favorites: readonly Favorite[],
): Promise<number> {
  await database.runStatement(sql`
    INSERT OR IGNORE INTO favorites (place_id, created_at)
    SELECT value ->> 'placeId', value ->> 'createdAt' FROM json_each(${JSON.stringify(favorites)})`);
  return countChangedRows(database);
}

/** Returns the deleted rows, which `insertFavorites` restores. */
export function deleteFavorites(database: SqlDatabase, storedIds: readonly string[]): Promise<Favorite[]> {
  return database.listRows(sql`
    DELETE FROM favorites WHERE place_id IN (SELECT value FROM json_each(${JSON.stringify(storedIds)}))
    RETURNING ${FAVORITE_COLUMNS}`);
}
