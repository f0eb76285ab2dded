import { KOREA_BOUNDS, type Bounds, type Coordinates } from '@/core/geo/coordinates';

import { projectCoordinates, unprojectPoint, type Size } from './projection';

/** The coordinates at the middle of the map view, and a fractional zoom level. */
export type Camera = Coordinates & Readonly<{ zoom: number }>;

export type MapViewport = Readonly<{ bounds: Bounds; zoom: number }>;

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;

/** From this zoom level every place has its own marker. */
export const UNCLUSTERED_ZOOM = 15;

/** Content is loaded this far beyond each edge of the view, so that a pan reveals finished map. */
export const OVERSCAN_PX = 96;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function clampCamera({ lat, lng, zoom }: Camera): Camera {
  return {
    lat: clampValue(lat, KOREA_BOUNDS.south, KOREA_BOUNDS.north),
    lng: clampValue(lng, KOREA_BOUNDS.west, KOREA_BOUNDS.east),
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** Removes floating-point error, which would otherwise turn zoom 15 into 14.999 and cluster it. */
export function roundZoom(zoom: number): number {
  return Math.round(zoom * 100) / 100;
}

/** The area that `camera` shows in a view of `size`, extended by `marginPx` on every side. */
export function getViewport(camera: Camera, size: Size, marginPx = 0): MapViewport {
  const { zoom } = camera;
  const { x, y } = projectCoordinates(camera, zoom);
  const halfWidth = size.width / 2 + marginPx;
  const halfHeight = size.height / 2 + marginPx;
  const { lat: north, lng: west } = unprojectPoint({ x: x - halfWidth, y: y - halfHeight }, zoom);
  const { lat: south, lng: east } = unprojectPoint({ x: x + halfWidth, y: y + halfHeight }, zoom);
  return { bounds: { south, west, north, east }, zoom };
}

/** The closest camera that shows all of `bounds` in a view of `size`. */
export function fitCamera(bounds: Bounds, size: Size): Camera {
  const topLeft = projectCoordinates({ lat: bounds.north, lng: bounds.west }, 0);
  const bottomRight = projectCoordinates({ lat: bounds.south, lng: bounds.east }, 0);
  const scale = Math.min(
    Math.max(1, size.width) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height) / (bottomRight.y - topLeft.y),
  );
  const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return clampCamera({ ...unprojectPoint(center, 0), zoom: roundZoom(Math.log2(scale)) });
}

/** Moves `camera` so that its target lies in the middle of the part of the view above `bottomInset`. */
export function centerAboveInset(camera: Camera, bottomInset: number): Camera {
  const { x, y } = projectCoordinates(camera, camera.zoom);
  return { ...unprojectPoint({ x, y: y + bottomInset / 2 }, camera.zoom), zoom: camera.zoom };
}
