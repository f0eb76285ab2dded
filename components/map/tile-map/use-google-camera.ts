import { useImperativeHandle, useRef } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Camera } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { DURATION_MS } from '@/core/theme/tokens';

import { convertToLatLng } from './map-region';

type GoogleCamera = Readonly<{ setMap: (map: MapView | null) => void; handleMapReady: () => void }>;

/** Moves Google's camera when `ref` is told to. Google ignores a move before it is ready, so the last one waits. */
export function useGoogleCamera({
  ref,
  cameraStore,
  onCameraRest,
}: Pick<MapRendererProps, 'ref' | 'cameraStore' | 'onCameraRest'>): GoogleCamera {
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const pendingCameraRef = useRef<Camera | null>(cameraStore.getState());

  useImperativeHandle(ref, () => ({
    moveCamera(target) {
      const googleCamera = { center: convertToLatLng(target), zoom: target.zoom };
      if (pendingCameraRef.current) {
        pendingCameraRef.current = target;
        onCameraRest(target);
      } else if (isMotionReduced) {
        mapRef.current?.setCamera(googleCamera);
      } else {
        mapRef.current?.animateCamera(googleCamera, { duration: DURATION_MS.slow });
      }
    },
  }));

  return {
    setMap(map) {
      mapRef.current = map;
    },
    handleMapReady() {
      const target = pendingCameraRef.current;
      pendingCameraRef.current = null;
      if (target) mapRef.current?.setCamera({ center: convertToLatLng(target), zoom: target.zoom });
    },
  };
}
