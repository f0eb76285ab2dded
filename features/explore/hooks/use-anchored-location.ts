import { useCallback, useState } from 'react';

import { getDistanceM, isInKorea, type Coordinates } from '@/core/geo/coordinates';
import { isLocationGranted } from '@/services/location/location-service';
import { useLocationState } from '@/services/location/use-location-state';
import type { LocationState } from '@/services/runtime/runtime';
import { useRuntime } from '@/services/runtime/runtime-context';

/** About four minutes on foot: far enough to change which places are nearest. */
const STALE_ANCHOR_DISTANCE_M = 300;

export type LocationStatus = 'off' | 'pending' | 'abroad' | 'in-korea';

type AnchoredLocation = Readonly<{
  status: LocationStatus;
  /** The position at the last `refresh`. Null unless `status` is `in-korea`. */
  anchor: Coordinates | null;
  isStale: boolean;
  refresh: () => void;
}>;

function getLocationStatus({ permission, fix }: LocationState): LocationStatus {
  if (fix) return isInKorea(fix) ? 'in-korea' : 'abroad';
  return permission === null || isLocationGranted(permission) ? 'pending' : 'off';
}

function getPositionInKorea({ fix }: LocationState): Coordinates | null {
  return fix && isInKorea(fix) ? { lat: fix.lat, lng: fix.lng } : null;
}

/** Holds one position until it is refreshed, so a new fix neither reorders nor re-renders a list. */
export function useAnchoredLocation(): AnchoredLocation {
  const { locationStore } = useRuntime();
  const [anchor, setAnchor] = useState(() => getPositionInKorea(locationStore.getState()));
  const refresh = useCallback(() => setAnchor(getPositionInKorea(locationStore.getState())), [locationStore]);

  const status = useLocationState(getLocationStatus);
  const isStale = useLocationState(
    ({ fix }) => fix !== null && anchor !== null && getDistanceM(anchor, fix) > STALE_ANCHOR_DISTANCE_M,
  );

  const [previousStatus, setPreviousStatus] = useState(status);
  if (status !== previousStatus) {
    setPreviousStatus(status);
    refresh();
  }

  return { status, anchor, isStale, refresh };
}
