import { KOREA_BOUNDS, type Bounds } from '@/core/geo/coordinates';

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

/** No place lies outside `KOREA_BOUNDS`, so the rest of a view needs no points. */
function clipToKorea({ south, west, north, east }: Bounds): Bounds {
  return {
    south: Math.max(south, KOREA_BOUNDS.south),
    west: Math.max(west, KOREA_BOUNDS.west),
    north: Math.min(north, KOREA_BOUNDS.north),
    east: Math.min(east, KOREA_BOUNDS.east),
  };
}

/** The area and the whole zoom level for which to read the points around `camera`. */
export function getPreloadViewport(camera: Camera, size: Size): MapViewport {
  // Closer views hold so few places that they read the same area as zoom 15.
  const areaCamera = { ...camera, zoom: Math.min(camera.zoom, UNCLUSTERED_ZOOM) };
  return {
    bounds: getViewport(areaCamera, size, PRELOAD_PX).bounds,
    zoom: getPointsZoom(getViewport(camera, size, OVERSCAN_PX)),
  };
}

/** Whether the points of `preloadViewport` include every marker to draw for `camera`. */
export function isPreloaded(preloadViewport: MapViewport, camera: Camera, size: Size): boolean {
  const viewport = getViewport(camera, size, OVERSCAN_PX);
  return (
    getPointsZoom(viewport) === preloadViewport.zoom &&
    containsBounds(preloadViewport.bounds, clipToKorea(viewport.bounds))
  );
}
