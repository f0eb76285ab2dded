import type { Importance } from '@/core/catalog/place-attributes';

import { isCluster, type MapPoint } from './map-point';

export const PIN_DIAMETERS_PX: Record<Importance, number> = { 1: 22, 2: 28, 3: 36 };

/** Transparent space around a pin image, which holds its shadow. */
export const PIN_MARGIN_PX = 3;

/** The selected pin is a drop whose tip, at the middle of the bottom edge, marks the place. */
export const SELECTED_PIN_SIZE = { width: 48, height: 58 } as const;

const MIN_CLUSTER_DIAMETER_PX = 26;
const MAX_CLUSTER_DIAMETER_PX = 52;
const CLUSTER_GROWTH_PER_DIGIT_PX = 6;

export function getMarkerDiameter(point: MapPoint): number {
  if (!isCluster(point)) return PIN_DIAMETERS_PX[point.topPlace.importance];
  const diameter = MIN_CLUSTER_DIAMETER_PX + CLUSTER_GROWTH_PER_DIGIT_PX * Math.log10(point.placeCount);
  return Math.min(MAX_CLUSTER_DIAMETER_PX, Math.round(diameter));
}
