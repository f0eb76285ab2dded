import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/core/emitter';
import type { Coordinates } from '@/core/geo/coordinates';
import type { LocationFix } from '@/core/geo/location-fix';
import type { ClockService } from '@/services/clock/clock-service';
import {
  isLocationGranted,
  type LocationPermission,
  type LocationService,
} from '@/services/location/location-service';

const PRECISE_ACCURACY_M = 10;
const APPROXIMATE_ACCURACY_M = 3000;

type FakeLocationState = {
  position: Coordinates | null;
  status: LocationPermission['status'];
  isPrecise: boolean;
  /** How the simulated user answers a system prompt. */
  acceptsPrompts: boolean;
};

export type FakeLocation = LocationService & {
  store: StoreApi<FakeLocationState>;
  /** Unlike `watchFixes`, which has a distance filter, this also reports a fix whenever the clock changes. */
  subscribeToUnfilteredFixes(listener: (fix: LocationFix) => void): void;
  /** Moves the device and reports a fix. */
  moveTo(position: Coordinates): void;
};

export function createFakeLocation(
  clock: ClockService,
  initialState: Pick<FakeLocationState, 'position' | 'status'>,
): FakeLocation {
  const store = createStore<FakeLocationState>(() => ({
    ...initialState,
    isPrecise: true,
    acceptsPrompts: true,
  }));
  const fixes = createEmitter<LocationFix>();

  function getPermission(): LocationPermission {
    const { status, isPrecise } = store.getState();
    return { status, isPrecise, canAskAgain: status !== 'denied' };
  }

  function getFix(): LocationFix | null {
    const { position, isPrecise } = store.getState();
    if (!position || !isLocationGranted(getPermission())) return null;
    const accuracyM = isPrecise ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M;
    return { lat: position.lat, lng: position.lng, accuracyM, timestamp: clock.getNow() };
  }

  return {
    store,
    getPermission: async () => getPermission(),
    getLastKnownFix: async () => getFix(),
    getCurrentFix: async () => getFix(),
    watchFixes: async (listener) => fixes.subscribe(listener),

    async requestForegroundPermission() {
      const { status, acceptsPrompts } = store.getState();
      if (status === 'undetermined') store.setState({ status: acceptsPrompts ? 'while-using' : 'denied' });
      return getPermission();
    },

    async requestBackgroundPermission() {
      const { status, acceptsPrompts } = store.getState();
      if (status === 'while-using' && acceptsPrompts) store.setState({ status: 'always' });
      return getPermission();
    },

    subscribeToUnfilteredFixes(listener) {
      fixes.subscribe(listener);
      clock.subscribe(() => {
        const fix = getFix();
        if (fix) listener(fix);
      });
    },

    moveTo(position) {
      store.setState({ position });
      const fix = getFix();
      if (fix) fixes.emit(fix);
    },
  };
}
