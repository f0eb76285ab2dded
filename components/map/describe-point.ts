import type { TFunction } from 'i18next';

import { isCluster, type MapPoint } from '@/core/map/map-point';

/** The accessibility label of a marker. */
export function describePoint(t: TFunction, point: MapPoint): string {
  const { name, category } = point.topPlace;
  if (isCluster(point)) return t('map.cluster', { placeCount: point.placeCount, name });
  return `${name}, ${t(`common.category.${category}`)}`;
}
