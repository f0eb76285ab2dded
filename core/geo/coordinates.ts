export type Coordinates = Readonly<{ lat: number; lng: number }>;

export type Bounds = Readonly<{ south: number; west: number; north: number; east: number }>;

const EARTH_RADIUS_M = 6_371_008.8;

/** Covers South Korea with Marado, Baengnyeongdo and Dokdo. */
export const KOREA_BOUNDS: Bounds = { south: 33, west: 124.5, north: 38.7, east: 132 };

/** The corner of `KOREA_BOUNDS` that holds Tsushima, Kyushu and western Honshu. */
const JAPAN_BOUNDS: Bounds = { south: 33, west: 128.95, north: 34.85, east: 132 };

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const cosineProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm)));
}

/** Returns bounds that contain every point within `radiusM` of `center`. Does not wrap at the antimeridian. */
export function getBoundsAround(center: Coordinates, radiusM: number): Bounds {
  const latitudeDelta = radiusM / (EARTH_RADIUS_M * convertToRadians(1));
  const polewardLatitude = Math.min(90, Math.abs(center.lat) + latitudeDelta);
  const longitudeDelta = Math.min(360, latitudeDelta / Math.cos(convertToRadians(polewardLatitude)));
  return {
    south: center.lat - latitudeDelta,
    west: center.lng - longitudeDelta,
    north: center.lat + latitudeDelta,
    east: center.lng + longitudeDelta,
  };
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function isInKorea(coordinates: Coordinates): boolean {
  return isInBounds(coordinates, KOREA_BOUNDS) && !isInBounds(coordinates, JAPAN_BOUNDS);
}
