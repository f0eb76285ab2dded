import type { ReactNode } from 'react';

import type { Bounds } from '@/core/geo/coordinates';
import { excludeSelectedPin, isCluster, listVisiblePoints } from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { useTheme } from '@/core/theme/use-theme';

import { useMarkerViewport, type MarkerViewportProps } from '../use-marker-viewport';
import { usePointDescriber } from '../use-point-describer';
import { SelectedTileMarker, TileMarker } from './tile-marker';

type MarkerProps = Pick<MapRendererProps, 'points' | 'selectedPlace' | 'onPointPress'>;

function VisibleMarkers({
  points,
  selectedPlace,
  onPointPress,
  bounds,
}: MarkerProps & Readonly<{ bounds: Bounds }>): ReactNode {
  const { scheme } = useTheme();
  const describePoint = usePointDescriber();
  return (
    <>
      {excludeSelectedPin(listVisiblePoints(points, bounds), selectedPlace).map((point) => (
        <TileMarker
          // The bitmap of a cluster has the colours of one scheme.
          key={`${isCluster(point) ? scheme : 'pin'}-${point.topPlace.id}`}
          point={point}
          describePoint={describePoint}
          onPress={onPointPress}
        />
      ))}
      {selectedPlace && <SelectedTileMarker key={selectedPlace.id} place={selectedPlace} />}
    </>
  );
}

/** The only part of the tile map that renders on a pan among loaded points. */
export function MarkerLayer(props: MarkerProps & MarkerViewportProps): ReactNode {
  const { bounds } = useMarkerViewport(props);
  return <VisibleMarkers {...props} bounds={bounds} />;
}
