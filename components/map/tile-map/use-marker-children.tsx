import { useMemo, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLng } from 'react-native-maps';
import type Supercluster from 'supercluster';

import { UNCLUSTERED_ZOOM } from '@/core/map/camera';
import { combinePoints, excludeSelectedPin, isCluster, type MapPoint } from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';

import { convertToLatLng, SelectedTileMarker, TileMarker } from './tile-marker';

type CellProps = Readonly<{ point: MapPoint; coordinate: LatLng }>;

/** The library adds `index`, a cell's position among the children. */
type ClusterIndex = Supercluster<CellProps & { index: number }, object>;

/** Input for react-native-map-clustering, which indexes the props of each child that has a `coordinate`. */
function Cell(_props: CellProps): ReactNode {
  return null;
}

/** The library counts cells, so their place counts are summed here. The best-known point comes first. */
function listMergedPoints(clusterIndex: ClusterIndex): MapPoint[] {
  // supercluster clamps the zoom to the index's only level.
  return clusterIndex
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties }) => {
      if (!('cluster_id' in properties)) return properties;
      return clusterIndex
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf) => leaf.properties)
        .sort((a, b) => a.index - b.index)
        .reduce((first, second) => ({ ...first, point: combinePoints(first.point, second.point) }));
    })
    .sort((a, b) => a.index - b.index)
    .map(({ point }) => point);
}

type MarkerLayerProps = Readonly<{
  listPoints: () => readonly MapPoint[];
  onPress: (point: MapPoint) => void;
}>;

function MarkerLayer({ listPoints, onPress }: MarkerLayerProps): ReactNode {
  const { t } = useTranslation();
  return listPoints().map((point) => (
    <TileMarker
      key={`${isCluster(point) ? 'cluster' : 'pin'}-${point.topPlace.id}`}
      point={point}
      t={t}
      onPress={onPress}
    />
  ));
}

type MarkerChildren = Readonly<{ children: ReactNode; clusterIndexRef: RefObject<ClusterIndex | null> }>;

/**
 * Returns the children of the clustered map. The cells draw nothing, because after each change the library
 * first renders them by their old positions, which would remount markers that stay in view. It passes its
 * other children on only after it has rebuilt the index, so `MarkerLayer` renders once, from the new index.
 */
export function useMarkerChildren({
  points,
  pointsZoom,
  selectedPlace,
  onPointPress,
}: MapRendererProps): MarkerChildren {
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const isClustered = pointsZoom < UNCLUSTERED_ZOOM;

  // The library rebuilds its index whenever its children change identity.
  const children = useMemo(() => {
    const visiblePoints = excludeSelectedPin(points, selectedPlace);
    const cells = isClustered ? visiblePoints : [];
    const listPoints = (): readonly MapPoint[] =>
      isClustered && clusterIndexRef.current ? listMergedPoints(clusterIndexRef.current) : visiblePoints;
    return [
      ...cells.map((point) => (
        <Cell key={point.topPlace.id} point={point} coordinate={convertToLatLng(point)} />
      )),
      <MarkerLayer key="markers" listPoints={listPoints} onPress={onPointPress} />,
      selectedPlace && <SelectedTileMarker key={`selected-${selectedPlace.id}`} place={selectedPlace} />,
    ];
  }, [points, isClustered, selectedPlace, onPointPress]);

  return { children, clusterIndexRef };
}
