import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/runtime/runtime-context';

/** True in the foreground. An effect that depends on it runs at launch and on every resume. */
export function useIsAppActive(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
