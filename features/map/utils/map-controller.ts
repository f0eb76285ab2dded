import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import { centerAboveInset, clampCamera, type Camera } from '@/core/map/camera';
import type { MapHandle } from '@/core/map/map-renderer';

/** Less than a pixel at the highest zoom. */
const NEGLIGIBLE_DISTANCE_M = 0.2;

/** Owns the camera of one map, so that it outlives a change of renderer. */
export type MapController = Readonly<{
  /** The camera that the renderer last reported. */
  cameraStore: StoreApi<Camera>;
  setRenderer: (renderer: MapHandle | null) => void;
  reportCamera: (camera: Camera) => void;
  moveCamera: (camera: Camera) => void;
  /** Centres `target` above `bottomInset`, and zooms in to `minZoom` when the camera is further out. */
  centerCamera: (target: Coordinates, minZoom: number, bottomInset?: number) => void;
  changeZoom: (levelCount: number) => void;
}>;

export function createMapController(initialCamera: Camera): MapController {
  const cameraStore = createStore(() => initialCamera);
  let mountedRenderer: MapHandle | null = null;

  function reportCamera(camera: Camera): void {
    const previous = cameraStore.getState();
    if (camera.zoom !== previous.zoom || getDistanceM(previous, camera) > NEGLIGIBLE_DISTANCE_M)
      cameraStore.setState(camera);
  }

  function moveCamera(camera: Camera): void {
    if (mountedRenderer) mountedRenderer.moveCamera(clampCamera(camera));
    else reportCamera(clampCamera(camera));
  }

  return {
    cameraStore,
    reportCamera,
    moveCamera,
    setRenderer(renderer) {
      mountedRenderer = renderer;
    },
    centerCamera({ lat, lng }, minZoom, bottomInset = 0) {
      const zoom = Math.max(minZoom, cameraStore.getState().zoom);
      moveCamera(centerAboveInset({ lat, lng, zoom }, bottomInset));
    },
    changeZoom(levelCount) {
      const camera = cameraStore.getState();
      moveCamera({ ...camera, zoom: Math.round(camera.zoom) + levelCount });
    },
  };
}
