import sql, { join } from 'sql-template-tag';

import type { IsoDate } from '@/core/calendar/korea-date';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';

import { buildCentralAngle } from './central-angle';
import type { PlacePage, PlacePageRequest } from './place-page';
import { listPlacesByIds, queryPlaceSummaries, type PlaceSummary } from './place-summary';
import { findMatches } from './search/find-matches';
import { buildEntryTable } from './search/match-conditions';
import { buildMatchScore } from './search/match-score';
import { parseQuery } from './search/parse-query';

type SearchRequest = PlacePageRequest &
  Readonly<{
    query: string;
    /** Festivals that have ended by this day rank lower. */
    today: IsoDate;
    /** Orders equally good matches by distance. Without it, the better known comes first. */
    origin?: Coordinates | null;
  }>;

type SearchResult = PlaceSummary & Readonly<{ parentName: string | null }>;

/** When `isTruncated` is true, `totalCount` is a lower bound: the least known partial matches are left out. */
type SearchPage = PlacePage<SearchResult> & Readonly<{ isTruncated: boolean }>;

async function addParentNames(
  database: SqlDatabase,
  places: readonly PlaceSummary[],
  language: Language,
): Promise<SearchResult[]> {
  const parentIds = [...new Set(places.flatMap(({ parentId }) => parentId ?? []))];
  const parents = parentIds.length === 0 ? [] : await listPlacesByIds(database, parentIds, language);
  return places.map((place) => ({
    ...place,
    parentName: parents.find(({ id }) => id === place.parentId)?.name ?? null,
  }));
}

/** Returns a page of places, nested items and festivals, best match first. docs/search.md gives the rules. */
export async function searchPlaces(
  database: SqlDatabase,
  { query, language, today, origin, limit, offset = 0, filter = {} }: SearchRequest,
): Promise<SearchPage> {
  const literalVariant = await parseQuery(database, query, language);
  if (!literalVariant) return { places: [], totalCount: 0, isTruncated: false };

  const { groups, isTruncated } = await findMatches(database, literalVariant, filter);
  const scoredGroups = groups.map(
    ({ variant, placeNumbers }) => sql`
      SELECT place_number, ${buildMatchScore(variant, today)} AS score,
        ${origin ? buildCentralAngle(origin) : 0} AS angle
      FROM json_each(${JSON.stringify(placeNumbers)}) AS matched
      CROSS JOIN ${buildEntryTable(variant)} ON entry.place_number = matched.value
      CROSS JOIN places USING (place_number)`,
  );
  const order = sql`ORDER BY score DESC, angle, place_number`;
  const places = await queryPlaceSummaries(
    database,
    language,
    sql`JOIN (
      SELECT * FROM (${join(scoredGroups, ' UNION ALL ')}) ${order} LIMIT ${limit} OFFSET ${offset}
    ) USING (place_number) ${order}`,
  );

  return {
    places: await addParentNames(database, places, language),
    totalCount: groups.reduce((count, { placeNumbers }) => count + placeNumbers.length, 0),
    isTruncated,
  };
}
