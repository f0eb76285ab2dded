import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import AdmZip from 'adm-zip';

import {
  CATALOG_ARCHIVE_FILE,
  CATALOG_DATABASE_FILE,
  CATALOG_MANIFEST_FILE,
  type CatalogManifest,
} from '@/core/catalog/catalog-release';
import { CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import type { CatalogContent } from '@/pipeline/catalog-content';

import { writeCatalogDatabase } from './write-catalog-database';

/** Zip stores local time, so a constant local time gives equal bytes in every time zone. */
const ARCHIVE_ENTRY_TIME = new Date(2000, 0, 1);

/** Writes the database, its archive and the manifest into the empty `outputDirectory`. */
export function writeCatalogFiles(content: CatalogContent, outputDirectory: string): CatalogManifest {
  const databasePath = path.join(outputDirectory, CATALOG_DATABASE_FILE);
  writeCatalogDatabase(content, databasePath);

  const databaseBytes = readFileSync(databasePath);
  const archive = new AdmZip();
  archive.addFile(CATALOG_DATABASE_FILE, databaseBytes).header.time = ARCHIVE_ENTRY_TIME;
  const archiveBytes = archive.toBuffer();
  writeFileSync(path.join(outputDirectory, CATALOG_ARCHIVE_FILE), archiveBytes);

  const manifest: CatalogManifest = {
    version: content.contentVersion,
    schemaVersion: CATALOG_SCHEMA_VERSION,
    sha256: createHash('sha256').update(archiveBytes).digest('hex'),
    size: archiveBytes.length,
    databaseSize: databaseBytes.length,
    placeCount: content.places.filter((place) => !place.parentId && place.kind !== 'festival').length,
  };
  writeFileSync(path.join(outputDirectory, CATALOG_MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
  return manifest;
}
