import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { KOREA_BOUNDS } from '@/core/geo/coordinates';
import { getTileRange, TILE_EXTENT, type BaseMapShape } from '@/core/map/base-map';
import { clampValue } from '@/core/map/camera';
import { TILE_SIZE_PX, type Point } from '@/core/map/projection';
import type { MapColors } from '@/core/theme/map-colors';

import { useMapColors } from '../use-map-colors';

const SUBWAY_TINT_RATIO = 0.5;
const REGION_BORDER_WIDTH_RATIO = 1.3;

/** Shapes are positioned from Korea's first tile, since world coordinates exceed the precision of native floats. */
export function getShapeOrigin(tileZoom: number): Point {
  const { minX, minY } = getTileRange(KOREA_BOUNDS, tileZoom);
  return { x: minX * TILE_EXTENT, y: minY * TILE_EXTENT };
}

export function getPixelsPerUnit(tileZoom: number, zoom: number): number {
  return (TILE_SIZE_PX * 2 ** (zoom - tileZoom)) / TILE_EXTENT;
}

export function getSubwayWidthPx(zoom: number): number {
  return clampValue((zoom - 8) / 2, 1, 4);
}

function getPaint({ layer, color, tileZoom }: BaseMapShape, zoom: number, colors: MapColors): PathProps {
  const borderWidthPx = clampValue(zoom / 5 - 0.8, 0.5, 2);
  const createStroke = (stroke: string, widthPx: number): PathProps => ({
    fill: 'none',
    stroke,
    strokeWidth: widthPx / getPixelsPerUnit(tileZoom, zoom),
    strokeLinejoin: 'round',
  });

  switch (layer) {
    case 'foreign-land':
      return { fill: colors.foreignLand };
    case 'land':
      return { fill: colors.land };
    case 'district-border':
      return createStroke(colors.districtBorder, borderWidthPx);
    case 'region-border':
      return createStroke(colors.regionBorder, borderWidthPx * REGION_BORDER_WIDTH_RATIO);
    case 'subway-line': {
      const colorRange = [color ?? colors.secondaryLabel, colors.subwayTint];
      const stroke = interpolateColor(SUBWAY_TINT_RATIO, [0, 1], colorRange, 'RGB', { gamma: 1 });
      return createStroke(stroke, getSubwayWidthPx(zoom));
    }
  }
}

type ShapePathProps = Readonly<{ shape: BaseMapShape; zoom: number }>;

/** Draws `shape` in tile units from `getShapeOrigin`, so a pan does not render it again. */
export const ShapePath = memo(function ShapePath({ shape, zoom }: ShapePathProps): ReactNode {
  const origin = getShapeOrigin(shape.tileZoom);
  return (
    <Path
      d={shape.pathData}
      transform={[1, 0, 0, 1, shape.tileX * TILE_EXTENT - origin.x, shape.tileY * TILE_EXTENT - origin.y]}
      {...getPaint(shape, zoom, useMapColors())}
    />
  );
}, isEqual);
