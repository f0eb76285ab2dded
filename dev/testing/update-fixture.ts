import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { getCatalogHeader } from '@/core/catalog/catalog-header';
import { getContentMeta } from '@/core/user-data/content-meta';
import { getCatalogPath } from '@/features/catalog-install/utils/catalog-files';
import { getContentUpdater } from '@/features/content-update/utils/content-updater';
import { USER_DATABASE_PATH, type Runtime } from '@/services/runtime/runtime';

import { createTestServices, launchRuntime, type TestDeviceOptions, type TestServices } from './test-runtime';
import { startUpdateServer } from './update-server';
import { createFavorite, createVisit, readUserData, storeUserData } from './user-data-fixture';

const USER_DATA = { favorites: [createFavorite('tour-1')], visits: [createVisit('tour-1')] };

/** A server without releases, and a device on Wi-Fi with content version 1, a favourite and a visit. */
export async function createUpdateFixture(options: TestDeviceOptions = {}) {
  const server = await startUpdateServer();
  const services = createTestServices({
    connectionType: 'wifi',
    config: { apiBaseUrl: server.url },
    ...options,
  });
  const runtime = await launchRuntime(services);
  await storeUserData(runtime.userDatabase, USER_DATA);
  return { server, services, runtime, updater: getContentUpdater(runtime) };
}

/** Reads everything that an update may change or must keep. */
export async function readDeviceState({ services, catalog, userDatabase }: Runtime) {
  const { dataDirectory } = services as TestServices;
  const { version, lastError } = await userDatabase.read(getContentMeta);
  return {
    version,
    lastError,
    openVersion: (await catalog.read(getCatalogHeader)).contentVersion,
    userData: await readUserData(userDatabase),
    filePaths: readdirSync(dataDirectory, { recursive: true, encoding: 'utf8' })
      .filter((entryPath) => statSync(path.join(dataDirectory, entryPath)).isFile())
      // SQLite deletes the journal of a killed transaction at its next write.
      .filter((filePath) => filePath !== `${USER_DATABASE_PATH}-journal`)
      .sort(),
  };
}

/** The state of the fixture's device with exactly one catalog, no temporary file and its user data. */
export function createExpectedState(version: number, lastError: string | null = null) {
  const filePaths = [getCatalogPath(version), USER_DATABASE_PATH];
  return { version, lastError, openVersion: version, userData: USER_DATA, filePaths };
}

/** Resolves when the running download next reports received bytes. */
export function waitForDownloadProgress(runtime: Runtime): Promise<void> {
  return new Promise((resolve) => {
    getContentUpdater(runtime).store.subscribe(({ progress }) => {
      if (progress?.phase === 'downloading' && progress.fraction > 0) resolve();
    });
  });
}
