import { useEffect } from 'react';

import { useIsAppActive } from '@/services/app-state/use-is-app-active';
import type { Runtime } from '@/services/runtime/runtime';
import { useRuntime } from '@/services/runtime/runtime-context';

import { isLocationGranted } from './location-service';
import { useLocationState } from './use-location-state';

async function startWatching({ services, locationStore }: Runtime): Promise<() => void> {
  const lastKnownFix = await services.location.getLastKnownFix();
  if (lastKnownFix) locationStore.setState({ fix: lastKnownFix });
  return services.location.watchFixes((fix) => locationStore.setState({ fix }));
}

/** Keeps `locationStore` current while the app is in the foreground. Mounted once. */
export function useLocationWatcher(): void {
  const runtime = useRuntime();
  const isAppActive = useIsAppActive();
  const isGranted = useLocationState((state) => isLocationGranted(state.permission));

  useEffect(() => {
    if (!isAppActive) return;
    void runtime.services.location.getPermission().then((permission) => {
      runtime.locationStore.setState(
        isLocationGranted(permission) ? { permission } : { permission, fix: null },
      );
    });
  }, [runtime, isAppActive]);

  useEffect(() => {
    if (!isAppActive || !isGranted) return;
    // Rejects while the device's location switch is off; screens then show their state without a fix.
    const pendingWatch = startWatching(runtime).catch(() => undefined);
    return () => void pendingWatch.then((stopWatching) => stopWatching?.());
  }, [runtime, isAppActive, isGranted]);
}
