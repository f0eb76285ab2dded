import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { getDataFile } from '@/services/files/expo-data-directory';

import type { BundledCatalogService } from './bundled-catalog-service';
import { loadCatalogAsset } from './expo-catalog-asset';

export function createExpoBundledCatalogService(): BundledCatalogService {
  const { archive, manifest } = loadCatalogAsset();
  return {
    manifest,
    async copyArchive(targetPath) {
      // In a release build this reads the app package and uses no network. An Asset keeps its
      // localUri after the file is gone, so each call uses a new one.
      const { name, type, hash, uri } = archive;
      const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
      if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);

      const sourceFile = new File(localUri);
      // Android extracts the asset into the cache, where a copy would stay for every version of the app.
      if (sourceFile.uri.startsWith(Paths.cache.uri)) await sourceFile.move(getDataFile(targetPath));
      else await sourceFile.copy(getDataFile(targetPath));
    },
  };
}
