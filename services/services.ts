import type { KeyValueStorage } from '@/core/settings/settings-store';

import type { AppStateService } from './app-state/app-state-service';
import type { BundledCatalogService } from './bundled-catalog/bundled-catalog-service';
import type { ClockService } from './clock/clock-service';
import type { FileService } from './files/file-service';
import type { LocationService } from './location/location-service';
import type { NetworkService } from './network/network-service';
import type { SqliteService } from './sqlite/sqlite-service';

type BuildConfig = Readonly<{
  appVersion: string;
  /** Base URL of the content server. */
  apiBaseUrl: string;
  /** Host of shared `https://` links. */
  linkHost: string;
}>;

/** Everything the app needs from the device. The entry point passes it in. */
export type Services = Readonly<{
  config: BuildConfig;
  appState: AppStateService;
  bundledCatalog: BundledCatalogService;
  clock: ClockService;
  files: FileService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  network: NetworkService;
  sqlite: SqliteService;
  /** The device's BCP 47 language tags, in order of preference. */
  languageTags: readonly string[];
  createUuid: () => string;
  copyToClipboard: (text: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
}>;
