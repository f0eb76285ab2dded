import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';

import { CATALOG_DATABASE_FILE, MAX_ARCHIVE_BYTES, MAX_DATABASE_BYTES } from '@/core/catalog/catalog-release';
import { CATALOG_SCHEMA_VERSION } from '@/core/catalog/catalog-schema';
import { openNodeDatabase } from '@/core/database/node-sql-database';
import { getContentMeta, setUnsupportedRelease } from '@/core/user-data/content-meta';
import { buildTestCatalog } from '@/dev/testing/catalog-fixture';
import {
  createExpectedState,
  createUpdateFixture,
  readDeviceState,
  waitForDownloadProgress,
} from '@/dev/testing/update-fixture';
import { startUpdateServer } from '@/dev/testing/update-server';
import { RESERVED_BYTES } from '@/features/catalog-install/utils/install-catalog';
import { PAGE_SIZE_BYTES } from '@/pipeline/output/write-catalog-database';

import { isAppUpdateRequired } from './update-rules';

const ZIP_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const ZIP_DIRECTORY_SIZE_OFFSET = 24;

let server, services, runtime, updater;

beforeEach(async () => {
  ({ server, services, runtime, updater } = await createUpdateFixture());
});

const sendStatus500 = (_request, response) => response.sendStatus(500);
const sendPortalPage = (_request, response) => response.send('<!doctype html><h1>Sign in to Wi-Fi</h1>');
const zipDatabase = (databaseBytes) => Buffer.from(zipSync({ [CATALOG_DATABASE_FILE]: databaseBytes }));

/** Returns the bytes of catalog version 2 after running `script` on it. */
async function buildDatabase(script = '') {
  const { databasePath } = buildTestCatalog({ contentVersion: 2 });
  const database = openNodeDatabase(databasePath);
  await database.runScript(script);
  await database.close();
  return new Uint8Array(readFileSync(databasePath));
}

async function buildArchive(script?: string) {
  return zipDatabase(await buildDatabase(script));
}

async function buildArchiveWithDeclaredSize(size) {
  const archiveBytes = await buildArchive();
  archiveBytes.writeUInt32LE(
    size,
    archiveBytes.lastIndexOf(ZIP_DIRECTORY_SIGNATURE) + ZIP_DIRECTORY_SIZE_OFFSET,
  );
  return archiveBytes;
}

/** Asserts that the update fails, sets `lastError`, keeps version 1 and the user data, and leaves no file. */
async function expectCleanFailure(result, errorCode) {
  expect(await result).toEqual({ status: 'failed', errorCode });
  expect(await readDeviceState(runtime)).toEqual(createExpectedState(1, errorCode));
}

describe('a failed request', () => {
  it('keeps the content after a refused connection', async () => {
    await server.close();

    await expectCleanFailure(updater.updateNow(), 'unreachable');
  });

  it.each([
    ['status 500', 'latest', sendStatus500, 'server_error'],
    ['status 500', 'archive', sendStatus500, 'download_failed'],
    ['captive-portal HTML', 'latest', sendPortalPage, 'invalid_response'],
    ['captive-portal HTML', 'archive', sendPortalPage, 'size_mismatch'],
  ])('keeps the content after %s from route %s', async (_name, routeName, handler, expectedCode) => {
    await server.publishCatalog({ contentVersion: 2 });
    server.routeOverrides[routeName] = handler;

    await expectCleanFailure(updater.updateNow(), expectedCode);
  });

  it('does not follow a redirect of the metadata request', async () => {
    const otherServer = await startUpdateServer();
    server.routeOverrides.latest = (request, response) => response.redirect(otherServer.url + request.url);

    await expectCleanFailure(updater.updateNow(), 'unreachable');

    expect(otherServer.requestUrls.latest).toEqual([]);
  });

  it('keeps the content after a truncated body', async () => {
    const transfer = server.pauseDownload(await server.publishCatalog({ contentVersion: 2 }));
    const result = updater.updateNow();
    await waitForDownloadProgress(runtime);

    (await transfer).response.destroy();

    await expectCleanFailure(result, 'download_failed');
  });

  it('stops a body that exceeds its declared size', async () => {
    const { manifest } = await server.publishCatalog({ contentVersion: 2 });
    server.routeOverrides.archive = (_request, response) => response.write(Buffer.alloc(manifest.size + 1));

    await expectCleanFailure(updater.updateNow(), 'size_mismatch');
  });

  it.each(['metered', 'offline'])(
    'stops the transfer when Wi-Fi changes to %s at 50%%',
    async (connectionType) => {
      const transfer = server.pauseDownload(await server.publishCatalog({ contentVersion: 2 }));
      const result = updater.updateNow();
      await waitForDownloadProgress(runtime);
      const { response } = await transfer;

      services.network.setConnectionType(connectionType);

      await once(response, 'close');
      await expectCleanFailure(result, 'wifi_lost');
    },
  );

  it('starts no download when Wi-Fi was lost without a change event', async () => {
    await server.publishCatalog({ contentVersion: 2 });
    jest
      .spyOn(services.network, 'getConnectionType')
      .mockResolvedValueOnce('wifi')
      .mockResolvedValue('metered');

    await expectCleanFailure(updater.updateNow(), 'wifi_lost');

    expect(server.requestUrls.archive).toEqual([]);
  });
});

describe('invalid metadata', () => {
  it.each([
    ['a malformed checksum', { sha256: 'abc' }, 'invalid_metadata'],
    ['a version that is a path', { version: '../2' }, 'invalid_metadata'],
    ['the installed version', { version: 1 }, 'not_newer'],
    ['an archive over 200 MB', { size: MAX_ARCHIVE_BYTES + 1 }, 'too_large'],
  ])('refuses %s without a download', async (_name, overrides, expectedCode) => {
    server.offerArchive(await buildArchive(), overrides);

    await expectCleanFailure(updater.updateNow(), expectedCode);

    expect(server.requestUrls.archive).toEqual([]);
  });

  it.each([
    ['another origin', (otherHost) => `http://${otherHost}`],
    ['the configured origin as user information', (otherHost) => `${server.url}@${otherHost}`],
  ])('refuses a URL with %s', async (_name, buildBaseUrl) => {
    const otherServer = await startUpdateServer();
    server.offerArchive(await buildArchive(), {
      url: `${buildBaseUrl(new URL(otherServer.url).host)}/content/2/catalog.zip`,
    });

    await expectCleanFailure(updater.updateNow(), 'untrusted_origin');

    expect(otherServer.requestUrls.archive).toEqual([]);
  });
});

describe('an invalid archive', () => {
  it('refuses a wrong checksum', async () => {
    server.offerArchive(await buildArchive(), { sha256: '0'.repeat(64) });

    await expectCleanFailure(updater.updateNow(), 'checksum_mismatch');
  });

  it.each([
    ['a file that is not a zip', () => Buffer.from('not a zip'), 'invalid_archive'],
    ['an empty zip', () => zipSync({}), 'invalid_archive'],
    [
      'an unexpected entry',
      async () => zipSync({ [CATALOG_DATABASE_FILE]: await buildDatabase(), 'notes.txt': new Uint8Array(1) }),
      'invalid_archive',
    ],
    [
      'an entry that names the user database',
      async () => zipSync({ '../user.db': await buildDatabase() }),
      'invalid_archive',
    ],
    ['corrupt compressed data', async () => (await buildArchive()).fill(0xff, 100, 200), 'invalid_archive'],
    ['an entry over 1 GB', () => buildArchiveWithDeclaredSize(MAX_DATABASE_BYTES + 1), 'too_large'],
    ['an entry with a false size', () => buildArchiveWithDeclaredSize(PAGE_SIZE_BYTES), 'invalid_archive'],
    [
      'an entry that is not a database',
      () => zipDatabase(new Uint8Array(PAGE_SIZE_BYTES).fill(1)),
      'invalid_database',
    ],
    [
      'a corrupt database page',
      async () =>
        zipDatabase((await buildDatabase('CREATE TABLE last_page (value)')).fill(0xff, -PAGE_SIZE_BYTES)),
      'invalid_database',
    ],
    ['a database without places', () => buildArchive('DELETE FROM places'), 'invalid_database'],
    [
      'another content version',
      () => buildArchive('UPDATE catalog_meta SET content_version = 3'),
      'invalid_database',
    ],
    [
      'an older schema',
      () => buildArchive(`PRAGMA user_version = ${CATALOG_SCHEMA_VERSION - 1}`),
      'invalid_database',
    ],
  ])('refuses %s', async (_name, buildBytes, expectedCode) => {
    server.offerArchive(await buildBytes());

    await expectCleanFailure(updater.updateNow(), expectedCode);
  });
});

describe('a newer schema', () => {
  const buildNewerArchive = () => buildArchive(`PRAGMA user_version = ${CATALOG_SCHEMA_VERSION + 1}`);

  it('is refused', async () => {
    server.offerArchive(await buildNewerArchive());

    await expectCleanFailure(updater.updateNow(), 'unsupported_schema');
  });

  it('is downloaded only once', async () => {
    server.offerArchive(await buildNewerArchive());
    await updater.updateNow();

    await expectCleanFailure(updater.updateNow(), 'unsupported_schema');

    expect(server.requestUrls.archive).toHaveLength(1);
  });

  it('is superseded by a later release of the supported schema', async () => {
    await runtime.userDatabase.write((database) =>
      setUnsupportedRelease(database, 2, CATALOG_SCHEMA_VERSION + 1),
    );
    await server.publishCatalog({ contentVersion: 3 });

    expect(await updater.updateNow()).toEqual({ status: 'updated' });
    expect(isAppUpdateRequired(await runtime.userDatabase.read(getContentMeta))).toBe(false);
  });

  it('is installed once the app supports it', async () => {
    await runtime.userDatabase.write((database) =>
      setUnsupportedRelease(database, 2, CATALOG_SCHEMA_VERSION),
    );
    await server.publishCatalog({ contentVersion: 2 });

    expect(await updater.updateNow()).toEqual({ status: 'updated' });
  });
});

describe('a full disk', () => {
  let manifest;

  beforeEach(async () => {
    ({ manifest } = await server.publishCatalog({ contentVersion: 2 }));
  });

  const setFreeSpace = (freeBytes) =>
    jest.spyOn(services.files, 'getFreeSpaceBytes').mockResolvedValue(freeBytes);

  it('starts no download that does not fit', async () => {
    setFreeSpace(RESERVED_BYTES + manifest.size - 1);

    await expectCleanFailure(updater.updateNow(), 'disk_full');

    expect(server.requestUrls.archive).toEqual([]);
  });

  it('refuses a database that does not fit', async () => {
    setFreeSpace(RESERVED_BYTES + manifest.databaseSize - 1);

    await expectCleanFailure(updater.updateNow(), 'disk_full');
  });

  it.each(['downloadFile', 'unzipArchive'])('is reported when it fills during %s', async (methodName) => {
    const writeFile = services.files[methodName];
    services.files[methodName] = async (...parameters) => {
      await writeFile(...parameters);
      setFreeSpace(0);
      throw new Error('write failed');
    };

    await expectCleanFailure(updater.updateNow(), 'disk_full');
  });

  it('is reported when not even lastError can be stored', async () => {
    jest.spyOn(runtime.userDatabase, 'write').mockRejectedValue(new Error('database or disk is full'));

    expect(await updater.updateNow()).toEqual({ status: 'failed', errorCode: 'disk_full' });
  });
});
