import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { ErrorScreen } from '@/components/navigation/status-screen';
import type { Camera } from '@/core/map/camera';
import { isCluster, listStackedPlaces, type MapPoint } from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';
import type { Size } from '@/core/map/projection';
import { useTheme } from '@/core/theme/use-theme';
import { isLocationGranted } from '@/services/location/location-service';
import { useLocationState } from '@/services/location/use-location-state';

import { PlaceChooser } from './place-chooser';
import type { CatalogMapState } from '../hooks/use-catalog-map';
import { useMapPoints } from '../hooks/use-map-points';
import { getClusterCamera } from '../utils/camera-targets';

type MapCanvasProps = Readonly<{
  Renderer: ComponentType<MapRendererProps>;
  map: CatalogMapState;
  size: Size;
  onCameraRest?: (camera: Camera) => void;
  /** Floats over the map. An error replaces it. */
  children?: ReactNode;
}>;

/** Loads the points for `Renderer` and answers taps on them. It does not render on a pan among loaded points. */
export function MapCanvas({ Renderer, map, size, onCameraRest, children }: MapCanvasProps): ReactNode {
  const { cameraStore, setRenderer, reportCamera, moveCamera } = map.controller;
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const { points, pointsViewport, isError, reloadPoints } = useMapPoints(cameraStore, size, map.filter);
  const showsUserLocation = useLocationState((state) => isLocationGranted(state.permission));
  const [stackedPlaceIds, setStackedPlaceIds] = useState<readonly string[] | null>(null);

  const handlePointPress = useLatestCallback((point: MapPoint) => {
    const { zoom } = cameraStore.getState();
    if (isCluster(point)) {
      map.clearSelection();
      moveCamera(getClusterCamera(point, zoom, size));
      return;
    }
    const stackedPlaces = listStackedPlaces(points, point, zoom);
    if (stackedPlaces.length > 1) setStackedPlaceIds(stackedPlaces.map(({ id }) => id));
    else map.selectPlace(point.topPlace.id);
  });

  const handleCameraRest = useLatestCallback((restingCamera: Camera) => {
    reportCamera(restingCamera);
    onCameraRest?.(restingCamera);
  });

  return (
    <>
      <Renderer
        ref={setRenderer}
        cameraStore={cameraStore}
        size={size}
        bottomInset={bottomInset}
        points={points}
        pointsViewport={pointsViewport}
        selectedPlace={map.selection?.pinnedPlace ?? null}
        showsUserLocation={showsUserLocation}
        onCameraMove={reportCamera}
        onCameraRest={handleCameraRest}
        onPointPress={handlePointPress}
        onBackgroundPress={map.clearSelection}
      />
      {isError ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <ErrorScreen onRetry={reloadPoints} />
        </View>
      ) : (
        children
      )}
      {stackedPlaceIds && (
        <PlaceChooser
          placeIds={stackedPlaceIds}
          onSelect={map.selectPlace}
          onClose={() => setStackedPlaceIds(null)}
        />
      )}
    </>
  );
}
