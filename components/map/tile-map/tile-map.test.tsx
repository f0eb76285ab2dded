import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { create } from 'zustand';

import { REGION_CENTERS } from '@/core/geo/regions';
import { getPreloadViewport } from '@/core/map/preload-viewport';
import { PIN_COLORS } from '@/core/theme/tokens';
import { listMarkerLabels, MAP_SIZE } from '@/dev/testing/map-controls';
import { createMapPoint } from '@/dev/testing/map-point-fixture';
import { renderMapRenderer } from '@/dev/testing/render-map-renderer';

import { GOOGLE_MAP_STYLES } from './google-map-styles';
import { convertToRegion } from './map-region';
import { PIN_IMAGES } from './pin-images';
import { TileMap } from './tile-map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

// A build with a key includes Google's SDK, which the library looks up on iOS when it is imported.
jest.mock('react-native-maps', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});

const busanCamera = { ...REGION_CENTERS.busan, zoom: 15 };
const googleBusanCamera = { center: { latitude: busanCamera.lat, longitude: busanCamera.lng }, zoom: 15 };

function fireMapEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.getByTestId('tile-map'), eventName, { nativeEvent });
}

function pressMarker() {
  fireEvent.press(screen.getByTestId('map-marker'), { nativeEvent: {}, stopPropagation: jest.fn() });
}

async function renderReadyMap(options) {
  const props = await renderMapRenderer(TileMap, options);
  fireMapEvent('mapReady');
  return props;
}

beforeEach(() => {
  jest.spyOn(MapView.prototype, 'setCamera').mockImplementation().mockClear();
  jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation().mockClear();
});

it('uses Google in the colours of the theme', async () => {
  await renderReadyMap({ scheme: 'dark' });

  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    customMapStyle: GOOGLE_MAP_STYLES.dark,
  });
});

it('merges adjacent cells and sums their place counts', async () => {
  const points = [
    createMapPoint('Palace', {}, 30),
    createMapPoint('Gate', { lng: 126.979 }, 12),
    createMapPoint('Hill', { lat: 37.62 }, 5),
  ];

  await renderReadyMap({ points });

  expect(listMarkerLabels()).toEqual(['42 places, including Palace', '5 places, including Hill']);
  expect(screen.getByText('42')).toBeOnTheScreen();
});

it('reports a press with the merged cluster', async () => {
  const { onPointPress } = await renderReadyMap({
    points: [createMapPoint('Palace', {}, 30), createMapPoint('Gate')],
  });

  pressMarker();

  expect(onPointPress).toHaveBeenCalledWith(expect.objectContaining({ placeCount: 31 }));
});

it('keeps a marker mounted when other points leave the view', async () => {
  const hill = createMapPoint('Hill', { lat: 37.62 });
  const usePoints = create(() => ({ points: [createMapPoint('Palace'), createMapPoint('Gate'), hill] }));
  await renderMapRenderer(function PannedMap(props) {
    return <TileMap {...props} {...usePoints()} />;
  });
  fireMapEvent('mapReady');
  const { instance } = screen.UNSAFE_getAllByType(Marker).at(-1);

  act(() => usePoints.setState({ points: [hill] }));

  expect(screen.UNSAFE_getByType(Marker).instance === instance).toBe(true);
});

describe('with a point beyond the view', () => {
  const peak = createMapPoint('Peak', { lng: 127.15 });
  const points = [createMapPoint('Palace'), peak];

  it('mounts only the marker in view', async () => {
    await renderReadyMap({ points });

    expect(listMarkerLabels()).toEqual(['Palace, History']);
  });

  it('exchanges the markers after a pan', async () => {
    const { cameraStore } = await renderReadyMap({ points });

    act(() => cameraStore.setState({ lng: peak.lng }));

    expect(listMarkerLabels()).toEqual(['Peak, History']);
  });

  it('keeps its markers until the points of a new zoom level arrive', async () => {
    const { cameraStore } = await renderReadyMap({ points });

    act(() => cameraStore.setState({ zoom: 9 }));

    expect(listMarkerLabels()).toEqual(['Palace, History']);
  });
});

it('does not render the map view after a pan', async () => {
  await renderReadyMap({ points: [createMapPoint('Palace'), createMapPoint('Gate')] });
  const renderSpy = jest.spyOn(MapView.prototype, 'render');

  fireMapEvent('regionChangeComplete', { region: convertToRegion(busanCamera, MAP_SIZE) });

  expect(renderSpy).not.toHaveBeenCalled();
});

it('splits a cluster when the points of zoom 15 arrive', async () => {
  const camera = { ...REGION_CENTERS.seoul, zoom: 15 };
  const useOverrides = create(() => ({}));
  await renderMapRenderer(
    function ZoomedMap(props) {
      return <TileMap {...props} {...useOverrides()} />;
    },
    { points: [createMapPoint('Palace'), createMapPoint('Gate')] },
  );
  fireMapEvent('mapReady');

  act(() => useOverrides.setState({ pointsViewport: getPreloadViewport(camera, MAP_SIZE) }));

  expect(listMarkerLabels()).toEqual(['Gate, History', 'Palace, History']);
});

it('shows a rare category in the border of a cluster', async () => {
  const categoryCounts = { nature: 0, history: 999, culture: 0, festival: 1 };

  await renderReadyMap({ points: [{ ...createMapPoint('Palace', {}, 1000), categoryCounts }] });

  expect(screen.getByText('1000')).toHaveStyle({
    borderTopColor: PIN_COLORS.history,
    borderRightColor: PIN_COLORS.festival,
    borderBottomColor: PIN_COLORS.history,
    borderLeftColor: PIN_COLORS.history,
  });
});

it('does not cluster from zoom 15', async () => {
  await renderReadyMap({ zoom: 15, points: [createMapPoint('Palace'), createMapPoint('Gate')] });

  expect(listMarkerLabels()).toEqual(['Gate, History', 'Palace, History']);
});

it('draws a place with the bundled image of its category and importance', async () => {
  await renderReadyMap({ points: [createMapPoint('Peak', { category: 'nature', importance: 3 })] });

  const { image, tracksViewChanges } = screen.UNSAFE_getByType(Marker).props;
  expect(image).toBe(PIN_IMAGES.nature[3]);
  expect(tracksViewChanges).toBe(false);
});

it('replaces the pin of the selected place', async () => {
  const point = createMapPoint('Palace');

  await renderReadyMap({ points: [point], selectedPlace: point.topPlace });

  expect(screen.getByTestId('selected-pin')).toBeOnTheScreen();
  expect(listMarkerLabels()).toEqual([]);
});

it('reports the region at rest as a camera', async () => {
  const { onCameraRest } = await renderReadyMap();

  fireMapEvent('regionChangeComplete', { region: convertToRegion(busanCamera, MAP_SIZE) });

  expect(onCameraRest).toHaveBeenCalledWith(busanCamera);
});

it('animates to a requested camera', async () => {
  const { ref } = await renderReadyMap();

  ref.current.moveCamera(busanCamera);

  expect(MapView.prototype.animateCamera).toHaveBeenCalledWith(googleBusanCamera, expect.anything());
});

it('holds a requested camera until the map is ready', async () => {
  const { ref } = await renderMapRenderer(TileMap);

  ref.current.moveCamera(busanCamera);
  fireMapEvent('mapReady');

  expect(MapView.prototype.setCamera.mock.calls).toEqual([[googleBusanCamera]]);
});

it('does not take a marker press for a background press', async () => {
  const { onBackgroundPress } = await renderReadyMap();

  fireMapEvent('press', { action: 'marker-press' });
  fireMapEvent('press', { action: 'press' });

  expect(onBackgroundPress).toHaveBeenCalledTimes(1);
});
