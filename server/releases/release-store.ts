import type { CatalogManifest } from '@/core/catalog/catalog-release';

import { mapPlacesById, readPlaceIndex, type IndexedPlace } from './place-index';
import { getReleasePath, listReleaseVersions, readLatestManifest, readManifest } from './release-directory';

/** A read-only view of the release directory. It takes no locks, so any number of processes can share one. */
export interface ReleaseStore {
  getLatestManifest(): Promise<CatalogManifest | null>;
  /** Returns the directory of the release whose archive has the checksum `sha256`. */
  findReleasePath(version: number, sha256: string): Promise<string | null>;
  /** Finds a place of the latest release, following merges. */
  findPlace(placeId: string): Promise<IndexedPlace | null>;
}

type PlaceIndexCache = Readonly<{ sha256: string; placesById: Promise<Map<string, IndexedPlace>> }>;

export function createReleaseStore(releaseDirectory: string): ReleaseStore {
  let pendingManifest: Promise<CatalogManifest | null> | null = null;
  let placeIndexCache: PlaceIndexCache | null = null;

  /** Concurrent requests share one read. The result is not cached, so a new release is served at once. */
  function getLatestManifest(): Promise<CatalogManifest | null> {
    pendingManifest ??= readLatestManifest(releaseDirectory).finally(() => {
      pendingManifest = null;
    });
    return pendingManifest;
  }

  async function findReleasePath(version: number, sha256: string): Promise<string | null> {
    const versions = await listReleaseVersions(releaseDirectory);
    if (!versions.includes(version)) return null;

    const releasePath = getReleasePath(releaseDirectory, version);
    const manifest = await readManifest(releasePath);
    return manifest.sha256 === sha256 ? releasePath : null;
  }

  async function loadPlaces(version: number): Promise<Map<string, IndexedPlace>> {
    try {
      return mapPlacesById(await readPlaceIndex(getReleasePath(releaseDirectory, version)));
    } catch (error) {
      placeIndexCache = null;
      throw error;
    }
  }

  async function findPlace(placeId: string): Promise<IndexedPlace | null> {
    const manifest = await getLatestManifest();
    if (manifest === null) return null;

    if (placeIndexCache?.sha256 !== manifest.sha256) {
      placeIndexCache = { sha256: manifest.sha256, placesById: loadPlaces(manifest.version) };
    }
    const placesById = await placeIndexCache.placesById;
    return placesById.get(placeId) ?? null;
  }

  return { getLatestManifest, findReleasePath, findPlace };
}
