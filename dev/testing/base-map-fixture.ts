import { REGION_CENTERS } from '@/core/geo/regions';
import type { CatalogBaseMap, CatalogStation } from '@/pipeline/catalog-content';

/** Creates a Line 2 station at Seoul City Hall unless `overrides` say otherwise. */
export function createStation(overrides: Partial<CatalogStation> = {}): CatalogStation {
  return {
    ...REGION_CENTERS.seoul,
    names: { ko: '시청', en: 'City Hall' },
    lines: [{ names: { ko: '2호선', en: 'Line 2' }, color: '#00A23F' }],
    ...overrides,
  };
}

export function createBaseMap(overrides: Partial<CatalogBaseMap> = {}): CatalogBaseMap {
  return { shapes: [], stations: [], ...overrides };
}
