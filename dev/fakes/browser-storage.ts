import AsyncStorage from '@react-native-async-storage/async-storage';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { set } from 'idb-keyval';

import {
  CATALOG_ARCHIVE_FILE,
  CATALOG_MANIFEST_FILE,
  catalogManifestSchema,
} from '@/core/catalog/catalog-release';
import type { SqlDatabase } from '@/core/database/sql-database';
import { USER_DATABASE_PATH } from '@/services/runtime/runtime';
import { wrapExpoDatabase } from '@/services/sqlite/expo-sql-database';

import { createBrowserFileService, readBrowserFile } from './browser-files';
import type { StorageServices } from './fake-services';

/** The user database persists in the browser. A catalog is read-only, so it is loaded into memory. */
async function openBrowserDatabase(path: string): Promise<SqlDatabase> {
  if (path === USER_DATABASE_PATH) return wrapExpoDatabase(await openDatabaseAsync(path));
  return wrapExpoDatabase(
    await deserializeDatabaseAsync(await readBrowserFile(path), { useNewConnection: true }),
  );
}

/** `catalogUrl` is the directory that serves the catalog which a phone would have in its bundle. */
export async function createBrowserStorage(catalogUrl: string): Promise<StorageServices> {
  const manifestResponse = await fetch(`${catalogUrl}/${CATALOG_MANIFEST_FILE}`);
  return {
    bundledCatalog: {
      manifest: catalogManifestSchema.parse(await manifestResponse.json()),
      async copyArchive(targetPath) {
        const archiveResponse = await fetch(`${catalogUrl}/${CATALOG_ARCHIVE_FILE}`);
        await set(targetPath, await archiveResponse.blob());
      },
    },
    files: createBrowserFileService(),
    keyValueStorage: AsyncStorage,
    sqlite: { openDatabase: openBrowserDatabase },
  };
}
