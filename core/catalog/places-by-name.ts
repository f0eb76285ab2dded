import sql, { raw } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import { buildFilterCondition } from './place-filter';
import { countListedPlaces, type PlacePage, type PlacePageRequest } from './place-page';
import { queryPlaceSummaries } from './place-summary';

/** The column of `list_places` that holds the name order of `language`. SQLite has no locale collation. */
export function getNameRankColumn(language: Language): string {
  return `name_rank_${language.toLowerCase().replace(/\W/g, '_')}`;
}

/** Returns a page of top-level places in the order of the names that `language` displays. */
export async function listPlacesByName(
  database: SqlDatabase,
  { language, limit, offset = 0, filter = {} }: PlacePageRequest,
): Promise<PlacePage> {
  const places = await queryPlaceSummaries(
    database,
    language,
    sql`JOIN (
      SELECT place_number, ${raw(getNameRankColumn(language))} AS name_rank
      FROM list_places AS places WHERE ${buildFilterCondition(filter)}
      ORDER BY name_rank LIMIT ${limit} OFFSET ${offset}
    ) AS page USING (place_number)
    ORDER BY page.name_rank`,
  );
  return { places, totalCount: await countListedPlaces(database, filter) };
}
