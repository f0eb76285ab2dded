import type { IsoDate } from '@/core/calendar/korea-date';
import { listNearbyPlaces } from '@/core/catalog/nearby-places';
import type { Category } from '@/core/catalog/place-attributes';
import { excludeEndedFestivals } from '@/core/catalog/place-filter';
import type { PlacePage } from '@/core/catalog/place-page';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { listPlacesByName } from '@/core/catalog/places-by-name';
import { searchPlaces } from '@/core/catalog/search-places';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';

export const EXPLORE_PAGE_SIZE = 30;

export type ExploreCriteria = Readonly<{
  query: string;
  /** An empty list selects every category. */
  categories: readonly Category[];
  isPetFriendly: boolean;
  isMustSee: boolean;
  isWorldHeritage: boolean;
}>;

export type ExploreRequest = ExploreCriteria & Readonly<{ origin: Coordinates | null; today: IsoDate }>;

export type ExplorePlace = PlaceSummary & Readonly<{ parentName?: string | null }>;

type ExplorePage = PlacePage<ExplorePlace> & Readonly<{ isTruncated?: boolean }>;

/** Reads search results for a query; without one, places by distance, or by name when `origin` is null. */
export function readExplorePage(
  database: SqlDatabase,
  { query, origin, today, categories, ...flags }: ExploreRequest,
  language: Language,
  offset: number,
): Promise<ExplorePage> {
  const page = { language, offset, limit: EXPLORE_PAGE_SIZE };
  const searchFilter = { ...flags, categories: categories.length > 0 ? categories : undefined };
  if (query.trim() !== '')
    return searchPlaces(database, { ...page, query, origin, today, filter: searchFilter });

  const filter = { ...searchFilter, festivals: excludeEndedFestivals(today) };
  return origin
    ? listNearbyPlaces(database, { ...page, filter, origin })
    : listPlacesByName(database, { ...page, filter });
}
