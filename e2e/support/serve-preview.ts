import { execFileSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/dev/expo-cli';
import { buildCatalog } from '@/pipeline/build-catalog';
import { CONTENT_DIRECTORY, DEFAULT_SOURCE_DIRECTORY } from '@/pipeline/default-directories';

const SITE_DIRECTORY = path.resolve('build/preview');

/** The source directory of each catalog that `openApp` can select, by the name of its served directory. */
const CATALOG_SOURCES = {
  catalog: DEFAULT_SOURCE_DIRECTORY,
  'editorial-catalog': path.join(SITE_DIRECTORY, 'absent'),
};

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', SITE_DIRECTORY],
  {
    cwd: 'dev',
    env: OFFLINE_EXPO_ENVIRONMENT,
    stdio: 'inherit',
  },
);

for (const [name, sourceDirectory] of Object.entries(CATALOG_SOURCES)) {
  buildCatalog({
    contentDirectory: CONTENT_DIRECTORY,
    sourceDirectory,
    outputDirectory: path.join(SITE_DIRECTORY, name),
    contentVersion: 1,
  });
}

express().use(express.static(SITE_DIRECTORY)).listen(Number(process.argv[2]), '127.0.0.1');
