import { execSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { CATALOG_MANIFEST_FILE } from '@/core/catalog/catalog-release';
import {
  CONTENT_DIRECTORY,
  DEFAULT_OUTPUT_DIRECTORY,
  DEFAULT_SOURCE_DIRECTORY,
} from '@/pipeline/default-directories';

export const CATALOG_INPUT_DIRECTORIES = [
  CONTENT_DIRECTORY,
  DEFAULT_SOURCE_DIRECTORY,
  'pipeline',
  'core/catalog',
  'core/map',
  'core/search',
];

/** The status change time also moves when a file is copied in with its old modification time. */
function getLatestChangeTime(directory: string): number {
  const entries = ['.', ...readdirSync(directory, { recursive: true, encoding: 'utf8' })];
  return Math.max(...entries.map((entry) => statSync(path.join(directory, entry)).ctimeMs));
}

/** Whether the file at `manifestPath` is missing or older than an entry of `inputDirectories`. */
export function isCatalogStale(manifestPath: string, inputDirectories: readonly string[]): boolean {
  if (!existsSync(manifestPath)) return true;
  const buildTime = statSync(manifestPath).mtimeMs;
  return inputDirectories.some(
    (directory) => existsSync(directory) && getLatestChangeTime(directory) > buildTime,
  );
}

export function buildCatalogIfStale(): void {
  if (isCatalogStale(path.join(DEFAULT_OUTPUT_DIRECTORY, CATALOG_MANIFEST_FILE), CATALOG_INPUT_DIRECTORIES)) {
    execSync('npm run content:build', { stdio: 'inherit' });
  }
}
