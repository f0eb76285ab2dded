import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Coordinates } from '@/core/geo/coordinates';
import { useRuntime } from '@/services/runtime/runtime-context';

import { useAnchoredLocation, type LocationStatus } from './use-anchored-location';
import { useAreas } from './use-areas';

export const MY_LOCATION_ID = 'my-location';
export const MAP_CENTER_ID = 'map-center';

/** The point from which Explore measures distance. */
export type Origin = Readonly<{
  /** `MY_LOCATION_ID`, `MAP_CENTER_ID` or the id of an area. */
  id: string;
  name: string;
  /** Null when the origin is the user's location and `locationStatus` is not `in-korea`. */
  coordinates: Coordinates | null;
  locationStatus: LocationStatus;
  /** True when the origin is the user's location and the user has moved away from `coordinates`. */
  isStale: boolean;
  select: (originId: string) => void;
  refresh: () => void;
}>;

export function useOrigin(): Origin {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(MY_LOCATION_ID);
  const { status, anchor, isStale, refresh } = useAnchoredLocation();
  const area = useAreas().get(selectedId);
  const mapCenter = useStore(useRuntime().mapCenterStore, (center) =>
    selectedId === MAP_CENTER_ID ? center : null,
  );

  function select(originId: string): void {
    setSelectedId(originId);
    refresh();
  }

  const sharedFields = { id: selectedId, locationStatus: status, isStale: false, select, refresh };
  if (area) return { ...sharedFields, name: area.name, coordinates: area.center };
  if (mapCenter) return { ...sharedFields, name: t('explore.origin.mapCenter'), coordinates: mapCenter };

  const name = anchor ? t('explore.origin.myLocation') : t('explore.chooseCity');
  return { ...sharedFields, id: MY_LOCATION_ID, name, coordinates: anchor, isStale };
}
