import sql, { empty, type Sql } from 'sql-template-tag';

import { DAY_MS, getKoreaDayStart } from '@/core/calendar/korea-date';
import { countChangedRows } from '@/core/database/changed-rows';
import type { SqlDatabase } from '@/core/database/sql-database';

export const VISIT_SOURCES = ['auto', 'manual'] as const;

/** `placeId` is the id at the time of the visit. It is never rewritten, so it may be merged or removed by now. */
export type Visit = Readonly<{
  id: string;
  placeId: string;
  visitedAt: number;
  source: (typeof VISIT_SOURCES)[number];
}>;

const KOREA_EPOCH_MS = getKoreaDayStart('1970-01-01');

function queryVisits(database: SqlDatabase, whereClause: Sql): Promise<Visit[]> {
  return database.listRows(sql`
    SELECT id, place_id AS placeId, visited_at AS visitedAt, source FROM visits ${whereClause}
    ORDER BY visited_at DESC, rowid DESC`);
}

/** Returns every visit, newest first. */
export function listVisits(database: SqlDatabase): Promise<Visit[]> {
  return queryVisits(database, empty);
}

/** Returns the visits stored under any of `storedIds`, newest first. */
export function listPlaceVisits(database: SqlDatabase, storedIds: readonly string[]): Promise<Visit[]> {
  return queryVisits(
    database,
    sql`WHERE place_id IN (SELECT value FROM json_each(${JSON.stringify(storedIds)}))`,
  );
}

/** Returns the stored auto visits that can share a Korea day with one of `visits`. */
function listAdjacentAutoVisits(database: SqlDatabase, visits: readonly Visit[]): Promise<Visit[]> {
  const earliestTime = visits.reduce(
    (time, visit) => Math.min(time, visit.visitedAt),
    Number.MAX_SAFE_INTEGER,
  );
  const latestTime = visits.reduce((time, visit) => Math.max(time, visit.visitedAt), 0);
  return queryVisits(
    database,
    sql`WHERE source = 'auto' AND visited_at BETWEEN ${earliestTime - DAY_MS} AND ${latestTime + DAY_MS}`,
  );
}

/**
 * Skips a visit whose `id` is stored, and a second auto visit of one place on one Korea day. Ids with the same
 * value in `resolvedIds` are one place. Returns the number of rows inserted.
 */
export async function insertVisits(
  database: SqlDatabase,
  visits: readonly Visit[],
  resolvedIds: ReadonlyMap<string, string> = new Map(),
): Promise<number> {
  function getPlaceDayKey({ placeId, visitedAt }: Visit): string {
    const dayIndex = Math.floor((visitedAt - KOREA_EPOCH_MS) / DAY_MS);
    return `${dayIndex} ${resolvedIds.get(placeId) ?? placeId}`;
  }

  const autoVisitKeys = new Set((await listAdjacentAutoVisits(database, visits)).map(getPlaceDayKey));
  const newVisits: Visit[] = [];
  for (const visit of visits) {
    if (visit.source === 'auto') {
      const key = getPlaceDayKey(visit);
      if (autoVisitKeys.has(key)) continue;
      autoVisitKeys.add(key);
    }
    newVisits.push(visit);
  }

  await database.runStatement(sql`
    INSERT OR IGNORE INTO visits (id, place_id, visited_at, source)
    SELECT value ->> 'id', value ->> 'placeId', value ->> 'visitedAt', value ->> 'source'
    FROM json_each(${JSON.stringify(newVisits)})`);
  return countChangedRows(database);
}

/** Returns false when `insertVisits` skips the visit. */
export async function insertVisit(database: SqlDatabase, visit: Visit): Promise<boolean> {
  return (await insertVisits(database, [visit])) === 1;
}

export function deleteVisit(database: SqlDatabase, visitId: string): Promise<void> {
  return database.runStatement(sql`DELETE FROM visits WHERE id = ${visitId}`);
}
