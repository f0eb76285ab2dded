import sql, { join, type Sql } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import { queryPlaceSummaries, type PlaceSummary } from './place-summary';

export const COLLECTION_IDS = ['world-heritage', 'palaces', 'top-100'] as const;

export type CollectionId = (typeof COLLECTION_IDS)[number];

/** One step of a collection: a single place, or a World Heritage property with the places that form it. */
export type CollectionItem = Readonly<{ id: string; name: string; places: readonly PlaceSummary[] }>;

export const SEOUL_PALACE_IDS = {
  gyeongbokgung: 'tour-126508',
  changdeokgung: 'tour-127642',
  changgyeonggung: 'tour-126511',
  deoksugung: 'tour-126509',
  gyeonghuigung: 'tour-126484',
} as const;

function listMemberPlaces(
  database: SqlDatabase,
  language: Language,
  condition: Sql,
): Promise<PlaceSummary[]> {
  return queryPlaceSummaries(
    database,
    language,
    sql`WHERE ${condition} AND places.parent_id IS NULL ORDER BY places.importance DESC, name`,
  );
}

async function listSinglePlaceItems(
  database: SqlDatabase,
  language: Language,
  condition: Sql,
): Promise<CollectionItem[]> {
  const places = await listMemberPlaces(database, language, condition);
  return places.map((place) => ({ id: place.id, name: place.name, places: [place] }));
}

async function listWorldHeritageItems(database: SqlDatabase, language: Language): Promise<CollectionItem[]> {
  const places = await listMemberPlaces(database, language, sql`places.world_heritage_id IS NOT NULL`);
  const properties = await database.listRows<{ id: number; name: string; placeIdsJson: string }>(sql`
    SELECT world_heritage_id AS id, name, json_group_array(places.id) AS placeIdsJson
    FROM places JOIN world_heritage_names USING (world_heritage_id)
    WHERE language = ${language} AND parent_id IS NULL
    GROUP BY world_heritage_id ORDER BY world_heritage_id`);

  return properties.map(({ id, name, placeIdsJson }) => {
    const placeIds = new Set<string>(JSON.parse(placeIdsJson));
    return { id: String(id), name, places: places.filter((place) => placeIds.has(place.id)) };
  });
}

export function listCollectionItems(
  database: SqlDatabase,
  collectionId: CollectionId,
  language: Language,
): Promise<CollectionItem[]> {
  switch (collectionId) {
    case 'world-heritage':
      return listWorldHeritageItems(database, language);
    case 'palaces':
      return listSinglePlaceItems(
        database,
        language,
        sql`places.id IN (${join(Object.values(SEOUL_PALACE_IDS))})`,
      );
    case 'top-100':
      return listSinglePlaceItems(database, language, sql`places.is_top_100 = 1`);
  }
}
