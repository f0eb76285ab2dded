import type { Category, Importance } from '@/core/catalog/place-attributes';
import { isInBounds, type Bounds, type Coordinates } from '@/core/geo/coordinates';

import { MAX_MARKER_COUNT } from './cell-grid';
import { getDistancePx, projectCoordinates } from './projection';

export type MapPlace = Coordinates &
  Readonly<{ id: string; name: string; category: Category; importance: Importance }>;

/** One marker: a single place, or a cluster at the centroid of its places. */
export type MapPoint = Coordinates &
  Readonly<{
    placeCount: number;
    categoryCounts: Readonly<Record<Category, number>>;
    bounds: Bounds;
    /** The best-known of its places. No two points share one, so its id also identifies the point. */
    topPlace: MapPlace;
  }>;

const MIN_LANDMARK_ZOOM = 11;

/** Pins closer than this cover each other too much for a finger to choose between them. */
const STACK_DISTANCE_PX = 14;

export function createPlacePoint(place: MapPlace): MapPoint {
  const { lat, lng } = place;
  return {
    lat,
    lng,
    placeCount: 1,
    categoryCounts: { nature: 0, history: 0, culture: 0, festival: 0, [place.category]: 1 },
    bounds: { south: lat, west: lng, north: lat, east: lng },
    topPlace: place,
  };
}

export function isCluster(point: MapPoint): boolean {
  return point.placeCount > 1;
}

/** At city zoom the offline map draws such a cluster as the pin of its must-see place, with a count badge. */
export function isLandmarkCluster(point: MapPoint, zoom: number): boolean {
  return zoom >= MIN_LANDMARK_ZOOM && isCluster(point) && point.topPlace.importance === 3;
}

export function isRingCluster(point: MapPoint, zoom: number): boolean {
  return isCluster(point) && !isLandmarkCluster(point, zoom);
}

/** The points to mount as markers. `points` are best known first, so the least known wait for the next zoom level. */
export function listVisiblePoints(points: readonly MapPoint[], bounds: Bounds): MapPoint[] {
  return points.filter((point) => isInBounds(point, bounds)).slice(0, MAX_MARKER_COUNT);
}

/** The selected place has a pin of its own, which replaces the ordinary one. */
export function excludeSelectedPin(points: readonly MapPoint[], selectedPlace: MapPlace | null): MapPoint[] {
  return points.filter((point) => isCluster(point) || point.topPlace.id !== selectedPlace?.id);
}

/** The cluster of both points. It keeps the top place of `first`. */
export function combinePoints(first: MapPoint, second: MapPoint): MapPoint {
  const placeCount = first.placeCount + second.placeCount;
  return {
    lat: (first.lat * first.placeCount + second.lat * second.placeCount) / placeCount,
    lng: (first.lng * first.placeCount + second.lng * second.placeCount) / placeCount,
    placeCount,
    categoryCounts: {
      nature: first.categoryCounts.nature + second.categoryCounts.nature,
      history: first.categoryCounts.history + second.categoryCounts.history,
      culture: first.categoryCounts.culture + second.categoryCounts.culture,
      festival: first.categoryCounts.festival + second.categoryCounts.festival,
    },
    bounds: {
      south: Math.min(first.bounds.south, second.bounds.south),
      west: Math.min(first.bounds.west, second.bounds.west),
      north: Math.max(first.bounds.north, second.bounds.north),
      east: Math.max(first.bounds.east, second.bounds.east),
    },
    topPlace: first.topPlace,
  };
}

/** The places whose pins lie on the pin of `target` at `zoom`, its own included. */
export function listStackedPlaces(points: readonly MapPoint[], target: MapPoint, zoom: number): MapPlace[] {
  const targetPosition = projectCoordinates(target, zoom);
  return points
    .filter(
      (point) =>
        !isCluster(point) &&
        getDistancePx(projectCoordinates(point, zoom), targetPosition) < STACK_DISTANCE_PX,
    )
    .map((point) => point.topPlace);
}
