import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { layOutMap } from '@/dev/testing/map-controls';
import { launchApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

/** Returns the last props of a mock renderer, whose calls then start from zero. */
async function launchWithMockRenderer() {
  const TileMap = jest.fn(({ points }) => <Text>{`Point count: ${points.length}`}</Text>);
  const app = launchApp({ ...createTestServices({ connectionType: 'metered' }), TileMap });
  await layOutMap();
  await screen.findByText('Point count: 1');
  const [props] = TileMap.mock.lastCall;
  TileMap.mockClear();
  return { ...app, TileMap, props };
}

it('does not render the map again at a location fix', async () => {
  const { services, runtime, TileMap } = await launchWithMockRenderer();

  await act(async () => services.location.moveTo(REGION_CENTERS.busan));

  expect(runtime.locationStore.getState().fix).toMatchObject(REGION_CENTERS.busan);
  expect(TileMap).not.toHaveBeenCalled();
});

it('runs no query after a short pan', async () => {
  const { runtime, props } = await launchWithMockRenderer();
  const readSpy = jest.spyOn(runtime.catalog, 'read');
  const camera = props.cameraStore.getState();

  await act(async () => props.onCameraRest({ ...camera, lng: camera.lng + 0.02 }));

  expect(readSpy).not.toHaveBeenCalled();
});

it('reads the points of a distant area', async () => {
  const { props } = await launchWithMockRenderer();

  await act(async () => props.onCameraRest({ ...props.cameraStore.getState(), ...REGION_CENTERS.busan }));

  expect(await screen.findByText('Point count: 0')).toBeOnTheScreen();
});

describe('after a failed read', () => {
  beforeEach(async () => {
    const { runtime, props } = await launchWithMockRenderer();
    jest.spyOn(runtime.catalog, 'read').mockRejectedValueOnce(new Error('Simulated read failure'));
    await act(async () => props.onCameraRest({ ...props.cameraStore.getState(), zoom: 10 }));
    await screen.findByRole('button', { name: 'Try again' });
  });

  it('hides the controls from screen readers too', () => {
    expect(screen.queryByRole('button', { name: 'Zoom in' })).not.toBeOnTheScreen();
  });

  it('shows the points after a retry', async () => {
    await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Point count: 1')).toBeOnTheScreen();
  });
});
