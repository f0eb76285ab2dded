import type { Database } from 'node-sqlite3-wasm';
import sql from 'sql-template-tag';

import { buildCentralAngle } from '@/core/catalog/central-angle';
import { getNameRankColumn } from '@/core/catalog/places-by-name';
import { LANGUAGES } from '@/core/i18n/languages';
import { insertRows, type TableRow } from '@/pipeline/output/insert-rows';
import type { NumberedPlace } from '@/pipeline/output/write-places';

import { rankNames } from './rank-names';

const MAX_PLACES_PER_CELL = 64;

/** About 6 m. Covers the rounding error of the haversine formula, which is largest at the antipode. */
const CELL_RADIUS_MARGIN_RADIANS = 1e-6;

/** The columns that `buildFilterCondition` reads. */
const FILTER_COLUMNS =
  'kind, start_date, end_date, category, pet_friendly, importance, world_heritage_id, region';

/** A page under a rare filter spans many cells. These partial indexes skip the other places of those cells. */
const RARE_FILTER_INDEXES = {
  list_pet_friendly: 'pet_friendly = 1',
  list_must_see: 'importance = 3',
  list_world_heritage: 'world_heritage_id IS NOT NULL',
  list_festivals: "category = 'festival'",
};

const NAME_RANK_COLUMNS = LANGUAGES.map(getNameRankColumn).join(', ');

/** Halves `places` along alternating axes, so cells are small where places are dense. */
function splitIntoCells(places: readonly NumberedPlace[], axis: 'lat' | 'lng'): (readonly NumberedPlace[])[] {
  if (places.length <= MAX_PLACES_PER_CELL) return [places];
  const sortedPlaces = [...places].sort((a, b) => a[axis] - b[axis]);
  const middleIndex = Math.floor(places.length / 2);
  return [sortedPlaces.slice(0, middleIndex), sortedPlaces.slice(middleIndex)].flatMap((half) =>
    splitIntoCells(half, axis === 'lat' ? 'lng' : 'lat'),
  );
}

function createOrderRows(places: readonly NumberedPlace[]): TableRow[] {
  const nameOrders = LANGUAGES.map((language) => ({
    column: getNameRankColumn(language),
    ranks: rankNames(places, language),
  }));
  return splitIntoCells(places, 'lat').flatMap((cell, cellNumber) =>
    cell.map(({ id, placeNumber }) => ({
      cell_number: cellNumber,
      place_number: placeNumber,
      ...Object.fromEntries(nameOrders.map(({ column, ranks }) => [column, ranks.get(id)])),
    })),
  );
}

/**
 * Writes the tables that page and count top-level places: `list_places` holds them by cell, `list_cells` the
 * bounding circle of each cell, and `list_counts` the count for each combination of filter values.
 */
export function writeListIndex(database: Database, places: readonly NumberedPlace[]): void {
  database.exec(`CREATE TEMP TABLE list_order (cell_number, place_number, ${NAME_RANK_COLUMNS})`);
  insertRows(database, 'list_order', createOrderRows(places.filter(({ parentId }) => !parentId)));

  const angleFromCenter = buildCentralAngle({ lat: sql`centers.lat`, lng: sql`centers.lng` }).sql;
  database.exec(`
    CREATE TABLE list_places (
      cell_number INTEGER, place_number INTEGER, lat REAL, lng REAL, ${FILTER_COLUMNS}, ${NAME_RANK_COLUMNS},
      PRIMARY KEY (cell_number, place_number)
    ) WITHOUT ROWID;
    INSERT INTO list_places
      SELECT cell_number, place_number, lat, lng, ${FILTER_COLUMNS}, ${NAME_RANK_COLUMNS}
      FROM list_order JOIN places USING (place_number);
    DROP TABLE list_order;

    CREATE TABLE list_cells AS
      SELECT cell_number, centers.lat, centers.lng,
        max(${angleFromCenter}) + ${CELL_RADIUS_MARGIN_RADIANS} AS radius_angle
      FROM (SELECT cell_number, avg(lat) AS lat, avg(lng) AS lng FROM list_places GROUP BY cell_number) AS centers
      JOIN list_places AS places USING (cell_number)
      GROUP BY cell_number;

    CREATE TABLE list_counts AS
      SELECT ${FILTER_COLUMNS}, count(*) AS place_count FROM list_places GROUP BY ${FILTER_COLUMNS};
  `);
  for (const [name, condition] of Object.entries(RARE_FILTER_INDEXES))
    database.exec(
      `CREATE INDEX ${name} ON list_places (cell_number, lat, lng, ${FILTER_COLUMNS}) WHERE ${condition}`,
    );
}
