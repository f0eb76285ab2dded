import type { Bounds } from '@/core/geo/coordinates';

import type { MapViewport } from './camera';
import { TILE_SIZE_PX } from './projection';

export const MAX_MARKER_COUNT = 400;

const CELL_SIZE_PX = 48;

/** The cosine of Korea's latitude, which makes a cell square on screen. */
const LATITUDE_RATIO = 0.8;

/** A block of cells, by inclusive column and row. Each cell holds four cells of the next zoom level. */
export type CellGrid = Readonly<{ zoom: number; minX: number; maxX: number; minY: number; maxY: number }>;

export function getCellSizeDegrees(zoom: number): Readonly<{ width: number; height: number }> {
  const width = (360 * CELL_SIZE_PX) / (TILE_SIZE_PX * 2 ** zoom);
  return { width, height: width * LATITUDE_RATIO };
}

/** The cells that cover `viewport`. */
export function getCellGrid({ bounds, zoom: fractionalZoom }: MapViewport): CellGrid {
  const zoom = Math.floor(fractionalZoom);
  const { width, height } = getCellSizeDegrees(zoom);
  return {
    zoom,
    minX: Math.floor(bounds.west / width),
    maxX: Math.floor(bounds.east / width),
    minY: Math.floor(bounds.south / height),
    maxY: Math.floor(bounds.north / height),
  };
}

/** The zoom level of the cells to show in `viewport`. A large view gets larger cells, so that each can have a marker. */
export function getCellZoom(viewport: MapViewport): number {
  const { zoom, minX, maxX, minY, maxY } = getCellGrid(viewport);
  const cellCount = (maxX - minX + 1) * (maxY - minY + 1);
  return cellCount > MAX_MARKER_COUNT ? getCellZoom({ ...viewport, zoom: zoom - 1 }) : zoom;
}

export function getGridBounds({ zoom, minX, maxX, minY, maxY }: CellGrid): Bounds {
  const { width, height } = getCellSizeDegrees(zoom);
  return { south: minY * height, west: minX * width, north: (maxY + 1) * height, east: (maxX + 1) * width };
}
