import { listMapPoints } from '@/core/catalog/map-points';
import type { PlaceFilter } from '@/core/catalog/place-filter';
import type { SqlDatabase } from '@/core/database/sql-database';
import { getBoundsAround, KOREA_BOUNDS, type Bounds } from '@/core/geo/coordinates';
import { REGION_CENTERS, type Region } from '@/core/geo/regions';
import { centerAboveInset, fitCamera, MIN_ZOOM, UNCLUSTERED_ZOOM, type Camera } from '@/core/map/camera';
import { combinePoints, type MapPoint } from '@/core/map/map-point';
import type { Size } from '@/core/map/projection';

export type MapArea = Region | 'country';

export const SEOUL_CAMERA: Camera = { ...REGION_CENTERS.seoul, zoom: 14 };

/** The mainland and Jeju. */
const COUNTRY_BOUNDS: Bounds = { south: 33.2, west: 126.1, north: 38.5, east: 129.5 };

const EMPTY_REGION_RADIUS_M = 40_000;
const MAX_AREA_ZOOM = 11;
const AREA_PADDING_PX = 36;

/** The share of the view that the places of a tapped cluster spread over, which keeps them clear of the controls. */
const CLUSTER_VIEW_RATIO = 0.6;

/** The bounds of the places in `area` that match `filter`. */
export async function readAreaBounds(
  database: SqlDatabase,
  area: MapArea,
  filter: PlaceFilter,
): Promise<Bounds> {
  if (area === 'country') return COUNTRY_BOUNDS;
  const viewport = { bounds: KOREA_BOUNDS, zoom: MIN_ZOOM };
  const points = await listMapPoints(database, viewport, { ...filter, region: area }, 'ko');
  if (points.length === 0) return getBoundsAround(REGION_CENTERS[area], EMPTY_REGION_RADIUS_M);
  return points.reduce(combinePoints).bounds;
}

export function getAreaCamera(bounds: Bounds, { width, height }: Size, bottomInset: number): Camera {
  const camera = fitCamera(bounds, {
    width: width - 2 * AREA_PADDING_PX,
    height: height - bottomInset - 2 * AREA_PADDING_PX,
  });
  return centerAboveInset({ ...camera, zoom: Math.min(camera.zoom, MAX_AREA_ZOOM) }, bottomInset);
}

/** Zooms in by at least one level, and no further than the level at which clustering ends. */
export function getClusterCamera(cluster: MapPoint, currentZoom: number, { width, height }: Size): Camera {
  const camera = fitCamera(cluster.bounds, {
    width: width * CLUSTER_VIEW_RATIO,
    height: height * CLUSTER_VIEW_RATIO,
  });
  return { ...camera, zoom: Math.max(currentZoom + 1, Math.min(camera.zoom, UNCLUSTERED_ZOOM)) };
}
