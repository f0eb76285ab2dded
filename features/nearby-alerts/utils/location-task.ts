import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '@/core/calendar/korea-date';
import type { LocationFix } from '@/core/geo/location-fix';
import { openInstalledCatalog } from '@/features/catalog-install/utils/open-installed-catalog';
import { recordVisits } from '@/features/visits/utils/record-visits';
import type { Runtime } from '@/services/runtime/runtime';

import { getPermissions } from './permissions';
import { sendNearbyAlert } from './send-nearby-alert';
import { areAlertsActive, isTrackingNeeded, syncTracking } from './sync-tracking';

/** A less accurate fix cannot tell whether the device is inside the visit radius. */
const MAX_ACCURACY_M = 100;

/** An older fix no longer tells how far away a place is. */
const MAX_ALERT_FIX_AGE_MS = 2 * MINUTE_MS;

/** Background and foreground runs share this queue, so fixes are applied in their order of arrival. */
const runMutex = new Mutex();

/** iOS marks an invalid position with a negative accuracy. */
function isUsableFix({ lat, lng, timestamp, accuracyM }: LocationFix): boolean {
  const isAccurate = accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
  return isAccurate && [lat, lng, timestamp].every(Number.isFinite);
}

async function processFixes(runtime: Runtime, batch: readonly LocationFix[]): Promise<void> {
  const { services, catalog, userDatabase } = runtime;
  const permissions = await getPermissions(services);
  // A permission can be revoked while the app is closed.
  if (!isTrackingNeeded(await runtime.settings.load(), permissions)) await syncTracking(runtime);

  const fixes = batch.filter(isUsableFix).sort((a, b) => a.timestamp - b.timestamp);
  const latestFix = fixes.at(-1);
  if (!latestFix || (await openInstalledCatalog(runtime)) === null) return;

  const visitCount = await userDatabase.write((transaction) =>
    catalog.read(async (catalogDatabase) => {
      // Read inside the transaction, so that a feature switched off while this run waited writes nothing.
      const settings = await runtime.settings.load();
      const context = { services, catalogDatabase, transaction };
      const insertedCount = settings.autoVisitOn ? await recordVisits(context, fixes) : 0;
      const isFresh = services.clock.getNow() - latestFix.timestamp <= MAX_ALERT_FIX_AGE_MS;
      if (isFresh && areAlertsActive(settings, permissions)) {
        await sendNearbyAlert(context, latestFix, settings);
      }
      return insertedCount;
    }),
  );
  if (visitCount > 0) userDatabase.notifyChange();
}

/** Records the visits and posts the alert that `fixes` call for. All state between runs is in storage. */
export function runLocationTask(runtime: Runtime, fixes: readonly LocationFix[]): Promise<void> {
  return runMutex.runExclusive(() => processFixes(runtime, fixes));
}

export function registerLocationTask(runtime: Runtime): void {
  runtime.services.tracking.defineTask((fixes) => runLocationTask(runtime, fixes));
}
