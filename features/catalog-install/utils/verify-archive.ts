import {
  CATALOG_DATABASE_FILE,
  MAX_DATABASE_BYTES,
  type ArchiveMetadata,
} from '@/core/catalog/catalog-release';
import type { ArchiveEntry, FileService } from '@/services/files/file-service';

import { CatalogInstallError } from './catalog-install-error';

/** Checks the size and the SHA-256 of the archive at `archivePath` against `metadata`. */
export async function verifyChecksum(
  files: FileService,
  archivePath: string,
  metadata: ArchiveMetadata,
): Promise<void> {
  const size = await files.getFileSize(archivePath);
  if (size !== metadata.size) {
    throw new CatalogInstallError('size_mismatch', `expected size ${metadata.size}, received ${size}`);
  }

  const sha256 = await files.getSha256(archivePath);
  if (sha256 !== metadata.sha256) {
    throw new CatalogInstallError(
      'checksum_mismatch',
      `expected sha256 ${metadata.sha256}, received ${sha256}`,
    );
  }
}

/** Returns the entry of the database, which must be the only one. */
export async function getDatabaseEntry(files: FileService, archivePath: string): Promise<ArchiveEntry> {
  const entries = await files.listArchiveEntries(archivePath).catch((error: unknown) => {
    throw new CatalogInstallError('invalid_archive', `cannot read the archive: ${error}`);
  });
  const [entry] = entries;
  if (entries.length !== 1 || entry?.path !== CATALOG_DATABASE_FILE) {
    const paths = entries.map(({ path }) => path).join(', ');
    throw new CatalogInstallError(
      'invalid_archive',
      `expected only ${CATALOG_DATABASE_FILE}, found [${paths}]`,
    );
  }
  if (entry.size > MAX_DATABASE_BYTES) {
    throw new CatalogInstallError('too_large', `unzipped size ${entry.size} exceeds ${MAX_DATABASE_BYTES}`);
  }
  return entry;
}
