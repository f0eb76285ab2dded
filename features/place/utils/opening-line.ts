import type { TFunction } from 'i18next';

import type { PlaceSummary } from '@/core/catalog/place-summary';

type OpeningLineFacts = Pick<PlaceSummary, 'placeType' | 'districtName' | 'region' | 'designation'>;

export function formatArea(t: TFunction, { districtName, region }: OpeningLineFacts): string {
  const regionName = t(`common.region.${region}`);
  if (districtName === null) return regionName;
  // The cities of Sejong and Jeju already carry the name of their region.
  if (districtName.startsWith(regionName)) return districtName;
  return t('place.opening.area', { district: districtName, region: regionName });
}

/** Articles, gender and particles are part of each type's and each designation's own message. */
export function composeOpeningLine(t: TFunction, place: OpeningLineFacts): string {
  const area = formatArea(t, place);
  const location =
    place.placeType === 'festival'
      ? t('place.opening.festival', { area })
      : t('place.opening.location', { area, subject: t(`place.opening.subject.${place.placeType}`) });
  if (place.designation === null) return location;
  return t('place.opening.withDesignation', {
    location,
    designation: t(`place.opening.designation.${place.designation}`),
  });
}
