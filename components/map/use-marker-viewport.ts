import { useMemo } from 'react';

import { getViewport, OVERSCAN_PX, type MapViewport } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { isPreloaded } from '@/core/map/preload-viewport';

import { useAcceptedCamera } from './use-accepted-camera';

export type MarkerViewportProps = Pick<MapRendererProps, 'cameraStore' | 'size' | 'pointsViewport'>;

/** The area and zoom to draw markers for. It trails the camera while the points for the camera are read. */
export function useMarkerViewport({ cameraStore, size, pointsViewport }: MarkerViewportProps): MapViewport {
  const camera = useAcceptedCamera(cameraStore, (candidate) => isPreloaded(pointsViewport, candidate, size));
  return useMemo(() => getViewport(camera, size, OVERSCAN_PX), [camera, size]);
}
