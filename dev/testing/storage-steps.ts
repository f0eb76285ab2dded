import { cpSync } from 'node:fs';

import { createNodeStorage } from '@/dev/fakes/node-storage';

import type { TestCatalog } from './catalog-fixture';
import { createTemporaryDirectory } from './temporary-directory';
import type { TestServices } from './test-runtime';

type StepInterceptor = (stepName: string, runStep: () => Promise<unknown>) => Promise<unknown>;

function interceptMethods<Service extends object>(service: Service, interceptor: StepInterceptor): Service {
  const entries = Object.entries(service).map(([name, member]) => [
    name,
    typeof member === 'function'
      ? (...parameters: unknown[]) => interceptor(name, () => member(...parameters))
      : member,
  ]);
  return Object.fromEntries(entries);
}

/** Returns the same device with every file operation and SQL statement passed through `interceptor`. */
export function interceptStorageSteps(services: TestServices, interceptor: StepInterceptor): TestServices {
  const openDatabase = async (path: string) =>
    interceptMethods(await services.sqlite.openDatabase(path), interceptor);
  return {
    ...services,
    bundledCatalog: interceptMethods(services.bundledCatalog, interceptor),
    files: interceptMethods(services.files, interceptor),
    sqlite: interceptMethods({ openDatabase }, interceptor),
  };
}

/** Returns a device whose disk is what a kill at this instant would leave, open SQLite journals included. */
export function cloneDevice(services: TestServices, bundledCatalog: TestCatalog): TestServices {
  const dataDirectory = createTemporaryDirectory();
  // The Node driver locks with a directory. A phone's locks end with the process.
  cpSync(services.dataDirectory, dataDirectory, {
    recursive: true,
    filter: (path) => !path.endsWith('.lock'),
  });
  const { keyValueStorage } = services;
  return { ...services, ...createNodeStorage(dataDirectory, bundledCatalog), keyValueStorage, dataDirectory };
}
