import {
  CATALOG_ARCHIVE_FILE,
  CATALOG_DATABASE_FILE,
  MAX_ARCHIVE_BYTES,
  type ArchiveMetadata,
} from '@/core/catalog/catalog-release';
import { setActiveVersion } from '@/core/user-data/content-meta';
import type { FileService } from '@/services/files/file-service';
import type { Runtime } from '@/services/runtime/runtime';
import type { Services } from '@/services/services';

import { deleteInactiveFiles, getCatalogDirectory, getCatalogPath, STAGING_DIRECTORY } from './catalog-files';
import { CatalogInstallError } from './catalog-install-error';
import { enlargePageCache } from './page-cache';
import { getDatabaseEntry, verifyChecksum } from './verify-archive';
import { verifyDatabase } from './verify-database';

const STAGED_ARCHIVE_PATH = `${STAGING_DIRECTORY}/${CATALOG_ARCHIVE_FILE}`;
const STAGED_DATABASE_PATH = `${STAGING_DIRECTORY}/${CATALOG_DATABASE_FILE}`;

/** Left free, so that favourites and visits can still be written after an install. */
export const RESERVED_BYTES = 10_000_000;

type InstallRequest = Readonly<{
  metadata: ArchiveMetadata;
  /** The bundled archive is hashed while it is unzipped. Any other is not opened until its checksum matches. */
  isBundled?: boolean;
  /** Copies or downloads the archive to `targetPath`. */
  writeArchive: (targetPath: string) => Promise<void>;
  /** Receives a fraction from 0 to 1. */
  onUnzipProgress: (fraction: number) => void;
}>;

async function checkFreeSpace(files: FileService, fileBytes: number): Promise<void> {
  const requiredBytes = fileBytes + RESERVED_BYTES;
  const freeBytes = await files.getFreeSpaceBytes();
  if (freeBytes < requiredBytes) {
    throw new CatalogInstallError('disk_full', `required ${requiredBytes} free bytes, found ${freeBytes}`);
  }
}

async function unzipDatabase(
  files: FileService,
  onProgress: InstallRequest['onUnzipProgress'],
): Promise<void> {
  const { size: expectedSize } = await getDatabaseEntry(files, STAGED_ARCHIVE_PATH);
  await checkFreeSpace(files, expectedSize);
  await files.unzipArchive(STAGED_ARCHIVE_PATH, STAGING_DIRECTORY, onProgress).catch((error: unknown) => {
    throw new CatalogInstallError('invalid_archive', `cannot unzip the archive: ${error}`);
  });
  // The size limit was checked against the archive's directory, which need not match the data.
  const size = await files.getFileSize(STAGED_DATABASE_PATH);
  if (size !== expectedSize) {
    throw new CatalogInstallError('invalid_archive', `expected unzipped size ${expectedSize}, found ${size}`);
  }
}

async function verifyAndUnzip(files: FileService, request: InstallRequest): Promise<void> {
  const verification = verifyChecksum(files, STAGED_ARCHIVE_PATH, request.metadata);
  if (!request.isBundled) await verification;
  // Both must end before a failure deletes the staging directory.
  const results = await Promise.allSettled([verification, unzipDatabase(files, request.onUnzipProgress)]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

async function stageCatalog({ files, sqlite }: Services, request: InstallRequest): Promise<void> {
  const { metadata } = request;
  if (metadata.size > MAX_ARCHIVE_BYTES) {
    throw new CatalogInstallError('too_large', `archive size ${metadata.size} exceeds ${MAX_ARCHIVE_BYTES}`);
  }
  await files.deleteDirectory(STAGING_DIRECTORY);
  await checkFreeSpace(files, metadata.size);
  await files.createDirectory(STAGING_DIRECTORY);
  try {
    await request.writeArchive(STAGED_ARCHIVE_PATH);
    await verifyAndUnzip(files, request);
  } catch (error) {
    // The native modules report a disk that fills during a write as a generic failure.
    await checkFreeSpace(files, 0);
    throw error;
  }
  await verifyDatabase(sqlite, STAGED_DATABASE_PATH, metadata.version);
}

async function activateStagedCatalog(
  { services, catalog, userDatabase }: Runtime,
  version: number,
): Promise<void> {
  const { files, sqlite, clock } = services;
  await files.deleteDirectory(getCatalogDirectory(version));
  await files.createDirectory(getCatalogDirectory(version));
  await files.moveFile(STAGED_DATABASE_PATH, getCatalogPath(version));

  const database = await sqlite.openDatabase(getCatalogPath(version));
  try {
    await enlargePageCache(database);
    // The commit point: a launch before it opens the previous catalog, and a launch after it this one.
    await userDatabase.write((userData) => setActiveVersion(userData, version, clock.getNow()));
  } catch (error) {
    await database.close();
    throw error;
  }
  await catalog.replace({ database, version });
  userDatabase.notifyChange();
}

/**
 * Installs the bundled archive or a downloaded one and makes it the active catalog. After a failure, or a
 * kill at any step, `content_meta` names one complete catalog.
 */
export function installCatalog(runtime: Runtime, request: InstallRequest): Promise<void> {
  const { services, catalog } = runtime;
  const { version } = request.metadata;

  return catalog.fileMutex.runExclusive(async () => {
    const openVersion = catalog.store.getState().version;
    if (openVersion !== null && version <= openVersion) {
      throw new CatalogInstallError('not_newer', `version ${version} is not newer than ${openVersion}`);
    }
    try {
      await stageCatalog(services, request);
      await activateStagedCatalog(runtime, version);
    } finally {
      await deleteInactiveFiles(runtime);
    }
  });
}
