import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { getUncompressedSize, listContents, unzip } from 'react-native-zip-archive';

import { getDataDirectory, getDataFile } from './expo-data-directory';
import type { FileService } from './file-service';
import { formatDigest } from './format-digest';

const UNZIP_POLL_INTERVAL_MS = 100;

export function createExpoFileService(): FileService {
  return {
    getFreeSpaceBytes: async () => Paths.availableDiskSpace,

    createDirectory: async (path) => getDataDirectory(path).create({ intermediates: true, idempotent: true }),

    async deleteDirectory(path) {
      const directory = getDataDirectory(path);
      if (directory.exists) directory.delete();
    },

    async listDirectory(path) {
      const directory = getDataDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    moveFile: (sourcePath, targetPath) => getDataFile(sourcePath).move(getDataFile(targetPath)),

    getFileSize: async (path) => getDataFile(path).size,

    getSha256: async (path) =>
      formatDigest(await digest(CryptoDigestAlgorithm.SHA256, await getDataFile(path).bytes())),

    listArchiveEntries: (archivePath) => listContents(getDataFile(archivePath).uri),

    async unzipArchive(archivePath, targetDirectory, onProgress) {
      const archiveUri = getDataFile(archivePath).uri;
      const directory = getDataDirectory(targetDirectory);
      const initialBytes = directory.size ?? 0;
      const totalBytes = await getUncompressedSize(archiveUri);
      // The library reports progress per entry and a catalog archive has one, so measure the written bytes.
      const timer = setInterval(
        () => onProgress(((directory.size ?? initialBytes) - initialBytes) / totalBytes),
        UNZIP_POLL_INTERVAL_MS,
      );
      try {
        await unzip(archiveUri, directory.uri);
        onProgress(1);
      } finally {
        clearInterval(timer);
      }
    },

    async downloadFile(url, targetPath, { signal, onProgress }) {
      await File.downloadFileAsync(url, getDataFile(targetPath), {
        signal,
        onProgress: (progress) => onProgress(progress.bytesWritten),
      });
    },
  };
}
