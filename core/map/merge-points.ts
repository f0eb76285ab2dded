import { UNCLUSTERED_ZOOM } from './camera';
import { combinePoints, isCluster, isLandmarkCluster, type MapPoint } from './map-point';
import { getMarkerDiameter } from './marker-sizes';
import { projectCoordinates, type Point } from './projection';

const MIN_GAP_PX = 4;

/** Clusters start this far apart, which leaves room for labels and for the map itself. */
const CLUSTER_GAP_PX = 30;

type Footprint = Point & Readonly<{ point: MapPoint; radius: number }>;

function createFootprint(point: MapPoint, zoom: number, clusterGapPx: number): Footprint {
  const isLandmark = isLandmarkCluster(point, zoom);
  const { lat, lng } = isLandmark ? point.topPlace : point;
  const { x, y } = projectCoordinates({ lat, lng }, zoom);
  const gapPx = isCluster(point) ? clusterGapPx : MIN_GAP_PX;
  return { x, y, point: { ...point, lat, lng }, radius: (getMarkerDiameter(point, zoom) + gapPx) / 2 };
}

function areOverlapping(a: Footprint, b: Footprint): boolean {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < (a.radius + b.radius) ** 2;
}

function mergePoints(points: readonly MapPoint[], zoom: number, clusterGapPx: number): readonly MapPoint[] {
  const footprints: Footprint[] = [];
  for (const point of points) {
    const footprint = createFootprint(point, zoom, clusterGapPx);
    const index = footprints.findIndex((candidate) => areOverlapping(candidate, footprint));
    const overlapped = footprints[index];
    if (overlapped)
      footprints[index] = createFootprint(combinePoints(overlapped.point, point), zoom, clusterGapPx);
    else footprints.push(footprint);
  }
  if (footprints.length === points.length) return points;
  // A merge moves and enlarges a marker, which can make it overlap another.
  const mergedPoints = footprints.map(({ point }) => point);
  return mergePoints(mergedPoints, zoom, MIN_GAP_PX);
}

/** Merges `points`, best known first, until no two markers overlap at `zoom`. From zoom 15 it merges nothing. */
export function mergeOverlappingPoints(points: readonly MapPoint[], zoom: number): readonly MapPoint[] {
  return zoom >= UNCLUSTERED_ZOOM ? points : mergePoints(points, zoom, CLUSTER_GAP_PX);
}
