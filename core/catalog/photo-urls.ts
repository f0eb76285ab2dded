import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

/** Returns the distinct photo URLs of `placeIds`, in their order. */
export async function listPhotoUrls(database: SqlDatabase, placeIds: readonly string[]): Promise<string[]> {
  const rows = await database.listRows<{ url: string }>(sql`
    SELECT places.image_url AS url
    FROM json_each(${JSON.stringify(placeIds)}) AS requested JOIN places ON places.id = requested.value
    WHERE places.image_url IS NOT NULL ORDER BY requested.key`);
  return [...new Set(rows.map((row) => row.url))];
}
