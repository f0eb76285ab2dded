import { act, screen, waitFor } from '@testing-library/react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { finishCameraMove, layOutMap, listMarkerLabels } from '@/dev/testing/map-controls';
import { pressControl, renderApp } from '@/dev/testing/render-app';

const { busan } = REGION_CENTERS;
const bangkok = { lat: 13.7563, lng: 100.5018 };

async function renderMap(deviceOptions = {}) {
  const places = [
    createPlace({ id: 'tour-1', name: 'Seoul' }),
    createPlace({ id: 'tour-2', name: 'Busan', ...busan }),
  ];
  const app = await renderApp({ catalog: { places }, ...deviceOptions });
  await layOutMap();
  return app;
}

async function expectCity(name) {
  await finishCameraMove();
  await waitFor(() => expect(listMarkerLabels()).toEqual([`${name}, History`]));
}

it('starts on a user in Korea', async () => {
  await renderMap({ position: busan });

  await expectCity('Busan');
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});

it('starts on Seoul for a user abroad, and says why the location button stays there', async () => {
  await renderMap({ position: bangkok });

  await pressControl('button', 'Show my location');

  expect(await screen.findByText(/You are outside Korea/)).toBeOnTheScreen();
  await expectCity('Seoul');
});

it('starts on Seoul without permission, and moves to the user once the banner has obtained it', async () => {
  await renderMap({ position: busan, locationStatus: 'undetermined' });
  await expectCity('Seoul');

  await pressControl('button', /Enable location/);

  await expectCity('Busan');
  expect(screen.queryByText('Enable location')).toBeNull();
});

it('follows a new fix only when the location button is pressed', async () => {
  const { services } = await renderMap();
  await screen.findByLabelText('Your location');
  await act(async () => services.location.moveTo(busan));
  await expectCity('Seoul');

  await pressControl('button', 'Show my location');

  await expectCity('Busan');
});

it('says that there is no fix yet, and centres on it when it arrives', async () => {
  const { services } = await renderMap({ position: null });
  await pressControl('button', 'Show my location');
  await screen.findByText(/not known yet/);

  await act(async () => services.location.moveTo(busan));

  await expectCity('Busan');
});
