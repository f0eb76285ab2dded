import { readFileSync } from 'node:fs';

import AdmZip from 'adm-zip';
import { Paths } from 'expo-file-system';
import { getUncompressedSize, listContents, unzip } from 'react-native-zip-archive';

import { buildTestCatalog } from '@/dev/testing/catalog-fixture';
import { convertUriToPath, resetFileSystem } from '@/dev/testing/expo-file-system-mock';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';
import { readDeviceState, waitForDownloadProgress } from '@/dev/testing/update-fixture';
import { startUpdateServer } from '@/dev/testing/update-server';
import { getContentUpdater } from '@/features/content-update/utils/content-updater';
import { createExpoSqliteService } from '@/services/sqlite/expo-sqlite-service';

import { getDataDirectory, getDataFile } from './expo-data-directory';
import { createExpoFileService } from './expo-file-service';

jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/expo-file-system-mock'));
jest.mock('expo-sqlite', () => jest.requireActual('@/dev/testing/expo-sqlite-mock'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));
jest.mock('react-native-zip-archive');

const openZip = (uri) => new AdmZip(convertUriToPath(uri));
listContents.mockImplementation(async (uri) =>
  openZip(uri)
    .getEntries()
    .map((entry) => ({ path: entry.entryName, size: entry.header.size })),
);
getUncompressedSize.mockImplementation(async (uri) => (await listContents(uri))[0].size);
unzip.mockImplementation(async (uri, targetUri) => openZip(uri).extractAllTo(convertUriToPath(targetUri)));

const files = createExpoFileService();
const { archivePath, manifest } = buildTestCatalog();
const copyArchive = async (targetPath) => getDataFile(targetPath).write(readFileSync(archivePath));

beforeEach(resetFileSystem);

it('reports the free space', async () => {
  Paths.availableDiskSpace = 1234;

  expect(await files.getFreeSpaceBytes()).toBe(1234);
});

it('accepts a missing directory for deleting and listing', async () => {
  await files.deleteDirectory('staging');

  expect(await files.listDirectory('staging')).toEqual([]);
});

it('keeps the contents of a directory that is created again', async () => {
  await files.createDirectory('catalogs/1');
  getDataFile('catalogs/1/catalog.db').write('');

  await files.createDirectory('catalogs/1');

  expect(await files.listDirectory('catalogs/1')).toEqual(['catalog.db']);
});

describe('unzipArchive', () => {
  beforeEach(async () => {
    await files.createDirectory('staging');
    await copyArchive('staging/catalog.zip');
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  it('reports progress from the bytes written', async () => {
    const onProgress = jest.fn();
    unzip.mockImplementationOnce(async () => {
      getDataFile('staging/catalog.db').write(new Uint8Array(manifest.databaseSize / 4));
      jest.advanceTimersToNextTimer();
    });

    await files.unzipArchive('staging/catalog.zip', 'staging', onProgress);

    expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  });

  it('stops polling after a failure', async () => {
    unzip.mockRejectedValueOnce(new Error('ERR_UNZIP'));

    await expect(files.unzipArchive('staging/catalog.zip', 'staging', jest.fn())).rejects.toThrow(
      'ERR_UNZIP',
    );

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('in a content update', () => {
  async function launchOnExpoStorage(server) {
    return launchRuntime({
      ...createTestServices({ connectionType: 'wifi', config: { apiBaseUrl: server.url } }),
      files,
      sqlite: createExpoSqliteService(),
      bundledCatalog: { manifest, copyArchive },
      dataDirectory: convertUriToPath(getDataDirectory().uri),
    });
  }

  it('downloads, verifies and installs a release', async () => {
    const server = await startUpdateServer();
    await server.publishCatalog({ contentVersion: 2 });
    const runtime = await launchOnExpoStorage(server);

    await getContentUpdater(runtime).updateNow();

    expect(await readDeviceState(runtime)).toMatchObject({
      openVersion: 2,
      lastError: null,
      filePaths: ['catalogs/2/catalog.db', 'user.db'],
    });
  });

  it('aborts the download and deletes the partial file', async () => {
    const server = await startUpdateServer();
    void server.pauseDownload(await server.publishCatalog({ contentVersion: 2 }));
    const runtime = await launchOnExpoStorage(server);
    const result = getContentUpdater(runtime).updateNow();
    await waitForDownloadProgress(runtime);

    runtime.services.network.setConnectionType('metered');
    await result;

    expect(await readDeviceState(runtime)).toMatchObject({
      openVersion: 1,
      lastError: 'wifi_lost',
      filePaths: ['catalogs/1/catalog.db', 'user.db'],
    });
  });
});
