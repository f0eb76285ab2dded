import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { layOutMap } from '@/dev/testing/map-controls';
import { launchApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

it('does not render the map again at a location fix', async () => {
  const TileMap = jest.fn(({ points }) => <Text>{`${points.length} point`}</Text>);
  const { services, runtime } = launchApp({ ...createTestServices({ connectionType: 'metered' }), TileMap });
  await layOutMap();
  await screen.findByText('1 point');
  TileMap.mockClear();

  await act(async () => services.location.moveTo(REGION_CENTERS.busan));

  expect(runtime.locationStore.getState().fix).toMatchObject(REGION_CENTERS.busan);
  expect(TileMap).not.toHaveBeenCalled();
});
