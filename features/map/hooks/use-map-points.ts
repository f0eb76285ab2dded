import { useMemo } from 'react';
import type { StoreApi } from 'zustand';

import { useAcceptedCamera } from '@/components/map/use-accepted-camera';
import { listMapPoints } from '@/core/catalog/map-points';
import type { PlaceFilter } from '@/core/catalog/place-filter';
import type { Camera, MapViewport } from '@/core/map/camera';
import type { MapPoint } from '@/core/map/map-point';
import { getPreloadViewport, isPreloaded } from '@/core/map/preload-viewport';
import type { Size } from '@/core/map/projection';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

const NO_POINTS: readonly MapPoint[] = [];

type MapPointsState = Readonly<{
  points: readonly MapPoint[];
  pointsViewport: MapViewport;
  isError: boolean;
  reloadPoints: () => void;
}>;

/** Reads the points around the camera, and again when the camera leaves their area or zoom level. */
export function useMapPoints(cameraStore: StoreApi<Camera>, size: Size, filter: PlaceFilter): MapPointsState {
  const camera = useAcceptedCamera(
    cameraStore,
    (candidate, previousCamera) => !isPreloaded(getPreloadViewport(previousCamera, size), candidate, size),
  );
  const viewport = useMemo(() => getPreloadViewport(camera, size), [camera, size]);
  const { data, isError, refetch } = useCatalogQuery(
    ['map-points', viewport, filter],
    async (database, language) => ({
      points: await listMapPoints(database, viewport, filter, language),
      viewport,
    }),
    { keepsPreviousData: true },
  );

  return {
    points: data?.points ?? NO_POINTS,
    pointsViewport: data?.viewport ?? viewport,
    isError,
    reloadPoints: () => void refetch(),
  };
}
