import { useCallback, useEffect, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERSCAN_PX } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { getDistancePx } from '@/core/map/projection';

import { convertFromPlaneCamera, convertToPlaneCamera, type PlaneCamera } from './map-plane';
import { readCamera, type AnimatedCamera } from './use-animated-camera';

const REST_DELAY_MS = 80;
const MIN_REDRAW_INTERVAL_MS = 200;
const MAX_ZOOM_DRIFT = 0.35;

type CameraReportProps = Pick<MapRendererProps, 'cameraStore' | 'onCameraMove' | 'onCameraRest'>;

/** Whether the edge of what was drawn for `drawn` is about to come into view. */
function needsRedraw(drawn: PlaneCamera, current: PlaneCamera): boolean {
  const panDistancePx = getDistancePx(drawn, current) / current.resolution;
  return (
    panDistancePx > OVERSCAN_PX / 2 ||
    Math.abs(Math.log2(current.resolution / drawn.resolution)) > MAX_ZOOM_DRIFT
  );
}

/** Reports `camera` now and then while it moves, and once when it stops. */
export function useCameraReports(
  camera: AnimatedCamera,
  { cameraStore, onCameraMove, onCameraRest }: CameraReportProps,
): void {
  const lastReportRef = useRef({ camera: convertToPlaneCamera(cameraStore.getState()), timestamp: 0 });
  const restTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleFrame = useCallback(
    (current: PlaneCamera) => {
      function reportCamera(listener: CameraReportProps['onCameraMove']): void {
        lastReportRef.current = { camera: current, timestamp: performance.now() };
        listener(convertFromPlaneCamera(current));
      }

      const { camera: drawn, timestamp } = lastReportRef.current;
      if (performance.now() - timestamp >= MIN_REDRAW_INTERVAL_MS && needsRedraw(drawn, current))
        reportCamera(onCameraMove);
      clearTimeout(restTimerRef.current);
      restTimerRef.current = setTimeout(() => reportCamera(onCameraRest), REST_DELAY_MS);
    },
    [onCameraMove, onCameraRest],
  );

  useAnimatedReaction(
    () => readCamera(camera),
    (current) => scheduleOnRN(handleFrame, current),
  );

  useEffect(() => () => clearTimeout(restTimerRef.current), []);
}
