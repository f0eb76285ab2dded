/**
 * expo-file-system on real files in a temporary directory.
 * Usage: `jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/expo-file-system-mock'))`.
 */
import * as fs from 'node:fs';
import path from 'node:path';

import { downloadChunks } from '@/dev/fakes/download-chunks';

import { createTemporaryDirectory } from './temporary-directory';

const FILE_SCHEME = 'file://';
const DEFAULT_FREE_SPACE_BYTES = 10_000_000_000;

export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURI(uri.slice(FILE_SCHEME.length)) : uri;
}

class Entry {
  readonly path: string;

  constructor(...segments: (string | Entry)[]) {
    this.path = path.join(
      ...segments.map((segment) => (typeof segment === 'string' ? convertUriToPath(segment) : segment.path)),
    );
  }

  get uri() {
    return FILE_SCHEME + encodeURI(this.path);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }

  /** Throws when the entry does not exist. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

type DownloadOptions = { signal: AbortSignal; onProgress: (progress: { bytesWritten: number }) => void };

export class File extends Entry {
  /** Rejects when `target` exists. As on Android, a failed download leaves a partial file. */
  static async downloadFileAsync(url: string, target: File, { signal, onProgress }: DownloadOptions) {
    target.create();
    await downloadChunks(
      url,
      { signal, onProgress: (bytesWritten) => onProgress({ bytesWritten }) },
      (chunk) => fs.appendFileSync(target.path, chunk),
    );
    return target;
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** Rejects when `target` exists. */
  async copy(target: File) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  async move(target: File) {
    await this.copy(target);
    this.delete();
  }
}

export class Directory extends Entry {
  get size(): number | null {
    return this.exists ? this.list().reduce((totalBytes, entry) => totalBytes + (entry.size ?? 0), 0) : null;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory ${this.uri} already exists`);
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }
}

function createPaths() {
  return {
    document: new Directory(createTemporaryDirectory()),
    cache: new Directory(createTemporaryDirectory()),
    availableDiskSpace: DEFAULT_FREE_SPACE_BYTES,
  };
}

export const Paths = createPaths();

/** Points `Paths` at new empty directories, as on a fresh install. */
export function resetFileSystem(): void {
  Object.assign(Paths, createPaths());
}
