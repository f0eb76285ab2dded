import { convertToRadians, type Coordinates } from '@/core/geo/coordinates';

export type Point = Readonly<{ x: number; y: number }>;

export type Size = Readonly<{ width: number; height: number }>;

/** The width of the world at zoom 0, as on Google's map. */
export const TILE_SIZE_PX = 256;

/** Web Mercator: pixels east and south of the world's north-west corner at `zoom`. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    x: (0.5 + lng / 360) * worldSizePx,
    y: (0.5 - Math.atanh(Math.sin(convertToRadians(lat))) / (2 * Math.PI)) * worldSizePx,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: Math.asin(Math.tanh((0.5 - y / worldSizePx) * 2 * Math.PI)) / convertToRadians(1),
    lng: (x / worldSizePx - 0.5) * 360,
  };
}

export function getDistancePx(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
