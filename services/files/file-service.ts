export type ArchiveEntry = Readonly<{ path: string; size: number }>;

export type DownloadOptions = Readonly<{ signal: AbortSignal; onProgress: (receivedBytes: number) => void }>;

/** Files in the app's private data directory. Every path is relative to that directory. */
export interface FileService {
  getFreeSpaceBytes(): Promise<number>;
  /** Does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Deletes a directory with its contents. Does nothing when it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns the names of the entries, or none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  getSha256(path: string): Promise<string>;
  listArchiveEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** `onProgress` receives a fraction from 0 to 1. */
  unzipArchive(
    archivePath: string,
    targetDirectory: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** Rejects on a status other than 2xx. A failed download can leave a partial file. */
  downloadFile(url: string, targetPath: string, options: DownloadOptions): Promise<void>;
}
