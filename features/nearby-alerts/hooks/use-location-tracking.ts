import { useEffect } from 'react';

import type { LocationFix } from '@/core/geo/location-fix';
import { clearDwellState } from '@/core/user-data/dwell-state';
import { subscribeToForegroundFixes } from '@/features/nearby-alerts/utils/foreground-fixes';
import { runLocationTask } from '@/features/nearby-alerts/utils/location-task';
import { hasPreciseLocation } from '@/features/nearby-alerts/utils/permissions';
import { syncTracking } from '@/features/nearby-alerts/utils/sync-tracking';
import { useIsAppActive } from '@/services/app-state/use-is-app-active';
import { useLocationState } from '@/services/location/use-location-state';
import type { Runtime } from '@/services/runtime/runtime';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useSetting } from '@/services/runtime/use-settings';

/** The user did not start this work, and the next fix or resume repeats it, so a failure shows no toast. */
function logFailure(error: unknown): void {
  console.warn('Location tracking failed', error);
}

function submitFix(runtime: Runtime, fix: LocationFix | null): void {
  if (fix) runLocationTask(runtime, [fix]).catch(logFailure);
}

/** Connects the location task to the settings, the permissions and the app state. Mounted once. */
export function useLocationTracking(): void {
  const runtime = useRuntime();
  const isAppActive = useIsAppActive();
  const permission = useLocationState((state) => state.permission);
  const alertsOn = useSetting('alertsOn');
  const autoVisitOn = useSetting('autoVisitOn');
  const radiusM = useSetting('radiusM');
  const frequencyMin = useSetting('frequencyMin');
  const language = useSetting('language');
  const canLocate = isAppActive && hasPreciseLocation(permission);
  const needsForegroundFixes = canLocate && autoVisitOn && permission?.status !== 'always';

  useEffect(() => {
    if (isAppActive) syncTracking(runtime).catch(logFailure);
  }, [runtime, isAppActive, permission, alertsOn, autoVisitOn, language]);

  // Applies a changed setting or permission at once, instead of at the next background fix.
  useEffect(() => {
    if (!canLocate || !(alertsOn || autoVisitOn)) return;
    void runtime.services.location.getCurrentFix().then((fix) => submitFix(runtime, fix));
  }, [runtime, canLocate, permission, alertsOn, autoVisitOn, radiusM, frequencyMin]);

  useEffect(() => {
    if (needsForegroundFixes) return subscribeToForegroundFixes(runtime, (fix) => submitFix(runtime, fix));
  }, [runtime, needsForegroundFixes]);

  useEffect(() => {
    if (!autoVisitOn) runtime.userDatabase.write(clearDwellState).catch(logFailure);
  }, [runtime, autoVisitOn]);
}
