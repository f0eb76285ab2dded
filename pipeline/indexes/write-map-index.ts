import type { Database, JSValue } from 'node-sqlite3-wasm';
import sql from 'sql-template-tag';

import { buildPlaceCellQuery, STORED_CELL_ZOOMS } from '@/core/catalog/map-cells';

/**
 * A cell has one row for each group of its places that a `PlaceFilter` can tell apart. `place_number` is the
 * best-known place of the group, and `lat` and `lng` are its centroid.
 */
const MAP_CELLS_SCHEMA = `
  CREATE TABLE map_cells (
    zoom INTEGER NOT NULL,
    cell_y INTEGER NOT NULL,
    cell_x INTEGER NOT NULL,
    place_number INTEGER NOT NULL,
    place_count INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL,
    kind TEXT NOT NULL,
    category TEXT NOT NULL,
    pet_friendly INTEGER NOT NULL,
    importance INTEGER NOT NULL,
    world_heritage_id INTEGER,
    region TEXT NOT NULL,
    start_date TEXT,
    end_date TEXT,
    PRIMARY KEY (zoom, cell_y, cell_x, place_number)
  ) WITHOUT ROWID`;

/** Aggregates the `places` table into grid cells. */
export function writeMapIndex(database: Database): void {
  database.exec(MAP_CELLS_SCHEMA);
  for (const zoom of STORED_CELL_ZOOMS) {
    const statement = sql`
      INSERT INTO map_cells
      SELECT zoom, cell_y, cell_x, MIN(place_number), COUNT(*), AVG(lat), AVG(lng),
        MIN(lat), MIN(lng), MAX(lat), MAX(lng),
        MIN(kind), category, pet_friendly, MAX(importance), world_heritage_id, region, start_date, end_date
      FROM (${buildPlaceCellQuery(zoom)})
      GROUP BY cell_y, cell_x, kind = 'festival', category, pet_friendly, importance = 3, world_heritage_id,
        region, start_date, end_date`;
    database.run(statement.sql, statement.values as JSValue[]);
  }
}
