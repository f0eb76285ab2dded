import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/primitives/toast-store';
import { isInKorea } from '@/core/geo/coordinates';
import { UNCLUSTERED_ZOOM } from '@/core/map/camera';
import { isLocationGranted } from '@/services/location/location-service';
import { useEnableLocation } from '@/services/location/use-enable-location';
import { useLocationState } from '@/services/location/use-location-state';
import { useRuntime } from '@/services/runtime/runtime-context';

import { SEOUL_CAMERA } from '../utils/camera-targets';
import type { MapController } from '../utils/map-controller';

/** Returns the action of the location button. With `startsOnUser`, the first fix in Korea also centres the map. */
export function useLocateUser(controller: MapController, startsOnUser: boolean): () => void {
  const { t } = useTranslation();
  const { locationStore } = useRuntime();
  const showToast = useShowToast();
  const enableLocation = useEnableLocation();
  const hasFix = useLocationState((state) => state.fix !== null);
  // A late fix centres the map only when the camera has not moved since the wait began.
  const [waitingCamera, setWaitingCamera] = useState(startsOnUser ? controller.cameraStore.getState() : null);

  useEffect(() => {
    const { fix } = locationStore.getState();
    if (fix && isInKorea(fix) && waitingCamera === controller.cameraStore.getState())
      controller.centerCamera(fix, SEOUL_CAMERA.zoom);
  }, [hasFix, waitingCamera, controller, locationStore]);

  async function locateUser(): Promise<void> {
    const { fix, permission } = locationStore.getState();
    if (fix && isInKorea(fix)) return controller.centerCamera(fix, UNCLUSTERED_ZOOM);
    if (fix) return showToast({ message: t('map.outsideKorea') });

    setWaitingCamera(controller.cameraStore.getState());
    if (isLocationGranted(permission)) showToast({ message: t('map.noFix') });
    else await enableLocation();
  }

  return useMutation({ mutationFn: locateUser }).mutate;
}
