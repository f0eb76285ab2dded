import sql, { join, type Sql } from 'sql-template-tag';

import type { FestivalDates } from '@/core/calendar/festival-status';
import type { IsoDate } from '@/core/calendar/korea-date';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Region } from '@/core/geo/regions';
import { listFallbackLanguages, type Language } from '@/core/i18n/languages';

import type { Category, Designation, Importance, PlaceKind, PlaceType } from './place-attributes';

/** What a list row or a card shows of a place. */
export type PlaceSummary = Readonly<{
  id: string;
  parentId: string | null;
  name: string;
  kind: PlaceKind;
  category: Category;
  placeType: PlaceType;
  designation: Designation | null;
  importance: Importance;
  lat: number;
  lng: number;
  region: Region;
  districtName: string | null;
  isPetFriendly: boolean;
  imageUrl: string | null;
  festivalDates: FestivalDates | null;
}>;

type SummaryRow = Omit<PlaceSummary, 'isPetFriendly' | 'festivalDates'> & {
  petFriendly: number;
  startDate: IsoDate | null;
  endDate: IsoDate | null;
};

/** SQL expression for the name of the current `places` row in `language`, else English, else Korean. */
export function buildNameExpression(language: Language): Sql {
  const names = listFallbackLanguages(language).map(
    (candidate) => sql`(SELECT name FROM place_texts WHERE place_id = places.id AND language = ${candidate})`,
  );
  return sql`COALESCE(${join(names)})`;
}

/** Reads summaries from `places`. `clauses` is the SQL after `FROM places`: joins, conditions and order. */
export async function queryPlaceSummaries(
  database: SqlDatabase,
  language: Language,
  clauses: Sql,
): Promise<PlaceSummary[]> {
  const rows = await database.listRows<SummaryRow>(sql`
    SELECT places.id, places.parent_id AS parentId, ${buildNameExpression(language)} AS name,
      places.kind, places.category, places.place_type AS placeType, places.designation, places.importance,
      places.lat, places.lng, places.region, places.image_url AS imageUrl,
      places.pet_friendly AS petFriendly, places.start_date AS startDate, places.end_date AS endDate,
      (SELECT name FROM district_names WHERE district_id = places.district_id AND language = ${language})
        AS districtName
    FROM places ${clauses}`);

  return rows.map(({ petFriendly, startDate, endDate, ...row }) => ({
    ...row,
    isPetFriendly: petFriendly === 1,
    festivalDates: startDate === null ? null : { startDate, endDate },
  }));
}

/** Returns the places in the order of `placeIds`, without the ids that the catalog does not hold. */
export function listPlacesByIds(
  database: SqlDatabase,
  placeIds: readonly string[],
  language: Language,
): Promise<PlaceSummary[]> {
  return queryPlaceSummaries(
    database,
    language,
    sql`JOIN json_each(${JSON.stringify(placeIds)}) AS requested ON requested.value = places.id
      ORDER BY requested.key`,
  );
}
