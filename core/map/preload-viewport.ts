import type { Bounds } from '@/core/geo/coordinates';

import { getViewport, OVERSCAN_PX, UNCLUSTERED_ZOOM, type Camera, type MapViewport } from './camera';
import { getCellZoom } from './cell-grid';
import type { Size } from './projection';

/** Points are read this far beyond each edge of the view, so that most pans need no query. */
const PRELOAD_PX = 600;

function getPointsZoom(viewport: MapViewport): number {
  return viewport.zoom >= UNCLUSTERED_ZOOM ? Math.floor(viewport.zoom) : getCellZoom(viewport);
}

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.west <= inner.west &&
    outer.north >= inner.north &&
    outer.east >= inner.east
  );
}

/** The area and the whole zoom level for which to read the points around `camera`. */
export function getPreloadViewport(camera: Camera, size: Size): MapViewport {
  return {
    bounds: getViewport(camera, size, PRELOAD_PX).bounds,
    zoom: getPointsZoom(getViewport(camera, size, OVERSCAN_PX)),
  };
}

/** Whether the points of `preloadViewport` include every marker to draw for `camera`. */
export function isPreloaded(preloadViewport: MapViewport, camera: Camera, size: Size): boolean {
  const viewport = getViewport(camera, size, OVERSCAN_PX);
  return (
    getPointsZoom(viewport) === preloadViewport.zoom &&
    containsBounds(preloadViewport.bounds, viewport.bounds)
  );
}
