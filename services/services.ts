import type { ComponentType } from 'react';

import type { MapRendererProps } from '@/core/map/map-renderer';
import type { KeyValueStorage } from '@/core/settings/settings-store';

import type { AppStateService } from './app-state/app-state-service';
import type { BundledCatalogService } from './bundled-catalog/bundled-catalog-service';
import type { ClockService } from './clock/clock-service';
import type { DocumentService } from './documents/document-service';
import type { FileService } from './files/file-service';
import type { LinkService } from './links/link-service';
import type { LocationService } from './location/location-service';
import type { NetworkService } from './network/network-service';
import type { NotificationService } from './notifications/notification-service';
import type { PeriodicTaskService } from './periodic-task/periodic-task-service';
import type { PhotoCacheService } from './photo-cache/photo-cache-service';
import type { SharingService } from './sharing/sharing-service';
import type { SpeechService } from './speech/speech-service';
import type { SqliteService } from './sqlite/sqlite-service';
import type { TrackingService } from './tracking/tracking-service';
import type { WidgetService } from './widget/widget-service';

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
  speech: SpeechService;
  links: LinkService;
  sharing: SharingService;
  documents: DocumentService;
  photoCache: PhotoCacheService;
  notifications: NotificationService;
  tracking: TrackingService;
  periodicTask: PeriodicTaskService;
  widget: WidgetService;
  sqlite: SqliteService;
  /** The Google map. Null without an API key, because Google's SDK crashes on Android without one. */
  TileMap: ComponentType<MapRendererProps> | null;
  /** The device's BCP 47 language tags, in order of preference. */
  languageTags: readonly string[];
  createUuid: () => string;
  copyToClipboard: (text: string) => Promise<unknown>;
  /** Themes the controls that the system draws. `unspecified` follows the device. */
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  openSystemSettings: () => Promise<void>;
}>;
