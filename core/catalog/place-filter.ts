import sql, { raw, type Sql } from 'sql-template-tag';

import type { FestivalStatus } from '@/core/calendar/festival-status';
import type { IsoDate } from '@/core/calendar/korea-date';
import { joinWithAnd, joinWithOr } from '@/core/database/sql-conditions';
import type { Region } from '@/core/geo/regions';

import { CATEGORIES, type Category } from './place-attributes';

/** Festivals that have one of `statuses` on `today`, or that overlap an inclusive date range. */
type FestivalFilter =
  | Readonly<{ statuses: readonly FestivalStatus[]; today: IsoDate }>
  | Readonly<{ startDate: IsoDate; endDate: IsoDate }>;

/** Fields combine with AND. A field that is omitted, null or false restricts nothing. */
export type PlaceFilter = Readonly<{
  /** Combined with OR, so an empty list matches nothing. */
  categories?: readonly Category[];
  isPetFriendly?: boolean;
  /** Importance 3. */
  isMustSee?: boolean;
  isWorldHeritage?: boolean;
  region?: Region | null;
  /** Restricts festivals only. Add `categories: ['festival']` to exclude the other places. */
  festivals?: FestivalFilter;
}>;

/** The value of `PlaceFilter.festivals` that browsing uses. */
export function excludeEndedFestivals(today: IsoDate): FestivalFilter {
  return { statuses: ['ongoing', 'upcoming'], today };
}

/** The SQL form of `getFestivalStatus`. The catalog stores `end_date` for every festival. */
export function buildFestivalStatusCondition(status: FestivalStatus, today: IsoDate): Sql {
  switch (status) {
    case 'upcoming':
      return sql`places.start_date > ${today}`;
    case 'ongoing':
      return sql`${today} BETWEEN places.start_date AND places.end_date`;
    case 'ended':
      return sql`places.end_date < ${today}`;
  }
}

function buildFestivalCondition(filter: FestivalFilter): Sql {
  const dateConditions =
    'statuses' in filter
      ? filter.statuses.map((status) => buildFestivalStatusCondition(status, filter.today))
      : [sql`places.start_date <= ${filter.endDate} AND places.end_date >= ${filter.startDate}`];
  return joinWithOr([sql`places.kind <> 'festival'`, ...dateConditions]);
}

/** Inlines the constants of `CATEGORIES`, because SQLite selects a partial index only for a literal. */
function buildCategoryCondition(categories: readonly Category[]): Sql {
  const selectedCategories = CATEGORIES.filter((category) => categories.includes(category));
  return joinWithOr(selectedCategories.map((category) => raw(`places.category = '${category}'`)));
}

/** SQL condition over `places`. It accepts nested items, so a browsing query adds `parent_id IS NULL`. */
export function buildFilterCondition(filter: PlaceFilter): Sql {
  const conditions: Sql[] = [];
  if (filter.isPetFriendly) conditions.push(sql`places.pet_friendly = 1`);
  if (filter.isMustSee) conditions.push(sql`places.importance = 3`);
  if (filter.isWorldHeritage) conditions.push(sql`places.world_heritage_id IS NOT NULL`);
  if (filter.region) conditions.push(sql`places.region = ${filter.region}`);
  if (filter.categories) conditions.push(buildCategoryCondition(filter.categories));
  if (filter.festivals) conditions.push(buildFestivalCondition(filter.festivals));
  return joinWithAnd(conditions);
}
