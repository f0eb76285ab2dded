import { useEffect } from 'react';

import { useIsAppActive } from '@/services/app-state/use-is-app-active';
import { useRuntime } from '@/services/runtime/runtime-context';

import { getContentUpdater } from '../utils/content-updater';

/** Schedules the background check, and runs a due check at launch, on resume and when Wi-Fi connects. */
export function useUpdateCheck(): void {
  const runtime = useRuntime();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return undefined;
    const { network, periodicTask } = runtime.services;

    // The user asked for neither call, so a failure shows no toast. The next resume repeats both.
    function checkForUpdate(): void {
      getContentUpdater(runtime)
        .updateIfDue()
        .catch(() => undefined);
    }
    periodicTask.scheduleTask().catch(() => undefined);

    checkForUpdate();
    return network.subscribe(checkForUpdate);
  }, [runtime, isAppActive]);
}
