import type { Settings } from '@/core/settings/settings';
import { SETTINGS_STORAGE_KEY } from '@/core/settings/settings-store';
import { createFakeServices, type DeviceOptions, type FakeServices } from '@/dev/fakes/fake-services';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createNodeStorage } from '@/dev/fakes/node-storage';
import { installCatalog } from '@/features/catalog-install/utils/install-catalog';
import { prepareCatalog } from '@/features/catalog-install/utils/prepare-catalog';
import type { CatalogContent } from '@/pipeline/catalog-content';
import { createRuntime, type Runtime } from '@/services/runtime/runtime';

import { buildTestCatalog } from './catalog-fixture';
import { createTemporaryDirectory } from './temporary-directory';

export type TestDeviceOptions = DeviceOptions & {
  /** The content of the bundled catalog. */
  catalog?: Partial<CatalogContent>;
  settings?: Partial<Settings>;
};

export type TestServices = FakeServices & { dataDirectory: string };

/** A device that has finished onboarding and granted location, at noon in Korea on Friday 2027-01-08. */
export function createTestServices({
  catalog,
  settings,
  ...deviceOptions
}: TestDeviceOptions = {}): TestServices {
  const dataDirectory = createTemporaryDirectory();
  const storedSettings = JSON.stringify({ isOnboardingComplete: true, ...settings });
  const storage = {
    ...createNodeStorage(dataDirectory, buildTestCatalog(catalog)),
    keyValueStorage: createMemoryStorage({ [SETTINGS_STORAGE_KEY]: storedSettings }),
  };
  const options: DeviceOptions = {
    now: '2027-01-08T03:00:00Z',
    locationStatus: 'while-using',
    ...deviceOptions,
  };
  return { ...createFakeServices(storage, options), dataDirectory };
}

/** Starts an app process without a React tree. A second call on the same `services` simulates a restart. */
export async function launchRuntime(services: TestServices): Promise<Runtime> {
  const runtime = createRuntime(services);
  await prepareCatalog(runtime);
  return runtime;
}

/** Returns the same device after an app update that bundles `catalog`. */
export function replaceBundledCatalog(
  services: TestServices,
  catalog: Partial<CatalogContent>,
): TestServices {
  const { bundledCatalog } = createNodeStorage(services.dataDirectory, buildTestCatalog(catalog));
  return { ...services, bundledCatalog };
}

/** Installs `catalog` into a running app, as a content update does. */
export function installTestCatalog(runtime: Runtime, catalog: Partial<CatalogContent>): Promise<void> {
  const { bundledCatalog } = replaceBundledCatalog(runtime.services as TestServices, catalog);
  return installCatalog(runtime, {
    metadata: bundledCatalog.manifest,
    writeArchive: bundledCatalog.copyArchive,
    onUnzipProgress: () => undefined,
  });
}
