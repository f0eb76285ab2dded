import path from 'node:path';

import {
  CATALOG_ARCHIVE_FILE,
  CATALOG_DATABASE_FILE,
  type CatalogManifest,
} from '@/core/catalog/catalog-release';
import { openNodeDatabase } from '@/core/database/node-sql-database';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import { LANGUAGES, type Language } from '@/core/i18n/languages';
import type { CatalogContent, CatalogPlace } from '@/pipeline/catalog-content';
import { writeCatalogFiles } from '@/pipeline/output/write-catalog-files';

import { createTemporaryDirectory } from './temporary-directory';

/** `name` is shorthand for the English name. */
type PlaceOverrides = Partial<CatalogPlace> & { id: string; name?: string };

export type TestCatalog = {
  directory: string;
  archivePath: string;
  databasePath: string;
  manifest: CatalogManifest;
};

const METERS_PER_LATITUDE_DEGREE = 111_195;

export function offsetNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
  return { lat: lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng };
}

export function fillLanguages<Value>(value: Value): Record<Language, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, value])) as Record<Language, Value>;
}

/** Creates a heritage site at Seoul City Hall unless `overrides` say otherwise. */
export function createPlace({ name, ...overrides }: PlaceOverrides): CatalogPlace {
  return {
    ...REGION_CENTERS.seoul,
    mergedIds: [],
    kind: 'heritage',
    category: 'history',
    placeType: 'historic-site',
    region: 'seoul',
    importance: 1,
    popularity: 0,
    isTop100: false,
    petPolicy: 'unknown',
    visitorInformation: {},
    closedWeekdays: [],
    updatedAt: 0,
    publishers: ['kto'],
    texts: { en: { name: name ?? overrides.id } },
    aliases: [],
    ...overrides,
  };
}

export function createFestival(
  overrides: PlaceOverrides & Required<Pick<CatalogPlace, 'festivalDates'>>,
): CatalogPlace {
  return createPlace({ kind: 'festival', category: 'festival', placeType: 'festival', ...overrides });
}

export function createCatalogContent(overrides: Partial<CatalogContent> = {}): CatalogContent {
  return {
    contentVersion: 1,
    places: [createPlace({ id: 'tour-1', name: 'Test Site' })],
    districts: [],
    worldHeritageProperties: [],
    historyEvents: [],
    ...overrides,
  };
}

/** Writes a catalog directory with the pipeline's writer. */
export function buildTestCatalog(overrides: Partial<CatalogContent> = {}): TestCatalog {
  const directory = createTemporaryDirectory();
  return {
    directory,
    archivePath: path.join(directory, CATALOG_ARCHIVE_FILE),
    databasePath: path.join(directory, CATALOG_DATABASE_FILE),
    manifest: writeCatalogFiles(createCatalogContent(overrides), directory),
  };
}

export function openTestCatalog(overrides: Partial<CatalogContent> = {}): SqlDatabase {
  return openNodeDatabase(buildTestCatalog(overrides).databasePath);
}
