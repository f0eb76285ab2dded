import sql from 'sql-template-tag';

import type { IsoDate } from '@/core/calendar/korea-date';
import type { SqlDatabase } from '@/core/database/sql-database';
import { getBoundsAround, type Coordinates } from '@/core/geo/coordinates';

import { buildBoundsCondition } from './bounds-condition';
import { buildFilterCondition } from './place-filter';

/** A position that counts for the top-level place `placeId`: its own, or that of an item nested in it. */
export type VisitPoint = Coordinates & Readonly<{ placeId: string }>;

type VisitPointRequest = Readonly<{ origin: Coordinates; radiusM: number; today: IsoDate }>;

/** Returns the points in the bounding box of `radiusM`. A festival has a point only while it is ongoing. */
export function listVisitPoints(
  database: SqlDatabase,
  { origin, radiusM, today }: VisitPointRequest,
): Promise<VisitPoint[]> {
  return database.listRows(sql`
    SELECT places.id AS placeId, points.lat, points.lng
    FROM (
      SELECT COALESCE(parent_id, id) AS place_id, lat, lng FROM places
      WHERE ${buildBoundsCondition(getBoundsAround(origin, radiusM))}
    ) AS points
    CROSS JOIN places ON places.id = points.place_id
    WHERE ${buildFilterCondition({ festivals: { statuses: ['ongoing'], today } })}`);
}
