import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const DEFAULT_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/catalog');
export const DEFAULT_SOURCE_DIRECTORY =
  process.env.CONTENT_SOURCE_DIRECTORY || path.join(PROJECT_DIRECTORY, '../shared/sources');
