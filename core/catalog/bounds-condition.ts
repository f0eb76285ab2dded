import sql, { type Sql } from 'sql-template-tag';

import type { Bounds } from '@/core/geo/coordinates';

/** SQL condition for a row whose `lat` and `lng` lie in `bounds`. */
export function buildBoundsCondition({ south, west, north, east }: Bounds): Sql {
  return sql`lat BETWEEN ${south} AND ${north} AND lng BETWEEN ${west} AND ${east}`;
}
