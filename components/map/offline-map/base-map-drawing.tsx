import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { TILE_EXTENT, type BaseMap, type BaseMapLayer } from '@/core/map/base-map';
import { clampValue } from '@/core/map/camera';
import { projectCoordinates, TILE_SIZE_PX, type Point, type Size } from '@/core/map/projection';

import { useMapColors } from '../use-map-colors';
import { getResolution, projectToPlane } from './map-plane';

const MIN_GRID_ZOOM = 12;
const MIN_SUBWAY_ZOOM = 10;
const SUBWAY_TINT_RATIO = 0.5;
const GRID_SPACING_PX = 64;

/** The drawn area, by its top left corner in world pixels. */
type Frame = Point & Size & Readonly<{ zoom: number }>;

function getFrame({ viewport: { bounds, zoom } }: BaseMap): Frame {
  const { x, y } = projectCoordinates({ lat: bounds.north, lng: bounds.west }, zoom);
  const bottomRight = projectCoordinates({ lat: bounds.south, lng: bounds.east }, zoom);
  return { x, y, zoom, width: Math.round(bottomRight.x - x), height: Math.round(bottomRight.y - y) };
}

/** The map has no streets, so a grid shows movement where nothing else is in view. */
function traceGrid({ x, y, width, height, zoom }: Frame): string {
  const spacing = GRID_SPACING_PX * 2 ** (zoom % 1);
  let pathData = '';
  for (let left = -(x % spacing); left < width; left += spacing) pathData += `M${left} 0V${height}`;
  for (let top = -(y % spacing); top < height; top += spacing) pathData += `M0 ${top}H${width}`;
  return pathData;
}

function traceStations({ stations }: BaseMap, frame: Frame, lineWidth: number): string {
  return stations
    .map((station) => {
      const { x, y } = projectCoordinates(station, frame.zoom);
      const radius = lineWidth * (station.lines.length > 1 ? 1.2 : 0.85);
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - frame.x - radius} ${y - frame.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}

/** Draws one viewport at its own zoom. Android rasterizes an SVG, so this one is never larger than the viewport. */
export const BaseMapDrawing = memo(function BaseMapDrawing({
  baseMap,
}: Readonly<{ baseMap: BaseMap }>): ReactNode {
  const colors = useMapColors();
  const frame = getFrame(baseMap);
  const { width, height, zoom } = frame;
  const { north, west } = baseMap.viewport.bounds;
  const corner = projectToPlane({ lat: north, lng: west });
  const transform = [{ translateX: corner.x }, { translateY: corner.y }, { scale: getResolution(zoom) }];
  const borderWidth = clampValue(zoom / 5 - 0.8, 0.5, 2);
  const subwayWidth = clampValue((zoom - 8) / 2, 1, 4);

  // One layer is drawn for all tiles before the next, because adjacent tiles overlap.
  function drawLayer(layer: BaseMapLayer, pathProps: PathProps, strokeWidthPx = 0): ReactNode {
    return baseMap.shapes
      .filter((shape) => shape.layer === layer)
      .map(({ id, tileZoom, tileX, tileY, color, pathData }) => {
        const tileSize = TILE_SIZE_PX * 2 ** (zoom - tileZoom);
        const scale = tileSize / TILE_EXTENT;
        return (
          <Path
            key={id}
            d={pathData}
            transform={[scale, 0, 0, scale, tileX * tileSize - frame.x, tileY * tileSize - frame.y]}
            fill="none"
            stroke={
              color
                ? interpolateColor(SUBWAY_TINT_RATIO, [0, 1], [color, colors.subwayTint], 'RGB', { gamma: 1 })
                : undefined
            }
            strokeWidth={strokeWidthPx / scale}
            strokeLinejoin="round"
            {...pathProps}
          />
        );
      });
  }

  return (
    <View aria-hidden style={[styles.frame, { width, height, transform, backgroundColor: colors.water }]}>
      <Svg width={width} height={height}>
        {drawLayer('foreign-land', { fill: colors.foreignLand })}
        {drawLayer('land', { fill: colors.land })}
        {zoom >= MIN_GRID_ZOOM && <Path d={traceGrid(frame)} stroke={colors.label} strokeOpacity={0.04} />}
        {drawLayer('district-border', { stroke: colors.districtBorder }, borderWidth)}
        {drawLayer('region-border', { stroke: colors.regionBorder }, 1.3 * borderWidth)}
        {zoom >= MIN_SUBWAY_ZOOM && drawLayer('subway-line', {}, subwayWidth)}
        {baseMap.stations.length > 0 && (
          <Path
            d={traceStations(baseMap, frame, subwayWidth)}
            fill={colors.land}
            stroke={colors.secondaryLabel}
            strokeWidth={subwayWidth / 2.5}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
