import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { DAY_MS } from '@/core/calendar/korea-date';
import { REGION_CENTERS } from '@/core/geo/regions';
import { createFestival, createPlace, offsetNorth } from '@/dev/testing/catalog-fixture';
import { expectPlaceNames, listRowNames, openExplore, typeText } from '@/dev/testing/explore-controls';
import { pressControl } from '@/dev/testing/render-app';

const SEARCH_LABEL = 'Search by name or city';
const EMPTY_MESSAGE = 'No places match these filters';

const getPosition = (distanceM: number) => offsetNorth(REGION_CENTERS.seoul, distanceM);

const catalog = {
  places: [
    createPlace({ id: 'tour-1', name: 'Palace', importance: 3, ...getPosition(200) }),
    createPlace({
      id: 'tour-2',
      name: 'Wood',
      category: 'nature',
      petPolicy: 'allowed',
      ...getPosition(450),
    }),
    createPlace({
      id: 'tour-3',
      name: 'Gallery',
      category: 'culture',
      petPolicy: 'allowed',
      ...getPosition(900),
    }),
    createPlace({
      id: 'tour-4',
      name: 'Marsh',
      category: 'nature',
      worldHeritageId: 1,
      ...getPosition(1500),
    }),
    createPlace({
      id: 'tour-5',
      name: 'Beach',
      category: 'nature',
      petPolicy: 'partial',
      ...getPosition(8000),
    }),
    createPlace({ id: 'khs-1', name: 'Throne Hall', parentId: 'tour-1' }),
    createFestival({
      id: 'tour-6',
      name: 'Harvest Fair',
      festivalDates: { startDate: '2026-10-01', endDate: null },
    }),
  ],
};
const NAMES_BY_DISTANCE = ['Palace', 'Wood', 'Gallery', 'Marsh', 'Beach'];

function turnOnPetFilter() {
  fireEvent(screen.getByRole('switch', { name: 'Pet-friendly' }), 'valueChange', true);
}

it('lists and counts places by distance, without nested items and ended festivals', async () => {
  await openExplore({ catalog });

  await expectPlaceNames(NAMES_BY_DISTANCE);
  expect(screen.getByText('5 places')).toBeOnTheScreen();
});

it('shows the category, the distance and the paw icon on a row', async () => {
  await openExplore({ catalog });

  const row = within(screen.getAllByTestId('place-row')[1]);

  expect(row.getByText('Nature')).toBeOnTheScreen();
  expect(row.getByText('450 m')).toBeOnTheScreen();
  expect(row.getByLabelText('Pet-friendly')).toBeOnTheScreen();
});

it('shows only pet-friendly nature places, nearest first, when both filters are on', async () => {
  await openExplore({ catalog });

  turnOnPetFilter();
  await pressControl('checkbox', 'Nature');

  await expectPlaceNames(['Wood', 'Beach']);
});

it('combines category chips with OR', async () => {
  await openExplore({ catalog });

  await pressControl('checkbox', 'Culture');
  await pressControl('checkbox', 'History');

  await expectPlaceNames(['Palace', 'Gallery']);
});

it.each([
  ['Must-see', 'Palace'],
  ['World Heritage', 'Marsh'],
])('filters by %s', async (chipLabel, expectedName) => {
  await openExplore({ catalog });

  await pressControl('checkbox', chipLabel);

  await expectPlaceNames([expectedName]);
});

it('restores the full list on Reset when nothing matches', async () => {
  await openExplore({ catalog });
  turnOnPetFilter();
  await pressControl('checkbox', 'History');
  await typeText(SEARCH_LABEL, 'wood');
  await screen.findByText(EMPTY_MESSAGE);

  await pressControl('button', 'Reset');

  await expectPlaceNames(NAMES_BY_DISTANCE);
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

it('names the parent of a nested search result', async () => {
  await openExplore({ catalog });

  await typeText(SEARCH_LABEL, 'throne');

  await expectPlaceNames(['Throne Hall']);
  expect(screen.getByText('At Palace')).toBeOnTheScreen();
});

it('marks an ended festival in search results', async () => {
  await openExplore({ catalog });

  await typeText(SEARCH_LABEL, 'harvest');

  await expectPlaceNames(['Harvest Fair']);
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

it('removes a festival when its last day passes', async () => {
  const festival = createFestival({
    id: 'tour-7',
    name: 'Ice Fair',
    festivalDates: { startDate: '2027-01-08', endDate: null },
  });
  const { services } = await openExplore({ catalog: { places: [...catalog.places, festival] } });
  await expectPlaceNames(['Ice Fair', ...NAMES_BY_DISTANCE]);

  act(() => services.clock.advanceBy(DAY_MS));

  await expectPlaceNames(NAMES_BY_DISTANCE);
});

it('loads the next page at the end of the list', async () => {
  const places = Array.from({ length: 70 }, (_, index) =>
    createPlace({ id: `tour-${index}`, name: `Site ${index}`, ...getPosition(index * 100) }),
  );
  await openExplore({ catalog: { places } });

  fireEvent.scroll(screen.getByTestId('explore-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2500 },
      contentSize: { width: 400, height: 3000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await waitFor(() => expect(listRowNames()).toContain('Site 31'));
});

it('offers a retry after a failed read', async () => {
  const { runtime } = await openExplore({ catalog });
  const read = jest.spyOn(runtime.catalog, 'read').mockRejectedValue(new Error('disk I/O error'));
  await pressControl('checkbox', 'Must-see');
  await screen.findByText('This could not be loaded');
  read.mockRestore();

  await pressControl('button', 'Try again');

  await expectPlaceNames(['Palace']);
});

it('opens Place detail from a row', async () => {
  await openExplore({ catalog });

  fireEvent.press(screen.getByText('Marsh'));

  expect(await screen.findByRole('heading', { name: 'Marsh' })).toBeOnTheScreen();
});
