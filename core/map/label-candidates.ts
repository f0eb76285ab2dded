import type { Importance } from '@/core/catalog/place-attributes';
import { isInBounds } from '@/core/geo/coordinates';
import { METROPOLITAN_CITIES, REGION_CENTERS, REGIONS, type Region } from '@/core/geo/regions';

import type { BaseMap, MapDistrict } from './base-map';
import type { MapViewport } from './camera';
import type { LabelCandidate } from './label-layout';
import { isCluster, isLandmarkCluster, type MapPoint } from './map-point';
import { getMarkerDiameter } from './marker-sizes';

const REGION_ZOOMS = { city: { min: 6.1, max: 11 }, province: { min: 6.5, max: 7.5 } };
const MIN_DISTRICT_ZOOMS: Record<MapDistrict['kind'], number> = { city: 7.5, county: 8.5, borough: 10.5 };
const MIN_PROMINENT_CITY_ZOOM = 10;
const MIN_PLACE_ZOOMS: Record<Importance, number> = { 3: 8, 2: 10, 1: 12 };
const MIN_TRANSFER_STATION_ZOOM = 13;
const MIN_STATION_ZOOM = 14;
const STATION_RADIUS_PX = 5;

/** Limits the work in a dense view, where the less important pins have no room for a name anyway. */
const MAX_NAMED_MARKER_COUNT = 80;

function listRegionLabels(
  { bounds, zoom }: MapViewport,
  getRegionName: (region: Region) => string,
): LabelCandidate[] {
  return REGIONS.flatMap((region) => {
    const kind = METROPOLITAN_CITIES.some((city) => city === region) ? 'city' : 'province';
    const center = REGION_CENTERS[region];
    const isVisible =
      zoom >= REGION_ZOOMS[kind].min && zoom < REGION_ZOOMS[kind].max && isInBounds(center, bounds);
    return isVisible ? { ...center, key: region, kind, text: getRegionName(region) } : [];
  });
}

function listDistrictLabels(
  { districts, viewport }: BaseMap,
  districtKind: MapDistrict['kind'],
): LabelCandidate[] {
  if (viewport.zoom < MIN_DISTRICT_ZOOMS[districtKind]) return [];
  const kind = districtKind === 'city' && viewport.zoom >= MIN_PROMINENT_CITY_ZOOM ? 'city' : 'district';
  return districts
    .filter((district) => district.kind === districtKind)
    .map(({ id, name, lat, lng }) => ({ key: id, kind, text: name, lat, lng }));
}

function listStationLabels({ stations, viewport }: BaseMap): LabelCandidate[] {
  return stations
    .filter(({ lines }) => viewport.zoom >= (lines.length > 1 ? MIN_TRANSFER_STATION_ZOOM : MIN_STATION_ZOOM))
    .map(({ id, name, lat, lng }) => ({
      key: `station-${id}`,
      kind: 'station',
      text: name,
      lat,
      lng,
      symbolRadius: STATION_RADIUS_PX,
    }));
}

function listMarkerLabels(
  markers: readonly MapPoint[],
  zoom: number,
  importance: Importance,
): LabelCandidate[] {
  if (zoom < MIN_PLACE_ZOOMS[importance]) return [];
  return markers
    .slice(0, MAX_NAMED_MARKER_COUNT)
    .filter(
      (marker) =>
        marker.topPlace.importance === importance && (!isCluster(marker) || isLandmarkCluster(marker, zoom)),
    )
    .map((marker) => ({
      key: marker.topPlace.id,
      kind: 'place',
      text: marker.topPlace.name,
      lat: marker.lat,
      lng: marker.lng,
      symbolRadius: getMarkerDiameter(marker, zoom) / 2,
    }));
}

/** Lists what deserves a label at the zoom of `baseMap`, in order of priority. */
export function listLabelCandidates(
  baseMap: BaseMap,
  markers: readonly MapPoint[],
  getRegionName: (region: Region) => string,
): LabelCandidate[] {
  const { zoom } = baseMap.viewport;
  return [
    ...listRegionLabels(baseMap.viewport, getRegionName),
    ...listDistrictLabels(baseMap, 'city'),
    ...listMarkerLabels(markers, zoom, 3),
    ...listDistrictLabels(baseMap, 'county'),
    ...listDistrictLabels(baseMap, 'borough'),
    ...listStationLabels(baseMap),
    ...listMarkerLabels(markers, zoom, 2),
    ...listMarkerLabels(markers, zoom, 1),
  ];
}
