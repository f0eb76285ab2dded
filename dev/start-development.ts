import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { CATALOG_ARCHIVE_FILE, CATALOG_MANIFEST_FILE } from '@/core/catalog/catalog-release';
import { DEFAULT_OUTPUT_DIRECTORY } from '@/pipeline/default-directories';
import { publishRelease } from '@/server/releases/publish-release';

import { buildCatalogIfStale } from './catalog-staleness';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expo-cli';
import { CONTENT_SERVER_PORT } from './fakes/fake-services';
import { startContentServer } from './start-content-server';

const RELEASE_DIRECTORY = 'build/releases';
const PREVIEW_CATALOG_DIRECTORY = 'dev/public/catalog';

async function startDevelopment(): Promise<void> {
  buildCatalogIfStale();
  for (const fileName of [CATALOG_ARCHIVE_FILE, CATALOG_MANIFEST_FILE]) {
    cpSync(path.join(DEFAULT_OUTPUT_DIRECTORY, fileName), path.join(PREVIEW_CATALOG_DIRECTORY, fileName));
  }

  rmSync(RELEASE_DIRECTORY, { recursive: true, force: true });
  await publishRelease({ catalogDirectory: DEFAULT_OUTPUT_DIRECTORY, releaseDirectory: RELEASE_DIRECTORY });
  const server = await startContentServer({ port: CONTENT_SERVER_PORT, releaseDirectory: RELEASE_DIRECTORY });
  console.log(`Content server: ${server.url}, serving ${RELEASE_DIRECTORY}`);

  const expoArguments = ['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];
  const preview = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    env: OFFLINE_EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => preview.kill(signal));

  const [exitCode] = await once(preview, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
