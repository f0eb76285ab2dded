import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/core/geo/location-fix';
import type { LocationTask, TrackingNotice, TrackingService } from '@/services/tracking/tracking-service';

import type { FakeLocation } from './fake-location';

/** `notice` is null while tracking is stopped. */
type FakeTrackingState = { notice: TrackingNotice | null };

export type FakeTracking = TrackingService & {
  store: StoreApi<FakeTrackingState>;
  /** Runs the defined task on a batch, provided that tracking has been started and the permission is "always". */
  deliverFixes(fixes: readonly LocationFix[]): Promise<void>;
};

/** As on a phone, tracking stays started across app restarts. */
export function createFakeTracking(location: FakeLocation): FakeTracking {
  const store = createStore<FakeTrackingState>(() => ({ notice: null }));
  let definedTask: LocationTask | null = null;

  async function deliverFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (store.getState().notice && location.store.getState().status === 'always') await definedTask?.(fixes);
  }

  location.subscribeToUnfilteredFixes((fix) => void deliverFixes([fix]));

  return {
    store,
    deliverFixes,

    defineTask(task) {
      definedTask = task;
    },

    async startTracking(notice) {
      const { status } = location.store.getState();
      if (status !== 'always')
        throw new Error(`startTracking requires status "always", received "${status}"`);
      store.setState({ notice });
    },

    stopTracking: async () => store.setState({ notice: null }),
  };
}
