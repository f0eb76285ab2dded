import sql, { join, type Sql } from 'sql-template-tag';

import { getPastYearRange, type DateRange } from '@/core/calendar/date-range';
import {
  FESTIVAL_STATUSES,
  getFestivalStatus,
  type FestivalDates,
  type FestivalStatus,
} from '@/core/calendar/festival-status';
import type { IsoDate } from '@/core/calendar/korea-date';
import { joinWithOr } from '@/core/database/sql-conditions';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Region } from '@/core/geo/regions';
import type { Language } from '@/core/i18n/languages';

import { buildFestivalStatusCondition, buildFilterCondition, type PlaceFilter } from './place-filter';
import { queryPlaceSummaries, type PlaceSummary } from './place-summary';

export type FestivalFilter = Readonly<{
  /** A status, or a range that starts on `today` or later. */
  period: FestivalStatus | DateRange;
  region: Region | null;
  today: IsoDate;
}>;

/** `published` dates overlap the range. A `usual` festival has ended, and was last held at that time of year. */
export type FestivalGroup = 'published' | 'usual';

/** `group` is null when the period is a status. */
export type ListedFestival = PlaceSummary &
  Readonly<{ festivalDates: FestivalDates; group: FestivalGroup | null }>;

type FestivalPageRequest = Readonly<{
  filter: FestivalFilter;
  language: Language;
  limit: number;
  offset: number;
}>;

/** A festival without an edition in this many years has probably been discontinued. */
const MAX_EDITION_AGE_YEARS = 3;

/** A programme that runs for more than a season says nothing about a time of year. */
const MAX_SEASONAL_DURATION_DAYS = 100;

const IS_SEASONAL = sql`julianday(places.end_date) - julianday(places.start_date) < ${MAX_SEASONAL_DURATION_DAYS}`;

function listPastYearRanges(range: DateRange): DateRange[] {
  return Array.from({ length: MAX_EDITION_AGE_YEARS }, (_, index) => getPastYearRange(range, index + 1));
}

function buildOverlapCondition(range: DateRange): Sql {
  return buildFilterCondition({ festivals: range });
}

function buildPeriodCondition({ period, today }: FestivalFilter): Sql {
  if (typeof period === 'string') return buildFestivalStatusCondition(period, today);
  const overlapsPastYear = joinWithOr(listPastYearRanges(period).map(buildOverlapCondition));
  return joinWithOr([
    buildOverlapCondition(period),
    sql`${buildFestivalStatusCondition('ended', today)} AND ${IS_SEASONAL} AND ${overlapsPastYear}`,
  ]);
}

/**
 * Published festivals come first, in date order with long programmes last. The usual group can hold hundreds,
 * so it is ordered by importance before date.
 */
function buildRangeOrder(range: DateRange, today: IsoDate): Sql {
  const startOffsets = [range, ...listPastYearRanges(range)].map(
    (yearRange) => sql`WHEN ${buildOverlapCondition(yearRange)}
      THEN julianday(places.start_date) - julianday(${yearRange.startDate})`,
  );
  const isEnded = buildFestivalStatusCondition('ended', today);
  return sql`${isEnded}, CASE WHEN ${isEnded} THEN places.importance END DESC, ${IS_SEASONAL} DESC,
    CASE ${join(startOffsets, ' ')} END`;
}

const STATUS_ORDERS: Record<FestivalStatus, Sql> = {
  ongoing: sql`places.end_date`,
  upcoming: sql`places.start_date`,
  ended: sql`places.end_date DESC`,
};

function buildRegionCondition(region: Region | null): Sql {
  return sql`places.kind = 'festival' AND ${buildFilterCondition({ region })}`;
}

function getGroup(dates: FestivalDates, { period, today }: FestivalFilter): FestivalGroup | null {
  if (typeof period === 'string') return null;
  return getFestivalStatus(dates, today) === 'ended' ? 'usual' : 'published';
}

export async function listFestivals(
  database: SqlDatabase,
  { filter, language, limit, offset }: FestivalPageRequest,
): Promise<ListedFestival[]> {
  const { period, region, today } = filter;
  const order = typeof period === 'string' ? STATUS_ORDERS[period] : buildRangeOrder(period, today);
  const places = await queryPlaceSummaries(
    database,
    language,
    sql`WHERE ${buildRegionCondition(region)} AND ${buildPeriodCondition(filter)}
      ORDER BY ${order}, places.importance DESC, places.id LIMIT ${limit} OFFSET ${offset}`,
  );
  return places.flatMap(({ festivalDates, ...place }) =>
    festivalDates ? { ...place, festivalDates, group: getGroup(festivalDates, filter) } : [],
  );
}

async function countFestivals<Key>(
  database: SqlDatabase,
  keyExpression: Sql,
  condition: Sql,
): Promise<Map<Key, number>> {
  const rows = await database.listRows<{ groupKey: Key; festivalCount: number }>(sql`
    SELECT ${keyExpression} AS groupKey, count(*) AS festivalCount
    FROM places WHERE ${condition} GROUP BY groupKey`);
  return new Map(rows.map((row) => [row.groupKey, row.festivalCount]));
}

/** A status without festivals has no entry. */
export function countFestivalsByStatus(
  database: SqlDatabase,
  region: Region | null,
  today: IsoDate,
): Promise<Map<FestivalStatus, number>> {
  const statusCases = FESTIVAL_STATUSES.map(
    (status) => sql`WHEN ${buildFestivalStatusCondition(status, today)} THEN ${status}`,
  );
  return countFestivals(database, sql`CASE ${join(statusCases, ' ')} END`, buildRegionCondition(region));
}

/** Ignores `filter.region`. A region without festivals has no entry. */
export function countFestivalsByRegion(
  database: SqlDatabase,
  filter: FestivalFilter,
): Promise<Map<Region, number>> {
  return countFestivals(
    database,
    sql`places.region`,
    sql`${buildRegionCondition(null)} AND ${buildPeriodCondition(filter)}`,
  );
}

/** Omits the `usual` group, because a marker cannot say that its dates are unconfirmed. */
export function convertToPlaceFilter({ period, region, today }: FestivalFilter): PlaceFilter {
  const festivals = typeof period === 'string' ? { statuses: [period], today } : period;
  return { categories: ['festival'], region, festivals };
}
