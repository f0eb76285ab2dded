import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import { buildFilterCondition, type PlaceFilter } from './place-filter';
import type { PlaceSummary } from './place-summary';

export type PlacePageRequest = Readonly<{
  language: Language;
  limit: number;
  offset?: number;
  filter?: PlaceFilter;
}>;

/** `totalCount` counts the places of every page. */
export type PlacePage<Place = PlaceSummary> = Readonly<{ places: Place[]; totalCount: number }>;

/** Counts the top-level places that match `filter`. */
export async function countListedPlaces(database: SqlDatabase, filter: PlaceFilter): Promise<number> {
  const [row] = await database.listRows<{ placeCount: number | null }>(
    sql`SELECT sum(place_count) AS placeCount FROM list_counts AS places WHERE ${buildFilterCondition(filter)}`,
  );
  return row?.placeCount ?? 0;
}
