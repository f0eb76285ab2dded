import type { Database } from 'node-sqlite3-wasm';

import type { CatalogBaseMap } from '@/pipeline/catalog-content';

import { insertRows } from './insert-rows';

const BASE_MAP_SCHEMA = `
  CREATE TABLE base_map_shapes (
    tile_zoom INTEGER NOT NULL,
    tile_x INTEGER NOT NULL,
    tile_y INTEGER NOT NULL,
    layer TEXT NOT NULL,
    color TEXT,
    path_data TEXT NOT NULL
  );
  CREATE INDEX base_map_shapes_by_tile ON base_map_shapes (tile_zoom, tile_x, tile_y);

  CREATE TABLE subway_stations (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    names TEXT NOT NULL,
    lines TEXT NOT NULL
  );
`;

export function writeBaseMap(
  database: Database,
  baseMap: CatalogBaseMap = { shapes: [], stations: [] },
): void {
  const shapeRows = baseMap.shapes.map((shape) => ({
    tile_zoom: shape.tileZoom,
    tile_x: shape.tileX,
    tile_y: shape.tileY,
    layer: shape.layer,
    color: shape.color,
    path_data: shape.pathData,
  }));
  const stationRows = baseMap.stations.map(({ lat, lng, names, lines }) => ({
    lat,
    lng,
    names: JSON.stringify(names),
    lines: JSON.stringify(lines),
  }));
  database.exec(BASE_MAP_SCHEMA);
  insertRows(database, 'base_map_shapes', shapeRows);
  insertRows(database, 'subway_stations', stationRows);
}
