import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isCluster, type MapPoint } from '@/core/map/map-point';

/** Returns the accessibility label of a marker. */
export type PointDescriber = (point: MapPoint) => string;

/** Looks the messages up once per language, because a lookup costs about as much as the rest of a marker. */
export function usePointDescriber(): PointDescriber {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const clusterMessage = t('map.cluster', { skipInterpolation: true });
    const categoryNames = t('common.category', { returnObjects: true });
    return (point) => {
      const { name, category } = point.topPlace;
      if (!isCluster(point)) return `${name}, ${categoryNames[category]}`;
      const values = { name, placeCount: point.placeCount };
      return i18n.services.interpolator.interpolate(clusterMessage, values, i18n.language, {});
    };
  }, [t, i18n]);
}
