import { Database } from 'node-sqlite3-wasm';

import { CATALOG_SCHEMA, CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import { LANGUAGES } from '@/core/i18n/languages';
import type { CatalogContent, CatalogDistrict, WorldHeritageProperty } from '@/pipeline/catalog-content';
import { writeAlertIndex } from '@/pipeline/indexes/write-alert-index';
import { writeListIndex } from '@/pipeline/indexes/write-list-index';
import { writeMapIndex } from '@/pipeline/indexes/write-map-index';
import { writeSearchIndex } from '@/pipeline/indexes/write-search-index';

import { insertRows } from './insert-rows';
import { writeBaseMap } from './write-base-map';
import { writeHistoryEvents } from './write-history-events';
import { numberPlaces, writePlaces } from './write-places';

/** Descriptions rarely overflow a page of this size, so the file is smaller and faster to verify. */
export const PAGE_SIZE_BYTES = 16_384;

function writeDistricts(database: Database, districts: readonly CatalogDistrict[]): void {
  const districtRows = districts.map(({ id, region, lat, lng }) => ({ id, region, lat, lng }));
  const nameRows = districts.flatMap(({ id, names }) =>
    LANGUAGES.map((language) => ({ district_id: id, language, name: names[language] })),
  );
  insertRows(database, 'districts', districtRows);
  insertRows(database, 'district_names', nameRows);
}

function writeWorldHeritageNames(database: Database, properties: readonly WorldHeritageProperty[]): void {
  const nameRows = properties.flatMap(({ id, names }) =>
    LANGUAGES.map((language) => ({ world_heritage_id: id, language, name: names[language] })),
  );
  insertRows(database, 'world_heritage_names', nameRows);
}

/** Writes `content` to a new SQLite file at `filePath`. Equal content gives equal bytes. */
export function writeCatalogDatabase(content: CatalogContent, filePath: string): void {
  const places = numberPlaces(content.places);
  const database = new Database(filePath);
  try {
    database.exec(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
    database.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -200000; BEGIN`);
    database.exec(`${CATALOG_SCHEMA} PRAGMA user_version = ${CATALOG_SCHEMA_VERSION}`);
    insertRows(database, 'catalog_meta', [{ content_version: content.contentVersion }]);
    writePlaces(database, places);
    writeDistricts(database, content.districts);
    writeWorldHeritageNames(database, content.worldHeritageProperties);
    writeHistoryEvents(database, content.historyEvents);
    writeBaseMap(database, content.baseMap);
    writeMapIndex(database);
    writeListIndex(database, places);
    writeSearchIndex(database, places);
    writeAlertIndex(database);
    // expo-sqlite is built without STAT4, so without that table Node plans queries as a phone does.
    database.exec('COMMIT; ANALYZE; DROP TABLE sqlite_stat4; VACUUM');
  } finally {
    database.close();
  }
}
