import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { resetFileSystem } from '@/dev/testing/expo-file-system-mock';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';
import { getDataDirectory, getDataFile } from '@/services/files/expo-data-directory';

import { createExpoBundledCatalogService } from './expo-bundled-catalog-service';
import { loadCatalogAsset } from './expo-catalog-asset';

jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/expo-file-system-mock'));
jest.mock('expo-asset', () => ({ Asset: jest.fn() }));
jest.mock('./expo-catalog-asset');

const ARCHIVE_CONTENT = 'archive bytes';

let service;

beforeEach(() => {
  resetFileSystem();
  getDataDirectory().create();
  const packagedFile = new File(createTemporaryDirectory(), 'catalog.zip');
  packagedFile.write(ARCHIVE_CONTENT);

  // iOS returns the file inside the app package. Android extracts it into the cache.
  async function extractAsset() {
    if (Platform.OS === 'ios') return packagedFile.uri;
    const cachedFile = new File(Paths.cache, 'ExponentAsset-1.zip');
    cachedFile.write(await packagedFile.text());
    return cachedFile.uri;
  }
  Asset.mockImplementation((descriptor) => ({
    ...descriptor,
    // Like the library, an instance extracts only once.
    async downloadAsync() {
      this.localUri ??= await extractAsset();
      return this;
    },
  }));
  loadCatalogAsset.mockReturnValue({
    archive: new Asset({ name: 'catalog', type: 'zip', uri: packagedFile.uri }),
  });
  service = createExpoBundledCatalogService();
});

it('writes the archive to the data directory and leaves nothing in the cache', async () => {
  await service.copyArchive('catalog.zip');

  expect(await getDataFile('catalog.zip').text()).toBe(ARCHIVE_CONTENT);
  expect(Paths.cache.list()).toEqual([]);
});

it('writes the archive again for a retry', async () => {
  await service.copyArchive('first.zip');

  await service.copyArchive('second.zip');

  expect(await getDataFile('second.zip').text()).toBe(ARCHIVE_CONTENT);
});
