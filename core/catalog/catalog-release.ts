import { z } from 'zod';

/** The only entry of a catalog archive. */
export const CATALOG_DATABASE_FILE = 'catalog.db';
export const CATALOG_ARCHIVE_FILE = 'catalog.zip';
export const CATALOG_MANIFEST_FILE = 'manifest.json';

/** A store release needs more places than this. */
export const RELEASE_PLACE_THRESHOLD = 15_000;

export const MAX_ARCHIVE_BYTES = 200_000_000;
export const MAX_DATABASE_BYTES = 1_000_000_000;

const archiveMetadataSchema = z.object({
  version: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  size: z.int().positive(),
});

/** The content version of a catalog, and the checksum and size in bytes of its archive. */
export type ArchiveMetadata = z.infer<typeof archiveMetadataSchema>;

/** `manifest.json`, written beside the archive by `content:build`. */
export const catalogManifestSchema = archiveMetadataSchema.extend({
  schemaVersion: z.int().positive(),
  databaseSize: z.int().positive(),
  /** Top-level places, without festivals. */
  placeCount: z.int().nonnegative(),
});

export type CatalogManifest = z.infer<typeof catalogManifestSchema>;

/** The body of `GET /content/latest`. */
export const catalogReleaseSchema = archiveMetadataSchema.extend({ url: z.url({ protocol: /^https?$/ }) });

export type CatalogRelease = z.infer<typeof catalogReleaseSchema>;
