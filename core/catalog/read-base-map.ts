import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Bounds } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';
import {
  BASE_MAP_LAYERS,
  getTileRange,
  getTileZoom,
  type BaseMap,
  type MapDistrict,
} from '@/core/map/base-map';
import type { MapViewport } from '@/core/map/camera';

import { buildBoundsCondition } from './bounds-condition';
import { listStations } from './subway-stations';

const MIN_DISTRICT_ZOOM = 7.5;
const MIN_SUBWAY_ZOOM = 10;
const MIN_STATION_ZOOM = 12;

async function listShapes(database: SqlDatabase, { bounds, zoom }: MapViewport): Promise<BaseMap['shapes']> {
  const tileZoom = getTileZoom(zoom);
  const { minX, maxX, minY, maxY } = getTileRange(bounds, tileZoom);
  const shapes = await database.listRows<BaseMap['shapes'][number]>(sql`
    SELECT rowid AS id, tile_zoom AS tileZoom, tile_x AS tileX, tile_y AS tileY, layer, color,
      path_data AS pathData
    FROM base_map_shapes
    WHERE tile_zoom = ${tileZoom} AND tile_x BETWEEN ${minX} AND ${maxX} AND tile_y BETWEEN ${minY} AND ${maxY}
      AND (layer <> 'subway-line' OR ${zoom} >= ${MIN_SUBWAY_ZOOM})
    ORDER BY color`);
  // Adjacent tiles overlap, so each layer is drawn for all tiles before the next.
  return BASE_MAP_LAYERS.flatMap((layer) => shapes.filter((shape) => shape.layer === layer));
}

function listDistricts(database: SqlDatabase, bounds: Bounds, language: Language): Promise<MapDistrict[]> {
  return database.listRows(sql`
    SELECT id, lat, lng, translated.name,
      CASE substr(korean.name, -1) WHEN '구' THEN 'borough' WHEN '군' THEN 'county' ELSE 'city' END AS kind
    FROM districts
    JOIN district_names AS translated ON translated.district_id = id AND translated.language = ${language}
    JOIN district_names AS korean ON korean.district_id = id AND korean.language = 'ko'
    WHERE ${buildBoundsCondition(bounds)}`);
}

/** Reads what the offline map draws in `viewport`, at the detail of its zoom. */
export async function readBaseMap(
  database: SqlDatabase,
  viewport: MapViewport,
  language: Language,
): Promise<BaseMap> {
  const { bounds, zoom } = viewport;
  const [shapes, districts, stations] = await Promise.all([
    listShapes(database, viewport),
    zoom >= MIN_DISTRICT_ZOOM ? listDistricts(database, bounds, language) : [],
    zoom >= MIN_STATION_ZOOM ? listStations(database, bounds, language) : [],
  ]);
  return { viewport, shapes, districts, stations };
}
