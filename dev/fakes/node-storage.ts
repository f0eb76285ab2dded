import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';

import AdmZip from 'adm-zip';
import { openPromise as openZipFile } from 'yauzl';

import type { CatalogManifest } from '@/core/catalog/catalog-release';
import { openNodeDatabase } from '@/core/database/node-sql-database';
import type { ArchiveEntry, FileService } from '@/services/files/file-service';

import { downloadChunks } from './download-chunks';
import type { StorageServices } from './fake-services';
import { createMemoryStorage } from './memory-storage';

function createNodeFileService(resolvePath: (relativePath: string) => string): FileService {
  return {
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(resolvePath('.'));
      return bavail * bsize;
    },
    async createDirectory(directory) {
      await fs.mkdir(resolvePath(directory), { recursive: true });
    },
    deleteDirectory: (directory) => fs.rm(resolvePath(directory), { recursive: true, force: true }),
    listDirectory: async (directory) =>
      existsSync(resolvePath(directory)) ? fs.readdir(resolvePath(directory)) : [],
    moveFile: (sourcePath, targetPath) => fs.rename(resolvePath(sourcePath), resolvePath(targetPath)),
    getFileSize: async (filePath) => (await fs.stat(resolvePath(filePath))).size,
    getSha256: async (filePath) =>
      createHash('sha256')
        .update(await fs.readFile(resolvePath(filePath)))
        .digest('hex'),
    // Reads only the archive's directory, as a phone does. adm-zip would read the whole file.
    async listArchiveEntries(archivePath) {
      const zipFile = await openZipFile(resolvePath(archivePath));
      const entries: ArchiveEntry[] = [];
      for await (const entry of zipFile.eachEntry())
        entries.push({ path: entry.fileName, size: entry.uncompressedSize });
      return entries;
    },
    async unzipArchive(archivePath, targetDirectory, onProgress) {
      new AdmZip(resolvePath(archivePath)).extractAllTo(resolvePath(targetDirectory));
      onProgress(1);
    },
    // Writes each chunk as it arrives, so a failed download leaves a partial file as on Android.
    downloadFile: (url, targetPath, options) =>
      downloadChunks(url, options, (chunk) => fs.appendFile(resolvePath(targetPath), chunk)),
  };
}

/** Real files and real SQLite under `dataDirectory`, for tests and benchmarks. */
export function createNodeStorage(
  dataDirectory: string,
  bundle: Readonly<{ archivePath: string; manifest: CatalogManifest }>,
): StorageServices {
  const resolvePath = (relativePath: string): string => path.join(dataDirectory, relativePath);
  return {
    bundledCatalog: {
      manifest: bundle.manifest,
      copyArchive: (targetPath) => fs.copyFile(bundle.archivePath, resolvePath(targetPath)),
    },
    files: createNodeFileService(resolvePath),
    keyValueStorage: createMemoryStorage(),
    sqlite: { openDatabase: async (databasePath) => openNodeDatabase(resolvePath(databasePath)) },
  };
}
