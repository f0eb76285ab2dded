import { CATALOG_DATABASE_FILE } from '@/core/catalog/catalog-release';
import type { SqlDatabase } from '@/core/database/sql-database';
import { getContentMeta } from '@/core/user-data/content-meta';
import type { Runtime } from '@/services/runtime/runtime';

import { getCatalogDirectory, getCatalogPath } from './catalog-files';
import { enlargePageCache } from './page-cache';
import { verifyHeader } from './verify-database';

async function openActiveVersion({ services, catalog, userDatabase }: Runtime): Promise<number | null> {
  const { version } = await userDatabase.read(getContentMeta);
  if (version === null) return null;

  const fileNames = await services.files.listDirectory(getCatalogDirectory(version));
  if (!fileNames.includes(CATALOG_DATABASE_FILE)) return null;

  let database: SqlDatabase | undefined;
  try {
    database = await services.sqlite.openDatabase(getCatalogPath(version));
    await verifyHeader(database, version);
    await enlargePageCache(database);
  } catch {
    await database?.close();
    return null;
  }
  await catalog.replace({ database, version });
  return version;
}

/**
 * Opens the installed catalog unless it is open, and returns its content version. Returns null when none is
 * installed, or when it is damaged or of another schema version. Background tasks call it on every run.
 */
export async function openInstalledCatalog(runtime: Runtime): Promise<number | null> {
  const { store, fileMutex } = runtime.catalog;
  // An update holds the mutex during its download, and the open catalog stays readable meanwhile.
  const openVersion = store.getState().version;
  if (openVersion !== null) return openVersion;
  return fileMutex.runExclusive(() => store.getState().version ?? openActiveVersion(runtime));
}
