import type { CatalogManifest } from '@/core/catalog/catalog-release';

/** The catalog archive that ships inside the app. */
export interface BundledCatalogService {
  readonly manifest: CatalogManifest;
  /** `targetPath` is relative to the app's data directory. */
  copyArchive(targetPath: string): Promise<void>;
}
