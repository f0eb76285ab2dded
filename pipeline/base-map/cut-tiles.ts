import { range } from 'es-toolkit';
import createTileIndex from 'geojson-vt';

import { KOREA_BOUNDS } from '@/core/geo/coordinates';
import {
  getTileRange,
  TILE_EXTENT,
  TILE_ZOOMS,
  type BaseMapLayer,
  type BaseMapShape,
} from '@/core/map/base-map';

import type { BaseMapFeature } from './base-map-feature';

/** A tile is drawn 512 to 2,048 px wide, so simplification moves a line by 0.3 to 1.25 px. */
const TOLERANCE_UNITS = 10;

/** Adjacent tiles overlap by this much, so that no seam shows between them. */
const BUFFER_UNITS = 128;

/** The camera stays inside `KOREA_BOUNDS`, but the view reaches this many tiles further. */
const MARGIN_TILE_COUNT = 2;

const POLYGON_TYPE = 3;

const MIN_TILE_ZOOMS: Partial<Record<BaseMapLayer, number>> = { 'district-border': 6, 'subway-line': 8 };

type TileLine = readonly (readonly [x: number, y: number])[];

/** Relative coordinates keep the path data short. */
function formatLine(line: TileLine): string {
  return line
    .map(([x, y], index) => {
      const previous = line[index - 1];
      return previous ? `l${x - previous[0]} ${y - previous[1]}` : `M${x} ${y}`;
    })
    .join('');
}

function formatPathData({ geometry, type }: createTileIndex.Feature): string {
  // The package's types describe only point geometry.
  const lines = geometry as unknown as TileLine[];
  return lines.map((line) => formatLine(line) + (type === POLYGON_TYPE ? 'Z' : '')).join('');
}

/** Simplifies `features` for each zoom band and cuts them into the tiles around Korea. */
export function cutTiles(features: BaseMapFeature[]): BaseMapShape[] {
  const tileIndex = createTileIndex(
    { type: 'FeatureCollection', features },
    // Tiles at `maxZoom` are not simplified, since they are drawn up to street level.
    {
      extent: TILE_EXTENT,
      tolerance: TOLERANCE_UNITS,
      buffer: BUFFER_UNITS,
      maxZoom: Math.max(...TILE_ZOOMS),
    },
  );

  function listTileShapes(tileZoom: number, tileX: number, tileY: number): BaseMapShape[] {
    return (tileIndex.getTile(tileZoom, tileX, tileY)?.features ?? []).flatMap((feature) => {
      const { layer, color } = feature.tags as BaseMapFeature['properties'];
      if (tileZoom < (MIN_TILE_ZOOMS[layer] ?? 0)) return [];
      return { tileZoom, tileX, tileY, layer, color, pathData: formatPathData(feature) };
    });
  }

  return TILE_ZOOMS.flatMap((tileZoom) => {
    const { minX, maxX, minY, maxY } = getTileRange(KOREA_BOUNDS, tileZoom);
    return range(minX - MARGIN_TILE_COUNT, maxX + MARGIN_TILE_COUNT + 1).flatMap((tileX) =>
      range(minY - MARGIN_TILE_COUNT, maxY + MARGIN_TILE_COUNT + 1).flatMap((tileY) =>
        listTileShapes(tileZoom, tileX, tileY),
      ),
    );
  });
}
