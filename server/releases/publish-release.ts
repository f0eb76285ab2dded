import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  CATALOG_ARCHIVE_FILE,
  CATALOG_MANIFEST_FILE,
  type CatalogManifest,
} from '@/core/catalog/catalog-release';

import { mapPlacesById, PLACE_INDEX_FILE, readPlaceIndex, type IndexedPlace } from './place-index';
import { getReleasePath, readLatestManifest, readManifest } from './release-directory';
import { verifyArchive, verifySizeLimits } from './verify-archive';

const MAX_LOST_ID_PERCENT = 5;
const REPORTED_ID_COUNT = 5;

type PublishOptions = Readonly<{
  /** The output directory of `content:build`. */
  catalogDirectory: string;
  releaseDirectory: string;
  /** Skips the limit on lost place ids, and no other check. */
  isForced?: boolean;
}>;

/** An id that redirects to another place is not lost: favourites and links still resolve. */
function verifyIdRetention(previousPlaces: readonly IndexedPlace[], places: readonly IndexedPlace[]): void {
  const placesById = mapPlacesById(places);
  const lostIds = previousPlaces.map((place) => place.id).filter((id) => !placesById.has(id));
  if (lostIds.length * 100 <= previousPlaces.length * MAX_LOST_ID_PERCENT) return;

  throw new Error(
    `the catalog lost ${lostIds.length} of ${previousPlaces.length} previous place ids, more than ` +
      `${MAX_LOST_ID_PERCENT}%, including ${lostIds.slice(0, REPORTED_ID_COUNT).join(', ')}; ` +
      'pass --force to publish it',
  );
}

/** One rename makes the release visible, so a reader sees all of its files or none. */
async function writeRelease(releasePath: string, files: Record<string, string | Uint8Array>): Promise<void> {
  const stagingPath = path.join(path.dirname(releasePath), `.staging-${randomUUID()}`);
  await mkdir(stagingPath, { recursive: true });
  try {
    for (const [fileName, data] of Object.entries(files)) {
      await writeFile(path.join(stagingPath, fileName), data, { flush: true });
    }
    // Fails if a concurrent process has published the same version.
    await rename(stagingPath, releasePath);
  } finally {
    await rm(stagingPath, { recursive: true, force: true });
  }
}

/** Verifies a built catalog and adds it to `releaseDirectory`. After an error the releases are unchanged. */
export async function publishRelease(options: PublishOptions): Promise<CatalogManifest> {
  const { catalogDirectory, releaseDirectory, isForced = false } = options;
  const manifest = await readManifest(catalogDirectory);
  verifySizeLimits(manifest);

  const previousManifest = await readLatestManifest(releaseDirectory);
  if (previousManifest && manifest.version <= previousManifest.version) {
    throw new Error(
      `version ${manifest.version} is not newer than published version ${previousManifest.version}`,
    );
  }

  const archiveBytes = await readFile(path.join(catalogDirectory, CATALOG_ARCHIVE_FILE));
  const places = await verifyArchive(archiveBytes, manifest);
  if (previousManifest && !isForced) {
    verifyIdRetention(
      await readPlaceIndex(getReleasePath(releaseDirectory, previousManifest.version)),
      places,
    );
  }

  await writeRelease(getReleasePath(releaseDirectory, manifest.version), {
    [CATALOG_ARCHIVE_FILE]: archiveBytes,
    [CATALOG_MANIFEST_FILE]: JSON.stringify(manifest),
    [PLACE_INDEX_FILE]: JSON.stringify(places),
  });
  return manifest;
}
