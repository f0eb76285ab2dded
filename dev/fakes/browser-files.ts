import { unzipSync } from 'fflate';
import { del, delMany, get, keys, set } from 'idb-keyval';

import type { ArchiveEntry, FileService } from '@/services/files/file-service';
import { formatDigest } from '@/services/files/format-digest';

import { downloadChunks } from './download-chunks';

async function getBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`No file at path ${path}`);
  return blob;
}

async function listPathsUnder(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

export async function readBrowserFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await getBlob(path)).arrayBuffer());
}

/** Files as IndexedDB blobs keyed by path. A directory exists only as a prefix of those paths. */
export function createBrowserFileService(): FileService {
  return {
    async getFreeSpaceBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    createDirectory: async () => undefined,
    deleteDirectory: async (directory) => delMany(await listPathsUnder(directory)),
    async listDirectory(directory) {
      const paths = await listPathsUnder(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
    },
    async moveFile(sourcePath, targetPath) {
      await set(targetPath, await getBlob(sourcePath));
      await del(sourcePath);
    },
    getFileSize: async (path) => (await getBlob(path)).size,
    getSha256: async (path) =>
      formatDigest(await crypto.subtle.digest('SHA-256', await readBrowserFile(path))),
    async listArchiveEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readBrowserFile(archivePath), {
        filter(file) {
          entries.push({ path: file.name, size: file.originalSize });
          return false;
        },
      });
      return entries;
    },
    async unzipArchive(archivePath, targetDirectory, onProgress) {
      for (const [name, bytes] of Object.entries(unzipSync(await readBrowserFile(archivePath)))) {
        await set(`${targetDirectory}/${name}`, new Blob([bytes]));
      }
      onProgress(1);
    },
    async downloadFile(url, targetPath, options) {
      const chunks: BlobPart[] = [];
      await downloadChunks(url, options, (chunk) => chunks.push(chunk));
      await set(targetPath, new Blob(chunks));
    },
  };
}
