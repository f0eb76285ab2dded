import type { LatLng, Region as MapRegion } from 'react-native-maps';

import type { Coordinates } from '@/core/geo/coordinates';
import { getViewport, roundZoom, type Camera } from '@/core/map/camera';
import { TILE_SIZE_PX, type Size } from '@/core/map/projection';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToRegion(camera: Camera, size: Size): MapRegion {
  const { south, west, north, east } = getViewport(camera, size).bounds;
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertFromRegion(
  { latitude, longitude, longitudeDelta }: MapRegion,
  { width }: Size,
): Camera {
  return {
    lat: latitude,
    lng: longitude,
    zoom: roundZoom(Math.log2((360 * width) / (TILE_SIZE_PX * longitudeDelta))),
  };
}
