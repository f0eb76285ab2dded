import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type AnimatedStyle } from 'react-native-reanimated';

import type { Coordinates } from '@/core/geo/coordinates';
import { SIZE } from '@/core/theme/tokens';

import { projectToPlane } from './map-plane';
import type { AnimatedCamera } from './use-animated-camera';

/** Undoes the scale of the plane. All anchors share this one style. */
const InverseScaleContext = createContext<AnimatedStyle<ViewStyle> | undefined>(undefined);

type PlaneViewProps = Readonly<{ camera: AnimatedCamera; children: ReactNode }>;

/** Shows the plane through `camera`. The plane's origin is the middle of this view. */
export function PlaneView({ camera: { x, y, resolution }, children }: PlaneViewProps): ReactNode {
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / resolution.get() }, { translateX: -x.get() }, { translateY: -y.get() }],
  }));
  const inverseScaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: resolution.get() }] }));

  return (
    <Animated.View style={[styles.plane, cameraStyle]}>
      <InverseScaleContext value={inverseScaleStyle}>{children}</InverseScaleContext>
    </Animated.View>
  );
}

type PlaneAnchorProps = ViewProps & Readonly<{ coordinates: Coordinates }>;

/** Centres its children on `coordinates`, at a size that does not change with the zoom. */
export function PlaneAnchor({ coordinates, style, ...viewProps }: PlaneAnchorProps): ReactNode {
  const { x, y } = projectToPlane(coordinates);
  // Layout rounds `left` and `top` to whole pixels, and the plane's scale would magnify that error.
  return (
    <View style={[styles.position, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <Animated.View style={[styles.content, style, use(InverseScaleContext)]} {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  plane: { flex: 1, pointerEvents: 'box-none' },
  position: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -SIZE.touchTarget / 2,
    pointerEvents: 'box-none',
  },
  content: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
