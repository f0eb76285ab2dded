import { getDistanceM } from '@/core/geo/coordinates';

import { projectCoordinates, unprojectPoint } from './projection';

/** Leaves one line for the data credit on a screen that is 320 wide. */
const MAX_WIDTH_PX = 56;

/** The longest round distance, 1, 2 or 5 times a power of ten, that fits the scale bar at `lat` and `zoom`. */
export function measureScaleBar(lat: number, zoom: number): Readonly<{ distanceM: number; widthPx: number }> {
  const start = { lat, lng: 0 };
  const { x, y } = projectCoordinates(start, zoom);
  const maxDistanceM = getDistanceM(start, unprojectPoint({ x: x + MAX_WIDTH_PX, y }, zoom));
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, widthPx: (MAX_WIDTH_PX * distanceM) / maxDistanceM };
}
