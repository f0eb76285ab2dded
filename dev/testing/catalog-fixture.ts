import path from 'node:path';

import {
  CATALOG_ARCHIVE_FILE,
  CATALOG_DATABASE_FILE,
  type CatalogManifest,
} from '@/core/catalog/catalog-release';
import { openNodeDatabase } from '@/core/database/node-sql-database';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { CatalogContent } from '@/pipeline/catalog-content';
import { writeCatalogFiles } from '@/pipeline/output/write-catalog-files';

import { createCatalogContent } from './content-fixture';
import { createTemporaryDirectory } from './temporary-directory';

export * from './content-fixture';

export type TestCatalog = {
  directory: string;
  archivePath: string;
  databasePath: string;
  manifest: CatalogManifest;
};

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
