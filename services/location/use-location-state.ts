import { useStore } from 'zustand';

import type { LocationState } from '@/services/runtime/runtime';
import { useRuntime } from '@/services/runtime/runtime-context';

/** Selects from the permission and the latest fix. Selecting `fix` re-renders on every fix, so lists do not. */
export function useLocationState<Selection>(selector: (state: LocationState) => Selection): Selection {
  return useStore(useRuntime().locationStore, selector);
}
