import type { Coordinates } from './coordinates';

export const METROPOLITAN_CITIES = [
  'seoul',
  'busan',
  'daegu',
  'incheon',
  'gwangju',
  'daejeon',
  'ulsan',
] as const;

export const REGIONS = [
  ...METROPOLITAN_CITIES,
  'sejong',
  'gyeonggi',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
] as const;

export type Region = (typeof REGIONS)[number];

/** The city hall of each metropolitan city, and a point near the middle of each province. */
export const REGION_CENTERS: Record<Region, Coordinates> = {
  seoul: { lat: 37.5665, lng: 126.978 },
  busan: { lat: 35.1798, lng: 129.075 },
  daegu: { lat: 35.8714, lng: 128.6014 },
  incheon: { lat: 37.4563, lng: 126.7052 },
  gwangju: { lat: 35.1601, lng: 126.8514 },
  daejeon: { lat: 36.3504, lng: 127.3845 },
  ulsan: { lat: 35.5384, lng: 129.3114 },
  sejong: { lat: 36.48, lng: 127.289 },
  gyeonggi: { lat: 37.25, lng: 127.3 },
  gangwon: { lat: 37.72, lng: 128.3 },
  chungbuk: { lat: 36.85, lng: 127.8 },
  chungnam: { lat: 36.5, lng: 126.8 },
  jeonbuk: { lat: 35.72, lng: 127.14 },
  jeonnam: { lat: 34.85, lng: 126.99 },
  gyeongbuk: { lat: 36.4, lng: 128.75 },
  gyeongnam: { lat: 35.35, lng: 128.25 },
  jeju: { lat: 33.38, lng: 126.55 },
};
