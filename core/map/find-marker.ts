import { SIZE } from '@/core/theme/tokens';

import type { Camera } from './camera';
import type { MapPoint } from './map-point';
import { getMarkerDiameter } from './marker-sizes';
import { getDistancePx, projectCoordinates } from './projection';

/** Returns the marker nearest to `tap` among those whose touch target holds it. */
export function findMarkerAt(markers: readonly MapPoint[], tap: Camera): MapPoint | undefined {
  const tapPosition = projectCoordinates(tap, tap.zoom);
  const [nearest] = markers
    .map((marker) => ({
      marker,
      distancePx: getDistancePx(projectCoordinates(marker, tap.zoom), tapPosition),
    }))
    .filter(
      ({ marker, distancePx }) =>
        distancePx <= Math.max(SIZE.touchTarget, getMarkerDiameter(marker, tap.zoom)) / 2,
    )
    .sort((a, b) => a.distancePx - b.distancePx);
  return nearest?.marker;
}
