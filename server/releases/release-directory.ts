import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import {
  CATALOG_MANIFEST_FILE,
  catalogManifestSchema,
  type CatalogManifest,
} from '@/core/catalog/catalog-release';

const VERSION_PATTERN = /^[1-9]\d*$/;

/** Each release is an immutable directory named after its content version. */
export function getReleasePath(releaseDirectory: string, version: number): string {
  return path.resolve(releaseDirectory, String(version));
}

export async function listReleaseVersions(releaseDirectory: string): Promise<number[]> {
  try {
    const entryNames = await readdir(releaseDirectory);
    return entryNames.filter((entryName) => VERSION_PATTERN.test(entryName)).map(Number);
  } catch (error) {
    // The first `content:publish` creates the directory.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}

/** Reads the manifest of a built catalog or of one release. */
export async function readManifest(directory: string): Promise<CatalogManifest> {
  const manifestPath = path.join(directory, CATALOG_MANIFEST_FILE);
  const manifestText = await readFile(manifestPath, 'utf8');
  try {
    return catalogManifestSchema.parse(JSON.parse(manifestText));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${manifestPath} is not a valid manifest: ${reason}`);
  }
}

/** Returns the manifest of the highest version, or null before the first release. */
export async function readLatestManifest(releaseDirectory: string): Promise<CatalogManifest | null> {
  const versions = await listReleaseVersions(releaseDirectory);
  if (versions.length === 0) return null;
  return readManifest(getReleasePath(releaseDirectory, Math.max(...versions)));
}
