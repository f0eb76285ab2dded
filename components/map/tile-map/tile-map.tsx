import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { PROVIDER_GOOGLE } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { useTheme } from '@/core/theme/use-theme';

import { GOOGLE_MAP_STYLES } from './google-map-styles';
import { convertFromRegion, convertToRegion } from './map-region';
import { MarkerLayer } from './marker-layer';
import { useGoogleCamera } from './use-google-camera';
import { useMergedCells } from './use-merged-cells';

export function TileMap(props: MapRendererProps): ReactNode {
  const {
    cameraStore,
    size,
    bottomInset,
    selectedPlace,
    showsUserLocation,
    onCameraRest,
    onPointPress,
    onBackgroundPress,
  } = props;
  const { scheme } = useTheme();
  const { setMap, handleMapReady } = useGoogleCamera(props);
  const { merged, cells, clusteringProps } = useMergedCells(props);

  // After a merge the library renders once more by the indexes of the cells, so the layer takes none of them.
  const children = useMemo(
    () => [
      <MarkerLayer
        key="markers"
        {...merged}
        cameraStore={cameraStore}
        size={size}
        selectedPlace={selectedPlace}
        onPointPress={onPointPress}
      />,
      cells,
    ],
    [cells, merged, cameraStore, size, selectedPlace, onPointPress],
  );

  return (
    <ClusteredMapView
      testID="tile-map"
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      customMapStyle={GOOGLE_MAP_STYLES[scheme]}
      userInterfaceStyle={scheme}
      // Equal padding lifts Google's logo and keeps the camera at the middle of the view.
      mapPadding={{ top: bottomInset, bottom: bottomInset, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      initialRegion={convertToRegion(cameraStore.getState(), {
        ...size,
        height: size.height - 2 * bottomInset,
      })}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={showsUserLocation}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(region) => onCameraRest(convertFromRegion(region, size))}
      // Android reports a marker press to the map as well.
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onBackgroundPress()}
      // The library's types call the map a ref.
      mapRef={(map) => setMap(map as unknown as MapView | null)}
      {...clusteringProps}
      spiralEnabled={false}
      animationEnabled={false}
      renderCluster={() => null}
    >
      {children}
    </ClusteredMapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
