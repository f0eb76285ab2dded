import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isCluster, type MapPlace, type MapPoint } from '@/core/map/map-point';
import { SPACING } from '@/core/theme/tokens';

import { ClusterRing } from '../cluster-ring';
import { PlaceCount } from '../place-count';
import type { PointDescriber } from '../use-point-describer';
import { PlacePin } from './place-pin';
import { PlaneAnchor } from './plane-view';

const BADGE_MIN_WIDTH = 18;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type PointMarkerProps = Readonly<{
  point: MapPoint;
  isLandmark: boolean;
  describePoint: PointDescriber;
  onActivate: (point: MapPoint) => void;
}>;

/** Serves screen readers only: the map's tap gesture handles touches, and picks the nearest marker. */
export const PointMarker = memo(function PointMarker({
  point,
  isLandmark,
  describePoint,
  onActivate,
}: PointMarkerProps): ReactNode {
  return (
    <PlaneAnchor
      coordinates={point}
      testID="map-marker"
      accessible
      role="button"
      aria-label={describePoint(point)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(point)}
      style={styles.target}
    >
      {isCluster(point) && !isLandmark ? <ClusterRing point={point} /> : <PlacePin place={point.topPlace} />}
      {isLandmark && <PlaceCount count={point.placeCount} style={styles.badge} />}
    </PlaneAnchor>
  );
}, isEqual);

export function SelectedPin({ place }: Readonly<{ place: MapPlace }>): ReactNode {
  return (
    <PlaneAnchor coordinates={place} testID="selected-pin" aria-hidden>
      <PlacePin place={place} isSelected />
    </PlaneAnchor>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACING.xxs / 2,
    left: -SPACING.xxs,
    minWidth: BADGE_MIN_WIDTH,
    paddingHorizontal: SPACING.xxs,
  },
  target: { pointerEvents: 'box-only' },
});
