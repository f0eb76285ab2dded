import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createBaseMap, createStation } from '@/dev/testing/base-map-fixture';
import { createFestival, createPlace, fillLanguages, offsetNorth } from '@/dev/testing/catalog-fixture';
import { createHistoryEvent } from '@/dev/testing/history-fixture';
import { listPlaceNames, pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';
import { installTestCatalog } from '@/dev/testing/test-runtime';

const ORIGIN = REGION_CENTERS.seoul;
const texts = { en: { name: 'North Palace', address: '1 Gunggwol-ro, Seoul' }, ko: { name: '북궐' } };

it('shows the name, the Korean name and the address', async () => {
  await renderPlaceDetail({ texts });

  expect(screen.getByRole('heading', { name: 'North Palace' })).toBeVisible();
  expect(screen.getByText('북궐')).toBeVisible();
  expect(screen.getByText('1 Gunggwol-ro, Seoul')).toBeVisible();
});

it('does not repeat the Korean name in Korean', async () => {
  await renderPlaceDetail({ texts }, { settings: { language: 'ko' } });

  expect(screen.getAllByText('북궐')).toHaveLength(1);
});

it('shows a badge for each classification', async () => {
  await renderPlaceDetail(
    { designation: 'treasure', era: 'joseon', worldHeritageId: 7, isTop100: true },
    { catalog: { worldHeritageProperties: [{ id: 7, names: fillLanguages('Royal Sites') }] } },
  );

  for (const label of ['History', 'Treasure', 'Joseon era', 'World Heritage', 'Top 100'])
    expect(screen.getByText(label)).toBeVisible();
});

it('updates the distance with each fix', async () => {
  const { services } = await renderPlaceDetail(offsetNorth(ORIGIN, 2500));
  await screen.findByText('2.5 km');

  act(() => services.location.moveTo(offsetNorth(ORIGIN, 2200)));

  expect(await screen.findByText('300 m')).toBeVisible();
});

it('repeats the name in the toolbar once the hero has scrolled away', async () => {
  await renderPlaceDetail();

  fireEvent.scroll(screen.getByText('North Palace'), { nativeEvent: { contentOffset: { y: 600 } } });

  expect(await screen.findAllByText('North Palace')).toHaveLength(2);
});

it('changes the status of a festival at Korean midnight', async () => {
  const festival = createFestival({
    id: 'tour-1',
    festivalDates: { startDate: '2027-01-02', endDate: '2027-01-08' },
  });
  const { services } = await renderPlaceDetail(festival, { now: '2027-01-08T14:59:00Z' });
  expect(screen.getByText('Jan 2 – Jan 8, 2027')).toBeVisible();
  expect(screen.getByText('Ongoing')).toBeVisible();

  act(() => services.clock.advanceBy(60_000));

  expect(await screen.findByText('Ended')).toBeVisible();
});

it('lists the related history events', async () => {
  const historyEvents = [createHistoryEvent({ title: 'The palace is completed', placeIds: ['tour-1'] })];

  await renderPlaceDetail({}, { catalog: { historyEvents } });

  expect(await screen.findByText('The palace is completed')).toBeVisible();
});

it('credits the publishers', async () => {
  await renderPlaceDetail({ publishers: ['kto', 'khs'] });

  expect(screen.getByText('Sources: Korea Tourism Organization, Korea Heritage Service')).toBeVisible();
  expect(screen.queryByText(/AI model/)).toBeNull();
});

it('says that editorial text is model-written', async () => {
  await renderPlaceDetail({ publishers: ['dapsa'] });

  expect(screen.getByText(/written by an AI model/)).toBeVisible();
});

describe('surroundings', () => {
  it('lists other places in range, nearest first', async () => {
    const places = [900, 300, 30_000].map((distanceM) =>
      createPlace({ id: `khs-${distanceM}`, name: `Site ${distanceM}`, ...offsetNorth(ORIGIN, distanceM) }),
    );

    await renderPlaceDetail({}, { catalog: { places } });
    await screen.findByText('Nearby places');

    expect(listPlaceNames()).toEqual(['Site 300', 'Site 900']);
  });

  it('lists nearby festivals that have not ended', async () => {
    const places = [
      createFestival({
        id: 'tour-2',
        name: 'Ice Festival',
        festivalDates: { startDate: '2027-01-01', endDate: '2027-01-20' },
      }),
      createFestival({
        id: 'tour-3',
        name: 'Maple Festival',
        festivalDates: { startDate: '2026-10-01', endDate: '2026-10-20' },
      }),
    ];

    await renderPlaceDetail({}, { catalog: { places } });
    await screen.findByText('Festivals nearby');

    expect(listPlaceNames()).toEqual(['Ice Festival']);
  });

  it('shows the nearest subway station with its line', async () => {
    const baseMap = createBaseMap({ stations: [createStation(offsetNorth(ORIGIN, 400))] });

    await renderPlaceDetail({}, { catalog: { baseMap } });

    expect(await screen.findByText('City Hall · 시청 · 400 m')).toBeVisible();
    expect(screen.getByText('Line 2')).toBeVisible();
  });
});

describe('after a content update', () => {
  it('shows the not-available state for a removed place, with a way to Map', async () => {
    const { runtime } = await renderPlaceDetail();

    await act(() =>
      installTestCatalog(runtime, { contentVersion: 2, places: [createPlace({ id: 'tour-2' })] }),
    );

    expect(await screen.findByRole('heading', { name: 'This place is not available' })).toBeVisible();
    await pressControl('button', 'Go to Map');
    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('shows the place into which the open one was merged', async () => {
    const { runtime } = await renderPlaceDetail();
    const places = [createPlace({ id: 'tour-2', name: 'Palace Grounds', mergedIds: ['tour-1'] })];

    await act(() => installTestCatalog(runtime, { contentVersion: 2, places }));

    expect(await screen.findByRole('heading', { name: 'Palace Grounds' })).toBeVisible();
  });
});

it('offers a retry when the catalog read fails', async () => {
  const { runtime } = await renderPlaceDetail(
    {},
    { catalog: { places: [createPlace({ id: 'tour-2', name: 'South Gate' })] } },
  );
  await screen.findByText('South Gate');
  const readSpy = jest.spyOn(runtime.catalog, 'read').mockRejectedValue(new Error('disk I/O error'));
  await pressControl('button', /South Gate/);
  await screen.findByText('This could not be loaded');
  readSpy.mockRestore();

  await pressControl('button', 'Try again');

  expect(await screen.findByRole('heading', { name: 'South Gate' })).toBeVisible();
});

it('offers a retry for each section whose read fails', async () => {
  const { runtime } = await renderPlaceDetail(
    {},
    {
      catalog: {
        places: [
          createPlace({ id: 'tour-2', name: 'South Gate', ...offsetNorth(REGION_CENTERS.seoul, 100) }),
        ],
      },
    },
  );
  await screen.findByText('South Gate');
  const { read } = runtime.catalog;
  const readSpy = jest
    .spyOn(runtime.catalog, 'read')
    .mockImplementationOnce(read)
    .mockRejectedValue(new Error('disk I/O error'));
  await pressControl('button', /South Gate/);
  const getRetryButtons = () => screen.getAllByRole('button', { name: /Try again/ });
  await waitFor(() => expect(getRetryButtons()).toHaveLength(5));
  readSpy.mockRestore();

  for (const button of getRetryButtons()) await fireEventAsync.press(button);

  expect(await screen.findByRole('button', { name: /North Palace/ })).toBeVisible();
});
