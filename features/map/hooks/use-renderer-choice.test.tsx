import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { activateMarker, layOutMap } from '@/dev/testing/map-controls';
import { launchApp, pressControl, renderApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

async function renderWithKey(options) {
  const TileMap = jest.fn(({ onCameraRest }) => <View testID="tile-map" onCameraRest={onCameraRest} />);
  const { services } = launchApp({ ...createTestServices(options), TileMap });
  await layOutMap();
  return services;
}

it('shows tappable markers on the offline map when the build has no key', async () => {
  await renderApp({ connectionType: 'wifi' });
  await layOutMap();

  await activateMarker('Test Site, History');

  expect(await screen.findByTestId('selection-card')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Switch to/ })).toBeNull();
});

it('never mounts the tile map on an offline launch', async () => {
  const { TileMap } = await renderWithKey({ connectionType: 'offline' });

  await screen.findByTestId('map-marker');

  expect(TileMap).not.toHaveBeenCalled();
});

it('falls back from the tile map when the connection is lost', async () => {
  const { network } = await renderWithKey({ connectionType: 'metered' });
  await screen.findByTestId('tile-map');

  await act(async () => network.setConnectionType('offline'));

  expect(await screen.findByTestId('offline-map')).toBeVisible();
});

it('carries the camera over a switch by hand', async () => {
  const places = [createPlace({ id: 'tour-1', name: 'Temple', ...REGION_CENTERS.busan })];
  await renderWithKey({ connectionType: 'wifi', catalog: { places } });
  await fireEventAsync(await screen.findByTestId('tile-map'), 'cameraRest', {
    ...REGION_CENTERS.busan,
    zoom: 14,
  });

  await pressControl('button', 'Switch to the offline map');

  expect(await screen.findByRole('button', { name: 'Temple, History' })).toBeVisible();
});
