import { createStore, type StoreApi } from 'zustand/vanilla';

import { createActiveCatalog, type ActiveCatalog } from '@/core/catalog/active-catalog';
import type { Coordinates } from '@/core/geo/coordinates';
import type { LocationFix } from '@/core/geo/location-fix';
import { REGION_CENTERS } from '@/core/geo/regions';
import { matchLanguage } from '@/core/i18n/match-language';
import { createSettingsStore, type SettingsStore } from '@/core/settings/settings-store';
import { createUserDatabase, type UserDatabase } from '@/core/user-data/user-database';
import type { LocationPermission } from '@/services/location/location-service';
import type { Services } from '@/services/services';

export const USER_DATABASE_PATH = 'user.db';

/** `permission` is null until the device has reported it. */
export type LocationState = Readonly<{ permission: LocationPermission | null; fix: LocationFix | null }>;

/** The state of one app process, shared by the React tree and the background tasks. */
export type Runtime = Readonly<{
  services: Services;
  catalog: ActiveCatalog;
  userDatabase: UserDatabase;
  settings: SettingsStore;
  locationStore: StoreApi<LocationState>;
  /** Where the Map tab last came to rest. */
  mapCenterStore: StoreApi<Coordinates>;
  /** A link, notification or widget URL that waits until navigation is ready. */
  pendingLinkStore: StoreApi<{ url: string | null }>;
}>;

export function createRuntime(services: Services): Runtime {
  return {
    services,
    catalog: createActiveCatalog(),
    userDatabase: createUserDatabase(() => services.sqlite.openDatabase(USER_DATABASE_PATH)),
    settings: createSettingsStore(services.keyValueStorage, matchLanguage(services.languageTags)),
    locationStore: createStore<LocationState>(() => ({ permission: null, fix: null })),
    mapCenterStore: createStore<Coordinates>(() => REGION_CENTERS.seoul),
    pendingLinkStore: createStore<{ url: string | null }>(() => ({ url: null })),
  };
}
