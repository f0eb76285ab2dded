import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listDistrictCenters } from '@/core/catalog/district-centers';
import type { Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS, REGIONS } from '@/core/geo/regions';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

/** A region, city, county or district. `regionName` is set for all but a region. */
type Area = Readonly<{ id: string; name: string; regionName?: string; center: Coordinates }>;

/** The areas to explore from, by region code or district id. */
export function useAreas(): ReadonlyMap<string, Area> {
  const { t } = useTranslation();
  const { data: districts } = useCatalogQuery(['district-centers'], listDistrictCenters, {
    keepsPreviousData: true,
  });

  return useMemo(() => {
    const areas = new Map<string, Area>();
    for (const id of REGIONS)
      areas.set(id, { id, name: t(`common.region.${id}`), center: REGION_CENTERS[id] });
    for (const { id, name, region, lat, lng } of districts ?? [])
      areas.set(id, { id, name, regionName: t(`common.region.${region}`), center: { lat, lng } });
    return areas;
  }, [districts, t]);
}
