import { REGION_CENTERS } from '@/core/geo/regions';

export const LOCATION_PRESETS = {
  Seoul: REGION_CENTERS.seoul,
  Gyeongju: { lat: 35.8347, lng: 129.219 },
  Busan: REGION_CENTERS.busan,
  Gangneung: { lat: 37.7519, lng: 128.8761 },
  Jeju: { lat: 33.4996, lng: 126.5312 },
  Bangkok: { lat: 13.7563, lng: 100.5018 },
};
