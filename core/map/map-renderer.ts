import type { Ref } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { Camera, MapViewport } from './camera';
import type { MapPlace, MapPoint } from './map-point';
import type { Size } from './projection';

export type MapHandle = Readonly<{ moveCamera: (camera: Camera) => void }>;

/** The props of both the tile map and the offline map. */
export type MapRendererProps = Readonly<{
  ref: Ref<MapHandle>;
  /** The camera last reported. A renderer starts there, and afterwards moves only through `ref` and gestures. */
  cameraStore: StoreApi<Camera>;
  size: Size;
  /** The height that the tab bar and the mini player cover. Map credits stay above it. */
  bottomInset: number;
  /** Grid cells below zoom 15 and single places from there, best known first. Most lie outside the view. */
  points: readonly MapPoint[];
  /** The area and zoom level that `points` were read for. It trails the camera while a query runs. */
  pointsViewport: MapViewport;
  selectedPlace: MapPlace | null;
  showsUserLocation: boolean;
  /** Called during a move, when the view needs content for a new area or zoom. */
  onCameraMove: (camera: Camera) => void;
  onCameraRest: (camera: Camera) => void;
  onPointPress: (point: MapPoint) => void;
  onBackgroundPress: () => void;
}>;
