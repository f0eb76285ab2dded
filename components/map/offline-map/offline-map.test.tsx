import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { REGION_CENTERS } from '@/core/geo/regions';
import { MAX_ZOOM } from '@/core/map/camera';
import { projectCoordinates } from '@/core/map/projection';
import { MAP_SIZE } from '@/dev/testing/map-controls';
import { createMapPoint } from '@/dev/testing/map-point-fixture';
import { renderMapRenderer } from '@/dev/testing/render-map-renderer';

import { OfflineMap } from './offline-map';

const center = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 };

jest.useFakeTimers();

async function performGesture(testId, events) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await act(() => jest.advanceTimersByTimeAsync(5000));
}

function performTap(testId, position) {
  return performGesture(
    testId,
    [State.ACTIVE, State.END].map((state) => ({ ...position, state })),
  );
}

/** Where Seoul City Hall is on screen, in pixels from the middle, once the camera has come to rest. */
function getCityHallOffset({ onCameraRest }) {
  const [camera] = onCameraRest.mock.lastCall;
  const cityHall = projectCoordinates(REGION_CENTERS.seoul, camera.zoom);
  const { x, y } = projectCoordinates(camera, camera.zoom);
  return { x: cityHall.x - x, y: cityHall.y - y, zoom: camera.zoom };
}

it('follows a drag', async () => {
  const props = await renderMapRenderer(OfflineMap);

  await performGesture('map-pan', [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 80, translationY: -30 },
    { state: State.END, velocityX: 0 },
  ]);

  expect(getCityHallOffset(props)).toEqual({ x: expect.closeTo(80), y: expect.closeTo(-30), zoom: 12 });
});

it('keeps moving after a fling', async () => {
  const props = await renderMapRenderer(OfflineMap, { zoom: 16 });

  await performGesture('map-pan', [
    { translationX: 0 },
    { translationX: 0 },
    { state: State.END, velocityX: 2000 },
  ]);

  expect(getCityHallOffset(props).x).toBeGreaterThan(200);
  expect(props.onCameraMove).toHaveBeenCalled();
});

it('pinches about the focal point', async () => {
  const props = await renderMapRenderer(OfflineMap);
  const focus = { focalX: center.x + 50, focalY: center.y };

  await performGesture(
    'map-pinch',
    [1, 1, 4].map((scale) => ({ ...focus, scale })),
  );

  expect(getCityHallOffset(props)).toEqual({ x: expect.closeTo(-150), y: expect.closeTo(0), zoom: 14 });
});

it('stops a pinch at the highest zoom', async () => {
  const props = await renderMapRenderer(OfflineMap);

  await performGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 1000 }]);

  expect(getCityHallOffset(props).zoom).toBe(MAX_ZOOM);
});

it('zooms in one level about a double tap', async () => {
  const props = await renderMapRenderer(OfflineMap);

  await performTap('map-double-tap', { x: center.x, y: center.y + 100 });

  expect(getCityHallOffset(props)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-100), zoom: 13 });
});

it('gives the smallest pin a 44 pt touch target', async () => {
  const point = createMapPoint('Stele');
  const { onPointPress } = await renderMapRenderer(OfflineMap, { points: [point] });

  await performTap('map-tap', { x: center.x + 21, y: center.y });

  expect(onPointPress).toHaveBeenCalledWith(point);
});

it('reports a tap outside every target as a background press', async () => {
  const { onBackgroundPress } = await renderMapRenderer(OfflineMap, { points: [createMapPoint('Stele')] });

  await performTap('map-tap', { x: center.x + 30, y: center.y });

  expect(onBackgroundPress).toHaveBeenCalledTimes(1);
});
