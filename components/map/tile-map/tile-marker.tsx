import isEqual from 'fast-deep-equal';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import { isCluster, type MapPlace, type MapPoint } from '@/core/map/map-point';
import { SIZE } from '@/core/theme/tokens';

import type { PointDescriber } from '../use-point-describer';
import { CountDisc } from './count-disc';
import { convertToLatLng } from './map-region';
import { PIN_IMAGES } from './pin-images';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** A pin's z-index is its importance. */
const CLUSTER_Z_INDEX = 4;
const SELECTED_Z_INDEX = 5;

type TileMarkerProps = Readonly<{
  point: MapPoint;
  describePoint: PointDescriber;
  onPress: (point: MapPoint) => void;
}>;

export const TileMarker = memo(function TileMarker({
  point,
  describePoint,
  onPress,
}: TileMarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  const { category, importance } = point.topPlace;
  const isPin = !isCluster(point);

  return (
    <Marker
      ref={markerRef}
      testID="map-marker"
      accessibilityLabel={describePoint(point)}
      coordinate={convertToLatLng(point)}
      anchor={CENTER_ANCHOR}
      image={isPin ? PIN_IMAGES[category][importance] : undefined}
      zIndex={isPin ? importance : CLUSTER_Z_INDEX}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(point)}
    >
      {!isPin && (
        // Google shows a bitmap of this view. The key lays it out anew, and so redraws it, when a count changes.
        <View
          key={Object.values(point.categoryCounts).join()}
          collapsable={false}
          onLayout={() => markerRef.current?.redraw()}
          style={styles.cluster}
        >
          <CountDisc point={point} />
        </View>
      )}
    </Marker>
  );
}, isEqual);

export function SelectedTileMarker({ place }: Readonly<{ place: MapPlace }>): ReactNode {
  return (
    <Marker
      testID="selected-pin"
      accessibilityLabel={place.name}
      coordinate={convertToLatLng(place)}
      image={PIN_IMAGES[place.category].selected}
      tracksViewChanges={false}
      stopPropagation
      zIndex={SELECTED_Z_INDEX}
    />
  );
}

const styles = StyleSheet.create({
  cluster: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
