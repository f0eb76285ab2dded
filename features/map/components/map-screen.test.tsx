import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createBaseMap, createStation } from '@/dev/testing/base-map-fixture';
import { createFestival, createPlace, fillLanguages, offsetNorth } from '@/dev/testing/catalog-fixture';
import { activateMarker, finishCameraMove, layOutMap, listMarkerLabels } from '@/dev/testing/map-controls';
import { scatterCoordinates } from '@/dev/testing/map-point-fixture';
import { launchApp, pressControl, renderApp } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

const { seoul, busan } = REGION_CENTERS;

const places = [
  createPlace({ id: 'tour-1', name: 'Palace', ...offsetNorth(seoul, 900) }),
  createPlace({ id: 'tour-2', name: 'Park', category: 'nature', petPolicy: 'allowed' }),
  createPlace({ id: 'tour-3', name: 'Temple', ...busan }),
  createPlace({ id: 'khs-4', name: 'Pagoda', parentId: 'tour-3', ...busan }),
  createFestival({
    id: 'tour-5',
    name: 'Past Fair',
    festivalDates: { startDate: '2027-01-07', endDate: null },
  }),
];

const stackedPlaces = range(5).map((index) => createPlace({ id: `khs-${index}`, name: `Stele ${index}` }));

async function renderMap(options = {}) {
  const app = await renderApp({ catalog: { places }, ...options });
  await layOutMap();
  return app;
}

async function expectMarkers(expectedLabels) {
  await waitFor(() => expect(listMarkerLabels()).toEqual(expectedLabels));
}

it('shows markers and more than 15,000 places after an offline first launch', async () => {
  const manyPlaces = range(15_001).map((index) =>
    createPlace({ id: `tour-${index}`, ...scatterCoordinates(index, 2) }),
  );
  launchApp(
    createTestServices({
      catalog: { places: manyPlaces },
      connectionType: 'offline',
      locationStatus: 'undetermined',
      settings: { isOnboardingComplete: false },
    }),
  );

  await pressControl('button', 'Continue');
  await pressControl('button', 'Enable location');
  await layOutMap();

  expect(await screen.findAllByTestId('map-marker')).not.toHaveLength(0);
  await pressControl('tab', 'Explore');
  expect(await screen.findByText('15,001 places')).toBeVisible();
}, 180_000);

describe('layers', () => {
  it('hides ended festivals', async () => {
    await renderMap();

    await expectMarkers(['Palace, History', 'Park, Nature']);
  });

  it('hides a category with its chip', async () => {
    await renderMap();

    await pressControl('checkbox', 'Nature');

    await expectMarkers(['Palace, History']);
  });

  it('keeps only pet-friendly places with the pet chip', async () => {
    await renderMap();

    await pressControl('checkbox', 'Pet-friendly');

    await expectMarkers(['Park, Nature']);
  });

  it('offers to restore the layers when all are hidden', async () => {
    await renderMap();
    for (const name of ['Nature', 'History', 'Culture', 'Festival']) await pressControl('checkbox', name);
    await expectMarkers([]);

    await pressControl('button', /Show all/);

    await expectMarkers(['Palace, History', 'Park, Nature']);
  });

  it('labels districts and stations', async () => {
    const districts = [
      { id: 'seoul-jung', region: 'seoul', ...offsetNorth(seoul, -900), names: fillLanguages('Jung-gu') },
    ];
    const stations = [createStation(offsetNorth(seoul, 900))];

    await renderMap({ catalog: { districts, baseMap: createBaseMap({ stations }) } });

    expect(await screen.findByText('Jung-gu', { hidden: true })).toBeOnTheScreen();
    expect(screen.getByText('City Hall', { hidden: true })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('shows the name, category and distance of a tapped place', async () => {
    await renderMap();

    await activateMarker('Palace, History');

    expect(await screen.findByTestId('selection-card')).toHaveTextContent(/Palace.*History.*900 m/);
  });

  it('opens Place detail from the card', async () => {
    await renderMap();
    await activateMarker('Palace, History');

    await pressControl('button', 'View details');

    expect(await within(await screen.findByTestId('place-detail')).findAllByText('Palace')).not.toHaveLength(
      0,
    );
  });

  it('closes the card when the filter changes', async () => {
    await renderMap();
    await activateMarker('Palace, History');
    await screen.findByTestId('selection-card');

    await pressControl('checkbox', 'History');

    expect(screen.queryByTestId('selection-card')).toBeNull();
  });

  it.each([
    [15, []],
    [18, ['100 m', '50 m', '20 m']],
  ])('opens each of five places on one coordinate at zoom %d', async (_zoom, scaleTexts) => {
    await renderMap({ catalog: { places: stackedPlaces } });
    await activateMarker(/^5 places/);
    await screen.findByText('200 m');
    for (const scaleText of scaleTexts) {
      await pressControl('button', 'Zoom in');
      await finishCameraMove();
      await screen.findByText(scaleText);
    }

    for (const index of range(5)) {
      await activateMarker('Stele 4, History');
      await fireEventAsync.press((await screen.findAllByTestId('place-row'))[index]);

      expect(await screen.findByRole('heading', { name: `Stele ${index}` })).toBeVisible();
    }
  });

  it('shows the place that Place detail asks for', async () => {
    await renderApp({ catalog: { places } });
    await pressControl('tab', 'Explore');
    await pressControl('button', /Temple/);

    await pressControl('button', 'Show on map');

    expect(await screen.findByTestId('selection-card')).toHaveTextContent(/Temple/);
  });
});

describe('search', () => {
  it('moves to the parent of a nested result and opens its card', async () => {
    const { runtime } = await renderMap();

    await fireEventAsync.changeText(screen.getByLabelText('Search places'), 'pagoda');
    await pressControl('button', /Pagoda/);
    await finishCameraMove();

    expect(await screen.findByTestId('selection-card')).toHaveTextContent(/Pagoda.*Temple/);
    await waitFor(() => expect(runtime.mapCenterStore.getState().lng).toBeCloseTo(busan.lng));
  });

  it('says when nothing matches', async () => {
    await renderMap();

    await fireEventAsync.changeText(screen.getByLabelText('Search places'), 'qqqq');

    expect(await screen.findByText('No places found')).toBeVisible();
  });
});
