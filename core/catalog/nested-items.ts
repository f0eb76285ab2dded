import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

import { DESIGNATIONS } from './place-attributes';
import type { PlacePage, PlacePageRequest } from './place-page';
import { queryPlaceSummaries } from './place-summary';
import { attachPlaceTexts, type PlaceWithTexts } from './place-texts';

type NestedItemRequest = Omit<PlacePageRequest, 'filter'> & Readonly<{ parentId: string }>;

/** Returns a page of what there is to see inside a place, from the highest designation to none. */
export async function listNestedItems(
  database: SqlDatabase,
  { parentId, language, limit, offset = 0 }: NestedItemRequest,
): Promise<PlacePage<PlaceWithTexts>> {
  const summaries = await queryPlaceSummaries(
    database,
    language,
    sql`LEFT JOIN json_each(${JSON.stringify(DESIGNATIONS)}) AS ranks ON ranks.value = places.designation
      WHERE places.parent_id = ${parentId}
      ORDER BY ranks.key NULLS LAST, places.place_number LIMIT ${limit} OFFSET ${offset}`,
  );
  const [countRow] = await database.listRows<{ totalCount: number }>(
    sql`SELECT COUNT(*) AS totalCount FROM places WHERE parent_id = ${parentId}`,
  );
  const places = await Promise.all(summaries.map((summary) => attachPlaceTexts(database, summary, language)));
  return { places, totalCount: countRow?.totalCount ?? 0 };
}
