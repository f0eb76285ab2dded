import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sql from 'sql-template-tag';

import { getCatalogHeader } from '@/core/catalog/catalog-header';
import {
  createTestServices,
  installTestCatalog,
  launchRuntime,
  replaceBundledCatalog,
} from '@/dev/testing/test-runtime';

import { CATALOGS_DIRECTORY, getCatalogPath } from './catalog-files';

async function readOpenVersion(runtime) {
  return (await runtime.catalog.read(getCatalogHeader)).contentVersion;
}

it('installs the bundled catalog on first launch', async () => {
  const runtime = await launchRuntime(createTestServices({ catalog: { contentVersion: 5 } }));

  expect(await readOpenVersion(runtime)).toBe(5);
});

it('does not unzip on the second launch', async () => {
  const services = createTestServices();
  await launchRuntime(services);
  const unzipArchive = jest.spyOn(services.files, 'unzipArchive');

  await launchRuntime(services);

  expect(unzipArchive).not.toHaveBeenCalled();
});

it('keeps an installed catalog that is newer than the bundled one', async () => {
  const services = createTestServices();
  await installTestCatalog(await launchRuntime(services), { contentVersion: 2 });

  expect(await readOpenVersion(await launchRuntime(services))).toBe(2);
});

it('replaces an installed catalog that is older than the bundled one', async () => {
  const services = createTestServices();
  await launchRuntime(services);

  await launchRuntime(replaceBundledCatalog(services, { contentVersion: 3 }));

  expect(await services.files.listDirectory(CATALOGS_DIRECTORY)).toEqual(['3']);
});

it('prefers the bundled catalog to a newer one of another schema version', async () => {
  const services = createTestServices();
  const runtime = await launchRuntime(services);
  await installTestCatalog(runtime, { contentVersion: 2 });
  await runtime.catalog.read((database) => database.runScript('PRAGMA user_version = 99'));

  expect(await readOpenVersion(await launchRuntime(services))).toBe(1);
});

it('reinstalls a catalog whose file is missing', async () => {
  const services = createTestServices();
  await launchRuntime(services);
  rmSync(path.join(services.dataDirectory, CATALOGS_DIRECTORY), { recursive: true });

  expect(await readOpenVersion(await launchRuntime(services))).toBe(1);
});

it('reinstalls a truncated catalog', async () => {
  const services = createTestServices();
  await launchRuntime(services);
  const { databaseSize } = services.bundledCatalog.manifest;
  truncateSync(path.join(services.dataDirectory, getCatalogPath(1)), databaseSize / 2);

  await launchRuntime(services);

  expect(await services.files.getFileSize(getCatalogPath(1))).toBe(databaseSize);
});

it('reinstalls a catalog that cannot be opened', async () => {
  const services = createTestServices();
  await launchRuntime(services);
  rmSync(path.join(services.dataDirectory, getCatalogPath(1)));
  await services.files.createDirectory(getCatalogPath(1));

  expect(await readOpenVersion(await launchRuntime(services))).toBe(1);
});

it('opens the installed catalog when a leftover file cannot be deleted', async () => {
  const services = createTestServices();
  await launchRuntime(services);
  jest.spyOn(services.files, 'deleteDirectory').mockRejectedValue(new Error('permission denied'));

  expect(await readOpenVersion(await launchRuntime(services))).toBe(1);
});

it('keeps user data when it reinstalls a corrupt catalog', async () => {
  const services = createTestServices();
  const { userDatabase } = await launchRuntime(services);
  await userDatabase.write((database) => database.runScript(`INSERT INTO favorites VALUES ('tour-1', 0)`));
  writeFileSync(path.join(services.dataDirectory, getCatalogPath(1)), 'not a database');

  const runtime = await launchRuntime(services);

  expect(await readOpenVersion(runtime)).toBe(1);
  expect(
    await runtime.userDatabase.read((database) => database.listRows(sql`SELECT 1 FROM favorites`)),
  ).toHaveLength(1);
});

it('installs nothing on a full disk', async () => {
  const services = createTestServices();
  jest.spyOn(services.files, 'getFreeSpaceBytes').mockResolvedValue(1000);

  await expect(launchRuntime(services)).rejects.toMatchObject({ code: 'disk_full' });

  expect(await services.files.listDirectory('.')).toEqual(['user.db']);
});
