import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { PROVIDER_GOOGLE } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM, UNCLUSTERED_ZOOM } from '@/core/map/camera';
import { combinePoints, excludeSelectedPin, isCluster, type MapPoint } from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { useTheme } from '@/core/theme/use-theme';

import { GOOGLE_MAP_STYLES } from './google-map-styles';
import { convertFromRegion, convertToRegion } from './map-region';
import { convertToLatLng, SelectedTileMarker, TileMarker, type TileMarkerProps } from './tile-marker';
import { useGoogleCamera } from './use-google-camera';

const CLUSTER_RADIUS_PX = 48;

/** The part of supercluster that the library exposes. `index` is a marker's position among the children. */
type ClusterIndex = Readonly<{
  getLeaves: (clusterId: number, limit: number) => { properties: TileMarkerProps & { index: number } }[];
}>;

/** The library counts markers. Each of those is a cell of many places, so their own counts are summed. */
function sumCluster(clusterIndex: ClusterIndex | null, clusterId: number): MapPoint | undefined {
  try {
    return clusterIndex
      ?.getLeaves(clusterId, Infinity)
      .sort((a, b) => a.properties.index - b.properties.index)
      .map(({ properties }) => properties.point)
      .reduce(combinePoints);
  } catch {
    // When a region event races a rebuild of the index, the library asks once more for a cluster of the old one.
    return undefined;
  }
}

export function TileMap({
  ref,
  camera,
  size,
  bottomInset,
  points,
  pointsZoom,
  selectedPlace,
  showsUserLocation,
  onCameraRest,
  onPointPress,
  onBackgroundPress,
}: MapRendererProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { setMap, handleMapReady } = useGoogleCamera({ ref, camera, onCameraRest });
  const clusterIndexRef = useRef<ClusterIndex>(null);
  // `clusteringEnabled` stays on, since the library stops tracking the region while it is off.
  const isClustered = pointsZoom < UNCLUSTERED_ZOOM;
  // Each zoom level has its own cells, so one level of the index is enough. The library's zoom is one lower.
  const clusterZoom = Math.floor(pointsZoom) - 1;

  const renderMarker = useCallback(
    (point: MapPoint): ReactElement => (
      <TileMarker
        key={`${isCluster(point) ? 'cluster' : 'pin'}-${point.topPlace.id}`}
        point={point}
        t={t}
        coordinate={convertToLatLng(point)}
        cluster={isClustered ? undefined : false}
        onPress={onPointPress}
      />
    ),
    [t, isClustered, onPointPress],
  );

  // The library rebuilds its index whenever its children change identity.
  const markers = useMemo(
    () => [
      ...excludeSelectedPin(points, selectedPlace).map(renderMarker),
      selectedPlace && <SelectedTileMarker key={`selected-${selectedPlace.id}`} place={selectedPlace} />,
    ],
    [points, selectedPlace, renderMarker],
  );

  function renderCluster({ id }: Readonly<{ id: number }>): ReactNode {
    const cluster = sumCluster(clusterIndexRef.current, id);
    return cluster && renderMarker(cluster);
  }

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
      renderCluster={renderCluster}
    >
      {markers}
    </ClusteredMapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
