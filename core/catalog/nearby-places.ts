import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';

import { buildCentralAngle } from './central-angle';
import { buildFilterCondition } from './place-filter';
import { countListedPlaces, type PlacePage, type PlacePageRequest } from './place-page';
import { queryPlaceSummaries } from './place-summary';

/**
 * Returns a page of top-level places by haversine distance from `origin`; of two equally distant places the
 * better known comes first.
 *
 * The farthest of any `offset + limit` matching places is an upper bound for the distances on the page. The
 * query samples that many from the nearest cells, then sorts only the cells that reach inside the bound.
 */
export async function listNearbyPlaces(
  database: SqlDatabase,
  { origin, language, limit, offset = 0, filter = {} }: PlacePageRequest & Readonly<{ origin: Coordinates }>,
): Promise<PlacePage> {
  const angle = buildCentralAngle(origin);
  const matchingPlaces = sql`
    SELECT place_number, ${angle} AS angle
    FROM cells CROSS JOIN list_places AS places USING (cell_number)
    WHERE ${buildFilterCondition(filter)}`;

  const places = await queryPlaceSummaries(
    database,
    language,
    sql`JOIN (
      WITH cells AS MATERIALIZED (
        SELECT cell_number, radius_angle, ${angle} AS center_angle
        FROM list_cells AS places ORDER BY center_angle
      )
      ${matchingPlaces}
        AND center_angle - radius_angle <= (SELECT max(angle) FROM (${matchingPlaces} LIMIT ${offset + limit}))
      ORDER BY angle, place_number LIMIT ${limit} OFFSET ${offset}
    ) AS page USING (place_number)
    ORDER BY page.angle, place_number`,
  );
  return { places, totalCount: await countListedPlaces(database, filter) };
}
