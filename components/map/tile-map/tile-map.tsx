import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { PROVIDER_GOOGLE } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { useTheme } from '@/core/theme/use-theme';

import { GOOGLE_MAP_STYLES } from './google-map-styles';
import { convertFromRegion, convertToRegion } from './map-region';
import { useGoogleCamera } from './use-google-camera';
import { useMarkerChildren } from './use-marker-children';

const CLUSTER_RADIUS_PX = 48;

export function TileMap(props: MapRendererProps): ReactNode {
  const { camera, size, bottomInset, pointsZoom, showsUserLocation, onCameraRest, onBackgroundPress } = props;
  const { scheme } = useTheme();
  const { setMap, handleMapReady } = useGoogleCamera(props);
  const { children, clusterIndexRef } = useMarkerChildren(props);
  // Each zoom level has its own cells, so one level of the index is enough. The library's zoom is one lower.
  const clusterZoom = Math.floor(pointsZoom) - 1;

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
      initialRegion={convertToRegion(camera, { ...size, height: size.height - 2 * bottomInset })}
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
      superClusterRef={clusterIndexRef}
      radius={CLUSTER_RADIUS_PX}
      minZoom={clusterZoom}
      maxZoom={clusterZoom}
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
