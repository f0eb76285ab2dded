import { createFixThrottle } from '@/core/geo/fix-throttle';
import type { LocationFix } from '@/core/geo/location-fix';
import type { Runtime } from '@/services/runtime/runtime';

/**
 * Reports the fixes of `locationStore`, throttled. The store receives none while the user stands still, so each
 * clock tick also measures the position. Repeating the last fix instead would turn a lost signal into a visit.
 */
export function subscribeToForegroundFixes(
  { services, locationStore }: Runtime,
  listener: (fix: LocationFix) => void,
): () => void {
  const acceptFix = createFixThrottle();

  function reportFix(fix: LocationFix | null): void {
    if (fix && acceptFix(fix)) listener(fix);
  }

  const unsubscribeFromStore = locationStore.subscribe(({ fix }, previousState) => {
    if (fix !== previousState.fix) reportFix(fix);
  });
  const unsubscribeFromClock = services.clock.subscribe(() => {
    if (services.appState.isActive()) void services.location.getCurrentFix().then(reportFix);
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromClock();
  };
}
