import { useImperativeHandle, useMemo } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { clampCamera } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { getDistancePx } from '@/core/map/projection';
import { DURATION_MS } from '@/core/theme/tokens';

import { convertToPlaneCamera, type PlaneCamera } from './map-plane';

const CAMERA_TIMING = { duration: DURATION_MS.slow, easing: Easing.out(Easing.cubic) };

export type AnimatedCamera = Readonly<Record<keyof PlaneCamera, SharedValue<number>>>;

export function readCamera(camera: AnimatedCamera): PlaneCamera {
  'worklet';
  return { x: camera.x.get(), y: camera.y.get(), resolution: camera.resolution.get() };
}

export function writeCamera(camera: AnimatedCamera, { x, y, resolution }: PlaneCamera): void {
  'worklet';
  camera.x.set(x);
  camera.y.set(y);
  camera.resolution.set(resolution);
}

/** Reanimated skips the animation when the system reduces motion. */
export function animateCamera(camera: AnimatedCamera, target: PlaneCamera): void {
  'worklet';
  writeCamera(camera, {
    x: withTiming(target.x, CAMERA_TIMING),
    y: withTiming(target.y, CAMERA_TIMING),
    resolution: withTiming(target.resolution, CAMERA_TIMING),
  });
}

/** Holds the camera on the UI thread, and moves it when `ref` is told to. */
export function useAnimatedCamera({
  ref,
  cameraStore,
  size,
}: Pick<MapRendererProps, 'ref' | 'cameraStore' | 'size'>): AnimatedCamera {
  const initial = convertToPlaneCamera(clampCamera(cameraStore.getState()));
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const resolution = useSharedValue(initial.resolution);
  const camera = useMemo(() => ({ x, y, resolution }), [x, y, resolution]);

  useImperativeHandle(ref, () => ({
    moveCamera(targetCamera) {
      const current = readCamera(camera);
      const target = convertToPlaneCamera(clampCamera(targetCamera));
      // A longer flight would cross map that is not drawn.
      const isNear = getDistancePx(current, target) / current.resolution < size.height;
      scheduleOnUI(isNear ? animateCamera : writeCamera, camera, target);
    },
  }));

  return camera;
}
