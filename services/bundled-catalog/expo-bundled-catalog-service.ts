import { File } from 'expo-file-system';

import { getDataFile } from '@/services/files/expo-data-directory';

import type { BundledCatalogService } from './bundled-catalog-service';
import { loadCatalogAsset } from './expo-catalog-asset';

export function createExpoBundledCatalogService(): BundledCatalogService {
  const { archive, manifest } = loadCatalogAsset();
  return {
    manifest,
    async copyArchive(targetPath) {
      // In a release build this reads the app package and uses no network.
      const { localUri } = await archive.downloadAsync();
      if (!localUri) throw new Error(`Asset ${archive.name} has no localUri after downloadAsync`);
      await new File(localUri).copy(getDataFile(targetPath));
    },
  };
}
