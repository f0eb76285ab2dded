import { Asset } from 'expo-asset';

import { catalogManifestSchema, type CatalogManifest } from '@/core/catalog/catalog-release';

/** Loads the output of `content:build`. It uses `require`, so type checking does not need a built catalog. */
export function loadCatalogAsset(): { archive: Asset; manifest: CatalogManifest } {
  return {
    archive: Asset.fromModule(require('../../build/catalog/catalog.zip')),
    manifest: catalogManifestSchema.parse(require('../../build/catalog/manifest.json')),
  };
}
