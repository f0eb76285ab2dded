import type { Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import type { LocationPermission } from '@/services/location/location-service';
import type { ConnectionType } from '@/services/network/network-service';
import type { Services } from '@/services/services';

import { createFakeAppState, type FakeAppState } from './fake-app-state';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeNetwork, type FakeNetwork } from './fake-network';

/** The state of the simulated device at launch. */
export type DeviceOptions = Readonly<{
  /** An ISO 8601 instant. */
  now?: string;
  languageTags?: readonly string[];
  position?: Coordinates | null;
  locationStatus?: LocationPermission['status'];
  connectionType?: ConnectionType;
  config?: Partial<Services['config']>;
}>;

/** The services that hold data, which differ between the browser and Node. */
export type StorageServices = Pick<Services, 'bundledCatalog' | 'files' | 'keyValueStorage' | 'sqlite'>;

export type FakeServices = Services & {
  appState: FakeAppState;
  clock: FakeClock;
  location: FakeLocation;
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
      apiBaseUrl: 'http://127.0.0.1:8787',
      linkHost: 'dapsa.example',
      ...options.config,
    },
    appState: createFakeAppState(),
    clock,
    location,
    network: createFakeNetwork(options.connectionType ?? 'offline'),
    languageTags: options.languageTags ?? ['en-US'],
    createUuid: () => crypto.randomUUID(),
    copyToClipboard: async (text) => console.info(`Copied to the clipboard: ${text}`),
    openSystemSettings: async () => console.info('Opened the system settings'),
  };
}
