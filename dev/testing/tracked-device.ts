import { MINUTE_MS } from '@/core/calendar/korea-date';
import type { Coordinates } from '@/core/geo/coordinates';
import type { LocationFix } from '@/core/geo/location-fix';
import { REGION_CENTERS } from '@/core/geo/regions';
import { listVisits } from '@/core/user-data/visits';
import { registerLocationTask } from '@/features/nearby-alerts/utils/location-task';
import { syncTracking } from '@/features/nearby-alerts/utils/sync-tracking';
import { createRuntime } from '@/services/runtime/runtime';

import { offsetNorth } from './catalog-fixture';
import { createTestServices, launchRuntime, type TestDeviceOptions } from './test-runtime';

/** The position `distanceM` north of where `createPlace` puts a place by default. */
export function getPositionAt(distanceM: number): Coordinates {
  return offsetNorth(REGION_CENTERS.seoul, distanceM);
}

/** A device on which the user granted every permission, turned alerts on and closed the app. */
export async function createTrackedDevice({ settings, ...options }: TestDeviceOptions = {}) {
  const services = createTestServices({
    locationStatus: 'always',
    position: null,
    settings: { alertsOn: true, ...settings },
    ...options,
  });
  services.notifications.store.setState({ status: 'granted' });

  const device = {
    services,
    runtime: await launchRuntime(services),

    /** Replaces the process with a headless one that has read nothing yet. */
    restartProcess() {
      device.runtime = createRuntime(services);
      registerLocationTask(device.runtime);
    },

    createFix(distanceM: number, overrides: Partial<LocationFix> = {}): LocationFix {
      return { ...getPositionAt(distanceM), accuracyM: 10, timestamp: services.clock.getNow(), ...overrides };
    },

    /** Advances the clock by `delayMin`, then runs the registered task on one fix. */
    deliverFix(distanceM: number, { delayMin = 0 } = {}) {
      services.clock.advanceBy(delayMin * MINUTE_MS);
      return services.tracking.deliverFixes([device.createFix(distanceM)]);
    },

    listAlertedIds: () => services.notifications.store.getState().delivered.map(({ placeId }) => placeId),

    listVisitedIds: async () =>
      (await device.runtime.userDatabase.read(listVisits)).map(({ placeId }) => placeId),
  };

  await syncTracking(device.runtime);
  services.appState.setActive(false);
  device.restartProcess();
  return device;
}
