import { CATALOG_DATABASE_FILE } from '@/core/catalog/catalog-release';
import { getContentMeta } from '@/core/user-data/content-meta';
import type { Runtime } from '@/services/runtime/runtime';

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

/** Deletes the staging directory and every catalog but the one that `content_meta` names. Never rejects. */
export async function deleteInactiveFiles({ services: { files }, userDatabase }: Runtime): Promise<void> {
  try {
    await files.deleteDirectory(STAGING_DIRECTORY);
    const { version } = await userDatabase.read(getContentMeta);
    for (const name of await files.listDirectory(CATALOGS_DIRECTORY)) {
      if (name !== String(version)) await files.deleteDirectory(`${CATALOGS_DIRECTORY}/${name}`);
    }
  } catch {
    // A leftover file must not block a launch or change the result of an install. The next launch retries.
  }
}
