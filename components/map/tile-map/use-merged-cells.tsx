import { useEffect, useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { LatLng } from 'react-native-maps';
import type Supercluster from 'supercluster';

import { UNCLUSTERED_ZOOM } from '@/core/map/camera';
import { combinePoints, type MapPoint } from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';

import { convertToLatLng } from './map-region';

const CLUSTER_RADIUS_PX = 48;

type LoadedPoints = Pick<MapRendererProps, 'points' | 'pointsViewport'>;

type Merge = Readonly<{ input: LoadedPoints | null; output: LoadedPoints }>;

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

type MergedCells = Readonly<{
  /** The result of the last merge. */
  merged: LoadedPoints;
  /** Children for the clustered map. They draw nothing. */
  cells: ReactNode;
  clusteringProps: Readonly<{
    clusteringEnabled: boolean;
    superClusterRef: RefObject<ClusterIndex | null>;
    radius: number;
    minZoom: number;
    maxZoom: number;
  }>;
}>;

/**
 * Has react-native-map-clustering merge each new list of cells once. Clustering is enabled only until then, because
 * with an index the library renders the whole map again after every pan.
 */
export function useMergedCells({ points, pointsViewport }: LoadedPoints): MergedCells {
  const superClusterRef = useRef<ClusterIndex>(null);
  const input = useMemo(() => ({ points, pointsViewport }), [points, pointsViewport]);
  const [lastMerge, setLastMerge] = useState<Merge>({ input: null, output: { points: [], pointsViewport } });
  const isPending = lastMerge.input !== input;
  const isMerging = isPending && pointsViewport.zoom < UNCLUSTERED_ZOOM;

  const cells = useMemo(
    () =>
      isMerging &&
      points.map((point) => (
        <Cell key={point.topPlace.id} point={point} coordinate={convertToLatLng(point)} />
      )),
    [isMerging, points],
  );

  // The library builds its index in an effect of its own, which runs before this one.
  useEffect(() => {
    if (!isPending) return;
    const clusterIndex = isMerging ? superClusterRef.current : null;
    setLastMerge({
      input,
      output: clusterIndex ? { ...input, points: listMergedPoints(clusterIndex) } : input,
    });
  }, [input, isPending, isMerging]);

  // Each zoom level has its own cells, so one level of the index is enough. The library's zoom is one lower.
  const clusterZoom = pointsViewport.zoom - 1;
  return {
    merged: lastMerge.output,
    cells,
    clusteringProps: {
      clusteringEnabled: isMerging,
      superClusterRef,
      radius: CLUSTER_RADIUS_PX,
      minZoom: clusterZoom,
      maxZoom: clusterZoom,
    },
  };
}
