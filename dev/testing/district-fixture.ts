import type { CatalogDistrict } from '@/pipeline/catalog-content';

import { fillLanguages } from './catalog-fixture';

export const GYEONGJU: CatalogDistrict = {
  id: 'gyeongbuk-gyeongju',
  region: 'gyeongbuk',
  lat: 35.83,
  lng: 129.22,
  names: { ...fillLanguages('Gyeongju'), ko: '경주시', ja: '慶州市', 'zh-Hans': '庆州市', th: 'คยองจู' },
};

/** Overrides that put a place at the centre of `GYEONGJU`. */
export const IN_GYEONGJU = {
  districtId: GYEONGJU.id,
  region: GYEONGJU.region,
  lat: GYEONGJU.lat,
  lng: GYEONGJU.lng,
};
