import sql, { type Sql } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Bounds } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';
import { UNCLUSTERED_ZOOM, type MapViewport } from '@/core/map/camera';
import { getCellGrid } from '@/core/map/cell-grid';
import { createPlacePoint, type MapPlace, type MapPoint } from '@/core/map/map-point';

import { buildBoundsCondition } from './bounds-condition';
import { buildCellSourceQuery } from './map-cells';
import type { Category } from './place-attributes';
import { buildFilterCondition, type PlaceFilter } from './place-filter';
import { buildNameExpression } from './place-summary';

/** Bounds the heap. The densest preload area of the full catalog holds fewer than half as many places. */
const MAX_PLACE_COUNT = 2000;

type CellRow = MapPlace & Bounds & Record<Category | 'placeCount' | 'centroidLat' | 'centroidLng', number>;

function buildPlaceColumns(language: Language): Sql {
  return sql`places.id, ${buildNameExpression(language)} AS name, category, importance, lat, lng`;
}

function buildPlaceQuery({ bounds }: MapViewport, filter: PlaceFilter, language: Language): Sql {
  // Without the unary plus, SQLite may scan the whole table in this order and ignore the position index.
  return sql`
    SELECT ${buildPlaceColumns(language)} FROM places
    WHERE parent_id IS NULL AND ${buildBoundsCondition(bounds)} AND ${buildFilterCondition(filter)}
    ORDER BY +place_number LIMIT ${MAX_PLACE_COUNT}`;
}

function buildCellQuery(viewport: MapViewport, filter: PlaceFilter, language: Language): Sql {
  const grid = getCellGrid(viewport);
  return sql`
    SELECT cells.*, ${buildPlaceColumns(language)}
    FROM (
      SELECT MIN(place_number) AS topPlaceNumber, SUM(place_count) AS placeCount,
        SUM(lat * place_count) / SUM(place_count) AS centroidLat,
        SUM(lng * place_count) / SUM(place_count) AS centroidLng,
        MIN(south) AS south, MIN(west) AS west, MAX(north) AS north, MAX(east) AS east,
        SUM(place_count * (category = 'nature')) AS nature,
        SUM(place_count * (category = 'history')) AS history,
        SUM(place_count * (category = 'culture')) AS culture,
        SUM(place_count * (category = 'festival')) AS festival
      FROM (${buildCellSourceQuery(grid)}) AS places
      WHERE ${buildFilterCondition(filter)}
      GROUP BY cell_y >> (zoom - ${grid.zoom}), cell_x >> (zoom - ${grid.zoom})
    ) AS cells
    CROSS JOIN places ON place_number = topPlaceNumber
    ORDER BY topPlaceNumber`;
}

function createCellPoint(row: CellRow): MapPoint {
  const { id, name, category, importance, lat, lng } = row;
  return {
    lat: row.centroidLat,
    lng: row.centroidLng,
    placeCount: row.placeCount,
    categoryCounts: {
      nature: row.nature,
      history: row.history,
      culture: row.culture,
      festival: row.festival,
    },
    bounds: { south: row.south, west: row.west, north: row.north, east: row.east },
    topPlace: { id, name, category, importance, lat, lng },
  };
}

/**
 * Lists points, best known first. Below zoom 15 each is a grid cell that touches `viewport`; a cell counts all of
 * its places, so a pan never changes a count. From zoom 15 each is one place.
 */
export async function listMapPoints(
  database: SqlDatabase,
  viewport: MapViewport,
  filter: PlaceFilter,
  language: Language,
): Promise<MapPoint[]> {
  if (viewport.zoom >= UNCLUSTERED_ZOOM) {
    const places = await database.listRows<MapPlace>(buildPlaceQuery(viewport, filter, language));
    return places.map(createPlacePoint);
  }
  const cells = await database.listRows<CellRow>(buildCellQuery(viewport, filter, language));
  return cells.map(createCellPoint);
}
