import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { getViewport, MAX_ZOOM, MIN_ZOOM } from '@/core/map/camera';
import { MAP_SIZE } from '@/dev/testing/map-controls';
import { createMapPoint } from '@/dev/testing/map-point-fixture';
import { renderMapRenderer } from '@/dev/testing/render-map-renderer';

import { OfflineMap } from './offline-map';

/** `EPSILON` of React Native's MatrixMathHelper.kt. Under it, Android draws the view without its transform. */
const MIN_DETERMINANT = 1e-5;

function listDeterminants() {
  return screen.root
    .findAll((node) => node.type === 'View')
    .map((node) => StyleSheet.flatten(node.props.style)?.transform)
    .filter(Boolean)
    .map((transform) =>
      transform.reduce(
        (product, { scale = 1, scaleX = 1, scaleY = 1 }) => product * scale ** 3 * scaleX * scaleY,
        1,
      ),
    );
}

it.each([MIN_ZOOM, MAX_ZOOM])('keeps every transform invertible on Android at zoom %d', async (zoom) => {
  const viewport = getViewport({ ...REGION_CENTERS.seoul, zoom }, MAP_SIZE);
  const baseMap = { viewport, shapes: [], districts: [], stations: [] };

  await renderMapRenderer(OfflineMap, { zoom, baseMap, points: [createMapPoint('Stele')] });

  const determinants = listDeterminants();
  // The plane, the base map and the marker.
  expect(determinants.length).toBeGreaterThanOrEqual(3);
  expect(Math.min(...determinants)).toBeGreaterThan(MIN_DETERMINANT);
});
