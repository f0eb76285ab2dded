import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/core/map/camera';
import type { Point, Size } from '@/core/map/projection';

import { MAX_PLANE_CAMERA, MIN_PLANE_CAMERA, type PlaneCamera } from './map-plane';
import { animateCamera, readCamera, writeCamera, type AnimatedCamera } from './use-animated-camera';

const DOUBLE_TAP_INTERVAL_MS = 220;
const MAX_TAP_MOVEMENT_PX = 10;
const MAX_DOUBLE_TAP_DISTANCE_PX = 40;
const FLING_DECELERATION = 0.9994;

function panCamera({ x, y, resolution }: PlaneCamera, offsetPx: Point): PlaneCamera {
  'worklet';
  return {
    x: clampValue(x + offsetPx.x * resolution, MIN_PLANE_CAMERA.x, MAX_PLANE_CAMERA.x),
    y: clampValue(y + offsetPx.y * resolution, MIN_PLANE_CAMERA.y, MAX_PLANE_CAMERA.y),
    resolution,
  };
}

/** Magnifies by `scale`. The point at `focalOffset` from the middle of the view stays where it is. */
function zoomCamera(camera: PlaneCamera, scale: number, focalOffset: Point): PlaneCamera {
  'worklet';
  const resolution = clampValue(
    camera.resolution / scale,
    MIN_PLANE_CAMERA.resolution,
    MAX_PLANE_CAMERA.resolution,
  );
  const shiftRatio = camera.resolution / resolution - 1;
  return panCamera(
    { ...camera, resolution },
    { x: focalOffset.x * shiftRatio, y: focalOffset.y * shiftRatio },
  );
}

/** Pan, pinch and double-tap, all on the UI thread. `onTap` receives the camera centred on the tapped point. */
export function createMapGesture(
  camera: AnimatedCamera,
  { width, height }: Size,
  onTap: (target: PlaneCamera) => void,
): ComposedGesture {
  const getOffset = (x: number, y: number): Point => {
    'worklet';
    return { x: x - width / 2, y: y - height / 2 };
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    // Writing a value cancels its animation, so a touch stops a fling.
    .onBegin(() => writeCamera(camera, readCamera(camera)))
    .onChange(({ changeX, changeY }) =>
      writeCamera(camera, panCamera(readCamera(camera), { x: -changeX, y: -changeY })),
    )
    .onEnd(({ velocityX, velocityY }) => {
      const velocity = { x: velocityX, y: velocityY };
      for (const axis of ['x', 'y'] as const) {
        camera[axis].set(
          withDecay({
            // Reanimated ends a decay at a fixed velocity, which therefore stays in screen pixels.
            velocity: -velocity[axis],
            velocityFactor: camera.resolution.get(),
            deceleration: FLING_DECELERATION,
            clamp: [MIN_PLANE_CAMERA[axis], MAX_PLANE_CAMERA[axis]],
          }),
        );
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      writeCamera(camera, zoomCamera(readCamera(camera), scaleChange, getOffset(focalX, focalY))),
    );

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => animateCamera(camera, zoomCamera(readCamera(camera), 2, getOffset(x, y))));

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_MOVEMENT_PX)
    .onStart(({ x, y }) => scheduleOnRN(onTap, panCamera(readCamera(camera), getOffset(x, y))));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
