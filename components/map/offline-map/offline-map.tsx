import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { useLanguage } from '@/core/i18n/use-language';
import type { BaseMap } from '@/core/map/base-map';
import { findMarkerAt } from '@/core/map/find-marker';
import { listLabelCandidates } from '@/core/map/label-candidates';
import { layOutLabels } from '@/core/map/label-layout';
import {
  excludeSelectedPin,
  isCluster,
  isLandmarkCluster,
  listVisiblePoints,
  type MapPoint,
} from '@/core/map/map-point';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { mergeOverlappingPoints } from '@/core/map/merge-points';

import { useMapColors } from '../use-map-colors';
import { useMarkerViewport } from '../use-marker-viewport';
import { usePointDescriber } from '../use-point-describer';
import { BaseMapDrawing } from './base-map-drawing';
import { createMapGesture } from './create-map-gesture';
import { LabelText } from './label-text';
import { MapLegend } from './map-legend';
import { convertFromPlaneCamera, type PlaneCamera } from './map-plane';
import { PlaneView } from './plane-view';
import { PointMarker, SelectedPin } from './point-marker';
import { useAnimatedCamera } from './use-animated-camera';
import { useCameraReports } from './use-camera-reports';

/** From this zoom, an area that a fast move reveals before it is drawn is more often land than sea. */
const MIN_LAND_BACKGROUND_ZOOM = 8;

/** `children` are `PlaneAnchor` elements, drawn above the pins and under the clusters. */
type OfflineMapProps = MapRendererProps & Readonly<{ baseMap: BaseMap | undefined; children?: ReactNode }>;

export function OfflineMap(props: OfflineMapProps): ReactNode {
  const { baseMap, size, points, selectedPlace, bottomInset, onPointPress, onBackgroundPress, children } =
    props;
  const { t } = useTranslation();
  const language = useLanguage();
  const describePoint = usePointDescriber();
  const colors = useMapColors();
  const camera = useAnimatedCamera(props);
  useCameraReports(camera, props);

  const { bounds, zoom } = useMarkerViewport(props);
  const markers = useMemo(
    () => mergeOverlappingPoints(listVisiblePoints(points, bounds), zoom),
    [points, bounds, zoom],
  );
  const labels = useMemo(() => {
    if (!baseMap) return [];
    const candidates = listLabelCandidates(baseMap, markers, (region) => t(`common.region.${region}`));
    return layOutLabels(candidates, markers, baseMap.viewport.zoom);
  }, [baseMap, markers, t]);

  const handleTap = useLatestCallback((target: PlaneCamera) => {
    const marker = findMarkerAt(markers, convertFromPlaneCamera(target));
    if (marker) onPointPress(marker);
    else onBackgroundPress();
  });
  const gesture = useMemo(() => createMapGesture(camera, size, handleTap), [camera, size, handleTap]);

  // The best-known place is drawn last, on top.
  const drawnMarkers = excludeSelectedPin(markers, selectedPlace).reverse();

  function renderMarker(marker: MapPoint): ReactNode {
    return (
      <PointMarker
        key={marker.topPlace.id}
        point={marker}
        isLandmark={isLandmarkCluster(marker, zoom)}
        describePoint={describePoint}
        onActivate={onPointPress}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="offline-map"
        collapsable={false}
        style={[
          styles.map,
          { backgroundColor: zoom >= MIN_LAND_BACKGROUND_ZOOM ? colors.land : colors.water },
        ]}
      >
        <PlaneView camera={camera}>
          {baseMap && <BaseMapDrawing baseMap={baseMap} />}
          {labels.map((label) => (
            <LabelText key={label.key} label={label} language={language} />
          ))}
          {drawnMarkers.filter((marker) => !isCluster(marker)).map(renderMarker)}
          {children}
          {drawnMarkers.filter(isCluster).map(renderMarker)}
          {selectedPlace && <SelectedPin place={selectedPlace} />}
        </PlaneView>
        {baseMap && <MapLegend viewport={baseMap.viewport} bottomInset={bottomInset} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
