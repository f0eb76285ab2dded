import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Coordinates } from '@/core/geo/coordinates';
import { SIZE } from '@/core/theme/tokens';

import { buildScaleTransform, projectToPlane } from './map-plane';
import type { AnimatedCamera } from './use-animated-camera';

const ResolutionContext = createContext<SharedValue<number> | null>(null);

type PlaneViewProps = Readonly<{ camera: AnimatedCamera; children: ReactNode }>;

/** Shows the plane through `camera`. The plane's origin is the middle of this view. */
export function PlaneView({ camera: { x, y, resolution }, children }: PlaneViewProps): ReactNode {
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      ...buildScaleTransform(1 / resolution.get()),
      { translateX: -x.get() },
      { translateY: -y.get() },
    ],
  }));

  return (
    <Animated.View style={[styles.plane, cameraStyle]}>
      <ResolutionContext value={resolution}>{children}</ResolutionContext>
    </Animated.View>
  );
}

type PlaneAnchorProps = ViewProps & Readonly<{ coordinates: Coordinates }>;

/** Centres its children on `coordinates` and undoes the plane's scale, so that they keep their size in a zoom. */
export function PlaneAnchor({ coordinates, style, ...viewProps }: PlaneAnchorProps): ReactNode {
  const { x, y } = projectToPlane(coordinates);
  const resolution = use(ResolutionContext);
  // One animated style for all anchors would mount in quadratic time: each new view updates all the others.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, ...buildScaleTransform(resolution?.get() ?? 1)],
  }));
  return <Animated.View style={[styles.anchor, style, positionStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  plane: { flex: 1, pointerEvents: 'box-none' },
  anchor: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    margin: -SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
