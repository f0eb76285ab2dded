import isEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, type LatLng, type MapMarker } from 'react-native-maps';

import type { Coordinates } from '@/core/geo/coordinates';
import { isCluster, type MapPlace, type MapPoint } from '@/core/map/map-point';
import { SIZE, SPACING } from '@/core/theme/tokens';

import { ClusterRing } from '../cluster-ring';
import { describePoint } from '../describe-point';
import { PIN_IMAGES } from './pin-images';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** A pin's z-index is its importance. */
const CLUSTER_Z_INDEX = 4;
const SELECTED_Z_INDEX = 5;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

type TileMarkerProps = Readonly<{ point: MapPoint; t: TFunction; onPress: (point: MapPoint) => void }>;

export const TileMarker = memo(function TileMarker({ point, t, onPress }: TileMarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  const { category, importance } = point.topPlace;
  const sharedProps = {
    testID: 'map-marker',
    accessibilityLabel: describePoint(t, point),
    coordinate: convertToLatLng(point),
    anchor: CENTER_ANCHOR,
    tracksViewChanges: false,
    stopPropagation: true,
    onPress: () => onPress(point),
  };

  if (!isCluster(point))
    return <Marker {...sharedProps} image={PIN_IMAGES[category][importance]} zIndex={importance} />;
  return (
    <Marker {...sharedProps} ref={markerRef} zIndex={CLUSTER_Z_INDEX}>
      {/* Google shows a bitmap of this view. The key lays it out anew, and so redraws it, when a count changes. */}
      <View
        key={Object.values(point.categoryCounts).join()}
        collapsable={false}
        onLayout={() => markerRef.current?.redraw()}
        style={styles.cluster}
      >
        <ClusterRing point={point} />
      </View>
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
    padding: SPACING.xxs,
  },
});
