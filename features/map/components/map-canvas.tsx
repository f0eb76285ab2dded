import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { ErrorState } from '@/components/primitives/status-views';
import { listMapPoints } from '@/core/catalog/map-points';
import { getViewport, OVERSCAN_PX, type Camera } from '@/core/map/camera';
import { isCluster, listStackedPlaces, type MapPoint } from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';
import type { Size } from '@/core/map/projection';
import { useTheme } from '@/core/theme/use-theme';
import { isLocationGranted } from '@/services/location/location-service';
import { useLocationState } from '@/services/location/use-location-state';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { PlaceChooser } from './place-chooser';
import type { CatalogMapState } from '../hooks/use-catalog-map';
import { getClusterCamera } from '../utils/camera-targets';

const NO_POINTS: readonly MapPoint[] = [];

type MapCanvasProps = Readonly<{
  Renderer: ComponentType<MapRendererProps>;
  map: CatalogMapState;
  size: Size;
  onCameraRest?: (camera: Camera) => void;
}>;

/** Loads the points in view for `Renderer` and answers taps on them. Nothing above it renders on a pan. */
export function MapCanvas({ Renderer, map, size, onCameraRest }: MapCanvasProps): ReactNode {
  const { cameraStore, setRenderer, reportCamera, moveCamera } = map.controller;
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const camera = useStore(cameraStore);
  const showsUserLocation = useLocationState((state) => isLocationGranted(state.permission));
  const [stackedPlaceIds, setStackedPlaceIds] = useState<readonly string[] | null>(null);

  const viewport = getViewport(camera, size, OVERSCAN_PX);
  const { data, isError, refetch } = useCatalogQuery(
    ['map-points', viewport, map.filter],
    async (database, language) => ({
      points: await listMapPoints(database, viewport, map.filter, language),
      zoom: viewport.zoom,
    }),
    { keepsPreviousData: true },
  );
  const points = data?.points ?? NO_POINTS;

  const handlePointPress = useLatestCallback((point: MapPoint) => {
    if (isCluster(point)) {
      map.clearSelection();
      moveCamera(getClusterCamera(point, camera.zoom, size));
      return;
    }
    const stackedPlaces = listStackedPlaces(points, point, camera.zoom);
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
        camera={camera}
        size={size}
        bottomInset={bottomInset}
        points={points}
        pointsZoom={data?.zoom ?? camera.zoom}
        selectedPlace={map.selection?.pinnedPlace ?? null}
        showsUserLocation={showsUserLocation}
        onCameraMove={reportCamera}
        onCameraRest={handleCameraRest}
        onPointPress={handlePointPress}
        onBackgroundPress={map.clearSelection}
      />
      {isError && (
        // Covers the floating controls, which would overlap its button.
        <View style={[StyleSheet.absoluteFill, { zIndex: 1, backgroundColor: colors.background }]}>
          <ErrorState onRetry={() => void refetch()} />
        </View>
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
