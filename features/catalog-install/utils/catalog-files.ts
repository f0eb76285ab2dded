import { CATALOG_DATABASE_FILE } from '@/core/catalog/catalog-release';
import type { FileService } from '@/services/files/file-service';

/** Holds the archive and the unzipped database until they have passed every check. */
export const STAGING_DIRECTORY = 'staging';

/** Holds one directory per content version. */
export const CATALOGS_DIRECTORY = 'catalogs';

export function getCatalogDirectory(version: number): string {
  return `${CATALOGS_DIRECTORY}/${version}`;
}

export function getCatalogPath(version: number): string {
  return `${getCatalogDirectory(version)}/${CATALOG_DATABASE_FILE}`;
}

/** Deletes the staging directory and every catalog but `activeVersion`. */
export async function deleteInactiveFiles(files: FileService, activeVersion: number | null): Promise<void> {
  await files.deleteDirectory(STAGING_DIRECTORY);
  for (const name of await files.listDirectory(CATALOGS_DIRECTORY)) {
    if (name !== String(activeVersion)) await files.deleteDirectory(`${CATALOGS_DIRECTORY}/${name}`);
  }
}
