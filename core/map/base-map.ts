import type { SubwayStation } from '@/core/catalog/subway-stations';
import type { Bounds, Coordinates } from '@/core/geo/coordinates';

import type { MapViewport } from './camera';
import { projectCoordinates, TILE_SIZE_PX } from './projection';

/** In drawing order. */
export const BASE_MAP_LAYERS = [
  'foreign-land',
  'land',
  'district-border',
  'region-border',
  'subway-line',
] as const;

export type BaseMapLayer = (typeof BASE_MAP_LAYERS)[number];

/** Path coordinates run from 0 to this value across a tile. */
export const TILE_EXTENT = 16_384;

/** One set of tiles per zoom band. A set is drawn from one level above its own zoom until the next takes over. */
export const TILE_ZOOMS = [4, 6, 8, 10] as const;

export function getTileZoom(zoom: number): number {
  return Math.max(TILE_ZOOMS[0], ...TILE_ZOOMS.filter((tileZoom) => tileZoom + 1 <= zoom));
}

/** The first and last column and row of the tiles that cover `bounds`. */
export function getTileRange(
  bounds: Bounds,
  tileZoom: number,
): Record<'minX' | 'maxX' | 'minY' | 'maxY', number> {
  const topLeft = projectCoordinates({ lat: bounds.north, lng: bounds.west }, tileZoom);
  const bottomRight = projectCoordinates({ lat: bounds.south, lng: bounds.east }, tileZoom);
  return {
    minX: Math.floor(topLeft.x / TILE_SIZE_PX),
    maxX: Math.floor(bottomRight.x / TILE_SIZE_PX),
    minY: Math.floor(topLeft.y / TILE_SIZE_PX),
    maxY: Math.floor(bottomRight.y / TILE_SIZE_PX),
  };
}

/** The part of a layer that lies in one tile, as SVG path data. Only a subway line has its own `color`. */
export type BaseMapShape = Readonly<{
  tileZoom: number;
  tileX: number;
  tileY: number;
  layer: BaseMapLayer;
  color: string | null;
  pathData: string;
}>;

/** A `borough` is a district of a metropolitan city. */
export type MapDistrict = Coordinates &
  Readonly<{ id: string; name: string; kind: 'city' | 'county' | 'borough' }>;

/** What the offline map draws under the markers of one viewport. */
export type BaseMap = Readonly<{
  viewport: MapViewport;
  shapes: readonly (BaseMapShape & Readonly<{ id: number }>)[];
  districts: readonly MapDistrict[];
  stations: readonly SubwayStation[];
}>;
