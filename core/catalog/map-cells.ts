import sql, { type Sql } from 'sql-template-tag';

import { getCellSizeDegrees, getGridBounds, type CellGrid } from '@/core/map/cell-grid';

import { buildBoundsCondition } from './bounds-condition';

/**
 * The zoom levels whose cells the catalog stores in `map_cells`. Lower levels are sums of those cells, and
 * higher levels show few enough places to aggregate them directly.
 */
export const STORED_CELL_ZOOMS = [7, 9, 11] as const;

/** Every top-level place as a cell of one place at `zoom`, in the columns of `map_cells`. */
export function buildPlaceCellQuery(zoom: number): Sql {
  const { width, height } = getCellSizeDegrees(zoom);
  return sql`
    SELECT ${zoom} AS zoom, CAST(lat / ${height} AS INTEGER) AS cell_y, CAST(lng / ${width} AS INTEGER) AS cell_x,
      place_number, 1 AS place_count, lat, lng, lat AS south, lng AS west, lat AS north, lng AS east,
      kind, category, pet_friendly, importance, world_heritage_id, region, start_date, end_date
    FROM places WHERE parent_id IS NULL`;
}

/** The rows that make up the cells of `grid`, from the coarsest source that resolves them. */
export function buildCellSourceQuery(grid: CellGrid): Sql {
  const storedZoom = STORED_CELL_ZOOMS.find((zoom) => zoom >= grid.zoom);
  if (storedZoom === undefined)
    return sql`${buildPlaceCellQuery(grid.zoom)} AND ${buildBoundsCondition(getGridBounds(grid))}`;

  const ratio = 2 ** (storedZoom - grid.zoom);
  return sql`
    SELECT * FROM map_cells WHERE zoom = ${storedZoom}
      AND cell_y >= ${grid.minY * ratio} AND cell_y < ${(grid.maxY + 1) * ratio}
      AND cell_x >= ${grid.minX * ratio} AND cell_x < ${(grid.maxX + 1) * ratio}`;
}
