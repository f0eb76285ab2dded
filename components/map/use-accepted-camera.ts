import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Camera } from '@/core/map/camera';

/** Follows `cameraStore`, but neither renders for nor returns a camera that `isAccepted` rejects. */
export function useAcceptedCamera(
  cameraStore: StoreApi<Camera>,
  isAccepted: (camera: Camera, previousCamera: Camera) => boolean,
): Camera {
  const [previousCamera, setPreviousCamera] = useState(cameraStore.getState);
  const acceptedCamera = useStore(cameraStore, (camera) =>
    isAccepted(camera, previousCamera) ? camera : previousCamera,
  );
  if (acceptedCamera !== previousCamera) setPreviousCamera(acceptedCamera);
  return acceptedCamera;
}
