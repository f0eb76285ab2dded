import { groupBy, maxBy, sumBy } from 'es-toolkit';

import { getDistanceM } from '@/core/geo/coordinates';
import type { CatalogDistrict, CatalogPlace } from '@/pipeline/catalog-content';

import type { LanguageTools } from './compose-texts';

/** A sight this far from a candidate centre counts half. */
const HALF_WEIGHT_DISTANCE_M = 2_000;

/** The sight with the most important sights around it. The mean of a county often lies in empty hills. */
function findCenter(sights: readonly CatalogPlace[]): CatalogPlace | undefined {
  return maxBy(sights, (center) =>
    sumBy(
      sights,
      (sight) => sight.importance ** 3 / (1 + (getDistanceM(center, sight) / HALF_WEIGHT_DISTANCE_M) ** 2),
    ),
  );
}

/** Lists the districts that hold a place or a festival, each with a centre to explore from. */
export function listDistricts(
  places: readonly CatalogPlace[],
  { glossary, converter }: LanguageTools,
): CatalogDistrict[] {
  const placesByDistrictId = groupBy(
    places.filter(({ parentId }) => !parentId),
    ({ districtId }) => districtId ?? '',
  );
  return glossary.districts.flatMap(({ id, region, koreanName, latinName, hanjaName, thaiName }) => {
    const center = findCenter(placesByDistrictId[id] ?? []);
    if (!center) return [];
    const latinNames = { en: latinName, es: latinName, pt: latinName, vi: latinName, id: latinName };
    const names = { ko: koreanName, th: thaiName, ...latinNames, ...converter.convertHanja(hanjaName) };
    return { id, region, lat: center.lat, lng: center.lng, names };
  });
}
