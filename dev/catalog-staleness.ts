import { execSync } from 'node:child_process';
import path from 'node:path';

import { CATALOG_MANIFEST_FILE } from '@/core/catalog/catalog-release';
import {
  CONTENT_DIRECTORY,
  DEFAULT_OUTPUT_DIRECTORY,
  DEFAULT_SOURCE_DIRECTORY,
} from '@/pipeline/default-directories';

import { isOutputStale } from './output-staleness';

export const CATALOG_INPUT_DIRECTORIES = [
  CONTENT_DIRECTORY,
  DEFAULT_SOURCE_DIRECTORY,
  'pipeline',
  'core/catalog',
  'core/map',
  'core/search',
];

export function buildCatalogIfStale(): void {
  if (isOutputStale(path.join(DEFAULT_OUTPUT_DIRECTORY, CATALOG_MANIFEST_FILE), CATALOG_INPUT_DIRECTORIES)) {
    execSync('npm run content:build', { stdio: 'inherit' });
  }
}
