import type { Importance } from '@/core/catalog/place-attributes';

import { isRingCluster, type MapPoint } from './map-point';

export const PIN_DIAMETERS_PX: Record<Importance | 'selected', number> = {
  1: 22,
  2: 28,
  3: 36,
  selected: 40,
};
export const PIN_OUTLINE_WIDTH_PX = 2;
export const PIN_GLYPH_RATIO = 0.5;

const MIN_CLUSTER_DIAMETER_PX = 26;
const MAX_CLUSTER_DIAMETER_PX = 52;
const CLUSTER_GROWTH_PER_DIGIT_PX = 6;

export function getClusterDiameter(placeCount: number): number {
  const diameter = MIN_CLUSTER_DIAMETER_PX + CLUSTER_GROWTH_PER_DIGIT_PX * Math.log10(placeCount);
  return Math.min(MAX_CLUSTER_DIAMETER_PX, Math.round(diameter));
}

export function getMarkerDiameter(point: MapPoint, zoom: number): number {
  return isRingCluster(point, zoom)
    ? getClusterDiameter(point.placeCount)
    : PIN_DIAMETERS_PX[point.topPlace.importance];
}
