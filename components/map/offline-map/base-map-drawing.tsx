import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getTileZoom, type BaseMap } from '@/core/map/base-map';
import { projectCoordinates, type Point, type Size } from '@/core/map/projection';

import { useMapColors } from '../use-map-colors';
import { buildScaleTransform, getResolution, projectToPlane } from './map-plane';
import { getPixelsPerUnit, getShapeOrigin, getSubwayWidthPx, ShapePath } from './shape-path';

const MIN_GRID_ZOOM = 12;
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
  const transform = [
    { translateX: corner.x },
    { translateY: corner.y },
    ...buildScaleTransform(getResolution(zoom)),
  ];
  const subwayWidth = getSubwayWidthPx(zoom);
  const origin = getShapeOrigin(getTileZoom(zoom));
  const scale = getPixelsPerUnit(getTileZoom(zoom), zoom);

  return (
    <View aria-hidden style={[styles.frame, { width, height, transform, backgroundColor: colors.water }]}>
      <Svg width={width} height={height}>
        <G transform={[scale, 0, 0, scale, origin.x * scale - frame.x, origin.y * scale - frame.y]}>
          {baseMap.shapes.map((shape) => (
            <ShapePath key={shape.id} shape={shape} zoom={zoom} />
          ))}
        </G>
        {zoom >= MIN_GRID_ZOOM && <Path d={traceGrid(frame)} stroke={colors.label} strokeOpacity={0.04} />}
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
