import { REGION_CENTERS } from '@/core/geo/regions';
import { createPlacePoint, type MapPlace, type MapPoint } from '@/core/map/map-point';

/** Creates a history point at Seoul City Hall, named after its id, unless `overrides` say otherwise. */
export function createMapPoint(id: string, overrides: Partial<MapPlace> = {}, placeCount = 1): MapPoint {
  const place: MapPlace = {
    ...REGION_CENTERS.seoul,
    id,
    name: id,
    category: 'history',
    importance: 1,
    ...overrides,
  };
  const point = createPlacePoint(place);
  return { ...point, placeCount, categoryCounts: { ...point.categoryCounts, [place.category]: placeCount } };
}

/** Spreads points evenly, without a pattern or randomness, over a square of `spanDegrees` around Seoul. */
export function scatterCoordinates(index: number, spanDegrees: number) {
  const { lat, lng } = REGION_CENTERS.seoul;
  return {
    lat: lat + (((index * 0.754877666) % 1) - 0.5) * spanDegrees,
    lng: lng + (((index * 0.569840291) % 1) - 0.5) * spanDegrees,
  };
}
