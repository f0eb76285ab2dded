import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { findIntegrityError, getCatalogHeader } from '@/core/catalog/catalog-header';
import {
  CATALOG_DATABASE_FILE,
  MAX_ARCHIVE_BYTES,
  MAX_DATABASE_BYTES,
  type CatalogManifest,
} from '@/core/catalog/catalog-release';
import { openNodeDatabase } from '@/core/database/node-sql-database';
import { getSchemaVersion } from '@/core/database/schema-version';
import type { SqlDatabase } from '@/core/database/sql-database';

import { buildPlaceIndex, type IndexedPlace } from './place-index';

function assertEqual(propertyName: string, expected: unknown, actual: unknown): void {
  if (actual !== expected) throw new Error(`expected ${propertyName} ${expected}, found ${actual}`);
}

/** Refuses a catalog that the app would refuse to download or unzip. */
export function verifySizeLimits({ size, databaseSize }: CatalogManifest): void {
  if (size > MAX_ARCHIVE_BYTES)
    throw new Error(`size ${size} exceeds the limit of ${MAX_ARCHIVE_BYTES} bytes`);
  if (databaseSize > MAX_DATABASE_BYTES) {
    throw new Error(`databaseSize ${databaseSize} exceeds the limit of ${MAX_DATABASE_BYTES} bytes`);
  }
}

function extractDatabase(archiveBytes: Uint8Array, manifest: CatalogManifest): Uint8Array {
  assertEqual('size', manifest.size, archiveBytes.length);
  assertEqual('sha256', manifest.sha256, createHash('sha256').update(archiveBytes).digest('hex'));

  const entries = unzipSync(archiveBytes);
  assertEqual('archive entries', CATALOG_DATABASE_FILE, Object.keys(entries).join(', '));
  const databaseBytes = entries[CATALOG_DATABASE_FILE]!;
  assertEqual('databaseSize', manifest.databaseSize, databaseBytes.length);
  return databaseBytes;
}

async function verifyDatabase(database: SqlDatabase, manifest: CatalogManifest): Promise<void> {
  const integrityError = await findIntegrityError(database);
  if (integrityError !== null) throw new Error(`${CATALOG_DATABASE_FILE} is corrupt: ${integrityError}`);

  assertEqual('schemaVersion', manifest.schemaVersion, await getSchemaVersion(database));
  const { contentVersion, hasPlaces } = await getCatalogHeader(database);
  assertEqual('version', manifest.version, contentVersion);
  if (!hasPlaces) throw new Error('expected at least one place, found 0');
}

/** Checks the archive and the database inside it against `manifest`, and returns the catalog's places. */
export async function verifyArchive(
  archiveBytes: Uint8Array,
  manifest: CatalogManifest,
): Promise<IndexedPlace[]> {
  const databaseBytes = extractDatabase(archiveBytes, manifest);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'dapsa-publish-'));
  let database: SqlDatabase | undefined;
  try {
    const databasePath = path.join(temporaryDirectory, CATALOG_DATABASE_FILE);
    await writeFile(databasePath, databaseBytes);
    database = openNodeDatabase(databasePath);
    await verifyDatabase(database, manifest);
    return await buildPlaceIndex(database);
  } finally {
    await database?.close();
    await rm(temporaryDirectory, { recursive: true });
  }
}
