import { findIntegrityError, getCatalogHeader } from '@/core/catalog/catalog-header';
import { CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import { getSchemaVersion } from '@/core/database/schema-version';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { SqliteService } from '@/services/sqlite/sqlite-service';

import { CatalogInstallError, UnsupportedSchemaError } from './catalog-install-error';

/** The checks that are fast enough for every launch: schema version, content version and presence of places. */
export async function verifyHeader(database: SqlDatabase, expectedVersion: number): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > CATALOG_SCHEMA_VERSION) throw new UnsupportedSchemaError(schemaVersion);
  if (schemaVersion < CATALOG_SCHEMA_VERSION) {
    throw new Error(`expected schema version ${CATALOG_SCHEMA_VERSION}, found ${schemaVersion}`);
  }

  const { contentVersion, hasPlaces } = await getCatalogHeader(database);
  if (contentVersion !== expectedVersion) {
    throw new Error(`expected content version ${expectedVersion}, found ${contentVersion}`);
  }
  if (!hasPlaces) throw new Error('table places is empty');
}

/** Checks the header and the integrity of the database file at `path`. */
export async function verifyDatabase(
  sqlite: SqliteService,
  path: string,
  expectedVersion: number,
): Promise<void> {
  let database: SqlDatabase | undefined;
  try {
    database = await sqlite.openDatabase(path);
    await verifyHeader(database, expectedVersion);
    const integrityError = await findIntegrityError(database);
    if (integrityError) throw new Error(`quick_check failed: ${integrityError}`);
  } catch (error) {
    throw error instanceof CatalogInstallError
      ? error
      : new CatalogInstallError('invalid_database', String(error));
  } finally {
    await database?.close();
  }
}
