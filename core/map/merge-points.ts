import { UNCLUSTERED_ZOOM } from './camera';
import { combinePoints, isCluster, type MapPoint } from './map-point';
import { getMarkerDiameter } from './marker-sizes';
import { projectCoordinates, type Point } from './projection';

/** Free space around a marker. A cluster keeps more, which leaves room for labels and for the map itself. */
const PIN_CLEARANCE_PX = 1;
const CLUSTER_CLEARANCE_PX = 16;

type Footprint = Point & Readonly<{ point: MapPoint; radius: number }>;

function createFootprint(point: MapPoint, zoom: number): Footprint {
  const { x, y } = projectCoordinates(point, zoom);
  const clearance = isCluster(point) ? CLUSTER_CLEARANCE_PX : PIN_CLEARANCE_PX;
  return { x, y, point, radius: getMarkerDiameter(point) / 2 + clearance };
}

function areOverlapping(a: Footprint, b: Footprint): boolean {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < (a.radius + b.radius) ** 2;
}

function mergeFootprints(footprints: readonly Footprint[], zoom: number): readonly Footprint[] {
  const merged: Footprint[] = [];
  for (const footprint of footprints) {
    const index = merged.findIndex((candidate) => areOverlapping(candidate, footprint));
    const overlapped = merged[index];
    if (overlapped) merged[index] = createFootprint(combinePoints(overlapped.point, footprint.point), zoom);
    else merged.push(footprint);
  }
  // A merge moves and enlarges a marker, which can make it overlap another.
  return merged.length === footprints.length ? merged : mergeFootprints(merged, zoom);
}

/** Merges `points`, best known first, until no two markers overlap at `zoom`. From zoom 15 it merges nothing. */
export function mergeOverlappingPoints(points: readonly MapPoint[], zoom: number): readonly MapPoint[] {
  if (zoom >= UNCLUSTERED_ZOOM) return points;
  const footprints = points.map((point) => createFootprint(point, zoom));
  return mergeFootprints(footprints, zoom).map(({ point }) => point);
}
