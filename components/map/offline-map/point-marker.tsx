import isEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { isCluster, type MapPlace, type MapPoint } from '@/core/map/map-point';
import { PIN_DIAMETERS_PX, PIN_MARGIN_PX, SELECTED_PIN_SIZE } from '@/core/map/marker-sizes';

import { ClusterRing } from '../cluster-ring';
import { describePoint } from '../describe-point';
import { PIN_IMAGES } from '../pin-images';
import { PlaneAnchor } from './plane-view';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type PointMarkerProps = Readonly<{ point: MapPoint; t: TFunction; onActivate: (point: MapPoint) => void }>;

/** Serves screen readers only: the map's tap gesture handles touches, and picks the nearest marker. */
export const PointMarker = memo(function PointMarker({ point, t, onActivate }: PointMarkerProps): ReactNode {
  const { category, importance } = point.topPlace;
  const imageSize = PIN_DIAMETERS_PX[importance] + 2 * PIN_MARGIN_PX;
  return (
    <PlaneAnchor
      coordinates={point}
      testID="map-marker"
      accessible
      role="button"
      aria-label={describePoint(t, point)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(point)}
      style={styles.target}
    >
      {isCluster(point) ? (
        <ClusterRing point={point} />
      ) : (
        <Image
          source={PIN_IMAGES[category][importance]}
          fadeDuration={0}
          style={{ width: imageSize, height: imageSize }}
        />
      )}
    </PlaneAnchor>
  );
}, isEqual);

export function SelectedPin({ place }: Readonly<{ place: MapPlace }>): ReactNode {
  return (
    <PlaneAnchor coordinates={place} testID="selected-pin" aria-hidden>
      <Image source={PIN_IMAGES[place.category].selected} fadeDuration={0} style={styles.selectedPin} />
    </PlaneAnchor>
  );
}

const styles = StyleSheet.create({
  target: { pointerEvents: 'box-only' },
  selectedPin: { ...SELECTED_PIN_SIZE, position: 'absolute', bottom: '50%' },
});
