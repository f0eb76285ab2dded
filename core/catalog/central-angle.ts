import sql, { type Sql } from 'sql-template-tag';

/**
 * SQL expression for the haversine distance, in radians, from `origin` to the current `places` row. It orders
 * rows as `getDistanceM` does.
 */
export function buildCentralAngle({ lat, lng }: Readonly<Record<'lat' | 'lng', number | Sql>>): Sql {
  return sql`2 * asin(min(1, sqrt(
    pow(sin(radians(places.lat - ${lat}) / 2), 2) +
    cos(radians(${lat})) * cos(radians(places.lat)) * pow(sin(radians(places.lng - ${lng}) / 2), 2))))`;
}
