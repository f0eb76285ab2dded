import { KOREA_BOUNDS, type Coordinates } from '@/core/geo/coordinates';
import { MAX_ZOOM, MIN_ZOOM, roundZoom, type Camera } from '@/core/map/camera';
import { projectCoordinates, unprojectPoint, type Point } from '@/core/map/projection';

/*
 * Everything on the offline map has a fixed position on one plane, and the camera is a single transform of that
 * plane on the UI thread. A redraw never touches the transform, so nothing jumps when one lands.
 *
 * The plane's zoom and origin are in the middle of their ranges, which keeps 32-bit native transforms precise.
 */
const PLANE_ZOOM = 12;
const PLANE_ORIGIN = projectCoordinates({ lat: 36, lng: 128 }, PLANE_ZOOM);

/** `resolution` is in plane units per screen pixel. Interpolating it linearly keeps a zoom's focal point still. */
export type PlaneCamera = Point & Readonly<{ resolution: number }>;

export function projectToPlane(coordinates: Coordinates): Point {
  const { x, y } = projectCoordinates(coordinates, PLANE_ZOOM);
  return { x: x - PLANE_ORIGIN.x, y: y - PLANE_ORIGIN.y };
}

export function getResolution(zoom: number): number {
  return 2 ** (PLANE_ZOOM - zoom);
}

/**
 * Android discards a transform whose determinant is below 1e-5. `scale` also scales the z axis, so it would
 * reach that limit below zoom 6.5 and above zoom 17.5.
 */
export function buildScaleTransform(scale: number): [{ scaleX: number }, { scaleY: number }] {
  'worklet';
  return [{ scaleX: scale }, { scaleY: scale }];
}

export function convertToPlaneCamera(camera: Camera): PlaneCamera {
  return { ...projectToPlane(camera), resolution: getResolution(camera.zoom) };
}

export function convertFromPlaneCamera({ x, y, resolution }: PlaneCamera): Camera {
  const center = unprojectPoint({ x: x + PLANE_ORIGIN.x, y: y + PLANE_ORIGIN.y }, PLANE_ZOOM);
  return { ...center, zoom: roundZoom(PLANE_ZOOM - Math.log2(resolution)) };
}

export const MIN_PLANE_CAMERA = convertToPlaneCamera({
  lat: KOREA_BOUNDS.north,
  lng: KOREA_BOUNDS.west,
  zoom: MAX_ZOOM,
});

export const MAX_PLANE_CAMERA = convertToPlaneCamera({
  lat: KOREA_BOUNDS.south,
  lng: KOREA_BOUNDS.east,
  zoom: MIN_ZOOM,
});
