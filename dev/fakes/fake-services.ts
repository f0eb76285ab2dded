import type { Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import type { LocationPermission } from '@/services/location/location-service';
import type { ConnectionType } from '@/services/network/network-service';
import type { Services } from '@/services/services';

import { createFakeAppState, type FakeAppState } from './fake-app-state';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDocuments, type FakeDocuments } from './fake-documents';
import { createFakeLinks, type FakeLinks } from './fake-links';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakePeriodicTask, type FakePeriodicTask } from './fake-periodic-task';
import { createFakePhotoCache, type FakePhotoCache } from './fake-photo-cache';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { createFakeSpeech, type FakeSpeech } from './fake-speech';
import { createFakeTracking, type FakeTracking } from './fake-tracking';
import { createFakeWidget, type FakeWidget } from './fake-widget';

export const CONTENT_SERVER_PORT = 8787;

/** The state of the simulated device at launch. */
export type DeviceOptions = Readonly<{
  /** An ISO 8601 instant. */
  now?: string;
  languageTags?: readonly string[];
  position?: Coordinates | null;
  locationStatus?: LocationPermission['status'];
  connectionType?: ConnectionType;
  /** The link that started the app. */
  launchUrl?: string;
  config?: Partial<Services['config']>;
}>;

/** The services that hold data, which differ between the browser and Node. */
export type StorageServices = Pick<Services, 'bundledCatalog' | 'files' | 'keyValueStorage' | 'sqlite'>;

export type FakeServices = Services & {
  appState: FakeAppState;
  clock: FakeClock;
  location: FakeLocation;
  speech: FakeSpeech;
  links: FakeLinks;
  sharing: FakeSharing;
  documents: FakeDocuments;
  photoCache: FakePhotoCache;
  notifications: FakeNotifications;
  tracking: FakeTracking;
  periodicTask: FakePeriodicTask;
  widget: FakeWidget;
  network: FakeNetwork;
};

/** Creates a simulated device for the preview and the tests: by default offline, at Seoul City Hall. */
export function createFakeServices(storage: StorageServices, options: DeviceOptions): FakeServices {
  const { position = REGION_CENTERS.seoul, locationStatus = 'undetermined' } = options;
  const clock = createFakeClock(options.now ? Date.parse(options.now) : Date.now());
  const location = createFakeLocation(clock, { position, status: locationStatus });
  return {
    ...storage,
    config: {
      appVersion: '1.0.0',
      apiBaseUrl: `http://127.0.0.1:${CONTENT_SERVER_PORT}`,
      linkHost: 'dapsa.example',
      ...options.config,
    },
    appState: createFakeAppState(),
    clock,
    location,
    network: createFakeNetwork(options.connectionType ?? 'offline'),
    speech: createFakeSpeech(),
    links: createFakeLinks(options.launchUrl ?? null),
    sharing: createFakeSharing(),
    documents: createFakeDocuments(),
    photoCache: createFakePhotoCache(),
    notifications: createFakeNotifications(),
    tracking: createFakeTracking(location),
    periodicTask: createFakePeriodicTask(),
    widget: createFakeWidget(),
    TileMap: null,
    languageTags: options.languageTags ?? ['en-US'],
    createUuid: () => crypto.randomUUID(),
    copyToClipboard: async (text) => console.info(`Copied to the clipboard: ${text}`),
    setNativeColorScheme: () => undefined,
    openSystemSettings: async () => console.info('Opened the system settings'),
  };
}
